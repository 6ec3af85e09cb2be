import type { ExpoConfig } from 'expo/config';

import { FIREBASE_FILES, hasFirebase } from './config/firebase';

const APP_ID = process.env.APP_ID ?? 'com.example.cardshow';
const NAVY = '#172033';

const WHILE_IN_USE =
  'Card Show checks which show you are at. Your position is sent only when you enter as a vendor, and is never stored.';
const ALWAYS =
  'Card Show can tell you when you arrive at a show while it is in the background. This happens on your phone.';

const firebasePlugins: ExpoConfig['plugins'] = [
  // CocoaPods with static frameworks: Firebase's Swift packages would need every pod to be dynamic.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinking = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const config: ExpoConfig = {
  name: 'Card Show',
  slug: 'card-show',
  scheme: 'cardshow',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-flat.png',
      backgroundColor: NAVY,
    },
    // All that the phone keeps is a copy of what the server has, and signing out must leave none behind.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { crashReports: hasFirebase },
  plugins: [
    // Listed first, so that it runs after the plugins whose additions it removes.
    './config/withoutRemotePush',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#2F59D6' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Card Show uploads the card photo, floor plan or sponsor picture that you choose.',
        cameraPermission: 'Card Show takes a photo of the card that you are offering.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHILE_IN_USE,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // expo-location refuses to watch geofences without these two.
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    './config/withForegroundService',
    // Built with Xcode 27, an app without scenes is stopped at launch. Listed before Firebase so that it runs after:
    // it removes the line of AppDelegate by which Firebase finds its place.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && firebaseLinking) } }],
    ...(hasFirebase ? firebasePlugins : []),
    '@bacons/apple-targets',
  ],
};

export default config;

import assert from 'node:assert/strict';

import { APP_ID, type Project } from './projects';

/** Every permission text that the app may carry. docs/phone-build.md says what each is for. */
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const WATCH_TARGET = [
  'SDKROOT = watchos;',
  `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.watchkitapp;`,
  `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${APP_ID};`,
  'Embed Watch Content',
  'targets/watch',
];

export function checkIos({ firebase, read, linked }: Project): void {
  const info = read('ios/CardShow/Info.plist');
  assert.deepEqual(info.match(/NS\w+UsageDescription/g)?.sort(), USAGE_KEYS);
  assert.doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/, 'A permission still has its stock text');
  assert.match(info, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/);
  assert.match(info, /<string>cardshow<\/string>/);
  assert.doesNotMatch(read('ios/CardShow/CardShow.entitlements'), /<key>/, 'The app needs no entitlement');
  assert.match(info, /<key>UIUserInterfaceStyle<\/key>\s*<string>Light</);

  const delegate = read('ios/CardShow/AppDelegate.swift');
  assert.match(
    info,
    /<key>UIApplicationSceneManifest<.*<string>EXExpoAppSceneDelegate</s,
    'There is no scene manifest',
  );
  assert.match(delegate, /ExpoReactNativeFactoryProvider/, 'The scene cannot start React Native');
  assert.doesNotMatch(delegate, /startReactNative/, 'React Native would start twice');

  const xcode = read('ios/CardShow.xcodeproj/project.pbxproj').replaceAll('"', '');
  assert.deepEqual(
    WATCH_TARGET.filter((setting) => !xcode.includes(setting)),
    [],
    'The watch target is incomplete',
  );

  const packages = linked('ios');
  assert.deepEqual(
    {
      watch: packages.includes('react-native-watch-connectivity'),
      crashlyticsLinked: packages.includes('@react-native-firebase/crashlytics'),
      firebaseStarted: delegate.includes('FirebaseApp.configure()'),
      servicesFile: xcode.includes('GoogleService-Info.plist'),
    },
    { watch: true, crashlyticsLinked: firebase, firebaseStarted: firebase, servicesFile: firebase },
  );
}

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** React Native's HeadlessJsTaskService takes a wake lock, and nothing else declares it. */
const PERMISSIONS = ['android.permission.FOREGROUND_SERVICE_SPECIAL_USE', 'android.permission.WAKE_LOCK'];

const SERVICE = {
  // Not dataSync, which Android 15 ends after six hours: less than a day at a show.
  $: { 'android:name': NAME, 'android:exported': 'false', 'android:foregroundServiceType': 'specialUse' },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': "Alerts a vendor to collectors' requests in real time, while the vendor attends a card show",
      },
    },
  ],
};

/** react-native-background-actions declares its service with no type, which Android 14 refuses to start. */
module.exports = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== NAME);
    application.service = [...others, SERVICE];
    return mod;
  });

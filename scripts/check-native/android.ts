import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPO_DIR } from '../expo';
import type { Project } from './projects';

/** Every permission that the app may hold. docs/phone-build.md says what each is for. */
const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

/** What Gradle's manifest merger would keep of these manifests' permissions. */
function mergedPermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission\b[^>]*>/g) ?? []);
  const nameOf = (tag: string): string => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

function checkForegroundService(manifest: string, dir: string): void {
  const service = /<service [^>]*"com\.asterinet\.react\.bgactions\.RNBackgroundActionsTask".*?<\/service>/s.exec(
    manifest,
  );
  assert.ok(service, 'The foreground service is not declared');
  assert.match(service[0], /android:foregroundServiceType="specialUse"/);
  assert.match(service[0], /"android\.app\.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" android:value="[^"]+"/);
  const icon = join(dir, 'android/app/src/main/res/drawable-mdpi/notification_icon.png');
  assert.ok(existsSync(icon), 'The foreground service does not start without its icon');
}

export function checkAndroid({ dir, firebase, read, linked }: Project): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const packages = linked('android');
  const libraries = packages
    .map((name) => join(REPO_DIR, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));

  assert.deepEqual(mergedPermissions([manifest, ...libraries]), PERMISSIONS);
  assert.match(manifest, /android:scheme="cardshow"/);
  assert.match(read('android/gradle.properties'), /^hermesEnabled=true$/m);
  checkForegroundService(manifest, dir);
  for (const name of ['react-native-background-actions', 'expo-system-ui'])
    assert.ok(packages.includes(name), `${name} is not linked`);
  assert.match(
    read('android/app/src/main/res/values/strings.xml'),
    /"expo_system_ui_user_interface_style"[^>]*>light</,
    "The system's dialogs would follow dark mode",
  );

  assert.deepEqual(
    {
      watch: packages.includes('react-native-watch-connectivity'),
      crashlyticsLinked: packages.includes('@react-native-firebase/crashlytics'),
      crashlyticsPlugin: read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
      servicesFile: existsSync(join(dir, 'android/app/google-services.json')),
    },
    { watch: false, crashlyticsLinked: firebase, crashlyticsPlugin: firebase, servicesFile: firebase },
  );
}

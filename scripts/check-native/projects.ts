import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIR, appRequire, REPO_DIR, runExpo } from '../expo';

export const APP_ID = 'com.example.cardshow';

const INPUTS = ['app.config.ts', 'assets', 'config', 'package.json', 'react-native.config.js', 'targets'];

const PLACEHOLDER_FIREBASE = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'placeholder' }, client: [] }),
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>BUNDLE_ID</key><string>${APP_ID}</string></dict></plist>`,
};

export interface Project {
  dir: string;
  firebase: boolean;
  read(path: string): string;
  /** The names of the packages whose native code the build would link. */
  linked(platform: 'ios' | 'android'): string[];
}

/** Runs prebuild on a copy of the app's configuration, so the repository stays as it is. */
export function generateProjects(folder: string, firebase: boolean): Project {
  const dir = join(folder, 'mobile');
  mkdirSync(dir, { recursive: true });
  for (const input of INPUTS) cpSync(join(APP_DIR, input), join(dir, input), { recursive: true });
  for (const [from, to] of [
    [REPO_DIR, folder],
    [APP_DIR, dir],
  ] as const) {
    if (existsSync(join(from, 'node_modules')))
      symlinkSync(join(from, 'node_modules'), join(to, 'node_modules'), 'junction');
  }
  if (firebase) for (const [name, text] of Object.entries(PLACEHOLDER_FIREBASE)) writeFileSync(join(dir, name), text);

  runExpo(['prebuild', '--no-install'], { cwd: dir, env: { APP_ID, APPLE_TEAM_ID: 'ABCDE12345' } });

  const autolinking = <Result>(command: string, platform: string): Result => {
    const args = [appRequire.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: dir, encoding: 'utf8' }));
  };

  return {
    dir,
    firebase,
    read: (path) => readFileSync(join(dir, path), 'utf8'),
    linked: (platform) => [
      ...Object.keys(autolinking<{ dependencies: object }>('react-native-config', platform).dependencies),
      ...autolinking<{ modules: { packageName: string }[] }>('resolve', platform).modules.map(
        (found) => found.packageName,
      ),
    ],
  };
}

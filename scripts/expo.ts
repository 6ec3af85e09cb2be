import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const REPO_DIR = join(import.meta.dirname, '..');
export const APP_DIR = join(REPO_DIR, 'apps/mobile');

export const appRequire = createRequire(join(APP_DIR, 'package.json'));
const EXPO_CLI = appRequire.resolve('expo/bin/cli');

/** Runs Expo's command line without its online services. Its output is shown only when it fails. */
export function runExpo(args: string[], { cwd = APP_DIR, env = {} } = {}): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}

import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { buildWeb } from '../scripts/web-build';
import { findChromium } from './support/chromium';

if (findChromium()) {
  await buildWeb();
  const cli = createRequire(import.meta.url).resolve('@playwright/test/cli');
  const config = join(import.meta.dirname, 'playwright.config.ts');
  const args = [cli, 'test', '--config', config, ...process.argv.slice(2)];
  process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
} else if (process.env.CI) {
  console.error('No Chromium on the PATH. CI must not skip the browser tests.');
  process.exitCode = 1;
} else {
  console.warn('SKIPPED the browser tests: no Chromium on the PATH. Install it, or set CHROMIUM to its executable.');
}

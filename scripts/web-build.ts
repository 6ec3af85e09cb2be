import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIR, REPO_DIR, runExpo } from './expo';
import { addFonts } from './web-fonts';
import { finishRelease } from './web-release';

export const WEB_DIR = join(APP_DIR, 'dist');
const STAMP = join(WEB_DIR, '.sources');

const SOURCES = [
  'package-lock.json',
  'packages/core/src',
  ...['build', 'fonts', 'release'].map((name) => `scripts/web-${name}.ts`),
  ...['src', 'assets', 'public', 'web', 'index.ts', 'app.config.ts', 'metro.config.js', 'babel.config.js'].map(
    (name) => `apps/mobile/${name}`,
  ),
];

function filesIn(path: string): string[] {
  if (!existsSync(path) || /(__tests__|testing)$/.test(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesIn(join(REPO_DIR, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the web app to WEB_DIR, unless what is there was built from the same sources. */
export async function buildWeb(): Promise<void> {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web app. The first build takes about a minute.');
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR], { env: { WEB_BASE_URL: '/app' } });
  await addFonts(
    WEB_DIR,
    filesIn(join(APP_DIR, 'src'))
      .map((file) => readFileSync(file, 'utf8'))
      .join(''),
  );
  finishRelease(WEB_DIR);
  writeFileSync(STAMP, sources);
}

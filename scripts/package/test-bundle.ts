import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { assetPath } from '../../apps/server/src/lib/assets';
import { REPO_DIR } from '../expo';
import { ASSET_FOLDERS, bundleServer } from './bundle';

/** Vitest's global setup. Tests that run `card-show` as a process get a bundle, which starts seconds sooner. */
export async function setup(): Promise<() => void> {
  // From here the bundle finds the packages that it leaves out.
  const cache = join(REPO_DIR, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'card-show-'));
  await bundleServer(folder);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ type: 'module' }));
  for (const name of ASSET_FOLDERS) symlinkSync(assetPath(name), join(folder, name), 'junction');
  process.env.TEST_BUNDLE = join(folder, 'card-show.js');
  return () => rmSync(folder, { recursive: true });
}

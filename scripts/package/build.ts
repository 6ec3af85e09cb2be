// Builds what `npm pack` ships into dist/: the server as a bundle, with its workers, migrations, starter pack and web app.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { assetPath } from '../../apps/server/src/lib/assets';
import { REPO_DIR } from '../expo';
import { buildWeb } from '../web-build';
import { ASSET_FOLDERS, bundleServer } from './bundle';

const OUT_DIR = join(REPO_DIR, 'dist');

// `npm pack` prints the package's name on standard output, and scripts read it from there.
console.log = console.error;
await buildWeb();

rmSync(OUT_DIR, { recursive: true, force: true });
await bundleServer(OUT_DIR);
for (const folder of ASSET_FOLDERS) {
  cpSync(assetPath(folder), join(OUT_DIR, folder), { recursive: true });
}

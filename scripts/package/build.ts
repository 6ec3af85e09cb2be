// Builds what `npm pack` ships into dist/: the server as a bundle, with its workers, migrations, starter pack and web app.
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

import { assetPath } from '../../apps/server/src/lib/assets';
import { dependencies } from '../../package.json';
import { REPO_DIR } from '../expo';
import { buildWeb } from '../web-build';

const SOURCE_DIR = join(REPO_DIR, 'apps/server/src');
const OUT_DIR = join(REPO_DIR, 'dist');

// `npm pack` prints the package's name on standard output, and scripts read it from there.
console.log = console.error;
buildWeb();

const workers = readdirSync(SOURCE_DIR, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.worker.ts'),
);
rmSync(OUT_DIR, { recursive: true, force: true });
await build({
  entryPoints: [
    { in: join(SOURCE_DIR, 'cli/main.ts'), out: 'card-show' },
    ...workers.map((file) => ({ in: join(SOURCE_DIR, file), out: basename(file, '.ts') })),
  ],
  outdir: OUT_DIR,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The root's dependencies carry native code or data files, so they are installed rather than bundled.
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
for (const folder of ['migrations', 'catalog', 'web'] as const) {
  cpSync(assetPath(folder), join(OUT_DIR, folder), { recursive: true });
}

import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../../package.json';
import { REPO_DIR } from '../expo';

const SOURCE_DIR = join(REPO_DIR, 'apps/server/src');

/** What the bundle expects to find beside it. */
export const ASSET_FOLDERS = ['migrations', 'catalog', 'web'] as const;

/** Writes `card-show.js` and its workers. */
export async function bundleServer(outdir: string): Promise<void> {
  const workers = readdirSync(SOURCE_DIR, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.worker.ts'),
  );
  await build({
    entryPoints: [
      { in: join(SOURCE_DIR, 'cli/main.ts'), out: 'card-show' },
      ...workers.map((file) => ({ in: join(SOURCE_DIR, file), out: basename(file, '.ts') })),
    ],
    outdir,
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
}

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { APP_DIR } from './expo';

/** The libraries' own pictures are left out: no screen shows them. */
const KEPT_OFFLINE = /^(index\.html|manifest\.json|favicon\.ico|icon-192\.png|_expo\/.*\.js|assets\/.*\.(woff2|wav))$/;

const pathsIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll(sep, '/'))
    .filter((path) => pattern.test(path))
    .sort();

function writeServiceWorker(webDir: string): void {
  const files = pathsIn(webDir, KEPT_OFFLINE).map((url) => {
    const hash = createHash('sha256')
      .update(readFileSync(join(webDir, url)))
      .digest('base64');
    // Without a revision, Workbox may take the browser's copy. Only files in folders have a hash in their names.
    return { url, integrity: `sha256-${hash}`, revision: url.includes('/') ? null : hash };
  });
  buildSync({
    entryPoints: [join(APP_DIR, 'web/serviceWorker.ts')],
    outfile: join(webDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

/** Gives an exported web app its service worker, and the compressed copies that the server sends. */
export function finishRelease(webDir: string): void {
  writeServiceWorker(webDir);
  for (const path of pathsIn(webDir, /\.(html|js|ico)$/)) {
    const file = join(webDir, path);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

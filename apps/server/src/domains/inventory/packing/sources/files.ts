import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { SheetProblem } from '../../../../lib/sheets/problem';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** A folder's files, hidden ones aside, and those of the folders in it that `enters` allows. */
export async function filesIn(folder: string, enters: (path: string) => boolean): Promise<string[]> {
  const files: string[] = [];
  for (const found of await readdir(folder, { withFileTypes: true })) {
    const path = join(folder, found.name);
    if (found.name.startsWith('.')) continue;
    if (found.isDirectory() && enters(path)) files.push(...(await filesIn(path, enters)));
    else if ((await stat(path).catch(() => undefined))?.isFile()) files.push(path);
  }
  return files.sort();
}

/** A file's content, unpacked if it is gzipped. `onRead` hears how many of the file's own bytes have been read. */
export async function* contentOf(path: string, onRead?: (bytes: number) => void): AsyncGenerator<Buffer> {
  try {
    const isGzipped = GZIP_SIGNATURE.equals(await buffer(createReadStream(path, { end: 1 })));
    const file = createReadStream(path);
    // A failure of either stream reaches the loop.
    const content: Readable = isGzipped ? pipeline(file, createGunzip({ chunkSize: 2 ** 16 }), () => {}) : file;
    for await (const chunk of content) {
      yield chunk;
      onRead?.(file.bytesRead);
    }
  } catch (cause) {
    throw new SheetProblem(`This file cannot be read: ${(cause as Error).message}`);
  }
}

/** A file's content, until there is more of it than `enough`. */
export async function startOf(path: string, enough: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of contentOf(path)) {
    chunks.push(chunk);
    if ((size += chunk.length) > enough) break;
  }
  return Buffer.concat(chunks);
}

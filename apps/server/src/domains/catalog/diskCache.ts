import { hash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

export const digest = (...parts: (string | Uint8Array)[]): string =>
  hash('sha256', parts.map((part) => hash('sha256', part)).join()).slice(0, 16);

/** A place for one value. Storing under a new `key` removes the value of any other. */
export interface CacheSlot {
  folder: string;
  name: string;
  key: string;
}

/** The slot's value from disk, or else a fresh one, which is stored. An unreadable file counts as none. */
export async function cached<T extends object>({ folder, name, key }: CacheSlot, make: () => T): Promise<T> {
  const file = `${name}.${key}`;
  const stored: T | undefined = await readFile(join(folder, file))
    .then(deserialize)
    .catch(() => undefined);
  if (stored) return stored;

  const value = make();
  // Written aside and then renamed, so that neither a crash nor another process meets half a file.
  const draft = join(folder, `${randomUUID()}.draft`);
  try {
    await mkdir(folder, { recursive: true });
    await writeFile(draft, serialize(value), { flush: true });
    await rename(draft, join(folder, file));
    for (const other of await readdir(folder)) {
      if (other !== file && other.startsWith(`${name}.`)) await rm(join(folder, other), { force: true });
    }
  } catch {
    // As on a full disk. The next start is slower, and nothing else.
    await rm(draft, { force: true });
  }
  return value;
}

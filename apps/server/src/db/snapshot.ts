import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

const ATTEMPTS = 5;
const WRITE_AHEAD_LOG = 'pg_wal';

/** The log has the removal of any file that goes missing during a copy. */
function unlessRemoved(error: NodeJS.ErrnoException): never[] {
  if (error.code !== 'ENOENT') throw error;
  return [];
}

async function copyFolder(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true }).catch(unlessRemoved)) {
    if (entry.name === except) continue;
    const copy = entry.isDirectory() ? copyFolder : copyFile;
    await copy(join(from, entry.name), join(to, entry.name)).catch(unlessRemoved);
  }
}

/**
 * Copies a database's folder while a server may be writing to it, as PostgreSQL's base backups do: first the data files,
 * which may be torn, and then the log that mends them when the copy is opened. A checkpoint discards log, so a copy
 * that one overlaps is made again.
 */
export async function snapshotCluster(folder: string, copy: string): Promise<void> {
  const readCheckpoint = (): Promise<Buffer> => readFile(join(folder, 'global/pg_control'));
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const checkpoint = await readCheckpoint();
    await copyFolder(folder, copy, WRITE_AHEAD_LOG);
    await copyFolder(join(folder, WRITE_AHEAD_LOG), join(copy, WRITE_AHEAD_LOG));
    if (checkpoint.equals(await readCheckpoint())) return;
    await rm(copy, { recursive: true });
  }
  throw new Error('it changes faster than it can be copied');
}

import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { SetupError } from '../lib/refusal';

export const clusterFolder = (dataDir: string): string => join(dataDir, 'database');

/** Holds a data folder for this process. The operating system lets go of it when the process dies. */
export function lockDataDir(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const fd = openSync(join(dataDir, 'lock'), 'a');
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  throw new SetupError(`Another server is using ${dataDir}. Stop it first, or set DATA_DIR to another folder.`);
}

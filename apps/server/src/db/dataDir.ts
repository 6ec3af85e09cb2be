import { accessSync, closeSync, constants, mkdirSync, openSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { SetupError, setupFault } from '../lib/refusal';

/** The write-ahead log grows by files of this size. */
const LOG_FILE_BYTES = 16 * 2 ** 20;

export const clusterFolder = (dataDir: string): string => join(dataDir, 'database');
export const cacheFolder = (dataDir: string): string => join(dataDir, 'cache');

const unusable = (dataDir: string): ((cause: unknown) => never) =>
  setupFault(`Cannot keep data in ${dataDir}`, 'Set DATA_DIR to a folder that you can write to.');

/** Makes the data folder and its cache, unless they are there, and checks that they can be written to. */
export function prepareDataDir(dataDir: string): void {
  try {
    for (const folder of [dataDir, cacheFolder(dataDir)]) {
      mkdirSync(folder, { recursive: true, mode: 0o700 });
      accessSync(folder, constants.R_OK | constants.W_OK);
    }
  } catch (error) {
    unusable(dataDir)(error);
  }
}

/** Holds a data folder for this process. The operating system lets go of it when the process dies. */
export function lockDataDir(dataDir: string): () => void {
  try {
    const fd = openSync(join(dataDir, 'lock'), 'a');
    if (tryLock(fd)) return () => closeSync(fd);
    closeSync(fd);
  } catch (error) {
    unusable(dataDir)(error);
  }
  throw new SetupError(`Another server is using ${dataDir}. Stop it first, or set DATA_DIR to another folder.`);
}

export const hasDiskSpace = (dataDir: string): Promise<boolean> =>
  statfs(dataDir).then(
    ({ bavail, bsize }) => bavail * bsize > LOG_FILE_BYTES,
    () => false,
  );

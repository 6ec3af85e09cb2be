import { onTestFinished } from 'vitest';

import { freshStorage, startServerProcess, type Storage } from '../../apps/server/src/testing';

export async function storageFor(postgresUrl?: string) {
  const storage = await freshStorage(postgresUrl);
  onTestFinished(storage.remove);
  return storage;
}

/** A server process that ends with the test. */
export async function start(storage: Storage, port = 0) {
  const server = await startServerProcess(storage, { PORT: String(port) });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

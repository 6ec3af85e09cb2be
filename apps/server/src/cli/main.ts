import { resolve } from 'node:path';

import { pino } from 'pino';

import { buildLocalServer } from '../app/local';
import { SetupError } from '../lib/refusal';

const { env } = process;

try {
  const server = await buildLocalServer({
    dataDir: resolve(env.DATA_DIR ?? '.data'),
    databaseUrl: env.DATABASE_URL,
    catalogDir: env.CATALOG_DIR,
    webDir: process.argv[2] === 'demo' ? resolve('apps/mobile/dist') : undefined,
    log: pino(),
    clock: Date.now,
  });
  console.log(`Listening on ${await server.listen('127.0.0.1', Number(env.PORT ?? 3000))}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

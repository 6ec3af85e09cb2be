import { SECOND } from '@card-show/core';
import pg from 'pg';
import type { Logger } from 'pino';

const WAIT_FOR_CONNECTION_MS = 30 * SECOND;

/** A pool that outlives its connections: without these listeners, one that drops takes the process down. */
export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS, ...config });
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => log.warn({ reason: message }, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

import { Socket } from 'node:net';

import { SECOND } from '@card-show/core';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPool } from './pool';

const SILENCE_MS = 5 * SECOND;

export interface WatchedPostgres {
  /** Every pool that is made with this has its connections watched. */
  poolConfig: pg.PoolConfig;
  /** Call it after those pools have ended. */
  close(): Promise<void>;
}

/**
 * In a failover, connections go silent without closing. A heartbeat on a connection of its own tells that from a slow
 * query, and when it goes unanswered they are all dropped, so that their pools open new ones.
 */
export function watchPostgres(url: string, log: Logger): WatchedPostgres {
  const sockets = new Set<Socket>();
  const stream = (): Socket => {
    const socket = new Socket();
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    return socket;
  };
  const poolConfig = { connectionString: url, stream, keepAlive: true, keepAliveInitialDelayMillis: SILENCE_MS };
  const heartbeat = createPool(
    { ...poolConfig, max: 1, connectionTimeoutMillis: SILENCE_MS, query_timeout: SILENCE_MS },
    log,
  );
  let wasSilent = false;

  async function beat(): Promise<void> {
    const fromSilence = wasSilent ? [...sockets] : [];
    wasSilent = await heartbeat.query('select 1').then(
      () => false,
      // An error from PostgreSQL itself, such as too many connections, is an answer.
      (error: unknown) => !(error instanceof pg.DatabaseError),
    );
    const dead = wasSilent ? [...sockets] : fromSilence.filter(({ bytesRead }) => bytesRead === 0);
    for (const socket of dead) socket.destroy(new Error('PostgreSQL does not answer'));
  }
  let beating: Promise<void> | undefined;
  const timer = setInterval(() => (beating ??= beat().finally(() => (beating = undefined))), SECOND);

  return {
    poolConfig,
    async close() {
      clearInterval(timer);
      await heartbeat.end();
      // A silent server would never close its side.
      for (const socket of sockets) socket.destroySoon();
    },
  };
}

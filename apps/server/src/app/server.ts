import { toIso } from '@card-show/core';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { CommitInDoubt, openDatabase, type Database } from '../db/database';
import { cacheFolder, prepareDataDir } from '../db/dataDir';
import { claimMode, type Mode } from '../db/mode';
import { checkpointEmbedded, vacuumEmbedded } from '../db/upkeep';
import { buildHttp, type HttpOptions } from '../http/server';
import { openSearch } from '../domains/search';
import type { Context, SignInCodes } from '../context/context';
import { PendingEvents } from '../context/events';
import { logFailure } from '../lib/failure';
import { startRealtime, type Realtime } from '../realtime/realtime';
import { jobs, repeatJob } from './jobs';

export interface ServerOptions extends HttpOptions {
  mode: Mode;
  codes: SignInCodes;
  dataDir: string;
  databaseUrl?: string;
  catalogDir?: string;
  /** Defaults to the address that the server listens on. */
  publicUrl?: string;
  log: Logger;
  /** Milliseconds since 1970. */
  clock: () => number;
}

export interface CardShowServer {
  ctx: Context;
  http: FastifyInstance;
  database: Database;
  /** Runs every timed job once. */
  runJobs(): Promise<void>;
  /** Catches up on what fell due while the server was down, then starts the timers and listens. Returns the address. */
  listen(host: string, port: number): Promise<string>;
  flushBroadcasts: Realtime['flushBroadcasts'];
  setPublicUrl(url: string): void;
  close(): Promise<void>;
}

/** Puts the server together without listening. */
export async function buildServer(options: ServerOptions): Promise<CardShowServer> {
  const { log, dataDir } = options;
  prepareDataDir(dataDir);
  const releases: (() => Promise<void> | void)[] = [];
  const close = async (): Promise<void> => {
    while (releases.length > 0) await releases.pop()?.();
  };

  try {
    const opened = <T extends { close(): Promise<void> }>(part: T): T => (releases.push(() => part.close()), part);
    // Side by side, as each mostly waits for a thread of its own.
    const opening = [
      openDatabase({ url: options.databaseUrl, dataDir, log }).then(opened),
      openSearch({ packDir: options.catalogDir, cacheDir: cacheFolder(dataDir) }).then(opened),
    ] as const;
    await Promise.allSettled(opening);
    const [database, { catalog, searcher }] = await Promise.all(opening);
    await claimMode(database.db, options.mode);
    const services: typeof releases = [];
    releases.push(async () => void (await Promise.all(services.map((release) => release()))));

    let { publicUrl = '' } = options;
    const ctx: Context = {
      db: database.db,
      catalog,
      searcher,
      codes: options.codes,
      log,
      publicUrl: () => publicUrl,
      now: () => toIso(options.clock()),
      async transact(run) {
        const { result, events, followUps } = await database
          .transaction(async (tx) => {
            const events = new PendingEvents();
            const followUps: ((ctx: Context) => Promise<unknown>)[] = [];
            const result = await run({ tx, events, now: ctx.now(), afterCommit: (work) => followUps.push(work) });
            return { result, events, followUps };
          })
          .catch((error: unknown) => {
            if (error instanceof CommitInDoubt) ctx.publish([{ kind: 'resync' }]);
            throw error;
          });
        ctx.publish(events.deliveries);
        for (const work of followUps)
          await work(ctx).catch((error: unknown) => logFailure(ctx.log, error, 'after a commit'));
        return result;
      },
      publish: (deliveries) => realtime.publish(deliveries),
      broadcastWritten: () => realtime.broadcastWritten(),
      findDatabaseFault: () => database.health.findFault(),
      vendorsOnline: (showId) => realtime.vendorsOnline(showId),
      onClose: (release) => void services.push(release),
    };

    const http = await buildHttp(ctx, options);
    const realtime = await startRealtime(http.server, ctx, database.postgres?.poolConfig);
    releases.push(realtime.close, () => http.close(), realtime.drain);
    await http.ready();

    const runJobs = async (): Promise<void> => {
      for (const job of jobs) await job.run(ctx);
    };
    const listen = async (host: string, port: number): Promise<string> => {
      await runJobs();
      const address = await http.listen({ host, port, backlog: 8192 });
      publicUrl ||= address;
      const timed = database.embedded ? [...jobs, vacuumEmbedded, checkpointEmbedded] : jobs;
      releases.push(...timed.map((job) => repeatJob(ctx, job)));
      return address;
    };
    const { flushBroadcasts } = realtime;
    return { ctx, http, database, runJobs, listen, flushBroadcasts, setPublicUrl: (url) => (publicUrl = url), close };
  } catch (error) {
    await close();
    throw error;
  }
}

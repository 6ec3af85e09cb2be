import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { assetPath } from '../lib/assets';
import { oncePer } from '../lib/oncePer';
import { setupFault } from '../lib/refusal';
import { startEmbedded, type EmbeddedDatabase } from './embedded';
import { DatabaseHealth } from './health';
import { createPool } from './pool';
import { watchPostgres, type WatchedPostgres } from './postgres';

/** The pool, or one connection inside a transaction: queries look the same on both. */
export type Db = NodePgDatabase;

export const isTransaction = (db: Db): boolean => '$client' in db && db.$client instanceof pg.Client;

export interface Database {
  db: Db;
  embedded: EmbeddedDatabase | undefined;
  postgres: WatchedPostgres | undefined;
  health: DatabaseHealth;
  transaction<T>(run: (tx: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** The connection failed during a commit, which may or may not have taken place. */
export class CommitInDoubt extends Error {
  constructor(cause: unknown) {
    super(`A commit was not confirmed: ${String(cause)}`);
  }
}

const DEADLOCK = '40P01';
const MIGRATION_LOCK = 1;

/** The SQLSTATE of a failed query, which Drizzle wraps. */
export function sqlState(error: unknown): string | undefined {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

// The default page cost is that of a spinning disk, and has the planner read whole indexes to find a few rows.
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';
/** A transaction whose connection went silent would otherwise keep its rows locked for hours. */
const RELEASE_ORPHANED_LOCKS = "set idle_in_transaction_session_timeout = '10s'";

/** Opens PostgreSQL at `url`, or else the embedded database in `dataDir`, and brings its schema up to date. */
export async function openDatabase(options: { url?: string; dataDir: string; log: Logger }): Promise<Database> {
  const embedded = options.url ? undefined : await startEmbedded(options.dataDir, options.log);
  const postgres = options.url ? watchPostgres(options.url, options.log) : undefined;
  const settings = postgres ? `${PLANNER_SETTINGS}; ${RELEASE_ORPHANED_LOCKS}` : PLANNER_SETTINGS;
  const onConnect = async (client: pg.ClientBase): Promise<void> => void (await client.query(settings));
  // With `pipeline`, statements that are issued together share one trip. They still run one after another.
  // In a transaction, issue only single statements together: a longer branch could outlive another's failure.
  const pool = createPool({ max: 10, ...(embedded ?? postgres)?.poolConfig, onConnect, pipeline: true }, options.log);

  // One Drizzle instance for each connection, so that prepared statements can be kept with it.
  const drizzleOn = oncePer((client: pg.PoolClient): Db => drizzle({ client, casing: 'snake_case' }));

  /**
   * `use` ends by sending its last statement. The embedded database's one connection passes on at that point,
   * so the next statements are there when it finishes. In a pool they are better off on an idle connection.
   */
  async function withConnection<T>(use: (client: pg.PoolClient) => Promise<{ last: Promise<T> }>): Promise<T> {
    const client = await pool.connect();
    try {
      const { last } = await use(client);
      return embedded ? last : await last;
    } finally {
      client.release();
    }
  }

  function answered<T>(result: T): T {
    health.noteAnswer();
    return result;
  }

  const transaction = <T>(run: (tx: Db) => Promise<T>): Promise<T> =>
    withConnection(async (client) => {
      for (let attempt = 1; ; attempt += 1) {
        const [begun, worked] = await Promise.allSettled([client.query('begin'), run(drizzleOn(client))]);
        if (begun.status === 'rejected') throw begun.reason;
        if (worked.status === 'fulfilled') {
          const last = client.query('commit').then(
            () => answered(worked.value),
            (cause: unknown) => Promise.reject(new CommitInDoubt(cause)),
          );
          return { last };
        }
        health.noteFailure(sqlState(worked.reason));
        await client.query('rollback');
        if (sqlState(worked.reason) !== DEADLOCK || attempt === 3) throw worked.reason;
      }
    });

  const close = async (): Promise<void> => {
    await pool.end();
    await (embedded ?? postgres)?.close();
  };

  await withConnection(async (client) => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzleOn(client), { migrationsFolder: assetPath('migrations') });
    return { last: client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]) };
  }).catch(async (error: unknown) => {
    await close();
    const advice = postgres ? 'Check DATABASE_URL, and that its user may create tables.' : 'Check DATA_DIR.';
    setupFault('Cannot use the database', advice)(error instanceof DrizzleQueryError ? error.cause : error);
  });

  // `pool.query` discards its connection after any failed statement, and the embedded database has only the one.
  const query = (config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> =>
    withConnection(async (client) => ({ last: client.query(config, values) })).then(answered, (error: unknown) => {
      health.noteFailure(sqlState(error));
      throw error;
    });
  const db = drizzle({ client: { query } as pg.Client, casing: 'snake_case' });
  const health = new DatabaseHealth((text) => query({ text }, []), embedded && options.dataDir);

  return { db, embedded, postgres, health, transaction, close };
}

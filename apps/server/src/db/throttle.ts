import { addMs, type IsoTime } from '@card-show/core';
import { and, gt, lte, sql } from 'drizzle-orm';

import { oncePer } from '../lib/oncePer';
import { isAnyOf, only } from './columns';
import type { Db } from './database';
import { throttles } from './schema';

const { placeholder } = sql;

interface DbAndClock {
  db: Db;
  now(): IsoTime;
}

export interface Allowance {
  limit: number;
  windowMs: number;
}

const addAttempt = oncePer((db: Db) => {
  const cost = sql`${placeholder('cost')}::int`;
  const isOver = sql`${throttles.resetsAt} <= ${placeholder('now')}`;
  return db
    .insert(throttles)
    .values({ key: placeholder('key'), used: sql`greatest(${cost}, 0)`, resetsAt: placeholder('resetsAt') })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        used: sql`case when ${isOver} then excluded.used else ${throttles.used} + ${cost} end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${throttles.resetsAt} end`,
      },
    })
    .returning({ used: throttles.used })
    .prepare('add_attempt');
});

/**
 * Counts one attempt under `key`, for all server processes together, and says whether it is within the allowance.
 * A `cost` of 0 only asks, and -1 gives an attempt back.
 * It commits by itself, so that a refused attempt still counts: call it outside a transaction.
 */
export async function spendAttempt(
  ctx: DbAndClock,
  key: string,
  { limit, windowMs }: Allowance,
  cost = 1,
): Promise<boolean> {
  const now = ctx.now();
  const { used } = only(await addAttempt(ctx.db).execute({ key, cost, now, resetsAt: addMs(now, windowMs) }));
  return used <= limit;
}

const selectSpent = oncePer((db: Db) => {
  const isSpent = and(gt(throttles.used, placeholder('limit')), gt(throttles.resetsAt, placeholder('now')));
  return db
    .select({ key: throttles.key })
    .from(throttles)
    .where(and(isAnyOf(throttles.key, placeholder('keys')), isSpent))
    .prepare('spent_keys');
});

/** Those of these keys that are past the allowance. It counts nothing. */
export async function findSpentKeys({ db, now }: DbAndClock, keys: string[], { limit }: Allowance): Promise<string[]> {
  const spent = await selectSpent(db).execute({ keys, limit, now: now() });
  return spent.map(({ key }) => key);
}

export async function forgetAttempts(db: Db, keys: string[]): Promise<void> {
  await db.delete(throttles).where(isAnyOf(throttles.key, keys));
}

export async function forgetOldAttempts({ db, now }: DbAndClock): Promise<void> {
  await db.delete(throttles).where(lte(throttles.resetsAt, now()));
}

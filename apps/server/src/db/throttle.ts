import { addMs, MINUTE } from '@card-show/core';
import { lte, sql } from 'drizzle-orm';

import type { Context, Job } from '../lib/context';
import { only } from './columns';
import { throttles } from './schema';

export interface Allowance {
  limit: number;
  windowMs: number;
}

/**
 * Counts one attempt under `key`, for all server processes together, and says whether it is within the allowance.
 * A `cost` of 0 only asks, and -1 gives an attempt back.
 * It commits by itself, so that a refused attempt still counts: call it outside a transaction.
 */
export async function spendAttempt(
  ctx: Context,
  key: string,
  { limit, windowMs }: Allowance,
  cost = 1,
): Promise<boolean> {
  const now = ctx.now();
  const first = Math.max(cost, 0);
  const isOver = lte(throttles.resetsAt, now);
  const { used } = only(
    await ctx.db
      .insert(throttles)
      .values({ key, used: first, resetsAt: addMs(now, windowMs) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          used: sql`case when ${isOver} then excluded.used else ${throttles.used} + ${cost} end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${throttles.resetsAt} end`,
        },
      })
      .returning({ used: throttles.used }),
  );
  return used <= limit;
}

export const forgetOldAttempts: Job = {
  name: 'forget old attempts',
  everyMs: 10 * MINUTE,
  run: (ctx) => ctx.db.delete(throttles).where(lte(throttles.resetsAt, ctx.now())),
};

import { isListed, MINUTE, type ListedShow } from '@card-show/core';
import { and, eq, gt, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import { throttles } from '../../db/schema';
import { spendAttempt } from '../../db/throttle';
import { images } from '../images/schema';
import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { attendances, shows } from './schema';
import { describeListedShow, hasFloorPlan, showColumns, type ShowWithPlan } from './shows';

export const WRONG_CODES = { limit: 20, windowMs: 10 * MINUTE };
const MAX_GROUP = 200;

const { placeholder } = sql;

/** Someone who has been at a show, or is on its roster, is not guessing its code. */
async function knowsShow({ db }: Context, actor: Actor, showId: string): Promise<boolean> {
  const visits = await db.$count(attendances, and(eq(attendances.userId, actor.id), eq(attendances.showId, showId)));
  const listings = and(eq(vendorEntries.showId, showId), eq(vendorEntries.email, actor.email));
  return visits > 0 || (await db.$count(vendorEntries, listings)) > 0;
}

/**
 * Only wrong codes are counted. A right one is judged once the wrong ones before it and beside it have been,
 * so that a burst of guesses learns no more than a slow series.
 */
const tryCode = oncePer((ctx: Context) => {
  const withCodes = ctx.db
    .select(showColumns)
    .from(shows)
    .leftJoin(images, hasFloorPlan)
    .where(isAnyOf(shows.code, placeholder('codes')))
    .prepare('shows_with_codes');
  const isSpent = and(gt(throttles.used, WRONG_CODES.limit), gt(throttles.resetsAt, placeholder('now')));
  const spentKeys = ctx.db
    .select({ key: throttles.key })
    .from(throttles)
    .where(and(isAnyOf(throttles.key, placeholder('keys')), isSpent))
    .prepare('spent_code_tries');

  return batcher<{ key: string; code: string }, { found?: ShowWithPlan; allowed: boolean }>(
    MAX_GROUP,
    async (tries) => {
      const now = ctx.now();
      const rows = await withCodes.execute({ codes: tries.map(({ code }) => code) });
      const listed = new Map(rows.filter(({ show }) => isListed(show, now)).map((row) => [row.show.code, row]));
      const counted = await Promise.all(
        tries.map(({ key, code }) => (listed.has(code) ? undefined : spendAttempt(ctx, key, WRONG_CODES))),
      );
      const spent = new Set(
        (await spentKeys.execute({ keys: tries.map(({ key }) => key), now })).map(({ key }) => key),
      );
      return tries.map(({ key, code }, at) => ({ found: listed.get(code), allowed: counted[at] ?? !spent.has(key) }));
    },
  );
});

/** The live or upcoming show with this code. */
export async function requireShowWithCode(ctx: Context, actor: Actor, code: string): Promise<ShowWithPlan> {
  const { found, allowed } = await tryCode(ctx)({ key: `show-code:${actor.id}`, code });
  if (!allowed && !(found && (await knowsShow(ctx, actor, found.show.id)))) {
    throw new Refusal('RATE_LIMITED', 'Too many wrong codes. Try again in 10 minutes');
  }
  if (!found) throw new Refusal('NO_LIVE_SHOW');
  return found;
}

export const readShowByCode = async (ctx: Context, actor: Actor, code: string): Promise<ListedShow> =>
  describeListedShow(await requireShowWithCode(ctx, actor, code));

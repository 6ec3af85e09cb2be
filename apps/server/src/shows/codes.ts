import { isListed, MINUTE, type ListedShow } from '@card-show/core';
import { and, eq } from 'drizzle-orm';

import { only } from '../db/columns';
import { spendAttempt } from '../db/throttle';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { attendances, shows, type ShowRow } from './schema';
import { findShows } from './shows';

export const WRONG_CODES = { limit: 20, windowMs: 10 * MINUTE };

/** Someone who has been at a show, or is on its roster, is not guessing its code. */
async function knowsShow({ db }: Context, actor: Actor, showId: string): Promise<boolean> {
  const visits = await db.$count(attendances, and(eq(attendances.userId, actor.id), eq(attendances.showId, showId)));
  const listings = and(eq(vendorEntries.showId, showId), eq(vendorEntries.email, actor.email));
  return visits > 0 || (await db.$count(vendorEntries, listings)) > 0;
}

/**
 * The live or upcoming show with this code. Only wrong codes are counted, but right ones take their turn at the
 * same counter, so that a burst of guesses learns no more than a slow series.
 */
export async function requireShowWithCode(ctx: Context, actor: Actor, code: string): Promise<ShowRow> {
  const [found] = await ctx.db.select().from(shows).where(eq(shows.code, code));
  const show = found && isListed(found, ctx.now()) ? found : undefined;
  const allowed = await spendAttempt(ctx, `show-code:${actor.id}`, WRONG_CODES, show ? 0 : 1);
  if (!allowed && !(show && (await knowsShow(ctx, actor, show.id)))) {
    throw new Refusal('RATE_LIMITED', 'Too many wrong codes. Try again in 10 minutes');
  }
  if (!show) throw new Refusal('NO_LIVE_SHOW');
  return show;
}

export async function readShowByCode(ctx: Context, actor: Actor, code: string): Promise<ListedShow> {
  const { id } = await requireShowWithCode(ctx, actor, code);
  return only(await findShows(ctx.db, eq(shows.id, id)));
}

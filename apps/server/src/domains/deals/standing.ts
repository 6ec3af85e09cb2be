import { addMs, RATING_RULES, xpForRating, type ShowRole, type Standing } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { only } from '../../db/columns';
import { groupBy } from '../../lib/lists';
import { replaceVoice, trackRecordOf, type RatedPerson } from '../xp';
import { countUnrated, findRater, type ReceivedRating } from './queries/ratings';

/** A person in one role as they may see themselves: `stars` leaves out the `hidden` ratings. */
type OwnView = RatedPerson & { hidden: ReceivedRating[] };

interface Rater extends Record<ShowRole, OwnView> {
  /** The shows whose deals they can still rate. */
  ratableShowIds: string[];
}

function withoutHidden(person: RatedPerson, received: ReceivedRating[]): OwnView {
  let { stars } = person;
  for (const voice of groupBy(received, ({ raterId }) => raterId).values()) {
    const shown = voice.filter(({ hidden }) => !hidden);
    stars = replaceVoice(stars, voice, shown);
  }
  return { ...person, stars, hidden: received.filter(({ hidden }) => hidden) };
}

export async function readRater(ctx: Context, userId: string): Promise<Rater> {
  const found = only(await findRater(ctx.db, userId, { overSince: addMs(ctx.now(), -RATING_RULES.afterShowMs) }));
  const ownView = (role: ShowRole): OwnView =>
    withoutHidden(found[role], found.received?.filter((rating) => rating.role !== role) ?? []);
  return { ratableShowIds: found.ratableShowIds, collector: ownView('collector'), vendor: ownView('vendor') };
}

/** The deals whose stars, and so whose XP, their vendor may not see yet. */
export const findHiddenDealIds = async (ctx: Context, vendorId: string): Promise<string[]> =>
  (await readRater(ctx, vendorId)).vendor.hidden.map(({ dealId }) => dealId);

/** A vendor's XP as it would be without these ratings. */
export const xpWithout = (xp: number, ratings: ReceivedRating[]): number =>
  ratings.reduce((left, { stars }) => left - xpForRating(stars), xp);

/** With `showId`, that one at most. */
export const ratableShows = ({ ratableShowIds }: Rater, showId?: string): string[] =>
  ratableShowIds.filter((id) => !showId || id === showId);

async function standingOf(ctx: Context, userId: string, onlyAt?: string): Promise<Record<ShowRole, Standing>> {
  const rater = await readRater(ctx, userId);
  const unrated = (
    await Promise.all(ratableShows(rater, onlyAt).map((showId) => countUnrated(ctx.db, { userId, showId })))
  ).flat();
  function standingAs(role: ShowRole): Standing {
    function count(which: 'toRate' | 'due'): number {
      const atAllShows = unrated.reduce((sum, atShow) => sum + atShow[role][which], 0);
      return Math.min(atAllShows, RATING_RULES.maxCounted);
    }
    return {
      ...trackRecordOf(rater[role]),
      toRate: count('toRate'),
      due: count('due'),
      hidden: rater[role].hidden.length,
    };
  }
  return { collector: standingAs('collector'), vendor: standingAs('vendor') };
}

/** Staff have their own as collectors, and their table's as vendors. */
export async function readStanding(
  ctx: Context,
  { id, vendorId, staffAt }: Seller,
): Promise<Record<ShowRole, Standing>> {
  const own = await standingOf(ctx, id);
  return staffAt ? { ...own, vendor: (await standingOf(ctx, vendorId, staffAt)).vendor } : own;
}

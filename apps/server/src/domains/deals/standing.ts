import { RATING_RULES, ratingDeadline, type ShowRole, type Standing } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { only } from '../../db/columns';
import { reputationOf } from '../xp';
import { countUnrated, findRater } from './queries/ratings';

interface Rater {
  xp: number;
  stars: Record<ShowRole, number[]>;
  /** The shows whose deals they can still rate. */
  ratableShowIds: string[];
}

export async function readRater(ctx: Context, userId: string): Promise<Rater> {
  const { xp, stars, shows } = only(await findRater(ctx.db, userId));
  const now = ctx.now();
  return { xp, stars, ratableShowIds: shows.filter((show) => now < ratingDeadline(show, null)).map(({ id }) => id) };
}

export async function readStanding(ctx: Context, { id: userId }: Actor): Promise<Record<ShowRole, Standing>> {
  const { xp, stars, ratableShowIds } = await readRater(ctx, userId);
  const unrated = (await Promise.all(ratableShowIds.map((showId) => countUnrated(ctx.db, { userId, showId })))).flat();
  function standingAs(role: ShowRole): Standing {
    const toRate = unrated.reduce((sum, atShow) => sum + atShow[role], 0);
    const spread = stars[role];
    return { spread, reputation: reputationOf(xp, spread), toRate: Math.min(toRate, RATING_RULES.maxCounted) };
  }
  return { collector: standingAs('collector'), vendor: standingAs('vendor') };
}

import { levelOf, rankFor, type Title, type XpStatus } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { only } from '../../db/columns';
import { lookBackFrom, pingXpToday } from './dailyCap';
import { findXpStatus, raiseCelebratedLevel } from './queries';

/** Everybody starts at this level, so it is no cause to celebrate. */
const FIRST_LEVEL = 1;

export async function readXpStatus(ctx: Context, { id }: Actor): Promise<XpStatus> {
  const now = ctx.now();
  const { xp, celebratedLevel, recent } = only(await findXpStatus(ctx.db, id, { since: lookBackFrom(now) }));
  const { level, title } = rankFor(xp);
  return {
    xp,
    pingXpToday: pingXpToday(recent, now),
    uncelebrated: level > (celebratedLevel ?? FIRST_LEVEL) ? title : null,
  };
}

/** The mark never falls, so a title that is lost and won again is not celebrated twice. */
export function markCelebrated(ctx: Context, actor: Actor, title: Title): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    await raiseCelebratedLevel(tx, actor.id, levelOf(title));
    events.changed('xp', actor.id);
  });
}

// XP from a rating counts at once. Its entry in the history, and a title that it brings, wait until its stars show.
import { titleFor, type PageOf, type XpEntry, type XpStatus } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { findHiddenDealIds, readRater, xpWithout } from '../domains/deals';
import { listAwards, readXpStatus } from '../domains/xp';

export async function listXpHistory(ctx: Context, actor: Actor, before?: number): Promise<PageOf<XpEntry>> {
  return listAwards(ctx.db, actor.id, await findHiddenDealIds(ctx, actor.id), before);
}

export async function readOwnXp(ctx: Context, actor: Actor): Promise<XpStatus> {
  const status = await readXpStatus(ctx, actor);
  if (!status.uncelebrated) return status;
  const { hidden, xp } = (await readRater(ctx, actor.id)).vendor;
  return titleFor(xpWithout(xp, hidden)) === status.uncelebrated ? status : { ...status, uncelebrated: null };
}

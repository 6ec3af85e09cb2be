import type { Deal, ShowRole } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { findPing } from '../pings';
import { findRemovedAmong } from '../shows';
import { awardRating } from '../xp';
import { lockDeal } from './lock';
import type { DealRef, FullDeal } from './queries/deals';
import { updateStarCounts, updateStars } from './queries/ratings';
import { otherSide, ratingGiven, readDeal, sideOf } from './views';

/** Stores the stars, and moves the rated person's counts and the vendor's XP with them. */
async function storeStars(transaction: Transaction, full: FullDeal, role: ShowRole, stars: number): Promise<void> {
  const { tx, now, events } = transaction;
  const { id, vendorId, showId } = full.deal;
  const before = full.ratingBy[role]?.stars ?? null;
  const rev = await updateStars(tx, { dealId: id, role, stars, now, isFirst: before === null });

  const rated = otherSide(role);
  const counts = full[rated].stars.map((count, at) => count + Number(at + 1 === stars) - Number(at + 1 === before));
  await updateStarCounts(tx, full.deal[`${rated}Id`], rated, counts);

  const cause = {
    userId: vendorId,
    showId,
    source: `${id}:${role}:${rev}`,
    cardName: full.lines[0]?.card.name ?? null,
  };
  await awardRating(transaction, cause, { before, after: stars });
  events.changed('deal', id);
  events.changed('reputation', full.deal[`${rated}Id`]);
}

/** Gives or changes one side's rating of the other. Repeating the stars that stand changes nothing, even when late. */
export function rateDeal(ctx: Context, actor: Actor, ref: DealRef, stars: number): Promise<Deal> {
  const partyId = actor.id;
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const full = await lockDeal(tx, ref, partyId);
    const role = sideOf(full, partyId);
    const given = ratingGiven(full, role, now);
    if (stars !== given.stars) {
      if (full.deal.takenBack) throw new Refusal('DEAL_TAKEN_BACK');
      if (!given.open) throw new Refusal(given.stars ? 'RATING_LOCKED' : 'RATING_CLOSED');
      if ((await findRemovedAmong(tx, full.deal.showId, [actor.id])).length > 0) throw new Refusal('REMOVED_RATER');
      await storeStars(transaction, full, role, stars);
    }
    return readDeal(tx, full.deal.id, partyId, now);
  });
}

/** The same, for the deal that a ping's collector has with one vendor. */
export async function rateDealOfPing(
  ctx: Context,
  actor: Actor,
  ref: { pingId: string; vendorId: string },
  stars: number,
): Promise<Deal> {
  const ping = await findPing(ctx.db, ref.pingId);
  if (ping && actor.id !== ref.vendorId && actor.id !== ping.collectorId) throw new Refusal('NOT_YOUR_DEAL');
  if (ref.vendorId === ping?.collectorId) throw new Refusal('SELF_DEAL');
  return rateDeal(ctx, actor, ref, stars);
}

import { ratingDeadline, type Deal, type ShowRole } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { findPing } from '../pings';
import { awardRating } from '../xp';
import type { FullDeal } from './queries/deals';
import { updateStarCounts, updateStars } from './queries/ratings';
import { otherSide, readDeal, requireDeal } from './views';

/** The rater's side, with both people locked. A stranger is refused before learning whether there is a deal. */
async function takeSide(tx: Db, raterId: string, pingId: string, vendorId: string): Promise<ShowRole> {
  const ping = await findPing(tx, pingId);
  if (!ping) throw new Refusal('NO_DEAL');
  if (raterId !== vendorId && raterId !== ping.collectorId) throw new Refusal('NOT_YOUR_DEAL');
  if (vendorId === ping.collectorId) throw new Refusal('SELF_DEAL');
  await lockPeople(tx, vendorId, ping.collectorId);
  return raterId === vendorId ? 'vendor' : 'collector';
}

/** Stores the stars, and moves the rated person's counts and the vendor's XP with them. */
async function storeStars(transaction: Transaction, full: FullDeal, role: ShowRole, stars: number): Promise<void> {
  const { tx, now, events } = transaction;
  const { id, vendorId, collectorId, showId } = full.deal;
  const before = full.ratingBy[role].stars;
  const rev = await updateStars(tx, { dealId: id, role, stars, now, isFirst: before === null });

  const rated = otherSide(role);
  const counts = full[rated].stars.map((count, at) => count + Number(at + 1 === stars) - Number(at + 1 === before));
  await updateStarCounts(tx, full.deal[`${rated}Id`], rated, counts);

  const cause = { userId: vendorId, showId, source: `${id}:${role}:${rev}`, cardName: full.want.card.name };
  await awardRating(transaction, cause, { before, after: stars });
  events.changed('deal', id);
  events.changed('reputation', full.deal[`${rated}Id`]);
}

/** Gives or changes one side's rating of the other. Repeating the stars that stand changes nothing, even when late. */
export function rateDeal(ctx: Context, actor: Actor, pingId: string, vendorId: string, stars: number): Promise<Deal> {
  return ctx.transact(async (transaction) => {
    const role = await takeSide(transaction.tx, actor.id, pingId, vendorId);
    const full = await requireDeal(transaction.tx, pingId, vendorId);
    const { stars: before, ratedAt } = full.ratingBy[role];
    if (stars !== before) {
      if (transaction.now >= ratingDeadline(full.show, ratedAt))
        throw new Refusal(ratedAt ? 'RATING_LOCKED' : 'RATING_CLOSED');
      await storeStars(transaction, full, role, stars);
    }
    return readDeal(transaction.tx, full.deal.id, actor.id, transaction.now);
  });
}

import { isDeepStrictEqual } from 'node:util';

import { reasonsFor, type Deal, type Rating, type RatingReason, type ShowRole } from '@card-show/core';

import type { Context, Seller, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { findPing } from '../pings';
import { vendorIdAt } from '../shows';
import { awardRating, replaceVoice, tellOfQuietAward } from '../xp';
import { findParty, lockDeal, requireTwoSides } from './lock';
import { tellOfRating } from './notices';
import type { DealRef, FullDeal } from './queries/deals';
import { findVoice, markAnswered, updateStars, updateTally } from './queries/ratings';
import { otherSide, ratingGiven, readDeal, sideOf, starsBy } from './views';

/** Stores the rating, and counts its rater's voice anew in the other side's tally. Returns its new `rev`. */
async function storeRating(
  { tx, now }: Transaction,
  full: FullDeal,
  role: ShowRole,
  rating: Required<Rating>,
): Promise<number> {
  const rated = otherSide(role);
  const [raterId, ratedId] = [full.deal[`${role}Id`], full.deal[`${rated}Id`]];
  const firstAt = starsBy(full, role) ? undefined : now;

  const before = await findVoice(tx, raterId, role, ratedId);
  const rev = await updateStars(tx, {
    ...rating,
    dealId: full.deal.id,
    role,
    firstAt,
    unanswered: !starsBy(full, rated),
  });
  const after = await findVoice(tx, raterId, role, ratedId);
  await updateTally(tx, ratedId, rated, replaceVoice(full[rated].rated.stars, before, after));
  return rev;
}

/** A first rating is told to the other side, and shows the rater the stars that were waiting for it. */
async function followFirstRating(transaction: Transaction, full: FullDeal, role: ShowRole): Promise<void> {
  await tellOfRating(transaction, full, role);
  const received = starsBy(full, otherSide(role));
  if (!received) return;
  await markAnswered(transaction.tx, full.deal.id);
  if (role === 'vendor') tellOfQuietAward(transaction, full.deal.vendorId, received, full.vendor.rated.xp);
}

async function giveRating(
  transaction: Transaction,
  full: FullDeal,
  role: ShowRole,
  rating: Required<Rating>,
): Promise<void> {
  const { id: dealId, vendorId, collectorId, showId } = full.deal;
  const before = starsBy(full, role);
  const rev = await storeRating(transaction, full, role, rating);
  if (!before) await followFirstRating(transaction, full, role);

  const cause = { userId: vendorId, showId, dealId, role, rev, cardName: full.lines[0]?.card.name ?? null };
  const quietly = role === 'collector' && !starsBy(full, 'vendor');
  await awardRating(transaction, { ...cause, before, after: rating.stars }, { quietly });
  // Whatever the stars, so that this notice does not give them away. It also brings XP that was hidden into view.
  transaction.events.changed('xp', vendorId);
  transaction.events.changed('deal', dealId);
  transaction.events.changed('reputation', [vendorId, collectorId]);
}

function chooseReasons(role: ShowRole, { stars, reasons }: Rating, before: RatingReason[]): RatingReason[] {
  const fitting = reasonsFor(role, stars);
  if (reasons?.some((reason) => !fitting.includes(reason)))
    throw Refusal.field('reasons', 'That reason does not go with these stars');
  return fitting.filter((reason) => (reasons ?? before).includes(reason));
}

/** Gives or changes one side's rating of the other. Repeating the one that stands changes nothing, even when late. */
export function rateDeal(ctx: Context, seller: Seller, ref: DealRef, rating: Rating): Promise<Deal> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const partyId = await findParty(tx, ref, seller);
    const full = await lockDeal(tx, ref, partyId);
    const role = sideOf(full, partyId);
    const given = ratingGiven(full, role, now);
    const givenReasons = full.ratingBy[role]?.reasons ?? [];
    const reasons = chooseReasons(role, rating, givenReasons);
    if (rating.stars !== given.stars || !isDeepStrictEqual(reasons, givenReasons)) {
      if (full.deal.takenBack) throw new Refusal('DEAL_TAKEN_BACK');
      await requireTwoSides(tx, full);
      if (full[role].removed) throw new Refusal('REMOVED_RATER');
      if (!given.open) throw new Refusal(given.stars ? 'RATING_LOCKED' : 'RATING_CLOSED');
      await giveRating(transaction, full, role, { stars: rating.stars, reasons });
    }
    return readDeal(tx, full.deal.id, partyId, now);
  });
}

/** The same, for the deal that a ping's collector has with one vendor. */
export async function rateDealOfPing(
  ctx: Context,
  seller: Seller,
  ref: { pingId: string; vendorId: string },
  rating: Rating,
): Promise<Deal> {
  const ping = await findPing(ctx.db, ref.pingId);
  if (ping && vendorIdAt(seller, ping.showId) !== ref.vendorId && seller.id !== ping.collectorId)
    throw new Refusal('NOT_YOUR_DEAL');
  if (ref.vendorId === ping?.collectorId) throw new Refusal('SELF_DEAL');
  return rateDeal(ctx, seller, ref, rating);
}

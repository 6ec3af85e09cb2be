import { copiesStillWanted, type StopResult } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { findDealRow, lockDeal, recordOutcome, takeBack, type FullDeal } from '../deals';
import { applyToOffers, closePing, findOffers, takeBackAcceptance } from '../pings';
import type { OfferRow } from '../pings/schema';
import { findWants, tickOffBought } from '../wants';

type Got = NonNullable<StopResult['got']>;

/** The vendor is asked to confirm what the collector got. What they left is theirs no more. Returns the offers that they got. */
async function reportVisit(transaction: Transaction, full: FullDeal, got: Got): Promise<OfferRow[]> {
  const copiesGot = new Map(
    full.lines.map((line) => [line.offer.id, got.find(({ wantId }) => wantId === line.wantId)?.qty]),
  );
  const offers = await applyToOffers(transaction, await findOffers(transaction.tx, [...copiesGot.keys()]), (offer) => {
    const qty = copiesGot.get(offer.id);
    if (offer.sold) return offer;
    return qty ? { ...offer, qty: Math.min(qty, offer.qty) } : takeBackAcceptance(offer);
  });
  const inHand = offers.filter(({ id }) => copiesGot.get(id));
  const outcome = got.length > 0 ? 'sold' : 'passed';
  await recordOutcome(transaction, full, 'collector', { outcome, offerIds: inHand.map(({ id }) => id) });
  return inHand;
}

/** Returns the pings that have found all that was wanted. */
async function recordResult(
  transaction: Transaction,
  collectorId: string,
  stopId: string,
  { got }: StopResult,
): Promise<{ pingId: string; gotFrom: string }[]> {
  const { tx } = transaction;
  const ref = { dealId: stopId };
  const full = (await findDealRow(tx, ref)) && (await lockDeal(tx, ref, collectorId, 'collector'));
  const lines = full?.lines ?? [];
  const isPastTakingBack = !!full?.ratingBy.collector?.stars || lines.some(({ offer }) => offer.sold);
  if (full && !got && !isPastTakingBack) await takeBack(transaction, full);
  const offers = full && got && !full.deal.takenBack ? await reportVisit(transaction, full, got) : [];

  const offerFor = (wantId: string): string => lines.find((line) => line.wantId === wantId)?.offer.id ?? stopId;
  const purchases = (got ?? []).map(({ wantId, qty }) => ({ offerId: offerFor(wantId), wantId, qty }));
  await tickOffBought(transaction, collectorId, purchases);

  const found = (await findWants(tx, collectorId)).filter((want) => copiesStillWanted(want) === 0);
  return offers.flatMap(({ id, pingId, vendorId }) =>
    pingId && found.some((want) => offerFor(want.id) === id) ? { pingId, gotFrom: vendorId } : [],
  );
}

/**
 * "Got them", "Some" or "Skip". The cards are ticked off even where no deal came of the stop, as when the collector was
 * offline and the vendor sold to them as a walk-up buyer. A repeat changes nothing.
 */
export async function finishStop(ctx: Context, actor: Actor, stopId: string, result: StopResult): Promise<void> {
  const fulfilled = await ctx.transact((transaction) => recordResult(transaction, actor.id, stopId, result));
  for (const closing of fulfilled) await closePing(ctx, actor, closing);
}

import { isOver, termsOf, type Ask } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { saveOffers, setOut } from '../pings';
import type { OfferRow } from '../pings/schema';
import { requireAttendance } from '../shows';
import type { ShowRow } from '../shows/schema';
import { deleteLines, findOtherDealsWith, markTakenBack, writeDeal, writeLines } from './queries/deals';
import { deleteWaitingRatings, insertWaitingRatings } from './queries/ratings';
import { readDeal } from './views';

/** An offer as `acceptOffer` returned it, and what the collector had asked for. */
export interface AcceptedOffer {
  offer: OfferRow;
  asked: Ask;
  wantId?: string;
}

/** Stores these offers as a deal's lines, after the `linesBefore` that it has. */
export async function addLines(
  transaction: Transaction,
  dealId: string,
  accepted: AcceptedOffer[],
  linesBefore = 0,
): Promise<void> {
  const lines = accepted.map(({ offer, asked, wantId }, at) => ({
    dealId,
    offerId: offer.id,
    position: linesBefore + at,
    card: asked.card,
    ...termsOf(asked),
    price: offer.acceptedPrice,
    wantId,
  }));
  await saveOffers(
    transaction,
    accepted.map(({ offer }) => offer),
  );
  await writeLines(transaction.tx, lines);
}

/** An offer is in one deal at a time. A deal that would be left with no line counts as taken back. */
async function takeFromOtherDeals({ tx, events }: Transaction, dealId: string, offerIds: string[]): Promise<void> {
  for (const { id, hasOtherLines } of await findOtherDealsWith(tx, dealId, offerIds)) {
    if (hasOtherLines) await deleteLines(tx, id, offerIds);
    else await Promise.all([markTakenBack(tx, id), deleteWaitingRatings(tx, id)]);
    events.changed('deal', id);
  }
}

/**
 * Opens one deal on one vendor's offers to one collector, and tells the vendor who is coming. A ping has one deal with
 * each vendor, which opens again if it was taken back. A stop's deal has the stop's id, and is no one ping's.
 * The caller holds the show, and has locked both people.
 */
export async function openDeal(
  transaction: Transaction,
  show: ShowRow,
  accepted: [AcceptedOffer, ...AcceptedOffer[]],
  stopId?: string,
): Promise<string> {
  const { tx, now, events } = transaction;
  const { vendorId, collectorId, pingId } = accepted[0].offer;
  if (isOver(show, now)) throw new Refusal('SHOW_ENDED');
  await requireAttendance(tx, collectorId, show.id);

  const origin = stopId ? { id: stopId } : { pingId };
  const deal = await writeDeal(tx, { ...origin, vendorId, collectorId, showId: show.id, createdAt: now });
  await takeFromOtherDeals(
    transaction,
    deal.id,
    accepted.map(({ offer }) => offer.id),
  );
  await addLines(
    transaction,
    deal.id,
    accepted.map((line) => ({ ...line, offer: setOut(line.offer, now) })),
  );
  await insertWaitingRatings(tx, deal);
  events.changed('deal', deal.id);
  events.emit({ table: vendorId }, 'deal:new', await readDeal(tx, deal.id, vendorId, now));
  return deal.id;
}

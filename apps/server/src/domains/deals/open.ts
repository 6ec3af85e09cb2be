import { isOver, termsOf, type Ask } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { saveOffers, setOut } from '../pings';
import type { OfferRow } from '../pings/schema';
import { requireAttendance } from '../shows';
import type { ShowRow } from '../shows/schema';
import { writeDeal, writeLines } from './queries/deals';
import { insertWaitingRatings } from './queries/ratings';
import { readDeal } from './views';

/** An offer as `acceptOffer` returned it, and what the collector had asked for. */
export interface AcceptedOffer {
  offer: OfferRow;
  asked: Ask;
}

/**
 * Opens one deal on one vendor's offers to one collector, and tells the vendor who is coming. A ping has one deal with
 * each vendor, which opens again if it was taken back. The caller holds the show, and has locked both people.
 */
export async function openDeal(
  transaction: Transaction,
  show: ShowRow,
  accepted: [AcceptedOffer, ...AcceptedOffer[]],
): Promise<string> {
  const { tx, now, events } = transaction;
  const { vendorId, collectorId } = accepted[0].offer;
  if (isOver(show, now)) throw new Refusal('SHOW_ENDED');
  await requireAttendance(tx, collectorId, show.id);

  const offers = accepted.map(({ offer }) => setOut(offer, now));
  const pingId = offers.find((offer) => offer.pingId)?.pingId;
  const deal = await writeDeal(tx, { pingId, vendorId, collectorId, showId: show.id, createdAt: now });
  const lines = accepted.map(({ offer, asked }, position) => ({
    dealId: deal.id,
    offerId: offer.id,
    position,
    card: asked.card,
    ...termsOf(asked),
    price: offer.acceptedPrice,
  }));
  await saveOffers(transaction, offers);
  await writeLines(tx, lines);
  await insertWaitingRatings(tx, deal);
  events.changed('deal', deal.id);
  events.emit({ user: vendorId }, 'deal:new', await readDeal(tx, deal.id, vendorId, now));
  return deal.id;
}

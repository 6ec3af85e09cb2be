// What can happen to an offer, whatever it answers. Each rule returns the offer as it is afterwards, and stores nothing.
import { randomUUID } from 'node:crypto';

import { OFFER_RULES, offeredCopySchema, type IsoTime, type MatchedRow, type OfferEnding } from '@card-show/core';

import { Refusal } from '../../../lib/refusal';
import type { OfferRow } from '../schema';

type Parties = Pick<OfferRow, 'showId' | 'vendorId' | 'collectorId' | 'pingId'>;
type ChosenCopy = Pick<OfferRow, 'itemId' | 'copy' | 'qty'>;
type Terms = ChosenCopy & Pick<OfferRow, 'price' | 'offeredById'>;

const NOT_ACCEPTED = { accepted: false, acceptedPrice: null };

function requireUnsold(offer: OfferRow): void {
  if (offer.sold) throw new Refusal('ALREADY_SOLD');
}

/** As many of it as were asked for, or as the vendor has. */
export const copyOf = (row: MatchedRow, askedQty: number): ChosenCopy => ({
  itemId: row.id,
  copy: offeredCopySchema.parse(row),
  qty: Math.min(askedQty, row.qty),
});

/** The item that the vendor picked, or else the one on offer already, or else the first that matches. */
export function chooseCopy(
  before: OfferRow | null,
  matching: MatchedRow[],
  askedQty: number,
  pickedId?: string | null,
): ChosenCopy {
  if (before?.itemId && !before.ended && (pickedId ?? before.itemId) === before.itemId)
    return { itemId: before.itemId, copy: before.copy, qty: before.qty };
  const row = pickedId ? matching.find(({ id }) => id === pickedId) : matching[0];
  if (pickedId && !row) throw new Refusal('COPY_NOT_IN_STOCK');
  return row ? copyOf(row, askedQty) : { itemId: null, copy: null, qty: askedQty };
}

export function makeOffer(parties: Parties, terms: Terms, now: IsoTime): OfferRow {
  const untouched = { ...NOT_ACCEPTED, formerPrices: [], sold: false, ended: null };
  return { id: randomUUID(), ...parties, ...terms, ...untouched, createdAt: now };
}

/** An offer that had ended is made anew. Its collector was told that it was gone, so they have to accept it again. */
export function changeOffer(offer: OfferRow, terms: Terms): OfferRow {
  requireUnsold(offer);
  const formerPrices = [offer.price, ...offer.formerPrices].filter((price) => price !== terms.price);
  const renewal = offer.ended && { ...NOT_ACCEPTED, ended: null };
  return { ...offer, ...terms, ...renewal, formerPrices: formerPrices.slice(0, OFFER_RULES.pricesKept) };
}

export const endOffer = (offer: OfferRow, ending: OfferEnding): OfferRow => ({
  ...offer,
  ended: offer.ended ?? ending,
});

/** At the price that the collector saw, provided that the vendor did offer it. Accepting again changes nothing. */
export function acceptOffer(offer: OfferRow, seenPrice = offer.price): OfferRow {
  if (offer.ended === 'vendorLeft') throw new Refusal('NO_HAVE_ANSWER', 'That vendor has left the show');
  if (offer.ended) throw new Refusal('NO_HAVE_ANSWER');
  if (offer.accepted || offer.sold) return offer;
  if (seenPrice !== offer.price && !offer.formerPrices.includes(seenPrice)) throw new Refusal('PRICE_NOT_OFFERED');
  return { ...offer, accepted: true, acceptedPrice: seenPrice };
}

export function takeBackAcceptance(offer: OfferRow): OfferRow {
  requireUnsold(offer);
  return { ...offer, ...NOT_ACCEPTED };
}

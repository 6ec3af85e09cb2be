// What can happen to an offer, whatever it answers. Each rule returns the offer as it is afterwards, and stores nothing.
import { randomUUID } from 'node:crypto';

import { addMs, OFFER_RULES, type Ask, type IsoTime, type MatchedRow, type OfferEnding } from '@card-show/core';

import { Refusal } from '../../../lib/refusal';
import type { OfferRow } from '../schema';

type Parties = Pick<OfferRow, 'showId' | 'vendorId' | 'collectorId' | 'pingId'>;
type ChosenCopy = Pick<OfferRow, 'itemId' | 'copy' | 'qty' | 'location'>;
export type Terms = ChosenCopy & Pick<OfferRow, 'price' | 'offeredById'> & Partial<Pick<OfferRow, 'note' | 'listedAt'>>;

const NO_CLAIM = { comingUntil: null, heldUntil: null, gotIt: null };
const NOT_ACCEPTED = { accepted: false, acceptedPrice: null, ...NO_CLAIM };
const NOTHING_KNOWN_OF_COPY = { photoId: null, othersComing: 0, spokenFor: false, heldUntil: null };
const NO_EXTRA_TERMS = { note: null, listedAt: null };

function requireUnsold(offer: OfferRow): void {
  if (offer.sold) throw new Refusal('ALREADY_SOLD');
}

type ClaimFields = Pick<OfferRow, 'ended' | 'sold' | keyof typeof NO_CLAIM>;

export const isOpen = ({ ended, sold }: ClaimFields): boolean => !ended && !sold;

/** Its buyer has said "I got it". The question outlasts the offer, unless that ended with no copy left to sell. */
export const awaitsVendor = ({ gotIt, sold, ended }: ClaimFields): boolean =>
  gotIt === 'waiting' && !sold && ended !== 'soldOut';

export const setsCopyAside = (offer: ClaimFields): boolean =>
  awaitsVendor(offer) || (isOpen(offer) && !!offer.heldUntil);

export const isClaimed = (offer: ClaimFields): boolean =>
  setsCopyAside(offer) || (isOpen(offer) && !!offer.comingUntil);

/** An automatic offer goes by the stock and the vendor's settings, until it is accepted or held. */
export const followsStock = (offer: OfferRow): boolean => !offer.offeredById && !offer.accepted && !offer.heldUntil;

/** As many of it as were asked for, or as the vendor has. */
export function copyOf(row: MatchedRow, askedQty: number): ChosenCopy {
  const { name, set, number, variant, condition, grade, cert } = row;
  return {
    itemId: row.id,
    copy: { name, set, number, variant, condition, grade, ...(cert && { cert }) },
    qty: Math.min(askedQty, row.qty),
    location: row.location ?? null,
  };
}

/** The item that the vendor picked, or else the one on offer already, or else the first that matches. */
function chooseCopy(
  before: OfferRow | null,
  matching: MatchedRow[],
  askedQty: number,
  pickedId?: string | null,
): ChosenCopy & Pick<OfferRow, 'note'> {
  const row = pickedId ? matching.find(({ id }) => id === pickedId) : matching[0];
  if (before && !before.ended && (pickedId ?? before.itemId ?? row?.id ?? null) === before.itemId) {
    const { itemId, copy, qty, location, note } = before;
    return { itemId, copy, qty, location, note };
  }
  if (pickedId && !row) throw new Refusal('COPY_NOT_IN_STOCK');
  return { ...(row ? copyOf(row, askedQty) : { itemId: null, copy: null, qty: askedQty, location: null }), note: null };
}

/** The vendor has the card in hand, so their word stands. One that is in no list is taken to be the card asked for. */
function stateCondition({ itemId, copy }: ChosenCopy, asked: Ask, condition?: string | null): OfferRow['copy'] {
  if (!condition) return itemId || condition === undefined ? copy : null;
  if (copy) return { ...copy, condition };
  const { card, anyPrinting, variant = null, grade = null } = asked;
  const printing = anyPrinting ? { set: null, number: null } : { set: card.set, number: card.number };
  return { name: card.name, ...printing, variant, grade, condition };
}

interface Have extends Partial<Pick<OfferRow, 'price' | 'itemId' | 'note'>> {
  offeredById: string;
  condition?: string | null;
}

/** What a person's "Have" offers, on a ping or under Wanted here. */
export function termsAnswered(
  before: OfferRow | null,
  asked: Ask & { qty: number },
  matching: MatchedRow[],
  have: Have,
): Terms {
  const chosen = chooseCopy(before, matching, asked.qty, have.itemId);
  const { note = chosen.note, price = null, offeredById } = have;
  return { ...chosen, copy: stateCondition(chosen, asked, have.condition), note: note || null, price, offeredById };
}

export function makeOffer(parties: Parties, terms: Terms, now: IsoTime): OfferRow {
  const untouched = { formerPrices: [], sold: false, ended: null, ...NOT_ACCEPTED, ...NOTHING_KNOWN_OF_COPY };
  return { id: randomUUID(), ...parties, ...NO_EXTRA_TERMS, ...terms, ...untouched, createdAt: now };
}

/** An offer that had ended is made anew. Its collector was told that it was gone, so they have to accept it again. */
export function changeOffer(offer: OfferRow, terms: Terms): OfferRow {
  requireUnsold(offer);
  const isAnotherCopy = terms.itemId !== offer.itemId;
  // No person chose to put this copy in the other's place, so it cannot be had at the other's price.
  const acceptable = isAnotherCopy && !terms.offeredById ? [] : [offer.price, ...offer.formerPrices];
  const formerPrices = acceptable.filter((price) => price !== terms.price);
  return {
    ...offer,
    ...NO_EXTRA_TERMS,
    ...terms,
    ...(isAnotherCopy && NOTHING_KNOWN_OF_COPY),
    ...(offer.ended && !awaitsVendor(offer) && NOT_ACCEPTED),
    ended: null,
    formerPrices: formerPrices.slice(0, OFFER_RULES.pricesKept),
  };
}

export const endOffer = (offer: OfferRow, ending: OfferEnding): OfferRow => ({
  ...offer,
  ended: offer.ended ?? ending,
});

export const canAcceptAt = (offer: OfferRow, seenPrice: number | null): boolean =>
  seenPrice === offer.price || offer.formerPrices.includes(seenPrice);

/** At the price that the collector saw, provided that the vendor did offer it. Accepting again changes nothing. */
export function acceptOffer(offer: OfferRow, seenPrice = offer.price): OfferRow {
  if (offer.ended === 'vendorLeft') throw new Refusal('NO_HAVE_ANSWER', 'That vendor has left the show');
  if (offer.ended) throw new Refusal('NO_HAVE_ANSWER');
  if (offer.accepted || offer.sold) return offer;
  if (!canAcceptAt(offer, seenPrice)) throw new Refusal('PRICE_NOT_OFFERED');
  return { ...offer, accepted: true, acceptedPrice: seenPrice };
}

export const setOut = (offer: OfferRow, now: IsoTime): OfferRow => ({
  ...offer,
  comingUntil: addMs(now, OFFER_RULES.comingMs),
});

export function takeBackAcceptance(offer: OfferRow): OfferRow {
  requireUnsold(offer);
  return { ...offer, ...NOT_ACCEPTED };
}

/** The collector has closed the ping or left the show. Their deal stands, and so does an "I got it". */
export const stopComing = (offer: OfferRow): OfferRow => ({ ...offer, comingUntil: null, heldUntil: null });

/** It counts once, so a repeat does not ask the vendor again. */
export const sayGotIt = (offer: OfferRow): OfferRow => ({
  ...stopComing(offer),
  gotIt: offer.gotIt ?? (offer.accepted ? 'waiting' : null),
});

/** The vendor has said whether it was sold, or has muted the buyer. */
export const freeCopy = (offer: OfferRow): OfferRow => ({
  ...offer,
  heldUntil: null,
  gotIt: offer.gotIt && 'answered',
});

export function dropOverdueClaims(offer: OfferRow, now: IsoTime): OfferRow {
  const unlessPast = (until: IsoTime | null): IsoTime | null => (until && until > now ? until : null);
  return { ...offer, comingUntil: unlessPast(offer.comingUntil), heldUntil: unlessPast(offer.heldUntil) };
}

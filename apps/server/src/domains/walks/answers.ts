// What one collector's stored offers mean for their wants.
import { askKey } from '@card-show/core';

import { awaitsVendor, followsStock, isOpen } from '../pings';
import type { OfferRow } from '../pings/schema';
import { isWithinLimits, satisfies } from '../wants';
import type { WantRow } from '../wants/schema';
import type { VendorsCopy } from './automatic';
import type { StoredOffer } from './queries/answers';

/** It can be accepted, and the collector does not have its copy in hand already. */
export const isOnOffer = (offer: OfferRow): boolean => isOpen(offer) && !offer.gotIt;

export const isUnderWantedHere = ({ answer }: StoredOffer, want: WantRow): boolean =>
  answer?.wantId === want.id && answer.askKey === askKey(want);

/** By vendor, their latest word on a want: under Wanted here, or on a ping for that card. */
export function latestAnswers(stored: StoredOffer[], want: WantRow): Map<string, OfferRow> {
  const answers = stored
    .filter((one) => (one.ping ? satisfies(one.ping, want) : isUnderWantedHere(one, want)))
    .filter(({ offer }) => isOnOffer(offer) && !followsStock(offer));
  return new Map(answers.map(({ offer }) => [offer.vendorId, offer]));
}

/** The answers that meet a want, one from each vendor. */
export const answersTo = (stored: StoredOffer[], want: WantRow): OfferRow[] =>
  [...latestAnswers(stored, want).values()].filter(
    ({ copy, price, spokenFor }) =>
      !spokenFor && isWithinLimits(want, { condition: null, grade: null, ...copy, price }),
  );

/**
 * How many of a copy the stock list may offer this collector. A vendor's own answer replaces it, a withdrawal holds,
 * and what the collector has just bought is not there to buy again.
 */
export function copiesLeftToStock(stored: StoredOffer[], want: WantRow, copy: VendorsCopy): number {
  const fromVendor = stored.filter(({ offer }) => offer.vendorId === copy.vendorId);
  if (fromVendor.length === 0) return copy.qty;
  const ofCopy = fromVendor.map(({ offer }) => offer).filter(({ itemId }) => itemId === copy.id);
  const isWithdrawn = ofCopy.filter(({ offeredById }) => offeredById).at(-1)?.ended === 'withdrawn';
  const onThisAsk = fromVendor.filter(
    ({ offer, ping }) => !ping || offer.itemId === copy.id || askKey(ping) === askKey(want),
  );
  if (isWithdrawn || latestAnswers(onThisAsk, want).size > 0) return 0;
  return ofCopy.reduce((left, offer) => left - (awaitsVendor(offer) ? offer.qty : 0), copy.qty);
}

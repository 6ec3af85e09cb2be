import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from '../../../context/context';
import { answerOpenPings } from '../automatic/answer';
import type { OfferRow } from '../schema';
import { correctOffers } from './correct';
import { setsCopyAside } from './rules';
import { storeOffers } from './store';

const vendorsOf = (offers: OfferRow[]): string[] => [...new Set(offers.map(({ vendorId }) => vendorId))];

/** The other offers of the same copies say who else is coming, and whether they are set aside. */
function correctOffersOfSameCopies(transaction: Transaction, offers: OfferRow[]): Promise<void> {
  const itemIds = offers.flatMap(({ itemId }) => itemId ?? []);
  transaction.events.changed('wantOffers', [...new Set(offers.map(({ showId }) => showId))]);
  return correctOffers(transaction, vendorsOf(offers), itemIds);
}

/**
 * Stores offers, and tells both sides, and whoever else was offered the same copies.
 * An offer changes only under its vendor's lock, which the caller took before reading it.
 */
export async function saveOffers(transaction: Transaction, offers: OfferRow[]): Promise<void> {
  await storeOffers(transaction, offers);
  await correctOffersOfSameCopies(transaction, offers);
}

export interface OfferChange {
  before: OfferRow;
  after: OfferRow;
}

/** For changes that are stored already. A copy that they may have freed is offered to the pings that are open. */
export async function followClaims(transaction: Transaction, changes: OfferChange[]): Promise<void> {
  await correctOffersOfSameCopies(
    transaction,
    changes.flatMap(({ before, after }) => [before, after]),
  );
  answerOpenPings(transaction, vendorsOf(changes.map(({ before }) => before).filter(setsCopyAside)));
}

/** `saveOffers` for a rule that may end a hold or an "I got it". Returns the offers as they are afterwards. */
export async function applyToOffers(
  transaction: Transaction,
  offers: OfferRow[],
  rule: (offer: OfferRow) => OfferRow,
): Promise<OfferRow[]> {
  const results = offers.map((before) => ({ before, after: rule(before) }));
  const changes = results.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  await storeOffers(
    transaction,
    changes.map(({ after }) => after),
  );
  await followClaims(transaction, changes);
  return results.map(({ after }) => after);
}

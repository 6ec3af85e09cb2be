import type { ShowRole } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { postMessage } from '../messages';
import type { FullDeal, FullLine } from './queries/deals';
import { hidesStarsFrom, nameOf, otherSide } from './views';

function nameCards([first, ...others]: FullLine[]): string {
  const name = first?.card.name ?? '';
  return others.length > 0 ? `${name} and ${others.length} more` : name;
}

/** It never holds the stars. It belongs to no show, so that it does not bury the organizer's messages to a vendor. */
export async function tellOfRating(transaction: Transaction, full: FullDeal, rater: ShowRole): Promise<void> {
  const { deal, lines } = full;
  const rated = otherSide(rater);
  const next = hidesStarsFrom(full, rated, transaction.now)
    ? 'Rate them to see their stars.'
    : 'See it in Deals and ratings.';
  const words = { title: `${nameOf(full, rater)} rated you`, body: `For ${nameCards(lines)}. ${next}` };
  await postMessage(
    transaction,
    { user: deal[`${rated}Id`] },
    { ...words, kind: 'rating', showId: null, fromId: deal[`${rater}Id`] },
  );
}

export async function tellOfMissingCopies(
  transaction: Transaction,
  { deal, collector }: FullDeal,
  lines: FullLine[],
): Promise<void> {
  const words = {
    title: `${collector.name} did not find ${nameCards(lines)}`,
    body: 'It is not offered automatically until you confirm it in Inventory.',
  };
  await postMessage(
    transaction,
    { user: deal.vendorId },
    { ...words, kind: 'missing-copy', showId: deal.showId, fromId: deal.collectorId },
  );
}

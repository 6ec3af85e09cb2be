import { ratingDeadline, type OutcomeWord, type ShowRole } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { markMissing } from '../inventory';
import { applyToOffers, correctOffers, findOffers, findVendorsMuting, freeCopy, sayGotIt, stopComing } from '../pings';
import type { OfferRow } from '../pings/schema';
import { tellOfMissingCopies } from './notices';
import { writeWord, type FullDeal } from './queries/deals';

/** Stops the automatic offers of these copies, until their vendor confirms them. */
async function reportMissing(
  transaction: Transaction,
  full: FullDeal,
  role: ShowRole,
  offers: OfferRow[],
): Promise<void> {
  const { vendorId } = full.deal;
  const itemIds = await markMissing(
    transaction,
    vendorId,
    offers.flatMap(({ itemId }) => itemId ?? []),
  );
  if (itemIds.length === 0) return;
  await correctOffers(transaction, [vendorId], itemIds);
  const lines = full.lines.filter((line) => offers.some(({ id, itemId }) => itemId && id === line.offer.id));
  if (role === 'collector') await tellOfMissingCopies(transaction, full, lines);
}

/** A collector's word does nothing to the vendor's stock once they are muted or removed, or the time to rate is over. */
async function isCollectorHeard({ tx, now }: Transaction, { deal, collector, show }: FullDeal): Promise<boolean> {
  if (collector.removed || now >= ratingDeadline(show, null)) return false;
  return !(await findVendorsMuting(tx, [deal.collectorId])).includes(deal.vendorId);
}

/**
 * Stores one side's word on how a locked deal went, which ends the walk and any hold. A collector's "sold" is an
 * "I got it": it asks the vendor, whose own "sold" is a sale. With `offerIds`, the word is about those lines alone.
 */
export async function recordOutcome(
  transaction: Transaction,
  full: FullDeal,
  role: ShowRole,
  { offerIds, ...word }: OutcomeWord & { offerIds?: string[] },
): Promise<void> {
  const { tx, events } = transaction;
  const { deal, lines } = full;
  if (deal.takenBack) throw new Refusal('DEAL_TAKEN_BACK');
  await writeWord(tx, deal.id, role, word);
  events.changed('deal', deal.id);

  const isHeard = role === 'vendor' || (await isCollectorHeard(transaction, full));
  const isMeant = ({ id, sold }: OfferRow): boolean => isHeard && !sold && (offerIds?.includes(id) ?? true);
  const before = await findOffers(
    tx,
    lines.map(({ offer }) => offer.id),
  );
  const offers = await applyToOffers(transaction, before, (offer) =>
    word.outcome === 'sold' && isMeant(offer) ? sayGotIt(offer) : freeCopy(stopComing(offer)),
  );
  // A repeat must not undo the vendor's confirming.
  if (word.outcome === 'notThere' && deal[`${role}Says`] !== 'notThere')
    await reportMissing(transaction, full, role, offers.filter(isMeant));
}

import type { Transaction } from '../../../context/context';
import { LockedAnswers } from '../lockedAnswers';
import { writeOffers } from '../queries/offers';
import type { OfferRow } from '../schema';
import { followsStock } from './rules';

/** Writes offers, and tells both sides. One that answers a ping travels as that ping's next `rev`. */
export async function storeOffers(transaction: Transaction, offers: OfferRow[]): Promise<void> {
  const withoutPing = offers.filter(({ pingId }) => !pingId);
  await writeOffers(transaction.tx, withoutPing);
  for (const { id } of withoutPing) transaction.events.changed('offer', id);
  transaction.events.changed(
    'wantAnswers',
    offers.flatMap((offer) => (followsStock(offer) ? [] : offer.collectorId)),
  );

  const onPings = offers.filter((offer): offer is OfferRow & { pingId: string } => !!offer.pingId);
  if (onPings.length === 0) return;
  const answers = await LockedAnswers.lock(transaction, onPings);
  for (const offer of onPings) {
    const locked = answers.get(offer);
    answers.revise(locked, offer.ended && locked.answer === 'have' ? 'withdrawn' : (locked.answer ?? 'have'), offer);
  }
  await answers.save();
}

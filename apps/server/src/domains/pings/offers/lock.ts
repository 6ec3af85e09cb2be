import type { Db } from '../../../db/database';
import { Refusal } from '../../../lib/refusal';
import { lockPeople } from '../../auth';
import { findOfferOnPing, findOffers } from '../queries/offers';
import type { OfferRow } from '../schema';
import { requireAttendance } from '../../shows';
import { isOpen } from './rules';

export type OfferRef = { offerId: string } | { pingId: string };

/** One of a vendor's own open offers. Nobody else learns whether there is such an offer. */
export async function lockOwnOffer(tx: Db, vendorId: string, ref: OfferRef): Promise<OfferRow> {
  await lockPeople(tx, vendorId);
  const offer =
    'offerId' in ref ? (await findOffers(tx, [ref.offerId]))[0] : await findOfferOnPing(tx, ref.pingId, vendorId);
  if (offer?.vendorId !== vendorId || !isOpen(offer)) throw new Refusal('NO_OFFER');
  await requireAttendance(tx, vendorId, offer.showId, 'vendor');
  return offer;
}

/** The offers that `find` gives, with their vendors locked, and `others` in the same order. */
export async function lockOffers(tx: Db, find: () => Promise<OfferRow[]>, others: string[] = []): Promise<OfferRow[]> {
  let offers = await find();
  const people = new Set(others);
  if (people.size + offers.length === 0) return offers;
  do {
    for (const { vendorId } of offers) people.add(vendorId);
    [, offers] = await Promise.all([lockPeople(tx, ...people), find()]);
  } while (offers.some(({ vendorId }) => !people.has(vendorId)));
  return offers;
}

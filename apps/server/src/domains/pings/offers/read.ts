import type { EarlierOffer, Offer } from '@card-show/core';

import type { Actor, Context } from '../../../context/context';
import { requireAttendance } from '../../shows';
import { findOpenOffersOnEndedPings, type ShownOffer } from '../queries/offers';

export function asOffer({
  id,
  qty,
  price,
  copy,
  offeredById,
  accepted,
  acceptedPrice,
  sold,
  ended,
}: ShownOffer): Offer {
  return {
    offerId: id,
    qty,
    price: ended ? null : price,
    copy,
    auto: !offeredById,
    accepted,
    acceptedPrice,
    sold,
    ended,
  };
}

/** A ping leaves the vendor's list when it ends, but its offer can be accepted, and so withdrawn, until the show does. */
export async function listEarlierOffers({ db }: Context, actor: Actor, showId: string): Promise<EarlierOffer[]> {
  await requireAttendance(db, actor.id, showId, 'vendor');
  const found = await findOpenOffersOnEndedPings(db, showId, actor.id);
  return found.map(({ offer, ...ping }) => ({ ...ping, ...asOffer(offer) }));
}

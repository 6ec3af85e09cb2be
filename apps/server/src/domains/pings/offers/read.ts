import { OFFER_RULES, toIso, type EarlierOffer, type IsoTime, type MatchedRow, type Offer } from '@card-show/core';

import type { Context, Seller } from '../../../context/context';
import { Refusal } from '../../../lib/refusal';
import { matchStock } from '../../inventory';
import { requireAttendance } from '../../shows';
import { findOpenOffersOnEndedPings, type ShownOffer } from '../queries/offers';
import { findPing } from '../queries/pings';
import { awaitsVendor, isOpen } from './rules';

/** JSON from the database writes a time in its own way. */
const asTime = (time: string | null): IsoTime | undefined => (time ? toIso(Date.parse(time)) : undefined);

export function asOffer(offer: ShownOffer): Offer {
  const { id, qty, price, copy, offeredById, accepted, acceptedPrice, sold, ended } = offer;
  const open = isOpen(offer);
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
    note: (open && offer.note) || undefined,
    photoId: (open && offer.photoId) || undefined,
    listedAt: asTime(offer.listedAt),
    onTheWay: (open && !!offer.comingUntil) || undefined,
    heldUntil: open ? asTime(offer.heldUntil) : undefined,
    gotIt: awaitsVendor(offer) || undefined,
    othersComing: (open && offer.othersComing) || undefined,
    spokenFor: (open && offer.spokenFor) || undefined,
  };
}

/** A ping comes with only the first few of the copies that its vendor can pick from. */
export async function listCopiesFor(ctx: Context, { vendorId }: Seller, pingId: string): Promise<MatchedRow[]> {
  const ping = await findPing(ctx.db, pingId);
  if (!ping) throw new Refusal('NO_SUCH_PING');
  await requireAttendance(ctx.db, vendorId, ping.showId, 'vendor');
  const [matches] = await matchStock(ctx, { vendorIds: [vendorId] }, [ping], OFFER_RULES.copiesListed);
  return matches?.get(vendorId)?.rows ?? [];
}

/** A ping leaves the vendor's list when it ends, but its offer can be accepted, and so withdrawn, until the show does. */
export async function listEarlierOffers(
  { db }: Context,
  { vendorId }: Seller,
  showId: string,
): Promise<EarlierOffer[]> {
  await requireAttendance(db, vendorId, showId, 'vendor');
  const found = await findOpenOffersOnEndedPings(db, showId, vendorId);
  return found.map(({ offer, ...ping }) => ({ ...ping, ...asOffer(offer) }));
}

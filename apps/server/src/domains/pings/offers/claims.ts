import { addMs, OFFER_RULES, SECOND, type Offer } from '@card-show/core';

import type { Context, Job, Seller, Transaction } from '../../../context/context';
import { only } from '../../../db/columns';
import { Refusal } from '../../../lib/refusal';
import { findItemsAtTable } from '../../inventory';
import { findOffersClaimedBy, findOverdueClaims } from '../queries/claims';
import type { OfferRow } from '../schema';
import { Claims } from './copyFacts';
import { lockOffers, lockOwnOffer, type OfferRef } from './lock';
import { asOffer } from './read';
import { dropOverdueClaims, stopComing } from './rules';
import { applyToOffers } from './save';

async function requireFreeCopy({ tx, now }: Transaction, offer: OfferRow): Promise<void> {
  const { vendorId, itemId } = offer;
  if (!itemId) return;
  const [[item], claims] = await Promise.all([
    findItemsAtTable(tx, [{ vendorId, itemId }]),
    Claims.read(tx, [vendorId], now),
  ]);
  if ((item?.qty ?? 0) - claims.copiesSetAsideForOthers(offer) < offer.qty) throw new Refusal('COPY_SPOKEN_FOR');
}

/** Holds an offered copy for its collector, or releases it. Asking again does not lengthen a hold. */
export function setHeld(ctx: Context, { vendorId }: Seller, ref: OfferRef, held: boolean): Promise<Offer> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const offer = await lockOwnOffer(tx, vendorId, ref);
    if (held) await requireFreeCopy(transaction, offer);
    const heldUntil = held ? (dropOverdueClaims(offer, now).heldUntil ?? addMs(now, OFFER_RULES.holdMs)) : null;
    return asOffer(only(await applyToOffers(transaction, [offer], () => ({ ...offer, heldUntil }))));
  });
}

/** For collectors who leave a show: they are on the way no more, and nothing is held for them. It locks them too. */
export async function dropClaimsOf(transaction: Transaction, showId: string, collectorIds: string[]): Promise<void> {
  const { tx } = transaction;
  const offers = await lockOffers(tx, () => findOffersClaimedBy(tx, collectorIds, { showId }), collectorIds);
  await applyToOffers(transaction, offers, stopComing);
}

export const expireClaims: Job = {
  name: 'expire claims',
  everyMs: 2 * SECOND,
  run: (ctx) =>
    ctx.transact(async (transaction) => {
      const { tx, now } = transaction;
      const overdue = await lockOffers(tx, () => findOverdueClaims(tx, now));
      await applyToOffers(transaction, overdue, (offer) => dropOverdueClaims(offer, now));
    }),
};

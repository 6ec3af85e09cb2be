import {
  addMs,
  copiesStillWanted,
  isOver,
  WALK_RULES,
  type Deal,
  type StopDraft,
  type StopLine,
} from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import type { Catalog } from '../catalog';
import { countDealsSince, findDealCreatedEarlier, openDeal, readDeal, type AcceptedOffer } from '../deals';
import { acceptOffer, canAcceptAt, findAutomaticCopies, findAutomaticVendors } from '../pings';
import type { OfferRow } from '../pings/schema';
import { holdShow, isOwnTable, noSuchShow, requireAttendance } from '../shows';
import { copiesLeftToStock, latestAnswers } from './answers';
import { automaticOfferId, type VendorsCopy, type WantAtShow } from './automatic';
import { automaticOffer, findWantsAt } from './offers';
import { findStoredOffers } from './queries/answers';
import { findPricedCards } from './queries/pricedCards';

interface Visit extends StopDraft {
  showId: string;
  collectorId: string;
}

/** Accepts those of the lines that the vendor still offers, at the prices that the collector saw. */
async function acceptLines({ tx, now }: Transaction, catalog: Catalog, visit: Visit): Promise<AcceptedOffer[]> {
  const { showId, collectorId, vendorId } = visit;
  const lines = new Map(visit.lines.map((line) => [line.wantId, line]));
  const wants = (await findWantsAt(tx, showId, collectorId)).filter(({ id }) => lines.has(id));
  const [stored, [priced], vendors] = await Promise.all([
    findStoredOffers(tx, { showId, collectorIds: [collectorId] }),
    findPricedCards(tx, { showId, collectorIds: [collectorId] }),
    findAutomaticVendors(tx, { vendorIds: [vendorId] }, now),
  ]);
  const copies = await findAutomaticCopies({ db: tx, catalog }, vendors, wants, now);
  /** By stock item, since one copy may suit two wants. */
  const taken = new Map<string | null, number>();

  function fromStock(want: WantAtShow, { offerId, price }: StopLine, inStock: VendorsCopy[]): OfferRow | undefined {
    const copy = priced && inStock.find((one) => automaticOfferId(priced.secret, want.id, one, price) === offerId);
    if (!copy) return undefined;
    const qty = copiesLeftToStock(stored, want, copy) - (taken.get(copy.id) ?? 0);
    const formerPrices = price === copy.price ? [] : [price];
    return qty > 0 ? { ...automaticOffer(want, { ...copy, qty }, now), formerPrices } : undefined;
  }

  return wants.flatMap((want, at) => {
    const line = lines.get(want.id) as StopLine;
    const inStock = (copies[at]?.get(vendorId) ?? []).map((copy) => ({ ...copy, vendorId }));
    const answer = latestAnswers(stored, want).get(vendorId);
    const offer = answer?.id === line.offerId ? answer : fromStock(want, line, inStock);
    if (!offer || !canAcceptAt(offer, line.price)) return [];
    const qty = Math.min(line.qty, offer.qty, copiesStillWanted(want));
    taken.set(offer.itemId, (taken.get(offer.itemId) ?? 0) + qty);
    return { offer: { ...acceptOffer(offer, line.price), qty }, asked: { ...want, qty }, wantId: want.id };
  });
}

/** The collector sets off for one vendor. That is one deal, however many cards it has, and a repeat returns it. */
export function startStop(ctx: Context, { id: collectorId }: Actor, showId: string, stop: StopDraft): Promise<Deal> {
  const { id, vendorId } = stop;
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const [show] = await holdShow(tx, showId);
    await lockPeople(tx, collectorId, vendorId);
    if (await findDealCreatedEarlier(tx, id, collectorId)) return readDeal(tx, id, collectorId, now);

    await requireAttendance(tx, collectorId, showId);
    if (!show) throw noSuchShow();
    if (isOver(show, now)) throw new Refusal('SHOW_ENDED');
    if (await isOwnTable(tx, collectorId, { vendorId, showId })) throw new Refusal('SELF_DEAL');
    const recent = await countDealsSince(tx, { collectorId, vendorId }, addMs(now, -WALK_RULES.windowMs));
    if (recent >= WALK_RULES.maxStopsPerVendor) throw new Refusal('TOO_MANY_STOPS');

    const [first, ...others] = await acceptLines(transaction, ctx.catalog, { ...stop, showId, collectorId });
    if (!first) throw new Refusal('NOTHING_AT_STOP');
    await openDeal(transaction, show, [first, ...others], id);
    return readDeal(tx, id, collectorId, now);
  });
}

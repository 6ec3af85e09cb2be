import type { IsoTime } from '@card-show/core';
import { and, eq, isNotNull, lte, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isClaim, isOpenOffer, offers, type OfferRow } from '../schema';

const { placeholder } = sql;

/** Keeps one run of the job short. */
const OVERDUE_AT_ONCE = 200;

/** One collector's claim on a stock item. */
export interface Claim extends Pick<OfferRow, 'vendorId' | 'itemId' | 'showId' | 'collectorId' | 'qty'> {
  isComing: boolean | null;
  isSetAside: boolean | null;
}

const selectClaims = oncePer((db: Db) => {
  const { vendorId, itemId, showId, collectorId, qty } = offers;
  const isComing = sql<boolean | null>`coming_until > ${placeholder('now')}`;
  const isSetAside = sql<boolean | null>`held_until > ${placeholder('now')} or got_it = 'waiting'`;
  return db
    .select({ vendorId, itemId, showId, collectorId, qty, isComing, isSetAside })
    .from(offers)
    .where(and(isAnyOf(vendorId, placeholder('vendorIds')), isClaim, isNotNull(itemId)))
    .prepare('claims');
});

export const findClaims = async (db: Db, vendorIds: string[], now: IsoTime): Promise<Claim[]> =>
  vendorIds.length === 0 ? [] : selectClaims(db).execute({ vendorIds, now });

export function findOffersClaimedBy(
  db: Db,
  collectorIds: string[],
  at: { showId: string } | { vendorId: string },
): Promise<OfferRow[]> {
  const isThere = 'showId' in at ? eq(offers.showId, at.showId) : eq(offers.vendorId, at.vendorId);
  return db
    .select()
    .from(offers)
    .where(and(isAnyOf(offers.collectorId, collectorIds), isClaim, isThere));
}

/** A ping's open offers that its collector has accepted, or that are held for them. */
export function findOffersGoneFor(db: Db, pingId: string, collectorId: string): Promise<OfferRow[]> {
  const isGoneFor = or(eq(offers.accepted, true), isNotNull(offers.heldUntil));
  return db
    .select()
    .from(offers)
    .where(and(eq(offers.pingId, pingId), eq(offers.collectorId, collectorId), isOpenOffer, isGoneFor));
}

export const findOverdueClaims = (db: Db, now: IsoTime): Promise<OfferRow[]> =>
  db
    .select()
    .from(offers)
    .where(and(isClaim, or(lte(offers.comingUntil, now), lte(offers.heldUntil, now))))
    .limit(OVERDUE_AT_ONCE);

import { OFFER_RULES, type AutoAnswer, type Card } from '@card-show/core';
import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { oncePer } from '../../../lib/oncePer';
import { attendsAsSeller, attendsAsVendor, vendorWorkedFor } from '../../shows';
import { attendances, shows } from '../../shows/schema';
import { autoAnswers, hasLiveStatus, isOpenOffer, offers, pings, type OfferRow } from '../schema';

const { placeholder } = sql;

const SHOWN = [
  'id',
  'qty',
  'price',
  'copy',
  'offeredById',
  'accepted',
  'acceptedPrice',
  'sold',
  'ended',
  'note',
  'photoId',
  'listedAt',
  'comingUntil',
  'heldUntil',
  'gotIt',
  'othersComing',
  'spokenFor',
] as const;

/** What an `Offer` is made from. */
export type ShownOffer = Pick<OfferRow, (typeof SHOWN)[number]>;

/** The `offers` row in scope, as JSON. */
export const shownOffer: SQL<ShownOffer> = sql`json_build_object${SHOWN.flatMap((field) => [sql.raw(`'${field}'`), offers[field]])}`;

export const findOffers = (db: Db, ids: string[]): Promise<OfferRow[]> =>
  db.select().from(offers).where(isAnyOf(offers.id, ids));

export async function findOfferOnPing(db: Db, pingId: string, vendorId: string): Promise<OfferRow | undefined> {
  const isTheirs = and(eq(offers.pingId, pingId), eq(offers.vendorId, vendorId));
  return (await db.select().from(offers).where(isTheirs))[0];
}

export interface OpenOffer {
  offer: OfferRow;
  vendorAttends: boolean;
  /** Its vendor's, for automatic answers. */
  settings: AutoAnswer | null;
  toDealer: boolean;
  /** The vendor on whose staff its collector is. */
  toStaffOf: string | null;
}

const selectOpen = oncePer((db: Db) => {
  const showsGoingOn = db
    .select({ id: shows.id })
    .from(attendances)
    .innerJoin(shows, eq(shows.id, attendances.showId))
    .where(and(isAnyOf(attendances.userId, placeholder('vendorIds')), ne(shows.status, 'ended')));
  return db
    .select({
      offer: offers,
      vendorAttends: attendsAsVendor(sql`offers.vendor_id`, sql`offers.show_id`),
      settings: autoAnswers.settings,
      toDealer: sql<boolean>`coalesce((select dealer from pings where id = offers.ping_id), ${attendsAsSeller(sql`offers.collector_id`, sql`offers.show_id`)})`,
      toStaffOf: vendorWorkedFor(sql`offers.collector_id`, sql`offers.show_id`),
    })
    .from(offers)
    .leftJoin(autoAnswers, eq(autoAnswers.vendorId, offers.vendorId))
    .where(
      and(
        isAnyOf(offers.vendorId, placeholder('vendorIds')),
        sql`${offers.showId} = any(array${showsGoingOn})`,
        isOpenOffer,
        sql`(${listOf('uuid', placeholder('itemIds'))} is null or ${isAnyOf(offers.itemId, placeholder('itemIds'))})`,
      ),
    )
    .prepare('open_offers');
});

/** At shows that have not ended. */
export const findOpenOffers = (db: Db, vendorIds: string[], itemIds?: string[]): Promise<OpenOffer[]> =>
  selectOpen(db).execute({ vendorIds, itemIds: itemIds ?? null });

export const findOpenOffersOnEndedPings = (
  db: Db,
  showId: string,
  vendorId: string,
): Promise<{ offer: OfferRow; pingId: string; card: Card; anyPrinting: boolean }[]> =>
  db
    .select({ offer: offers, pingId: pings.id, card: pings.card, anyPrinting: pings.anyPrinting })
    .from(offers)
    .innerJoin(pings, eq(pings.id, offers.pingId))
    .where(and(eq(offers.vendorId, vendorId), eq(offers.showId, showId), isOpenOffer, not(hasLiveStatus)))
    .orderBy(desc(offers.createdAt), offers.id)
    .limit(OFFER_RULES.earlierListed);

const upsertOffers = oncePer((db: Db) =>
  db
    .insert(offers)
    .select(jsonRows(offers, placeholder('rows')))
    .onConflictDoUpdate({
      target: offers.id,
      set: {
        offeredById: sql`excluded.offered_by_id`,
        itemId: sql`excluded.item_id`,
        copy: sql`excluded.copy`,
        qty: sql`excluded.qty`,
        price: sql`excluded.price`,
        formerPrices: sql`excluded.former_prices`,
        accepted: sql`excluded.accepted`,
        acceptedPrice: sql`excluded.accepted_price`,
        sold: sql`excluded.sold`,
        ended: sql`excluded.ended`,
        location: sql`excluded.location`,
        listedAt: sql`excluded.listed_at`,
        note: sql`excluded.note`,
        comingUntil: sql`excluded.coming_until`,
        heldUntil: sql`excluded.held_until`,
        gotIt: sql`excluded.got_it`,
        photoId: sql`excluded.photo_id`,
        othersComing: sql`excluded.others_coming`,
        spokenFor: sql`excluded.spoken_for`,
      },
    })
    .prepare('write_offers'),
);

export async function writeOffers(tx: Db, rows: OfferRow[]): Promise<void> {
  if (rows.length > 0) await upsertOffers(tx).execute({ rows: JSON.stringify(rows) });
}

export async function eraseOfferWordsOf(tx: Db, vendorId: string): Promise<void> {
  await tx.update(offers).set({ note: null, location: null, photoId: null }).where(eq(offers.vendorId, vendorId));
}

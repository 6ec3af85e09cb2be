import {
  PAGE_LENGTH,
  type Ask,
  type Deal,
  type IsoTime,
  type OutcomeWord,
  type RatingReason,
  type ShowRole,
  type TableRef,
} from '@card-show/core';
import { and, desc, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import { createdEarlier } from '../../../db/createdEarlier';
import type { Db } from '../../../db/database';
import { PAGE_FETCH } from '../../../db/paging';
import { oncePer } from '../../../lib/oncePer';
import { heldTables } from '../../floor';
import { shownOffer, type ShownOffer } from '../../pings';
import { hasLiveStatus, isClaim, isOpenOffer, offers } from '../../pings/schema';
import { isRemoved } from '../../shows';
import { ratedPerson, type RatedPerson } from '../../xp';
import { dealLines, deals, type DealRow } from '../schema';

const MAX_VISITS = 200;

/** One related row as JSON. Unlike a join, it is looked up by key for each deal, however large the tables grow. */
const related = <Row>(select: SQL): SQL<Row> => sql<Row>`(select to_json(related) from (${select}) related)`;

/** Null on a deal that was taken back before that side rated. */
const ratingBy = (
  role: ShowRole,
): SQL<{ stars: number | null; reasons: RatingReason[]; ratedAt: string | null } | null> =>
  related(sql`select stars, reasons, rated_at as "ratedAt" from ratings where deal_id = deals.id and role = ${role}`);

const side = (role: ShowRole): SQL<{ name: string; rated: RatedPerson; removed: boolean }> =>
  related(sql`
    select display_name as name, ${ratedPerson(role)} as rated, ${isRemoved(sql`users.email`, sql`deals.show_id`)} as removed
    from users where id = deals.${sql.raw(role)}_id`);

const someLine = (condition: SQL): SQL => sql`exists (
  select from deal_lines where deal_id = deals.id and (select ${condition} from offers where offers.id = offer_id) offset 0)`;

/**
 * Whether the `deals` row in scope is over: it has an outcome, or its ping has ended since Navigate. With no such ping,
 * it is over once the collector no longer counts as being on the way.
 */
export const isDealOver = sql<boolean>`(
  coalesce(deals.vendor_says, deals.collector_says) is not null or ${someLine(sql`offers.sold`)} or coalesce(
    (select case when ${hasLiveStatus} then false when status = 'expired' and expires_at > deals.created_at then true end
      from pings where pings.id = deals.ping_id),
    not ${someLine(sql`${isOpenOffer} and coming_until is not null`)}))`;

export interface FullLine extends Ask {
  price: number | null;
  wantId: string | null;
  offer: ShownOffer;
  location: string | null;
  sale: { id: string; itemId: string | null; price: number | null; soldById: string | null } | null;
}

const lines = sql`
  select card, any_printing as "anyPrinting", qty, variant, grade, min_grade as "minGrade",
    raw_or_graded as "rawOrGraded", price, want_id as "wantId",
    (select location from offers where offers.id = offer_id),
    (select ${shownOffer} from offers where offers.id = offer_id) as offer,
    ${related(sql`select id, item_id as "itemId", price, sold_by_id as "soldById" from sales where id = sale_id`)} as sale
  from deal_lines where deal_id = deals.id order by position`;

const dealColumns = {
  deal: deals,
  lines: sql<FullLine[]>`to_json(array(select found from (${lines}) found))`,
  pingClosed: sql<boolean>`(select status from pings where id = deals.ping_id) is not distinct from 'closed'`,
  show: related<Deal['show'] & { endsAt: string; endedAt: string | null }>(
    sql`select id, name, currency, time_zone as "timeZone", ends_at as "endsAt", ended_at as "endedAt"
      from shows where id = deals.show_id`,
  ),
  booth: related<{ name: string; tables: TableRef[] } | null>(
    sql`select business_name as name, ${heldTables} as tables
      from vendor_entries where show_id = deals.show_id and user_id = deals.vendor_id`,
  ),
  over: isDealOver,
  collector: side('collector'),
  vendor: side('vendor'),
  ratingBy: { vendor: ratingBy('vendor'), collector: ratingBy('collector') },
};

const selectByIds = oncePer((db: Db) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(isAnyOf(deals.id, sql.placeholder('ids')))
    .prepare('deals_by_id'),
);

/** A deal with all that either side may be shown. */
export type FullDeal = Awaited<ReturnType<ReturnType<typeof selectByIds>['execute']>>[number];

export type DealRef = { dealId: string } | { pingId: string; vendorId: string };

/** A ping's offer may be a line of a stop's deal. */
const hasOfferOn = (pingIds: string[] | SQL): SQL => sql`${deals.id} = any(array(
  select deal_id from offers join deal_lines on offer_id = offers.id where ${isAnyOf(offers.pingId, pingIds)}))`;

export async function findDealRow(db: Db, ref: DealRef): Promise<DealRow | undefined> {
  const isIt =
    'dealId' in ref ? eq(deals.id, ref.dealId) : and(hasOfferOn([ref.pingId]), eq(deals.vendorId, ref.vendorId));
  return (await db.select().from(deals).where(isIt).orderBy(desc(deals.place)))[0];
}

export const findDealCreatedEarlier = (tx: Db, id: string, collectorId: string): Promise<DealRow | undefined> =>
  createdEarlier(tx, deals, id, { collectorId });

export const countDealsSince = async (
  db: Db,
  sides: Pick<DealRow, 'collectorId' | 'vendorId'>,
  since: IsoTime,
): Promise<number> =>
  db.$count(
    deals,
    and(eq(deals.collectorId, sides.collectorId), eq(deals.vendorId, sides.vendorId), gt(deals.createdAt, since)),
  );

export function findOtherDealsWith(
  db: Db,
  dealId: string,
  offerIds: string[],
): Promise<{ id: string; hasOtherLines: boolean }[]> {
  const isOneOfThem = isAnyOf(dealLines.offerId, offerIds);
  const hasOtherLines = sql<boolean>`exists (select from deal_lines where deal_id = deals.id and not ${isOneOfThem})`;
  return db
    .selectDistinct({ id: deals.id, hasOtherLines })
    .from(dealLines)
    .innerJoin(deals, eq(deals.id, dealLines.dealId))
    .where(and(isOneOfThem, ne(deals.id, dealId), eq(deals.takenBack, false)));
}

/** In the order of `ids`. */
export async function findDeals(db: Db, ids: string[]): Promise<FullDeal[]> {
  if (ids.length === 0) return [];
  const found = await selectByIds(db).execute({ ids });
  return found.sort((a, b) => ids.indexOf(a.deal.id) - ids.indexOf(b.deal.id));
}

/** A page of one person's deals in one role. */
export interface PageAsked {
  userId: string;
  role: ShowRole;
  /** Staff see one show's alone. */
  showId?: string;
  before: number;
}

/** A deal's id, and its place in the list that is being paged. */
export interface Listed {
  id: string;
  place: number;
}

export const findAllListed = (db: Db, { userId, role, showId, before }: PageAsked): Promise<Listed[]> =>
  db
    .select({ id: deals.id, place: deals.place })
    .from(deals)
    .where(and(eq(deals[`${role}Id`], userId), lt(deals.place, before), showId ? eq(deals.showId, showId) : undefined))
    .orderBy(desc(deals.place))
    .limit(PAGE_FETCH);

const selectOwnOfPing = oncePer((db: Db) =>
  db
    .select({ id: deals.id })
    .from(deals)
    .where(
      and(
        hasOfferOn(sql`array[${sql.placeholder('pingId')}]`),
        sql`${sql.placeholder('userId')} in (${deals.vendorId}, ${deals.collectorId})`,
      ),
    )
    .orderBy(desc(deals.place))
    .limit(PAGE_LENGTH)
    .prepare('own_deals_of_ping'),
);

export const findOwnDealIds = async (db: Db, pingId: string, userId: string): Promise<string[]> =>
  (await selectOwnOfPing(db).execute({ pingId, userId })).map(({ id }) => id);

const selectClaimed = oncePer((db: Db) =>
  db
    .selectDistinct({ id: deals.id, place: deals.place })
    .from(offers)
    .innerJoin(dealLines, eq(dealLines.offerId, offers.id))
    .innerJoin(deals, and(eq(deals.id, dealLines.dealId), eq(deals.takenBack, false)))
    .where(and(eq(offers.vendorId, sql.placeholder('vendorId')), eq(offers.showId, sql.placeholder('showId')), isClaim))
    .orderBy(deals.place)
    .limit(MAX_VISITS)
    .prepare('claimed_deals'),
);

export const findClaimedDealIds = async (db: Db, vendorId: string, showId: string): Promise<string[]> =>
  (await selectClaimed(db).execute({ vendorId, showId })).map(({ id }) => id);

/** Inserts a deal, or opens again the one that this vendor has on this ping, at the head of the lists. */
export async function writeDeal(tx: Db, deal: typeof deals.$inferInsert): Promise<DealRow> {
  const reopened = {
    takenBack: false,
    vendorSays: null,
    collectorSays: null,
    collectorPaid: null,
    createdAt: deal.createdAt,
    place: sql`default`,
  };
  const target = [deals.pingId, deals.vendorId];
  return only(await tx.insert(deals).values(deal).onConflictDoUpdate({ target, set: reopened }).returning());
}

export async function writeLines(tx: Db, rows: (typeof dealLines.$inferInsert)[]): Promise<void> {
  const target = [dealLines.dealId, dealLines.offerId];
  await tx
    .insert(dealLines)
    .values(rows)
    .onConflictDoUpdate({ target, set: { price: sql`excluded.price` } });
}

export async function deleteLines(tx: Db, dealId: string, offerIds: string[]): Promise<void> {
  await tx.delete(dealLines).where(and(eq(dealLines.dealId, dealId), isAnyOf(dealLines.offerId, offerIds)));
}

export async function markTakenBack(tx: Db, dealId: string): Promise<void> {
  await tx.update(deals).set({ takenBack: true }).where(eq(deals.id, dealId));
}

export async function writeWord(
  tx: Db,
  dealId: string,
  role: ShowRole,
  { outcome, price }: OutcomeWord,
): Promise<void> {
  const word =
    role === 'vendor'
      ? { vendorSays: outcome }
      : { collectorSays: outcome, collectorPaid: outcome === 'sold' ? price : null };
  await tx.update(deals).set(word).where(eq(deals.id, dealId));
}

export async function linkSale(tx: Db, dealId: string, offerId: string, saleId: string | null): Promise<void> {
  await tx
    .update(dealLines)
    .set({ saleId })
    .where(and(eq(dealLines.dealId, dealId), eq(dealLines.offerId, offerId)));
}

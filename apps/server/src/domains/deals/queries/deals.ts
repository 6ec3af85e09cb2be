import { PAGE_LENGTH, type AnswerState, type Deal, type ShowRole, type TableRef, type Want } from '@card-show/core';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { PAGE_FETCH } from '../../../db/paging';
import { oncePer } from '../../../lib/oncePer';
import { heldTables } from '../../floor';
import { deals } from '../schema';

/** One related row as JSON. Unlike a join, it is looked up by key for each deal, however large the tables grow. */
const related = <Row>(select: SQL): SQL<Row> => sql<Row>`(select to_json(related) from (${select}) related)`;

const ratingBy = (role: ShowRole): SQL<{ stars: number | null; ratedAt: string | null }> =>
  related(sql`select stars, rated_at as "ratedAt" from ratings where deal_id = deals.id and role = ${role}`);

type Person = { name: string; xp: number; stars: number[] };

const dealColumns = {
  deal: deals,
  want: related<Want>(sql`select card, variant, grade from pings where id = deals.ping_id`),
  pingClosed: sql<boolean>`(select status = 'closed' from pings where id = deals.ping_id)`,
  offer: related<Pick<AnswerState, 'answer' | 'price'>>(
    sql`select answer, price from ping_responses where ping_id = deals.ping_id and vendor_id = deals.vendor_id`,
  ),
  show: related<Deal['show'] & { endsAt: string; endedAt: string | null }>(
    sql`select id, name, currency, time_zone as "timeZone", ends_at as "endsAt", ended_at as "endedAt"
      from shows where id = deals.show_id`,
  ),
  booth: related<{ name: string; tables: TableRef[] } | null>(
    sql`select business_name as name, ${heldTables} as tables
      from vendor_entries where show_id = deals.show_id and user_id = deals.vendor_id`,
  ),
  collector: related<Person>(
    sql`select display_name as name, xp, collector_stars as stars from users where id = deals.collector_id`,
  ),
  vendor: related<Omit<Person, 'name'>>(sql`select xp, vendor_stars as stars from users where id = deals.vendor_id`),
  ratingBy: { vendor: ratingBy('vendor'), collector: ratingBy('collector') },
};

const selectOfPing = oncePer((db: Db) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(and(eq(deals.pingId, sql.placeholder('pingId')), eq(deals.vendorId, sql.placeholder('vendorId'))))
    .prepare('deal_of_ping'),
);

const selectByIds = oncePer((db: Db) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(isAnyOf(deals.id, sql.placeholder('ids')))
    .prepare('deals_by_id'),
);

/** A deal with all that either side may be shown. */
export type FullDeal = Awaited<ReturnType<ReturnType<typeof selectByIds>['execute']>>[number];

export const findDealOfPing = async (db: Db, pingId: string, vendorId: string): Promise<FullDeal | undefined> =>
  (await selectOfPing(db).execute({ pingId, vendorId }))[0];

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
  before: number;
}

/** A deal's id, and its place in the list that is being paged. */
export interface Listed {
  id: string;
  place: number;
}

export const findAllListed = (db: Db, { userId, role, before }: PageAsked): Promise<Listed[]> =>
  db
    .select({ id: deals.id, place: deals.place })
    .from(deals)
    .where(and(eq(deals[`${role}Id`], userId), lt(deals.place, before)))
    .orderBy(desc(deals.place))
    .limit(PAGE_FETCH);

const selectOwnOfPing = oncePer((db: Db) =>
  db
    .select({ id: deals.id })
    .from(deals)
    .where(
      and(
        eq(deals.pingId, sql.placeholder('pingId')),
        sql`${sql.placeholder('userId')} in (${deals.vendorId}, ${deals.collectorId})`,
      ),
    )
    .orderBy(desc(deals.place))
    .limit(PAGE_LENGTH)
    .prepare('own_deals_of_ping'),
);

export const findOwnDealIds = async (db: Db, pingId: string, userId: string): Promise<string[]> =>
  (await selectOwnOfPing(db).execute({ pingId, userId })).map(({ id }) => id);

export const insertDeal = async (tx: Db, deal: typeof deals.$inferInsert): Promise<typeof deals.$inferSelect> =>
  only(await tx.insert(deals).values(deal).returning());

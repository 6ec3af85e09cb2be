import { PAGE_LENGTH, type Deal, type DealListName, type PageOf, type ShowRole } from '@card-show/core';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { asPage, PAGE_FETCH, pageStart } from '../../db/paging';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { deals, isGiven, ratings } from './schema';
import { otherSide, readDeals } from './views';
import { oldestRatableEnd, selectWaiting } from './waiting';

interface Listing {
  db: Db;
  userId: string;
  role: ShowRole;
  before: number;
  endedAfter: string;
}

const rated = ({ db, userId, before }: Listing, person: 'raterId' | 'ratedId', by: ShowRole) =>
  db
    .select({ id: ratings.dealId, place: ratings.place })
    .from(ratings)
    .where(and(eq(ratings[person], userId), eq(ratings.role, by), isGiven, lt(ratings.place, before)))
    .orderBy(desc(ratings.place))
    .limit(PAGE_FETCH);

/** Each list reads one page of keys, in order, from an index of its own. */
const LISTS: Record<DealListName, (listing: Listing) => Promise<{ id: string; place: number }[]>> = {
  toRate: ({ db, ...of }) =>
    db
      .select({ id: sql<string>`id`, place: sql`place`.mapWith(Number) })
      .from(sql`(${selectWaiting({ ...of, limit: PAGE_FETCH })}) page`),
  given: (listing) => rated(listing, 'raterId', listing.role),
  received: (listing) => rated(listing, 'ratedId', otherSide(listing.role)),
  all: ({ db, userId, role, before }) =>
    db
      .select({ id: deals.id, place: deals.place })
      .from(deals)
      .where(and(eq(deals[`${role}Id`], userId), lt(deals.place, before)))
      .orderBy(desc(deals.place))
      .limit(PAGE_FETCH),
};

export async function listDeals(
  ctx: Context,
  { id: userId }: Actor,
  { role, list, before }: { role: ShowRole; list: DealListName; before?: number },
): Promise<PageOf<Deal>> {
  const { db } = ctx;
  const now = ctx.now();
  const keys = await LISTS[list]({ db, userId, role, before: pageStart(before), endedAfter: oldestRatableEnd(now) });
  const { items, next } = asPage(keys, ({ place }) => place);
  const ids = items.map(({ id }) => id);
  return { items: await readDeals(db, ids, userId, now), next };
}

const findOfPing = oncePer((db: Db) =>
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

/** A vendor's own deal on a ping, or the latest of its collector's. */
export async function listDealsOfPing(ctx: Context, { id: userId }: Actor, pingId: string): Promise<Deal[]> {
  const keys = await findOfPing(ctx.db).execute({ pingId, userId });
  const ids = keys.map(({ id }) => id);
  return readDeals(ctx.db, ids, userId, ctx.now());
}

import { REPORT_RULES, type IsoTime, type VendorDay, type VendorShow } from '@card-show/core';
import { and, desc, eq, gte, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { sales, type SaleRow } from '../../inventory/schema';
import { pingResponses, pings } from '../../pings/schema';
import { attendances, shows } from '../../shows/schema';
import { isNotForDeals } from '../../xp';
import { xpAwards } from '../../xp/schema';
import { sameAsk } from './show';

export interface VendorAtShow {
  vendorId: string;
  showId: string;
}

export interface Span {
  from: IsoTime;
  to?: IsoTime;
}

const isWithin = (time: PgColumn, { from, to }: Span): SQL | undefined =>
  and(gte(time, from), to ? lt(time, to) : undefined);
const sumOf = (column: PgColumn, condition = sql`true`): SQL<number> =>
  sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);

const isVisitOf = (vendorId: string): SQL | undefined =>
  and(eq(attendances.userId, vendorId), eq(attendances.role, 'vendor'));

export function findVendorShows(db: Db, vendorId: string): Promise<VendorShow[]> {
  const { id, name, startsAt, timeZone } = shows;
  const entered = db.select({ id: attendances.showId }).from(attendances).where(isVisitOf(vendorId));
  return db
    .select({ id, name, startsAt, timeZone })
    .from(shows)
    .where(inArray(id, entered))
    .orderBy(desc(startsAt), id)
    .limit(REPORT_RULES.showsListed);
}

export const findStays = (
  db: Db,
  { vendorId, showId }: VendorAtShow,
): Promise<{ joinedAt: IsoTime; leftAt: IsoTime | null }[]> =>
  db
    .select({ joinedAt: attendances.joinedAt, leftAt: attendances.leftAt })
    .from(attendances)
    .where(and(isVisitOf(vendorId), eq(attendances.showId, showId)));

const isSaleOf = ({ vendorId, showId }: VendorAtShow): SQL | undefined =>
  and(eq(sales.showId, showId), eq(sales.vendorId, vendorId), isNull(sales.undoneAt));

/** Oldest first. */
export const findSales = (db: Db, at: VendorAtShow): Promise<SaleRow[]> =>
  db.select().from(sales).where(isSaleOf(at)).orderBy(sales.soldAt, sales.id);

/** The quarter hours in which they sold something. No time zone's day begins within one. */
export async function findSaleTimes(db: Db, at: VendorAtShow): Promise<IsoTime[]> {
  const time = sql`date_bin('15 minutes', ${sales.soldAt}, 'epoch')`.mapWith(sales.soldAt);
  return (await db.selectDistinct({ time }).from(sales).where(isSaleOf(at))).map((row) => row.time);
}

export async function sumSales(
  db: Db,
  at: VendorAtShow,
  day: Span,
): Promise<Pick<VendorDay, 'cardsSold'> & { takings: Omit<VendorDay['takings'], 'currency'> }> {
  const { price, qty, walkUp } = sales;
  const byChannel = (column: PgColumn) => ({
    app: sumOf(column, sql`not ${walkUp}`),
    walkUp: sumOf(column, sql`${walkUp}`),
  });
  const takings = { ...byChannel(price), total: sumOf(price), unpriced: sumOf(qty, isNull(price)) };
  return only(
    await db
      .select({ takings, cardsSold: byChannel(qty) })
      .from(sales)
      .where(and(isSaleOf(at), isWithin(sales.soldAt, day))),
  );
}

const isAnswerOf = ({ vendorId, showId }: VendorAtShow): SQL | undefined =>
  and(eq(pingResponses.vendorId, vendorId), eq(pings.showId, showId));
const madeOffer = sql<boolean>`${pingResponses.answer} <> 'not'`;

export const countAnswers = async (
  db: Db,
  at: VendorAtShow,
  day: Span,
): Promise<{ pingsAnswered: number; offers: number }> =>
  only(
    await db
      .select({
        pingsAnswered: sql<number>`count(*)::int`,
        offers: sql<number>`count(*) filter (where ${madeOffer})::int`,
      })
      .from(pingResponses)
      .innerJoin(pings, eq(pings.id, pingResponses.pingId))
      .where(and(isAnswerOf(at), isWithin(pingResponses.createdAt, day))),
  );

export const findAnswers = (
  db: Db,
  at: VendorAtShow,
  since: IsoTime,
): Promise<{ ask: string; collectorId: string; madeOffer: boolean }[]> =>
  db
    .select({ ask: sameAsk, collectorId: pings.collectorId, madeOffer })
    .from(pingResponses)
    .innerJoin(pings, eq(pings.id, pingResponses.pingId))
    .where(and(isAnswerOf(at), gte(pingResponses.createdAt, since)));

export async function sumXp(
  db: Db,
  { vendorId, showId }: VendorAtShow,
  day: Span,
  exceptDealIds: string[],
): Promise<number> {
  const isTheirs = and(eq(xpAwards.userId, vendorId), eq(xpAwards.showId, showId), isWithin(xpAwards.createdAt, day));
  return only(
    await db
      .select({ xp: sumOf(xpAwards.amount) })
      .from(xpAwards)
      .where(and(isTheirs, isNotForDeals(exceptDealIds))),
  ).xp;
}

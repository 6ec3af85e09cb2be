import { addMs, DAY, isOpenNow, RATING_RULES, type IncomingPing, type IsoTime } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { isSameDay } from 'date-fns/isSameDay';
import { and, arrayContains, eq, gt, isNotNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { isAnyOf, listOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { findUserIdsByEmail } from '../../domains/auth';
import { users } from '../../domains/auth/schema';
import { accessRequests, sponsors, submissions } from '../../domains/content/schema';
import { dealLines, deals, ratings } from '../../domains/deals/schema';
import { hasLiveStatus, isOpenOffer, offers, pingResponses, pings } from '../../domains/pings/schema';
import { raffles } from '../../domains/raffles/schema';
import { vendorEntries } from '../../domains/roster/schema';
import { isVendorAttendance, organizersOf } from '../../domains/shows';
import { attendances, shows, tableStaff } from '../../domains/shows/schema';
import { reputationOf } from '../../domains/xp';

type Ids = Promise<string[]>;

/** How many of a person's latest deals and answers are followed, so that a long history does not slow each rating. */
const LATEST = { deals: 500, answers: 2000 };

async function distinct(db: Db, column: PgColumn, ...conditions: (SQL | undefined)[]): Ids {
  const rows = await db
    .selectDistinct({ id: column })
    .from(column.table)
    .where(and(isNotNull(column), ...conditions));
  return rows.map(({ id }) => id as string);
}

const together = async (...lists: Ids[]): Ids => (await Promise.all(lists)).flat();
const idsFrom = async (db: Db, query: SQL): Ids => (await db.execute<{ id: string }>(query)).rows.map(({ id }) => id);

/** Selects `column`, as `id`, from each person's latest rows. */
const latest = (column: PgColumn, of: { person: PgColumn; ids: string[]; order: PgColumn; limit: number }): SQL => sql`
  select distinct latest.id from unnest(${listOf('uuid', of.ids)}) person (id), lateral (
    select ${column} as id from ${column.table} where ${of.person} = person.id order by ${of.order} desc limit ${of.limit}
  ) latest`;

export const applicantsAndOrganizers = (db: Db, userIds: string[]): Ids =>
  together(
    distinct(db, users.id, isAnyOf(users.id, userIds), arrayContains(users.roles, ['organizer'])),
    ...[submissions, accessRequests].map(({ userId, status }) =>
      distinct(db, userId, isAnyOf(userId, userIds), eq(status, 'pending')),
    ),
  );

export const organizers = async (db: Db, showIds: string[]): Ids =>
  (await db.select().from(shows).where(isAnyOf(shows.id, showIds))).flatMap(organizersOf);

export const published = (db: Db, showIds: string[]): Ids =>
  distinct(db, shows.id, isAnyOf(shows.id, showIds), ne(shows.status, 'draft'));

/** All who have been at these shows, or are on their rosters. A draft has none. */
export async function visitorsAndVendors(db: Db, showIds: string[]): Ids {
  const ids = await published(db, showIds);
  const emails = await distinct(db, vendorEntries.email, isAnyOf(vendorEntries.showId, ids));
  return together(
    findUserIdsByEmail(db, emails),
    distinct(db, attendances.userId, isAnyOf(attendances.showId, ids)),
    distinct(db, tableStaff.userId, isAnyOf(tableStaff.showId, ids), isOnStaff),
  );
}

export const attendingVendors = (db: Db, showIds: string[]): Ids =>
  distinct(db, attendances.userId, isAnyOf(attendances.showId, showIds), isVendorAttendance);

const showsWhere =
  (condition?: SQL) =>
  (db: Db, userIds: string[]): Ids =>
    distinct(db, attendances.showId, isAnyOf(attendances.userId, userIds), condition);

export const showsVisited = showsWhere();
export const showsSellingAt = showsWhere(isVendorAttendance);

const isOnStaff = eq(tableStaff.removed, false);

export const staffOf = (db: Db, vendorIds: string[]): Ids =>
  distinct(db, tableStaff.userId, isAnyOf(tableStaff.vendorId, vendorIds), isOnStaff);

export const showsStaffed = (db: Db, userIds: string[]): Ids =>
  distinct(db, tableStaff.showId, isAnyOf(tableStaff.userId, userIds), isOnStaff);

/** By their vendors. */
export const teamsNaming = (db: Db, userIds: string[]): Ids =>
  distinct(db, tableStaff.vendorId, or(isAnyOf(tableStaff.userId, userIds), isAnyOf(tableStaff.vendorId, userIds)));

export const showsWhereTheyWon = (db: Db, userIds: string[]): Ids =>
  distinct(db, raffles.showId, isAnyOf(raffles.winnerId, userIds));

export async function collectorsWithLivePings(
  db: Db,
  userIds: string[],
): Promise<{ showId: string; collector: IncomingPing['collector'] }[]> {
  const rows = await db
    .selectDistinct({
      showId: pings.showId,
      id: users.id,
      displayName: users.displayName,
      xp: users.xp,
      stars: users.collectorStars,
    })
    .from(pings)
    .innerJoin(users, eq(users.id, pings.collectorId))
    .where(and(isAnyOf(pings.collectorId, userIds), hasLiveStatus));
  return rows.map(({ showId, xp, stars, ...named }) => ({
    showId,
    collector: { ...named, reputation: reputationOf(xp, stars) },
  }));
}

/** Those to whom these vendors have said "have". */
export function collectorsAnswered(db: Db, ids: string[]): Ids {
  const { pingId, vendorId, createdAt } = pingResponses;
  const answered = latest(pingId, { person: vendorId, ids, order: createdAt, limit: LATEST.answers });
  return distinct(db, pings.collectorId, sql`${pings.id} = any(array(${answered}))`, isNotNull(pings.firstHaveAt));
}

export const earnersFromPings = (db: Db, showIds: string[]): Ids =>
  distinct(db, pings.collectorId, isAnyOf(pings.showId, showIds), isNotNull(pings.firstHaveAt));

export function dealPartners(db: Db, ids: string[]): Ids {
  const of = { ids, order: deals.place, limit: LATEST.deals };
  const collectors = latest(deals.collectorId, { ...of, person: deals.vendorId });
  const vendors = latest(deals.vendorId, { ...of, person: deals.collectorId });
  return idsFrom(db, sql`${collectors} union ${vendors}`);
}

export const dealsOfPings = (db: Db, pingIds: string[]): Ids => distinct(db, deals.id, isAnyOf(deals.pingId, pingIds));

export const dealsOfOffers = (db: Db, offerIds: string[]): Ids =>
  distinct(db, dealLines.dealId, isAnyOf(dealLines.offerId, offerIds));

export const vendorsWithOffers = (db: Db, pingIds: string[]): Ids =>
  distinct(db, offers.vendorId, isAnyOf(offers.pingId, pingIds), isOpenOffer);

const sidesWhere = (db: Db, condition: SQL): Ids =>
  together(...[deals.vendorId, deals.collectorId].map((side) => distinct(db, side, condition)));

export const sidesOfDeals = (db: Db, dealIds: string[]): Ids => sidesWhere(db, isAnyOf(deals.id, dealIds));

/** Whether the moment `afterMs` past the column's time came after `from`, and by `to`. */
const cameBetween = (column: PgColumn, from: IsoTime, to: IsoTime, afterMs = 0): SQL | undefined =>
  and(gt(column, addMs(from, -afterMs)), lte(column, addMs(to, -afterMs)));

export const sponsorsStartingOrEnding = (db: Db, from: IsoTime, to: IsoTime): Ids =>
  distinct(db, sponsors.id, or(cameBetween(sponsors.activeFrom, from, to), cameBetween(sponsors.activeTo, from, to)));

/** Those who can no longer give or change some rating. */
export async function ratersOutOfTime(db: Db, from: IsoTime, to: IsoTime): Ids {
  const closed = await distinct(db, shows.id, cameBetween(shows.endedAt, from, to, RATING_RULES.afterShowMs));
  const tooLate = closed.length > 0 ? await sidesWhere(db, isAnyOf(deals.showId, closed)) : [];
  return [
    ...tooLate,
    ...(await distinct(db, ratings.raterId, cameBetween(ratings.ratedAt, from, to, RATING_RULES.editMs))),
  ];
}

export async function showsOpeningOrClosing(db: Db, from: IsoTime, to: IsoTime): Ids {
  const begun = await db
    .select()
    .from(shows)
    .where(and(eq(shows.status, 'live'), lte(shows.startsAt, to)));
  return begun.filter((show) => isOpenNow(show, from) !== isOpenNow(show, to)).map(({ id }) => id);
}

export async function showsPastMidnight(db: Db, from: IsoTime, to: IsoTime): Ids {
  const recent = await db
    .select({ id: shows.id, timeZone: shows.timeZone })
    .from(shows)
    .where(and(lte(shows.startsAt, to), gt(shows.endsAt, addMs(from, -2 * DAY))));
  return recent.filter(({ timeZone }) => !isSameDay(from, to, { in: tz(timeZone) })).map(({ id }) => id);
}

import type { IsoTime, ShowRole, XpEntry } from '@card-show/core';
import { and, desc, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { batchedLookup } from '../../db/lookup';
import { PAGE_FETCH, pageStart } from '../../db/paging';
import { oncePer } from '../../lib/oncePer';
import { users } from '../auth/schema';
import { isAttending } from '../shows';
import type { RatedPerson } from './reputation';
import { celebrations, isPingAward, xpAwards } from './schema';

const { placeholder } = sql;

export type Award = Omit<typeof xpAwards.$inferSelect, 'id' | 'createdAt'>;

const insertAwardAndAdd = oncePer((db: Db) => {
  const award = db.$with('award').as(
    db
      .insert(xpAwards)
      .values({
        userId: placeholder('userId'),
        reason: placeholder('reason'),
        source: placeholder('source'),
        showId: placeholder('showId'),
        cardName: placeholder('cardName'),
        amount: placeholder('amount'),
        createdAt: placeholder('now'),
      })
      .onConflictDoNothing()
      .returning({ userId: xpAwards.userId, amount: xpAwards.amount }),
  );
  return db
    .with(award)
    .update(users)
    .set({ xp: sql`${users.xp} + ${award.amount}` })
    .from(award)
    .where(eq(users.id, award.userId))
    .returning({ xp: users.xp })
    .prepare('insert_xp_award');
});

/** Moves the person's total with it, and returns that. A source that is in the ledger already changes nothing. */
export const insertAward = async (tx: Db, award: Award, now: IsoTime): Promise<number | undefined> =>
  (await insertAwardAndAdd(tx).execute({ ...award, now }))[0]?.xp;

/** A person's latest awards for pings, with a show's time zone. Null where there is no such show. */
export type RecentPingAwards = { timeZone: string; awards: { amount: number; createdAt: string }[] | null } | null;

const recentPingAwards = (userId: SQLWrapper, showId: SQLWrapper): SQL<RecentPingAwards> => sql`(
  select json_build_object('timeZone', time_zone, 'awards', (
    select json_agg(json_build_object('amount', amount, 'createdAt', xp_awards.created_at)) from xp_awards
    where user_id = ${userId} and ${isPingAward} and xp_awards.created_at > ${placeholder('since')}))
  from shows where shows.id = ${showId})`;

const selectRecent = oncePer((db: Db) =>
  db
    .select({ recent: recentPingAwards(placeholder('userId'), placeholder('showId')) })
    .from(sql`(select) one`)
    .prepare('recent_ping_awards'),
);

export const findRecentPingAwards = async (
  db: Db,
  of: { userId: string; showId: string; since: IsoTime },
): Promise<RecentPingAwards> => only(await selectRecent(db).execute(of)).recent;

const latestShow = sql`coalesce(
  (select show_id from attendances where user_id = users.id and ${isAttending} limit 1),
  (select show_id from xp_awards where user_id = users.id order by xp_awards.id desc limit 1))`;

/** Takes the value `since`, for the awards. The time zone is that of the person's latest show. */
export const findXpStatus = batchedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        xp: users.xp,
        celebratedLevel: sql<number | null>`(select level from celebrations where user_id = users.id)`,
        recent: recentPingAwards(sql`users.id`, latestShow),
      })
      .from(users)
      .where(isAnyOf(users.id, placeholder('keys')))
      .prepare('xp_status'),
  (row) => row.id,
);

export async function raiseCelebratedLevel(tx: Db, userId: string, level: number): Promise<void> {
  await tx
    .insert(celebrations)
    .values({ userId, level })
    .onConflictDoUpdate({
      target: celebrations.userId,
      set: { level: sql`greatest(${celebrations.level}, excluded.level)` },
    });
}

/** Whether the `xp_awards` row in scope is for anything but these deals' ratings. */
export const isNotForDeals = (dealIds: string[]): SQL =>
  sql`split_part(${xpAwards.source}, ':', 1) <> all(${listOf('text', dealIds)})`;

/** Enough for a page, newest first, without the awards for these deals' ratings. */
export function findAwards(db: Db, userId: string, exceptDealIds: string[], before?: number): Promise<XpEntry[]> {
  const { id, reason, amount, cardName, createdAt } = xpAwards;
  const showName = sql<string>`(select name from shows where shows.id = xp_awards.show_id)`;
  const forOwnRating = sql<boolean>`split_part(${xpAwards.source}, ':', 2) = 'vendor'`;
  return db
    .select({ id, reason, amount, cardName, createdAt, showName, forOwnRating })
    .from(xpAwards)
    .where(and(eq(xpAwards.userId, userId), lt(id, pageStart(before)), isNotForDeals(exceptDealIds)))
    .orderBy(desc(id))
    .limit(PAGE_FETCH);
}

/** The `users` row in scope, in one role. */
export const ratedPerson = (role: ShowRole): SQL<RatedPerson> => sql`json_build_object(
  'xp', users.xp, 'stars', users.${sql.raw(role)}_stars,
  'shows', (select count(distinct show_id) from attendances where user_id = users.id and role = ${role}))`;

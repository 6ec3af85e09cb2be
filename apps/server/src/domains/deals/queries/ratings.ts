import { RATING_RULES, type IsoTime, type ShowRole } from '@card-show/core';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { askedKeys, batchedLookup } from '../../../db/lookup';
import { PAGE_FETCH } from '../../../db/paging';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { isGiven, isWaiting, ratings, type DealRow } from '../schema';
import type { Listed, PageAsked } from './deals';

const { placeholder } = sql;

/** One for each side that has none. */
export async function insertWaitingRatings(tx: Db, deal: DealRow): Promise<void> {
  const { id: dealId, showId, vendorId, collectorId } = deal;
  await tx
    .insert(ratings)
    .values([
      { dealId, showId, role: 'vendor', raterId: vendorId, ratedId: collectorId },
      { dealId, showId, role: 'collector', raterId: collectorId, ratedId: vendorId },
    ])
    .onConflictDoNothing();
}

export async function deleteWaitingRatings(tx: Db, dealId: string): Promise<void> {
  await tx.delete(ratings).where(and(eq(ratings.dealId, dealId), isWaiting));
}

const setStars = oncePer((db: Db) => {
  const prepare = (name: string, more = {}) =>
    db
      .update(ratings)
      .set({ stars: sql`${placeholder('stars')}`, rev: sql`${ratings.rev} + 1`, ...more })
      .where(and(eq(ratings.dealId, placeholder('dealId')), eq(ratings.role, placeholder('role'))))
      .returning({ rev: ratings.rev })
      .prepare(name);
  return {
    first: prepare('give_rating', { ratedAt: sql`${placeholder('now')}`, place: sql`default` }),
    again: prepare('change_rating'),
  };
});

/** Returns the rating's new `rev`. */
export const updateStars = async (
  tx: Db,
  rating: { dealId: string; role: ShowRole; stars: number; now: IsoTime; isFirst: boolean },
): Promise<number> => only(await setStars(tx)[rating.isFirst ? 'first' : 'again'].execute(rating)).rev;

export async function updateStarCounts(tx: Db, userId: string, role: ShowRole, counts: number[]): Promise<void> {
  await tx
    .update(users)
    .set({ [`${role}Stars`]: counts })
    .where(eq(users.id, userId));
}

/** Ratings that the side `role` has given, where the person is the rater, or the rated. */
export const findRatedListed = (
  db: Db,
  person: 'raterId' | 'ratedId',
  { userId, role, before }: PageAsked,
): Promise<Listed[]> =>
  db
    .select({ id: ratings.dealId, place: ratings.place })
    .from(ratings)
    .where(and(eq(ratings[person], userId), eq(ratings.role, role), isGiven, lt(ratings.place, before)))
    .orderBy(desc(ratings.place))
    .limit(PAGE_FETCH);

/** Deals at these shows that the person has not rated. It never reads those that they left unrated at earlier ones. */
export const findUnratedListed = (db: Db, showIds: string[], { userId, role, before }: PageAsked): Promise<Listed[]> =>
  db
    .select({ id: sql<string>`waiting.id`, place: sql`waiting.place`.mapWith(Number) })
    .from(
      sql`unnest(${listOf('uuid', showIds)}) as asked(show_id), lateral (
        select deal_id as id, place from ratings
        where rater_id = ${userId} and role = ${role} and show_id = asked.show_id and ${isWaiting} and place < ${before}
        order by place desc limit ${PAGE_FETCH}
      ) waiting`,
    )
    .orderBy(sql`waiting.place desc`)
    .limit(PAGE_FETCH);

const asked = askedKeys({ userId: 'uuid', showId: 'uuid' });

const unratedAs = (role: ShowRole): SQL<number> => sql`(select count(*)::int from (
  select from ratings
  where rater_id = ${asked.key.userId} and role = ${role} and show_id = ${asked.key.showId} and ${isWaiting}
  limit ${sql.raw(String(RATING_RULES.maxCounted))}) counted)`;

/** How many deals at a show a person has not rated, in each role. */
export const countUnrated = batchedLookup(
  (db) =>
    db
      .select({ key: asked.key, collector: unratedAs('collector'), vendor: unratedAs('vendor') })
      .from(asked.table)
      .prepare('count_unrated_deals'),
  (row) => row.key,
);

/** A person's XP and stars received, and the shows that they have been to. */
export const findRater = batchedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        xp: users.xp,
        stars: { collector: users.collectorStars, vendor: users.vendorStars },
        shows: sql<{ id: string; endsAt: string; endedAt: string | null }[]>`(
          select coalesce(json_agg(json_build_object('id', shows.id, 'endsAt', ends_at, 'endedAt', ended_at)), '[]')
          from shows where shows.id = any(array(select show_id from attendances where user_id = users.id)))`,
      })
      .from(users)
      .where(isAnyOf(users.id, placeholder('keys')))
      .prepare('rater'),
  (row) => row.id,
);

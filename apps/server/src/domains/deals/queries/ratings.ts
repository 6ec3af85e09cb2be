import { RATING_RULES, type IsoTime, type RatingReason, type ShowRole } from '@card-show/core';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { askedKeys, batchedLookup } from '../../../db/lookup';
import { PAGE_FETCH } from '../../../db/paging';
import { users, type StarTally } from '../../auth/schema';
import { isRemoved, showOverAt } from '../../shows';
import { ratedPerson, type Voice } from '../../xp';
import { isGiven, isWaiting, ratings, type DealRow } from '../schema';
import { isDealOver, type Listed, type PageAsked } from './deals';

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

export interface NewStars {
  dealId: string;
  role: ShowRole;
  stars: number;
  reasons: RatingReason[];
  unanswered: boolean;
  /** Now, if it had no stars before. */
  firstAt?: IsoTime;
}

/** Returns the rating's new `rev`. */
export async function updateStars(tx: Db, { dealId, role, firstAt, ...rating }: NewStars): Promise<number> {
  const updated = await tx
    .update(ratings)
    .set({ ...rating, rev: sql`${ratings.rev} + 1`, ...(firstAt && { ratedAt: firstAt, place: sql`default` }) })
    .where(and(eq(ratings.dealId, dealId), eq(ratings.role, role)))
    .returning({ rev: ratings.rev });
  return only(updated).rev;
}

export async function markAnswered(tx: Db, dealId: string): Promise<void> {
  await tx.update(ratings).set({ unanswered: false }).where(eq(ratings.dealId, dealId));
}

export const findVoice = (db: Db, raterId: string, role: ShowRole, ratedId: string): Promise<Voice> =>
  db
    .select({ stars: sql<number>`${ratings.stars}`, reasons: ratings.reasons })
    .from(ratings)
    .where(and(eq(ratings.ratedId, ratedId), eq(ratings.raterId, raterId), eq(ratings.role, role), isGiven));

export async function updateTally(tx: Db, userId: string, role: ShowRole, tally: StarTally): Promise<void> {
  await tx
    .update(users)
    .set({ [`${role}Stars`]: tally })
    .where(eq(users.id, userId));
}

/** Ratings that the side `role` has given, where the person is the rater, or the rated. */
export const findRatedListed = (
  db: Db,
  person: 'raterId' | 'ratedId',
  { userId, role, showId, before }: PageAsked,
): Promise<Listed[]> =>
  db
    .select({ id: ratings.dealId, place: ratings.place })
    .from(ratings)
    .where(
      and(
        eq(ratings[person], userId),
        eq(ratings.role, role),
        isGiven,
        lt(ratings.place, before),
        showId ? eq(ratings.showId, showId) : undefined,
      ),
    )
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

const unratedAs = (role: ShowRole): SQL<{ toRate: number; due: number }> => sql`(
  select json_build_object('toRate', count(*), 'due', count(*) filter (where due)) from (
  select (select ${isDealOver} from deals where deals.id = ratings.deal_id) as due from ratings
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

export type ReceivedRating = Voice[number] & { dealId: string; raterId: string; role: ShowRole; hidden: boolean };

const ratableShowIds = sql`array(
  select shows.id from shows
  where shows.id = any(array(select show_id from attendances where user_id = users.id))
    and ${showOverAt} > ${placeholder('overSince')} and not ${isRemoved(sql`users.email`, sql`shows.id`)})`;

const isHidden = sql`unanswered and show_id = any(ratable.ids)`;

const voicesWithHiddenStars = sql<ReceivedRating[] | null>`(
  select json_agg(voice)
  from (select distinct rater_id, role from ratings where rated_id = users.id and ${isHidden}) rater, lateral (
    select deal_id as "dealId", rater_id as "raterId", role, stars, reasons, ${isHidden} as hidden from ratings
    where rated_id = users.id and rater_id = rater.rater_id and role = rater.role and ${isGiven} offset 0
  ) voice)`;

/**
 * A person in each role, the shows whose deals they can still rate, and all ratings by those whose stars they may not
 * see yet. Takes the value `overSince`: a show that was over by then can no longer be rated.
 */
export const findRater = batchedLookup(
  (db) =>
    db
      .select({
        id: sql<string>`users.id`,
        collector: ratedPerson('collector'),
        vendor: ratedPerson('vendor'),
        ratableShowIds: sql<string[]>`to_json(ratable.ids)`,
        received: voicesWithHiddenStars,
      })
      .from(sql`users, lateral (select ${ratableShowIds} as ids offset 0) ratable`)
      .where(isAnyOf(users.id, placeholder('keys')))
      .prepare('rater'),
  (row) => row.id,
);

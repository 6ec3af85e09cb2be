import { SHOW_GRACE_MS, type IsoTime, type ListedShow } from '@card-show/core';
import { and, arrayContains, desc, eq, gt, lte, ne, or, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../../db/columns';
import { createdEarlier } from '../../../db/createdEarlier';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { imageColumns } from '../../images';
import { images } from '../../images/schema';
import { describeListedShow, type ShowWithPlan } from '../describe';
import { shows, type NewShow, type ShowRow } from '../schema';

const MAX_LISTED = 500;

const { placeholder } = sql;

const grace = sql`${`${SHOW_GRACE_MS} ms`}::interval`;
const graceAgo = (now: IsoTime | Placeholder): SQL => sql`${now}::timestamptz - ${grace}`;

/** When the `shows` row in scope ended, or will end by itself. */
export const showOverAt = sql`coalesce(${shows.endedAt}, ${shows.endsAt} + ${grace})`;

/** Core's `isListed`, for the `shows` row in scope: published, and not over. */
export const isListedAt = (now: IsoTime | Placeholder): SQL | undefined =>
  and(eq(shows.status, 'live'), gt(shows.endsAt, graceAgo(now)));

const selectWithPlan = (db: Db) =>
  db.select({ show: shows, floorPlan: imageColumns }).from(shows).leftJoin(images, eq(images.id, shows.floorPlanId));

const findShowsById = batchedLookup(
  (db) =>
    selectWithPlan(db)
      .where(isAnyOf(shows.id, placeholder('keys')))
      .prepare('shows_by_id'),
  (row) => row.show.id,
);

export const findShowWithPlan = async (db: Db, showId: string): Promise<ShowWithPlan | undefined> =>
  (await findShowsById(db, showId))[0];

export const findShow = async (db: Db, showId: string): Promise<ShowRow | undefined> =>
  (await findShowWithPlan(db, showId))?.show;

const selectByCodes = oncePer((db: Db) =>
  selectWithPlan(db)
    .where(isAnyOf(shows.code, placeholder('codes')))
    .prepare('shows_with_codes'),
);

export const findShowsWithCodes = (db: Db, codes: string[]): Promise<ShowWithPlan[]> =>
  selectByCodes(db).execute({ codes });

async function findShows(db: Db, where: SQL | undefined, order: SQL): Promise<ListedShow[]> {
  const rows = await selectWithPlan(db).where(where).orderBy(order, shows.id).limit(MAX_LISTED);
  return rows.map(describeListedShow);
}

export const findListedShows = (db: Db, now: IsoTime): Promise<ListedShow[]> =>
  findShows(db, isListedAt(now), sql`${shows.startsAt}`);

const hasCoOrganizer = (userId: string): SQL => arrayContains(shows.coOrganizerIds, [userId]);

export const findShowsOrganizedBy = (
  db: Db,
  userId: string,
  { withOwn }: { withOwn: boolean },
): Promise<ListedShow[]> =>
  findShows(db, or(hasCoOrganizer(userId), withOwn ? eq(shows.organizerId, userId) : undefined), desc(shows.startsAt));

const findCoOrganizers = batchedLookup(
  (db) =>
    db
      .selectDistinct({ id: sql<string>`unnest(${shows.coOrganizerIds})` })
      .from(shows)
      .where(sql`${shows.coOrganizerIds} && ${listOf('uuid', placeholder('keys'))}`)
      .prepare('co_organizers'),
  (row) => row.id,
);

export const coOrganizesAnyShow = async (db: Db, userId: string): Promise<boolean> =>
  (await findCoOrganizers(db, userId)).length > 0;

/** Returns the shows that they had co-organized. */
export async function dropCoOrganizer(tx: Db, userId: string): Promise<string[]> {
  const changed = await tx
    .update(shows)
    .set({ coOrganizerIds: sql`array_remove(${shows.coOrganizerIds}, ${userId}::uuid)` })
    .where(hasCoOrganizer(userId))
    .returning({ id: shows.id });
  return changed.map(({ id }) => id);
}

/** Published shows whose time has run out, and whose end has yet to be stored. */
export const findOverdueShows = (db: Db, now: IsoTime): Promise<{ id: string }[]> =>
  db
    .select({ id: shows.id })
    .from(shows)
    .where(and(eq(shows.status, 'live'), lte(shows.endsAt, graceAgo(now))));

const selectForShare = oncePer((db: Db) =>
  db
    .select()
    .from(shows)
    .where(eq(shows.id, placeholder('showId')))
    .for('share')
    .prepare('hold_show'),
);

/** The show, if there is one, which cannot end or change until this transaction commits. */
export const holdShow = (tx: Db, showId: string): Promise<ShowRow[]> => selectForShare(tx).execute({ showId });

/** Other changes to the show, and entries to it, wait for this transaction. */
export async function lockShow(tx: Db, showId: string): Promise<ShowRow | undefined> {
  const [show] = await tx.select().from(shows).where(eq(shows.id, showId)).for('no key update');
  return show;
}

export const lockUnendedShowsOf = (tx: Db, organizerId: string): Promise<ShowRow[]> =>
  tx
    .select()
    .from(shows)
    .where(and(eq(shows.organizerId, organizerId), ne(shows.status, 'ended')))
    .orderBy(shows.id)
    .for('no key update');

/** Undefined if another show has that code. */
export async function insertShowWithCode(db: Db, values: NewShow, code: string): Promise<ShowRow | undefined> {
  const [show] = await db
    .insert(shows)
    .values({ ...values, code })
    .onConflictDoNothing({ target: shows.code })
    .returning();
  return show;
}

export const findEarlierShow = (tx: Db, organizerId: string, id?: string): Promise<ShowRow | undefined> =>
  createdEarlier(tx, shows, id, { organizerId });

/** Columns that are undefined stay as they are. */
export const updateShowRow = async (tx: Db, showId: string, change: Partial<NewShow>): Promise<ShowRow> =>
  only(await tx.update(shows).set(change).where(eq(shows.id, showId)).returning());

import { SHOW_GRACE_MS, type IsoTime, type ListedShow } from '@card-show/core';
import { and, desc, eq, gt, lte, ne, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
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

export const findShowsOrganizedBy = (db: Db, userId: string): Promise<ListedShow[]> =>
  findShows(db, eq(shows.organizerId, userId), desc(shows.startsAt));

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

import { and, eq, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isSellerAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import { shownWants } from '../schema';

const isTheirs = eq(attendances.userId, shownWants.collectorId);

export const areWantsShown = async (db: Db, collectorId: string): Promise<boolean> =>
  (await db.$count(shownWants, eq(shownWants.collectorId, collectorId))) > 0;

export async function writeWantsShown(tx: Db, collectorId: string, on: boolean): Promise<void> {
  if (on) await tx.insert(shownWants).values({ collectorId }).onConflictDoNothing();
  else await tx.delete(shownWants).where(eq(shownWants.collectorId, collectorId));
}

/** Those at a show who show their wants. A dealer is selling there. */
export const findCollectorsShowing = (db: Db, showId: string): Promise<{ collectorId: string; dealer: boolean }[]> =>
  db
    .select({ collectorId: shownWants.collectorId, dealer: sql<boolean>`bool_or(${isSellerAttendance})` })
    .from(shownWants)
    .innerJoin(attendances, isTheirs)
    .where(and(eq(attendances.showId, showId), isNull(attendances.leftAt)))
    .groupBy(shownWants.collectorId)
    .orderBy(shownWants.collectorId);

const selectShows = oncePer((db: Db) =>
  db
    .selectDistinct({ id: attendances.showId })
    .from(shownWants)
    .innerJoin(attendances, isTheirs)
    .where(isAnyOf(shownWants.collectorId, sql.placeholder('collectorIds')))
    .prepare('shows_seeing_wants'),
);

/** Where their wants are shown, or were until they left. */
export const findShowsSeeingWantsOf = async (db: Db, collectorIds: string[]): Promise<string[]> =>
  (await selectShows(db).execute({ collectorIds })).map(({ id }) => id);

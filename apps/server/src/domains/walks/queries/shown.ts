import { and, eq, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isSellerAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import { shownWants, wantAnswers } from '../schema';

const showsWants = sql`exists (select from ${shownWants} where collector_id = attendances.user_id)`;

/** A card stays in view of a vendor who has answered it, so that they can still withdraw their offer. */
const isSeenByVendors = sql`(${showsWants} or exists (
  select from wants join ${wantAnswers} on want_id = wants.id where wants.collector_id = attendances.user_id))`;

export const areWantsShown = async (db: Db, collectorId: string): Promise<boolean> =>
  (await db.$count(shownWants, eq(shownWants.collectorId, collectorId))) > 0;

export async function writeWantsShown(tx: Db, collectorId: string, on: boolean): Promise<void> {
  if (on) await tx.insert(shownWants).values({ collectorId }).onConflictDoNothing();
  else await tx.delete(shownWants).where(eq(shownWants.collectorId, collectorId));
}

/** Those at a show who show their wants, or were answered while they did. A dealer is selling there. */
export const findCollectorsSeen = (
  db: Db,
  showId: string,
): Promise<{ collectorId: string; dealer: boolean; isShowing: boolean }[]> =>
  db
    .select({
      collectorId: attendances.userId,
      dealer: sql<boolean>`bool_or(${isSellerAttendance})`,
      isShowing: sql<boolean>`${showsWants}`,
    })
    .from(attendances)
    .where(and(eq(attendances.showId, showId), isNull(attendances.leftAt), isSeenByVendors))
    .groupBy(attendances.userId)
    .orderBy(attendances.userId);

const selectShows = oncePer((db: Db) =>
  db
    .selectDistinct({ id: attendances.showId })
    .from(attendances)
    .where(and(isAnyOf(attendances.userId, sql.placeholder('collectorIds')), isSeenByVendors))
    .prepare('shows_seeing_wants'),
);

/** Where their wants are shown, or were until they left. */
export const findShowsSeeingWantsOf = async (db: Db, collectorIds: string[]): Promise<string[]> =>
  (await selectShows(db).execute({ collectorIds })).map(({ id }) => id);

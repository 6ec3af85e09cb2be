import type { IsoTime } from '@card-show/core';
import { and, desc, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { attendances, tableStaff, type StaffPlace } from '../schema';

/** The vendor on whose staff a person is at a show, or null. */
export const vendorWorkedFor = (userId: SQLWrapper, showId: SQLWrapper): SQL<string | null> =>
  sql`(select vendor_id from table_staff where table_staff.user_id = ${userId} and table_staff.show_id = ${showId} and not removed)`;

const selectPlaces = oncePer((db: Db) =>
  db
    .select({ showId: tableStaff.showId, vendorId: tableStaff.vendorId, userId: tableStaff.userId })
    .from(tableStaff)
    .where(and(isAnyOf(tableStaff.userId, sql.placeholder('userIds')), not(tableStaff.removed)))
    .prepare('staff_places'),
);

/** At any show. */
export const findStaffPlaces = (db: Db, userIds: string[]): Promise<StaffPlace[]> =>
  selectPlaces(db).execute({ userIds });

/** The table that a person last left, if that was after `since` and they were not removed from it. */
export async function findTableLeft(
  db: Db,
  userId: string,
  since: IsoTime,
): Promise<{ showId: string; vendorId: string } | undefined> {
  const isStillTheirs = eq(attendances.staffOf, vendorWorkedFor(sql`attendances.user_id`, sql`attendances.show_id`));
  const [left] = await db
    .select({ showId: attendances.showId, vendorId: sql<string>`${attendances.staffOf}` })
    .from(attendances)
    .where(and(eq(attendances.userId, userId), gt(attendances.leftAt, since), isStillTheirs))
    .orderBy(desc(attendances.leftAt))
    .limit(1);
  return left;
}

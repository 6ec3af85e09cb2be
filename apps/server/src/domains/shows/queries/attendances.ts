import type { IsoTime, ShowRole } from '@card-show/core';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { attendances, type AttendanceRole } from '../schema';

/** Whether the `attendances` row in scope is open. */
export const isAttending = isNull(attendances.leftAt);

/** Whether the `attendances` row in scope puts a vendor at its show. */
export const isVendorAttendance = sql`${attendances.role} = 'vendor' and ${isAttending}`;

const attendsWhere =
  (inRole: SQL) =>
  (userId: SQLWrapper | string, showId: SQLWrapper | string): SQL<boolean> => {
    const isTheirs = sql`${attendances.userId} = ${userId} and ${attendances.showId} = ${showId}`;
    // `offset 0` keeps it to one index lookup for each row that asks.
    return sql<boolean>`exists (select from ${attendances} where ${isTheirs} and ${inRole} offset 0)`;
  };

/** Whether a vendor is at a show. The outer query must not read `attendances` under that name. */
export const attendsAsVendor = attendsWhere(isVendorAttendance);

/** Whether the `attendances` row in scope has someone selling at its show, as a vendor or as staff. */
export const isSellerAttendance = sql`${attendances.role} <> 'collector' and ${isAttending}`;

export const attendsAsSeller = attendsWhere(isSellerAttendance);

const isAt = (showId: string, role?: AttendanceRole): SQL | undefined =>
  and(eq(attendances.showId, showId), role && eq(attendances.role, role));

export const findOpenAttendances = batchedLookup(
  (db) =>
    db
      .select({
        userId: attendances.userId,
        showId: attendances.showId,
        role: attendances.role,
        staffOf: attendances.staffOf,
      })
      .from(attendances)
      .where(and(isAnyOf(attendances.userId, sql.placeholder('keys')), isAttending))
      .orderBy(attendances.role)
      .prepare('open_attendances'),
  (row) => row.userId,
);

export const countAttending = async (db: Db, showId: string, role: ShowRole): Promise<number> =>
  db.$count(attendances, and(isAt(showId, role), isAttending));

/** Whether a person is at a show or ever was, in `role` if one is given. */
export const hasAttended = async (db: Db, userId: string, showId: string, role?: ShowRole): Promise<boolean> =>
  (await db.$count(attendances, and(eq(attendances.userId, userId), isAt(showId, role)))) > 0;

/** With those who have left. */
export async function findVendorsWhoEntered(db: Db, showId: string): Promise<string[]> {
  const vendors = await db.selectDistinct({ id: attendances.userId }).from(attendances).where(isAt(showId, 'vendor'));
  return vendors.map(({ id }) => id);
}

const addAttendances = oncePer((db: Db) =>
  db
    .insert(attendances)
    .select(jsonRows(attendances, sql.placeholder('rows')))
    .prepare('add_attendances'),
);

export async function insertAttendances(tx: Db, rows: (typeof attendances.$inferInsert)[]): Promise<void> {
  await addAttendances(tx).execute({ rows: JSON.stringify(rows) });
}

/** Everyone, in every role, unless these narrow it. */
export interface Leavers {
  userIds?: string[];
  role?: AttendanceRole;
}

/** Returns the attendances that it closed. */
export const markLeft = (
  tx: Db,
  showId: string,
  { userIds, role }: Leavers,
  leftAt: IsoTime,
): Promise<{ userId: string; role: AttendanceRole; staffOf: string | null }[]> =>
  tx
    .update(attendances)
    .set({ leftAt })
    .where(and(isAt(showId, role), isAttending, userIds && isAnyOf(attendances.userId, userIds)))
    .returning({ userId: attendances.userId, role: attendances.role, staffOf: attendances.staffOf });

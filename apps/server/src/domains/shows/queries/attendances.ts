import { isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { attendances } from '../schema';

/** Whether the `attendances` row in scope is open. */
export const isAttending = isNull(attendances.leftAt);

/** Whether the `attendances` row in scope puts a vendor at its show. */
export const isVendorAttendance = sql`${attendances.role} = 'vendor' and ${isAttending}`;

/** Whether a vendor is at a show. The outer query must not read `attendances` under that name. */
export function attendsAsVendor(vendorId: SQLWrapper | string, showId: SQLWrapper | string): SQL<boolean> {
  const isTheirs = sql`${attendances.userId} = ${vendorId} and ${attendances.showId} = ${showId}`;
  // `offset 0` keeps it to one index lookup for each row that asks.
  return sql<boolean>`exists (select from ${attendances} where ${isTheirs} and ${isVendorAttendance} offset 0)`;
}

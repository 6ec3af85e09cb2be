import type { TableRef } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { users, type StarTally } from '../../auth/schema';
import { heldTables } from '../../floor';
import { vendorEntries } from '../../roster/schema';
import { isVendorAttendance } from '../../shows';
import { attendances } from '../../shows/schema';

export const collectorColumns = {
  id: users.id,
  displayName: users.displayName,
  xp: users.xp,
  stars: users.collectorStars,
};
export interface Collector {
  id: string;
  displayName: string;
  xp: number;
  stars: StarTally;
}

/** From `users` joined to `vendor_entries`. */
export const vendorColumns = {
  vendorId: users.id,
  xp: users.xp,
  stars: users.vendorStars,
  businessName: vendorEntries.businessName,
  tables: heldTables,
};
export interface Vendor {
  vendorId: string;
  xp: number;
  stars: StarTally;
  /** Null once the organizer has taken the vendor off the roster. */
  businessName: string | null;
  tables: TableRef[];
}

const selectVendors = oncePer((db: Db) =>
  db
    .select(vendorColumns)
    .from(users)
    .leftJoin(
      vendorEntries,
      and(eq(vendorEntries.showId, sql.placeholder('showId')), eq(vendorEntries.userId, users.id)),
    )
    .where(isAnyOf(users.id, sql.placeholder('vendorIds')))
    .prepare('answering_vendors'),
);

export const findVendors = async (db: Db, showId: string, vendorIds: string[]): Promise<Vendor[]> =>
  vendorIds.length === 0 ? [] : selectVendors(db).execute({ showId, vendorIds });

const selectVendorCount = oncePer((db: Db) =>
  db
    .select({ vendors: sql<number>`count(*)::int` })
    .from(attendances)
    .where(and(eq(attendances.showId, sql.placeholder('showId')), isVendorAttendance))
    .prepare('count_vendors'),
);

export const countVendors = async (db: Db, showId: string): Promise<number> =>
  only(await selectVendorCount(db).execute({ showId })).vendors;

import type { Attendance, TableRef } from '@card-show/core';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { personAtShow, sharedLookup } from '../../db/lookup';
import { vendorEntries } from '../roster/schema';

/** The tables of the `vendor_entries` row in scope, by label, with B9 before B10. */
export const heldTables = sql<TableRef[]>`(
  select coalesce(json_agg(json_build_object('id', t.id, 'label', t.label) order by length(t.label), t.label), '[]')
  from table_holders h join show_tables t on t.id = h.table_id
  where h.entry_id = vendor_entries.id)`;

/** The same tables, as labels alone. */
export const heldLabels = sql<string[]>`(
  select coalesce(json_agg(t.label order by length(t.label), t.label), '[]')
  from table_holders h join show_tables t on t.id = h.table_id
  where h.entry_id = vendor_entries.id)`;

export const boothColumns = { businessName: vendorEntries.businessName, tables: heldLabels };

/** Vendors whom the organizer expects, whether or not they have arrived. */
export const isExpected = inArray(vendorEntries.status, ['listed', 'approved']);

export const byBusinessName = [sql`lower(${vendorEntries.businessName})`, vendorEntries.id];

const findBooth = sharedLookup(
  (db) =>
    db
      .select({ key: personAtShow.key, booth: { businessName: vendorEntries.businessName, tables: heldTables } })
      .from(vendorEntries)
      .innerJoin(
        personAtShow.list,
        and(eq(vendorEntries.showId, personAtShow.showId), eq(vendorEntries.userId, personAtShow.userId)),
      )
      .prepare('find_booths'),
  (row) => row.key,
);

export async function readBooth(db: Db, showId: string, userId: string): Promise<Attendance['booth']> {
  return (await findBooth(db, userId + showId))[0]?.booth ?? null;
}

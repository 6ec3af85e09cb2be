// Vendors' entries, read together with the tables that they hold.
import type { Attendance, Booth, Directory, IsoTime, Layout, OwnEntry, RosterEntry, TableRef } from '@card-show/core';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { askedKeys, batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { isExpected, isExpectedAt, isPresent, isWaiting, readEntries } from '../../roster';
import { vendorEntries } from '../../roster/schema';
import { isListedAt, isRemoved } from '../../shows';
import { shows, tableStaff } from '../../shows/schema';
import { tableOrder } from './tables';

const { placeholder } = sql;
const { id, email, userId, businessName, status, sells, phone, notes, arrived } = vendorEntries;

const ofHeldTables = <Item>(item: SQL): SQL<Item[]> => sql<Item[]>`(
  select coalesce(json_agg(${item} order by ${tableOrder}), '[]')
  from table_holders join show_tables on show_tables.id = table_holders.table_id
  where table_holders.entry_id = vendor_entries.id)`;

/** The tables of the `vendor_entries` row in scope. */
export const heldTables = ofHeldTables<TableRef>(
  sql`json_build_object('id', show_tables.id, 'label', show_tables.label)`,
);

export const boothColumns = { businessName, tables: ofHeldTables<string>(sql`show_tables.label`) };

export const byBusinessName = [sql`lower(${businessName})`, id];

const entryColumns = { businessName, status, sells, waiting: isWaiting, tables: heldTables };

export const findExpectedBooths = (db: Db, showId: string): Promise<Booth[]> =>
  readEntries(db, boothColumns, isExpectedAt(showId), byBusinessName);

export const findDirectory = (db: Db, showId: string): Promise<Directory['vendors']> =>
  readEntries(db, { ...boothColumns, sells, answering: isPresent }, isExpectedAt(showId), byBusinessName);

/** With emails, so for the organizer alone. */
export const findAssignableVendors = (db: Db, showId: string): Promise<Layout['vendors']> =>
  readEntries(db, { ...boothColumns, entryId: id, email }, isExpectedAt(showId), byBusinessName);

/** Requests come first, oldest first, so that a new one never slides under a thumb that is on its way to Approve. */
export function findRoster(db: Db, showId: string): Promise<RosterEntry[]> {
  const columns = {
    ...entryColumns,
    id,
    email,
    userId,
    phone,
    notes,
    arrived,
    present: isPresent,
    removed: isRemoved(email, vendorEntries.showId),
  };
  const order = [vendorEntries.requestedAt, sql`lower(${businessName})`, email, id];
  return readEntries(db, columns, eq(vendorEntries.showId, showId), order);
}

const findEntriesByEmail = batchedLookup(
  (db) =>
    db
      .select({ ...entryColumns, showId: vendorEntries.showId, email })
      .from(vendorEntries)
      .innerJoin(shows, eq(shows.id, vendorEntries.showId))
      .where(and(isAnyOf(email, placeholder('keys')), isListedAt(placeholder('now'))))
      .orderBy(shows.startsAt)
      .prepare('own_entries'),
  (row) => row.email,
);

/** A vendor's entries at live and upcoming shows. */
export const findOwnEntries = (db: Db, vendorEmail: string, now: IsoTime): Promise<OwnEntry[]> =>
  findEntriesByEmail(db, vendorEmail, { now });

const findEntriesWorked = batchedLookup(
  (db) =>
    db
      .select({ ...entryColumns, showId: tableStaff.showId, staffId: tableStaff.userId })
      .from(tableStaff)
      .innerJoin(vendorEntries, and(eq(vendorEntries.showId, tableStaff.showId), eq(userId, tableStaff.vendorId)))
      .innerJoin(shows, eq(shows.id, tableStaff.showId))
      .where(
        and(isAnyOf(tableStaff.userId, placeholder('keys')), not(tableStaff.removed), isListedAt(placeholder('now'))),
      )
      .orderBy(shows.startsAt)
      .prepare('entries_as_staff'),
  (row) => row.staffId,
);

/** Staff enter as an approved vendor does, whatever their own vendor had to do. */
export const findEntriesAsStaff = async (db: Db, staffId: string, now: IsoTime): Promise<OwnEntry[]> =>
  (await findEntriesWorked(db, staffId, { now })).map((entry) => ({
    ...entry,
    status: 'approved',
    waiting: false,
    asStaff: true,
  }));

const asked = askedKeys({ showId: 'uuid', userId: 'uuid' });

const findBooths = batchedLookup(
  (db) =>
    db
      .select({ key: asked.key, booth: { businessName, sells, tables: heldTables } })
      .from(vendorEntries)
      .innerJoin(asked.table, and(eq(vendorEntries.showId, asked.key.showId), eq(userId, asked.key.userId)))
      .prepare('find_booths'),
  (row) => row.key,
);

export async function findBooth(db: Db, showId: string, vendorId: string): Promise<Attendance['booth']> {
  const [found] = await findBooths(db, { showId, userId: vendorId });
  return found?.booth ?? null;
}

const selectBoothByEmail = oncePer((db: Db) =>
  db
    .select(boothColumns)
    .from(vendorEntries)
    .where(and(eq(vendorEntries.showId, placeholder('showId')), eq(email, placeholder('email')), isExpected))
    .prepare('booth_by_email'),
);

/** For a vendor who may never have entered the show. */
export async function findBoothByEmail(db: Db, showId: string, vendorEmail: string): Promise<Booth | null> {
  const [booth] = await selectBoothByEmail(db).execute({ showId, email: vendorEmail });
  return booth ?? null;
}

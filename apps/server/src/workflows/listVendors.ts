import {
  holdsSeparator,
  isExpectedVendor,
  MAX_ROSTER_ROWS,
  namesTable,
  type RosterEntry,
  type RosterPreview,
  type RosterRow,
} from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import type { Db } from '../db/database';
import { assignTablesByLabel, findRoster, findTables, freeTablesOf } from '../domains/floor';
import {
  amendEntries,
  countExpected,
  entriesChanged,
  findEntryNames,
  businessKey,
  readRosterFile,
  upsertListings,
  vendorKeyAmong,
} from '../domains/roster';
import { lockShowToChange, requireOwnShow } from '../domains/shows';
import { findStaffAt } from '../domains/staff';
import { groupBy } from '../lib/lists';
import { Refusal } from '../lib/refusal';
import { mergeNamesakes } from './mergeListings';

export async function readRoster({ db }: Context, actor: Actor, showId: string): Promise<{ vendors: RosterEntry[] }> {
  await requireOwnShow(db, actor, showId);
  const staff = groupBy(await findStaffAt(db, showId), ({ vendorId }): string | null => vendorId);
  const entries = await findRoster(db, showId);
  return {
    vendors: entries.map((entry) => ({ ...entry, staff: staff.get(entry.userId)?.map(({ member }) => member) })),
  };
}

/** The labels of the show's tables that look like several, such as "D7/D8". */
export const findWholeLabels = async (db: Db, showId: string): Promise<string[]> =>
  (await findTables(db, showId)).map(({ label }) => label).filter(holdsSeparator);

export async function previewRoster(
  ctx: Context,
  actor: Actor,
  showId: string,
  file: Buffer,
  sheet?: string,
): Promise<RosterPreview> {
  const { vendors: roster } = await readRoster(ctx, actor, showId);
  return readRosterFile(ctx, file, { roster, wholeLabels: await findWholeLabels(ctx.db, showId) }, sheet);
}

/** Gives each vendor in these rows one listed or approved entry. Of several rows with one email, the last has the name. */
async function ensureEntries(transaction: Transaction, showId: string, rows: RosterRow[]): Promise<void> {
  const { tx } = transaction;
  const entries = await findEntryNames(tx, showId);
  const expected = entries.filter(isExpectedVendor);
  const keyOf = vendorKeyAmong([...expected, ...rows]);

  const emailsInUse = new Set(entries.map(({ email }) => email));
  const gainingEmail = expected.filter(
    (entry) => keyOf(entry) !== businessKey(entry) && !emailsInUse.has(keyOf(entry)),
  );
  await amendEntries(
    tx,
    gainingEmail.map((entry) => ({ id: entry.id, email: keyOf(entry) })),
  );

  const listed = new Set(expected.map(keyOf));
  const toStore = rows.filter((row) => row.email || (keyOf(row) === businessKey(row) && !listed.has(keyOf(row))));
  await upsertListings(tx, showId, [...new Map(toStore.map((row) => [keyOf(row), row])).values()]);
  if (expected.some(({ email }) => !email)) await mergeNamesakes(transaction, showId);
  if ((await countExpected(tx, showId)) > MAX_ROSTER_ROWS) throw new Refusal('ROSTER_FULL');
}

/** Lists vendors, with their details and tables. The caller holds the show's lock. */
export async function listRows(
  transaction: Transaction,
  showId: string,
  rows: RosterRow[],
  replaceTables = false,
): Promise<void> {
  if (rows.length === 0) return;
  const { tx } = transaction;
  await ensureEntries(transaction, showId, rows);
  const entries = (await findEntryNames(tx, showId)).filter(isExpectedVendor);
  const keyOf = vendorKeyAmong(entries);
  const rowsByVendor = groupBy(rows, keyOf);
  const vendors = entries.flatMap((entry) => {
    const own = rowsByVendor.get(keyOf(entry));
    return own ? { ...entry, own } : [];
  });

  const details = vendors.map(({ id, own }) => {
    const { sells, phone, notes, approved } = own.reduce((earlier, row) => ({ ...earlier, ...row }));
    return { id, sells, phone, notes, ...(approved && { status: 'approved' as const }) };
  });
  await amendEntries(tx, details);

  const moving = vendors.filter(({ own }) => own.some(({ table }) => table !== undefined)).map(({ id }) => id);
  if (replaceTables) await freeTablesOf(tx, moving);
  const assignments = vendors.flatMap(({ id: entryId, own }) =>
    own.flatMap(({ table: label }) => (label && namesTable(label) ? { entryId, label } : [])),
  );
  await assignTablesByLabel(transaction, showId, assignments);
  entriesChanged(transaction, showId, vendors);
}

export async function listVendors(
  ctx: Context,
  actor: Actor,
  showId: string,
  rows: RosterRow[],
  replaceTables?: boolean,
): Promise<{ vendors: RosterEntry[] }> {
  await ctx.transact(async (transaction) => {
    await lockShowToChange(transaction, actor, showId);
    await listRows(transaction, showId, rows, replaceTables);
  });
  return readRoster(ctx, actor, showId);
}

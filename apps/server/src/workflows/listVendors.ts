import {
  holdsSeparator,
  MAX_ROSTER_ROWS,
  namesTable,
  splitTables,
  type RosterEntry,
  type RosterPreview,
  type RosterRow,
  type VendorChanges,
} from '@card-show/core';

import type { Actor, Context } from '../context/context';
import type { Db } from '../db/database';
import { assignTablesByLabel, findRoster, findTables, freeTablesOf } from '../domains/floor';
import {
  countExpected,
  entriesChanged,
  findEntryByEmail,
  lockEntry,
  readRosterFile,
  updateEntry,
  upsertListings,
  type EntryRef,
} from '../domains/roster';
import { lockShowToChange, requireOwnShow } from '../domains/shows';
import { Refusal } from '../lib/refusal';

export async function readRoster({ db }: Context, actor: Actor, showId: string): Promise<{ vendors: RosterEntry[] }> {
  await requireOwnShow(db, actor, showId);
  return { vendors: await findRoster(db, showId) };
}

/** The labels of the show's tables that look like several, such as "D7/D8". */
const findWholeLabels = async (db: Db, showId: string): Promise<string[]> =>
  (await findTables(db, showId)).map(({ label }) => label).filter(holdsSeparator);

export async function previewRoster(ctx: Context, actor: Actor, showId: string, file: Buffer): Promise<RosterPreview> {
  const { vendors: roster } = await readRoster(ctx, actor, showId);
  return readRosterFile(ctx, file, { roster, wholeLabels: await findWholeLabels(ctx.db, showId) });
}

/** Lists vendors and gives them their tables. Of several rows with one email, the last has the name. */
export async function listVendors(
  ctx: Context,
  actor: Actor,
  showId: string,
  rows: RosterRow[],
  replaceTables = false,
): Promise<{ vendors: RosterEntry[] }> {
  await ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const show = await lockShowToChange(transaction, actor, showId);
    if (rows.length === 0) return;
    const entries = await upsertListings(tx, showId, [...new Map(rows.map((row) => [row.email, row])).values()]);
    if ((await countExpected(tx, showId)) > MAX_ROSTER_ROWS) throw new Refusal('ROSTER_FULL');

    const entryIds = new Map(entries.map(({ email, id }) => [email, id]));
    const assignments = rows.flatMap(({ email, table: label }) => {
      const entryId = entryIds.get(email);
      return label && namesTable(label) && entryId ? [{ entryId, label }] : [];
    });
    const moving = rows.flatMap(({ email, table }) => (table !== undefined && entryIds.get(email)) || []);
    if (replaceTables) await freeTablesOf(tx, moving);
    await assignTablesByLabel(transaction, showId, assignments);
    entriesChanged(transaction, show.id, entries);
  });
  return readRoster(ctx, actor, showId);
}

export function editVendor(
  ctx: Context,
  actor: Actor,
  ref: EntryRef,
  { email, businessName, tables }: VendorChanges,
): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const { show, entry } = await lockEntry(transaction, actor, ref);
    if (email !== entry.email) {
      if (entry.userId)
        throw Refusal.field('email', 'This vendor already uses the old email. Add the new one as another vendor');
      if (await findEntryByEmail(tx, show.id, email)) throw Refusal.field('email', 'That email is already on the list');
    }
    await updateEntry(tx, entry.id, { email, businessName });
    if (tables !== undefined) {
      const assignments = splitTables(tables, await findWholeLabels(tx, show.id)).map((label) => ({
        entryId: entry.id,
        label,
      }));
      if (assignments.length > 0 && entry.status === 'denied')
        throw Refusal.field('tables', 'Approve this vendor before giving them a table');
      await freeTablesOf(tx, [entry.id]);
      await assignTablesByLabel(transaction, show.id, assignments);
    }
    entriesChanged(transaction, show.id, [entry, { email }]);
  });
}

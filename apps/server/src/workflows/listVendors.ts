import { MAX_ROSTER_ROWS, splitTables, type RosterEntry, type RosterRow, type VendorChanges } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { assignTablesByLabel, findRoster, freeTablesOf } from '../domains/floor';
import {
  countExpected,
  entriesChanged,
  findEntryByEmail,
  lockEntry,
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
      return label && entryId ? [{ entryId, label }] : [];
    });
    if (replaceTables)
      await freeTablesOf(
        tx,
        assignments.map(({ entryId }) => entryId),
      );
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
      const assignments = splitTables(tables).map((label) => ({ entryId: entry.id, label }));
      if (assignments.length > 0 && entry.status === 'denied')
        throw Refusal.field('tables', 'Approve this vendor before giving them a table');
      await freeTablesOf(tx, [entry.id]);
      await assignTablesByLabel(transaction, show.id, assignments);
    }
    entriesChanged(transaction, show.id, [entry, { email }]);
  });
}

import { MAX_ROSTER_ROWS, splitTables, type RosterEntry, type RosterRow, type VendorChanges } from '@card-show/core';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, listOf } from '../../db/columns';
import { assignTablesByLabel } from '../floor/assign';
import { heldTables } from '../floor/booths';
import { tableHolders } from '../floor/schema';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import type { ShowRow } from '../shows/schema';
import { lockShowToChange, requireOwnShow } from '../shows/shows';
import { vendorEntries, type EntryRow } from './schema';
import { readEntries } from './slices';

/** Whether the person behind the `vendor_entries` row in scope is at its show as a vendor. */
export const attendsAsVendor = sql<boolean>`exists (
  select from attendances a
  where a.user_id = vendor_entries.user_id and a.show_id = vendor_entries.show_id
    and a.role = 'vendor' and a.left_at is null)`;

export const standingColumns = {
  businessName: vendorEntries.businessName,
  status: vendorEntries.status,
  waiting: sql<boolean>`${vendorEntries.requestedAt} is not null`,
  tables: heldTables,
};

/** Requests come first, oldest first, so that a new one never slides under a thumb that is on its way to Approve. */
export async function readRoster({ db }: Context, actor: Actor, showId: string): Promise<{ vendors: RosterEntry[] }> {
  await requireOwnShow(db, actor, showId);
  const { id, email, userId } = vendorEntries;
  const columns = { ...standingColumns, id, email, userId, present: attendsAsVendor };
  const order = [vendorEntries.requestedAt, sql`lower(${vendorEntries.businessName})`, email];
  return { vendors: await readEntries(db, columns, eq(vendorEntries.showId, showId), order) };
}

/** Tells the organizer, and those of these vendors who have an account, that their entries changed. */
export async function announceEntries(
  { tx, events }: Transaction,
  show: ShowRow,
  entries: { email: string }[],
): Promise<void> {
  const emails = entries.map(({ email }) => email);
  const people = await tx.select({ id: users.id }).from(users).where(isAnyOf(users.email, emails));
  events.stale({ users: people.map(({ id }) => id) }, 'entry', 'me');
  events.stale({ user: show.organizerId }, 'roster', 'attendees', 'floor');
}

export async function freeTables({ tx }: Transaction, entryIds: string[]): Promise<void> {
  await tx.delete(tableHolders).where(isAnyOf(tableHolders.entryId, entryIds));
}

/** Locks the organizer's show for a change to one of its entries. */
export async function lockEntry(
  transaction: Transaction,
  actor: Actor,
  { id: showId, entryId }: { id: string; entryId: string },
): Promise<{ show: ShowRow; entry: EntryRow }> {
  const show = await lockShowToChange(transaction, actor, showId);
  const [entry] = await transaction.tx
    .select()
    .from(vendorEntries)
    .where(and(eq(vendorEntries.id, entryId), eq(vendorEntries.showId, showId)));
  if (!entry) throw new Refusal('NOT_FOUND', 'That vendor is no longer on the list');
  return { show, entry };
}

/** An email that is there already takes the new name and becomes listed, unless it is approved. */
export async function listVendors(
  ctx: Context,
  actor: Actor,
  showId: string,
  rows: RosterRow[],
  replaceTables = false,
): Promise<{ vendors: RosterEntry[] }> {
  await ctx.transact(async (transaction) => {
    const show = await lockShowToChange(transaction, actor, showId);
    if (rows.length === 0) return;
    const names = new Map(rows.map(({ email, businessName }) => [email, businessName]));
    const entries = await transaction.tx
      .insert(vendorEntries)
      .select(
        sql`select gen_random_uuid(), ${showId}, email, null, name, 'listed', null
          from unnest(${listOf('text', [...names.keys()])}, ${listOf('text', [...names.values()])}) listed (email, name)`,
      )
      .onConflictDoUpdate({
        target: [vendorEntries.showId, vendorEntries.email],
        set: {
          businessName: sql`excluded.business_name`,
          status: sql`case when ${vendorEntries.status} = 'approved' then 'approved' else 'listed' end`,
        },
      })
      .returning({ id: vendorEntries.id, email: vendorEntries.email });
    const isOnTheList = and(eq(vendorEntries.showId, showId), inArray(vendorEntries.status, ['listed', 'approved']));
    if ((await transaction.tx.$count(vendorEntries, isOnTheList)) > MAX_ROSTER_ROWS) throw new Refusal('ROSTER_FULL');

    const entryIds = new Map(entries.map(({ email, id }) => [email, id]));
    const places = rows.flatMap(({ email, table: label }) => {
      const entryId = entryIds.get(email);
      return label && entryId ? [{ entryId, label }] : [];
    });
    if (replaceTables)
      await freeTables(
        transaction,
        places.map(({ entryId }) => entryId),
      );
    await assignTablesByLabel(transaction, showId, places);
    await announceEntries(transaction, show, entries);
  });
  return readRoster(ctx, actor, showId);
}

export function editVendor(
  ctx: Context,
  actor: Actor,
  target: { id: string; entryId: string },
  { email, businessName, tables }: VendorChanges,
): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const { show, entry } = await lockEntry(transaction, actor, target);
    if (email !== entry.email) {
      if (entry.userId)
        throw Refusal.field('email', 'This vendor already uses the old email. Add the new one as another vendor');
      if (await tx.$count(vendorEntries, and(eq(vendorEntries.showId, show.id), eq(vendorEntries.email, email)))) {
        throw Refusal.field('email', 'That email is already on the list');
      }
    }
    await tx.update(vendorEntries).set({ email, businessName }).where(eq(vendorEntries.id, entry.id));
    if (tables !== undefined) {
      const places = splitTables(tables).map((label) => ({ entryId: entry.id, label }));
      if (places.length > 0 && entry.status === 'denied')
        throw Refusal.field('tables', 'Approve this vendor before giving them a table');
      await freeTables(transaction, [entry.id]);
      await assignTablesByLabel(transaction, show.id, places);
    }
    await announceEntries(transaction, show, [entry, { email }]);
  });
}

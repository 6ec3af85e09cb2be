import { isExpectedVendor, splitTables, type VendorChanges } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { assignTablesByLabel, freeTablesOf } from '../domains/floor';
import { entriesChanged, findEntryNames, lockEntry, businessKey, updateEntry, type EntryRef } from '../domains/roster';
import type { EntryRow } from '../domains/roster/schema';
import { Refusal } from '../lib/refusal';
import { findWholeLabels } from './listVendors';
import { mergeListing, mergeNamesakes } from './mergeListings';

async function replaceTables(
  transaction: Transaction,
  { id: entryId, showId, status }: EntryRow,
  tables: string,
): Promise<void> {
  const labels = splitTables(tables, await findWholeLabels(transaction.tx, showId));
  if (labels.length > 0 && status === 'denied')
    throw Refusal.field('tables', 'Approve this vendor before giving them a table');
  const assignments = labels.map((label) => ({ entryId, label }));
  await freeTablesOf(transaction.tx, [entryId]);
  await assignTablesByLabel(transaction, showId, assignments);
}

/** A listing with no email may be given that of a pending request. The two then become one vendor. */
export function editVendor(ctx: Context, actor: Actor, ref: EntryRef, changes: VendorChanges): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const { show, entry } = await lockEntry(transaction, actor, ref);
    const { email = entry.email, tables, ...details } = { businessName: entry.businessName, ...changes };
    if (email !== entry.email && entry.userId)
      throw Refusal.field('email', 'This vendor already uses the old email. Add the new one as another vendor');

    const others = (await findEntryNames(tx, show.id)).filter(({ id }) => id !== entry.id);
    const request = others.find((other) => email && other.email === email);
    if (request && (entry.email || request.status !== 'pending'))
      throw Refusal.field('email', 'That email is already on the list');
    const name = businessKey(details);
    const goesByNewName = !email && (entry.email || name !== businessKey(entry));
    if (goesByNewName && others.some((other) => isExpectedVendor(other) && businessKey(other) === name))
      throw Refusal.field('businessName', 'That name is already on the list. Add an email to tell them apart');

    await updateEntry(tx, entry.id, request ? details : { ...details, email });
    if (tables !== undefined) await replaceTables(transaction, entry, tables);
    if (request?.email) {
      await updateEntry(tx, request.id, { businessName: details.businessName, status: entry.status });
      await mergeListing(transaction, show.id, entry.id, request.email);
    }
    await mergeNamesakes(transaction, show.id);
    entriesChanged(transaction, show.id, [entry, { email }]);
  });
}

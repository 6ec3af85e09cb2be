import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { DELETED_NAME } from '../auth';
import { findShow, lockShowToChange } from '../shows';
import type { ShowRow } from '../shows/schema';
import { deleteEntry, findEntriesOf, findEntry, updateEntry } from './queries/entries';
import type { EntryRow } from './schema';

/** One entry of the show `id`, as routes name it. */
export interface EntryRef {
  id: string;
  entryId: string;
}

/** Locks the organizer's show for a change to one of its entries. */
export async function lockEntry(
  transaction: Transaction,
  actor: Actor,
  { id: showId, entryId }: EntryRef,
): Promise<{ show: ShowRow; entry: EntryRow }> {
  const show = await lockShowToChange(transaction, actor, showId);
  const entry = await findEntry(transaction.tx, showId, entryId);
  if (!entry) throw new Refusal('NOT_FOUND', 'That vendor is no longer on the list');
  return { show, entry };
}

export function entriesChanged({ events }: Transaction, showId: string, entries: Pick<EntryRow, 'email'>[]): void {
  const emails = entries.flatMap(({ email }) => email ?? []);
  events.changed('vendorEntries', showId);
  events.changed('vendorEntry', emails);
}

export function markArrived(ctx: Context, actor: Actor, ref: EntryRef, arrived: boolean): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { show, entry } = await lockEntry(transaction, actor, ref);
    await updateEntry(transaction.tx, entry.id, { arrived });
    transaction.events.changed('roster', show.id);
  });
}

/**
 * For an account that is being deleted. Its tables and buylists go with the entries.
 * A denial stays, with nothing but the email, until its show ends.
 */
export async function forgetEntriesOf(transaction: Transaction, actor: Actor): Promise<void> {
  const { tx } = transaction;
  for (const entry of await findEntriesOf(tx, actor)) {
    const denialHolds = entry.status === 'denied' && (await findShow(tx, entry.showId))?.status !== 'ended';
    if (denialHolds) await updateEntry(tx, entry.id, { userId: actor.id, businessName: DELETED_NAME });
    else await deleteEntry(tx, entry.id);
    entriesChanged(transaction, entry.showId, [entry]);
    // The email will no longer lead to the account.
    transaction.events.changed('booth', actor.id);
  }
}

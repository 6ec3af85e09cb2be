import type { Actor, Context, Transaction } from '../context/context';
import { findUserIdsByEmail } from '../domains/auth';
import { freeTablesOf } from '../domains/floor';
import { postMessage } from '../domains/messages';
import { deleteEntry, entriesChanged, lockEntry, updateEntry, type EntryRef } from '../domains/roster';
import type { EntryRow } from '../domains/roster/schema';
import { findRemovedAmong, hasAttended } from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { Refusal } from '../lib/refusal';
import { endStaffPlacesOf } from './changeStaff';
import { closeVendorAttendance } from './leave';
import { mergeNamesakes } from './mergeListings';

type Decision = 'approved' | 'denied';

const NEWS: Record<Decision, string> = {
  approved: 'The organizer has approved you as a vendor.',
  denied: 'The organizer has declined your entry as a vendor.',
};

/** A denial takes the vendor out if they are in, and frees their tables. The caller holds the show's lock. */
export async function applyDecision(
  transaction: Transaction,
  show: ShowRow,
  entry: EntryRow,
  status: Decision,
): Promise<void> {
  if (status === 'denied') {
    const [userId] = entry.email ? await findUserIdsByEmail(transaction.tx, [entry.email]) : [];
    if (userId) await endStaffPlacesOf(transaction, userId, show.id);
    if (entry.userId) await closeVendorAttendance(transaction, show.id, entry.userId);
    await freeTablesOf(transaction.tx, [entry.id]);
  }
  await updateEntry(transaction.tx, entry.id, { status, requestedAt: null });
  entriesChanged(transaction, show.id, [entry]);
}

async function decide(transaction: Transaction, show: ShowRow, entry: EntryRow, status: Decision): Promise<void> {
  if (entry.status === status) return;
  await applyDecision(transaction, show, entry, status);
  if (!entry.userId) return;
  const news = { showId: show.id, kind: 'entry', title: show.name, body: NEWS[status] } as const;
  await postMessage(transaction, { user: entry.userId }, news);
}

async function requireNotRemoved({ tx }: Transaction, showId: string, email: string): Promise<void> {
  const removed = await findRemovedAmong(tx, showId, await findUserIdsByEmail(tx, [email]));
  if (removed.length === 0) return;
  throw new Refusal(
    'REMOVED_FROM_SHOW',
    'You removed this person from the show. Allow them back under Attendees first',
  );
}

/** Approval does not put the vendor at the show. Their own app joins it: they may be far away, or at another show. */
export function decideEntry(ctx: Context, actor: Actor, ref: EntryRef, status: Decision): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { show, entry } = await lockEntry(transaction, actor, ref);
    if (!entry.email) throw Refusal.field('email', "Add this vendor's email first");
    if (status === 'approved') await requireNotRemoved(transaction, show.id, entry.email);
    await decide(transaction, show, entry, status);
    await mergeNamesakes(transaction, show.id);
  });
}

/** A vendor who has been inside is denied rather than forgotten, since answers and deals carry their business name. */
export function removeVendor(ctx: Context, actor: Actor, ref: EntryRef): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { show, entry } = await lockEntry(transaction, actor, ref);
    if (entry.userId && (await hasAttended(transaction.tx, entry.userId, show.id, 'vendor'))) {
      return decide(transaction, show, entry, 'denied');
    }
    await deleteEntry(transaction.tx, entry.id);
    entriesChanged(transaction, show.id, [entry]);
  });
}

import { and, eq } from 'drizzle-orm';

import type { Actor, Context, Transaction } from '../context/context';
import { postMessage } from '../domains/messages';
import { closeVendorAttendance } from './leave';
import { attendances, type ShowRow } from '../domains/shows/schema';
import { announceEntries, freeTables, lockEntry } from '../domains/roster';
import { vendorEntries, type EntryRow } from '../domains/roster/schema';

type Decision = 'approved' | 'denied';
type Target = { id: string; entryId: string };

const NEWS: Record<Decision, string> = {
  approved: 'The organizer has approved you as a vendor.',
  denied: 'The organizer has declined your entry as a vendor.',
};

async function settle(transaction: Transaction, show: ShowRow, entry: EntryRow, status: Decision): Promise<void> {
  await transaction.tx.update(vendorEntries).set({ status, requestedAt: null }).where(eq(vendorEntries.id, entry.id));
  await announceEntries(transaction, show, [entry]);
}

/** Denies a vendor, takes them out if they are in, and frees their tables. The caller holds the show's lock. */
export async function shutOut(transaction: Transaction, show: ShowRow, entry: EntryRow): Promise<void> {
  if (entry.userId) await closeVendorAttendance(transaction, show.id, entry.userId);
  await freeTables(transaction, [entry.id]);
  await settle(transaction, show, entry, 'denied');
}

async function decide(transaction: Transaction, show: ShowRow, entry: EntryRow, status: Decision): Promise<void> {
  if (entry.status === status) return;
  await (status === 'denied' ? shutOut(transaction, show, entry) : settle(transaction, show, entry, status));
  if (!entry.userId) return;
  const news = { showId: show.id, kind: 'entry', title: show.name, body: NEWS[status] } as const;
  await postMessage(transaction, { user: entry.userId }, news);
}

/** Approval opens the door, and the vendor's own app walks through it: they may be far away, or at another show. */
export function decideEntry(ctx: Context, actor: Actor, target: Target, status: Decision): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { show, entry } = await lockEntry(transaction, actor, target);
    await decide(transaction, show, entry, status);
  });
}

/** A vendor who has been inside is denied rather than forgotten, since answers and deals carry their business name. */
export function removeVendor(ctx: Context, actor: Actor, target: Target): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { show, entry } = await lockEntry(transaction, actor, target);
    const asVendorHere = and(eq(attendances.showId, show.id), eq(attendances.role, 'vendor'));
    if (
      entry.userId &&
      (await transaction.tx.$count(attendances, and(asVendorHere, eq(attendances.userId, entry.userId))))
    ) {
      return decide(transaction, show, entry, 'denied');
    }
    await transaction.tx.delete(vendorEntries).where(eq(vendorEntries.id, entry.id));
    await announceEntries(transaction, show, [entry]);
  });
}

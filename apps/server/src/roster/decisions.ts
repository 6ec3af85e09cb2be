import { and, eq } from 'drizzle-orm';

import type { Actor, Context, Work } from '../lib/context';
import { postMessage } from '../messages/post';
import { closeVendorAttendance } from '../shows/leave';
import { attendances, type ShowRow } from '../shows/schema';
import { announceEntries, freeTables, lockEntry } from './roster';
import { vendorEntries, type EntryRow } from './schema';

type Decision = 'approved' | 'denied';
type Target = { id: string; entryId: string };

const NEWS: Record<Decision, string> = {
  approved: 'The organizer has approved you as a vendor.',
  denied: 'The organizer has declined your entry as a vendor.',
};

async function settle(work: Work, show: ShowRow, entry: EntryRow, status: Decision): Promise<void> {
  await work.tx.update(vendorEntries).set({ status, requestedAt: null }).where(eq(vendorEntries.id, entry.id));
  await announceEntries(work, show, [entry]);
}

/** Denies a vendor, takes them out if they are in, and frees their tables. The caller holds the show's lock. */
export async function shutOut(work: Work, show: ShowRow, entry: EntryRow): Promise<void> {
  if (entry.userId) await closeVendorAttendance(work, show.id, entry.userId);
  await freeTables(work, [entry.id]);
  await settle(work, show, entry, 'denied');
}

async function decide(work: Work, show: ShowRow, entry: EntryRow, status: Decision): Promise<void> {
  if (entry.status === status) return;
  await (status === 'denied' ? shutOut(work, show, entry) : settle(work, show, entry, status));
  if (!entry.userId) return;
  const news = { showId: show.id, kind: 'entry', title: show.name, body: NEWS[status] } as const;
  await postMessage(work, { user: entry.userId }, news);
}

/** Approval opens the door, and the vendor's own app walks through it: they may be far away, or at another show. */
export function decideEntry(ctx: Context, actor: Actor, target: Target, status: Decision): Promise<void> {
  return ctx.transact(async (work) => {
    const { show, entry } = await lockEntry(work, actor, target);
    await decide(work, show, entry, status);
  });
}

/** A vendor who has been inside is denied rather than forgotten, since answers and deals carry their business name. */
export function removeVendor(ctx: Context, actor: Actor, target: Target): Promise<void> {
  return ctx.transact(async (work) => {
    const { show, entry } = await lockEntry(work, actor, target);
    const asVendorHere = and(eq(attendances.showId, show.id), eq(attendances.role, 'vendor'));
    if (entry.userId && (await work.tx.$count(attendances, and(asVendorHere, eq(attendances.userId, entry.userId))))) {
      return decide(work, show, entry, 'denied');
    }
    await work.tx.delete(vendorEntries).where(eq(vendorEntries.id, entry.id));
    await announceEntries(work, show, [entry]);
  });
}

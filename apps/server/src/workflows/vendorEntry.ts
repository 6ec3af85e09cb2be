import { isListed, judgeVendorEntry, MINUTE, ROSTER_LIMITS, type Fix, type OwnEntry } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { spendAttempt } from '../db/throttle';
import { findProfile, lockPeople } from '../domains/auth';
import { findEntriesAsStaff, findOwnEntries } from '../domains/floor';
import { deleteReviewRequests, postMessage } from '../domains/messages';
import { bindEntry, countWaiting, deleteEntry, entriesChanged, updateEntry, upsertRequest } from '../domains/roster';
import type { EntryRow } from '../domains/roster/schema';
import { findRemovedAmong, holdShow, noSuchShow, organizersOf } from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { Refusal } from '../lib/refusal';

export interface EnteringVendor {
  actor: Actor;
  position?: Fix | null;
  businessName?: string | null;
  /** The stored hash that the vendor's passcode was found to fit. */
  provenHash?: string;
}

/** The organizer's inbox holds one message for a person's request, and none once `businessName` is null. */
async function requestChanged(
  transaction: Transaction,
  show: ShowRow,
  actor: Actor,
  businessName: string | null,
): Promise<void> {
  entriesChanged(transaction, show.id, [actor]);
  if (await deleteReviewRequests(transaction.tx, show.id, actor.id))
    transaction.events.changed('inbox', organizersOf(show));
  if (businessName === null) return;
  const body = `${businessName} asks to enter as a vendor. Approve or deny them in the Organizer Portal.`;
  const request = { showId: show.id, kind: 'review', title: show.name, body, fromId: actor.id } as const;
  for (const user of organizersOf(show)) await postMessage(transaction, { user }, request);
}

/** Puts the person before the organizer, once. A listed vendor keeps the listing, and the name on it. */
async function askOrganizer(
  transaction: Transaction,
  show: ShowRow,
  entry: EntryRow | undefined,
  { actor, businessName: offeredName }: EnteringVendor,
): Promise<void> {
  const { tx, now } = transaction;
  const showId = show.id;
  if (entry?.requestedAt) return;
  if ((await countWaiting(tx, showId)) >= ROSTER_LIMITS.waiting) {
    throw new Refusal('ROSTER_FULL', 'The organizer has too many requests waiting. Ask them in person');
  }
  const businessName = entry?.businessName || offeredName || (await findProfile(tx, actor.id)).displayName;
  await upsertRequest(tx, { showId, email: actor.email, userId: actor.id, businessName }, now);
  await requestChanged(transaction, show, actor, businessName);
}

/** Refuses unless the person may enter as a vendor. The caller holds the show and the person. */
export async function requireVendorEntry(
  transaction: Transaction,
  show: ShowRow,
  vendor: EnteringVendor,
  removedIds: string[],
): Promise<void> {
  const { tx, now } = transaction;
  const { actor, position, provenHash } = vendor;
  const entry = await bindEntry(tx, show.id, actor);
  const { outcome } = judgeVendorEntry({ status: entry?.status, show, position, now });
  if (outcome === 'refused') throw new Refusal('ENTRY_DENIED');
  if (removedIds.includes(actor.id)) throw new Refusal('REMOVED_FROM_SHOW');
  if (outcome === 'needsApproval') {
    await askOrganizer(transaction, show, entry, vendor);
    throw new Refusal('APPROVAL_PENDING');
  }
  if (outcome === 'needsPasscode' && provenHash !== show.vendorPasscodeHash) {
    const noPasscode = 'This show has no vendor passcode. Ask the organizer for approval';
    throw new Refusal('PASSCODE_REQUIRED', show.vendorPasscodeHash ? undefined : noPasscode);
  }
  if (entry?.requestedAt) {
    await updateEntry(tx, entry.id, { requestedAt: null });
    entriesChanged(transaction, show.id, [entry]);
  }
}

/** Each new request notifies the organizer. */
const REQUEST_CHANGES = { limit: 20, windowMs: 10 * MINUTE };

/** Works from publication on, so that a vendor can ask days before the doors open. */
async function changeOwnRequest(
  ctx: Context,
  actor: Actor,
  showId: string,
  change: (transaction: Transaction, show: ShowRow, entry: EntryRow | undefined) => Promise<void>,
): Promise<void> {
  if (!(await spendAttempt(ctx, `approval:${actor.id}`, REQUEST_CHANGES))) throw new Refusal('RATE_LIMITED');
  await ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const [show] = await holdShow(tx, showId);
    if (!show || !isListed(show, now)) throw noSuchShow();
    await lockPeople(tx, actor.id);
    await change(transaction, show, await bindEntry(tx, showId, actor));
  });
}

/** Asking again corrects the business name on a pending request, which keeps its place. */
export function requestApproval(ctx: Context, actor: Actor, showId: string, businessName: string): Promise<void> {
  return changeOwnRequest(ctx, actor, showId, async (transaction, show, entry) => {
    const { tx } = transaction;
    if (entry?.status === 'denied') throw new Refusal('ENTRY_DENIED');
    if ((await findRemovedAmong(tx, showId, [actor.id])).length > 0) throw new Refusal('REMOVED_FROM_SHOW');
    if (entry?.status === 'approved') return;
    if (entry?.status !== 'pending') return askOrganizer(transaction, show, entry, { actor, businessName });
    if (entry.businessName === businessName) return;
    await updateEntry(tx, entry.id, { businessName });
    await requestChanged(transaction, show, actor, businessName);
  });
}

export async function dropRequest(
  transaction: Transaction,
  show: ShowRow,
  entry: EntryRow | undefined,
  actor: Actor,
): Promise<void> {
  if (!entry?.requestedAt) return;
  if (entry.status === 'pending') await deleteEntry(transaction.tx, entry.id);
  else await updateEntry(transaction.tx, entry.id, { requestedAt: null });
  await requestChanged(transaction, show, actor, null);
}

export const cancelRequest = (ctx: Context, actor: Actor, showId: string): Promise<void> =>
  changeOwnRequest(ctx, actor, showId, (transaction, show, entry) => dropRequest(transaction, show, entry, actor));

/** Where a person is on a vendor's staff, that vendor's entry takes the place of their own. */
export async function listOwnEntries({ db, now }: Context, actor: Actor): Promise<OwnEntry[]> {
  const [own, asStaff] = await Promise.all([
    findOwnEntries(db, actor.email, now()),
    findEntriesAsStaff(db, actor.id, now()),
  ]);
  return [...asStaff, ...own.filter(({ showId }) => !asStaff.some((entry) => entry.showId === showId))];
}

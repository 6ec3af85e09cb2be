import { isListed, judgeVendorEntry, ROSTER_LIMITS, type OwnEntry, type Position } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { findProfile, lockPeople } from '../domains/auth';
import { findOwnEntries } from '../domains/floor';
import { postMessage } from '../domains/messages';
import { claimEntry, countWaiting, entriesChanged, updateEntry, upsertRequest } from '../domains/roster';
import type { EntryRow } from '../domains/roster/schema';
import { holdShow, noSuchShow, organizersOf } from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { Refusal } from '../lib/refusal';

export interface EnteringVendor {
  actor: Actor;
  position?: Position | null;
  businessName?: string | null;
  /** The stored hash that the vendor's passcode was found to fit. */
  provenHash?: string;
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
  const request = await upsertRequest(tx, { showId, email: actor.email, userId: actor.id, businessName }, now);
  entriesChanged(transaction, show.id, [request]);
  const body = `${businessName} asks to enter as a vendor. Approve or deny them in the Organizer Portal.`;
  for (const user of organizersOf(show))
    await postMessage(transaction, { user }, { showId, kind: 'review', title: show.name, body, fromId: actor.id });
}

/** Refuses unless the person may enter as a vendor. The caller holds the show and the person. */
export async function requireVendorEntry(
  transaction: Transaction,
  show: ShowRow,
  vendor: EnteringVendor,
): Promise<void> {
  const { tx, now } = transaction;
  const { actor, position, provenHash } = vendor;
  const entry = await claimEntry(tx, show.id, actor);
  const { outcome } = judgeVendorEntry({ status: entry?.status, show, position, now });
  if (outcome === 'refused') throw new Refusal('ENTRY_DENIED');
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

/** Works from publication on, so that a vendor can ask days before the doors open. */
export function requestApproval(ctx: Context, actor: Actor, showId: string, businessName: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const [show] = await holdShow(tx, showId);
    if (!show || !isListed(show, now)) throw noSuchShow();
    await lockPeople(tx, actor.id);
    const entry = await claimEntry(tx, showId, actor);
    if (entry?.status === 'denied') throw new Refusal('ENTRY_DENIED');
    if (entry?.status !== 'approved') await askOrganizer(transaction, show, entry, { actor, businessName });
  });
}

export const listOwnEntries = ({ db, now }: Context, actor: Actor): Promise<OwnEntry[]> =>
  findOwnEntries(db, actor.email, now());

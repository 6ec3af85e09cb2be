import { isInsideFence, isPasswordless, MINUTE, ROSTER_LIMITS, type OwnEntry, type Position } from '@card-show/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { lockPeople } from '../auth/users';
import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import { spendAttempt } from '../../db/throttle';
import type { Actor, Context, Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { orRefusal, Refusal } from '../../lib/refusal';
import { postMessage } from '../messages/post';
import { isPasscode } from '../shows/passcode';
import { shows, type ShowRow } from '../shows/schema';
import { isListedAt, noSuchShow } from '../shows/shows';
import { announceEntries, standingColumns } from './roster';
import { vendorEntries, type EntryRow } from './schema';

export const WRONG_PASSCODES = { limit: 10, windowMs: 10 * MINUTE };

const { placeholder } = sql;

export interface VendorAtDoor {
  actor: Actor;
  position?: Position | null;
  businessName?: string | null;
  /** The stored hash that the vendor's passcode was found to fit. */
  provenHash?: string;
}

/** Counts the guess before checking it, so that a burst gets no more tries than a slow series. A right one is given back. */
export async function provePasscode(ctx: Context, guesser: string, passcode: string, hash: string): Promise<void> {
  const key = `passcode:${guesser}`;
  if (!(await spendAttempt(ctx, key, WRONG_PASSCODES))) {
    throw new Refusal('RATE_LIMITED', 'Too many wrong passcodes. Try again in 10 minutes, or request approval');
  }
  if (!(await isPasscode(passcode, hash))) {
    const message = "That passcode isn't right. Check it with the organizer";
    throw new Refusal('PASSCODE_REQUIRED', message, { passcode: message });
  }
  await spendAttempt(ctx, key, WRONG_PASSCODES, -1);
}

const claim = oncePer((db: Db) =>
  db
    .update(vendorEntries)
    .set({ userId: sql`${placeholder('userId')}` })
    .where(and(eq(vendorEntries.showId, placeholder('showId')), eq(vendorEntries.email, placeholder('email'))))
    .returning()
    .prepare('claim_entry'),
);

/** The entry for this person's email, which from now on belongs to their account. */
async function claimEntry(
  { tx }: Transaction,
  { id: userId, email }: Actor,
  showId: string,
): Promise<EntryRow | undefined> {
  return (await claim(tx).execute({ userId, showId, email }))[0];
}

/** Puts the person before the organizer, once. A listed vendor keeps the listing, and the name on it. */
async function queueForApproval(
  transaction: Transaction,
  actor: Actor,
  show: ShowRow,
  entry: EntryRow | undefined,
  offeredName: string | null | undefined,
): Promise<void> {
  const { tx, now } = transaction;
  const showId = show.id;
  if (entry?.requestedAt) return;
  const waiting = and(eq(vendorEntries.showId, showId), isNotNull(vendorEntries.requestedAt));
  if ((await tx.$count(vendorEntries, waiting)) >= ROSTER_LIMITS.waiting) {
    throw new Refusal('ROSTER_FULL', 'The organizer has too many requests waiting. Ask them in person');
  }
  const businessName =
    entry?.businessName || offeredName || only(await tx.select().from(users).where(eq(users.id, actor.id))).displayName;
  const queued = await tx
    .insert(vendorEntries)
    .values({ showId, email: actor.email, userId: actor.id, businessName, status: 'pending', requestedAt: now })
    .onConflictDoUpdate({ target: [vendorEntries.showId, vendorEntries.email], set: { requestedAt: now } })
    .returning();
  await announceEntries(transaction, show, queued);
  const body = `${businessName} asks to enter as a vendor. Approve or deny them in the Organizer Portal.`;
  await postMessage(
    transaction,
    { user: show.organizerId },
    { showId, kind: 'review', title: show.name, body, fromId: actor.id },
  );
}

/** Why the person may not enter as a vendor, or null if they may. */
async function checkVendorIn(
  transaction: Transaction,
  show: ShowRow,
  { actor, position, businessName, provenHash }: VendorAtDoor,
): Promise<Refusal | null> {
  const entry = await claimEntry(transaction, actor, show.id);
  if (!entry || entry.status === 'pending') {
    await queueForApproval(transaction, actor, show, entry, businessName);
    return new Refusal('APPROVAL_PENDING');
  }
  if (entry.status === 'denied') return new Refusal('ENTRY_DENIED');
  if (entry.status === 'approved') return null;

  const isAtTheDoor = isPasswordless(show, transaction.now) && !!position && isInsideFence(position, show);
  if (!isAtTheDoor && provenHash !== show.vendorPasscodeHash) {
    const noPasscode = 'This show has no vendor passcode. Ask the organizer for approval';
    return new Refusal('PASSCODE_REQUIRED', show.vendorPasscodeHash ? undefined : noPasscode);
  }
  if (entry.requestedAt) {
    await transaction.tx.update(vendorEntries).set({ requestedAt: null }).where(eq(vendorEntries.id, entry.id));
    transaction.events.stale({ user: actor.id }, 'entry');
  }
  return null;
}

/** A refusal or null for each vendor, in order. The caller holds the show and the people. */
export async function checkVendorsIn(
  transaction: Transaction,
  show: ShowRow,
  vendors: VendorAtDoor[],
): Promise<(Refusal | null)[]> {
  const refusals: (Refusal | null)[] = [];
  for (const vendor of vendors) refusals.push(await orRefusal(() => checkVendorIn(transaction, show, vendor)));
  return refusals;
}

/** Works from publication on, so that a vendor can ask days before the doors open. */
export function requestApproval(ctx: Context, actor: Actor, showId: string, businessName: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const [show] = await transaction.tx
      .select()
      .from(shows)
      .where(and(eq(shows.id, showId), isListedAt(transaction.now)))
      .for('share');
    if (!show) throw noSuchShow();
    await lockPeople(transaction.tx, actor.id);
    const entry = await claimEntry(transaction, actor, showId);
    if (entry?.status === 'denied') throw new Refusal('ENTRY_DENIED');
    if (entry?.status !== 'approved') await queueForApproval(transaction, actor, show, entry, businessName);
  });
}

const findOwnEntries = sharedLookup(
  (db) =>
    db
      .select({ ...standingColumns, showId: vendorEntries.showId, email: vendorEntries.email })
      .from(vendorEntries)
      .innerJoin(shows, eq(shows.id, vendorEntries.showId))
      .where(and(isAnyOf(vendorEntries.email, placeholder('keys')), isListedAt(placeholder('now'))))
      .orderBy(shows.startsAt)
      .prepare('own_entries'),
  (row) => row.email,
);

export const listOwnEntries = ({ db, now }: Context, actor: Actor): Promise<OwnEntry[]> =>
  findOwnEntries(db, actor.email, { now: now() });

import type { ShowRole } from '@card-show/core';
import { and, eq, type SQL } from 'drizzle-orm';

import { lockPeople } from '../domains/auth';
import { isAnyOf, only } from '../db/columns';
import type { Actor, Context, Transaction } from '../context/context';
import { closePingsAt } from '../domains/pings';
import { hasLiveStatus, pings } from '../domains/pings/schema';
import { holdShow, isAttending, readRoomMembership } from '../domains/shows';
import { inCrowds } from '../context/crowds';
import { attendances, shows } from '../domains/shows/schema';

/** Only the organizer hears of each arrival and departure: a whole hall refetching on each would swamp the server. */
export function tellOrganizer({ events }: Transaction, organizerId: string, roles: ShowRole[]): void {
  if (roles.includes('vendor')) events.stale({ user: organizerId }, 'attendees', 'roster');
  else events.stale({ user: organizerId }, 'attendees');
}

/** Returns the people whose attendance it closed. */
async function close(transaction: Transaction, showId: string, where?: SQL): Promise<string[]> {
  const { tx, now } = transaction;
  const closed = await tx
    .update(attendances)
    .set({ leftAt: now })
    .where(and(eq(attendances.showId, showId), isAttending, where))
    .returning({ userId: attendances.userId, role: attendances.role });
  if (closed.length === 0) return [];
  const show = only(await tx.select({ organizerId: shows.organizerId }).from(shows).where(eq(shows.id, showId)));
  tellOrganizer(
    transaction,
    show.organizerId,
    closed.map(({ role }) => role),
  );
  return [...new Set(closed.map(({ userId }) => userId))];
}

/** Takes these people out of a show in both roles, and closes their pings. */
export async function closeAttendance(transaction: Transaction, showId: string, ...userIds: string[]): Promise<void> {
  await lockPeople(transaction.tx, ...userIds);
  const people = await close(transaction, showId, isAnyOf(attendances.userId, userIds));
  if (people.length === 0) return;
  transaction.events.seat(people, null);
  const asking = await transaction.tx
    .selectDistinct({ id: pings.collectorId })
    .from(pings)
    .where(and(isAnyOf(pings.collectorId, people), hasLiveStatus));
  for (const { id } of asking) await closePingsAt(transaction, showId, id);
}

export async function emptyHall(transaction: Transaction, showId: string): Promise<void> {
  const people = await close(transaction, showId);
  if (people.length === 0) return;
  transaction.events.seat(people, null);
  await closePingsAt(transaction, showId);
}

/** Ends a person's attendance as a vendor. If they also attend as a collector, that goes on. */
export async function closeVendorAttendance(transaction: Transaction, showId: string, userId: string): Promise<void> {
  await lockPeople(transaction.tx, userId);
  const people = await close(transaction, showId, and(eq(attendances.userId, userId), eq(attendances.role, 'vendor')));
  if (people.length === 0) return;
  const seat = await readRoomMembership(transaction.tx, userId);
  transaction.events.seat(people, seat);
  if (!seat) await closePingsAt(transaction, showId, userId);
}

const leaveTogether = inCrowds<string, null>(async (transaction, showId, userIds) => {
  // The show's end closes the same rows, in another order.
  await holdShow(transaction.tx, showId);
  await closeAttendance(transaction, showId, ...userIds);
  return userIds.map(() => null);
});

export async function leaveShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  await leaveTogether(ctx, showId, actor.id);
}

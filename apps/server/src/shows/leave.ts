import type { ShowRole } from '@card-show/core';
import { and, eq, type SQL } from 'drizzle-orm';

import { lockPeople } from '../auth/users';
import { isAnyOf, only } from '../db/columns';
import type { Actor, Context, Work } from '../lib/context';
import { closePingsAt } from '../pings/close';
import { hasLiveStatus, pings } from '../pings/schema';
import { isAttending, readSeat } from './attendance';
import { inCrowds } from '../lib/crowds';
import { attendances, shows } from './schema';
import { holdShow } from './shows';

/** Only the organizer hears of each arrival and departure: a whole hall refetching on each would swamp the server. */
export function tellOrganizer({ events }: Work, organizerId: string, roles: ShowRole[]): void {
  if (roles.includes('vendor')) events.stale({ user: organizerId }, 'attendees', 'roster');
  else events.stale({ user: organizerId }, 'attendees');
}

/** Returns the people whose attendance it closed. */
async function close(work: Work, showId: string, where?: SQL): Promise<string[]> {
  const { tx, now } = work;
  const closed = await tx
    .update(attendances)
    .set({ leftAt: now })
    .where(and(eq(attendances.showId, showId), isAttending, where))
    .returning({ userId: attendances.userId, role: attendances.role });
  if (closed.length === 0) return [];
  const show = only(await tx.select({ organizerId: shows.organizerId }).from(shows).where(eq(shows.id, showId)));
  tellOrganizer(
    work,
    show.organizerId,
    closed.map(({ role }) => role),
  );
  return [...new Set(closed.map(({ userId }) => userId))];
}

/** Takes these people out of a show in both roles, and closes their pings. */
export async function closeAttendance(work: Work, showId: string, ...userIds: string[]): Promise<void> {
  await lockPeople(work.tx, ...userIds);
  const people = await close(work, showId, isAnyOf(attendances.userId, userIds));
  if (people.length === 0) return;
  work.events.seat(people, null);
  const asking = await work.tx
    .selectDistinct({ id: pings.collectorId })
    .from(pings)
    .where(and(isAnyOf(pings.collectorId, people), hasLiveStatus));
  for (const { id } of asking) await closePingsAt(work, showId, id);
}

export async function emptyHall(work: Work, showId: string): Promise<void> {
  const people = await close(work, showId);
  if (people.length === 0) return;
  work.events.seat(people, null);
  await closePingsAt(work, showId);
}

/** Ends a person's attendance as a vendor. If they also attend as a collector, that goes on. */
export async function closeVendorAttendance(work: Work, showId: string, userId: string): Promise<void> {
  await lockPeople(work.tx, userId);
  const people = await close(work, showId, and(eq(attendances.userId, userId), eq(attendances.role, 'vendor')));
  if (people.length === 0) return;
  const seat = await readSeat(work.tx, userId);
  work.events.seat(people, seat);
  if (!seat) await closePingsAt(work, showId, userId);
}

const leaveTogether = inCrowds<string, null>(async (work, showId, userIds) => {
  // The show's end closes the same rows, in another order.
  await holdShow(work.tx, showId);
  await closeAttendance(work, showId, ...userIds);
  return userIds.map(() => null);
});

export async function leaveShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  await leaveTogether(ctx, showId, actor.id);
}

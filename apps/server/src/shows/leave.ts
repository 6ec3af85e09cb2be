import type { ShowRole } from '@card-show/core';
import { and, eq, type SQL } from 'drizzle-orm';

import { lockPeople } from '../auth/users';
import { only } from '../db/columns';
import type { Actor, Context, Work } from '../lib/context';
import { closePingsAt } from '../pings/close';
import { isAttending, readSeat } from './attendance';
import { attendances, shows } from './schema';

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

/** Takes one person out of a show in both roles, or everyone if none is named, and closes their pings. */
export async function closeAttendance(work: Work, showId: string, userId?: string): Promise<void> {
  if (userId) await lockPeople(work.tx, userId);
  const people = await close(work, showId, userId ? eq(attendances.userId, userId) : undefined);
  if (people.length === 0) return;
  work.events.seat(people, null);
  await closePingsAt(work, showId, userId);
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

export function leaveShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact((work) => closeAttendance(work, showId, actor.id));
}

import { and, eq } from 'drizzle-orm';

import { lockPeople } from '../auth/users';
import type { Actor, Context, Work } from '../lib/context';
import { closePingsAt } from '../pings/close';
import { isAttending } from './attendance';
import { attendances } from './schema';

/** Takes one person out of a show in both roles, or everyone if none is named, and closes their pings. */
export async function closeAttendance(work: Work, showId: string, userId?: string): Promise<void> {
  if (userId) await lockPeople(work.tx, userId);
  const closed = await work.tx
    .update(attendances)
    .set({ leftAt: work.now })
    .where(and(eq(attendances.showId, showId), userId ? eq(attendances.userId, userId) : undefined, isAttending))
    .returning({ userId: attendances.userId });
  if (closed.length === 0) return;
  work.events.seat([...new Set(closed.map((row) => row.userId))], null);
  await closePingsAt(work, showId, userId);
}

export function leaveShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact((work) => closeAttendance(work, showId, actor.id));
}

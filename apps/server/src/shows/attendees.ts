import type { attendeeRoutes, RouteReply, ShowRole } from '@card-show/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import { users } from '../auth/schema';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { postMessage } from '../messages/post';
import { shutOut } from '../roster/decisions';
import { vendorEntries } from '../roster/schema';
import { isAttending } from './attendance';
import { closeAttendance } from './leave';
import { attendances, removals } from './schema';
import { lockShowToChange, requireOwnShow } from './shows';

export async function countHeads(
  { db }: Context,
  actor: Actor,
  showId: string,
): Promise<RouteReply<typeof attendeeRoutes.count>> {
  await requireOwnShow(db, actor, showId);
  const attending = (role: ShowRole): PromiseLike<number> =>
    db.$count(attendances, and(eq(attendances.showId, showId), eq(attendances.role, role), isAttending));
  return {
    vendors: await attending('vendor'),
    collectors: await attending('collector'),
    waiting: await db.$count(
      vendorEntries,
      and(eq(vendorEntries.showId, showId), isNotNull(vendorEntries.requestedAt)),
    ),
  };
}

/** Closes both roles and bars both ways back in. It also works on someone who has just slipped out. */
export function removeAttendee(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (work) => {
    const { tx, events } = work;
    const show = await lockShowToChange(work, actor, showId);
    if (userId === actor.id) throw new Refusal('INVALID_INPUT', 'To go yourself, use Leave');
    if (!(await tx.$count(attendances, and(eq(attendances.userId, userId), eq(attendances.showId, showId))))) {
      throw new Refusal('NOT_FOUND', 'That person has not been at this show');
    }
    const barred = await tx.insert(removals).values({ showId, userId }).onConflictDoNothing().returning();
    await closeAttendance(work, showId, userId);
    // By email, since a listing gets its account only when the vendor first tries to enter.
    const [listed] = await tx
      .select({ entry: vendorEntries })
      .from(vendorEntries)
      .innerJoin(users, eq(users.email, vendorEntries.email))
      .where(and(eq(vendorEntries.showId, showId), eq(users.id, userId)));
    if (listed) await shutOut(work, show, listed.entry);
    events.stale({ user: actor.id }, 'attendees');
    if (barred.length === 0) return;
    const body = 'The organizer has removed you from this show.';
    await postMessage(work, { user: userId }, { showId, kind: 'platform', title: show.name, body });
  });
}

export function readmitAttendee(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (work) => {
    await lockShowToChange(work, actor, showId);
    await work.tx.delete(removals).where(and(eq(removals.showId, showId), eq(removals.userId, userId)));
    work.events.stale({ user: actor.id }, 'attendees');
  });
}

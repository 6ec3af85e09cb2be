import type { attendeeRoutes, RouteReply, ShowRole } from '@card-show/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import { users } from '../domains/auth/schema';
import type { Actor, Context } from '../context/context';
import { Refusal } from '../lib/refusal';
import { postMessage } from '../domains/messages';
import { shutOut } from './decideOnVendor';
import { vendorEntries } from '../domains/roster/schema';
import { isAttending, lockShowToChange, requireOwnShow } from '../domains/shows';
import { closeAttendance } from './leave';
import { attendances, removals } from '../domains/shows/schema';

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
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    const show = await lockShowToChange(transaction, actor, showId);
    if (userId === actor.id) throw new Refusal('INVALID_INPUT', 'To go yourself, use Leave');
    if (!(await tx.$count(attendances, and(eq(attendances.userId, userId), eq(attendances.showId, showId))))) {
      throw new Refusal('NOT_FOUND', 'That person has not been at this show');
    }
    const barred = await tx.insert(removals).values({ showId, userId }).onConflictDoNothing().returning();
    await closeAttendance(transaction, showId, userId);
    // By email, since a listing gets its account only when the vendor first tries to enter.
    const [listed] = await tx
      .select({ entry: vendorEntries })
      .from(vendorEntries)
      .innerJoin(users, eq(users.email, vendorEntries.email))
      .where(and(eq(vendorEntries.showId, showId), eq(users.id, userId)));
    if (listed) await shutOut(transaction, show, listed.entry);
    events.stale({ user: actor.id }, 'attendees');
    if (barred.length === 0) return;
    const body = 'The organizer has removed you from this show.';
    await postMessage(transaction, { user: userId }, { showId, kind: 'platform', title: show.name, body });
  });
}

export function readmitAttendee(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    await lockShowToChange(transaction, actor, showId);
    await transaction.tx.delete(removals).where(and(eq(removals.showId, showId), eq(removals.userId, userId)));
    transaction.events.stale({ user: actor.id }, 'attendees');
  });
}

import { and, eq, isNotNull, ne, or } from 'drizzle-orm';

import { onMyWays } from '../domains/buylists/schema';
import { describedCards } from '../domains/search/schema';
import { accessRequests, submissions } from '../domains/content/schema';
import { forgetStockOf } from '../domains/inventory';
import type { Actor, Context, Transaction } from '../context/context';
import { messageReads, messages } from '../domains/messages/schema';
import { pings } from '../domains/pings/schema';
import { raffleEntries } from '../domains/raffles/schema';
import { vendorEntries } from '../domains/roster/schema';
import { currentAttendance } from '../domains/shows';
import { finishShow } from './endShow';
import { closeAttendance } from './leave';
import { removals, shows } from '../domains/shows/schema';
import { sessions, signInCodes, users } from '../domains/auth/schema';
import { lockPeople } from '../domains/auth';

export const DELETED_NAME = 'Former member';

/** A show that nobody can run would strand the people at it, so it ends with its organizer's account. */
async function endOwnShows(transaction: Transaction, organizerId: string): Promise<void> {
  const running = await transaction.tx
    .select({ id: shows.id })
    .from(shows)
    .where(and(eq(shows.organizerId, organizerId), ne(shows.status, 'ended')))
    .orderBy(shows.id);
  for (const { id } of running) await finishShow(transaction, id, transaction.now);
}

/** Their tables and buylists go with the entries. */
async function leaveRosters({ tx, events }: Transaction, { id, email }: Actor): Promise<void> {
  const isTheirs = or(eq(vendorEntries.email, email), eq(vendorEntries.userId, id));
  const organizers = await tx
    .select({ id: shows.organizerId })
    .from(vendorEntries)
    .innerJoin(shows, eq(shows.id, vendorEntries.showId))
    .where(isTheirs);
  await tx.delete(vendorEntries).where(isTheirs);
  events.stale({ users: organizers.map((organizer) => organizer.id) }, 'roster', 'floor');
}

async function eraseBelongings(transaction: Transaction, { id, email }: Actor): Promise<void> {
  const { tx } = transaction;
  await forgetStockOf(tx, id);
  // An organizer's announcements stay with those who got them. They carry the show's name, not a person's.
  const namesThem = and(eq(messages.fromId, id), ne(messages.kind, 'organizer'));
  await tx.delete(messages).where(or(eq(messages.toId, id), namesThem));
  for (const table of [messageReads, raffleEntries, submissions, accessRequests, describedCards, removals])
    await tx.delete(table).where(eq(table.userId, id));
  await tx.delete(onMyWays).where(eq(onMyWays.collectorId, id));
  await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  await tx
    .update(pings)
    .set({ note: null })
    .where(and(eq(pings.collectorId, id), isNotNull(pings.note)));
}

/**
 * Erases all that identifies a person. A nameless row stays, with the pings, answers and ratings that other
 * people's deals and XP rest on. The same email can then start a new account, which inherits nothing.
 */
export function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    await endOwnShows(transaction, actor.id);
    await lockPeople(tx, actor.id);

    const ended = await tx.delete(sessions).where(eq(sessions.userId, actor.id)).returning({ id: sessions.id });
    events.disconnect(ended.map(({ id }) => id));
    const at = await currentAttendance(tx, actor.id);
    if (at) await closeAttendance(transaction, at.showId, actor.id);
    await leaveRosters(transaction, actor);
    await eraseBelongings(transaction, actor);
    await tx.update(users).set({ email: null, displayName: DELETED_NAME, roles: [] }).where(eq(users.id, actor.id));
  });
}

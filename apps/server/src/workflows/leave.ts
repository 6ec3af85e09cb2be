import type { Actor, Context, Transaction } from '../context/context';
import { lockPeople } from '../domains/auth';
import { callOffOnMyWays } from '../domains/buylists';
import { closePingsAt, closePingsOf, correctOffers, dropClaimsOf } from '../domains/pings';
import { attendanceChanged, holdShow, markLeft, readRoomMembership, type Leavers } from '../domains/shows';
import type { AttendanceRole } from '../domains/shows/schema';
import { findStaffAt, teamsChanged } from '../domains/staff';
import { batched } from '../lib/batched';
import { tellStaff } from './tellStaff';

export interface PersonAtShow {
  actor: Actor;
  showId: string;
}

/**
 * A crowd comes and goes at once, so those who are waiting at one show share a commit. Each is judged alone, and may
 * be there twice. The batch is small enough that a ping does not wait long behind it on the embedded database.
 */
export const CROWD_AT_A_SHOW = { maxSize: 50, groupBy: ({ showId }: PersonAtShow): string => showId };

/** Every attendance closes here. Returns the people whose attendance it closed. */
async function close(transaction: Transaction, showId: string, leavers: Leavers): Promise<string[]> {
  const { tx, now } = transaction;
  const closed = await markLeft(tx, showId, leavers, now);
  if (closed.length === 0) return [];
  const roles = closed.map(({ role }) => role);
  attendanceChanged(transaction, showId, roles);
  teamsChanged(
    transaction,
    showId,
    closed.flatMap(({ staffOf }) => staffOf ?? []),
  );
  return [...new Set(closed.map(({ userId }) => userId))];
}

/** If the person also attends as a collector, that goes on. Returns whether they were there in that role. */
async function closeRole(
  transaction: Transaction,
  showId: string,
  userId: string,
  role: AttendanceRole,
): Promise<boolean> {
  await lockPeople(transaction.tx, userId);
  const people = await close(transaction, showId, { userIds: [userId], role });
  if (people.length === 0) return false;
  const membership = await readRoomMembership(transaction.tx, userId);
  transaction.events.setRooms(people, membership);
  if (!membership) {
    await dropClaimsOf(transaction, showId, people);
    await closePingsOf(transaction, showId, people);
  }
  return true;
}

export async function closeStaffAttendance(transaction: Transaction, showId: string, userId: string): Promise<void> {
  await closeRole(transaction, showId, userId, 'staff');
}

/** Nobody is left walking to, or working at, the table of a vendor who has gone. */
async function closeTables(transaction: Transaction, showId: string, userIds: string[]): Promise<void> {
  await correctOffers(transaction, userIds);
  await callOffOnMyWays(transaction, showId, userIds);
  for (const { vendorId, member } of await findStaffAt(transaction.tx, showId, userIds)) {
    if (!member.present) continue;
    await closeStaffAttendance(transaction, showId, member.id);
    const news = 'Your vendor has left the show, so the table is closed until they are back.';
    await tellStaff(transaction, { showId, vendorId, userId: member.id }, news);
  }
}

/** Takes these people out of a show in both roles, with their pings and offers. */
export async function closeAttendance(transaction: Transaction, showId: string, ...userIds: string[]): Promise<void> {
  await dropClaimsOf(transaction, showId, userIds);
  const people = await close(transaction, showId, { userIds });
  if (people.length === 0) return;
  transaction.events.setRooms(people, null);
  await closePingsOf(transaction, showId, people);
  await closeTables(transaction, showId, people);
}

export async function closeAllAttendances(transaction: Transaction, showId: string): Promise<void> {
  const people = await close(transaction, showId, {});
  if (people.length === 0) return;
  transaction.events.setRooms(people, null);
  await closePingsAt(transaction, showId);
}

/** Ends a person's attendance as a vendor. If they also attend as a collector, that goes on. */
export async function closeVendorAttendance(transaction: Transaction, showId: string, userId: string): Promise<void> {
  if (await closeRole(transaction, showId, userId, 'vendor')) await closeTables(transaction, showId, [userId]);
}

const leaveTogether = batched<Context, PersonAtShow, null>(CROWD_AT_A_SHOW, (ctx, people) =>
  ctx.transact(async (transaction) => {
    const [{ showId }] = people;
    // The show's end closes the same rows, in another order.
    await holdShow(transaction.tx, showId);
    await closeAttendance(transaction, showId, ...people.map(({ actor }) => actor.id));
    return people.map(() => null);
  }),
);

export async function leaveShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  await leaveTogether(ctx, { showId, actor });
}

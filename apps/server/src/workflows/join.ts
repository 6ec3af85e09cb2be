import { isOpenTo, type CommandPayload, type ShowRole } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { grantRole, lockPeople } from '../domains/auth';
import { recordArrivals } from '../domains/roster';
import { answerOpenPings } from '../domains/pings';
import {
  attendanceChanged,
  currentAttendance,
  findRemovedAmong,
  findStaffPlaces,
  holdShow,
  insertAttendances,
  provePasscode,
} from '../domains/shows';
import type { ShowRow, StaffPlace } from '../domains/shows/schema';
import { findStaffAt, teamsChanged } from '../domains/staff';
import { awardAttendance } from '../domains/xp';
import { batched } from '../lib/batched';
import { orRefusal, Refusal } from '../lib/refusal';
import { requireShowWithCode } from './findShowByCode';
import { closeAttendance, CROWD_AT_A_SHOW, type PersonAtShow } from './leave';
import { tellStaff } from './tellStaff';
import { requireVendorEntry, type EnteringVendor } from './vendorEntry';

/** Locks these people. Until the commit, the show cannot end and its organizer cannot deny or remove anyone. */
async function holdOpenShow({ tx, now }: Transaction, showId: string, role: ShowRole, ids: string[]): Promise<ShowRow> {
  const [show] = await holdShow(tx, showId);
  if (!show || !isOpenTo(role, show, now)) throw new Refusal('NO_LIVE_SHOW');
  await lockPeople(tx, ...ids);
  return show;
}

/** Puts people who have been let in at the show, and out of any other. Returns those who are new to it in this role. */
async function openAttendances(
  transaction: Transaction,
  userIds: string[],
  show: ShowRow,
  role: ShowRole,
  staffOf?: string,
): Promise<string[]> {
  const { tx, now, events } = transaction;
  const showId = show.id;
  const people = await Promise.all(
    [...new Set(userIds)].map(async (id) => ({ id, at: await currentAttendance(tx, id) })),
  );
  const arrived: string[] = [];
  for (const { id, at } of people) {
    const here = at?.showId === showId ? at : undefined;
    const roles = here?.roles ?? [];
    if (roles.includes(role)) continue;
    if (at && at.showId !== showId) await closeAttendance(transaction, at.showId, id);
    events.setRooms([id], { showId, vendor: [...roles, role].includes('vendor'), staffOf: staffOf ?? here?.staffOf });
    arrived.push(id);
  }
  if (arrived.length === 0) return arrived;
  const attendance = { showId, role: staffOf ? 'staff' : role, staffOf, joinedAt: now } as const;
  await insertAttendances(
    tx,
    arrived.map((userId) => ({ ...attendance, userId })),
  );
  attendanceChanged(transaction, show.id, [attendance.role]);
  return arrived;
}

/** Staff need no listing, passcode or position, only a vendor who is in. */
async function admitStaff(transaction: Transaction, show: ShowRow, { userId, vendorId }: StaffPlace): Promise<void> {
  await lockPeople(transaction.tx, vendorId);
  const vendor = await currentAttendance(transaction.tx, vendorId);
  if (vendor?.showId !== show.id || !vendor.roles.includes('vendor') || vendor.staffOf)
    throw new Refusal('TABLE_CLOSED');
  await openAttendances(transaction, [userId], show, 'vendor', vendorId);
  teamsChanged(transaction, show.id, [vendorId]);
}

async function callBackStaff(transaction: Transaction, showId: string, vendorIds: string[]): Promise<void> {
  for (const { vendorId, member } of await findStaffAt(transaction.tx, showId, vendorIds))
    await tellStaff(
      transaction,
      { showId, vendorId, userId: member.id },
      'The table is open again. Enter the show to get its pings.',
    );
}

const admitCollector = batched<Context, PersonAtShow, null>(CROWD_AT_A_SHOW, (ctx, people) =>
  ctx.transact(async (transaction) => {
    const ids = people.map(({ actor }) => actor.id);
    const show = await holdOpenShow(transaction, people[0].showId, 'collector', ids);
    const removed = await findRemovedAmong(transaction.tx, show.id, ids);
    const welcome = ids.filter((id) => !removed.includes(id));
    const arrived = await openAttendances(transaction, welcome, show, 'collector');
    await Promise.all(arrived.map((id) => awardAttendance(transaction, id, show.id)));
    return ids.map((id) => (removed.includes(id) ? new Refusal('REMOVED_FROM_SHOW') : null));
  }),
);

/** A vendor who is refused may have been put before the organizer, which commits all the same. */
const admitVendor = batched<Context, PersonAtShow & EnteringVendor, null>(CROWD_AT_A_SHOW, (ctx, vendors) =>
  ctx.transact(async (transaction) => {
    const ids = vendors.map(({ actor }) => actor.id);
    const show = await holdOpenShow(transaction, vendors[0].showId, 'vendor', ids);
    const removed = await findRemovedAmong(transaction.tx, show.id, ids);
    const refusals: (Refusal | null)[] = [];
    const places = (await findStaffPlaces(transaction.tx, ids)).filter(({ showId }) => showId === show.id);
    const placeOf = (id: string): StaffPlace | undefined => places.find(({ userId }) => userId === id);
    for (const vendor of vendors) {
      const place = placeOf(vendor.actor.id);
      const enter = (): Promise<void> =>
        place ? admitStaff(transaction, show, place) : requireVendorEntry(transaction, show, vendor, removed);
      refusals.push((await orRefusal(enter)) ?? null);
    }
    const welcome = ids.filter((id, at) => !refusals[at] && !placeOf(id));
    const arrived = await openAttendances(transaction, welcome, show, 'vendor');
    if (arrived.length === 0) return refusals;
    await Promise.all([grantRole(transaction, arrived, 'vendor'), recordArrivals(transaction.tx, show.id, arrived)]);
    await callBackStaff(transaction, show.id, arrived);
    answerOpenPings(transaction, arrived);
    return refusals;
  }),
);

export async function joinShow(
  ctx: Context,
  actor: Actor,
  { code, role, passcode, ...offered }: CommandPayload<'show:join'>,
): Promise<{ showId: string }> {
  const { id: showId, vendorPasscodeHash: hash } = (await requireShowWithCode(ctx, actor, code)).show;
  const at = await currentAttendance(ctx.db, actor.id);
  if (at?.showId === showId && at.roles.includes(role)) return { showId };

  if (role === 'collector') {
    await admitCollector(ctx, { showId, actor });
    return { showId };
  }
  const refusal = await orRefusal(() => admitVendor(ctx, { showId, actor, ...offered }));
  if (!refusal) return { showId };
  if (refusal.code !== 'PASSCODE_REQUIRED' || !passcode || !hash) throw refusal;
  // The slow hash is worked out only when it matters, and outside a transaction.
  await provePasscode(ctx, { showId, userId: actor.id, passcode, hash });
  await admitVendor(ctx, { showId, actor, ...offered, provenHash: hash });
  return { showId };
}

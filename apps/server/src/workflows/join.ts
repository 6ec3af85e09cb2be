import { isOpenTo, type CommandPayload, type ShowRole } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { grantRole, lockPeople } from '../domains/auth';
import { recordArrivals } from '../domains/roster';
import { answerOpenPings } from '../domains/pings';
import {
  attendanceChanged,
  currentAttendance,
  findRemovedAmong,
  holdShow,
  insertAttendances,
  provePasscode,
} from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { awardAttendance } from '../domains/xp';
import { batched } from '../lib/batched';
import { orRefusal, Refusal } from '../lib/refusal';
import { requireShowWithCode } from './findShowByCode';
import { closeAttendance, CROWD_AT_A_SHOW, type PersonAtShow } from './leave';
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
): Promise<string[]> {
  const { tx, now, events } = transaction;
  const showId = show.id;
  const people = await Promise.all(
    [...new Set(userIds)].map(async (id) => ({ id, at: await currentAttendance(tx, id) })),
  );
  const arrived: string[] = [];
  for (const { id, at } of people) {
    const roles = at?.showId === showId ? at.roles : [];
    if (roles.includes(role)) continue;
    if (at && at.showId !== showId) await closeAttendance(transaction, at.showId, id);
    events.setRooms([id], { showId, vendor: [...roles, role].includes('vendor') });
    arrived.push(id);
  }
  if (arrived.length === 0) return arrived;
  const rows = arrived.map((userId) => ({ userId, showId, role, joinedAt: now }));
  await insertAttendances(tx, rows);
  attendanceChanged(transaction, show.id, [role]);
  return arrived;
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
    for (const vendor of vendors)
      refusals.push((await orRefusal(() => requireVendorEntry(transaction, show, vendor, removed))) ?? null);
    const welcome = ids.filter((_, at) => !refusals[at]);
    const arrived = await openAttendances(transaction, welcome, show, 'vendor');
    if (arrived.length === 0) return refusals;
    await Promise.all([grantRole(transaction, arrived, 'vendor'), recordArrivals(transaction.tx, show.id, arrived)]);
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

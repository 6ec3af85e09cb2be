import { isOpenTo, type CommandPayload, type ShowRole } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { grantRole, lockPeople } from '../domains/auth';
import { isAnyOf, listOf, only } from '../db/columns';
import type { Db } from '../db/database';
import type { Actor, Context, Transaction } from '../context/context';
import { oncePer } from '../lib/oncePer';
import { orRefusal, Refusal } from '../lib/refusal';
import { checkVendorsIn, provePasscode, type VendorAtDoor } from '../domains/roster';
import { awardAttendance } from '../domains/xp';
import { currentAttendance, holdShow, requireShowWithCode } from '../domains/shows';
import { inCrowds } from '../context/crowds';
import { closeAttendance, tellOrganizer } from './leave';
import { attendances, removals, type ShowRow } from '../domains/shows/schema';

const { placeholder } = sql;

const findRemoved = oncePer((db: Db) =>
  db
    .select({ userId: removals.userId })
    .from(removals)
    .where(and(eq(removals.showId, placeholder('showId')), isAnyOf(removals.userId, placeholder('ids'))))
    .prepare('removed_people'),
);

const addAttendances = oncePer((db: Db) =>
  db
    .insert(attendances)
    .select(
      sql`select gen_random_uuid(), unnest(${listOf('uuid', placeholder('ids'))}), ${placeholder('showId')}::uuid,
        ${placeholder('role')}::text, ${placeholder('now')}::timestamptz, null`,
    )
    .prepare('add_attendances'),
);

/** Locks these people. Until the commit, the show cannot end and its organizer cannot deny or remove anyone. */
async function holdDoor({ tx, now }: Transaction, showId: string, role: ShowRole, ids: string[]): Promise<ShowRow> {
  const show = only(await holdShow(tx, showId));
  if (!isOpenTo(role, show, now)) throw new Refusal('NO_LIVE_SHOW');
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
  const ids: string[] = [];
  for (const { id, at } of people) {
    const roles = at?.showId === showId ? at.roles : [];
    if (roles.includes(role)) continue;
    if (at && at.showId !== showId) await closeAttendance(transaction, at.showId, id);
    events.seat([id], { showId, vendor: [...roles, role].includes('vendor') });
    ids.push(id);
  }
  if (ids.length === 0) return ids;
  await addAttendances(tx).execute({ ids, showId, role, now });
  tellOrganizer(transaction, show.organizerId, [role]);
  return ids;
}

const admitCollector = inCrowds<string, null>(async (transaction, showId, ids) => {
  const show = await holdDoor(transaction, showId, 'collector', ids);
  const removed = new Set((await findRemoved(transaction.tx).execute({ showId, ids })).map(({ userId }) => userId));
  const welcome = ids.filter((id) => !removed.has(id));
  const arrived = await openAttendances(transaction, welcome, show, 'collector');
  await Promise.all(arrived.map((id) => awardAttendance(transaction, id, showId)));
  return ids.map((id) => (removed.has(id) ? new Refusal('REMOVED_FROM_SHOW') : null));
});

/** A vendor who is refused may have been put before the organizer, which commits all the same. */
const admitVendor = inCrowds<VendorAtDoor, null>(async (transaction, showId, vendors) => {
  const ids = vendors.map(({ actor }) => actor.id);
  const show = await holdDoor(transaction, showId, 'vendor', ids);
  const refusals = await checkVendorsIn(transaction, show, vendors);
  const welcome = ids.filter((_, at) => !refusals[at]);
  const arrived = await openAttendances(transaction, welcome, show, 'vendor');
  if (arrived.length === 0) return refusals;
  // A phone that never noticed the vendor's absence still has to fetch what was sent during it.
  transaction.events.stale({ users: arrived }, 'pings');
  await grantRole(transaction, arrived, 'vendor');
  return refusals;
});

export async function joinShow(
  ctx: Context,
  actor: Actor,
  { code, role, passcode, ...offered }: CommandPayload<'show:join'>,
): Promise<{ showId: string }> {
  const { id: showId, vendorPasscodeHash: hash } = (await requireShowWithCode(ctx, actor, code)).show;
  const at = await currentAttendance(ctx.db, actor.id);
  if (at?.showId === showId && at.roles.includes(role)) return { showId };

  if (role === 'collector') {
    await admitCollector(ctx, showId, actor.id);
    return { showId };
  }
  const refusal = await orRefusal(() => admitVendor(ctx, showId, { actor, ...offered }));
  if (!refusal) return { showId };
  if (refusal.code !== 'PASSCODE_REQUIRED' || !passcode || !hash) throw refusal;
  // The slow hash is worked out only when it matters, and outside a transaction.
  await provePasscode(ctx, `${showId}:${actor.id}`, passcode, hash);
  await admitVendor(ctx, showId, { actor, ...offered, provenHash: hash });
  return { showId };
}

import { isOpenTo, type CommandPayload, type ShowRole } from '@card-show/core';
import { and, eq } from 'drizzle-orm';

import { grantRole, lockPeople } from '../auth/users';
import { only } from '../db/columns';
import type { Actor, Context, Work } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { checkVendorIn, provePasscode, type Credentials } from '../roster/entry';
import { awardAttendance } from '../xp/awards';
import { whereabouts } from './attendance';
import { requireShowWithCode } from './codes';
import { closeAttendance, tellOrganizer } from './leave';
import { attendances, removals, shows, type ShowRow } from './schema';

/** Until the commit, the show cannot end and its organizer cannot deny or remove anyone. */
async function holdDoor({ tx, now }: Work, showId: string, role: ShowRole): Promise<ShowRow> {
  const show = only(await tx.select().from(shows).where(eq(shows.id, showId)).for('share'));
  if (!isOpenTo(role, show, now)) throw new Refusal('NO_LIVE_SHOW');
  return show;
}

/** Puts a person who has been let in at the show, and out of any other. The caller holds the person's lock. */
async function openAttendance(work: Work, userId: string, show: ShowRow, role: ShowRole): Promise<void> {
  const { tx, now, events } = work;
  const showId = show.id;
  const at = await whereabouts(tx, userId);
  const roles = at?.showId === showId ? at.roles : [];
  if (roles.includes(role)) return;
  if (at && at.showId !== showId) await closeAttendance(work, at.showId, userId);

  await tx.insert(attendances).values({ userId, showId, role, joinedAt: now });
  events.seat([userId], { showId, vendor: [...roles, role].includes('vendor') });
  tellOrganizer(work, show.organizerId, [role]);
  if (role === 'collector') return awardAttendance(work, userId, showId);
  // A phone that never noticed the vendor's absence still has to fetch what was sent during it.
  events.stale({ user: userId }, 'pings');
  await grantRole(work, userId, 'vendor');
}

function admitCollector(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact(async (work) => {
    const show = await holdDoor(work, showId, 'collector');
    await lockPeople(work.tx, actor.id);
    const removed = await work.tx.$count(removals, and(eq(removals.showId, showId), eq(removals.userId, actor.id)));
    if (removed) throw new Refusal('REMOVED_FROM_SHOW');
    await openAttendance(work, actor.id, show, 'collector');
  });
}

/** A refusal is returned rather than thrown, because the request for approval behind it has to commit. */
function admitVendor(ctx: Context, actor: Actor, showId: string, offered: Credentials): Promise<Refusal | null> {
  return ctx.transact(async (work) => {
    const show = await holdDoor(work, showId, 'vendor');
    await lockPeople(work.tx, actor.id);
    const refusal = await checkVendorIn(work, actor, show, offered);
    if (!refusal) await openAttendance(work, actor.id, show, 'vendor');
    return refusal;
  });
}

export async function joinShow(
  ctx: Context,
  actor: Actor,
  { code, role, passcode, ...offered }: CommandPayload<'show:join'>,
): Promise<{ showId: string }> {
  const show = await requireShowWithCode(ctx, actor, code);
  const showId = show.id;
  const at = await whereabouts(ctx.db, actor.id);
  if (at?.showId === showId && at.roles.includes(role)) return { showId };

  if (role === 'collector') {
    await admitCollector(ctx, actor, showId);
    return { showId };
  }
  let refusal = await admitVendor(ctx, actor, showId, offered);
  // The slow hash is worked out only when it matters, and outside a transaction.
  if (refusal?.code === 'PASSCODE_REQUIRED' && passcode && show.vendorPasscodeHash) {
    await provePasscode(ctx, `${showId}:${actor.id}`, passcode, show.vendorPasscodeHash);
    refusal = await admitVendor(ctx, actor, showId, { ...offered, provenHash: show.vendorPasscodeHash });
  }
  if (refusal) throw refusal;
  return { showId };
}

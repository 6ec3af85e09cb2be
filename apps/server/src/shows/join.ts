import { MINUTE, showPhase, type CommandPayload, type IsoTime, type ShowRole } from '@card-show/core';
import { eq } from 'drizzle-orm';

import { grantRole, lockPeople } from '../auth/users';
import { only } from '../db/columns';
import { spendAttempt } from '../db/throttle';
import type { Actor, Context, Work } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { admitVendor } from '../roster/entry';
import { awardAttendance } from '../xp/awards';
import { whereabouts } from './attendance';
import { closeAttendance } from './leave';
import { attendances, shows, type ShowRow } from './schema';

const JOINS = { limit: 30, windowMs: 10 * MINUTE };

/** Collectors come in from the start. Vendors may set up from the start of the passwordless window. */
function isOpenTo(role: ShowRole, show: ShowRow, now: IsoTime): boolean {
  const phase = showPhase(show, now);
  if (phase !== 'upcoming') return phase === 'live';
  return role === 'vendor' && show.passwordlessFrom !== null && now >= show.passwordlessFrom;
}

/** Puts a person who has been let in at the show, and out of any other. */
export async function openAttendance(work: Work, userId: string, showId: string, role: ShowRole): Promise<void> {
  const { tx, now, events } = work;
  // The shared lock keeps the show from ending between this check and the commit.
  const show = only(await tx.select().from(shows).where(eq(shows.id, showId)).for('share'));
  if (!isOpenTo(role, show, now)) throw new Refusal('NO_LIVE_SHOW');
  await lockPeople(tx, userId);

  const at = await whereabouts(tx, userId);
  const roles = at?.showId === showId ? at.roles : [];
  if (roles.includes(role)) return;
  if (at && at.showId !== showId) await closeAttendance(work, at.showId, userId);

  await tx.insert(attendances).values({ userId, showId, role, joinedAt: now });
  events.seat([userId], { showId, vendor: [...roles, role].includes('vendor') });
  if (role === 'vendor') await grantRole(work, userId, 'vendor');
  else await awardAttendance(work, userId, showId);
}

export async function joinShow(
  ctx: Context,
  actor: Actor,
  request: CommandPayload<'show:join'>,
): Promise<{ showId: string }> {
  const [show] = await ctx.db.select().from(shows).where(eq(shows.code, request.code));
  const at = await whereabouts(ctx.db, actor.id);
  if (show && at?.showId === show.id && at.roles.includes(request.role)) return { showId: show.id };

  if (!(await spendAttempt(ctx, `join:${actor.id}`, JOINS))) throw new Refusal('RATE_LIMITED');
  if (!show || !isOpenTo(request.role, show, ctx.now())) throw new Refusal('NO_LIVE_SHOW');
  if (request.role === 'vendor') await admitVendor(ctx, actor, show, request);
  await ctx.transact((work) => openAttendance(work, actor.id, show.id, request.role));
  return { showId: show.id };
}

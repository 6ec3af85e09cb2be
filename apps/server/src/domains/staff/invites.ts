import { hash, randomBytes } from 'node:crypto';

import { addMs, MINUTE, STAFF_RULES, type StaffInvite } from '@card-show/core';

import type { Context, Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { spendAttempt } from '../../db/throttle';
import { qrCodeOf } from '../../lib/qrCode';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { requireAttendance } from '../shows';
import { deleteUnusedInvites, findInvite, insertInvite, markUsed } from './queries';
import type { InviteRow } from './schema';
import { requireRoomForStaff } from './team';

const INVITES = { limit: 30, windowMs: 10 * MINUTE };

const hashOf = (token: string): string => hash('sha256', token);

export async function inviteStaff(ctx: Context, vendorId: string, showId: string): Promise<StaffInvite> {
  if (!(await spendAttempt(ctx, `staff-invite:${vendorId}`, INVITES))) throw new Refusal('RATE_LIMITED');
  // Hex, because chat apps drop a dash or underscore from the end of a link.
  const token = randomBytes(16).toString('hex');
  const expiresAt = addMs(ctx.now(), STAFF_RULES.inviteMs);
  await ctx.transact(async ({ tx, now }) => {
    await lockPeople(tx, vendorId);
    await requireAttendance(tx, vendorId, showId, 'vendor');
    await requireRoomForStaff(tx, { showId, vendorId });
    await deleteUnusedInvites(tx, vendorId, { expiredBy: now });
    await insertInvite(tx, { tokenHash: hashOf(token), vendorId, showId, expiresAt });
  });
  const url = `${ctx.publicUrl()}/app/staff/${token}`;
  return { token, url, qrCode: await qrCodeOf(url), expiresAt };
}

/** It may have been used, or have expired. */
export async function requireInvite(db: Db, token: string): Promise<InviteRow> {
  const invite = await findInvite(db, hashOf(token));
  if (!invite) throw new Refusal('DEAD_INVITE');
  return invite;
}

/** An invitation works once. The caller has locked its vendor. */
export async function spendInvite({ tx, now }: Transaction, token: string, userId: string): Promise<void> {
  const { tokenHash, usedById, expiresAt } = await requireInvite(tx, token);
  if (usedById || expiresAt <= now) throw new Refusal('DEAD_INVITE');
  await markUsed(tx, tokenHash, userId);
}

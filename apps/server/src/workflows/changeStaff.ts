import { isListed, type AcceptedInvite } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { only } from '../db/columns';
import { lockPeople } from '../domains/auth';
import { answerOpenPings, correctOffers } from '../domains/pings';
import { findEntryByEmail, findEntryByUser } from '../domains/roster';
import {
  currentAttendance,
  findRemovedAmong,
  findStaffPlaces,
  findVendorWorkedFor,
  holdShow,
  requireOwnShow,
} from '../domains/shows';
import type { ShowRow, StaffPlace } from '../domains/shows/schema';
import {
  deleteUnusedInvites,
  findPlacesUnder,
  readTeam,
  requireInvite,
  requireRoomForStaff,
  setOnStaff,
  spendInvite,
} from '../domains/staff';
import { Refusal } from '../lib/refusal';
import { closeStaffAttendance } from './leave';
import { tellStaff } from './tellStaff';
import { dropRequest } from './vendorEntry';

/** No approval is needed, but an invitation is no way round a denial or a removal. */
async function joinStaff(transaction: Transaction, show: ShowRow, actor: Actor, vendorId: string): Promise<void> {
  const { tx } = transaction;
  const place = { showId: show.id, vendorId, userId: actor.id };
  if ((await findRemovedAmong(tx, show.id, [actor.id])).length > 0) throw new Refusal('REMOVED_FROM_SHOW');
  const ownEntry = await findEntryByEmail(tx, show.id, actor.email);
  if (ownEntry?.status === 'denied') throw new Refusal('ENTRY_DENIED');
  const at = await currentAttendance(tx, actor.id);
  if (at?.showId === show.id && at.roles.includes('vendor'))
    throw new Refusal(
      'AT_ANOTHER_TABLE',
      'You are in this show as a vendor yourself. Leave it, then open the invitation again',
    );
  await requireRoomForStaff(tx, place);

  await dropRequest(transaction, show, ownEntry, actor);
  await setOnStaff(transaction, place, true);
  await correctOffers(transaction, [vendorId]);
}

/** Someone who is on that table's staff already gets the same reply, and uses up nothing. */
export function acceptStaffInvite(ctx: Context, actor: Actor, token: string): Promise<AcceptedInvite> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const { showId, vendorId } = await requireInvite(tx, token);
    if (vendorId === actor.id) throw new Refusal('OWN_INVITE');
    const show = only(await holdShow(tx, showId));
    await lockPeople(tx, actor.id, vendorId);
    const booth = await findEntryByUser(tx, showId, vendorId);
    if (!booth || !isListed(show, now)) throw new Refusal('DEAD_INVITE');

    const worksFor = await findVendorWorkedFor(tx, actor.id, showId);
    if (worksFor !== vendorId) {
      await spendInvite(transaction, token, actor.id);
      if (worksFor) throw new Refusal('AT_ANOTHER_TABLE');
      await joinStaff(transaction, show, actor, vendorId);
    }
    return { showId, showCode: show.code, showName: show.name, businessName: booth.businessName };
  });
}

/** The table's offers, holds and sales stand, whoever made them. */
async function takeOffStaff(transaction: Transaction, place: StaffPlace): Promise<void> {
  await lockPeople(transaction.tx, place.userId, place.vendorId);
  await setOnStaff(transaction, place, false);
  await closeStaffAttendance(transaction, place.showId, place.userId);
  answerOpenPings(transaction, [place.vendorId]);
}

/** Open invitations go too, since the person may have seen one. */
async function dismiss(transaction: Transaction, place: StaffPlace): Promise<void> {
  await takeOffStaff(transaction, place);
  await deleteUnusedInvites(transaction.tx, place.vendorId, { showId: place.showId });
  await tellStaff(transaction, place, "You are no longer on this table's staff.");
}

export function removeStaff(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    await holdShow(tx, showId);
    const vendorId = await findVendorWorkedFor(tx, userId, showId);
    const isRepeat =
      !vendorId && !!(await readTeam(tx, { showId, vendorId: actor.id }))?.formerStaff.some(({ id }) => id === userId);
    if (actor.id !== userId && actor.id !== vendorId && !isRepeat) await requireOwnShow(tx, actor, showId);
    if (vendorId) await (actor.id === userId ? takeOffStaff : dismiss)(transaction, { showId, vendorId, userId });
  });
}

/** For someone who is out of a show, or of every show: they work no table there, and nobody works theirs. */
export async function endStaffPlacesOf(transaction: Transaction, userId: string, showId?: string): Promise<void> {
  const { tx } = transaction;
  const isMeant = (place: StaffPlace): boolean => !showId || place.showId === showId;
  await lockPeople(tx, userId);
  await deleteUnusedInvites(tx, userId, { showId });
  for (const place of (await findStaffPlaces(tx, [userId])).filter(isMeant)) await takeOffStaff(transaction, place);
  for (const place of (await findPlacesUnder(tx, userId)).filter(isMeant)) await dismiss(transaction, place);
}

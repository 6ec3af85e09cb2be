import type { Actor, Context } from '../context/context';
import { findEmailOf } from '../domains/auth';
import { postMessage } from '../domains/messages';
import { findEntryByEmail } from '../domains/roster';
import { deleteRemoval, hasAttended, insertRemoval, lockShowToChange } from '../domains/shows';
import { Refusal } from '../lib/refusal';
import { endStaffPlacesOf } from './changeStaff';
import { applyDecision } from './decideOnVendor';
import { closeAttendance } from './leave';

/** Closes both roles and bars both ways back in. It also works on someone who has just slipped out. */
export function removeAttendee(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    const show = await lockShowToChange(transaction, actor, showId);
    if (userId === actor.id) throw new Refusal('INVALID_INPUT', 'To go yourself, use Leave');
    if (!(await hasAttended(tx, userId, showId)))
      throw new Refusal('NOT_FOUND', 'That person has not been at this show');
    const email = await findEmailOf(tx, userId);
    const isNew = await insertRemoval(tx, { showId, userId, email });
    await endStaffPlacesOf(transaction, userId, showId);
    await closeAttendance(transaction, showId, userId);
    // By email, since a listing gets its account only when the vendor first tries to enter.
    const entry = email && (await findEntryByEmail(tx, showId, email));
    if (entry) await applyDecision(transaction, show, entry, 'denied');
    events.changed('attendees', showId);
    events.changed('roster', showId);
    events.changed('rightToRate', userId);
    if (!isNew) return;
    const body = 'The organizer has removed you from this show.';
    await postMessage(transaction, { user: userId }, { showId, kind: 'platform', title: show.name, body });
  });
}

export function readmitAttendee(ctx: Context, actor: Actor, showId: string, userId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    await lockShowToChange(transaction, actor, showId);
    await deleteRemoval(transaction.tx, showId, userId);
    transaction.events.changed('attendees', showId);
    transaction.events.changed('roster', showId);
    transaction.events.changed('rightToRate', userId);
  });
}

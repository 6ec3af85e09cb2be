import { isDeepStrictEqual } from 'node:util';

import {
  faultsInHours,
  hasVenuePosition,
  isListed,
  isOver,
  showSchema,
  showTimesSchema,
  type ShowChanges,
  type ShowSettings,
  type WithClientId,
} from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { Refusal, requireValid } from '../../lib/refusal';
import { requireRole } from '../auth';
import { ownsImage } from '../images';
import { insertShow } from './codes';
import { lockShowToChange, requireOwnShow } from './organizers';
import { hashPasscode } from './passcode';
import { findEarlierShow, updateShowRow } from './queries/shows';
import type { NewShow, ShowRow } from './schema';

/** The columns for these settings. Those that come out undefined stay as they are. */
async function toColumns<Settings extends ShowChanges>(
  { db }: Context,
  actor: Actor,
  { vendorPasscode, ...settings }: Settings,
  planNow?: string | null,
): Promise<Omit<Settings, 'vendorPasscode'> & Pick<NewShow, 'vendorPasscodeHash'>> {
  const { floorPlanId } = settings;
  if (floorPlanId && floorPlanId !== planNow && !(await ownsImage(db, actor.id, floorPlanId))) {
    throw Refusal.field('floorPlanId', 'Upload the floor plan again');
  }
  const vendorPasscodeHash = vendorPasscode && (await hashPasscode(vendorPasscode));
  return { ...settings, vendorPasscodeHash };
}

export async function createShow(
  ctx: Context,
  actor: Actor,
  { id, status, ...settings }: WithClientId<ShowSettings>,
): Promise<ShowRow> {
  requireRole(actor, 'organizer');
  const columns = await toColumns(ctx, actor, settings);
  return ctx.transact(async ({ tx, events }) => {
    const earlier = await findEarlierShow(tx, actor.id, id);
    if (earlier) return earlier;
    const show = await insertShow(tx, { ...columns, id, status, organizerId: actor.id });
    events.changed('showSettings', show.id);
    return show;
  });
}

/** The settings that attendees hold a copy of. They all refetch only when one of these changes. */
const SEEN_BY_ATTENDEES = showSchema.omit({ floorPlan: true });

export async function updateShow(ctx: Context, actor: Actor, showId: string, changes: ShowChanges): Promise<void> {
  const { floorPlanId } = await requireOwnShow(ctx.db, actor, showId);
  const columns = await toColumns(ctx, actor, changes, floorPlanId);
  await ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    const before = await lockShowToChange(transaction, actor, showId);
    if (Object.keys(changes).length === 0) return;
    requireValid(showTimesSchema, { ...before, ...changes, hours: changes.hours });
    const after = await updateShowRow(tx, showId, columns);
    // A mistyped date must not take everyone out of the show.
    if (isOver(after, now)) throw Refusal.field('endsAt', 'That time has passed. To stop now, use End show');
    if (faultsInHours(after).length > 0) throw Refusal.field('hours', 'Move the opening hours to the new dates too');

    const isUnseen =
      before.floorPlanId === after.floorPlanId &&
      isDeepStrictEqual(SEEN_BY_ATTENDEES.parse(before), SEEN_BY_ATTENDEES.parse(after));
    events.changed(isUnseen ? 'showSettings' : 'show', showId);
  });
}

export function publishShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const show = await lockShowToChange(transaction, actor, showId);
    if (!hasVenuePosition(show))
      throw new Refusal('SHOW_NOT_READY', "Set the venue's location in the show settings first");
    if (!isListed({ ...show, status: 'live' }, transaction.now)) {
      throw new Refusal('SHOW_NOT_READY', "This show's dates have passed. Change them in the show settings first");
    }
    await updateShowRow(transaction.tx, showId, { status: 'live' });
    transaction.events.changed('show', showId);
    transaction.events.changed('broadcasts', showId);
  });
}

import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  hasVenuePosition,
  isListed,
  SHOW_CODE_LENGTH,
  showPhase,
  showSchema,
  type ShowChanges,
  type ShowSettings,
} from '@card-show/core';
import { and, eq } from 'drizzle-orm';

import { requireRole } from '../auth/users';
import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { images } from '../images/schema';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { hashPasscode } from './passcode';
import { shows, type ShowRow } from './schema';
import { lockShowToChange, requireOwnShow } from './shows';

/** Without 0 O, 1 I L, 2 Z, 5 S, 8 B and U V, which look alike on a poster. */
const CODE_LETTERS = 'ACDEFGHJKMNPQRTWXY34679';

const randomCode = (): string =>
  Array.from({ length: SHOW_CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** Stores a show under a code that no other has. */
export async function insertShow(db: Db, values: Omit<typeof shows.$inferInsert, 'code'>): Promise<ShowRow> {
  const [show] = await db
    .insert(shows)
    .values({ ...values, code: randomCode() })
    .onConflictDoNothing({ target: shows.code })
    .returning();
  return show ?? insertShow(db, values);
}

/** The columns for these settings. Those that come out undefined stay as they are. */
async function toColumns(
  { db }: Context,
  actor: Actor,
  { vendorPasscode, ...settings }: ShowChanges,
): Promise<Omit<typeof shows.$inferInsert, 'code' | 'organizerId' | 'status'>> {
  const { floorPlanId, passwordlessFrom = null, passwordlessTo = null } = settings;
  if (floorPlanId && !(await db.$count(images, and(eq(images.id, floorPlanId), eq(images.ownerId, actor.id))))) {
    throw Refusal.field('floorPlanId', 'Upload the floor plan again');
  }
  const vendorPasscodeHash = vendorPasscode && (await hashPasscode(vendorPasscode));
  return { ...settings, passwordlessFrom, passwordlessTo, vendorPasscodeHash };
}

export async function createShow(ctx: Context, actor: Actor, { status, ...settings }: ShowSettings): Promise<ShowRow> {
  requireRole(actor, 'organizer');
  return insertShow(ctx.db, { ...(await toColumns(ctx, actor, settings)), status, organizerId: actor.id });
}

/** The settings that people at the show hold a copy of. A whole hall refetches only when one of these changes. */
const SEEN_IN_THE_HALL = showSchema.omit({ floorPlan: true });

export async function updateShow(ctx: Context, actor: Actor, showId: string, changes: ShowChanges): Promise<void> {
  await requireOwnShow(ctx.db, actor, showId);
  const columns = await toColumns(ctx, actor, changes);
  await ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    const before = await lockShowToChange(transaction, actor, showId);
    const after = only(await tx.update(shows).set(columns).where(eq(shows.id, showId)).returning());
    // An ended show cannot be reopened, so a mistyped date must not end one.
    if (showPhase(after, now) === 'ended')
      throw Refusal.field('endsAt', 'That time has passed. To stop now, use End show');

    events.stale({ user: actor.id }, 'shows', 'floor');
    if (before.floorPlanId !== after.floorPlanId) events.stale({ show: showId }, 'me', 'floor');
    else if (!isDeepStrictEqual(SEEN_IN_THE_HALL.parse(before), SEEN_IN_THE_HALL.parse(after))) {
      events.stale({ show: showId }, 'me');
    }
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
    await transaction.tx.update(shows).set({ status: 'live' }).where(eq(shows.id, showId));
    transaction.events.stale({ user: actor.id }, 'shows');
  });
}

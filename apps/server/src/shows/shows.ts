import { addMs, SHOW_GRACE_MS, type Show, type StoredImage } from '@card-show/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Db } from '../db/database';
import { describeImage, imageColumns } from '../images/images';
import { images } from '../images/schema';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { shows, type ShowRow } from './schema';

const MAX_LISTED = 200;

/** Select these from `shows` left-joined to `images` on `hasFloorPlan`, and pass each row to `describeShow`. */
export const showColumns = { show: shows, floorPlan: imageColumns };
export const hasFloorPlan = eq(images.id, shows.floorPlanId);

export function describeShow({ show, floorPlan }: { show: ShowRow; floorPlan: Omit<StoredImage, 'url'> | null }): Show {
  const { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status } = show;
  const known = { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status };
  return { ...known, floorPlan: floorPlan && describeImage(floorPlan) };
}

export async function listShows(ctx: Context): Promise<Show[]> {
  const rows = await ctx.db
    .select(showColumns)
    .from(shows)
    .leftJoin(images, hasFloorPlan)
    .where(and(eq(shows.status, 'live'), gt(shows.endsAt, addMs(ctx.now(), -SHOW_GRACE_MS))))
    .orderBy(shows.startsAt)
    .limit(MAX_LISTED);
  return rows.map(describeShow);
}

/** The show, for its own organizer only. With `lock`, other changes to the show wait for this transaction. */
export async function requireOwnShow(db: Db, actor: Actor, showId: string, lock?: 'lock'): Promise<ShowRow> {
  const query = db.select().from(shows).where(eq(shows.id, showId));
  const [show] = await (lock ? query.for('no key update') : query);
  if (!show) throw new Refusal('NOT_FOUND', "We couldn't find that show");
  if (show.organizerId !== actor.id) throw new Refusal('FORBIDDEN', "Only this show's organizer can do that");
  return show;
}

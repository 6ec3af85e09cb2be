import { SHOW_GRACE_MS, showPhase, type IsoTime, type ListedShow, type Show, type StoredImage } from '@card-show/core';
import { and, asc, desc, eq, gt, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { describeImage, imageColumns } from '../images/images';
import { images } from '../images/schema';
import type { Actor, Context, Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { sharedReads, type Packed } from '../../lib/sharedRead';
import { shows, type ShowRow } from './schema';

const MAX_LISTED = 500;

/** Select these from `shows` left-joined to `images` on `hasFloorPlan`, and pass each row to `describeShow`. */
export const showColumns = { show: shows, floorPlan: imageColumns };
export const hasFloorPlan = eq(images.id, shows.floorPlanId);

export interface ShowWithPlan {
  show: ShowRow;
  floorPlan: Omit<StoredImage, 'url'> | null;
}

export function describeShow({ show, floorPlan }: ShowWithPlan): Show {
  const { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status } = show;
  const known = { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status };
  return { ...known, floorPlan: floorPlan && describeImage(floorPlan) };
}

export function describeListedShow(row: ShowWithPlan): ListedShow {
  const { passwordlessFrom, passwordlessTo, vendorPasscodeHash } = row.show;
  return { ...describeShow(row), passwordlessFrom, passwordlessTo, hasPasscode: vendorPasscodeHash !== null };
}

/** Published, and not over. */
export const isListedAt = (now: IsoTime | Placeholder): SQL | undefined =>
  and(eq(shows.status, 'live'), gt(shows.endsAt, sql`${now}::timestamptz - ${`${SHOW_GRACE_MS} ms`}::interval`));

export async function findShows(
  db: Db,
  where: SQL | undefined,
  order: SQL = asc(shows.startsAt),
): Promise<ListedShow[]> {
  const rows = await db
    .select(showColumns)
    .from(shows)
    .leftJoin(images, hasFloorPlan)
    .where(where)
    .orderBy(order, shows.id)
    .limit(MAX_LISTED);
  return rows.map(describeListedShow);
}

// A whole hall asks for the list at once: when the doors open, when the Wi-Fi returns, and when the show ends.
const showLists = oncePer((ctx: Context) =>
  sharedReads(async () => ({ shows: await findShows(ctx.db, isListedAt(ctx.now())) })),
);

export const listShows = (ctx: Context): Promise<Packed<{ shows: ListedShow[] }>> => showLists(ctx)('listed');

export const listOwnShows = (ctx: Context, actor: Actor): Promise<ListedShow[]> =>
  findShows(ctx.db, eq(shows.organizerId, actor.id), desc(shows.startsAt));

export const noSuchShow = (): Refusal => new Refusal('NOT_FOUND', "We couldn't find that show");

const shareShow = oncePer((db: Db) =>
  db
    .select()
    .from(shows)
    .where(eq(shows.id, sql.placeholder('showId')))
    .for('share')
    .prepare('hold_show'),
);

/** The show, if there is one, which cannot end or change until this transaction commits. */
export const holdShow = (tx: Db, showId: string): Promise<ShowRow[]> => shareShow(tx).execute({ showId });

/** The show, for its own organizer only. With `lock`, other changes to the show, and entries to it, wait for this transaction. */
export async function requireOwnShow(db: Db, actor: Actor, showId: string, lock?: 'lock'): Promise<ShowRow> {
  const query = db.select().from(shows).where(eq(shows.id, showId));
  const [show] = await (lock ? query.for('no key update') : query);
  if (show?.organizerId === actor.id) return show;
  if (!show || show.status === 'draft') throw noSuchShow();
  throw new Refusal('FORBIDDEN', "Only this show's organizer can do that");
}

/** Locks the organizer's own show for a change, which an ended show refuses. */
export async function lockShowToChange({ tx, now }: Transaction, actor: Actor, showId: string): Promise<ShowRow> {
  const show = await requireOwnShow(tx, actor, showId, 'lock');
  if (showPhase(show, now) === 'ended') throw new Refusal('SHOW_ENDED');
  return show;
}

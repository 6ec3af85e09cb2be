import type { MapVendor, ShowMap, WantedCard } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { readBinders } from '../binders/binders';
import type { Db } from '../db/database';
import type { Actor, Context } from '../lib/context';
import type { Packed } from '../lib/sharedRead';
import { attendsAsVendor } from '../roster/roster';
import { vendorEntries } from '../roster/schema';
import { readEntries } from '../roster/slices';
import { requireAttendance } from '../shows/attendance';
import { reputationOf } from '../xp/reputation';
import { boothColumns, byBusinessName } from './booths';
import { sharedByShow } from './revision';
import { readFloor } from './tables';

const wantedCards = sql<WantedCard[]>`(
  select coalesce(json_agg(b.card order by b.slot), '[]') from buylist_entries b where b.entry_id = vendor_entries.id)`;

const vendorColumns = {
  ...boothColumns,
  wanted: wantedCards,
  account: sql<{ id: string; xp: number; stars: number[] }>`(
    select json_build_object('id', u.id, 'xp', u.xp, 'stars', u.vendor_stars) from users u where u.id = vendor_entries.user_id)`,
};

async function readVendors(db: Db, showId: string): Promise<MapVendor[]> {
  const rows = await readEntries(
    db,
    vendorColumns,
    and(eq(vendorEntries.showId, showId), attendsAsVendor),
    byBusinessName,
  );
  return rows.map(({ account: { id, xp, stars }, ...vendor }) => ({
    id,
    ...vendor,
    reputation: reputationOf(xp, stars),
  }));
}

// Separate statements rather than a transaction, so that pings get their turn on the embedded database in between.
const buildMap = async (db: Db, showId: string): Promise<ShowMap> => ({
  ...(await readFloor(db, showId)),
  vendors: await readVendors(db, showId),
  binders: await readBinders(db, showId),
});

const maps = sharedByShow(buildMap);

export async function readShowMap(ctx: Context, actor: Actor, showId: string): Promise<Packed<ShowMap>> {
  await requireAttendance(ctx.db, actor.id, showId);
  return maps(ctx)(showId);
}

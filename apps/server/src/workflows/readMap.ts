import type { MapVendor, ShowMap, WantedCard } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { readBinders } from '../domains/binders';
import type { Db } from '../db/database';
import type { Actor, Context } from '../context/context';
import type { Packed } from '../lib/sharedRead';
import { attendsAsVendor, readEntries } from '../domains/roster';
import { vendorEntries } from '../domains/roster/schema';
import { requireAttendance } from '../domains/shows';
import { reputationOf } from '../domains/xp';
import { boothColumns, byBusinessName, readFloor, sharedByShow } from '../domains/floor';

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

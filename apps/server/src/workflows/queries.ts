import type { MapVendor, WantedCard } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { boothColumns, byBusinessName } from '../domains/floor';
import { isPresent, readEntries } from '../domains/roster';
import { vendorEntries } from '../domains/roster/schema';
import { reputationOf } from '../domains/xp';

const mapVendorColumns = {
  ...boothColumns,
  wanted: sql<WantedCard[]>`(
    select coalesce(json_agg(b.card order by b.slot), '[]') from buylist_entries b where b.entry_id = vendor_entries.id)`,
  account: sql<{ id: string; xp: number; stars: number[] }>`(
    select json_build_object('id', u.id, 'xp', u.xp, 'stars', u.vendor_stars) from users u where u.id = vendor_entries.user_id)`,
};

/** The attending vendors, each with their booth, reputation and buylist. */
export async function findMapVendors(db: Db, showId: string): Promise<MapVendor[]> {
  const rows = await readEntries(
    db,
    mapVendorColumns,
    and(eq(vendorEntries.showId, showId), isPresent),
    byBusinessName,
  );
  return rows.map(({ account: { id, xp, stars }, ...vendor }) => ({
    id,
    ...vendor,
    reputation: reputationOf(xp, stars),
  }));
}

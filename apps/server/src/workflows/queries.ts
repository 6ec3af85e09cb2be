import type { MapVendor, WantedCard } from '@card-show/core';
import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { boothColumns, byBusinessName } from '../domains/floor';
import { isExpectedAt, isPresent, readEntries } from '../domains/roster';
import { vendorEntries } from '../domains/roster/schema';
import { reputationOf } from '../domains/xp';

const mapVendorColumns = {
  ...boothColumns,
  entryId: vendorEntries.id,
  sells: vendorEntries.sells,
  present: isPresent,
  wanted: sql<WantedCard[]>`(
    select coalesce(json_agg(b.card order by b.slot), '[]') from buylist_entries b where b.entry_id = vendor_entries.id)`,
  account: sql<{ id: string; xp: number; stars: number[] } | null>`(
    select json_build_object('id', u.id, 'xp', u.xp, 'stars', u.vendor_stars) from users u where u.id = vendor_entries.user_id)`,
};

/** Every listed and approved vendor. Those who attend have their reputation and buylist too. */
export async function findMapVendors(db: Db, showId: string): Promise<MapVendor[]> {
  const rows = await readEntries(db, mapVendorColumns, isExpectedAt(showId), byBusinessName);
  return rows.map(({ account, entryId, present, ...vendor }) =>
    present && account
      ? { ...vendor, id: account.id, reputation: reputationOf(account.xp, account.stars) }
      : { ...vendor, id: entryId, absent: true, reputation: null, wanted: [] },
  );
}

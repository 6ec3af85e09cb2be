import type { MapVendor, WantedCard } from '@card-show/core';
import { and, eq, or, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { NO_STARS, type StarTally } from '../domains/auth/schema';
import { boothColumns, byBusinessName } from '../domains/floor';
import { isExpectedAt, isPresent, readEntries } from '../domains/roster';
import { vendorEntries } from '../domains/roster/schema';
import { ratedPerson, reputationOf, type RatedPerson } from '../domains/xp';

const mapVendorColumns = {
  ...boothColumns,
  entryId: vendorEntries.id,
  sells: vendorEntries.sells,
  present: isPresent,
  wanted: sql<WantedCard[]>`(
    select coalesce(json_agg(b.card order by b.slot), '[]') from buylist_entries b where b.entry_id = vendor_entries.id)`,
  account: sql<{ id: string; xp: number; stars: StarTally } | null>`(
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

/** By their user id, or by their entry's. One who has never entered the show has no ratings to show. */
export async function findListedVendor(
  db: Db,
  showId: string,
  id: string,
): Promise<{ booth: Omit<MapVendor, 'reputation'>; person: RatedPerson } | undefined> {
  const [found] = await db
    .select({
      ...mapVendorColumns,
      person: sql<RatedPerson | null>`(select ${ratedPerson('vendor')} from users where users.id = vendor_entries.user_id)`,
    })
    .from(vendorEntries)
    .where(and(isExpectedAt(showId), or(eq(vendorEntries.userId, id), eq(vendorEntries.id, id))));
  if (!found) return undefined;
  const { account, entryId, present, person, ...booth } = found;
  return {
    booth: { ...booth, id: account?.id ?? entryId, ...(!present && { absent: true, wanted: [] }) },
    person: person ?? { xp: 0, stars: NO_STARS, shows: 0 },
  };
}

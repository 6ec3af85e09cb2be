import type { MapVendor, ShowMap, WantedCard } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { readBinders } from '../binders/binders';
import type { Db } from '../db/database';
import type { Actor, Context } from '../lib/context';
import type { Packed } from '../lib/sharedRead';
import { vendorEntries } from '../roster/schema';
import { isAttending, requireAttendance } from '../shows/attendance';
import { attendances } from '../shows/schema';
import { reputationOf } from '../xp/reputation';
import { boothColumns, byBusinessName } from './booths';
import { sharedByShow } from './revision';
import { readFloor } from './tables';

const wantedCards = sql<WantedCard[]>`(
  select coalesce(json_agg(b.card order by b.slot), '[]') from buylist_entries b where b.entry_id = vendor_entries.id)`;

async function readVendors(db: Db, showId: string): Promise<MapVendor[]> {
  const rows = await db
    .select({ id: users.id, ...boothColumns, wanted: wantedCards, xp: users.xp, stars: users.vendorStars })
    .from(attendances)
    .innerJoin(vendorEntries, and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, attendances.userId)))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(eq(attendances.showId, showId), eq(attendances.role, 'vendor'), isAttending))
    .orderBy(...byBusinessName);
  return rows.map(({ xp, stars, ...vendor }) => ({ ...vendor, reputation: reputationOf(xp, stars) }));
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

import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { inBatches } from '../../../lib/lists';
import { isVendorAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import type { UnlistedCard } from '../listing';
import { stockLists, unlistedParts } from '../schema';
import { isCurrent } from './lists';

const PART_CARDS = 500;

/** How many lists a show's vendors have brought, and the ids of their parts with cards that the catalogue lacks. */
export async function unlistedPartsAt(db: Db, showId: string): Promise<{ lists: number; partIds: string[] }> {
  return only(
    await db
      .select({
        lists: sql<number>`count(distinct ${stockLists.key})::int`,
        partIds: sql<
          string[]
        >`coalesce(json_agg(${unlistedParts.id}) filter (where ${unlistedParts.id} is not null), '[]')`,
      })
      .from(attendances)
      .innerJoin(stockLists, and(eq(stockLists.vendorId, attendances.userId), isCurrent, eq(stockLists.atShow, true)))
      .leftJoin(unlistedParts, eq(unlistedParts.listKey, stockLists.key))
      .where(and(eq(attendances.showId, showId), isVendorAttendance)),
  );
}

/** Each part's cards. Pinging one as it is gives that vendor the badge. */
export async function unlistedCards(db: Db, partIds: string[]): Promise<Map<string, UnlistedCard[]>> {
  const parts = await db.select().from(unlistedParts).where(isAnyOf(unlistedParts.id, partIds));
  return new Map(parts.map(({ id, cards }) => [id, cards]));
}

export async function insertUnlisted(db: Db, listKey: number, cards: UnlistedCard[]): Promise<void> {
  for (const part of inBatches(cards, PART_CARDS)) await db.insert(unlistedParts).values({ listKey, cards: part });
}

export async function deleteUnlisted(tx: Db, listKey: number): Promise<void> {
  await tx.delete(unlistedParts).where(eq(unlistedParts.listKey, listKey));
}

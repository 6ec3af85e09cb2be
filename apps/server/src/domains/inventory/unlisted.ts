import { and, eq, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Context } from '../../context/context';
import { inBatches } from '../../lib/lists';
import { attendances } from '../shows/schema';
import { importThread } from './importing/thread';
import type { UnlistedCard } from './listing';
import { inventoryImports, inventoryUnlisted } from './schema';

/** Keeps each query short. */
const INVENTORIES_AT_ONCE = 10;

/** The ids of the inventories of a show's vendors. An inventory's cards never change, so they can be cached by id. */
export async function inventoriesAt({ db }: Context, showId: string): Promise<string[]> {
  const [found] = await db
    .select({ ids: sql<string | null>`string_agg(${inventoryImports.id}::text, ',')` })
    .from(attendances)
    .innerJoin(inventoryImports, eq(inventoryImports.vendorId, attendances.userId))
    .where(
      and(
        eq(attendances.showId, showId),
        eq(attendances.role, 'vendor'),
        isNull(attendances.leftAt),
        eq(inventoryImports.status, 'current'),
      ),
    );
  return found?.ids?.split(',') ?? [];
}

/** For each inventory, the cards in it that the catalogue lacks. Pinging one as it is gives that vendor the badge. */
export async function unlistedCards(ctx: Context, inventoryIds: string[]): Promise<Map<string, UnlistedCard[]>> {
  const found = new Map(inventoryIds.map((id) => [id, [] as UnlistedCard[]]));
  for (const ids of inBatches(inventoryIds, INVENTORIES_AT_ONCE)) {
    const parts = await ctx.db
      .select({ id: inventoryImports.id, version: inventoryUnlisted.catalogVersion, cards: inventoryUnlisted.cards })
      .from(inventoryImports)
      .innerJoin(inventoryUnlisted, eq(inventoryUnlisted.importKey, inventoryImports.key))
      .where(isAnyOf(inventoryImports.id, ids));
    for (const { id, version, cards } of parts) {
      const lacking = version === ctx.catalog.version ? cards : await importThread(ctx).api.stillUnlisted(cards);
      found.get(id)?.push(...lacking);
    }
  }
  return found;
}

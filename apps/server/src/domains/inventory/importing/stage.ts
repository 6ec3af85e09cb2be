import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../../db/database';
import type { Context } from '../../../context/context';
import { inBatches } from '../../../lib/lists';
import type { UnlistedCard } from '../listing';
import { inventoryImports, inventoryRows, inventoryUnlisted } from '../schema';
import { importThread } from './thread';

const UNLISTED_AT_ONCE = 500;

/**
 * The imports that are not retired, locked so that none is cleared away under a batch.
 * A batch need not wait for the disk: the commit that marks the import as staged flushes everything before it.
 */
const liveImports = (keys: number[]): SQL => sql`(
  select key, set_config('synchronous_commit', 'off', true) from ${inventoryImports}
  where key = any(${sql.param(keys)}::int[]) and status <> 'retired' for share
) live`;

/** Writes a JSON batch of `StockRow`s under each of these imports. */
export async function stageRows(db: Db, importKeys: number[], batch: string): Promise<void> {
  await db.execute(sql`
    insert into ${inventoryRows} (import_key, name_hash, position, number_hash, qty, listing)
    select live.key, batch.* from ${liveImports(importKeys)},
      json_to_recordset(${batch}::json) as batch ("nameHash" int, position int, "numberHash" int, qty int, listing json)`);
}

/** Writes an import's rows, each batch while the thread looks up the next, and returns how many it recognised. */
export async function stageImport(ctx: Context, importKey: number, batches: string[]): Promise<number> {
  const unlisted: UnlistedCard[] = [];
  let recognised = 0;
  let writing: Promise<void> | undefined;
  for (const batch of batches) {
    const [identified] = await Promise.all([importThread(ctx).api.identify(batch), writing]);
    recognised += identified.recognised;
    unlisted.push(...identified.unlisted);
    writing = stageRows(ctx.db, [importKey], identified.rows);
  }
  await writing;

  for (const [part, cards] of inBatches(unlisted, UNLISTED_AT_ONCE).entries()) {
    await ctx.db.execute(sql`
      insert into ${inventoryUnlisted} (import_key, part, catalog_version, cards)
      select live.key, ${part}::int, ${ctx.catalog.version}, ${JSON.stringify(cards)}::json from ${liveImports([importKey])}`);
  }
  await ctx.db.update(inventoryImports).set({ staged: true, recognised }).where(eq(inventoryImports.key, importKey));
  return recognised;
}

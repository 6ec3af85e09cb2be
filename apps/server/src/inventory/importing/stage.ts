import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { inventoryImports, inventoryRows, inventoryUnlisted } from '../schema';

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

export async function stageUnlisted(
  db: Db,
  importKey: number,
  part: number,
  catalogVersion: string,
  batch: string,
): Promise<void> {
  await db.execute(sql`
    insert into ${inventoryUnlisted} (import_key, part, catalog_version, cards)
    select live.key, ${part}::int, ${catalogVersion}, ${batch}::json from ${liveImports([importKey])}`);
}

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { inBatches } from '../../../lib/lists';
import { vendorEntries } from '../schema';

const SLICE = 300;

/**
 * Reads a show's vendors in short statements, so that pings get their turn on the embedded database in between.
 * The first decides who is read and in which order. An entry that is deleted before its turn is left out.
 */
export async function readEntries<Columns extends SelectedFields>(
  db: Db,
  columns: Columns,
  where: SQL | undefined,
  order: SQLWrapper[],
): Promise<SelectResultFields<Columns>[]> {
  const { id } = vendorEntries;
  const { ids } = only(
    await db
      .select({ ids: sql<string[]>`coalesce(json_agg(${id} order by ${sql.join(order, sql`, `)}), '[]')` })
      .from(vendorEntries)
      .where(where),
  );
  const found = new Map<string, unknown>();
  for (const slice of inBatches(ids, SLICE)) {
    const rows = await db
      .select({ ...(columns as SelectedFields), sliceKey: id })
      .from(vendorEntries)
      .where(isAnyOf(id, slice));
    for (const { sliceKey, ...row } of rows) found.set(sliceKey, row);
  }
  return ids.flatMap((key) => (found.get(key) ?? []) as SelectResultFields<Columns>[]);
}

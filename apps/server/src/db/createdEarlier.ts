import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { Refusal } from '../lib/refusal';
import type { Db } from './database';

/**
 * What a create with the client's `id` made before, which a repeat returns as it is. A repeat that arrives meanwhile
 * waits for this transaction. The id is refused if its row differs from `owner` in one of those columns.
 */
export async function createdEarlier<Table extends PgTable & { id: PgColumn }>(
  tx: Db,
  table: Table,
  id: string | undefined,
  owner: Partial<Table['$inferSelect']> = {},
): Promise<Table['$inferSelect'] | undefined> {
  if (!id) return undefined;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
  const [row] = await tx
    .select()
    .from(table as PgTable)
    .where(eq(table.id, id));
  if (row && Object.entries(owner).some(([column, value]) => row[column] !== value)) {
    throw Refusal.field('id', 'That id is in use');
  }
  return row;
}

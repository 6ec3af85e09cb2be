import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/jsonRows';
import { batchedLookup } from '../../db/lookup';
import { wants, type WantRow } from './schema';

/** A collector's list, in its order. */
export const findWants = batchedLookup(
  (db) =>
    db
      .select()
      .from(wants)
      .where(isAnyOf(wants.collectorId, sql.placeholder('keys')))
      .orderBy(wants.position)
      .prepare('wants_of'),
  (row) => row.collectorId,
);

const AS_GIVEN = Object.fromEntries(
  Object.keys(getTableColumns(wants)).map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

/** Adds those that are new, and replaces the others. */
export async function writeWants(tx: Db, rows: WantRow[]): Promise<void> {
  await tx
    .insert(wants)
    .select(jsonRows(wants, JSON.stringify(rows)))
    .onConflictDoUpdate({ target: wants.id, set: AS_GIVEN });
}

export async function deleteWants(tx: Db, collectorId: string, ids: string[]): Promise<void> {
  await tx.delete(wants).where(and(eq(wants.collectorId, collectorId), isAnyOf(wants.id, ids)));
}

export async function forgetWantsOf(tx: Db, collectorId: string): Promise<void> {
  await tx.delete(wants).where(eq(wants.collectorId, collectorId));
}

import type { IsoTime } from '@card-show/core';
import { and, desc, eq, inArray, lte } from 'drizzle-orm';

import { only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { stockImports, type ImportRow } from '../schema';

export async function insertImport(db: Db, row: typeof stockImports.$inferInsert): Promise<string> {
  return only(await db.insert(stockImports).values(row).returning({ id: stockImports.id })).id;
}

export async function findImport(db: Db, vendorId: string, id: string): Promise<ImportRow | undefined> {
  const [found] = await db
    .select()
    .from(stockImports)
    .where(and(eq(stockImports.id, id), eq(stockImports.vendorId, vendorId)));
  return found;
}

/** Says whether it was still there. */
export async function deleteImport(tx: Db, id: string): Promise<boolean> {
  return (await tx.delete(stockImports).where(eq(stockImports.id, id)).returning({ id: stockImports.id })).length > 0;
}

export async function deleteImportsOf(db: Db, vendorId: string, { keepNewest = 0 } = {}): Promise<void> {
  const older = db
    .select({ id: stockImports.id })
    .from(stockImports)
    .where(eq(stockImports.vendorId, vendorId))
    .orderBy(desc(stockImports.place))
    .offset(keepNewest);
  await db.delete(stockImports).where(inArray(stockImports.id, older));
}

export async function deleteImportsMadeBy(db: Db, time: IsoTime): Promise<void> {
  await db.delete(stockImports).where(lte(stockImports.createdAt, time));
}

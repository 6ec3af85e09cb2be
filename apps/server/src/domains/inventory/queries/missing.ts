import { MISSING_COPIES_LISTED } from '@card-show/core';
import { and, desc, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { missingCopies } from '../schema';
import type { ItemKey } from './items';

const { vendorId, itemId, reportedAt } = missingCopies;

const idsOf = (rows: { itemId: string }[]): string[] => rows.map((row) => row.itemId);

const selectMissing = oncePer((db: Db) =>
  db
    .select({ vendorId, itemId })
    .from(missingCopies)
    .where(isAnyOf(vendorId, sql.placeholder('vendorIds')))
    .prepare('missing_copies'),
);

export const findMissing = async (db: Db, vendorIds: string[]): Promise<ItemKey[]> =>
  vendorIds.length === 0 ? [] : selectMissing(db).execute({ vendorIds });

export const findLatestMissingIds = async (db: Db, of: string): Promise<string[]> =>
  idsOf(
    await db
      .select({ itemId })
      .from(missingCopies)
      .where(eq(vendorId, of))
      .orderBy(desc(reportedAt), itemId)
      .limit(MISSING_COPIES_LISTED),
  );

/** Returns the items that were not missing before. */
export const insertMissing = async (tx: Db, rows: (typeof missingCopies.$inferInsert)[]): Promise<string[]> =>
  rows.length === 0
    ? []
    : idsOf(await tx.insert(missingCopies).values(rows).onConflictDoNothing().returning({ itemId }));

/** These items, or else all of that vendor's. Returns those that were missing. */
export const deleteMissing = async (tx: Db, of: string, itemIds?: string[]): Promise<string[]> =>
  idsOf(
    await tx
      .delete(missingCopies)
      .where(and(eq(vendorId, of), itemIds && isAnyOf(itemId, itemIds)))
      .returning({ itemId }),
  );

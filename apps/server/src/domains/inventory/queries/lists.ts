import type { IsoTime, ListSettings } from '@card-show/core';
import { and, desc, eq, exists, lte, ne, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { isVendorAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import { stockLists, type ListRow } from '../schema';

/** Literal text, so that the planner sees that the partial indexes apply to prepared statements. */
export const isCurrent = sql`${stockLists.status} = 'current'`;
const isSpare = sql`${stockLists.status} <> 'current'`;

/** A vendor's lists, by name. */
export const findLists = batchedLookup(
  (db) =>
    db
      .select()
      .from(stockLists)
      .where(and(isAnyOf(stockLists.vendorId, sql.placeholder('keys')), isCurrent))
      .orderBy(stockLists.name)
      .prepare('current_lists'),
  (list) => list.vendorId,
);

export function insertLists(db: Db, lists: (typeof stockLists.$inferInsert)[]): Promise<ListRow[]> {
  return db.insert(stockLists).values(lists).returning();
}

export async function updateList(
  db: Db,
  key: number,
  change: Partial<ListSettings & Pick<ListRow, 'status' | 'itemCount' | 'rev' | 'identifiedWith'>>,
): Promise<void> {
  await db.update(stockLists).set(change).where(eq(stockLists.key, key));
}

/** Takes a list's next `rev`, and counts the items that came into stock or went out of it. */
export async function nextRev(tx: Db, key: number, itemsAdded = 0): Promise<number> {
  const change = { rev: sql`${stockLists.rev} + 1`, itemCount: sql`${stockLists.itemCount} + ${itemsAdded}` };
  return only(await tx.update(stockLists).set(change).where(eq(stockLists.key, key)).returning({ rev: stockLists.rev }))
    .rev;
}

async function retire(db: Db, which: SQL | undefined): Promise<void> {
  await db.update(stockLists).set({ status: 'retired' }).where(which);
}

/** Retires those of these lists whose status is still as given. */
export function retireLists(db: Db, lists: ListRow[], status: ListRow['status']): Promise<void> {
  return retire(
    db,
    and(
      isAnyOf(
        stockLists.key,
        lists.map(({ key }) => key),
      ),
      eq(stockLists.status, status),
    ),
  );
}

export const retireListsOf = (db: Db, vendorIds: string[]): Promise<void> =>
  retire(db, and(isAnyOf(stockLists.vendorId, vendorIds), isCurrent));

export const retireListsStagedBy = (db: Db, time: IsoTime): Promise<void> =>
  retire(db, and(isSpare, eq(stockLists.status, 'staging'), lte(stockLists.createdAt, time)));

export function findRetiredLists(db: Db, limit: number): Promise<ListRow[]> {
  return db
    .select()
    .from(stockLists)
    .where(and(isSpare, eq(stockLists.status, 'retired')))
    .limit(limit);
}

/** A vendor's lists that are being staged, or wait to be cleared away. */
export function findSpareLists(db: Db, vendorId: string): Promise<ListRow[]> {
  return db
    .select()
    .from(stockLists)
    .where(and(isSpare, eq(stockLists.vendorId, vendorId)));
}

export async function deleteList(db: Db, key: number): Promise<void> {
  await db.delete(stockLists).where(eq(stockLists.key, key));
}

/** The lists that other packs or rules identified, those of vendors who are at a show first. */
export function findOutdatedLists(db: Db, identifiedWith: string): Promise<{ list: ListRow; isAtShow: boolean }[]> {
  const isAtShow = exists(
    db
      .select()
      .from(attendances)
      .where(and(eq(attendances.userId, stockLists.vendorId), isVendorAttendance)),
  ).mapWith(Boolean);
  return db
    .select({ list: stockLists, isAtShow })
    .from(stockLists)
    .where(and(isCurrent, ne(stockLists.identifiedWith, identifiedWith)))
    .orderBy(desc(isAtShow), desc(stockLists.key));
}

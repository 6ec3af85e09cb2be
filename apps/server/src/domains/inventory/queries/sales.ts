import type { IsoTime } from '@card-show/core';
import { and, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import { only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { attendances } from '../../shows/schema';
import { sales, type SaleRow } from '../schema';

export async function findSale(db: Db, id: string): Promise<SaleRow | undefined> {
  return (await db.select().from(sales).where(eq(sales.id, id)))[0];
}

/** Newest first, with those that were undone. */
export function findWalkUpSales(db: Db, vendorId: string, limit: number, showId?: string): Promise<SaleRow[]> {
  return db
    .select()
    .from(sales)
    .where(and(eq(sales.vendorId, vendorId), eq(sales.walkUp, true), showId ? eq(sales.showId, showId) : undefined))
    .orderBy(desc(sales.soldAt), desc(sales.id))
    .limit(limit);
}

export async function insertSale(tx: Db, sale: typeof sales.$inferInsert): Promise<SaleRow> {
  return only(await tx.insert(sales).values(sale).returning());
}

export async function updateSalePrice(tx: Db, id: string, price: number | null): Promise<void> {
  await tx.update(sales).set({ price }).where(eq(sales.id, id));
}

export async function markUndone(tx: Db, id: string, undoneAt: IsoTime): Promise<SaleRow> {
  return only(await tx.update(sales).set({ undoneAt }).where(eq(sales.id, id)).returning());
}

export async function deleteOlderUndoneSales(tx: Db, vendorId: string, kept: number): Promise<void> {
  const older = tx
    .select({ id: sales.id })
    .from(sales)
    .where(and(eq(sales.vendorId, vendorId), isNotNull(sales.undoneAt)))
    .orderBy(desc(sales.undoneAt))
    .offset(kept);
  await tx.delete(sales).where(inArray(sales.id, older));
}

/** Counts the sold copies that an import brought back against each item's sales, the latest first. */
export async function markRestocked(
  tx: Db,
  vendorId: string,
  copies: { itemId: string; qty: number }[],
): Promise<void> {
  await tx.execute(sql`
    update ${sales} set restocked = least(qty, restocked + share.copies) from (
      select id, back.qty + sale.qty - restocked
        - sum(sale.qty - restocked) over (partition by item_id order by sold_at desc, id) as copies
      from json_to_recordset(${JSON.stringify(copies)}::json) as back ("itemId" uuid, qty int)
      join ${sales} sale on item_id = back."itemId" and vendor_id = ${vendorId} and undone_at is null
    ) share
    where ${sales.id} = share.id and share.copies > 0`);
}

export async function deleteWalkUpSalesOf(tx: Db, vendorId: string): Promise<void> {
  await tx.delete(sales).where(and(eq(sales.vendorId, vendorId), eq(sales.walkUp, true)));
}

/** Whether someone has ever entered a show as a vendor. */
export async function wasVendorAt(db: Db, userId: string, showId: string): Promise<boolean> {
  const isTheirs = and(eq(attendances.userId, userId), eq(attendances.showId, showId), eq(attendances.role, 'vendor'));
  return (await db.$count(attendances, isTheirs)) > 0;
}

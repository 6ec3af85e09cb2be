import type { Inventory, MatchedRow } from '@card-show/core';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { batchedLookup } from '../../db/lookup';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { parseRowId, rowId, showRow } from './rows';
import { inventoryImports, inventoryRows } from './schema';

type Import = typeof inventoryImports.$inferSelect;

/** Small enough that a ping never waits long behind one. */
const PAGE_ROWS = 400;

const isCurrent = sql`${inventoryImports.status} = 'current'`;
const isCurrentOf = (vendorId: string): SQL | undefined => and(eq(inventoryImports.vendorId, vendorId), isCurrent);

const findCurrent = batchedLookup(
  (db) =>
    db
      .select()
      .from(inventoryImports)
      .where(and(isAnyOf(inventoryImports.vendorId, sql.placeholder('keys')), isCurrent))
      .prepare('current_imports'),
  (row) => row.vendorId,
);

const findSales = batchedLookup(
  (db) => {
    const { importKey, nameHash, position, sold } = inventoryRows;
    return db
      .select({ importKey, nameHash, position, sold })
      .from(inventoryRows)
      .where(and(isAnyOf(importKey, sql.placeholder('keys')), sql`${sold} > 0`))
      .prepare('sold_rows');
  },
  (row) => String(row.importKey),
);

/** Retired imports match nothing, and a job deletes them. */
export async function retireImports(db: Db, which: SQL | undefined): Promise<void> {
  await db.update(inventoryImports).set({ status: 'retired' }).where(which);
}

export async function forgetStockOf(tx: Db, userId: string): Promise<void> {
  await retireImports(tx, eq(inventoryImports.vendorId, userId));
}

export async function asInventory(db: Db, found: Import): Promise<Inventory> {
  const { key, id, format, rowCount, totalQty, recognised, confirmedAt, createdAt } = found;
  const sales = await findSales(db, String(key));
  const soldById = Object.fromEntries(sales.map((row) => [rowId(row), row.sold]));
  return { id, format, rowCount, totalQty, recognised, confirmedAt: confirmedAt ?? createdAt, sold: soldById };
}

export async function currentInventory(ctx: Context, actor: Actor): Promise<Inventory | null> {
  const [found] = await findCurrent(ctx.db, actor.id);
  return found ? asInventory(ctx.db, found) : null;
}

export async function listStock(ctx: Context, actor: Actor, id: string): Promise<MatchedRow[]> {
  const requireCurrent = async (): Promise<Import> => {
    const [found] = await findCurrent(ctx.db, actor.id);
    if (found?.id !== id) throw new Refusal('NO_SUCH_IMPORT');
    return found;
  };
  const { key } = await requireCurrent();
  const { importKey, nameHash, position } = inventoryRows;
  const inFileOrder: MatchedRow[] = [];
  let after: SQL | undefined;
  for (;;) {
    const page = await ctx.db
      .select()
      .from(inventoryRows)
      .where(and(eq(importKey, key), after))
      .orderBy(nameHash, position)
      .limit(PAGE_ROWS);
    for (const row of page) inFileOrder[row.position] = showRow(rowId(row), row.qty, row.listing);
    const last = page.at(PAGE_ROWS - 1);
    if (!last) break;
    after = gt(sql`(${nameHash}, ${position})`, sql`(${last.nameHash}, ${last.position})`);
  }
  // An import replaced between two pages may have lost rows already.
  await requireCurrent();
  return inFileOrder.flat();
}

async function changeSold({ tx, events }: Transaction, vendorId: string, id: string, by: 1 | -1): Promise<boolean> {
  const key = parseRowId(id);
  if (!key) return false;
  const { importKey, nameHash, position, sold, qty } = inventoryRows;
  const current = tx.select({ key: inventoryImports.key }).from(inventoryImports).where(isCurrentOf(vendorId));
  const changed = await tx
    .update(inventoryRows)
    .set({ sold: sql`${sold} + ${by}` })
    .where(
      and(
        eq(importKey, key.importKey),
        eq(importKey, current),
        eq(nameHash, key.nameHash),
        eq(position, key.position),
        sql`${sold} + ${by} between 0 and ${qty}`,
      ),
    )
    .returning({ sold });
  if (changed.length > 0) events.stale({ user: vendorId }, 'inventory', 'pings');
  return changed.length > 0;
}

/** Lowers a `MatchedRow` by one. False, with nothing changed, if none is left or the inventory has been replaced. */
export const takeFromStock = (transaction: Transaction, vendorId: string, id: string): Promise<boolean> =>
  changeSold(transaction, vendorId, id, 1);

/** Undoes a `takeFromStock` that returned true, unless the inventory has been replaced since. */
export const returnToStock = (transaction: Transaction, vendorId: string, id: string): Promise<boolean> =>
  changeSold(transaction, vendorId, id, -1);

import {
  ITEMS_PER_PAGE,
  STOCK_RULES,
  stockText,
  stockTextFilter,
  type Inventory,
  type StockItem,
  type StockList,
} from '@card-show/core';

import type { Db } from '../../db/database';
import { asStockItem, type ItemInList } from './items';
import { requireList } from './lists';
import { itemPages } from './queries/items';
import { findLists } from './queries/lists';
import { findWalkUpSales } from './queries/sales';
import { asStockSale } from './sales';
import type { ItemRow, ListRow } from './schema';

function asStockList({ key, name, atShow, priceRule, importId, createdAt, rev }: ListRow): StockList {
  return { key, name, atShow, priceRule, importedAt: importId ? createdAt : null, rev };
}

/** With `salesAt`, it has that show's sales alone. */
export async function readInventory(db: Db, vendorId: string, salesAt?: string): Promise<Inventory> {
  const lists = await findLists(db, vendorId);
  const sales = await findWalkUpSales(db, vendorId, STOCK_RULES.recentSales, salesAt);
  return { lists: lists.map(asStockList), recentSales: sales.map(asStockSale) };
}

/** A list's items, page by page. It ends with a refusal if the list was replaced meanwhile, since items may be missing. */
export async function* readList(
  db: Db,
  list: ListRow,
  changedAfter?: number,
  afterId?: string,
): AsyncGenerator<ItemInList[]> {
  for await (const page of itemPages(db, list.key, changedAfter, afterId)) {
    yield (JSON.parse(page) as ItemRow[]).map((item) => ({ item, list }));
  }
  await requireList(db, list.vendorId, ({ key }) => key === list.key);
}

/** Compressed, about as large as a part of a file, and for the same reason: see `PART_BYTES`. */
const CHANGES_PER_PAGE = 800;

/** `rev` is read first, so a change that comes between two pages is sent again the next time. */
export async function readChanges(
  db: Db,
  vendorId: string,
  { list: listKey, since, after }: { list: number; since?: number; after?: string },
): Promise<{ rev: number; items: StockItem[]; next?: string }> {
  const list = await requireList(db, vendorId, ({ key }) => key === listKey);
  const items: StockItem[] = [];
  for await (const page of readList(db, list, since, after)) {
    items.push(...page.map(({ item }) => asStockItem(item, list.priceRule)));
    if (items.length >= CHANGES_PER_PAGE) return { rev: list.rev, items, next: items.at(-1)?.id };
  }
  return { rev: list.rev, items };
}

export async function searchStock(
  db: Db,
  vendorId: string,
  { q, page }: { q: string; page: number },
): Promise<{ items: (StockItem & { list: string })[]; nextPage: number | null }> {
  const hasWords = stockTextFilter(q);
  const [start, end] = [(page - 1) * ITEMS_PER_PAGE, page * ITEMS_PER_PAGE];
  const found: (StockItem & { list: string })[] = [];
  for (const list of await findLists(db, vendorId)) {
    for await (const some of readList(db, list)) {
      const items = some.map(({ item }) => ({ ...asStockItem(item, list.priceRule), list: list.name }));
      found.push(...items.filter((item) => item.qty > 0 && hasWords(stockText(item))));
      if (found.length > end) return { items: found.slice(start, end), nextPage: page + 1 };
    }
  }
  return { items: found.slice(start), nextPage: null };
}

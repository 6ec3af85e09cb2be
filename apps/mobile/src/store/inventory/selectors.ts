import { tablePrice, type StockItem, type StockSale } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';
import { sellToWalkUp, undoWalkUpSale } from './sales';
import { newestSaleFirst, type ListFacts } from './slices';

export interface HeldList extends ListFacts {
  /** As downloaded. */
  stored: readonly StockItem[];
  /** As they are now, sold out or not: the stored ones at the same places, then any that were added. See `priced`. */
  items: readonly StockItem[];
  itemCount: number;
  totalQty: number;
}

/** Of two changes to one item, the later counts. */
export function withChanges(items: readonly StockItem[], changes: StockItem[]): readonly StockItem[] {
  if (changes.length === 0) return items;
  const left = new Map(changes.map((item) => [item.id, item]));
  const current = items.map((item) => {
    const changed = left.get(item.id);
    return changed && left.delete(item.id) ? changed : item;
  });
  return current.concat([...left.values()]);
}

/** An item with the price that its list's rule gives now. A new rule needs no download. */
export function priced(item: StockItem, { priceRule }: Pick<ListFacts, 'priceRule'>): StockItem {
  return item.filePrice === undefined ? item : { ...item, price: tablePrice(item.filePrice, priceRule) };
}

export interface ShownSale extends StockSale {
  /** The copies that the server has yet to take off the item, or below zero, to put back. */
  unsentQty: number;
}

/** Walk-up sales as the vendor has made and undone them, whether or not the server has heard. Newest first. */
export const selectSales = createSelector(
  [(state: RootState) => state.inventory.recentSales, sellToWalkUp.selectWaiting, undoWalkUpSale.selectWaiting],
  (recorded, waiting, undoing): ShownSale[] => {
    const sales = new Map<string, ShownSale>(waiting.map((sale) => [sale.id, { ...sale, unsentQty: sale.qty }]));
    for (const sale of recorded) sales.set(sale.id, { ...sale, unsentQty: 0 });
    for (const { id } of undoing) {
      const sale = sales.get(id);
      if (sale && !sale.undone) sales.set(id, { ...sale, undone: true, unsentQty: sale.unsentQty - sale.qty });
    }
    return [...sales.values()].sort(newestSaleFirst);
  },
);

const selectUncountedSales = createSelector(
  [selectSales, (state: RootState) => state.inventory.soldBeforeUpgrade],
  (sales, earlier = []) => {
    const sold = new Map<string | null, number>(earlier.map(({ itemId, qty }) => [itemId, qty]));
    for (const { itemId, unsentQty } of sales) if (unsentQty) sold.set(itemId, (sold.get(itemId) ?? 0) + unsentQty);
    return sold;
  },
);

/** The lists with what is left of each item. Undefined until they are all on the device. */
export const selectStock = createSelector(
  [
    (state: RootState) => state.inventory.lists,
    (state: RootState) => state.stockRows.lists,
    (state: RootState) => state.inventory.changes,
    selectUncountedSales,
  ],
  (lists, rows, changes, sold): HeldList[] | undefined => {
    if (!lists?.every(({ key }) => rows[key])) return undefined;
    return lists.map((list) => {
      const stored = rows[list.key]?.items ?? [];
      const items = withChanges(stored, Object.values(changes[list.key]?.items ?? {})).map((item) =>
        sold.has(item.id) ? { ...item, qty: Math.max(0, item.qty - (sold.get(item.id) ?? 0)) } : item,
      );
      const itemCount = items.reduce((count, { qty }) => count + Math.sign(qty), 0);
      return { ...list, stored, items, itemCount, totalQty: items.reduce((sum, { qty }) => sum + qty, 0) };
    });
  },
);

import { randomUUID } from 'node:crypto';

import type { IsoTime } from '@card-show/core';

import { groupBy, inBatches } from '../../../lib/lists';
import { identityColumns, priceOf, SHOWN_ALIKE, storedIdentity } from '../items';
import type { UnlistedCard } from '../listing';
import type { ItemRow, ListRow, NewItemRow } from '../schema';
import { filePriceOf, hasNewPrice, pairItems, soldYetListed, type StoredList } from './pairing';
import { distinctCards, type FileItem } from './prepare';

/** The embedded database is one connection, so a ping waits for whichever batch is being written. */
const BATCH_ITEMS = 150;

/** What to write under one new list. */
export interface ListPlan {
  key: number;
  itemCount: number;
  /** Some of its items bring a sale or a typed price with them. */
  hasHistory: boolean;
  /** `NewItemRow`s as JSON, which the main thread passes on unread. */
  batches: string[];
  /** One item of each listing that has too many for all to be shown. */
  crowdedIds: string[];
  unlisted: UnlistedCard[];
}

export interface ImportPlan {
  lists: ListPlan[];
  /** Sold copies that the file brings back into stock. */
  restocked: { itemId: string; qty: number }[];
}

/** Version 7 UUIDs that count up, so that the order of a list's ids is that of its file. */
function idsInOrder(time: IsoTime): (position: number) => string {
  const ms = Date.parse(time).toString(16).padStart(12, '0');
  const start = `${ms.slice(0, 8)}-${ms.slice(8)}-7${randomUUID().slice(15, 31)}`;
  return (position) => start + position.toString(16).padStart(5, '0');
}

/** The app's own export has table prices, which must not go through a price rule a second time. */
function typedPriceOf(row: FileItem, stored: ItemRow | undefined, { priceRule }: ListRow): number | undefined {
  if (!row.exported) return stored && !hasNewPrice(row, stored) ? (stored.typedPrice ?? undefined) : undefined;
  const byRule = priceOf({ filePrice: filePriceOf(row), typedPrice: null }, priceRule);
  return row.exported.priceTyped || row.price !== byRule ? row.price : undefined;
}

function planList(key: number, items: NewItemRow[], rows: FileItem[]): ListPlan {
  const inStock = items.filter(({ qty }) => qty > 0);
  const crowdedIds: string[] = [];
  for (const alike of groupBy(inStock, ({ cardId, listing }) => cardId + JSON.stringify(listing)).values()) {
    if (alike.length > SHOWN_ALIKE) crowdedIds.push(alike[0].id);
    else for (const item of alike) item.shown = true;
  }
  return {
    key,
    itemCount: inStock.length,
    hasHistory: items.some(({ sold, typedPrice }) => sold || typeof typedPrice === 'number'),
    batches: inBatches(items, BATCH_ITEMS).map((batch) => JSON.stringify(batch)),
    crowdedIds,
    unlisted: distinctCards(rows.flatMap(({ unlisted }) => unlisted ?? [])),
  };
}

/**
 * Turns a file's items into those of new lists. Each goes to the list that it names, or else to the first.
 * One that is in a replaced list keeps its id, its typed price and its picked printing.
 */
export function planImport(
  rows: FileItem[],
  lists: [ListRow, ...ListRow[]],
  replaced: StoredList[],
  keepSold: boolean,
): ImportPlan {
  const listNamed = (name?: string): ListRow => lists.find((list) => list.name === name) ?? lists[0];
  const pairs = pairItems(rows, replaced);
  const newId = idsInOrder(lists[0].createdAt);
  const restocked: ImportPlan['restocked'] = [];

  const items = rows.map((row, position): NewItemRow => {
    const [list, stored] = [listNamed(row.exported?.list), pairs.get(row)];
    const sold = stored ? soldYetListed(row, stored) : 0;
    const keptSold = keepSold ? sold : 0;
    if (stored && sold > keptSold) restocked.push({ itemId: stored.id, qty: sold });
    const keepsPrinting = !!stored?.picked && row.picked === undefined;
    return {
      listKey: list.key,
      id: stored?.id ?? newId(position),
      vendorId: list.vendorId,
      listing: row.listing,
      cert: row.cert,
      location: row.location,
      sku: row.sku,
      picked: keepsPrinting || !!row.picked || undefined,
      qty: row.qty - keptSold,
      sold: keptSold,
      filePrice: filePriceOf(row),
      typedPrice: typedPriceOf(row, stored, list),
      shown: false,
      ...identityColumns(keepsPrinting ? storedIdentity(stored) : row.identity),
    };
  });

  // A sold item that the file no longer has stays for one more import, with no copies, so that the sale can be undone.
  const kept = new Set(pairs.values());
  for (const { list, items: stored } of replaced) {
    const soldOut = { listKey: listNamed(list.name).key, qty: 0, sold: 0, rev: 0, shown: false, hiddenQty: 0 };
    for (const item of stored) if (item.sold > 0 && !kept.has(item)) items.push({ ...item, ...soldOut });
  }

  const itemsByList = groupBy(items, ({ listKey }) => listKey);
  const rowsByList = groupBy(rows, ({ exported }) => listNamed(exported?.list).key);
  return {
    lists: lists.map(({ key }) => planList(key, itemsByList.get(key) ?? [], rowsByList.get(key) ?? [])),
    restocked,
  };
}

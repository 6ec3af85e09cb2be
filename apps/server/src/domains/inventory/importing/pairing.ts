import { cardKey, foldText, IMPORT_RULES, type ReplacedList } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { asStockItem } from '../items';
import type { ItemRow, ListRow } from '../schema';
import type { FileItem } from './prepare';

export interface StoredList {
  list: ListRow;
  items: ItemRow[];
}

/** What tells an item from the others, most telling first. */
interface Marks {
  copy: string;
  list: string | undefined;
  place: string;
  price: number | null;
}

/** A row and an item are one if they are the same copy. Where several are, the closest likeness goes first. */
const LIKENESSES: (keyof Marks)[][] = [
  ['copy', 'list', 'place', 'price'],
  ['copy', 'place', 'price'],
  ['copy', 'place'],
  ['copy', 'price'],
  ['copy'],
];

export const filePriceOf = ({ price, exported }: FileItem): number | null =>
  (exported && price !== undefined ? exported.filePrice : price) ?? null;

function marksOf({ listing, cert, location, sku }: FileItem | ItemRow, price: number | null, list?: string): Marks {
  const { name, set, setCode, number, year, variant, rarity, condition, language = 'en', grade } = listing;
  const details = foldText([year, variant, rarity, condition, language, grade?.company, grade?.value, cert].join(' '));
  return {
    copy: `${cardKey({ name, set: set ?? setCode, number })}|${details}`,
    list,
    place: [location, sku].join('|'),
    price,
  };
}

/** For each of a file's items that is already in these lists, the stored item. */
export function pairItems(fileItems: FileItem[], stored: StoredList[]): Map<FileItem, ItemRow> {
  const pairs = new Map<FileItem, ItemRow>();
  // They are taken from the end: those in stock first, in their order.
  let free = stored
    .flatMap(({ list, items }) => items.map((item) => ({ item, marks: marksOf(item, item.filePrice, list.name) })))
    .sort((a, b) => Math.sign(b.item.qty) - Math.sign(a.item.qty))
    .reverse();
  if (free.length === 0) return pairs;
  let unpaired = fileItems.map((item) => ({ item, marks: marksOf(item, filePriceOf(item), item.exported?.list) }));

  for (const likeness of LIKENESSES) {
    const keyOf = ({ marks }: { marks: Marks }): string => likeness.map((mark) => marks[mark]).join('\n');
    const alike = groupBy(free, keyOf);
    for (const row of unpaired) {
      const twin = alike.get(keyOf(row))?.pop();
      if (twin) pairs.set(row.item, twin.item);
    }
    const taken = new Set(pairs.values());
    free = free.filter(({ item }) => !taken.has(item));
    unpaired = unpaired.filter(({ item }) => !pairs.has(item));
  }
  return pairs;
}

/** How many of the copies sold here the file still has. None, if the vendor has already taken them out of it. */
export const soldYetListed = (row: FileItem, stored: ItemRow): number =>
  Math.max(0, Math.min(stored.sold, row.qty - stored.qty));

/** A typed price stands until the file itself has a new price for that item. */
export const hasNewPrice = (row: FileItem, stored: ItemRow): boolean =>
  ![null, stored.filePrice].includes(filePriceOf(row));

export function compareWithList(fileItems: FileItem[], stored: StoredList): ReplacedList {
  const { name, itemCount, priceRule } = stored.list;
  const pairs = [...pairItems(fileItems, [stored])];
  const sold = pairs.flatMap(([row, item]) => {
    const qty = soldYetListed(row, item);
    return qty > 0 ? [{ ...item, qty }] : [];
  });
  return {
    name,
    itemCount,
    soldQty: sold.reduce((sum, { qty }) => sum + qty, 0),
    sold: sold.slice(0, IMPORT_RULES.listedSold).map((item) => asStockItem(item, priceRule)),
    repriced: pairs.filter(([row, item]) => item.typedPrice !== null && hasNewPrice(row, item)).length,
  };
}

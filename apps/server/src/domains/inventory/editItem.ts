import { STOCK_RULES, type ChangedItem, type ItemEdit, type StockChange, type StockSale } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { Audience } from '../../context/events';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { asChangedItem, type ItemInList } from './items';
import { confirmCopies } from './missing';
import { chooseShown, findItems, updateItem } from './queries/items';
import { findLists, nextRev } from './queries/lists';
import { readName } from './rules/names';
import type { ItemRow } from './schema';

type ItemChange = Partial<Pick<ItemRow, 'qty' | 'sold' | 'filePrice' | 'typedPrice'>>;

export async function findItem(db: Db, vendorId: string, itemId: string): Promise<ItemInList | undefined> {
  return (await findItems(db, [{ vendorId, itemId }]))[0];
}

export async function requireItem(db: Db, vendorId: string, itemId: string): Promise<ItemInList> {
  const found = await findItem(db, vendorId, itemId);
  if (!found) throw new Refusal('NO_SUCH_ITEM');
  return found;
}

export const countItems = (lists: { itemCount: number }[]): number =>
  lists.reduce((sum, { itemCount }) => sum + itemCount, 0);

export async function requireRoomForOne(tx: Db, list: ItemInList['list']): Promise<void> {
  const isFull =
    list.itemCount >= STOCK_RULES.maxListItems ||
    countItems(await findLists(tx, list.vendorId)) >= STOCK_RULES.maxItems;
  if (isFull) throw new Refusal('TOO_MANY_ITEMS');
}

/** Every change to an item goes through here, with its vendor locked. */
export async function saveItem(tx: Db, { item, list }: ItemInList, change: ItemChange): Promise<ItemInList> {
  const rev = await nextRev(tx, list.key, Math.sign(change.qty ?? item.qty) - Math.sign(item.qty));
  const saved = await updateItem(tx, item, { ...change, rev });
  await chooseShown(tx, list.key, [item.id]);
  return { item: saved, list };
}

/** Sends one change to every device at a vendor's table, and returns it. */
export function tellDevices(
  { events }: Transaction,
  vendorId: string,
  saved?: ItemInList,
  sale?: StockSale,
  to: Audience = { table: vendorId },
): StockChange {
  const change = { item: saved && asChangedItem(saved), sale };
  const nameStem = saved && readName(saved.item.reading?.name ?? saved.item.listing.name).stem;
  if (saved || sale) events.emit(to, 'stock:changed', { ...change, nameStem });
  if (sale) events.changed('vendorDay', vendorId);
  return change;
}

/** A price of null leaves the item without one. */
export async function editItem(
  transaction: Transaction,
  vendorId: string,
  itemId: string,
  { qty, price }: ItemEdit,
): Promise<ChangedItem> {
  const { tx } = transaction;
  await lockPeople(tx, vendorId);
  const found = await requireItem(tx, vendorId, itemId);
  if (qty && found.item.qty === 0) await requireRoomForOne(tx, found.list);
  const saved = await saveItem(tx, found, { qty, typedPrice: price, ...(price === null && { filePrice: null }) });
  if (qty !== undefined) await confirmCopies(transaction, vendorId, [itemId]);
  tellDevices(transaction, vendorId, saved);
  return asChangedItem(saved);
}

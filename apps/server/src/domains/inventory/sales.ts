import {
  STOCK_RULES,
  totalPrice,
  type Card,
  type CopyWords,
  type IsoTime,
  type StockChange,
  type StockSale,
  type WalkUpSale,
} from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { currentAttendance, staffIdOf, tableAudience } from '../shows';
import { findItem, requireItem, saveItem, tellDevices } from './editItem';
import { asChangedItem, copyWordsOf, priceOf, type ItemInList } from './items';
import { deleteOlderUndoneSales, findSale, insertSale, markUndone, wasVendorAt } from './queries/sales';
import type { SaleRow } from './schema';

export type NewSale = Pick<SaleRow, 'id' | 'vendorId' | 'soldById' | 'showId' | 'walkUp' | 'qty'> & {
  /** Paid for all the copies. Left out, it is their table price. */
  price?: number | null;
  soldAt?: IsoTime;
} & ({ itemId: string } | { card: Card });

export function asStockSale({
  id,
  itemId,
  copy,
  qty,
  price,
  soldAt,
  undoneAt,
  soldById,
  vendorId,
}: SaleRow): StockSale {
  return { id, itemId, copy, qty, price, soldAt, undone: undoneAt !== null, ...staffIdOf(soldById, vendorId) };
}

/** A deal shows its own sales, so the stock lists only the others. */
const ifWalkUp = (sale: SaleRow): StockSale | undefined => (sale.walkUp ? asStockSale(sale) : undefined);

const findItemOf = async (tx: Db, { vendorId, itemId }: SaleRow): Promise<ItemInList | undefined> =>
  itemId ? findItem(tx, vendorId, itemId) : undefined;

/** The reply to a repeat. */
async function asItStands(tx: Db, sale: SaleRow): Promise<StockChange> {
  const found = await findItemOf(tx, sale);
  return { item: found && asChangedItem(found), sale: ifWalkUp(sale) };
}

/** Of a sale elsewhere, staff learn only that the stock has changed. */
async function tellOfSale(transaction: Transaction, sale: SaleRow, item?: ItemInList): Promise<StockChange> {
  const { vendorId } = sale;
  if (!sale.walkUp) return tellDevices(transaction, vendorId, item);
  const to = await tableAudience(transaction.tx, vendorId, sale.showId);
  if ('user' in to) transaction.events.changed('inventory', vendorId);
  return tellDevices(transaction, vendorId, item, asStockSale(sale), to);
}

async function takeCopies(tx: Db, sale: NewSale): Promise<{ copy: CopyWords; lowered?: ItemInList }> {
  if (!('itemId' in sale)) {
    const { id, name, set, number } = sale.card;
    return { copy: { cardId: id, name, set, number, variant: null, condition: null, grade: null } };
  }
  const found = await requireItem(tx, sale.vendorId, sale.itemId);
  const { qty, sold } = found.item;
  if (qty < sale.qty) throw new Refusal('OUT_OF_STOCK', qty > 0 ? `You have only ${qty} of that in stock` : undefined);
  return {
    copy: copyWordsOf(found.item),
    lowered: await saveItem(tx, found, { qty: qty - sale.qty, sold: sold + sale.qty }),
  };
}

/** Records a sale and lowers its item. A repeated id changes nothing, even after an undo. */
export async function recordSale(transaction: Transaction, sale: NewSale): Promise<StockChange> {
  const { tx, now } = transaction;
  const { vendorId, soldAt = now } = sale;
  await lockPeople(tx, vendorId);
  const repeated = await findSale(tx, sale.id);
  if (repeated?.vendorId === vendorId) return asItStands(tx, repeated);
  if (repeated) throw Refusal.field('id', 'That id has been used');

  const { copy, lowered } = await takeCopies(tx, sale);
  const { price = totalPrice(lowered ? priceOf(lowered.item, lowered.list.priceRule) : null, sale.qty) } = sale;
  const recorded = await insertSale(tx, { ...sale, copy, price, soldAt: soldAt < now ? soldAt : now });
  return tellOfSale(transaction, recorded, lowered);
}

/** Puts a sale's copies back, once, if their item is still in a list. */
export async function undoSale(transaction: Transaction, vendorId: string, saleId: string): Promise<StockChange> {
  const { tx, now } = transaction;
  await lockPeople(tx, vendorId);
  const sale = await findSale(tx, saleId);
  if (sale?.vendorId !== vendorId) throw new Refusal('NO_SUCH_SALE');
  if (sale.undoneAt) return asItStands(tx, sale);

  const found = await findItemOf(tx, sale);
  const copies = sale.qty - sale.restocked;
  const restored =
    found && (await saveItem(tx, found, { qty: found.item.qty + copies, sold: Math.max(0, found.item.sold - copies) }));
  await deleteOlderUndoneSales(tx, vendorId, STOCK_RULES.undoneSales - 1);
  return tellOfSale(transaction, await markUndone(tx, saleId, now), restored);
}

/** A sale to someone who never pinged. It counts for a show only if the vendor has sold there. */
export async function sellToWalkUp(
  transaction: Transaction,
  seller: Pick<SaleRow, 'vendorId' | 'soldById'>,
  itemId: string,
  sale: WalkUpSale,
): Promise<StockChange> {
  const { tx } = transaction;
  const { showId: claimed = (await currentAttendance(tx, seller.soldById))?.showId } = sale;
  const showId = claimed && (await wasVendorAt(tx, seller.vendorId, claimed)) ? claimed : null;
  return recordSale(transaction, { ...sale, ...seller, showId, itemId, walkUp: true });
}

/** A deal's sale is undone through its deal. */
export async function undoWalkUpSale(transaction: Transaction, vendorId: string, saleId: string): Promise<StockChange> {
  if (!(await findSale(transaction.tx, saleId))?.walkUp) throw new Refusal('NO_SUCH_SALE');
  return undoSale(transaction, vendorId, saleId);
}

import {
  addMs,
  DAY,
  type ChangedItem,
  type ImportChoice,
  type Inventory,
  type ItemEdit,
  type ListSettings,
  type NewItem,
  type StockChange,
  type WalkUpSale,
} from '@card-show/core';

import type { Actor, Context, Seller, Transaction } from '../context/context';
import * as inventory from '../domains/inventory';
import { answerOpenPings, correctOffers } from '../domains/pings';
import { findCard } from '../domains/search';
import { currentAttendance, findTableLeft, requireNotStaff, vendorIdAt } from '../domains/shows';
import { batched } from '../lib/batched';

const takeTurn = batched<Context, { vendorId: string; work(): Promise<unknown> }, unknown>(
  { maxSize: 1, groupBy: ({ vendorId }) => vendorId },
  async (_ctx, [{ work }]) => [await work()],
);

/** An import starts over if the stock changes under it, so a vendor's other changes wait for it. */
const inTurn = <T>(ctx: Context, vendorId: string, work: () => Promise<T>): Promise<T> =>
  takeTurn(ctx, { vendorId, work }) as Promise<T>;

/** How far a change reaches. Unless it says otherwise, any item may have come or gone. */
interface Reach {
  itemIds?: string[];
  onlyTakes?: true;
}

/** What follows from any change to a vendor's stock. */
async function followStock(transaction: Transaction, vendorId: string, reach: Reach = {}): Promise<void> {
  await correctOffers(transaction, [vendorId], reach.itemIds);
  if (!reach.onlyTakes) answerOpenPings(transaction, [vendorId]);
}

function changeStock<T>(
  ctx: Context,
  vendorId: string,
  change: (transaction: Transaction) => Promise<T>,
  reach?: Reach,
): Promise<T> {
  return inTurn(ctx, vendorId, () =>
    ctx.transact(async (transaction) => {
      const result = await change(transaction);
      await followStock(transaction, vendorId, reach);
      return result;
    }),
  );
}

export async function importStock(
  ctx: Context,
  { id: vendorId }: Actor,
  importId: string,
  choice?: ImportChoice | null,
): Promise<Inventory> {
  await inTurn(ctx, vendorId, () =>
    inventory.confirmImport(ctx, { ...choice, vendorId, importId }, (transaction) =>
      followStock(transaction, vendorId),
    ),
  );
  return inventory.readInventory(ctx.db, vendorId);
}

const LISTED_PRICES = "Only the table's vendor can set a listed price";

export async function addItem(ctx: Context, seller: Seller, item: NewItem): Promise<ChangedItem> {
  const { vendorId } = seller;
  if (item.price != null) requireNotStaff(seller, LISTED_PRICES);
  const at = await currentAttendance(ctx.db, vendorId);
  const card = await findCard(ctx, { userId: seller.id, showId: at?.showId, cardId: item.cardId });
  return changeStock(
    ctx,
    vendorId,
    (transaction) => inventory.addItem(transaction, ctx.catalog, vendorId, card, item),
    { itemIds: [item.id] },
  );
}

export function editItem(ctx: Context, seller: Seller, itemId: string, edit: ItemEdit): Promise<ChangedItem> {
  const { vendorId } = seller;
  if (edit.price !== undefined) requireNotStaff(seller, LISTED_PRICES);
  return changeStock(ctx, vendorId, (transaction) => inventory.editItem(transaction, vendorId, itemId, edit), {
    itemIds: [itemId],
  });
}

/** Returns the items that are still missing. */
export async function confirmCopies(ctx: Context, { vendorId }: Seller, itemIds: string[]): Promise<string[]> {
  await changeStock(ctx, vendorId, (transaction) => inventory.confirmCopies(transaction, vendorId, itemIds), {
    itemIds,
  });
  return inventory.findLatestMissingIds(ctx.db, vendorId);
}

/**
 * Records or undoes a sale for the table that the person worked at its show. One that staff made with no signal may come
 * after they have left. It still counts for a day, unless they were removed, and its reply tells them nothing of the stock.
 */
async function atTableWorked(
  ctx: Context,
  seller: Seller,
  showId: string | null | undefined,
  change: (vendorId: string) => Promise<StockChange>,
): Promise<StockChange> {
  if (showId === undefined) return change(seller.vendorId);
  const at = await currentAttendance(ctx.db, seller.id);
  const isSellingThere = at?.showId === showId && at.roles.includes('vendor');
  const left = isSellingThere ? undefined : await findTableLeft(ctx.db, seller.id, addMs(ctx.now(), -DAY));
  if (left?.showId !== showId) return change(vendorIdAt(seller, showId));
  await change(left.vendorId);
  return {};
}

export const sellToWalkUp = (ctx: Context, seller: Seller, itemId: string, sale: WalkUpSale): Promise<StockChange> =>
  atTableWorked(ctx, seller, sale.showId, (vendorId) =>
    changeStock(
      ctx,
      vendorId,
      (transaction) => inventory.sellToWalkUp(transaction, { vendorId, soldById: seller.id }, itemId, sale),
      { itemIds: [itemId], onlyTakes: true },
    ),
  );

export async function undoWalkUpSale(ctx: Context, seller: Seller, saleId: string): Promise<StockChange> {
  const undo = (vendorId: string): Promise<StockChange> =>
    changeStock(ctx, vendorId, (transaction) => inventory.undoWalkUpSale(transaction, vendorId, saleId));
  const { showId = null, soldById } = (await inventory.findSale(ctx.db, saleId)) ?? {};
  return soldById === seller.id ? atTableWorked(ctx, seller, showId, undo) : undo(vendorIdAt(seller, showId));
}

export async function editList(
  ctx: Context,
  { id: vendorId }: Actor,
  name: string,
  change: Partial<ListSettings>,
): Promise<Inventory> {
  await changeStock(ctx, vendorId, (transaction) => inventory.editList(transaction, vendorId, name, change));
  return inventory.readInventory(ctx.db, vendorId);
}

export async function removeList(ctx: Context, { id: vendorId }: Actor, name: string): Promise<Inventory> {
  await changeStock(ctx, vendorId, (transaction) => inventory.removeList(transaction, vendorId, name));
  return inventory.readInventory(ctx.db, vendorId);
}

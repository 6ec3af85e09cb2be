import type {
  ChangedItem,
  ImportChoice,
  Inventory,
  ItemEdit,
  ListSettings,
  NewItem,
  StockChange,
  WalkUpSale,
} from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import * as inventory from '../domains/inventory';
import { answerOpenPings, correctOffers } from '../domains/pings';
import { findCard } from '../domains/search';
import { currentAttendance } from '../domains/shows';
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

export async function addItem(ctx: Context, { id: vendorId }: Actor, item: NewItem): Promise<ChangedItem> {
  const at = await currentAttendance(ctx.db, vendorId);
  const card = await findCard(ctx, { userId: vendorId, showId: at?.showId, cardId: item.cardId });
  return changeStock(
    ctx,
    vendorId,
    (transaction) => inventory.addItem(transaction, ctx.catalog, vendorId, card, item),
    { itemIds: [item.id] },
  );
}

export function editItem(ctx: Context, { id: vendorId }: Actor, itemId: string, edit: ItemEdit): Promise<ChangedItem> {
  return changeStock(ctx, vendorId, (transaction) => inventory.editItem(transaction, vendorId, itemId, edit), {
    itemIds: [itemId],
  });
}

/** Returns the items that are still missing. */
export async function confirmCopies(ctx: Context, { id: vendorId }: Actor, itemIds: string[]): Promise<string[]> {
  await changeStock(ctx, vendorId, (transaction) => inventory.confirmCopies(transaction, vendorId, itemIds), {
    itemIds,
  });
  return inventory.findLatestMissingIds(ctx.db, vendorId);
}

export function sellToWalkUp(
  ctx: Context,
  { id: vendorId }: Actor,
  itemId: string,
  sale: WalkUpSale,
): Promise<StockChange> {
  return changeStock(
    ctx,
    vendorId,
    (transaction) => inventory.sellToWalkUp(transaction, { vendorId, soldById: vendorId }, itemId, sale),
    { itemIds: [itemId], onlyTakes: true },
  );
}

export function undoWalkUpSale(ctx: Context, { id: vendorId }: Actor, saleId: string): Promise<StockChange> {
  return changeStock(ctx, vendorId, (transaction) => inventory.undoWalkUpSale(transaction, vendorId, saleId));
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

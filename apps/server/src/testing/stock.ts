import type { Card } from '@card-show/core';

import type { StockItem } from '../inventory/listing';
import { stockVendors } from '../inventory/seed';
import type { Context } from '../lib/context';

/** Replaces a vendor's inventory with these rows of one card. */
export function giveStock(
  ctx: Context,
  vendor: { id: string },
  card: Card,
  ...rows: Partial<StockItem>[]
): Promise<void> {
  const listing = { name: card.name, set: card.set ?? undefined, number: card.number ?? undefined, qty: 1 };
  return stockVendors(
    ctx,
    [vendor.id],
    rows.map((row) => ({ ...listing, ...row })),
  );
}

import type { Card } from '@card-show/core';

import type { FileRow } from '../domains/inventory/listing';
import { stockVendors } from '../domains/inventory/seed';
import type { Context } from '../context/context';

/** Replaces a vendor's inventory with these rows of one card. */
export function giveStock(
  ctx: Context,
  vendor: { id: string },
  card: Card,
  ...rows: Partial<FileRow>[]
): Promise<void> {
  const listing = { name: card.name, set: card.set ?? undefined, number: card.number ?? undefined, qty: 1 };
  return stockVendors(
    ctx,
    [vendor.id],
    rows.map((row) => ({ ...listing, ...row })),
  );
}

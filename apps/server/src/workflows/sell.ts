import { randomUUID } from 'node:crypto';

import type { Deal } from '@card-show/core';
import { eq } from 'drizzle-orm';

import { lockPeople } from '../domains/auth';
import { findItemsAtTable, matchVendor, recordSale, undoSale } from '../domains/inventory';
import type { Actor, Context } from '../context/context';
import { deals } from '../domains/deals/schema';
import { readDeal, requireDeal } from '../domains/deals';

/** The vendor's rows that fit the deal's card. Those at the price that they asked come first. */
async function likelyRows(ctx: Context, vendorId: string, pingId: string): Promise<string[]> {
  const { want, offer, deal } = await requireDeal(ctx.db, pingId, vendorId);
  const [match] = await matchVendor(ctx, vendorId, [want]);
  const asked = offer.price ?? deal.price;
  return (match?.rows ?? []).sort((a, b) => Number(b.price === asked) - Number(a.price === asked)).map(({ id }) => id);
}

/** Marks the vendor's deal as sold, or undoes that. Stock moves by one, once, however often it is asked. */
export async function setSold(ctx: Context, { id: vendorId }: Actor, pingId: string, sold: boolean): Promise<Deal> {
  const rowIds = sold ? await likelyRows(ctx, vendorId, pingId) : [];
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    await lockPeople(tx, vendorId);
    const { deal } = await requireDeal(tx, pingId, vendorId);
    if (sold !== (deal.soldAt !== null)) {
      if (deal.soldRowId) await undoSale(transaction, vendorId, deal.soldRowId);
      // Another sale may have emptied a row since it was matched.
      const left = await findItemsAtTable(
        tx,
        rowIds.map((itemId) => ({ vendorId, itemId })),
      );
      const itemId = rowIds.find((id) => left.some((item) => item.id === id));
      const sale = { id: randomUUID(), vendorId, soldById: vendorId, showId: deal.showId, price: deal.price };
      if (itemId) await recordSale(transaction, { ...sale, walkUp: false, qty: 1, itemId });
      const soldRowId = itemId ? sale.id : null;
      await tx
        .update(deals)
        .set({ soldAt: sold ? now : null, soldRowId })
        .where(eq(deals.id, deal.id));
      events.changed('deal', deal.id);
    }
    return readDeal(tx, deal.id, vendorId, now);
  });
}

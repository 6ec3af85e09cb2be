import type { Deal } from '@card-show/core';
import { eq } from 'drizzle-orm';

import { lockPeople } from '../domains/auth';
import { matchVendor, returnToStock, takeFromStock } from '../domains/inventory';
import type { Actor, Context, Transaction } from '../context/context';
import { deals } from '../domains/deals/schema';
import { readDeal, requireDeal } from '../domains/deals';

/** The vendor's rows that fit the deal's card. Those at the price that they asked come first. */
async function likelyRows(ctx: Context, vendorId: string, pingId: string): Promise<string[]> {
  const { want, offer, deal } = await requireDeal(ctx.db, pingId, vendorId);
  const [match] = await matchVendor(ctx, vendorId, [want]);
  const asked = offer.price ?? deal.price;
  return (match?.rows ?? []).sort((a, b) => Number(b.price === asked) - Number(a.price === asked)).map(({ id }) => id);
}

/** Another sale may have emptied a row since it was matched. */
async function takeFirst(transaction: Transaction, vendorId: string, rowIds: string[]): Promise<string | null> {
  for (const id of rowIds) if (await takeFromStock(transaction, vendorId, id)) return id;
  return null;
}

/** Marks the vendor's deal as sold, or undoes that. Stock moves by one, once, however often it is asked. */
export async function setSold(ctx: Context, { id: vendorId }: Actor, pingId: string, sold: boolean): Promise<Deal> {
  const rowIds = sold ? await likelyRows(ctx, vendorId, pingId) : [];
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    await lockPeople(tx, vendorId);
    const { deal } = await requireDeal(tx, pingId, vendorId);
    if (sold !== (deal.soldAt !== null)) {
      if (deal.soldRowId) await returnToStock(transaction, vendorId, deal.soldRowId);
      const soldRowId = await takeFirst(transaction, vendorId, rowIds);
      await tx
        .update(deals)
        .set({ soldAt: sold ? now : null, soldRowId })
        .where(eq(deals.id, deal.id));
      events.stale({ user: vendorId }, 'deals');
    }
    return readDeal(tx, deal.id, vendorId, now);
  });
}

import type { Deal } from '@card-show/core';
import { eq } from 'drizzle-orm';

import { lockPeople } from '../auth/users';
import { matchVendor } from '../inventory/matching';
import { returnToStock, takeFromStock } from '../inventory/stock';
import type { Actor, Context, Work } from '../lib/context';
import { deals } from './schema';
import { readDeal, requireDeal } from './views';

/** The vendor's rows that fit the deal's card. Those at the price that they asked come first. */
async function likelyRows(ctx: Context, vendorId: string, pingId: string): Promise<string[]> {
  const { want, offer, deal } = await requireDeal(ctx.db, pingId, vendorId);
  const [match] = await matchVendor(ctx, vendorId, [want]);
  const asked = offer.price ?? deal.price;
  return (match?.rows ?? []).sort((a, b) => Number(b.price === asked) - Number(a.price === asked)).map(({ id }) => id);
}

/** Another sale may have emptied a row since it was matched. */
async function takeFirst(work: Work, vendorId: string, rowIds: string[]): Promise<string | null> {
  for (const id of rowIds) if (await takeFromStock(work, vendorId, id)) return id;
  return null;
}

/** Marks the vendor's deal as sold, or undoes that. Stock moves by one, once, however often it is asked. */
export async function setSold(ctx: Context, { id: vendorId }: Actor, pingId: string, sold: boolean): Promise<Deal> {
  const rowIds = sold ? await likelyRows(ctx, vendorId, pingId) : [];
  return ctx.transact(async (work) => {
    const { tx, now, events } = work;
    await lockPeople(tx, vendorId);
    const { deal } = await requireDeal(tx, pingId, vendorId);
    if (sold !== (deal.soldAt !== null)) {
      if (deal.soldRowId) await returnToStock(work, vendorId, deal.soldRowId);
      const soldRowId = await takeFirst(work, vendorId, rowIds);
      await tx
        .update(deals)
        .set({ soldAt: sold ? now : null, soldRowId })
        .where(eq(deals.id, deal.id));
      events.stale({ user: vendorId }, 'deals');
    }
    return readDeal(tx, deal.id, vendorId, now);
  });
}

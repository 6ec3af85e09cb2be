import type { PingStatus } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { listDealsOfPing } from '../domains/deals';
import { closePing } from '../domains/pings';
import { tickOffBought } from '../domains/wants';

/** "I got it" closes the ping, and ticks off what was on offer at the table that the collector last set out for. */
export async function closeAsGot(ctx: Context, actor: Actor, pingId: string): Promise<{ status: PingStatus }> {
  const closed = await closePing(ctx, actor, pingId);
  const deals = (await listDealsOfPing(ctx, actor, pingId)).filter(({ takenBack }) => !takenBack);
  const lines = deals.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).flatMap((deal) => deal.lines);
  const line = lines.find(({ offer }) => offer.sold) ?? lines[0];
  if (line) {
    const { offerId, qty } = line.offer;
    await ctx.transact((transaction) => tickOffBought(transaction, actor.id, [{ offerId, qty, asked: line }]));
  }
  return closed;
}

import type { CommandPayload, Deal, PingStatus } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { listDealsOfPing } from '../domains/deals';
import { closePing } from '../domains/pings';
import { tickOffBought } from '../domains/wants';

/** The one that the collector names, or else one that is marked as sold, or else the last that they set out for. */
function dealMeant(newestFirst: Deal[], vendorId?: string): Deal | undefined {
  const deals = newestFirst.filter((deal) => !deal.takenBack && deal.vendorId === (vendorId ?? deal.vendorId));
  return deals.find(({ lines }) => lines.some(({ offer }) => offer.sold)) ?? deals[0];
}

/** Closes a ping. "I got it" also asks the vendor whether the copy was sold, and ticks off what was on offer. */
export async function finishPing(
  ctx: Context,
  actor: Actor,
  { pingId, gotIt, vendorId }: CommandPayload<'ping:close'>,
): Promise<{ status: PingStatus }> {
  const deal = gotIt === false ? undefined : dealMeant(await listDealsOfPing(ctx, actor, pingId), vendorId);
  const closed = await closePing(ctx, actor, { pingId, gotFrom: deal?.vendorId });
  const line = deal?.lines[0];
  if (gotIt && line) {
    const { offerId, qty } = line.offer;
    await ctx.transact((transaction) => tickOffBought(transaction, actor.id, [{ offerId, qty, asked: line }]));
  }
  return closed;
}

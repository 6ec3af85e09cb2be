import type { CommandPayload, Deal, PingStatus } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { listDealsOfPing } from '../domains/deals';
import { closePing } from '../domains/pings';
import { asThemselves } from '../domains/shows';
import { sayOutcome } from './sayOutcome';

/** The one that the collector names, or else one that is marked as sold, or else the last that has not fallen through. */
function dealMeant(newestFirst: Deal[], vendorId?: string): Deal | undefined {
  const deals = newestFirst.filter((deal) => !deal.takenBack && deal.vendorId === (vendorId ?? deal.vendorId));
  return (
    deals.find(({ lines }) => lines.some(({ offer }) => offer.sold)) ??
    deals.find(({ outcome }) => vendorId ?? (outcome?.kind ?? 'sold') === 'sold')
  );
}

/** Closes a ping. "I got it" also asks the vendor whether the copy was sold, and ticks off what was on offer. */
export async function finishPing(
  ctx: Context,
  actor: Actor,
  { pingId, gotIt, vendorId }: CommandPayload<'ping:close'>,
): Promise<{ status: PingStatus }> {
  const buyer = asThemselves(actor);
  const deal = gotIt === false ? undefined : dealMeant(await listDealsOfPing(ctx, buyer, pingId), vendorId);
  const closed = await closePing(ctx, actor, { pingId, gotFrom: deal?.vendorId });
  if (gotIt && deal) await sayOutcome(ctx, buyer, deal.id, { outcome: 'sold' });
  return closed;
}

import type { Match } from '@card-show/core';

import type { Context } from '../../context/context';
import { PendingEvents, type SomeVendors } from '../../context/events';
import { logFailure } from '../../lib/failure';
import { matchShow } from '../inventory';
import { keysOf } from './automatic/answer';
import type { AnswerKey } from './queries/answers';
import type { PingWithCollector } from './queries/pings';
import { asIncoming, asSent } from './views';

/**
 * Sends stored pings to every vendor at the show, each with their own matches, and returns who has one.
 * Where only `holders` can have one, the others do not wait for the matching.
 */
export async function fanOut(
  ctx: Context,
  showId: string,
  fresh: PingWithCollector[],
  holders?: string[],
): Promise<AnswerKey[]> {
  if (fresh.length === 0) return [];
  function deliver(matches: Map<string, Match>[], to?: SomeVendors): void {
    const events = new PendingEvents();
    const matched = fresh.map(({ ping, collector, staffOf }, at) => ({
      staffOf,
      ping: asIncoming(ping, collector),
      matches: [...(matches[at] ?? [])],
    }));
    events.fanOut(showId, matched, to);
    ctx.publish(events.deliveries);
  }
  if (holders) deliver([], { allBut: holders });

  const events = new PendingEvents();
  const pings = fresh.map(({ ping }) => ping);
  let stocked: AnswerKey[] = [];
  try {
    const matches = await matchShow(ctx, showId, pings);
    deliver(matches, holders && { only: holders });
    stocked = keysOf(pings, matches);
    // Someone who stocked the card a moment ago was sent no match, and fetches it.
    if (holders)
      events.changed(
        'inventory',
        stocked.map(({ vendorId }) => vendorId).filter((id) => !holders.includes(id)),
      );
  } catch (error) {
    // The pings are committed, so vendors can still fetch them.
    logFailure(ctx.log, error, 'matching');
    events.changed('incomingPings', showId);
  }
  for (const ping of pings) events.emit({ user: ping.collectorId }, 'ping:sent', asSent(ping, [], ping.createdAt));
  ctx.publish(events.deliveries);
  return stocked;
}

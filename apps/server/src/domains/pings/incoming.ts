import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Match, Ask } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { batched } from '../../lib/batched';
import { matchShow, matchVendor } from '../inventory';
import { requireAttendance } from '../shows';
import { OwnParts, PingList } from './pingList';
import { findAnswersSince } from './queries/answers';
import { findLivePings } from './queries/pings';
import { asIncoming, asOwnAnswer } from './views';

/** From this many vendors on, matching the whole show at once costs less than matching each. */
const WHOLE_SHOW_FROM = 10;

async function addMatches(
  ctx: Context,
  showId: string,
  vendorIds: string[],
  live: (Ask & { id: string })[],
  own: OwnParts,
): Promise<void> {
  const add = (vendorId: string, ping: { id: string } | undefined, match: Match | null): void => {
    if (ping && match) own.add(vendorId, ping.id, { match });
  };
  if (vendorIds.length < WHOLE_SHOW_FROM) {
    for (const id of vendorIds) (await matchVendor(ctx, id, live)).forEach((match, at) => add(id, live[at], match));
    return;
  }
  (await matchShow(ctx, showId, live, vendorIds)).forEach((matches, at) =>
    matches.forEach((match, id) => add(id, live[at], match)),
  );
}

/** The show's live pings, and what is each of these vendors' own in them. */
async function readLivePings(
  ctx: Context,
  showId: string,
  vendorIds: string[],
): Promise<{ list: PingList; own: OwnParts }> {
  const live = await findLivePings(ctx.db, showId, ctx.now());
  const pings = live.map(({ ping }) => ping);
  const own = new OwnParts();
  if (pings[0]) {
    const answers = await findAnswersSince(ctx.db, vendorIds, pings[0].createdAt);
    for (const answer of answers) own.add(answer.vendorId, answer.pingId, { myAnswer: asOwnAnswer(answer) });
    await addMatches(ctx, showId, vendorIds, pings, own);
  }
  return {
    list: new PingList(live.map(({ ping, collector, staffOf }) => ({ ping: asIncoming(ping, collector), staffOf }))),
    own,
  };
}

/** After an outage every vendor asks at once, and those who are waiting share one reading. */
const readTogether = batched(
  {
    maxSize: Infinity,
    groupBy: ({ showId }: { showId: string; vendorId: string }) => showId,
    restMs: (_ctx: Context, tookMs) => 2 * tookMs,
  },
  async (ctx, asks) => {
    const vendorIds = asks.map(({ vendorId }) => vendorId);
    const reading = await readLivePings(ctx, asks[0].showId, vendorIds);
    return asks.map(() => reading);
  },
);

let lastTurn = Promise.resolve();

/** A vendor's live pings, oldest first, as the pieces of a JSON list. */
export async function listIncomingPings(ctx: Context, { vendorId }: Seller, showId: string): Promise<Buffer[]> {
  await requireAttendance(ctx.db, vendorId, showId, 'vendor');
  const { list, own } = await readTogether(ctx, { showId, vendorId: vendorId });
  // One vendor in each turn of the event loop: a thousand long lists at once would stall everyone else.
  await (lastTurn = lastTurn.then(() => nextTurn()));
  return list.jsonFor(vendorId, own.get(vendorId));
}

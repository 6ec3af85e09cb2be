import type { PingDraft, SentPing } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { PendingEvents } from '../../context/events';
import { batched } from '../../lib/batched';
import { logFailure } from '../../lib/failure';
import { orRefusal } from '../../lib/refusal';
import { matchShow } from '../inventory';
import { findCard } from '../search';
import type { PingWithCollector } from './queries/pings';
import { storePings, type Send } from './store';
import { asIncoming, asSent } from './views';

/** Sends stored pings to every vendor at the show, each with their own matches. */
async function fanOut(ctx: Context, showId: string, fresh: PingWithCollector[]): Promise<void> {
  const events = new PendingEvents();
  const pings = fresh.map(({ ping }) => ping);
  try {
    const matches = await matchShow(ctx, showId, pings);
    const matched = fresh.map(({ ping, collector }, at) => ({
      ping: asIncoming(ping, collector),
      matches: [...(matches[at] ?? [])],
    }));
    events.fanOut(showId, matched);
  } catch (error) {
    // The pings are committed, so vendors can still fetch them.
    logFailure(ctx.log, error, 'matching');
    events.changed('incomingPings', showId);
  }
  for (const ping of pings) events.emit({ user: ping.collectorId }, 'ping:sent', asSent(ping, [], ping.createdAt));
  ctx.publish(events.deliveries);
}

/**
 * A show's pings that arrive together share one commit, one match query and one message to each vendor.
 * Groups are small, so that vendors receive one while the next is being stored.
 */
const sendTogether = batched<Context, Send, SentPing>(
  { maxSize: 25, groupBy: ({ draft }) => draft.showId },
  async (ctx, sends) => {
    const { showId } = sends[0].draft;
    const { outcomes, fresh } = await ctx.transact((transaction) => storePings(transaction, showId, sends));
    if (fresh.length > 0) await fanOut(ctx, showId, fresh);
    return outcomes;
  },
);

export async function sendPing(ctx: Context, actor: Actor, draft: PingDraft): Promise<SentPing> {
  const { showId, cardId } = draft;
  const card = await orRefusal(() => findCard(ctx, { userId: actor.id, showId, cardId }));
  return sendTogether(ctx, { collectorId: actor.id, draft, card });
}

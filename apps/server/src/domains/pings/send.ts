import type { PingDraft, SentPing } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { PendingEvents } from '../../context/events';
import { batched } from '../../lib/batched';
import { logFailure } from '../../lib/failure';
import { orRefusal } from '../../lib/refusal';
import { matchShow } from '../inventory';
import { findCard } from '../search';
import { answerFromStock, keysOf } from './automatic/answer';
import type { AnswerKey } from './queries/answers';
import type { PingWithCollector } from './queries/pings';
import { storePings, type Send } from './store';
import { asIncoming, asSent } from './views';

/** Sends stored pings to every vendor at the show, each with their own matches. Returns who has one. */
async function fanOut(ctx: Context, showId: string, fresh: PingWithCollector[]): Promise<AnswerKey[]> {
  let stocked: AnswerKey[] = [];
  const events = new PendingEvents();
  const pings = fresh.map(({ ping }) => ping);
  try {
    const matches = await matchShow(ctx, showId, pings);
    const matched = fresh.map(({ ping, collector }, at) => ({
      ping: asIncoming(ping, collector),
      matches: [...(matches[at] ?? [])],
    }));
    events.fanOut(showId, matched);
    stocked = keysOf(pings, matches);
  } catch (error) {
    // The pings are committed, so vendors can still fetch them.
    logFailure(ctx.log, error, 'matching');
    events.changed('incomingPings', showId);
  }
  for (const ping of pings) events.emit({ user: ping.collectorId }, 'ping:sent', asSent(ping, [], ping.createdAt));
  ctx.publish(events.deliveries);
  return stocked;
}

/**
 * A show's pings that arrive together share one commit, one match query and one message to each vendor.
 * Groups are small, so that vendors receive one while the next is being stored.
 */
const sendTogether = batched<Context, Send, { ping: SentPing; stocked: AnswerKey[] }>(
  { maxSize: 25, groupBy: ({ draft }) => draft.showId },
  async (ctx, sends) => {
    const { showId } = sends[0].draft;
    const { outcomes, fresh } = await ctx.transact((transaction) => storePings(transaction, showId, sends));
    const stocked = await fanOut(ctx, showId, fresh);
    return outcomes.map((ping) =>
      ping instanceof Error ? ping : { ping, stocked: stocked.filter(({ pingId }) => pingId === ping.id) },
    );
  },
);

const answerTogether = batched({ maxSize: Infinity }, async (ctx: Context, stocked: AnswerKey[][]) => {
  await answerFromStock(ctx, stocked.flat()).catch((error: unknown) => logFailure(ctx.log, error, 'automatic answers'));
  return stocked.map(() => undefined);
});

export async function sendPing(ctx: Context, actor: Actor, draft: PingDraft): Promise<SentPing> {
  const { showId, cardId } = draft;
  const card = await orRefusal(() => findCard(ctx, { userId: actor.id, showId, cardId }));
  const { ping, stocked } = await sendTogether(ctx, { collectorId: actor.id, draft, card });
  await answerTogether(ctx, stocked);
  return ping;
}

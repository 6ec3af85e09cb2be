import { termsOf, type PingDraft, type SentPing } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { batched } from '../../lib/batched';
import { logFailure } from '../../lib/failure';
import { orRefusal, Refusal } from '../../lib/refusal';
import { findPossibleHolders } from '../inventory';
import { findCard } from '../search';
import { answerFromStock } from './automatic/answer';
import { fanOut } from './fanOut';
import { giveWayToPings, withRightOfWay } from './giveWay';
import type { AnswerKey } from './queries/answers';
import { storePings, type Send } from './store';

/** Among several pings nearly every vendor holds some card, so it pays only for one. A failure costs only time. */
async function holdersOfLonePing(
  ctx: Context,
  [{ card, draft }, another]: [Send, ...Send[]],
): Promise<string[] | undefined> {
  if (another || card instanceof Refusal) return undefined;
  return findPossibleHolders(ctx, draft.showId, { card, ...termsOf(draft) }).catch((error: unknown) => {
    logFailure(ctx.log, error, 'finding holders');
    return undefined;
  });
}

/**
 * A show's pings that arrive together share one commit, one match query and one message to each vendor.
 * Groups are small, so that vendors receive one while the next is being stored.
 */
const sendTogether = batched<Context, Send, { ping: SentPing; stocked: AnswerKey[] }>(
  { maxSize: 25, groupBy: ({ draft }) => draft.showId },
  async (ctx, sends) => {
    const { showId } = sends[0].draft;
    const [holders, { outcomes, fresh }] = await Promise.all([
      holdersOfLonePing(ctx, sends),
      ctx.transact((transaction) => storePings(transaction, showId, sends)),
    ]);
    const stocked = await fanOut(ctx, showId, fresh, holders);
    return outcomes.map((ping) =>
      ping instanceof Error ? ping : { ping, stocked: stocked.filter(({ pingId }) => pingId === ping.id) },
    );
  },
);

const answerTogether = batched({ maxSize: Infinity }, async (ctx: Context, stocked: AnswerKey[][]) => {
  await giveWayToPings(ctx);
  await answerFromStock(ctx, stocked.flat()).catch((error: unknown) => logFailure(ctx.log, error, 'automatic answers'));
  return stocked.map(() => undefined);
});

/** It resolves once the ping is stored, on its way to every vendor, and answered by those whose stock answers. */
export async function sendPing(ctx: Context, actor: Actor, draft: PingDraft): Promise<SentPing> {
  const { showId, cardId } = draft;
  const card = await orRefusal(() => findCard(ctx, { userId: actor.id, showId, cardId }));
  const sending = sendTogether(ctx, { collectorId: actor.id, draft, card });
  const { ping, stocked } = await withRightOfWay(ctx, sending);
  if (stocked.length > 0) await answerTogether(ctx, stocked);
  return ping;
}

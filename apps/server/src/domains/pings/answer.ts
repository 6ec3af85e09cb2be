import { isLiveStatus, type AnswerState, type IsoTime } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { batched } from '../../lib/batched';
import { orRefusal, Refusal } from '../../lib/refusal';
import { LockedAnswers } from './lockedAnswers';
import { statusAt } from './views';

interface Answer {
  pingId: string;
  vendorId: string;
  answer: AnswerState['answer'];
  price?: number | null;
}

function give(answers: LockedAnswers, now: IsoTime, { answer, price, ...key }: Answer): AnswerState {
  const locked = answers.get(key);
  if (locked.ping.collectorId === key.vendorId) throw new Refusal('OWN_PING');
  if (!locked.isAttending) throw new Refusal('NOT_ATTENDING', 'Join the show as a vendor first');
  if (!isLiveStatus(statusAt(locked.ping, now))) throw new Refusal('PING_OVER');
  if (answer === 'withdrawn' && !locked.state) throw new Refusal('NO_ANSWER');
  const accepted = locked.state?.accepted ?? false;
  return answers.revise(locked, { answer, price: answer === 'have' ? (price ?? null) : null, accepted });
}

/** Hundreds of vendors may answer one ping at once, so those who are waiting share one commit. Each is judged alone. */
const answerTogether = batched<Context, Answer, AnswerState>({ maxSize: 200 }, (ctx, given) =>
  ctx.transact(async (transaction) => {
    const answers = await LockedAnswers.lock(transaction, given);
    const outcomes = await Promise.all(given.map((answer) => orRefusal(() => give(answers, transaction.now, answer))));
    await answers.save();
    return outcomes;
  }),
);

/** Gives, changes or withdraws a vendor's answer while the ping lives. */
export const answerPing = (ctx: Context, actor: Actor, answer: Omit<Answer, 'vendorId'>): Promise<AnswerState> =>
  answerTogether(ctx, { ...answer, vendorId: actor.id });

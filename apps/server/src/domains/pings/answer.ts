import { isLiveStatus, type AnswerState, type IsoTime } from '@card-show/core';

import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { orRefusal, Refusal } from '../../lib/refusal';
import { AnswerBook } from './answerBook';
import { statusAt } from './views';

const MAX_GROUP = 200;

interface Answer {
  pingId: string;
  answer: AnswerState['answer'];
  price?: number | null;
}

function enter(book: AnswerBook, now: IsoTime, { answer, price, ...key }: Answer & { vendorId: string }): AnswerState {
  const held = book.get(key);
  if (held.ping.collectorId === key.vendorId) throw new Refusal('OWN_PING');
  if (!held.isAttending) throw new Refusal('NOT_ATTENDING', 'Join the show as a vendor first');
  if (!isLiveStatus(statusAt(held.ping, now))) throw new Refusal('PING_OVER');
  if (answer === 'withdrawn' && !held.state) throw new Refusal('NO_ANSWER');
  const accepted = held.state?.accepted ?? false;
  return book.revise(held, { answer, price: answer === 'have' ? (price ?? null) : null, accepted });
}

// Hundreds of vendors may answer one ping at once, and those who are waiting share one commit.
const answerInGroups = oncePer((ctx: Context) =>
  batcher<Answer & { vendorId: string }, AnswerState>(MAX_GROUP, (answers) =>
    ctx.transact(async (transaction) => {
      const book = await AnswerBook.open(transaction, answers);
      const outcomes = await Promise.all(
        answers.map((answer) => orRefusal(() => enter(book, transaction.now, answer))),
      );
      await book.save();
      return outcomes;
    }),
  ),
);

/** Gives, changes or withdraws a vendor's answer while the ping lives. */
export const answerPing = (ctx: Context, actor: Actor, answer: Answer): Promise<AnswerState> =>
  answerInGroups(ctx)({ ...answer, vendorId: actor.id });

import type { AnswerState, IsoTime, MatchedRow } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { batched } from '../../lib/batched';
import { orRefusal, Refusal } from '../../lib/refusal';
import type { Catalog } from '../catalog';
import { matchStock } from '../inventory';
import { LockedAnswers, type LockedAnswer } from './lockedAnswers';
import { changeOffer, chooseCopy, endOffer, makeOffer } from './offers/rules';
import { lockBothSides } from './queries/answers';
import type { OfferRow } from './schema';
import { isLive } from './views';

interface Answer {
  pingId: string;
  vendorId: string;
  /** The person who gives it for that vendor. */
  offeredById: string | null;
  answer: AnswerState['answer'];
  price?: number | null;
  itemId?: string | null;
}

/** An answer can be given or changed while the ping lives, and withdrawn afterwards too. */
function requireMayAnswer({ ping, isAttending, answer: before }: LockedAnswer, given: Answer, now: IsoTime): void {
  if (ping.collectorId === given.vendorId || ping.collectorId === given.offeredById) throw new Refusal('OWN_PING');
  if (!isAttending) throw new Refusal('NOT_ATTENDING', 'Join the show as a vendor first');
  if (given.answer === 'withdrawn' && !before) throw new Refusal('NO_ANSWER');
  if (given.answer !== 'withdrawn' && !isLive(ping, now)) throw new Refusal('PING_OVER');
}

/** "Have" is an offer of one copy, and any other answer ends that offer. */
function offerAfter(
  { ping, offer }: LockedAnswer,
  given: Answer,
  matching: MatchedRow[],
  now: IsoTime,
): OfferRow | null {
  const { pingId, vendorId, offeredById, price = null } = given;
  if (given.answer !== 'have') return offer && endOffer(offer, 'withdrawn');
  const terms = { ...chooseCopy(offer, matching, ping.qty, given.itemId), price, offeredById };
  const parties = { pingId, vendorId, showId: ping.showId, collectorId: ping.collectorId };
  return offer ? changeOffer(offer, terms) : makeOffer(parties, terms, now);
}

/** Judges and stores a group of answers as if they had come one after another. */
async function giveAnswers(
  transaction: Transaction,
  catalog: Catalog,
  group: Answer[],
): Promise<(AnswerState | Refusal)[]> {
  const { tx, now } = transaction;
  const [, answers] = await Promise.all([lockBothSides(tx, group), LockedAnswers.lock(transaction, group)]);
  const haves = group.filter(({ answer }) => answer === 'have');
  const pings = answers.pings.filter(({ id }) => haves.some(({ pingId }) => pingId === id));
  const vendorIds = [...new Set(haves.map(({ vendorId }) => vendorId))];
  const matches = await matchStock({ db: tx, catalog }, { vendorIds }, pings, Infinity);

  function give(given: Answer): AnswerState {
    const locked = answers.get(given);
    requireMayAnswer(locked, given, now);
    const matching = matches[pings.indexOf(locked.ping)]?.get(given.vendorId)?.rows ?? [];
    return answers.revise(locked, given.answer, offerAfter(locked, given, matching, now));
  }
  const outcomes = await Promise.all(group.map((given) => orRefusal(() => give(given))));
  await answers.save();
  return outcomes;
}

/** Hundreds of vendors may answer one ping at once, so those who are waiting share one commit. */
const answerTogether = batched<Context, Answer, AnswerState>({ maxSize: 200 }, (ctx, group) =>
  ctx.transact((transaction) => giveAnswers(transaction, ctx.catalog, group)),
);

export const answerPing = (
  ctx: Context,
  actor: Actor,
  answer: Omit<Answer, 'vendorId' | 'offeredById'>,
): Promise<AnswerState> => answerTogether(ctx, { ...answer, vendorId: actor.id, offeredById: actor.id });

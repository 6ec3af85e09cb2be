import { isDeepStrictEqual } from 'node:util';

import type { AnswerState, IsoTime, MatchedRow } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { batched } from '../../lib/batched';
import { orRefusal, Refusal } from '../../lib/refusal';
import type { Catalog } from '../catalog';
import { matchStock } from '../inventory';
import { asSeller } from '../shows';
import { LockedAnswers, type LockedAnswer } from './lockedAnswers';
import { readCopyFacts } from './offers/copyFacts';
import { changeOffer, endOffer, isClaimed, makeOffer, termsAnswered } from './offers/rules';
import { followClaims, type OfferChange } from './offers/save';
import { lockBothSides } from './queries/answers';
import type { OfferRow } from './schema';
import { isLive } from './views';

interface Answer {
  pingId: string;
  vendorId: string;
  /** The person who gives it for that vendor. */
  offeredById: string;
  answer: AnswerState['answer'];
  price?: number | null;
  itemId?: string | null;
  condition?: string | null;
  note?: string | null;
  first?: boolean;
}

type SentAnswer = Omit<Answer, 'vendorId' | 'offeredById'>;

/** An answer can be given or changed while the ping lives. Withdrawing, also by "Don't have", works afterwards too. */
function requireMayAnswer(
  { ping, isAttending, isOwnPing, answer: before, offer }: LockedAnswer,
  given: Answer,
  now: IsoTime,
): void {
  if (isOwnPing) throw new Refusal('OWN_PING');
  if (!isAttending) throw new Refusal('NOT_ATTENDING', 'Join the show as a vendor first');
  if (given.answer === 'withdrawn' && !before) throw new Refusal('NO_ANSWER');
  const withdraws = given.answer === 'withdrawn' || (given.answer === 'not' && !!offer);
  if (!withdraws && !isLive(ping, now)) throw new Refusal('PING_OVER');
}

/** "Have" is an offer of one copy, and any other answer ends that offer. Either way, it is automatic no more. */
function offerAfter(
  { ping, offer }: LockedAnswer,
  given: Answer,
  matching: MatchedRow[],
  now: IsoTime,
): OfferRow | null {
  const { pingId, vendorId, offeredById } = given;
  if (given.answer !== 'have') return offer && { ...endOffer(offer, 'withdrawn'), offeredById, listedAt: null };
  const terms = termsAnswered(offer, ping, matching, given);
  const parties = { pingId, vendorId, showId: ping.showId, collectorId: ping.collectorId };
  return offer ? changeOffer(offer, terms) : makeOffer(parties, terms, now);
}

/** Two people at one table who answer at once make one offer, which is the first one's. */
function givesWay({ offer: before }: LockedAnswer, given: Answer, after: OfferRow | null): boolean {
  if (!before?.offeredById || before.ended || before.offeredById === given.offeredById) return false;
  return !!given.first || isDeepStrictEqual(before, { ...after, offeredById: before.offeredById });
}

/** Judges and stores a group of answers as if they had come one after another. */
async function giveAnswers(
  transaction: Transaction,
  catalog: Catalog,
  group: Answer[],
): Promise<(AnswerState | Refusal)[]> {
  const { tx, now } = transaction;
  const haves = group.filter(({ answer }) => answer === 'have');
  const vendorIds = [...new Set(haves.map(({ vendorId }) => vendorId))];
  const [, answers, addCopyFacts] = await Promise.all([
    lockBothSides(tx, group),
    LockedAnswers.lock(transaction, group),
    readCopyFacts(tx, vendorIds, now),
  ]);
  const pings = answers.pings.filter(({ id }) => haves.some(({ pingId }) => pingId === id));
  const matches = await matchStock({ db: tx, catalog }, { vendorIds }, pings, Infinity);

  const collectorsOffered = new Set<string>();
  const claimChanges: OfferChange[] = [];
  function give(given: Answer): AnswerState {
    const locked = answers.get(given);
    requireMayAnswer(locked, given, now);
    const matching = matches[pings.indexOf(locked.ping)]?.get(given.vendorId)?.rows ?? [];
    const { offer: before } = locked;
    let after = offerAfter(locked, given, matching, now);
    if (after && !after.ended) after = addCopyFacts(after, matching.find(({ id }) => id === after?.itemId)?.qty);
    if (givesWay(locked, given, after)) return answers.revise(locked, 'have', before);
    if (before && after && isClaimed(before)) claimChanges.push({ before, after });
    if (after) collectorsOffered.add(after.collectorId);
    return answers.revise(locked, given.answer, after, given.offeredById === given.vendorId ? null : given.offeredById);
  }
  const outcomes = await Promise.all(group.map((given) => orRefusal(() => give(given))));
  await answers.save();
  await followClaims(transaction, claimChanges);
  transaction.events.changed('wantAnswers', [...collectorsOffered]);
  return outcomes;
}

/** Hundreds of vendors may answer one ping at once, so those who are waiting share one commit. */
const answerTogether = batched<Context, { actor: Actor; answer: SentAnswer }, AnswerState>(
  { maxSize: 200 },
  (ctx, sent) =>
    ctx.transact(async (transaction) => {
      const group = await Promise.all(
        sent.map(async ({ actor, answer }) => {
          const { vendorId } = await asSeller(transaction.tx, actor);
          return { ...answer, vendorId, offeredById: actor.id };
        }),
      );
      return giveAnswers(transaction, ctx.catalog, group);
    }),
);

export const answerPing = (ctx: Context, actor: Actor, answer: SentAnswer): Promise<AnswerState> =>
  answerTogether(ctx, { actor, answer });

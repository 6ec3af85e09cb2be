import { isOpenNow, SECOND, type IsoTime } from '@card-show/core';

import type { Context, Job, Transaction } from '../../../context/context';
import { batched } from '../../../lib/batched';
import { groupBy, inBatches } from '../../../lib/lists';
import { oncePer } from '../../../lib/oncePer';
import type { Catalog } from '../../catalog';
import { matchStock } from '../../inventory';
import { LockedAnswers, type LockedAnswer } from '../lockedAnswers';
import { readCopyFacts } from '../offers/copyFacts';
import { changeOffer, followsStock, makeOffer } from '../offers/rules';
import { findAnswersSince, lockBothSides, type AnswerKey } from '../queries/answers';
import { findLivePings, findShowsWithLivePings } from '../queries/pings';
import type { OfferRow } from '../schema';
import { isLive } from '../views';
import { automaticTerms, findAutomaticCopies, findAutomaticVendors, type AutomaticCopy } from './copies';

/** Keeps a transaction short, since on the embedded database a new ping or a vendor's answer waits for it. */
const ANSWERS_AT_ONCE = 30;

/** What a person has answered stands, and so does an offer that was accepted or held. A deal never passes to another copy. */
function isLeftToStock({ ping, answer, offer }: LockedAnswer, copy: AutomaticCopy, now: IsoTime): boolean {
  if (!isLive(ping, now)) return false;
  if (!offer) return !answer;
  if (!offer.ended) return followsStock(offer);
  return !offer.offeredById && !offer.sold && (!offer.accepted || offer.itemId === copy.id);
}

function offerOf({ ping, vendor: { vendorId }, offer }: LockedAnswer, copy: AutomaticCopy, now: IsoTime): OfferRow {
  const terms = automaticTerms(copy, ping.qty);
  if (offer) return { ...changeOffer(offer, terms), spokenFor: false };
  return makeOffer({ pingId: ping.id, vendorId, showId: ping.showId, collectorId: ping.collectorId }, terms, now);
}

/** `keys` only say where to look. All that decides an answer is read again under the vendors' locks. */
async function giveAutomaticAnswers(transaction: Transaction, catalog: Catalog, keys: AnswerKey[]): Promise<void> {
  const { tx, now } = transaction;
  const vendorIds = [...new Set(keys.map(({ vendorId }) => vendorId))];
  const [, answers, vendors, addCopyFacts] = await Promise.all([
    lockBothSides(tx, keys),
    LockedAnswers.lock(transaction, keys),
    findAutomaticVendors(tx, { vendorIds }, now),
    readCopyFacts(tx, vendorIds, now),
  ]);
  const copies = await findAutomaticCopies({ db: tx, catalog }, vendors, answers.pings, now);
  for (const key of keys) {
    const locked = answers.get(key);
    const [best] = copies[answers.pings.indexOf(locked.ping)]?.get(key.vendorId) ?? [];
    if (best && isLeftToStock(locked, best, now))
      answers.revise(locked, 'have', addCopyFacts(offerOf(locked, best, now)));
  }
  await answers.save();
}

/** Each ping with each vendor who has a match for it. */
export const keysOf = (pings: { id: string }[], matches: Map<string, unknown>[]): AnswerKey[] =>
  pings.flatMap(({ id }, at) => [...(matches[at]?.keys() ?? [])].map((vendorId) => ({ pingId: id, vendorId })));

/** Answers each of these pings for that vendor, if they answer automatically. Doing it again changes nothing. */
export async function answerFromStock(ctx: Context, matched: AnswerKey[]): Promise<void> {
  if (matched.length === 0) return;
  const vendorIds = [...new Set(matched.map(({ vendorId }) => vendorId))];
  const vendors = await findAutomaticVendors(ctx.db, { vendorIds }, ctx.now());
  const automatic = matched.filter(({ vendorId }) => vendors.has(vendorId));
  for (const keys of inBatches(automatic, ANSWERS_AT_ONCE))
    await ctx.transact((transaction) => giveAutomaticAnswers(transaction, ctx.catalog, keys));
}

async function catchUp(ctx: Context, among: { showId: string } | { vendorIds: string[] }): Promise<void> {
  const vendors = await findAutomaticVendors(ctx.db, among, ctx.now());
  for (const [showId, atShow] of groupBy(vendors, ([, vendor]) => vendor.showId)) {
    const pings = (await findLivePings(ctx.db, showId, ctx.now())).map(({ ping }) => ping);
    const vendorIds = atShow.map(([vendorId]) => vendorId);
    const matched = keysOf(pings, await matchStock(ctx, { vendorIds }, pings));
    // For a whole show no stock has changed, so the answers that it has need no second look.
    const given = 'showId' in among && pings[0] ? await findAnswersSince(ctx.db, vendorIds, pings[0].createdAt) : [];
    const answered = new Set(given.map(({ pingId, vendorId }) => pingId + vendorId));
    await answerFromStock(
      ctx,
      matched.filter(({ pingId, vendorId }) => !answered.has(pingId + vendorId)),
    );
  }
}

const catchUpTogether = batched({ maxSize: 200 }, async (ctx: Context, lists: string[][]) => {
  await catchUp(ctx, { vendorIds: lists.flat() });
  return lists.map(() => undefined);
});

/** For whatever may give these vendors more to offer. Once it has committed, their stock answers the pings that are open. */
export function answerOpenPings({ afterCommit }: Transaction, vendorIds: string[]): void {
  if (vendorIds.length > 0) afterCommit((ctx) => catchUpTogether(ctx, vendorIds));
}

const caughtUpShows = oncePer<Context, Set<string>>(() => new Set());

/** For the pings that were sent before the doors opened, or just before the last process stopped. */
export const answerWaitingPings: Job = {
  name: 'answer pings that waited',
  everyMs: 5 * SECOND,
  async run(ctx) {
    const caughtUp = caughtUpShows(ctx);
    for (const show of await findShowsWithLivePings(ctx.db)) {
      if (!isOpenNow(show, ctx.now())) caughtUp.delete(show.id);
      else if (!caughtUp.has(show.id)) {
        await catchUp(ctx, { showId: show.id });
        caughtUp.add(show.id);
      }
    }
  },
};

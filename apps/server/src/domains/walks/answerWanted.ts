import { copiesStillWanted, isOver, type WantedAnswer } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { only } from '../../db/columns';
import { groupBy } from '../../lib/lists';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { matchStock } from '../inventory';
import { changeOffer, endOffer, followClaims, makeOffer, saveOffers, termsAnswered } from '../pings';
import type { OfferRow } from '../pings/schema';
import { holdShow, requireAttendance } from '../shows';
import { findWants } from '../wants';
import type { WantRow } from '../wants/schema';
import { isUnderWantedHere } from './answers';
import { findStoredOffers, insertWantAnswers, type StoredOffer } from './queries/answers';
import { answersUnderWantedHere, findWantedFrom } from './wantedHere';

/** One that ended with no deal. It is made anew, so that answering and withdrawing by turns stores nothing more. */
const endedAnswer = (stored: StoredOffer[], want: WantRow, vendorId: string): OfferRow | undefined =>
  stored
    .flatMap((one) => (isUnderWantedHere(one, want) ? one.offer : []))
    .findLast((offer) => offer.vendorId === vendorId && offer.ended && !offer.accepted && !offer.sold);

/** "Have" makes or changes the vendor's offer to everyone who wants that card, and "not" withdraws those offers. */
export async function answerWanted(ctx: Context, seller: Seller, showId: string, given: WantedAnswer): Promise<void> {
  const { vendorId } = seller;
  const wanted = (await findWantedFrom(ctx, showId, vendorId)).get(given.key)?.map(({ want }) => want) ?? [];
  if (wanted.length === 0 && given.answer === 'have') throw new Refusal('NO_LONGER_WANTED');
  if (wanted.length === 0) return;
  const collectorIds = [...new Set(wanted.map(({ collectorId }) => collectorId))];

  await ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    if (isOver(only(await holdShow(tx, showId)), now)) throw new Refusal('SHOW_ENDED');
    await lockPeople(tx, vendorId, ...collectorIds);
    await requireAttendance(tx, vendorId, showId, 'vendor');
    const listed = new Set((await Promise.all(collectorIds.map((id) => findWants(tx, id)))).flat().map(({ id }) => id));
    const wants = wanted.filter(({ id }) => listed.has(id));
    const stored = groupBy(await findStoredOffers(tx, { showId, collectorIds }), ({ answer }) => answer?.wantId);
    const matches = await matchStock({ db: tx, catalog: ctx.catalog }, { vendorIds: [vendorId] }, wants, Infinity);

    const answers = wants.flatMap((want, at) => {
      const before = answersUnderWantedHere(stored.get(want.id) ?? [], want).get(vendorId);
      if (given.answer === 'not') return before ? { want, before, after: endOffer(before, 'withdrawn') } : [];
      const asked = { ...want, qty: copiesStillWanted(want) };
      const matching = matches[at]?.get(vendorId)?.rows ?? [];
      const terms = termsAnswered(before ?? null, asked, matching, { ...given, offeredById: seller.id });
      const parties = { showId, vendorId, collectorId: want.collectorId, pingId: null };
      const earlier = before ?? endedAnswer(stored.get(want.id) ?? [], want, vendorId);
      return { want, before, after: earlier ? changeOffer(earlier, terms) : makeOffer(parties, terms, now) };
    });
    await saveOffers(
      transaction,
      answers.map(({ after }) => after),
    );
    await followClaims(
      transaction,
      answers.flatMap(({ before, after }) => (before ? { before, after } : [])),
    );
    await insertWantAnswers(
      tx,
      answers.map(({ want, after }) => ({ offerId: after.id, wantId: want.id, askKey: given.key })),
    );
    events.changed('wantedHere', showId);
  });
}

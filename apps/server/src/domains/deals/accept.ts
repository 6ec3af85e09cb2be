import type { CommandPayload } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { only } from '../../db/columns';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { acceptOffer, applyToOffers, findOfferOnPing, findOffers, findPing, takeBackAcceptance } from '../pings';
import { holdShow, isOwnTable, tableAudience } from '../shows';
import { lockDeal } from './lock';
import { openDeal } from './open';
import { markTakenBack, type DealRef, type FullDeal } from './queries/deals';
import { deleteWaitingRatings } from './queries/ratings';
import { readDeal } from './views';

/** The collector tapped Navigate. It works after the ping has closed or expired too, until the show ends. */
export function acceptAnswer(
  ctx: Context,
  actor: Actor,
  { pingId, vendorId, price }: CommandPayload<'ping:accept'>,
): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const ping = await findPing(tx, pingId);
    if (!ping) throw new Refusal('NO_SUCH_PING');
    if (ping.collectorId !== actor.id) throw new Refusal('NOT_YOUR_PING');
    if (await isOwnTable(tx, actor.id, { vendorId, showId: ping.showId })) throw new Refusal('SELF_DEAL');

    const show = only(await holdShow(tx, ping.showId));
    await lockPeople(tx, actor.id, vendorId);
    const offer = await findOfferOnPing(tx, pingId, vendorId);
    if (!offer) throw new Refusal('NO_HAVE_ANSWER');
    const accepted = acceptOffer(offer, price);
    if (accepted !== offer) await openDeal(transaction, show, [{ offer: accepted, asked: ping }]);
  });
}

/** The collector is not coming after all. The deal can no longer be rated, and a rating that the vendor gave stands. */
export async function takeBack(transaction: Transaction, { deal, lines, ratingBy }: FullDeal): Promise<void> {
  const { tx, now, events } = transaction;
  if (deal.takenBack) return;
  if (ratingBy.collector?.stars) throw new Refusal('ALREADY_RATED');

  const offerIds = lines.map(({ offer }) => offer.id);
  await applyToOffers(transaction, await findOffers(tx, offerIds), takeBackAcceptance);
  await markTakenBack(tx, deal.id);
  await deleteWaitingRatings(tx, deal.id);
  events.changed('deal', deal.id);
  const table = await tableAudience(tx, deal.vendorId, deal.showId);
  events.emit(table, 'deal:taken-back', await readDeal(tx, deal.id, deal.vendorId, now));
}

export const takeBackDeal = (ctx: Context, actor: Actor, ref: DealRef): Promise<void> =>
  ctx.transact(async (transaction) =>
    takeBack(transaction, await lockDeal(transaction.tx, ref, actor.id, 'collector')),
  );

import { isOver } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { only } from '../../db/columns';
import { Refusal } from '../../lib/refusal';
import { findPing, LockedAnswers } from '../pings';
import type { PingRow } from '../pings/schema';
import { holdShow } from '../shows';
import { insertDeal } from './queries/deals';
import { insertWaitingRatings } from './queries/ratings';
import { readDeal } from './views';

async function openDeal(
  transaction: Transaction,
  ping: PingRow,
  vendorId: string,
  price: number | null,
): Promise<void> {
  const { tx, now, events } = transaction;
  const { id: pingId, collectorId, showId } = ping;
  const deal = await insertDeal(tx, { pingId, vendorId, collectorId, showId, price, createdAt: now });
  await insertWaitingRatings(tx, deal);
  events.emit({ user: vendorId }, 'deal:new', await readDeal(tx, deal.id, vendorId, now));
}

/** The collector tapped Navigate. It works after the ping has closed or expired too, until the show ends. */
export function acceptAnswer(ctx: Context, actor: Actor, pingId: string, vendorId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const ping = await findPing(transaction.tx, pingId);
    if (!ping) throw new Refusal('NO_SUCH_PING');
    const show = only(await holdShow(transaction.tx, ping.showId));
    const answers = await LockedAnswers.lock(transaction, [{ pingId, vendorId }]);
    const locked = answers.get({ pingId, vendorId });
    const { state } = locked;
    if (ping.collectorId !== actor.id) throw new Refusal('NOT_YOUR_PING');
    if (vendorId === actor.id) throw new Refusal('SELF_DEAL');
    if (state?.answer !== 'have') throw new Refusal('NO_HAVE_ANSWER');
    if (state.accepted) return;

    if (isOver(show, transaction.now)) throw new Refusal('SHOW_ENDED');
    answers.revise(locked, { ...state, accepted: true });
    await answers.save();
    await openDeal(transaction, ping, vendorId, state.price);
  });
}

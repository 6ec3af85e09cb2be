import { SECOND, type PingStatus } from '@card-show/core';

import type { Actor, Context, Job, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { findRemovedAmong } from '../shows';
import { lockOffers } from './offers/lock';
import { sayGotIt, stopComing } from './offers/rules';
import { applyToOffers } from './offers/save';
import { findOffersGoneFor } from './queries/claims';
import { findVendorsMuting } from './queries/mutes';
import { endOverduePings, endOwnPing, endPingsAtShow, findPing, type EndedPing } from './queries/pings';

function tellOfEndings({ events }: Transaction, ended: EndedPing[]): void {
  for (const { id, showId, collectorId, status } of ended) {
    const name = status === 'expired' ? 'ping:expired' : 'ping:closed';
    events.emit([{ vendors: showId }, { user: collectorId }], name, { pingId: id });
    events.changed('ping', id);
  }
}

interface Closing {
  pingId: string;
  /** The vendor of whom the collector says "I got it". */
  gotFrom?: string;
}

/** Nobody is on the way to a closed ping's offers. */
async function closeClaims(transaction: Transaction, collectorId: string, { pingId, gotFrom }: Closing): Promise<void> {
  const { tx } = transaction;
  const offers = await lockOffers(tx, () => findOffersGoneFor(tx, pingId, collectorId), [collectorId]);
  if (!offers[0]) return;
  const [removed] = await findRemovedAmong(tx, offers[0].showId, [collectorId]);
  const muting = await findVendorsMuting(tx, [collectorId]);
  const isAsked = (vendorId: string): boolean => gotFrom === vendorId && !removed && !muting.includes(vendorId);
  await applyToOffers(transaction, offers, (offer) => (isAsked(offer.vendorId) ? sayGotIt(offer) : stopComing(offer)));
}

/** Closes a ping for its collector. Closing it again changes nothing. */
export function closePing(ctx: Context, actor: Actor, closing: Closing): Promise<{ status: PingStatus }> {
  const { pingId } = closing;
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    await closeClaims(transaction, actor.id, closing);
    const ended = await endOwnPing(tx, now, actor.id, pingId);
    tellOfEndings(transaction, ended);
    const ping = ended[0] ?? (await findPing(tx, pingId));
    if (!ping) throw new Refusal('NO_SUCH_PING');
    if (ping.collectorId !== actor.id) throw new Refusal('NOT_YOUR_PING');
    return { status: ping.status };
  });
}

/** For people who leave a show. */
export async function closePingsOf(transaction: Transaction, showId: string, collectorIds: string[]): Promise<void> {
  tellOfEndings(transaction, await endPingsAtShow(transaction.tx, transaction.now, showId, collectorIds));
}

/** For a show that ends. Everyone hears of that, so nobody is told of each ping. */
export async function closePingsAt(transaction: Transaction, showId: string): Promise<void> {
  await endPingsAtShow(transaction.tx, transaction.now, showId);
}

export const expirePings: Job = {
  name: 'expire pings',
  everyMs: SECOND,
  run: (ctx) =>
    ctx.transact(async (transaction) =>
      tellOfEndings(transaction, await endOverduePings(transaction.tx, transaction.now)),
    ),
};

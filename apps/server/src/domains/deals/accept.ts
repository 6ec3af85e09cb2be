import { showPhase } from '@card-show/core';
import { eq } from 'drizzle-orm';

import { only } from '../../db/columns';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { AnswerBook } from '../pings/answerBook';
import type { PingRow } from '../pings/schema';
import { shows } from '../shows/schema';
import { deals, ratings } from './schema';
import { readDeal } from './views';

async function openDeal(
  transaction: Transaction,
  ping: PingRow,
  vendorId: string,
  price: number | null,
): Promise<void> {
  const { tx, now, events } = transaction;
  const { id: pingId, collectorId, showId } = ping;
  const { dealId } = only(
    await tx
      .insert(deals)
      .values({ pingId, vendorId, collectorId, showId, price, createdAt: now })
      .returning({ dealId: deals.id }),
  );
  await tx.insert(ratings).values([
    { dealId, showId, role: 'vendor', raterId: vendorId, ratedId: collectorId },
    { dealId, showId, role: 'collector', raterId: collectorId, ratedId: vendorId },
  ]);
  events.emit({ user: vendorId }, 'deal:new', await readDeal(tx, dealId, vendorId, now));
}

/** The collector tapped Navigate. It works after the ping has closed or expired too, until the show ends. */
export function acceptAnswer(ctx: Context, actor: Actor, pingId: string, vendorId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const book = await AnswerBook.open(transaction, [{ pingId, vendorId }]);
    const held = book.get({ pingId, vendorId });
    const { ping, state } = held;
    if (ping.collectorId !== actor.id) throw new Refusal('NOT_YOUR_PING');
    if (vendorId === actor.id) throw new Refusal('SELF_DEAL');
    if (state?.answer !== 'have') throw new Refusal('NO_HAVE_ANSWER');
    if (state.accepted) return;

    const show = only(await transaction.tx.select().from(shows).where(eq(shows.id, ping.showId)));
    if (showPhase(show, transaction.now) === 'ended') throw new Refusal('SHOW_ENDED');
    book.revise(held, { ...state, accepted: true });
    await book.save();
    await openDeal(transaction, ping, vendorId, state.price);
  });
}

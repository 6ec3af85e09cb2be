import { randomInt } from 'node:crypto';

import { isOver, MAX_RAFFLES, type WithClientId } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { postMessage } from '../messages';
import { lockShowToChange, organizersOf, requireOwnShow } from '../shows';
import type { ShowRow } from '../shows/schema';
import {
  countRaffles,
  deleteRaffle,
  findAttendingEntrant,
  findEarlierRaffle,
  insertDraftRaffle,
  lockRaffle,
  updateRaffle,
} from './queries';
import { noSuchRaffle } from './read';
import type { RaffleRow } from './schema';

export function createRaffle(
  ctx: Context,
  actor: Actor,
  showId: string,
  { id, prize }: WithClientId<{ prize: string }>,
): Promise<{ id: string }> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    await lockShowToChange(transaction, actor, showId);
    const earlier = await findEarlierRaffle(tx, showId, id);
    if (earlier) return earlier;
    if ((await countRaffles(tx, showId)) >= MAX_RAFFLES) throw new Refusal('TOO_MANY_RAFFLES');
    transaction.events.changed('managedRaffles', showId);
    return insertDraftRaffle(tx, { id, showId, prize }, now);
  });
}

/** Runs `change` on one of the organizer's raffles, while entries and other changes wait. */
function withOwnRaffle<T>(
  ctx: Context,
  actor: Actor,
  raffleId: string,
  change: (transaction: Transaction, raffle: RaffleRow, show: ShowRow) => Promise<T>,
): Promise<T> {
  return ctx.transact(async (transaction) => {
    const raffle = await lockRaffle(transaction.tx, raffleId);
    if (!raffle) throw noSuchRaffle();
    return change(transaction, raffle, await requireOwnShow(transaction.tx, actor, raffle.showId));
  });
}

async function advance(
  transaction: Transaction,
  { id }: RaffleRow,
  show: ShowRow,
  to: Partial<RaffleRow>,
): Promise<void> {
  await updateRaffle(transaction.tx, id, { ...to, changedAt: transaction.now });
  transaction.events.changed('raffles', show.id);
}

export function openRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<void> {
  return withOwnRaffle(ctx, actor, raffleId, async (transaction, raffle, show) => {
    if (raffle.status === 'open') return;
    if (raffle.status === 'drawn') throw new Refusal('RAFFLE_STARTED');
    if (isOver(show, transaction.now)) throw new Refusal('SHOW_ENDED');
    await advance(transaction, raffle, show, { status: 'open' });
    const words = { title: 'A raffle is open', body: `Enter for free to win: ${raffle.prize}` };
    await postMessage(transaction, { show: show.id }, { showId: show.id, kind: 'raffle', ...words });
  });
}

/** The largest range that `randomInt` takes. Its remainders favour nobody by more than one part in a billion. */
const ROLL_RANGE = 2 ** 48 - 1;

export function drawRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<{ winnerId: string }> {
  return withOwnRaffle(ctx, actor, raffleId, async (transaction, raffle, show) => {
    if (raffle.winnerId) return { winnerId: raffle.winnerId };
    const winner = await findAttendingEntrant(transaction.tx, raffle, randomInt(ROLL_RANGE));
    if (!winner) throw new Refusal('NO_ENTRIES');

    await advance(transaction, raffle, show, { status: 'drawn', winnerId: winner.id });
    transaction.events.emit([{ show: show.id }, { users: organizersOf(show) }], 'raffle:drawn', {
      raffleId,
      winnerId: winner.id,
    });
    const about = { showId: show.id, kind: 'raffle', fromId: winner.id } as const;
    const body = `Prize: ${raffle.prize}`;
    await postMessage(transaction, { show: show.id }, { ...about, title: `${winner.name} won the raffle`, body });
    await postMessage(
      transaction,
      { user: winner.id },
      { ...about, title: 'You won! See the organizer to collect', body },
    );
    return { winnerId: winner.id };
  });
}

export function removeRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<void> {
  return withOwnRaffle(ctx, actor, raffleId, async (transaction, raffle, show) => {
    if (raffle.status === 'drawn') throw new Refusal('RAFFLE_STARTED');
    await deleteRaffle(transaction.tx, raffleId);
    transaction.events.changed('raffles', show.id);
    if (raffle.status === 'draft') return;
    const words = { title: 'A raffle was cancelled', body: `There will be no draw for: ${raffle.prize}` };
    await postMessage(transaction, { show: show.id }, { showId: show.id, kind: 'raffle', ...words });
  });
}

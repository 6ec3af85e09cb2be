import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { batched } from '../../lib/batched';
import { orRefusal, Refusal } from '../../lib/refusal';
import { requireAttendance } from '../shows';
import { insertEntries, lockRafflesForEntry, type RaffleToEnter } from './queries';
import { noSuchRaffle } from './read';
import type { RaffleEntry } from './schema';

async function requireMayEnter(tx: Db, userId: string, raffle: RaffleToEnter | undefined): Promise<void> {
  if (!raffle) throw noSuchRaffle();
  await requireAttendance(tx, userId, raffle.showId);
  if (raffle.status !== 'open') throw new Refusal('RAFFLE_NOT_OPEN');
}

/** A whole hall taps Enter at once, so those who are waiting share one commit. Each is judged alone. */
const enterTogether = batched({ maxSize: 50 }, (ctx: Context, entries: RaffleEntry[]) =>
  ctx.transact(async ({ tx, events }) => {
    const raffles = await lockRafflesForEntry(
      tx,
      entries.map(({ raffleId }) => raffleId),
    );
    const refusals = await Promise.all(
      entries.map(({ userId, raffleId }) =>
        orRefusal(() =>
          requireMayEnter(
            tx,
            userId,
            raffles.find(({ id }) => id === raffleId),
          ),
        ),
      ),
    );
    const added = await insertEntries(
      tx,
      entries.filter((_, at) => !refusals[at]),
    );
    for (const { userId } of added) events.changed('raffleEntries', userId);
    // Of a person's taps in one group, the first is the entry.
    const firstTaps = added.map(({ userId, raffleId }) =>
      entries.find((tap) => tap.userId === userId && tap.raffleId === raffleId),
    );
    return entries.map((tap, at) => refusals[at] || (firstTaps.includes(tap) ? null : new Refusal('ALREADY_ENTERED')));
  }),
);

export async function enterRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<void> {
  await enterTogether(ctx, { raffleId, userId: actor.id });
}

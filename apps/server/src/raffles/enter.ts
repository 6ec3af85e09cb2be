import { eq, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { oncePer, type Actor, type Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { requireAttendance } from '../shows/attendance';
import { shows } from '../shows/schema';
import { raffleEntries, raffles } from './schema';

// Entries share the lock, and the draw waits for them: an entry is either in the draw or refused.
const holdRaffle = oncePer((db: Db) =>
  db
    .select({ showId: raffles.showId, status: raffles.status, organizerId: shows.organizerId })
    .from(raffles)
    .innerJoin(shows, eq(shows.id, raffles.showId))
    .where(eq(raffles.id, sql.placeholder('raffleId')))
    .for('share', { of: raffles })
    .prepare('hold_raffle'),
);

const addEntry = oncePer((db: Db) =>
  db
    .insert(raffleEntries)
    .values({ raffleId: sql.placeholder('raffleId'), userId: sql.placeholder('userId') })
    .onConflictDoNothing()
    .returning()
    .prepare('add_raffle_entry'),
);

export function enterRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    const [raffle] = await holdRaffle(tx).execute({ raffleId });
    if (!raffle) throw new Refusal('NOT_FOUND', "We couldn't find that raffle");
    await requireAttendance(tx, actor.id, raffle.showId);
    if (raffle.status !== 'open') throw new Refusal('RAFFLE_NOT_OPEN');
    const added = await addEntry(tx).execute({ raffleId, userId: actor.id });
    if (added.length === 0) throw new Refusal('ALREADY_ENTERED');
    events.stale({ users: [actor.id, raffle.organizerId] }, 'raffles');
  });
}

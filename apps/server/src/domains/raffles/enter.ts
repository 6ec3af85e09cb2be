import { eq, sql } from 'drizzle-orm';

import { listOf } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { orRefusal, Refusal } from '../../lib/refusal';
import { requireAttendance } from '../shows';
import { inCrowds } from '../../context/crowds';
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

// In order, so that two processes with the same people in their groups cannot deadlock.
const addEntries = oncePer((db: Db) =>
  db
    .insert(raffleEntries)
    .select(
      sql`select ${sql.placeholder('raffleId')}::uuid, unnest(${listOf('uuid', sql.placeholder('ids'))}) order by 2`,
    )
    .onConflictDoNothing()
    .returning({ userId: raffleEntries.userId })
    .prepare('add_raffle_entries'),
);

const enterTogether = inCrowds<string, null>(async ({ tx, events }, raffleId, userIds) => {
  const [raffle] = await holdRaffle(tx).execute({ raffleId });
  if (!raffle) throw new Refusal('NOT_FOUND', "We couldn't find that raffle");
  const absences = await Promise.all(userIds.map((id) => orRefusal(() => requireAttendance(tx, id, raffle.showId))));
  if (raffle.status !== 'open') return absences.map((absence) => absence || new Refusal('RAFFLE_NOT_OPEN'));

  const rows = await addEntries(tx).execute({ raffleId, ids: userIds.filter((_, at) => !absences[at]) });
  const added = new Set(rows.map(({ userId }) => userId));
  if (added.size > 0) events.stale({ users: [...added, raffle.organizerId] }, 'raffles');
  // Of a person's taps in one group, the first is the entry.
  return userIds.map((id, at) => absences[at] || (added.delete(id) ? null : new Refusal('ALREADY_ENTERED')));
});

export async function enterRaffle(ctx: Context, actor: Actor, raffleId: string): Promise<void> {
  await enterTogether(ctx, raffleId, actor.id);
}

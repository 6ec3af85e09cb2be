import type { AttendeeRaffle, ManagedRaffle } from '@card-show/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../../db/columns';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { isAttending, requireAttendance, requireOwnShow } from '../shows';
import { attendances } from '../shows/schema';
import { raffleEntries, raffles } from './schema';

const { id, prize, status, winnerId } = raffles;
const columns = { id, prize, status, winnerId, winnerName: users.displayName };
const isWinner = eq(users.id, raffles.winnerId);
const isEntry = eq(raffleEntries.raffleId, raffles.id);

// The whole hall asks at once when a raffle opens or is drawn.
const findStarted = sharedLookup(
  (db) =>
    db
      .select({ ...columns, showId: raffles.showId })
      .from(raffles)
      .leftJoin(users, isWinner)
      .where(and(isAnyOf(raffles.showId, sql.placeholder('keys')), ne(raffles.status, 'draft')))
      .orderBy(desc(raffles.changedAt), raffles.id)
      .prepare('started_raffles'),
  (row) => row.showId,
);

const findEntered = sharedLookup(
  (db) =>
    db
      .select({
        userId: attendances.userId,
        raffleIds: sql<string[]>`to_json(array(
          select id from raffles where show_id = attendances.show_id
            and (select true from raffle_entries where raffle_id = raffles.id and user_id = attendances.user_id)))`,
      })
      .from(attendances)
      .where(and(isAnyOf(attendances.userId, sql.placeholder('keys')), isAttending))
      .prepare('entered_raffles'),
  (row) => row.userId,
);

export async function listRaffles({ db }: Context, actor: Actor, showId: string): Promise<AttendeeRaffle[]> {
  await requireAttendance(db, actor.id, showId);
  const started = await findStarted(db, showId);
  const [own] = started.length > 0 ? await findEntered(db, actor.id) : [];
  return started.map((raffle) => ({ ...raffle, entered: own?.raffleIds.includes(raffle.id) ?? false }));
}

export async function listManagedRaffles({ db }: Context, actor: Actor, showId: string): Promise<ManagedRaffle[]> {
  await requireOwnShow(db, actor, showId);
  return db
    .select({ ...columns, entries: db.$count(raffleEntries, isEntry) })
    .from(raffles)
    .leftJoin(users, isWinner)
    .where(eq(raffles.showId, showId))
    .orderBy(desc(raffles.createdAt), raffles.id);
}

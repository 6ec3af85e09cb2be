import type { IsoTime, ManagedRaffle, WithClientId } from '@card-show/core';
import { and, desc, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../../db/columns';
import { createdEarlier } from '../../db/createdEarlier';
import type { Db } from '../../db/database';
import { batchedLookup } from '../../db/lookup';
import { oncePer } from '../../lib/oncePer';
import { users } from '../auth/schema';
import { isAttending } from '../shows';
import { attendances } from '../shows/schema';
import { raffleEntries, raffles, type RaffleEntry, type RaffleRow } from './schema';

const { id, prize, status, winnerId } = raffles;
const listedColumns = { id, prize, status, winnerId, winnerName: users.displayName };
const isWinner = eq(users.id, raffles.winnerId);

const selectAttendees = (db: Db, showId: string) =>
  db
    .select({ id: attendances.userId })
    .from(attendances)
    .where(and(eq(attendances.showId, showId), isAttending));

/** A show's open and drawn raffles. The whole hall asks at once when one opens or is drawn. */
export const findStartedRaffles = batchedLookup(
  (db) =>
    db
      .select({ ...listedColumns, showId: raffles.showId })
      .from(raffles)
      .leftJoin(users, isWinner)
      .where(and(isAnyOf(raffles.showId, sql.placeholder('keys')), ne(raffles.status, 'draft')))
      .orderBy(desc(raffles.changedAt), raffles.id)
      .prepare('started_raffles'),
  (row) => row.showId,
);

/** The raffles that a person has entered at the show where they are. */
export const findEnteredRaffles = batchedLookup(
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

export async function findRafflesWithEntries(db: Db, showId: string): Promise<ManagedRaffle[]> {
  const isEntry = eq(raffleEntries.raffleId, raffles.id);
  const isAbsent = and(eq(status, 'open'), notInArray(raffleEntries.userId, selectAttendees(db, showId)));
  const rows = await db
    .select({
      ...listedColumns,
      all: db.$count(raffleEntries, isEntry),
      absent: db.$count(raffleEntries, and(isEntry, isAbsent)),
    })
    .from(raffles)
    .leftJoin(users, isWinner)
    .where(eq(raffles.showId, showId))
    .orderBy(desc(raffles.createdAt), raffles.id);
  return rows.map(({ all, ...raffle }) => ({ ...raffle, entries: all - raffle.absent }));
}

export const countRaffles = async (db: Db, showId: string): Promise<number> =>
  db.$count(raffles, eq(raffles.showId, showId));

export const findEarlierRaffle = (tx: Db, showId: string, id?: string): Promise<RaffleRow | undefined> =>
  createdEarlier(tx, raffles, id, { showId });

export const insertDraftRaffle = async (
  tx: Db,
  raffle: WithClientId<Pick<RaffleRow, 'showId' | 'prize'>>,
  now: IsoTime,
): Promise<RaffleRow> =>
  only(
    await tx
      .insert(raffles)
      .values({ ...raffle, status: 'draft', createdAt: now, changedAt: now })
      .returning(),
  );

export async function lockRaffle(tx: Db, raffleId: string): Promise<RaffleRow | undefined> {
  const [raffle] = await tx.select().from(raffles).where(eq(raffles.id, raffleId)).for('update');
  return raffle;
}

export async function updateRaffle(tx: Db, raffleId: string, change: Partial<RaffleRow>): Promise<void> {
  await tx.update(raffles).set(change).where(eq(raffles.id, raffleId));
}

export async function deleteRaffle(tx: Db, raffleId: string): Promise<void> {
  await tx.delete(raffleEntries).where(eq(raffleEntries.raffleId, raffleId));
  await tx.delete(raffles).where(eq(raffles.id, raffleId));
}

const selectForEntry = oncePer((db: Db) =>
  db
    .select({ id, showId: raffles.showId, status })
    .from(raffles)
    .where(isAnyOf(raffles.id, sql.placeholder('ids')))
    .for('share')
    .prepare('raffles_for_entry'),
);

export type RaffleToEnter = Pick<RaffleRow, 'id' | 'showId' | 'status'>;

/** Entries share the lock, and the draw waits for them: an entry is either in the draw or refused. */
export const lockRafflesForEntry = (tx: Db, ids: string[]): Promise<RaffleToEnter[]> =>
  selectForEntry(tx).execute({ ids });

/** Returns those that are new. */
export async function insertEntries(tx: Db, entries: RaffleEntry[]): Promise<RaffleEntry[]> {
  if (entries.length === 0) return [];
  // In order, so that two processes with the same people in their groups cannot deadlock.
  const ordered = [...entries].sort((a, b) => a.userId.localeCompare(b.userId));
  return tx.insert(raffleEntries).values(ordered).onConflictDoNothing().returning();
}

/** The entrant at place `roll`, counting round those who are still at the show. Two roles are no second ticket. */
export async function findAttendingEntrant(
  db: Db,
  raffle: RaffleRow,
  roll: number,
): Promise<{ id: string; name: string } | undefined> {
  const drawn = db
    .select({ id: sql`(array_agg(${raffleEntries.userId}))[1 + ${roll}::bigint % nullif(count(*), 0)]` })
    .from(raffleEntries)
    .where(
      and(eq(raffleEntries.raffleId, raffle.id), inArray(raffleEntries.userId, selectAttendees(db, raffle.showId))),
    );
  const [entrant] = await db.select({ id: users.id, name: users.displayName }).from(users).where(eq(users.id, drawn));
  return entrant;
}

export async function forgetRaffleEntriesOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(raffleEntries).where(eq(raffleEntries.userId, userId));
}

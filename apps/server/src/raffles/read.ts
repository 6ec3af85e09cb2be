import type { AttendeeRaffle, ManagedRaffle } from '@card-show/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import type { Db } from '../db/database';
import { oncePer, type Actor, type Context } from '../lib/context';
import { requireAttendance } from '../shows/attendance';
import { requireOwnShow } from '../shows/shows';
import { raffleEntries, raffles } from './schema';

const { id, prize, status, winnerId } = raffles;
const columns = { id, prize, status, winnerId, winnerName: users.displayName };
const isWinner = eq(users.id, raffles.winnerId);
const isEntry = eq(raffleEntries.raffleId, raffles.id);

const findForAttendee = oncePer((db: Db) =>
  db
    .select({ ...columns, entered: sql<boolean>`${raffleEntries.userId} is not null` })
    .from(raffles)
    .leftJoin(users, isWinner)
    .leftJoin(raffleEntries, and(isEntry, eq(raffleEntries.userId, sql.placeholder('userId'))))
    .where(and(eq(raffles.showId, sql.placeholder('showId')), ne(raffles.status, 'draft')))
    .orderBy(desc(raffles.changedAt), raffles.id)
    .prepare('attendee_raffles'),
);

export async function listRaffles({ db }: Context, actor: Actor, showId: string): Promise<AttendeeRaffle[]> {
  await requireAttendance(db, actor.id, showId);
  return findForAttendee(db).execute({ showId, userId: actor.id });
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

import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isDeletedAccount } from '../../auth';
import { users } from '../../auth/schema';
import { removals, shows } from '../schema';

export const isRemoved = (email: SQLWrapper, showId: SQLWrapper): SQL<boolean> =>
  sql<boolean>`exists (select from ${removals} where ${and(eq(removals.showId, showId), eq(removals.email, email))})`;

const selectRemoved = oncePer((db: Db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(isAnyOf(users.id, sql.placeholder('userIds')), isRemoved(users.email, sql.placeholder('showId'))))
    .prepare('removed_people'),
);

/** Those of these people whom the show's organizer has removed. */
export async function findRemovedAmong(db: Db, showId: string, userIds: string[]): Promise<string[]> {
  const removed = await selectRemoved(db).execute({ showId, userIds });
  return removed.map(({ id }) => id);
}

/** Returns whether it is new. */
export async function insertRemoval(tx: Db, removal: typeof removals.$inferSelect): Promise<boolean> {
  return (await tx.insert(removals).values(removal).onConflictDoNothing().returning()).length > 0;
}

/** `userId` is the account that was removed, or a later one with its email. */
export async function deleteRemoval(tx: Db, showId: string, userId: string): Promise<void> {
  const email = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await tx
    .delete(removals)
    .where(and(eq(removals.showId, showId), or(eq(removals.userId, userId), eq(removals.email, email))));
}

/** For an account that is being deleted. A removal from a show that has yet to end stays until it does. */
export async function forgetRemovalsOf(tx: Db, userId: string): Promise<void> {
  const ended = tx.select({ id: shows.id }).from(shows).where(eq(shows.status, 'ended'));
  await tx.delete(removals).where(and(eq(removals.userId, userId), inArray(removals.showId, ended)));
}

export async function forgetDeletedAccountsRemovals(tx: Db, showId: string): Promise<void> {
  await tx.delete(removals).where(and(eq(removals.showId, showId), isDeletedAccount(removals.userId)));
}

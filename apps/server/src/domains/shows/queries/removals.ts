import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { removals } from '../schema';

const selectRemoved = oncePer((db: Db) =>
  db
    .select({ userId: removals.userId })
    .from(removals)
    .where(and(eq(removals.showId, sql.placeholder('showId')), isAnyOf(removals.userId, sql.placeholder('userIds'))))
    .prepare('removed_people'),
);

/** Those of these people whom the show's organizer has removed. */
export async function findRemovedAmong(db: Db, showId: string, userIds: string[]): Promise<string[]> {
  const removed = await selectRemoved(db).execute({ showId, userIds });
  return removed.map(({ userId }) => userId);
}

/** Returns whether it is new. */
export async function insertRemoval(tx: Db, removal: typeof removals.$inferInsert): Promise<boolean> {
  return (await tx.insert(removals).values(removal).onConflictDoNothing().returning()).length > 0;
}

export async function deleteRemoval(tx: Db, showId: string, userId: string): Promise<void> {
  await tx.delete(removals).where(and(eq(removals.showId, showId), eq(removals.userId, userId)));
}

export async function forgetRemovalsOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(removals).where(eq(removals.userId, userId));
}

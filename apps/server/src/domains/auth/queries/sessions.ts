import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { sessions, users } from '../schema';

export async function insertSessions(tx: Db, rows: (typeof sessions.$inferInsert)[]): Promise<void> {
  await tx.insert(sessions).values(rows);
}

export const findSession = batchedLookup(
  (db) =>
    db
      .select({ id: users.id, email: users.email, roles: users.roles, sessionId: sessions.id })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isAnyOf(sessions.id, sql.placeholder('keys')))
      .prepare('find_sessions'),
  (row) => row.sessionId,
);

export async function deleteSession(tx: Db, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Returns their ids. */
export async function deleteSessionsOf(tx: Db, userId: string): Promise<string[]> {
  const deleted = await tx.delete(sessions).where(eq(sessions.userId, userId)).returning({ id: sessions.id });
  return deleted.map(({ id }) => id);
}

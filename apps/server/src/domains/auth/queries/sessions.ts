import type { IsoTime } from '@card-show/core';
import { and, arrayContains, desc, eq, gt, inArray, lte, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { batched } from '../../../lib/batched';
import { sessions, users } from '../schema';

export async function insertSessions(tx: Db, rows: (typeof sessions.$inferInsert)[]): Promise<void> {
  await tx.insert(sessions).values(rows);
}

export const findSession = batchedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        email: users.email,
        roles: users.roles,
        sessionId: sessions.id,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isAnyOf(sessions.id, sql.placeholder('keys')))
      .prepare('find_sessions'),
  (row) => row.sessionId,
);

/** A whole hall comes back on the morning of a show, so those who are waiting share one write. */
export const markSessionUsed = batched<Db, { sessionId: string; now: IsoTime }, null>(
  { maxSize: 500 },
  async (db, uses) => {
    const ids = uses.map(({ sessionId }) => sessionId);
    // A row that is locked is being marked or deleted already, and waiting for it could deadlock.
    const free = db
      .select({ id: sessions.id })
      .from(sessions)
      .where(isAnyOf(sessions.id, ids))
      .for('update', { skipLocked: true });
    await db
      .update(sessions)
      .set({ lastUsedAt: uses[0].now })
      .where(sql`${sessions.id} = any(array(${free}))`);
    return uses.map(() => null);
  },
);

export const findSessionsUnusedSince = (
  db: Db,
  since: Record<'anyone' | 'admin', IsoTime>,
): Promise<{ id: string }[]> =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      or(
        lte(sessions.lastUsedAt, since.anyone),
        and(lte(sessions.lastUsedAt, since.admin), arrayContains(users.roles, ['admin'])),
      ),
    );

export async function deleteSessions(tx: Db, sessionIds: string[]): Promise<void> {
  await tx.delete(sessions).where(isAnyOf(sessions.id, sessionIds));
}

/** Leaves the owners of `opened` their `keep` most lately used sessions, and returns the ids of the rest. */
export async function deleteSurplusSessions(
  tx: Db,
  opened: { id: string; userId: string }[],
  keep: number,
): Promise<string[]> {
  const openedIds = opened.map(({ id }) => id);
  const ownerIds = opened.map(({ userId }) => userId);
  const isNew = isAnyOf(sessions.id, openedIds);
  const recency = sql`row_number() over (partition by ${sessions.userId} order by ${desc(isNew)}, ${desc(sessions.lastUsedAt)})`;
  const ranked = tx
    .select({ id: sessions.id, recency: recency.as('recency') })
    .from(sessions)
    .where(isAnyOf(sessions.userId, ownerIds))
    .as('ranked');
  const surplus = tx.select({ id: ranked.id }).from(ranked).where(gt(ranked.recency, keep));
  const deleted = await tx.delete(sessions).where(inArray(sessions.id, surplus)).returning({ id: sessions.id });
  return deleted.map(({ id }) => id);
}

/** Returns their ids. */
export async function deleteSessionsOf(tx: Db, userId: string): Promise<string[]> {
  const deleted = await tx.delete(sessions).where(eq(sessions.userId, userId)).returning({ id: sessions.id });
  return deleted.map(({ id }) => id);
}

import type { CodeRequestStatus, IsoTime } from '@card-show/core';
import { eq, lte, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { batched } from '../../../lib/batched';
import { codeRequests } from '../schema';

/** Requests wait only when there is a crowd, which shares one commit. */
export const insertRequest = batched<Db, typeof codeRequests.$inferInsert, null>({ maxSize: 500 }, async (db, rows) => {
  await db.insert(codeRequests).values(rows);
  return rows.map(() => null);
});

export const findRequest = batchedLookup(
  (db) =>
    db
      .select()
      .from(codeRequests)
      .where(isAnyOf(codeRequests.id, sql.placeholder('keys')))
      .prepare('find_code_requests'),
  (row) => row.id,
);

export async function endRequest(db: Db, id: string, outcome: CodeRequestStatus): Promise<void> {
  await db.update(codeRequests).set(outcome).where(eq(codeRequests.id, id));
}

export async function deleteExpiredRequests(db: Db, now: IsoTime): Promise<void> {
  await db.delete(codeRequests).where(lte(codeRequests.expiresAt, now));
}

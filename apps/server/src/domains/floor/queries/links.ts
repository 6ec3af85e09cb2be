import { eq, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { tableLinks } from '../schema';

export const findLinks = batchedLookup(
  (db) =>
    db
      .select()
      .from(tableLinks)
      .where(isAnyOf(tableLinks.token, sql.placeholder('keys')))
      .prepare('table_links'),
  (row) => row.token,
);

/** Stores `token` unless the show has one, and returns the one that it then has. */
export async function ensureLink(db: Db, showId: string, token: string): Promise<string> {
  await db.insert(tableLinks).values({ showId, token }).onConflictDoNothing();
  return only(await db.select().from(tableLinks).where(eq(tableLinks.showId, showId))).token;
}

export async function deleteLink(tx: Db, showId: string): Promise<void> {
  await tx.delete(tableLinks).where(eq(tableLinks.showId, showId));
}

import type { IsoTime } from '@card-show/core';
import { and, eq, gt, lt, lte, not, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { signInCodes } from '../schema';

const { placeholder } = sql;
const isTheirs = eq(signInCodes.email, placeholder('email'));

const statements = oncePer((db: Db) => ({
  countTry: db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        isTheirs,
        not(signInCodes.isLink),
        gt(signInCodes.expiresAt, placeholder('now')),
        lt(signInCodes.tries, placeholder('maxTries')),
      ),
    )
    .returning({ id: signInCodes.id, hash: signInCodes.hash })
    .prepare('try_sign_in_codes'),
  delete: db.delete(signInCodes).where(isTheirs).returning({ id: signInCodes.id }).prepare('use_sign_in_codes'),
}));

export async function upsertCodes(db: Db, codes: (typeof signInCodes.$inferInsert)[]): Promise<void> {
  await db
    .insert(signInCodes)
    .values(codes)
    .onConflictDoUpdate({ target: signInCodes.id, set: { expiresAt: sql`excluded.expires_at` } });
}

export const findLinkCodes = (db: Db, email: string, now: IsoTime): Promise<{ id: string; hash: string }[]> =>
  db
    .select({ id: signInCodes.id, hash: signInCodes.hash })
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.isLink, true), gt(signInCodes.expiresAt, now)));

export const deleteCodes = (db: Db, ids: string[]): Promise<{ tries: number }[]> =>
  db.delete(signInCodes).where(isAnyOf(signInCodes.id, ids)).returning({ tries: signInCodes.tries });

/** Counts a try against each of an email's short codes that can still be tried, and returns those. */
export const countTry = (
  db: Db,
  attempt: { email: string; now: IsoTime; maxTries: number },
): Promise<{ id: string; hash: string }[]> => statements(db).countTry.execute(attempt);

export const deleteCodesOf = (db: Db, email: string): Promise<{ id: string }[]> =>
  statements(db).delete.execute({ email });

export async function deleteExpiredCodes(db: Db, now: IsoTime): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

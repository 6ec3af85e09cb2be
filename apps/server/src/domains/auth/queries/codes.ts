import type { IsoTime } from '@card-show/core';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { signInCodes } from '../schema';

const { placeholder } = sql;
const isTheirs = eq(signInCodes.email, placeholder('email'));

const statements = oncePer((db: Db) => ({
  insert: db
    .insert(signInCodes)
    .values({
      id: placeholder('id'),
      email: placeholder('email'),
      hash: placeholder('hash'),
      expiresAt: placeholder('expiresAt'),
    })
    .prepare('add_sign_in_code'),
  countTry: db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isTheirs, gt(signInCodes.expiresAt, placeholder('now')), lt(signInCodes.tries, placeholder('maxTries'))))
    .returning({ id: signInCodes.id, hash: signInCodes.hash })
    .prepare('try_sign_in_codes'),
  delete: db.delete(signInCodes).where(isTheirs).returning({ id: signInCodes.id }).prepare('use_sign_in_codes'),
}));

export async function insertCode(db: Db, code: typeof signInCodes.$inferInsert): Promise<void> {
  await statements(db).insert.execute(code);
}

/** Counts a try against each of an email's codes that can still be tried, and returns those. */
export const countTry = (
  db: Db,
  attempt: { email: string; now: IsoTime; maxTries: number },
): Promise<{ id: string; hash: string }[]> => statements(db).countTry.execute(attempt);

export const deleteCodesOf = (db: Db, email: string): Promise<{ id: string }[]> =>
  statements(db).delete.execute({ email });

export async function deleteExpiredCodes(db: Db, now: IsoTime): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

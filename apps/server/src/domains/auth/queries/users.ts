import { NAME_TAG_LENGTH, type IsoTime, type Me, type Role } from '@card-show/core';
import { and, arrayContains, eq, isNotNull, isNull, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../schema';

const { placeholder } = sql;

export const isDeletedAccount = (userId: SQLWrapper): SQL =>
  sql`exists (select from ${users} where ${and(eq(users.id, userId), isNull(users.email))})`;

/** The name of the `users` row in scope, for a search: with its tag, if `q` asks for one. */
export const searchedName = (q: string): SQLWrapper =>
  q.includes('#')
    ? sql`${users.displayName} || ' #' || left(${users.id}::text, ${NAME_TAG_LENGTH})`
    : users.displayName;

/** Inserts those that do not exist, and returns them all, locked. */
export async function upsertUsers(
  tx: Db,
  wanted: { email: string; name: string }[],
  now: IsoTime,
): Promise<{ id: string; email: string }[]> {
  // In the order of `lockPeople`, so that the two cannot deadlock.
  const { rows } = await tx.execute<{ id: string; email: string }>(sql`
    insert into ${users} (email, display_name, created_at)
    select email, name, ${now} from json_to_recordset(${JSON.stringify(wanted)}::json) as wanted (email text, name text)
    order by (select id from ${users} where email = wanted.email), email
    on conflict (email) do update set created_at = users.created_at
    returning id, email`);
  return rows;
}

const findProfiles = batchedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        displayName: users.displayName,
        needsName: users.needsName,
        roles: users.roles,
        xp: users.xp,
        alertWords: users.alertWords,
      })
      .from(users)
      .where(isAnyOf(users.id, placeholder('keys')))
      .prepare('find_profiles'),
  (row) => row.id,
);

type Profile = Pick<Me, 'id' | 'displayName' | 'needsName' | 'roles' | 'xp' | 'alertWords'>;

export const findProfile = async (db: Db, userId: string): Promise<Profile> => only(await findProfiles(db, userId));

/** Null if there is no such account, or it has been deleted. */
export async function findEmailOf(db: Db, userId: string): Promise<string | null> {
  return (await findEmailsOf(db, [userId]))[0] ?? null;
}

/** In alphabetical order. */
export async function findEmailsOf(db: Db, userIds: string[]): Promise<string[]> {
  const found = await db
    .select({ email: users.email })
    .from(users)
    .where(isAnyOf(users.id, userIds))
    .orderBy(users.email);
  return found.flatMap(({ email }) => email ?? []);
}

export async function findUserIdsByEmail(db: Db, emails: string[]): Promise<string[]> {
  const found = await db.select({ id: users.id }).from(users).where(isAnyOf(users.email, emails));
  return found.map(({ id }) => id);
}

const updateName = oncePer((db: Db) =>
  db
    .update(users)
    .set({ displayName: sql`${placeholder('displayName')}`, needsName: false })
    // The email is gone if the account was deleted while the request was on its way.
    .where(and(eq(users.id, placeholder('userId')), isNotNull(users.email)))
    .prepare('set_name'),
);

export async function setDisplayName(tx: Db, userId: string, displayName: string): Promise<void> {
  await updateName(tx).execute({ userId, displayName });
}

export async function lockAlertWords(tx: Db, userId: string): Promise<string[]> {
  const found = await tx
    .select({ words: users.alertWords })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return only(found).words;
}

export async function setAlertWords(tx: Db, userId: string, alertWords: string[]): Promise<void> {
  await tx
    .update(users)
    .set({ alertWords })
    .where(and(eq(users.id, userId), isNotNull(users.email)));
}

export async function anonymizeUser(tx: Db, userId: string, displayName: string): Promise<void> {
  await tx.update(users).set({ email: null, displayName, roles: [], alertWords: [] }).where(eq(users.id, userId));
}

/** Returns those who lacked it. */
export async function addRole(tx: Db, userIds: string[], role: Role): Promise<string[]> {
  const changed = await tx
    .update(users)
    .set({ roles: sql`array_append(${users.roles}, ${role})` })
    .where(and(isAnyOf(users.id, userIds), not(arrayContains(users.roles, [role]))))
    .returning({ id: users.id });
  return changed.map(({ id }) => id);
}

/** Returns whether they had it. */
export async function removeRole(tx: Db, userId: string, role: Role): Promise<boolean> {
  const changed = await tx
    .update(users)
    .set({ roles: sql`array_remove(${users.roles}, ${role})` })
    .where(and(eq(users.id, userId), arrayContains(users.roles, [role])))
    .returning({ id: users.id });
  return changed.length > 0;
}

const lockUsers = oncePer((db: Db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, placeholder('ids')))
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_users'),
);

/**
 * Makes other transactions about these people wait: their attendance, pings and XP change one at a time.
 * Locks are taken in this order: show, people, pings.
 */
export async function lockPeople(tx: Db, ...ids: string[]): Promise<void> {
  await lockUsers(tx).execute({ ids });
}

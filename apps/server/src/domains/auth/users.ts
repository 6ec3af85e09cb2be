import { randomInt } from 'node:crypto';

import type { Role } from '@card-show/core';
import { and, arrayContains, not, sql } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { users } from './schema';

/** The accounts with these emails, locked. Those that do not exist are made. */
export async function ensureUsers(
  { tx, now }: Transaction,
  emails: string[],
): Promise<{ id: string; email: string }[]> {
  const wanted = [...new Set(emails)];
  const names = wanted.map(() => `Collector ${randomInt(1000, 10_000)}`);
  // In the order of `lockPeople`, so that the two cannot deadlock.
  const { rows } = await tx.execute<{ id: string; email: string }>(sql`
    insert into ${users} (email, display_name, created_at)
    select *, ${now} from unnest(${listOf('text', wanted)}, ${listOf('text', names)}) wanted (email, name)
    order by (select id from ${users} where email = wanted.email), email
    on conflict (email) do update set created_at = users.created_at
    returning id, email`);
  return rows;
}

/** The id of the account with this email, which is made if there is none. */
export const ensureUser = async (transaction: Transaction, email: string): Promise<string> =>
  only(await ensureUsers(transaction, [email])).id;

export async function grantRole({ tx, events }: Transaction, userIds: string | string[], role: Role): Promise<void> {
  const changed = await tx
    .update(users)
    .set({ roles: sql`array_append(${users.roles}, ${role})` })
    .where(and(isAnyOf(users.id, [userIds].flat()), not(arrayContains(users.roles, [role]))))
    .returning({ id: users.id });
  if (changed.length > 0) events.stale({ users: changed.map(({ id }) => id) }, 'me');
}

export function requireRole(actor: Actor, ...anyOf: Role[]): void {
  if (!anyOf.some((role) => actor.roles.includes(role))) throw new Refusal('FORBIDDEN');
}

const lockUsers = oncePer((db: Db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, sql.placeholder('ids')))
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

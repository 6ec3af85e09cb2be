import { randomInt } from 'node:crypto';

import type { Role } from '@card-show/core';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../db/columns';
import type { Db } from '../db/database';
import { oncePer, type Actor, type Work } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { users } from './schema';

/** The id of the account with this email, which is made if there is none. */
export async function ensureUser({ tx, now }: Work, email: string): Promise<string> {
  const rows = await tx
    .insert(users)
    .values({ email, displayName: `Collector ${randomInt(1000, 10_000)}`, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return only(rows).id;
}

export async function grantRole({ tx, events }: Work, userId: string, role: Role): Promise<void> {
  const changed = await tx
    .update(users)
    .set({ roles: sql`array_append(${users.roles}, ${role})` })
    .where(and(eq(users.id, userId), not(arrayContains(users.roles, [role]))))
    .returning({ id: users.id });
  if (changed.length > 0) events.stale({ user: userId }, 'me');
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

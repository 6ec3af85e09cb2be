import { randomInt } from 'node:crypto';

import type { Actor, Context, Transaction } from '../../context/context';
import { only } from '../../db/columns';
import { deleteCodesOf } from './queries/codes';
import { anonymizeUser, setDisplayName, upsertUsers } from './queries/users';

export const DELETED_NAME = 'Former member';

/** The id of each email's account, in order. Those that do not exist are made, under a random name. */
export async function ensureUsers({ tx, now }: Transaction, emails: string[]): Promise<string[]> {
  const wanted = [...new Set(emails)].map((email) => ({ email, name: `Collector ${randomInt(1000, 10_000)}` }));
  const accounts = await upsertUsers(tx, wanted, now);
  return emails.map((email) => only(accounts.filter((account) => account.email === email)).id);
}

export const ensureUser = async (transaction: Transaction, email: string): Promise<string> =>
  only(await ensureUsers(transaction, [email]));

export function rename(ctx: Context, actor: Actor, displayName: string): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    await setDisplayName(tx, actor.id, displayName);
    events.changed('name', actor.id);
  });
}

/** A nameless row stays. The same email can then start a new account. */
export async function forgetIdentityOf({ tx, events }: Transaction, { id, email }: Actor): Promise<void> {
  await deleteCodesOf(tx, email);
  await anonymizeUser(tx, id, DELETED_NAME);
  events.changed('name', id);
}

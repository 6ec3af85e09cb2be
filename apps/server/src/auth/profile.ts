import { titleFor, type Me } from '@card-show/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { only } from '../db/columns';
import type { Db } from '../db/database';
import { oncePer, type Actor, type Context } from '../lib/context';
import { readAttendance } from '../shows/attendance';
import { users } from './schema';

const findProfile = oncePer((db: Db) =>
  db
    .select({ displayName: users.displayName, needsName: users.needsName, roles: users.roles, xp: users.xp })
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('find_profile'),
);

export async function readMe({ db }: Context, { id, email }: Actor): Promise<Me> {
  const profile = only(await findProfile(db).execute({ id }));
  return { id, email, ...profile, title: titleFor(profile.xp), attendance: await readAttendance(db, id) };
}

export async function rename(ctx: Context, actor: Actor, displayName: string): Promise<Me> {
  await ctx.transact(async ({ tx, events }) => {
    // The email is gone if the account was deleted while this request was on its way.
    await tx
      .update(users)
      .set({ displayName, needsName: false })
      .where(and(eq(users.id, actor.id), isNotNull(users.email)));
    events.stale({ user: actor.id }, 'me');
  });
  return readMe(ctx, actor);
}

import { titleFor, type Me } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { isAnyOf, only } from '../db/columns';
import { sharedLookup } from '../db/lookup';
import type { Actor, Context } from '../context/context';
import { readAttendance } from '../domains/shows';
import { users } from '../domains/auth/schema';

const findProfile = sharedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        displayName: users.displayName,
        needsName: users.needsName,
        roles: users.roles,
        xp: users.xp,
      })
      .from(users)
      .where(isAnyOf(users.id, sql.placeholder('keys')))
      .prepare('find_profiles'),
  (row) => row.id,
);

export async function readMe({ db }: Context, { id, email }: Actor): Promise<Me> {
  const profile = only(await findProfile(db, id));
  return { email, ...profile, title: titleFor(profile.xp), attendance: await readAttendance(db, id) };
}

import type { Me } from '@card-show/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { listOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { readMe } from '../../workflows/readMe';
import { users } from './schema';
import { lockPeople } from './users';

const MAX_GROUP = 100;

const { placeholder } = sql;

const setNames = oncePer((db: Db) =>
  db
    .update(users)
    .set({ displayName: sql`chosen.name`, needsName: false })
    .from(sql`unnest(${listOf('uuid', placeholder('ids'))}, ${listOf('text', placeholder('names'))}) chosen (id, name)`)
    // The email is gone if the account was deleted while the request was on its way.
    .where(and(eq(users.id, sql`chosen.id`), isNotNull(users.email)))
    .prepare('set_names'),
);

// Choosing a name is part of arriving, so a crowd does it when the doors open.
const renameInGroups = oncePer((ctx: Context) =>
  batcher<[userId: string, name: string], null>(MAX_GROUP, (choices) =>
    ctx.transact(async ({ tx, events }) => {
      const latest = new Map(choices);
      const ids = [...latest.keys()];
      await lockPeople(tx, ...ids);
      await setNames(tx).execute({ ids, names: [...latest.values()] });
      events.stale({ users: ids }, 'me');
      return choices.map(() => null);
    }),
  ),
);

export async function rename(ctx: Context, actor: Actor, displayName: string): Promise<Me> {
  await renameInGroups(ctx)([actor.id, displayName]);
  return readMe(ctx, actor);
}

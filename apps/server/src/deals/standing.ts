import { RATING_RULES, type ShowRole, type Standing } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { only } from '../db/columns';
import type { Db } from '../db/database';
import { pageStart } from '../db/paging';
import { oncePer, type Actor, type Context } from '../lib/context';
import { reputationOf } from '../xp/reputation';
import { oldestRatableEnd, selectWaiting } from './waiting';

const findStanding = oncePer((db: Db) => {
  const userId = sql.placeholder('userId');
  const of = { userId, endedAfter: sql.placeholder('endedAfter'), before: pageStart(), limit: RATING_RULES.maxCounted };
  const toRate = (role: ShowRole) =>
    sql<number>`(select count(*)::int from (${selectWaiting({ ...of, role })}) counted)`;
  return db
    .select({
      xp: users.xp,
      collector: { spread: users.collectorStars, toRate: toRate('collector') },
      vendor: { spread: users.vendorStars, toRate: toRate('vendor') },
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('deal_standing');
});

export async function readStanding(ctx: Context, actor: Actor): Promise<Record<ShowRole, Standing>> {
  const found = only(await findStanding(ctx.db).execute({ userId: actor.id, endedAfter: oldestRatableEnd(ctx.now()) }));
  const as = (role: ShowRole): Standing => ({ ...found[role], reputation: reputationOf(found.xp, found[role].spread) });
  return { collector: as('collector'), vendor: as('vendor') };
}

import { RATING_RULES, type ShowRole, type Standing } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, only } from '../../db/columns';
import { sharedLookup } from '../../db/lookup';
import { pageStart } from '../../db/paging';
import type { Actor, Context } from '../../context/context';
import { reputationOf } from '../xp/reputation';
import { oldestRatableEnd, selectWaiting } from './waiting';

const findStanding = sharedLookup(
  (db) => {
    const userId = sql`users.id`;
    const of = {
      userId,
      endedAfter: sql.placeholder('endedAfter'),
      before: pageStart(),
      limit: RATING_RULES.maxCounted,
    };
    const toRate = (role: ShowRole) =>
      sql<number>`(select count(*)::int from (${selectWaiting({ ...of, role })}) counted)`;
    return db
      .select({
        id: users.id,
        xp: users.xp,
        collector: { spread: users.collectorStars, toRate: toRate('collector') },
        vendor: { spread: users.vendorStars, toRate: toRate('vendor') },
      })
      .from(users)
      .where(isAnyOf(users.id, sql.placeholder('keys')))
      .prepare('deal_standing');
  },
  (row) => row.id,
);

export async function readStanding(ctx: Context, actor: Actor): Promise<Record<ShowRole, Standing>> {
  const found = only(await findStanding(ctx.db, actor.id, { endedAfter: oldestRatableEnd(ctx.now()) }));
  const as = (role: ShowRole): Standing => ({ ...found[role], reputation: reputationOf(found.xp, found[role].spread) });
  return { collector: as('collector'), vendor: as('vendor') };
}

import type { PageOf, XpEntry } from '@card-show/core';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { asPage, PAGE_FETCH, pageStart } from '../../db/paging';
import type { Actor, Context } from '../../context/context';
import { xpAwards } from './schema';

export async function listXpHistory({ db }: Context, actor: Actor, before?: number): Promise<PageOf<XpEntry>> {
  const { id, reason, amount, cardName, createdAt } = xpAwards;
  const showName = sql<string>`(select name from shows where shows.id = xp_awards.show_id)`;
  const rows = await db
    .select({ id, reason, amount, cardName, createdAt, showName })
    .from(xpAwards)
    .where(and(eq(xpAwards.userId, actor.id), lt(id, pageStart(before))))
    .orderBy(desc(id))
    .limit(PAGE_FETCH);
  return asPage(rows, (row) => row.id);
}

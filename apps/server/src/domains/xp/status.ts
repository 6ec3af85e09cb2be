import { levelOf, rankFor, type Title, type XpStatus } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, only } from '../../db/columns';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { earnedToday, lookBackFrom, recentAwards } from './dailyCap';
import { celebrations } from './schema';

/** Everybody starts at this level, so it is no cause to celebrate. */
const FIRST_LEVEL = 1;

const latestShow = sql`coalesce(
  (select show_id from attendances where user_id = users.id and left_at is null limit 1),
  (select show_id from xp_awards where user_id = users.id order by xp_awards.id desc limit 1))`;

const findStatus = sharedLookup(
  (db) =>
    db
      .select({
        id: users.id,
        xp: users.xp,
        celebrated: sql<number | null>`(select level from celebrations where user_id = users.id)`,
        recent: recentAwards(sql`users.id`, latestShow),
      })
      .from(users)
      .where(isAnyOf(users.id, sql.placeholder('keys')))
      .prepare('xp_status'),
  (row) => row.id,
);

export async function readXpStatus(ctx: Context, { id }: Actor): Promise<XpStatus> {
  const now = ctx.now();
  const { xp, celebrated, recent } = only(await findStatus(ctx.db, id, { since: lookBackFrom(now) }));
  const { level, title } = rankFor(xp);
  return {
    xp,
    pingXpToday: earnedToday(recent, now),
    uncelebrated: level > (celebrated ?? FIRST_LEVEL) ? title : null,
  };
}

/** The mark never falls, so a title that is lost and won again is not celebrated twice. */
export function markCelebrated(ctx: Context, actor: Actor, title: Title): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    await tx
      .insert(celebrations)
      .values({ userId: actor.id, level: levelOf(title) })
      .onConflictDoUpdate({
        target: celebrations.userId,
        set: { level: sql`greatest(${celebrations.level}, excluded.level)` },
      });
    events.stale({ user: actor.id }, 'xp');
  });
}

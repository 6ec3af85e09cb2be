import { levelOf, rankFor, type Title, type XpStatus } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { only } from '../db/columns';
import type { Db } from '../db/database';
import { oncePer, type Actor, type Context } from '../lib/context';
import { pingXpToday } from './dailyCap';
import { celebrations } from './schema';

/** Everybody starts at this level, so it is no cause to celebrate. */
const FIRST_LEVEL = 1;

const findStatus = oncePer((db: Db) =>
  db
    .select({
      xp: users.xp,
      celebrated: celebrations.level,
      showId: sql<string | null>`coalesce(
        (select show_id from attendances where user_id = users.id and left_at is null limit 1),
        (select show_id from xp_awards where user_id = users.id order by xp_awards.id desc limit 1))`,
    })
    .from(users)
    .leftJoin(celebrations, eq(celebrations.userId, users.id))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('xp_status'),
);

export async function readXpStatus(ctx: Context, { id }: Actor): Promise<XpStatus> {
  const { xp, celebrated, showId } = only(await findStatus(ctx.db).execute({ id }));
  const { level, title } = rankFor(xp);
  return {
    xp,
    pingXpToday: showId ? await pingXpToday(ctx.db, id, showId, ctx.now()) : 0,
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

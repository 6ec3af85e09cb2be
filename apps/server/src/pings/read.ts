import { PING_RULES, type IsoTime, type SentPing } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { personAtShow, sharedLookup } from '../db/lookup';
import { batcher } from '../lib/batcher';
import { oncePer, type Actor, type Context } from '../lib/context';
import { vendorEntries } from '../roster/schema';
import { pingResponses, pings } from './schema';
import { answerColumns, asResponse, asSent, vendorColumns } from './views';

const { placeholder } = sql;

// One statement, so that the answers and the ping's `rev` come from the same moment.
const findWithAnswers = oncePer((db: Db) =>
  db
    .select({ ping: pings, state: answerColumns, ...vendorColumns })
    .from(pings)
    .leftJoin(pingResponses, and(eq(pingResponses.pingId, pings.id), eq(pingResponses.answer, 'have')))
    .leftJoin(users, eq(users.id, pingResponses.vendorId))
    .leftJoin(vendorEntries, and(eq(vendorEntries.showId, pings.showId), eq(vendorEntries.userId, users.id)))
    .where(isAnyOf(pings.id, placeholder('ids')))
    .orderBy(pingResponses.price, pingResponses.vendorId)
    .prepare('pings_with_answers'),
);

export async function readSentPings(db: Db, ids: string[], now: IsoTime): Promise<SentPing[]> {
  if (ids.length === 0) return [];
  const sent = new Map<string, SentPing>();
  for (const { ping, state, vendorId, xp, stars, ...booth } of await findWithAnswers(db).execute({ ids })) {
    const view = sent.get(ping.id) ?? asSent(ping, [], now);
    sent.set(ping.id, view);
    if (state && vendorId && stars)
      view.responses.push(asResponse(ping.id, state, { vendorId, xp: xp ?? 0, stars, ...booth }));
  }
  return [...sent.values()];
}

const findOwnIds = sharedLookup(
  (db) =>
    db
      .select({ key: personAtShow.key, id: sql<string>`own.id` })
      .from(
        sql`${personAtShow.list}, lateral (
          select id from pings
          where collector_id = ${personAtShow.userId} and show_id = ${personAtShow.showId}
          order by created_at desc, id limit ${sql.raw(String(PING_RULES.historyLength))}
        ) as own`,
      )
      .prepare('own_ping_ids'),
  (row) => row.key,
);

const readInGroups = oncePer((ctx: Context) =>
  batcher<string[], SentPing[]>(100, async (lists) => {
    const found = new Map((await readSentPings(ctx.db, lists.flat(), ctx.now())).map((ping) => [ping.id, ping]));
    return lists.map((ids) => ids.flatMap((id) => found.get(id) ?? []));
  }),
);

/** A collector's own pings stay readable after they leave. */
export async function listSentPings(ctx: Context, actor: Actor, showId: string): Promise<SentPing[]> {
  const own = await findOwnIds(ctx.db, actor.id + showId);
  return own.length === 0 ? [] : readInGroups(ctx)(own.map(({ id }) => id));
}

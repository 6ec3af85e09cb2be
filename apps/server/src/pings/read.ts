import { PING_RULES, type IsoTime, type SentPing } from '@card-show/core';
import { and, desc, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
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
    .orderBy(desc(pings.createdAt), pings.id, pingResponses.price, pingResponses.vendorId)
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

const findOwnIds = oncePer((db: Db) =>
  db
    .select({ id: pings.id })
    .from(pings)
    .where(and(eq(pings.collectorId, placeholder('userId')), eq(pings.showId, placeholder('showId'))))
    .orderBy(desc(pings.createdAt))
    .limit(PING_RULES.historyLength)
    .prepare('own_ping_ids'),
);

/** A collector's own pings stay readable after they leave. */
export async function listSentPings(ctx: Context, actor: Actor, showId: string): Promise<SentPing[]> {
  const own = await findOwnIds(ctx.db).execute({ userId: actor.id, showId });
  return readSentPings(
    ctx.db,
    own.map(({ id }) => id),
    ctx.now(),
  );
}

import { PING_RULES, type IncomingPing, type IsoTime, type SentPing } from '@card-show/core';
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { matchVendor } from '../inventory/matching';
import { oncePer, type Actor, type Context } from '../lib/context';
import { vendorEntries } from '../roster/schema';
import { requireAttendance } from '../shows/attendance';
import { hasLiveStatus, pingResponses, pings } from './schema';
import { answerColumns, asIncoming, asResponse, asSent, collectorColumns, vendorColumns } from './views';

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

const findLive = oncePer((db: Db) =>
  db
    .select({ ping: pings, collector: collectorColumns, myAnswer: answerColumns })
    .from(pings)
    .innerJoin(users, eq(users.id, pings.collectorId))
    .leftJoin(
      pingResponses,
      and(eq(pingResponses.pingId, pings.id), eq(pingResponses.vendorId, placeholder('vendorId'))),
    )
    .where(
      and(
        eq(pings.showId, placeholder('showId')),
        hasLiveStatus,
        gt(pings.expiresAt, placeholder('now')),
        ne(pings.collectorId, placeholder('vendorId')),
      ),
    )
    .orderBy(pings.createdAt, pings.id)
    .prepare('live_pings'),
);

export async function listIncomingPings(ctx: Context, actor: Actor, showId: string): Promise<IncomingPing[]> {
  await requireAttendance(ctx.db, actor.id, showId, 'vendor');
  const rows = await findLive(ctx.db).execute({ vendorId: actor.id, showId, now: ctx.now() });
  const matches = await matchVendor(
    ctx,
    actor.id,
    rows.map(({ ping }) => ping),
  );
  return rows.map(({ ping, collector, myAnswer }, at) => ({
    ...asIncoming(ping, collector),
    match: matches[at] ?? null,
    ...(myAnswer && { myAnswer }),
  }));
}

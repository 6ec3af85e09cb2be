import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Match, Want } from '@card-show/core';
import { and, eq, gt, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { matchShow, matchVendor } from '../inventory';
import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { requireAttendance } from '../shows';
import { OwnParts, PingList } from './pingList';
import { hasLiveStatus, pingResponses, pings } from './schema';
import { answerColumns, asIncoming, collectorColumns } from './views';

const { placeholder } = sql;

/** From this many vendors on, matching the whole hall at once costs less than matching each. */
const WHOLE_HALL_FROM = 10;

const findLive = oncePer((db: Db) =>
  db
    .select({ ping: pings, collector: collectorColumns })
    .from(pings)
    .innerJoin(users, eq(users.id, pings.collectorId))
    .where(and(eq(pings.showId, placeholder('showId')), hasLiveStatus, gt(pings.expiresAt, placeholder('now'))))
    .orderBy(pings.createdAt, pings.id)
    .prepare('live_pings'),
);

const findAnswers = oncePer((db: Db) =>
  db
    .select({ vendorId: pingResponses.vendorId, pingId: pingResponses.pingId, myAnswer: answerColumns })
    .from(pingResponses)
    .where(
      and(
        isAnyOf(pingResponses.vendorId, placeholder('vendorIds')),
        sql`${pingResponses.createdAt} >= ${placeholder('since')}`,
      ),
    )
    .prepare('recent_answers'),
);

async function addMatches(
  ctx: Context,
  showId: string,
  vendorIds: string[],
  live: (Want & { id: string })[],
  own: OwnParts,
): Promise<void> {
  const add = (vendorId: string, ping: { id: string } | undefined, match: Match | null): void => {
    if (ping && match) own.add(vendorId, ping.id, { match });
  };
  if (vendorIds.length < WHOLE_HALL_FROM) {
    for (const id of vendorIds) (await matchVendor(ctx, id, live)).forEach((match, at) => add(id, live[at], match));
    return;
  }
  (await matchShow(ctx, showId, live, vendorIds)).forEach((matches, at) =>
    matches.forEach((match, id) => add(id, live[at], match)),
  );
}

type Lister = (vendorId: string) => Buffer[];

async function readHall(ctx: Context, showId: string, vendorIds: string[]): Promise<Lister> {
  const rows = await findLive(ctx.db).execute({ showId, now: ctx.now() });
  const own = new OwnParts();
  if (rows[0]) {
    for (const { vendorId, pingId, myAnswer } of await findAnswers(ctx.db).execute({
      vendorIds,
      since: rows[0].ping.createdAt,
    })) {
      own.add(vendorId, pingId, { myAnswer });
    }
    await addMatches(
      ctx,
      showId,
      vendorIds,
      rows.map(({ ping }) => ping),
      own,
    );
  }
  const list = new PingList(rows.map(({ ping, collector }) => asIncoming(ping, collector)));
  return (vendorId) => list.jsonFor(vendorId, own.get(vendorId));
}

// After an outage every vendor asks at once, and those who are waiting share one reading.
const readInGroups = oncePer((ctx: Context) =>
  batcher<{ showId: string; vendorId: string }, Lister>(
    Infinity,
    async (asks) => {
      const halls = new Map<string, Lister>();
      for (const showId of new Set(asks.map((ask) => ask.showId))) {
        const vendorIds = asks.filter((ask) => ask.showId === showId).map((ask) => ask.vendorId);
        halls.set(showId, await readHall(ctx, showId, vendorIds));
      }
      return asks.map(({ showId }) => halls.get(showId) as Lister);
    },
    ({ tookMs, wasCrowded }) => (wasCrowded ? 2 * tookMs : 0),
  ),
);

let lastTurn = Promise.resolve();

/** A vendor's live pings, oldest first, as the pieces of a JSON list. */
export async function listIncomingPings(ctx: Context, actor: Actor, showId: string): Promise<Buffer[]> {
  await requireAttendance(ctx.db, actor.id, showId, 'vendor');
  const listFor = await readInGroups(ctx)({ showId, vendorId: actor.id });
  // One vendor in each turn of the event loop: a thousand long lists at once would stall everyone else.
  await (lastTurn = lastTurn.then(() => nextTurn()));
  return listFor(actor.id);
}

import { PING_RULES, type IsoTime, type SentPing } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { personAtShow, sharedLookup } from '../../db/lookup';
import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { vendorEntries } from '../roster/schema';
import { pings } from './schema';
import { asResponse, asSent, vendorColumns } from './views';

const { placeholder } = sql;

// One statement, so that the answers and the ping's `rev` come from the same moment.
const findWithHaves = oncePer((db: Db) =>
  db
    .select({
      ping: pings,
      haves: sql<[vendorId: string, price: number | null, accepted: boolean, rev: number][]>`(
        select coalesce(json_agg(json_build_array(r.vendor_id, r.price, r.accepted, r.rev) order by r.price, r.vendor_id), '[]')
        from ping_responses r where r.ping_id = pings.id and r.answer = 'have')`,
    })
    .from(pings)
    .where(isAnyOf(pings.id, placeholder('ids')))
    .prepare('pings_with_haves'),
);

const findVendors = oncePer((db: Db) =>
  db
    .select({ key: personAtShow.key, vendor: vendorColumns })
    .from(users)
    .innerJoin(personAtShow.list, eq(users.id, personAtShow.userId))
    .leftJoin(vendorEntries, and(eq(vendorEntries.showId, personAtShow.showId), eq(vendorEntries.userId, users.id)))
    .prepare('answering_vendors'),
);

export async function readSentPings(db: Db, ids: string[], now: IsoTime): Promise<SentPing[]> {
  if (ids.length === 0) return [];
  const rows = await findWithHaves(db).execute({ ids });
  // A hall's pings are answered by the same vendors again and again, so each is read once.
  const keys = [...new Set(rows.flatMap(({ ping, haves }) => haves.map(([vendorId]) => vendorId + ping.showId)))];
  const found = keys.length === 0 ? [] : await findVendors(db).execute({ keys });
  const vendors = new Map(found.map(({ key, vendor }) => [key, vendor]));
  return rows.map(({ ping, haves }) => {
    const responses = haves.flatMap(([vendorId, price, accepted, rev]) => {
      const vendor = vendors.get(vendorId + ping.showId);
      return vendor ? asResponse(ping.id, { answer: 'have', price, accepted, rev }, vendor) : [];
    });
    return asSent(ping, responses, now);
  });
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
  batcher<string[], SentPing[]>(500, async (lists) => {
    const found = new Map((await readSentPings(ctx.db, lists.flat(), ctx.now())).map((ping) => [ping.id, ping]));
    return lists.map((ids) => ids.flatMap((id) => found.get(id) ?? []));
  }),
);

/** A collector's own pings stay readable after they leave. */
export async function listSentPings(ctx: Context, actor: Actor, showId: string): Promise<SentPing[]> {
  const own = await findOwnIds(ctx.db, actor.id + showId);
  return own.length === 0 ? [] : readInGroups(ctx)(own.map(({ id }) => id));
}

import { addMs, PING_RULES, type Card, type PingDraft, type SentPing } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, listOf } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { isAttending } from '../shows';
import { attendances } from '../shows/schema';
import { readSentPings } from './read';
import { pings, type PingRow } from './schema';
import { asSent, collectorColumns, type Collector } from './views';

const { placeholder } = sql;

export interface Send {
  collectorId: string;
  draft: PingDraft;
  /** A refusal here counts only if the ping is new: a repeat returns the first result. */
  card: Card | Refusal;
}

export interface Stored {
  outcomes: (SentPing | Refusal)[];
  fresh: { ping: PingRow; collector: Collector }[];
}

// Locking the attendance too makes Leave and the show's end wait for these pings, and then close them.
const lockSenders = oncePer((db: Db) =>
  db
    .select({ ...collectorColumns, showId: attendances.showId })
    .from(users)
    .innerJoin(attendances, and(eq(attendances.userId, users.id), eq(attendances.role, 'collector'), isAttending))
    .where(isAnyOf(users.id, placeholder('ids')))
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_senders'),
);

const readStanding = oncePer((db: Db) =>
  db
    .select({
      ownerId: sql<string | null>`(select collector_id from pings where id = send.id)`,
      abandoned: sql<
        true | null
      >`(select true from abandoned_pings where collector_id = send.collector_id and ping_id = send.id)`,
      open: sql<number>`recent.open::int`,
      inWindow: sql<number>`recent.in_window::int`,
      alsoVendor: sql<true | null>`(
        select true from attendances where user_id = send.collector_id and role = 'vendor' and left_at is null)`,
    })
    .from(
      sql`unnest(${listOf('uuid', placeholder('ids'))}, ${listOf('uuid', placeholder('collectorIds'))}) with ordinality as send(id, collector_id, place),
      lateral (
        select count(*) filter (where status in ('open', 'answered') and expires_at > ${placeholder('now')}) as open,
          count(*) filter (where created_at > ${placeholder('windowStart')}) as in_window
        from pings where collector_id = send.collector_id and created_at >= ${placeholder('oldestLive')}
      ) as recent`,
    )
    .orderBy(sql`send.place`)
    .prepare('ping_standing'),
);

export const countVendors = oncePer((db: Db) =>
  db
    .select({ vendors: sql<number>`count(*)::int` })
    .from(attendances)
    .where(and(eq(attendances.showId, placeholder('showId')), eq(attendances.role, 'vendor'), isAttending))
    .prepare('count_vendors'),
);

const insertPings = oncePer((db: Db) =>
  db
    .insert(pings)
    .select(
      sql`select * from json_to_recordset(${placeholder('rows')}::json) as ping(
        id uuid, "showId" uuid, "collectorId" uuid, card jsonb, variant text, grade jsonb, condition text, note text,
        status text, reached int, "notCount" int, rev int, "createdAt" timestamptz, "expiresAt" timestamptz, "firstHaveAt" timestamptz)`,
    )
    .onConflictDoNothing()
    .returning({ id: pings.id })
    .prepare('insert_pings'),
);

/** Checks and stores a group of sends as if they had come one after another. */
export async function storePings({ tx, now }: Transaction, sends: Send[]): Promise<Stored> {
  const collectorIds = sends.map(({ collectorId }) => collectorId);
  const showIds = [...new Set(sends.map(({ draft }) => draft.showId))];
  const [locked, standings, ...counts] = await Promise.all([
    lockSenders(tx).execute({ ids: collectorIds }),
    readStanding(tx).execute({
      ids: sends.map(({ draft }) => draft.id),
      collectorIds,
      now,
      windowStart: addMs(now, -PING_RULES.windowMs),
      oldestLive: addMs(now, -PING_RULES.lifetimeMs),
    }),
    ...showIds.map((showId) => countVendors(tx).execute({ showId })),
  ]);
  const senders = new Map(locked.map((row) => [row.id, row]));
  const vendorsAt = new Map(showIds.map((showId, at) => [showId, counts[at]?.[0]?.vendors]));
  const repeatIds = sends
    .filter((send, at) => standings[at]?.ownerId === send.collectorId)
    .map(({ draft }) => draft.id);
  const repeats = await readSentPings(tx, repeatIds, now);

  const fresh: Stored['fresh'] = [];
  const outcomes = sends.map(({ collectorId, draft, card }, at) => {
    const standing = standings[at];
    const twin = fresh.find(({ ping }) => ping.id === draft.id)?.ping;
    if (twin?.collectorId === collectorId) return asSent(twin, [], now);
    const repeat = standing?.ownerId === collectorId && repeats.find(({ id }) => id === draft.id);
    if (repeat) return repeat;
    if (!standing || twin || standing.ownerId || standing.abandoned) return new Refusal('PING_ID_USED');

    const collector = senders.get(collectorId);
    if (collector?.showId !== draft.showId) return new Refusal('NOT_ATTENDING', 'Join the show as a collector first');
    if (card instanceof Refusal) return card;
    const inGroup = fresh.filter(({ ping }) => ping.collectorId === collectorId).length;
    if (standing.open + inGroup >= PING_RULES.maxOpen) return new Refusal('TOO_MANY_OPEN_PINGS');
    if (standing.inWindow + inGroup >= PING_RULES.maxPerWindow) return new Refusal('PING_RATE_LIMITED');

    const ping: PingRow = {
      id: draft.id,
      showId: draft.showId,
      collectorId,
      card,
      variant: draft.variant || null,
      grade: draft.grade ?? null,
      condition: draft.condition || null,
      note: draft.note || null,
      status: 'open',
      reached: (vendorsAt.get(draft.showId) ?? 0) - Number(standing.alsoVendor),
      notCount: 0,
      rev: 1,
      createdAt: now,
      expiresAt: addMs(now, PING_RULES.lifetimeMs),
      firstHaveAt: null,
    };
    fresh.push({ ping, collector });
    return asSent(ping, [], now);
  });

  if (fresh.length === 0) return { outcomes, fresh };
  const inserted = await insertPings(tx).execute({ rows: JSON.stringify(fresh.map(({ ping }) => ping)) });
  // Somebody else's send in another process may have taken an id meanwhile.
  const taken = new Set(fresh.map(({ ping }) => ping.id));
  for (const { id } of inserted) taken.delete(id);
  return {
    outcomes: outcomes.map((sent) => ('id' in sent && taken.has(sent.id) ? new Refusal('PING_ID_USED') : sent)),
    fresh: fresh.filter(({ ping }) => !taken.has(ping.id)),
  };
}

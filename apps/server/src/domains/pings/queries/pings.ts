import { PING_RULES, type IsoTime } from '@card-show/core';
import { and, eq, gt, inArray, isNotNull, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { askedKeys, batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { vendorWorkedFor } from '../../shows';
import { shows, type ShowRow } from '../../shows/schema';
import { hasLiveStatus, pings, type PingRow } from '../schema';
import { collectorColumns, type Collector } from './people';

const { placeholder } = sql;

/** Whether the `pings` row in scope is neither closed nor past its time. */
export const isLiveAt = (now: IsoTime | Placeholder): SQL => sql`(${hasLiveStatus} and ${gt(pings.expiresAt, now)})`;

export async function findPing(db: Db, pingId: string): Promise<PingRow | undefined> {
  const [ping] = await db.select().from(pings).where(eq(pings.id, pingId));
  return ping;
}

const insertRows = oncePer((db: Db) =>
  db
    .insert(pings)
    .select(jsonRows(pings, placeholder('rows')))
    .onConflictDoNothing()
    .returning({ id: pings.id })
    .prepare('insert_pings'),
);

/** Returns the ids of those that were inserted. */
export async function insertPings(tx: Db, rows: PingRow[]): Promise<string[]> {
  if (rows.length === 0) return [];
  return (await insertRows(tx).execute({ rows: JSON.stringify(rows) })).map(({ id }) => id);
}

export interface PingWithCollector {
  ping: PingRow;
  collector: Collector;
  /** The vendor on whose staff the collector is. */
  staffOf: string | null;
}

const selectLive = oncePer((db: Db) =>
  db
    .select({ ping: pings, collector: collectorColumns, staffOf: vendorWorkedFor(pings.collectorId, pings.showId) })
    .from(pings)
    .innerJoin(users, eq(users.id, pings.collectorId))
    .where(and(eq(pings.showId, placeholder('showId')), isLiveAt(placeholder('now'))))
    .orderBy(pings.createdAt, pings.id)
    .prepare('live_pings'),
);

/** Oldest first. */
export const findLivePings = (db: Db, showId: string, now: IsoTime): Promise<PingWithCollector[]> =>
  selectLive(db).execute({ showId, now });

export const findShowsWithLivePings = (db: Db): Promise<ShowRow[]> =>
  db
    .select()
    .from(shows)
    .where(
      and(
        eq(shows.status, 'live'),
        sql`exists (select from pings where show_id = shows.id and ${hasLiveStatus} offset 0)`,
      ),
    );

const asked = askedKeys({ collectorId: 'uuid', showId: 'uuid' });

/** A collector's latest pings at a show, newest first. */
export const findSentPingIds = batchedLookup(
  (db) =>
    db
      .select({ key: asked.key, id: sql<string>`own.id` })
      .from(
        sql`${asked.table}, lateral (
          select id from pings
          where collector_id = ${asked.key.collectorId} and show_id = ${asked.key.showId}
          order by created_at desc, id limit ${sql.raw(String(PING_RULES.historyLength))}
        ) as own`,
      )
      .prepare('sent_ping_ids'),
  (row) => row.key,
);

export type EndedPing = Pick<PingRow, 'id' | 'showId' | 'collectorId' | 'status'>;

/** A ping whose time is up counts as expired, whoever gets to it first. */
const endPings = (tx: Db, now: IsoTime, which: SQL | undefined): Promise<EndedPing[]> =>
  tx
    .update(pings)
    .set({ status: sql`case when ${isLiveAt(now)} then 'closed' else 'expired' end`, rev: sql`${pings.rev} + 1` })
    .where(and(hasLiveStatus, which))
    .returning({ id: pings.id, showId: pings.showId, collectorId: pings.collectorId, status: pings.status });

export const endOwnPing = (tx: Db, now: IsoTime, collectorId: string, pingId: string): Promise<EndedPing[]> =>
  endPings(tx, now, and(eq(pings.id, pingId), eq(pings.collectorId, collectorId)));

/** Everyone's, unless `collectorIds` is given. */
export const endPingsAtShow = (tx: Db, now: IsoTime, showId: string, collectorIds?: string[]): Promise<EndedPing[]> =>
  endPings(tx, now, and(eq(pings.showId, showId), collectorIds && isAnyOf(pings.collectorId, collectorIds)));

/** Leaves those that another transaction holds for the next time. */
export function endOverduePings(tx: Db, now: IsoTime): Promise<EndedPing[]> {
  const overdue = tx
    .select({ id: pings.id })
    .from(pings)
    .where(and(hasLiveStatus, lte(pings.expiresAt, now)))
    .for('no key update', { skipLocked: true });
  return endPings(tx, now, inArray(pings.id, overdue));
}

export async function erasePingNotesOf(tx: Db, userId: string): Promise<void> {
  await tx
    .update(pings)
    .set({ note: null })
    .where(and(eq(pings.collectorId, userId), isNotNull(pings.note)));
}

import { addMs, PING_RULES, type IsoTime } from '@card-show/core';
import { and, eq, lte, ne, sql } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { isAttending, isSellerAttendance, vendorWorkedFor } from '../../shows';
import { attendances } from '../../shows/schema';
import { abandonedPings } from '../schema';
import { collectorColumns, type Collector } from './people';
import { isLiveAt } from './pings';

const { placeholder } = sql;

const selectCollectors = oncePer((db: Db) =>
  db
    .select({ ...collectorColumns, showId: attendances.showId })
    .from(users)
    .innerJoin(attendances, and(eq(attendances.userId, users.id), eq(attendances.role, 'collector'), isAttending))
    .where(isAnyOf(users.id, placeholder('ids')))
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_senders'),
);

export type AttendingCollector = Collector & { showId: string };

/** Locking the attendance too makes Leave and the show's end wait for these people's pings, and then close them. */
export const lockAttendingCollectors = (tx: Db, ids: string[]): Promise<AttendingCollector[]> =>
  selectCollectors(tx).execute({ ids });

/** What is stored about one send's id and its collector. */
export interface SendHistory {
  /** Who has sent a ping with this id. */
  idUsedBy: string | null;
  isAbandoned: boolean;
  openPings: number;
  pingsInWindow: number;
  isAlsoVendor: boolean;
  staffOf: string | null;
}

const selectHistories = oncePer((db: Db) =>
  db
    .select({
      idUsedBy: sql<string | null>`(select collector_id from pings where id = send.id)`,
      isAbandoned: sql<boolean>`exists (
        select from abandoned_pings where collector_id = send.collector_id and ping_id = send.id offset 0)`,
      openPings: sql<number>`recent.open::int`,
      pingsInWindow: sql<number>`recent.in_window::int`,
      isAlsoVendor: sql<boolean>`exists (
        select from attendances where user_id = send.collector_id and ${isSellerAttendance} offset 0)`,
      staffOf: vendorWorkedFor(sql`send.collector_id`, placeholder('showId')),
    })
    .from(
      sql`unnest(${listOf('uuid', placeholder('ids'))}, ${listOf('uuid', placeholder('collectorIds'))})
        with ordinality as send(id, collector_id, place),
      lateral (
        select count(*) filter (where ${isLiveAt(placeholder('now'))}) as open,
          count(*) filter (where created_at > ${placeholder('windowStart')}) as in_window
        from pings where collector_id = send.collector_id and created_at >= ${placeholder('oldestLive')}
      ) as recent`,
    )
    .orderBy(sql`send.place`)
    .prepare('send_histories'),
);

/** One for each send, in order. */
export const findSendHistories = (
  tx: Db,
  showId: string,
  sends: { collectorId: string; draft: { id: string } }[],
  now: IsoTime,
): Promise<SendHistory[]> =>
  selectHistories(tx).execute({
    ids: sends.map(({ draft }) => draft.id),
    collectorIds: sends.map(({ collectorId }) => collectorId),
    showId,
    now,
    windowStart: addMs(now, -PING_RULES.windowMs),
    oldestLive: addMs(now, -PING_RULES.lifetimeMs),
  });

export const countOtherAbandonedPings = (tx: Db, collectorId: string, pingId: string): Promise<number> =>
  tx.$count(abandonedPings, and(eq(abandonedPings.collectorId, collectorId), ne(abandonedPings.pingId, pingId)));

export async function insertAbandonedPing(tx: Db, row: typeof abandonedPings.$inferInsert): Promise<void> {
  await tx.insert(abandonedPings).values(row).onConflictDoNothing();
}

export async function deleteAbandonedPings(db: Db, upTo: IsoTime): Promise<void> {
  await db.delete(abandonedPings).where(lte(abandonedPings.createdAt, upTo));
}

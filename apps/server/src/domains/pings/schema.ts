import { LIVE_STATUSES, type AnswerState, type Card, type Grade, type PingStatus } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant, money } from '../../db/columns';
import { shows } from '../shows/schema';

/** Literal text, so that the planner sees that the partial indexes apply to prepared statements. */
export const hasLiveStatus = sql.raw(`"pings"."status" in ('${LIVE_STATUSES.join("', '")}')`);

export const pings = pgTable(
  'pings',
  {
    id: uuid().primaryKey(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    card: jsonb().$type<Card>().notNull(),
    variant: text(),
    grade: jsonb().$type<Grade>(),
    condition: text(),
    note: text(),
    status: text().$type<PingStatus>().notNull(),
    reached: integer().notNull(),
    notCount: integer().notNull(),
    rev: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the first "have" came, even if it was withdrawn later. */
    firstHaveAt: instant(),
  },
  (table) => [
    index().on(table.collectorId, table.createdAt),
    index('pings_live_by_show').on(table.showId).where(hasLiveStatus),
    index('pings_live_by_expiry').on(table.expiresAt).where(hasLiveStatus),
  ],
);
export type PingRow = typeof pings.$inferSelect;

export const pingResponses = pgTable(
  'ping_responses',
  {
    pingId: uuid()
      .notNull()
      .references(() => pings.id),
    vendorId: uuid()
      .notNull()
      .references(() => users.id),
    answer: text().$type<AnswerState['answer']>().notNull(),
    price: money(),
    accepted: boolean().notNull().default(false),
    rev: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pingId, table.vendorId] }), index().on(table.vendorId, table.createdAt)],
);

/** Ids that a collector was told had not been sent. A copy that was still on its way is refused. */
export const abandonedPings = pgTable(
  'abandoned_pings',
  {
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    pingId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collectorId, table.pingId] })],
);

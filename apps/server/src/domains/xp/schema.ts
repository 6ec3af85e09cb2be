import type { XpReason } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { shows } from '../shows/schema';

export const isPingAward = sql`"xp_awards"."reason" = 'answeredPing'`;

/** The ledger. Rows are only ever added: an award is taken back by a row with a negative amount. */
export const xpAwards = pgTable(
  'xp_awards',
  {
    id: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().$type<XpReason>().notNull(),
    /** What earned it. With the person and the reason it is unique, so nothing is awarded twice. */
    source: text().notNull(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    cardName: text(),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // With an index on `id` alone, the planner may look for one person's history among everybody's.
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.source, table.userId, table.reason),
    index('xp_awards_from_pings').on(table.userId, table.createdAt).where(isPingAward),
  ],
);

/** The highest level whose title a person has been shown. */
export const celebrations = pgTable('celebrations', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  level: integer().notNull(),
});

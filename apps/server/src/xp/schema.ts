import type { XpReason } from '@card-show/core';
import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../db/columns';
import { shows } from '../shows/schema';

export const xpAwards = pgTable(
  'xp_awards',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().$type<XpReason>().notNull(),
    /** What earned it. With the person and the reason it is unique, so nothing is awarded twice. */
    source: text().notNull(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.reason, table.source), index().on(table.userId, table.createdAt)],
);

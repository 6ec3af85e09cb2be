import { index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { money } from '../../db/columns';
import { users } from '../auth/schema';
import { askColumns } from '../pings/schema';

export const wants = pgTable(
  'wants',
  {
    id: uuid().primaryKey(),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    position: integer().notNull(),
    ...askColumns,
    maxPrice: money(),
    got: integer().notNull().default(0),
    /** The copies in `got` that came from offers, by offer, so that both sides can report one purchase. */
    bought: jsonb().$type<Record<string, number>>().notNull().default({}),
  },
  (table) => [index().on(table.collectorId, table.position)],
);
export type WantRow = typeof wants.$inferSelect;

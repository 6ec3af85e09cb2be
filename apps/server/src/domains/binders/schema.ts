import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { showTables } from '../floor/schema';
import { shows } from '../shows/schema';

export const binders = pgTable(
  'binders',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    title: text().notNull(),
    region: text().notNull(),
    tableId: uuid().references(() => showTables.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.showId), index().on(table.tableId)],
);

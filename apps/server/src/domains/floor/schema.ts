import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { vendorEntries } from '../roster/schema';
import { shows } from '../shows/schema';

export const showTables = pgTable(
  'show_tables',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    label: text().notNull(),
    /** From 0 to 1 across and down the plan. Null until the table is placed. */
    x: doublePrecision(),
    y: doublePrecision(),
  },
  (table) => [uniqueIndex('show_tables_label').on(table.showId, sql`lower(${table.label})`)],
);

/** A vendor may hold several tables, and two vendors may share one. */
export const tableHolders = pgTable(
  'table_holders',
  {
    entryId: uuid()
      .notNull()
      .references(() => vendorEntries.id, { onDelete: 'cascade' }),
    tableId: uuid()
      .notNull()
      .references(() => showTables.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.tableId] }), index().on(table.tableId)],
);

/** The token is kept as it is, since the organizer shares the same link again and again. */
export const tableLinks = pgTable('table_links', {
  showId: uuid()
    .primaryKey()
    .references(() => shows.id),
  token: text().notNull().unique(),
});

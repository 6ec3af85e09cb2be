import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Facts about the database itself, such as the mode that made it. */
export const facts = pgTable('facts', { name: text().primaryKey(), value: text().notNull() });

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

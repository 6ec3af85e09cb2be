import type { EntryStatus, Ware } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { shows } from '../shows/schema';

export const vendorEntries = pgTable(
  'vendor_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    /** A vendor with none goes by their business name. */
    email: text(),
    /** Set once the person with that email first tries to enter. */
    userId: uuid().references(() => users.id),
    businessName: text().notNull(),
    status: text().$type<EntryStatus>().notNull(),
    /** Set while a request for approval waits. A listed vendor who asks stays listed. */
    requestedAt: instant(),
    sells: text()
      .array()
      .$type<Ware[]>()
      .notNull()
      .default(sql`'{}'::text[]`),
    phone: text().notNull().default(''),
    notes: text().notNull().default(''),
    arrived: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex().on(table.showId, table.email),
    uniqueIndex().on(table.showId, table.userId),
    index().on(table.email),
  ],
);
export type EntryRow = typeof vendorEntries.$inferSelect;

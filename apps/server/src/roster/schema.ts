import type { EntryStatus } from '@card-show/core';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { shows } from '../shows/schema';

export const vendorEntries = pgTable(
  'vendor_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    email: text().notNull(),
    /** Set once the person with that email first tries to enter. */
    userId: uuid().references(() => users.id),
    businessName: text().notNull(),
    status: text().$type<EntryStatus>().notNull(),
  },
  (table) => [uniqueIndex().on(table.showId, table.email), uniqueIndex().on(table.showId, table.userId)],
);

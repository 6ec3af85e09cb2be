import type { Card } from '@card-show/core';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';

/** Cards that one person alone can name by these ids: those they described, and those they stored under a former id. */
export const describedCards = pgTable(
  'described_cards',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    card: jsonb().$type<Card>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

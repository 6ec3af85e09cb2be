import type { Card } from '@card-show/core';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';

/** Cards that people described because search lacked them. Each belongs to its author alone. */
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

import type { MessageKind } from '@card-show/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../db/columns';
import { shows } from '../shows/schema';

/** A broadcast is stored once, and each inbox is worked out on reading. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid().references(() => shows.id),
    fromId: uuid().references(() => users.id),
    audience: text().$type<'user' | 'vendors' | 'everyone'>().notNull(),
    toId: uuid().references(() => users.id),
    kind: text().$type<MessageKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.toId, table.sentAt), index().on(table.showId, table.sentAt)],
);

import type { MessageAudience, MessageKind } from '@card-show/core';
import { isNull } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { shows } from '../shows/schema';

/** A broadcast is stored once, and each inbox is worked out on reading. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    showId: uuid().references(() => shows.id),
    /** Who wrote it, or whom it names. */
    fromId: uuid().references(() => users.id),
    audience: text().$type<MessageAudience>().notNull(),
    toId: uuid().references(() => users.id),
    kind: text().$type<MessageKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.toId),
    index().on(table.fromId, table.showId),
    index().on(table.showId, table.kind),
    index('messages_broadcasts').on(table.showId).where(isNull(table.toId)),
  ],
);

export const messageReads = pgTable(
  'message_reads',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId] })],
);

import { sql } from 'drizzle-orm';
import { bigserial, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { bytes, instant } from './columns';

/** Facts about the database itself, such as the mode that made it. */
export const facts = pgTable('facts', { name: text().primaryKey(), value: text().notNull() });

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** Where @socket.io/postgres-adapter passes messages that are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytes(),
});

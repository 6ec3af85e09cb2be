import { sql } from 'drizzle-orm';
import { bigserial, pgTable } from 'drizzle-orm/pg-core';

import { bytes, instant } from '../db/columns';

/** Where @socket.io/postgres-adapter passes messages that are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytes(),
});

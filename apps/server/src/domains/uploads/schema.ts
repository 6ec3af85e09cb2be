import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant } from '../../db/columns';
import { users } from '../auth/schema';

/** In the database, since each part of a file may reach another server process. */
export const uploadParts = pgTable(
  'upload_parts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    uploadId: uuid().notNull(),
    part: integer().notNull(),
    bytes: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.uploadId, table.part] })],
);
export type PartRow = typeof uploadParts.$inferSelect;
export type UploadKey = Pick<PartRow, 'userId' | 'uploadId'>;

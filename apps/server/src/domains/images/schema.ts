import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { bytes, instant } from '../../db/columns';

/** Pictures live in the database, so that every server process and every backup has them. */
export const images = pgTable('images', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  width: integer().notNull(),
  height: integer().notNull(),
  webp: bytes().notNull(),
  createdAt: instant().notNull(),
});

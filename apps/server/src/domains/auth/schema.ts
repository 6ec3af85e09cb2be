import type { Role } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

/** How many ratings of 1 to 5 stars a person has had in one role. */
const starCounts = () => integer().array().notNull().default([0, 0, 0, 0, 0]);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. Null once the account is deleted; the row stays for other people's deals. */
  email: text().unique(),
  displayName: text().notNull(),
  needsName: boolean().notNull().default(true),
  roles: text().array().$type<Role[]>().notNull().default(['collector']),
  /** The sum of this person's ledger, kept in the same transactions. */
  xp: integer().notNull().default(0),
  collectorStars: starCounts(),
  vendorStars: starCounts(),
  alertWords: text().array().notNull().default([]),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    /** The SHA-256 of the token, which itself is never stored. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** To within an hour. */
    lastUsedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.userId)],
);

/** One-time codes that real mode has emailed. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    /** An HMAC of the code, keyed by `id`. */
    hash: text().notNull(),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

import type { RatingReason, Role, CodeRequestStatus } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

/** The ratings that a person has had in one role, added up. `xp/tally.ts` has its rules. */
export interface StarTally {
  count: number;
  /** How many raters' own means round to 1 to 5 stars. */
  spread: number[];
  /** The sum of those means, in parts of a star. */
  parts: number;
  /** How many raters have given each. */
  reasons: { [Reason in RatingReason]?: number };
}

export const NO_STARS: StarTally = { count: 0, spread: [0, 0, 0, 0, 0], parts: 0, reasons: {} };

const starTally = () => jsonb().$type<StarTally>().notNull().default(NO_STARS);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. Null once the account is deleted; the row stays for other people's deals. */
  email: text().unique(),
  displayName: text().notNull(),
  needsName: boolean().notNull().default(true),
  roles: text().array().$type<Role[]>().notNull().default(['collector']),
  /** The sum of this person's ledger, kept in the same transactions. */
  xp: integer().notNull().default(0),
  collectorStars: starTally(),
  vendorStars: starTally(),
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
    /** The long code of an email's link, which wrong tries do not spend. */
    isLink: boolean().notNull().default(false),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** Requests for a code that were answered while their email still waited for the mail server. */
export const codeRequests = pgTable('code_requests', {
  id: uuid().primaryKey(),
  status: text().$type<CodeRequestStatus['status']>().notNull().default('waiting'),
  reason: text(),
  expiresAt: instant().notNull(),
});

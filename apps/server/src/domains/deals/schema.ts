import type { DealOutcome, RatingReason, ShowRole } from '@card-show/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant, money } from '../../db/columns';
import { sales } from '../inventory/schema';
import { askColumns, offers, pings } from '../pings/schema';
import { shows } from '../shows/schema';

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

const show = () =>
  uuid()
    .notNull()
    .references(() => shows.id);

/** A row's place in the lists, which are paged by it. */
const place = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();

export const deals = pgTable(
  'deals',
  {
    id: uuid().primaryKey().defaultRandom(),
    place: place(),
    pingId: uuid().references(() => pings.id),
    vendorId: person(),
    collectorId: person(),
    showId: show(),
    createdAt: instant().notNull(),
    takenBack: boolean().notNull().default(false),
    /** Each side's word on how it went. The vendor's word for "sold" is the sale on its lines. */
    vendorSays: text().$type<DealOutcome>(),
    collectorSays: text().$type<DealOutcome>(),
    collectorPaid: money(),
  },
  (table) => [
    uniqueIndex().on(table.pingId, table.vendorId),
    index().on(table.vendorId, table.place),
    index().on(table.collectorId, table.place),
    index().on(table.showId, table.id),
    check('deals_two_people', sql`${table.vendorId} <> ${table.collectorId}`),
  ],
);
export type DealRow = typeof deals.$inferSelect;

/** One accepted offer. */
export const dealLines = pgTable(
  'deal_lines',
  {
    dealId: uuid()
      .notNull()
      .references(() => deals.id),
    offerId: uuid()
      .notNull()
      .references(() => offers.id),
    position: integer().notNull(),
    /** What the collector asked for. */
    ...askColumns,
    /** What they accepted, for each copy. */
    price: money(),
    /** The want that it is for, at a stop. That may have left its list since. */
    wantId: uuid(),
    saleId: uuid().references(() => sales.id),
  },
  (table) => [
    primaryKey({ columns: [table.dealId, table.offerId] }),
    index().on(table.offerId),
    index().on(table.saleId),
  ],
);

export const isGiven = sql`"ratings"."stars" is not null`;
export const isWaiting = sql`"ratings"."stars" is null`;

/** A deal opens two of these, one for each side, with no stars until that side rates. */
export const ratings = pgTable(
  'ratings',
  {
    dealId: uuid()
      .notNull()
      .references(() => deals.id),
    /** The rater's side of the deal. */
    role: text().$type<ShowRole>().notNull(),
    /** Renewed when stars are first given, so that the latest rating heads its lists. */
    place: place(),
    raterId: person(),
    ratedId: person(),
    showId: show(),
    stars: integer(),
    reasons: text().array().$type<RatingReason[]>().notNull().default([]),
    /** It has stars, and the other side's has none. */
    unanswered: boolean().notNull().default(false),
    /** When stars were first given. Edits leave it alone. */
    ratedAt: instant(),
    /** Counts the changes, so that each has its own source in the XP ledger. */
    rev: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.dealId, table.role] }),
    index('ratings_waiting').on(table.raterId, table.role, table.showId, table.place).where(isWaiting),
    index('ratings_given').on(table.raterId, table.role, table.place).where(isGiven),
    index('ratings_received').on(table.ratedId, table.role, table.place).where(isGiven),
    index('ratings_voice').on(table.ratedId, table.raterId, table.role).where(isGiven),
    index('ratings_unanswered')
      .on(table.ratedId, table.showId)
      .where(sql`${table.unanswered}`),
    index('ratings_by_time').on(table.ratedAt),
    check('ratings_stars', sql`${table.stars} between 1 and 5`),
  ],
);

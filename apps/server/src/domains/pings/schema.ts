import {
  LIVE_STATUSES,
  type AnswerState,
  type AutoAnswer,
  type Card,
  type Grade,
  type OfferedCopy,
  type OfferEnding,
  type PingStatus,
} from '@card-show/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { bytes, instant, money } from '../../db/columns';
import { shows } from '../shows/schema';

/** Literal text, so that the planner sees that the partial indexes apply to prepared statements. */
export const hasLiveStatus = sql.raw(`"pings"."status" in ('${LIVE_STATUSES.join("', '")}')`);

/** An `Ask`, as pings, wants and deals' lines store it. */
export const askColumns = {
  card: jsonb().$type<Card>().notNull(),
  anyPrinting: boolean().notNull().default(false),
  qty: integer().notNull().default(1),
  variant: text(),
  grade: jsonb().$type<Grade>(),
  minGrade: doublePrecision(),
  rawOrGraded: boolean().notNull().default(false),
  condition: text(),
};

export const pings = pgTable(
  'pings',
  {
    id: uuid().primaryKey(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    ...askColumns,
    note: text(),
    /** Its sender was selling at the show. */
    dealer: boolean().notNull().default(false),
    status: text().$type<PingStatus>().notNull(),
    reached: integer().notNull(),
    notCount: integer().notNull(),
    rev: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the first "have" came, even if it was withdrawn later. */
    firstHaveAt: instant(),
  },
  (table) => [
    index().on(table.collectorId, table.createdAt),
    index().on(table.showId, table.id),
    index('pings_live_by_show').on(table.showId).where(hasLiveStatus),
    index('pings_live_by_expiry').on(table.expiresAt).where(hasLiveStatus),
  ],
);
export type PingRow = typeof pings.$inferSelect;

export const pingResponses = pgTable(
  'ping_responses',
  {
    pingId: uuid()
      .notNull()
      .references(() => pings.id),
    vendorId: uuid()
      .notNull()
      .references(() => users.id),
    answer: text().$type<AnswerState['answer']>().notNull(),
    /** Which of the vendor's staff gave it, if any did. */
    staffId: uuid().references(() => users.id),
    rev: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pingId, table.vendorId] }), index().on(table.vendorId, table.createdAt)],
);

const person = () => uuid().references(() => users.id);

/** Whether the `offers` row in scope can be accepted, for as long as its show goes on. */
export const isOpenOffer = sql`"offers"."ended" is null and not "offers"."sold"`;

const awaitsVendor = sql`"offers"."got_it" = 'waiting' and not "offers"."sold" and "offers"."ended" is distinct from 'soldOut'`;

/** Whether the `offers` row in scope is a claim: its collector is on the way, has a hold, or has said "I got it". */
export const isClaim = sql`((${isOpenOffer} and ("offers"."coming_until" is not null or "offers"."held_until" is not null)) or (${awaitsVendor}))`;

/** One copy that a vendor offers to one collector. */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    vendorId: person().notNull(),
    collectorId: person().notNull(),
    /** The ping that it answers, if any. */
    pingId: uuid().references(() => pings.id),
    /** The person who last set its terms for the vendor. Null makes it automatic. */
    offeredById: person(),
    /** One of the vendor's stock items, and what it was when offered. Both are null for a card that is in no list. */
    itemId: uuid(),
    copy: jsonb().$type<OfferedCopy>(),
    /** For the vendor alone. */
    location: text(),
    /** When the list behind an automatic offer was imported, or begun. */
    listedAt: instant(),
    note: text(),
    /** How many of that copy, at `price` each. */
    qty: integer().notNull().default(1),
    price: money(),
    /** Latest first. An acceptance of one of them may still be on its way. */
    formerPrices: jsonb().$type<(number | null)[]>().notNull().default([]),
    accepted: boolean().notNull().default(false),
    acceptedPrice: money(),
    sold: boolean().notNull().default(false),
    ended: text().$type<OfferEnding>(),
    /** A job clears these two when their time is up. */
    comingUntil: instant(),
    heldUntil: instant(),
    /** The collector's "I got it" waits for the vendor's word on whether it was sold. */
    gotIt: text().$type<'waiting' | 'answered'>(),
    /** These three follow the stock item, and are kept here so that a change to them takes the ping's next `rev`. */
    photoId: uuid(),
    othersComing: integer().notNull().default(0),
    spokenFor: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.pingId, table.vendorId),
    index('offers_by_collector').on(table.collectorId, table.showId),
    index('offers_open').on(table.vendorId, table.showId).where(isOpenOffer),
    index('offers_claims_by_vendor').on(table.vendorId).where(isClaim),
    index('offers_claims_by_collector').on(table.collectorId).where(isClaim),
    index('offers_with_photos')
      .on(table.photoId, table.collectorId)
      .where(sql`${table.photoId} is not null`),
  ],
);
export type OfferRow = typeof offers.$inferSelect;

/** A vendor with no row here has automatic answers off. */
export const autoAnswers = pgTable('auto_answers', {
  vendorId: person().primaryKey(),
  settings: json().$type<AutoAnswer>().notNull(),
});

/** One for a stock item, or for an offer of a card that is in no list. */
export const copyPhotos = pgTable(
  'copy_photos',
  {
    id: uuid().primaryKey(),
    vendorId: person().notNull(),
    itemId: uuid(),
    webp: bytes().notNull(),
    thumbnail: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.vendorId, table.itemId)],
);

export const mutes = pgTable(
  'mutes',
  {
    vendorId: person().notNull(),
    collectorId: person().notNull(),
    place: integer().notNull().generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.vendorId, table.collectorId] }), index().on(table.collectorId)],
);

/** Ids that a collector was told had not been sent. A copy that was still on its way is refused. */
export const abandonedPings = pgTable(
  'abandoned_pings',
  {
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    pingId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collectorId, table.pingId] })],
);

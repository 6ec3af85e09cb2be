import type { Card, ColumnUse, CopyWords, ListSettings, PriceRule } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant, money } from '../../db/columns';
import { users } from '../auth/schema';
import { shows } from '../shows/schema';
import type { Listing, UnlistedCard } from './listing';
import type { Reading } from './rules/identity';

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Files that have been read, and wait to be confirmed. */
export const stockImports = pgTable(
  'stock_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    place: integer().notNull().generatedAlwaysAsIdentity(),
    vendorId: person(),
    itemCount: integer().notNull(),
    /** The lists that the file itself names, as the app's own export does. */
    lists: json().$type<({ name: string } & Partial<ListSettings>)[]>().notNull(),
    /** As the import thread packed them. */
    items: bytes().notNull(),
    identifiedWith: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.vendorId, table.place)],
);
export type ImportRow = typeof stockImports.$inferSelect;

/** What a vendor has said that the columns under one header hold. */
export const columnChoices = pgTable(
  'stock_column_choices',
  {
    vendorId: person(),
    headerId: text().notNull(),
    uses: json().$type<ColumnUse[]>().notNull(),
    chosenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vendorId, table.headerId] })],
);

/** The card that a vendor has said one wording means. A pick that was undone stays, so that it clears stored items too. */
export const cardPicks = pgTable(
  'stock_card_picks',
  {
    vendorId: person(),
    wordingId: text().notNull(),
    cardId: uuid(),
    /** Whole, so that it can be found again in other packs. */
    card: json().$type<Card>(),
  },
  (table) => [primaryKey({ columns: [table.vendorId, table.wordingId] })],
);

/**
 * An import stages its items under a new row, in many short statements, and then only statuses change.
 * So a replacement is atomic, and no ping waits for it. A job deletes what is retired.
 */
export const stockLists = pgTable(
  'stock_lists',
  {
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    vendorId: person(),
    name: text().notNull(),
    status: text().$type<'staging' | 'current' | 'retired'>().notNull(),
    atShow: boolean().notNull().default(true),
    priceRule: json().$type<PriceRule>(),
    /** Items in stock. */
    itemCount: integer().notNull().default(0),
    rev: integer().notNull().default(0),
    /** The packs and rules by which its items were identified. */
    identifiedWith: text().notNull(),
    /** Null for a list that was begun by hand. */
    importId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('stock_lists_current')
      .on(table.vendorId, table.name)
      .where(sql`${table.status} = 'current'`),
    index('stock_lists_spare')
      .on(table.vendorId)
      .where(sql`${table.status} <> 'current'`),
  ],
);
export type ListRow = typeof stockLists.$inferSelect;

/** How many of the catalogue's printings the item in scope fits: 0, 1, or 2 for several. */
export const printingsFitted = sql`(case when card_id is not null then 1 when possible_card_ids is null then 0 else 2 end)`;
export const isUnresolved = sql`${printingsFitted} = any('{0,2}')`;

/** No foreign keys, which would be checked for every row of an import. An item that sells out stays, with no copies. */
export const stockItems = pgTable(
  'stock_items',
  {
    listKey: integer().notNull(),
    id: uuid().notNull(),
    vendorId: uuid().notNull(),
    listing: json().$type<Listing>().notNull(),
    cert: text(),
    location: text(),
    sku: text(),

    /** The catalogue's printing, where the listing fits exactly one. */
    cardId: uuid(),
    /** The printings that it fits, where there are several. */
    possibleCardIds: json().$type<string[]>(),
    reading: json().$type<Reading>(),
    nameHash: integer().notNull(),
    category: text().$type<NonNullable<Listing['category']>>(),
    /** The vendor chose the printing, which then stands for as long as the catalogue has it. */
    picked: boolean().notNull().default(false),

    qty: integer().notNull(),
    /** Copies sold here that the vendor's file may still list. */
    sold: integer().notNull().default(0),
    filePrice: money(),
    typedPrice: money(),
    /** Its list's `rev` when it last changed. */
    rev: integer().notNull().default(0),

    /** Of a list's items with one listing, matching reads only the cheapest few in stock. */
    shown: boolean().notNull(),
    /** The copies of the others, counted on the cheapest. */
    hiddenQty: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.listKey, table.id] }),
    // With the prices in them, these two give a card's cheapest vendors without reading their items.
    index('stock_items_by_card')
      .on(table.cardId, table.vendorId, table.listKey, table.filePrice, table.typedPrice)
      .where(sql`${table.shown} and ${table.cardId} is not null`),
    index('stock_items_by_name').on(
      table.nameHash,
      table.shown,
      printingsFitted,
      table.vendorId,
      table.listKey,
      table.filePrice,
      table.typedPrice,
    ),
    index('stock_items_changed')
      .on(table.listKey, table.id, table.rev)
      .where(sql`${table.rev} > 0`),
  ],
);
export type ItemRow = typeof stockItems.$inferSelect;
export type NewItemRow = typeof stockItems.$inferInsert;

/** A list's cards that the catalogue lacks, for search to offer. A part never changes, so it can be cached by its id. */
export const unlistedParts = pgTable(
  'stock_unlisted_parts',
  {
    id: uuid().primaryKey().defaultRandom(),
    listKey: integer()
      .notNull()
      .references(() => stockLists.key, { onDelete: 'cascade' }),
    cards: json().$type<UnlistedCard[]>().notNull(),
  },
  (table) => [index().on(table.listKey)],
);

/** Stock items that somebody came for and did not find. An item keeps its id through an import, and so stays here. */
export const missingCopies = pgTable(
  'missing_copies',
  { vendorId: person(), itemId: uuid().notNull(), reportedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.vendorId, table.itemId] })],
);

/** Every sale, to a walk-up buyer or through a deal. The latest that were undone stay, so that a repeat sells nothing. */
export const sales = pgTable(
  'sales',
  {
    id: uuid().primaryKey(),
    vendorId: person(),
    soldById: person(),
    showId: uuid().references(() => shows.id),
    walkUp: boolean().notNull(),
    /** Null for a card that was in no list. */
    itemId: uuid(),
    copy: json().$type<CopyWords>().notNull(),
    qty: integer().notNull(),
    /** How many of them an import has brought back, which an undo must not add again. */
    restocked: integer().notNull().default(0),
    /** Paid for all `qty` copies. */
    price: money(),
    soldAt: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [
    index().on(table.vendorId, table.soldAt),
    index().on(table.showId, table.vendorId),
    index().on(table.showId, table.id),
    index().on(table.itemId),
  ],
);
export type SaleRow = typeof sales.$inferSelect;

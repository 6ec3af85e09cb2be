import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import type { Listing, UnlistedCard } from './listing';

/** Rows are staged under an import, and confirming it only changes its status, so a replacement is atomic and quick. */
export const inventoryImports = pgTable(
  'inventory_imports',
  {
    /** What rows refer to: a quarter the size of `id`, in two indexes of millions of entries. */
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    id: uuid().notNull().unique().defaultRandom(),
    vendorId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<'previewed' | 'current' | 'retired'>().notNull(),
    /** All its rows are on disk. */
    staged: boolean().notNull().default(false),
    format: text().notNull(),
    rowCount: integer().notNull(),
    totalQty: integer().notNull(),
    recognised: integer().notNull(),
    createdAt: instant().notNull(),
    confirmedAt: instant(),
  },
  (table) => [
    uniqueIndex('inventory_imports_current')
      .on(table.vendorId)
      .where(sql`${table.status} = 'current'`),
    index().on(table.vendorId),
  ],
);

/** No foreign key, which would be checked for every row: staging and the clearing job keep rows under a live import. */
export const inventoryRows = pgTable(
  'inventory_rows',
  {
    importKey: integer().notNull(),
    nameHash: integer().notNull(),
    /** Its place in the file. */
    position: integer().notNull(),
    numberHash: integer().notNull(),
    qty: integer().notNull(),
    sold: integer().notNull().default(0),
    listing: json().$type<Listing>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.importKey, table.nameHash, table.position] }),
    index('inventory_rows_card').on(table.nameHash, table.numberHash),
    index('inventory_rows_sold')
      .on(table.importKey)
      .where(sql`${table.sold} > 0`),
  ],
);

/** An import's cards that the catalogue lacked, for search to offer. */
export const inventoryUnlisted = pgTable(
  'inventory_unlisted',
  {
    importKey: integer()
      .notNull()
      .references(() => inventoryImports.key, { onDelete: 'cascade' }),
    part: integer().notNull(),
    catalogVersion: text().notNull(),
    cards: json().$type<UnlistedCard[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importKey, table.part] })],
);

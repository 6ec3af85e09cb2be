import type { WantedCard } from '@card-show/core';
import { index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { vendorEntries } from '../roster/schema';

/** The vendor and the show, in one. */
const vendorEntry = () =>
  uuid()
    .notNull()
    .references(() => vendorEntries.id, { onDelete: 'cascade' });

export const buylistEntries = pgTable(
  'buylist_entries',
  {
    entryId: vendorEntry(),
    slot: integer().notNull(),
    cardId: text().notNull(),
    card: jsonb().$type<WantedCard>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.slot] }), uniqueIndex().on(table.entryId, table.cardId)],
);

/** Kept by card rather than by slot, so that moving a card to another slot does not let the same person notify twice. */
export const onMyWays = pgTable(
  'on_my_ways',
  {
    entryId: vendorEntry(),
    cardId: text().notNull(),
    collectorId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.cardId, table.collectorId] }),
    index().on(table.collectorId, table.createdAt),
  ],
);

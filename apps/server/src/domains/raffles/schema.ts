import type { RaffleStatus } from '@card-show/core';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { shows } from '../shows/schema';

export const raffles = pgTable(
  'raffles',
  {
    id: uuid().primaryKey().defaultRandom(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    prize: text().notNull(),
    status: text().$type<RaffleStatus>().notNull(),
    winnerId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
    /** When it was created, opened or drawn, whichever came last. */
    changedAt: instant().notNull(),
  },
  (table) => [index().on(table.showId)],
);
export type RaffleRow = typeof raffles.$inferSelect;

export const raffleEntries = pgTable(
  'raffle_entries',
  {
    raffleId: uuid()
      .notNull()
      .references(() => raffles.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.raffleId, table.userId] })],
);
export type RaffleEntry = typeof raffleEntries.$inferSelect;

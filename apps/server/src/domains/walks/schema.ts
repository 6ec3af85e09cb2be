import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { offers } from '../pings/schema';
import { shows } from '../shows/schema';
import { wants } from '../wants/schema';

const collector = () => uuid().references(() => users.id);

/** The cards that one account has had automatic offers for at one show. */
export const pricedCards = pgTable(
  'priced_cards',
  {
    collectorId: collector().notNull(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    cards: json().$type<string[]>().notNull(),
    /** Signs the ids of those offers, and never leaves the server. */
    secret: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collectorId, table.showId] })],
);
export type PricedCardsRow = typeof pricedCards.$inferSelect;

/** Those who show vendors their wants that have no offer. */
export const shownWants = pgTable('shown_wants', { collectorId: collector().primaryKey() });

/** An offer that a vendor made under Wanted here. */
export const wantAnswers = pgTable(
  'want_answers',
  {
    offerId: uuid()
      .primaryKey()
      .references(() => offers.id, { onDelete: 'cascade' }),
    wantId: uuid()
      .notNull()
      .references(() => wants.id, { onDelete: 'cascade' }),
    /** The offer counts for as long as the want asks for the same. */
    askKey: text().notNull(),
  },
  (table) => [index().on(table.wantId)],
);
export type WantAnswerRow = typeof wantAnswers.$inferSelect;

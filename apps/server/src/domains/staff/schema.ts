import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { users } from '../auth/schema';
import { shows } from '../shows/schema';

const person = () => uuid().references(() => users.id);

export const staffInvites = pgTable(
  'staff_invites',
  {
    tokenHash: text().primaryKey(),
    vendorId: person().notNull(),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    expiresAt: instant().notNull(),
    usedById: person(),
  },
  (table) => [index().on(table.vendorId)],
);
export type InviteRow = typeof staffInvites.$inferSelect;

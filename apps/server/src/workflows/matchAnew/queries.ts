import { and, eq, gt, isNotNull } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { users } from '../../domains/auth/schema';
import { buylistEntries } from '../../domains/buylists/schema';
import type { StoredCard } from '../../domains/inventory';
import { cardPicks } from '../../domains/inventory/schema';
import { pings } from '../../domains/pings/schema';
import { vendorEntries } from '../../domains/roster/schema';
import { wants } from '../../domains/wants/schema';

const PEOPLE_AT_ONCE = 25;

export async function findPeopleAfter(db: Db, lastId: string | undefined): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isNotNull(users.email), lastId ? gt(users.id, lastId) : undefined))
    .orderBy(users.id)
    .limit(PEOPLE_AT_ONCE);
  return rows.map(({ id }) => id);
}

export const hasAccount = async (db: Db, userId: string): Promise<boolean> =>
  (await db.$count(users, and(eq(users.id, userId), isNotNull(users.email)))) > 0;

/** The cards on these people's pings, want lists, picks and buylists. */
export async function findStoredCards(db: Db, userIds: string[]): Promise<{ userId: string; card: StoredCard }[]> {
  const asked = (table: typeof pings | typeof wants): Promise<{ userId: string; card: StoredCard }[]> =>
    db
      .selectDistinct({ userId: table.collectorId, card: table.card })
      .from(table)
      .where(isAnyOf(table.collectorId, userIds));
  const picked = await db
    .select({ userId: cardPicks.vendorId, card: cardPicks.card })
    .from(cardPicks)
    .where(isAnyOf(cardPicks.vendorId, userIds));
  const sought = await db
    .select({ userId: users.id, card: buylistEntries.card })
    .from(users)
    .innerJoin(vendorEntries, eq(vendorEntries.email, users.email))
    .innerJoin(buylistEntries, eq(buylistEntries.entryId, vendorEntries.id))
    .where(isAnyOf(users.id, userIds));
  return [...(await asked(pings)), ...(await asked(wants)), ...picked, ...sought].flatMap(({ userId, card }) =>
    card ? { userId, card } : [],
  );
}

import type { Card, ColumnUse } from '@card-show/core';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import type { Db } from '../../../db/database';
import { cardPicks, columnChoices } from '../schema';

const REMEMBERED_HEADERS = 50;

export async function findColumnChoices(db: Db, vendorId: string): Promise<Map<string, ColumnUse[]>> {
  const rows = await db.select().from(columnChoices).where(eq(columnChoices.vendorId, vendorId));
  return new Map(rows.map(({ headerId, uses }) => [headerId, uses]));
}

export async function saveColumnChoice(db: Db, choice: typeof columnChoices.$inferInsert): Promise<void> {
  const { vendorId, headerId, chosenAt } = columnChoices;
  await db
    .insert(columnChoices)
    .values(choice)
    .onConflictDoUpdate({ target: [vendorId, headerId], set: choice });
  const others = and(eq(vendorId, choice.vendorId), ne(headerId, choice.headerId));
  const oldest = db
    .select({ headerId })
    .from(columnChoices)
    .where(others)
    .orderBy(desc(chosenAt))
    .offset(REMEMBERED_HEADERS - 1);
  await db.delete(columnChoices).where(and(others, inArray(headerId, oldest)));
}

/** Card ids, by the wording that they were picked for. */
export type Picks = Map<string, string | null>;

export async function findPicks(db: Db, vendorId: string): Promise<Picks> {
  const { wordingId, cardId } = cardPicks;
  const rows = await db.select({ wordingId, cardId }).from(cardPicks).where(eq(cardPicks.vendorId, vendorId));
  return new Map(rows.map((row) => [row.wordingId, row.cardId]));
}

export const countPicks = (db: Db, vendorId: string): Promise<number> =>
  db.$count(cardPicks, eq(cardPicks.vendorId, vendorId));

export async function savePick(db: Db, pick: typeof cardPicks.$inferSelect): Promise<void> {
  await db
    .insert(cardPicks)
    .values(pick)
    .onConflictDoUpdate({ target: [cardPicks.vendorId, cardPicks.wordingId], set: pick });
}

export async function replacePickedCard(tx: Db, vendorId: string, formerId: string, card: Card): Promise<void> {
  await tx
    .update(cardPicks)
    .set({ cardId: card.id, card })
    .where(and(eq(cardPicks.vendorId, vendorId), eq(cardPicks.cardId, formerId)));
}

export async function deleteChoicesOf(tx: Db, vendorId: string): Promise<void> {
  await tx.delete(columnChoices).where(eq(columnChoices.vendorId, vendorId));
  await tx.delete(cardPicks).where(eq(cardPicks.vendorId, vendorId));
}

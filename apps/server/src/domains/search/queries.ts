import { idField, type Card } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { inBatches } from '../../lib/lists';
import { describedCards } from './schema';

export async function insertDescribedCard(db: Db, userId: string, card: Card): Promise<void> {
  await db.insert(describedCards).values({ userId, id: card.id, card }).onConflictDoNothing();
}

export async function saveOwnCards(db: Db, rows: (typeof describedCards.$inferInsert)[]): Promise<void> {
  const target = [describedCards.userId, describedCards.id];
  for (const some of inBatches(rows, 500))
    await db
      .insert(describedCards)
      .values(some)
      .onConflictDoUpdate({ target, set: { card: sql`excluded.card` } });
}

export async function findDescribedCard(db: Db, userId: string, cardId: string): Promise<Card | undefined> {
  if (!idField.safeParse(cardId).success) return undefined;
  const [row] = await db
    .select({ card: describedCards.card })
    .from(describedCards)
    .where(and(eq(describedCards.userId, userId), eq(describedCards.id, cardId)));
  return row?.card;
}

export async function forgetDescribedCardsOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(describedCards).where(eq(describedCards.userId, userId));
}

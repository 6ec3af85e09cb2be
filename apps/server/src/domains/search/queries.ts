import { idField, type Card } from '@card-show/core';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { describedCards } from './schema';

export async function insertDescribedCard(db: Db, userId: string, card: Card): Promise<void> {
  await db.insert(describedCards).values({ userId, id: card.id, card }).onConflictDoNothing();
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

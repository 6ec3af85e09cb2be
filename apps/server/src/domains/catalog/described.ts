import { HOUR, idField, type Card, type DescribedCard, type FoundCard } from '@card-show/core';
import { and, eq } from 'drizzle-orm';

import { spendAttempt } from '../../db/throttle';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { requireShowAccess } from './access';
import { derivedId } from './cardId';
import { describedCards } from './schema';

export const DESCRIBE_ALLOWANCE = { limit: 200, windowMs: HOUR };

/** Describing the same card twice gives the same id, so a repeated request adds nothing. */
export async function describeCard(ctx: Context, actor: Actor, description: DescribedCard): Promise<FoundCard> {
  await requireShowAccess(ctx, actor, description.showId);
  if (!(await spendAttempt(ctx, `describe:${actor.id}`, DESCRIBE_ALLOWANCE))) throw new Refusal('TOO_MANY_DESCRIBED');

  const { category, name } = description;
  const set = description.set || null;
  const number = description.number || null;
  const id = derivedId(['described', actor.id, category, name, set, number]);
  const unstated = { nameEn: null, setCode: null, setSize: null, rarity: null, language: null, year: null };
  const card = { ...unstated, id, category, name, set, number };
  await ctx.db.insert(describedCards).values({ userId: actor.id, id, card }).onConflictDoNothing();
  return { ...card, variants: [] };
}

export async function findDescribedCard(ctx: Context, userId: string, cardId: string): Promise<Card | undefined> {
  if (!idField.safeParse(cardId).success) return undefined;
  const [row] = await ctx.db
    .select({ card: describedCards.card })
    .from(describedCards)
    .where(and(eq(describedCards.userId, userId), eq(describedCards.id, cardId)));
  return row?.card;
}

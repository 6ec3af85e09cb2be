import { cardSchema, type Card } from '@card-show/core';

import type { Context } from '../lib/context';
import { Refusal } from '../lib/refusal';

export async function findCard(
  ctx: Context,
  { cardId }: { userId: string; showId: string; cardId: string },
): Promise<Card> {
  const card = ctx.catalog.card(cardId);
  if (!card) throw new Refusal('UNKNOWN_CARD');
  return cardSchema.parse(card);
}

import { cardSchema, type Card } from '@card-show/core';

import type { Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { currentAttendance } from '../shows';
import { findDescribedCard } from './queries';
import { findStockedCard } from './stocked';

/** A card that this person may name at this show, or at none. A catalogue card takes no database trip. */
export async function findCard(
  ctx: Context,
  { userId, showId, cardId }: { userId: string; showId?: string; cardId: string },
): Promise<Card> {
  // Stock is held in memory for a limited number of shows, which made-up show ids must not push out.
  const isThere = async (): Promise<boolean> => (await currentAttendance(ctx.db, userId))?.showId === showId;
  const card =
    ctx.catalog.card(cardId) ??
    (await findDescribedCard(ctx.db, userId, cardId)) ??
    (showId && (await isThere()) ? await findStockedCard(ctx, showId, cardId) : undefined);
  if (!card) throw new Refusal('UNKNOWN_CARD');
  return cardSchema.parse(card);
}

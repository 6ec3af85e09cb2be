import { cardSchema, categories, type Card } from '@card-show/core';

import type { Db } from '../../db/database';
import type { StoredCard, Successor } from '../inventory';
import { describedId } from './describeCard';
import { saveOwnCards } from './queries';

/** A buylist's card may have no category. That of a stocked card is the last digit of its id. */
function asCard(stored: StoredCard, next: Successor | undefined): Card | undefined {
  const category = stored.category ?? next?.card.category ?? categories[Number.parseInt(stored.id.slice(-1), 16)];
  return cardSchema.safeParse({ setCode: null, setSize: null, year: null, ...stored, category }).data;
}

/** Lets a person go on naming these cards by ids that neither the catalogue nor any stock may have any more. */
export async function keepCardIds(
  tx: Db,
  userId: string,
  cards: StoredCard[],
  successors: Map<string, Successor>,
): Promise<void> {
  const rows = cards.flatMap((stored) => {
    const next = successors.get(stored.id);
    const card = asCard(stored, next);
    if (!card || card.id === describedId(userId, card)) return [];
    // An id carries no variant, so a card whose name says one stays as it is.
    return { userId, id: card.id, card: next && !next.variant ? cardSchema.parse(next.card) : card };
  });
  await saveOwnCards(tx, rows);
}

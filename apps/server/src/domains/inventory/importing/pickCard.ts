import { cardSchema, IMPORT_RULES } from '@card-show/core';

import type { Context } from '../../../context/context';
import { Refusal } from '../../../lib/refusal';
import { lockPeople } from '../../auth';
import { countPicks, savePick } from '../queries/choices';

/** It holds for every import that the vendor confirms from now on, an open preview included. */
export async function pickCard(
  ctx: Context,
  vendorId: string,
  wordingId: string,
  cardId: string | null,
): Promise<void> {
  const card = cardId ? ctx.catalog.card(cardId) : undefined;
  if (cardId && !card)
    throw new Refusal(
      'UNKNOWN_CARD',
      'Only a card in the catalogue can be picked. Your row still matches on its own words',
    );
  await ctx.transact(async ({ tx }) => {
    await lockPeople(tx, vendorId);
    await savePick(tx, { vendorId, wordingId, cardId: card?.id ?? null, card: card ? cardSchema.parse(card) : null });
    if ((await countPicks(tx, vendorId)) > IMPORT_RULES.maxPicks) throw new Refusal('TOO_MANY_PICKS');
  });
}

import { wantedCardSchema } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { Successor } from '../inventory';
import { findSlotsOf, updateSlotCard } from './queries';

/** Whoever is bringing the card still is. A buylist that has the printing in another slot stays as it is. */
export async function replaceBuylistCard(
  { tx, events }: Transaction,
  vendorId: string,
  formerId: string,
  next: Successor,
): Promise<void> {
  const slots = await findSlotsOf(tx, vendorId);
  for (const { entryId, card } of slots.filter(({ cardId }) => cardId === formerId)) {
    if (slots.some((slot) => slot.entryId === entryId && slot.cardId === next.card.id)) continue;
    const printing = wantedCardSchema.parse({ variant: next.variant, ...card, ...next.card });
    await updateSlotCard(tx, entryId, formerId, printing);
    events.changed('buylist', vendorId);
  }
}

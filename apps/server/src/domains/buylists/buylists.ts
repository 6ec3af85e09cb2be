import { isDeepStrictEqual } from 'node:util';

import { BUYLIST_SLOTS, wantedCardSchema, type BuylistSlot, type BuylistWish } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { findCard } from '../search';
import { requireAttendance } from '../shows';
import { callOffOnMyWays } from './onMyWay';
import { emptySlot, fillSlot, findEntryId, findFilledSlots } from './queries';

export async function readBuylist({ db }: Context, { vendorId }: Seller, showId: string): Promise<BuylistSlot[]> {
  await requireAttendance(db, vendorId, showId, 'vendor');
  const filled = await findFilledSlots(db, { userId: vendorId, showId });
  return BUYLIST_SLOTS.map((slot) => filled.find((row) => row.slot === slot) ?? { slot, card: null, bringing: 0 });
}

/** With a null `wish`, empties the slot. */
export async function setBuylistSlot(
  ctx: Context,
  { id: userId, vendorId }: Seller,
  { id: showId, slot }: { id: string; slot: number },
  wish: BuylistWish | null,
): Promise<void> {
  await requireAttendance(ctx.db, vendorId, showId, 'vendor');
  const card =
    wish &&
    wantedCardSchema.parse({
      ...(await findCard(ctx, { userId, showId, cardId: wish.cardId })),
      ...(wish.variant && { variant: wish.variant }),
      ...(wish.grade && { grade: wish.grade }),
    });

  await ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    await lockPeople(tx, vendorId);
    await requireAttendance(tx, vendorId, showId, 'vendor');
    const filled = await findFilledSlots(tx, { userId: vendorId, showId });
    if (isDeepStrictEqual(filled.find((row) => row.slot === slot)?.card ?? null, card)) return;

    await callOffOnMyWays(transaction, showId, [vendorId], slot);
    const entryId = await findEntryId(tx, showId, vendorId);
    await emptySlot(tx, entryId, slot);
    if (card && !(await fillSlot(tx, entryId, slot, card))) throw new Refusal('ALREADY_ON_BUYLIST');
    events.changed('buylist', vendorId);
  });
}

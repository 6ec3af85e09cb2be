import { isDeepStrictEqual } from 'node:util';

import { BUYLIST_SLOTS, wantedCardSchema, type BuylistSlot, type BuylistWish } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { findCard } from '../search';
import { requireAttendance } from '../shows';
import { callOffOnMyWays } from './onMyWay';
import { emptySlot, fillSlot, findEntryId, findFilledSlots } from './queries';

export async function readBuylist({ db }: Context, actor: Actor, showId: string): Promise<BuylistSlot[]> {
  await requireAttendance(db, actor.id, showId, 'vendor');
  const filled = await findFilledSlots(db, { userId: actor.id, showId });
  return BUYLIST_SLOTS.map((slot) => filled.find((row) => row.slot === slot) ?? { slot, card: null, bringing: 0 });
}

/** With a null `wish`, empties the slot. */
export async function setBuylistSlot(
  ctx: Context,
  actor: Actor,
  { id: showId, slot }: { id: string; slot: number },
  wish: BuylistWish | null,
): Promise<void> {
  await requireAttendance(ctx.db, actor.id, showId, 'vendor');
  const card =
    wish &&
    wantedCardSchema.parse({
      ...(await findCard(ctx, { userId: actor.id, showId, cardId: wish.cardId })),
      ...(wish.variant && { variant: wish.variant }),
      ...(wish.grade && { grade: wish.grade }),
    });

  await ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    await lockPeople(tx, actor.id);
    await requireAttendance(tx, actor.id, showId, 'vendor');
    const filled = await findFilledSlots(tx, { userId: actor.id, showId });
    if (isDeepStrictEqual(filled.find((row) => row.slot === slot)?.card ?? null, card)) return;

    await callOffOnMyWays(transaction, showId, [actor.id], slot);
    const entryId = await findEntryId(tx, showId, actor.id);
    await emptySlot(tx, entryId, slot);
    if (card && !(await fillSlot(tx, entryId, slot, card))) throw new Refusal('ALREADY_ON_BUYLIST');
    events.changed('buylist', actor.id);
  });
}

import { editedWant, type WantEdit } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { lockPeople } from '../auth';
import { changeWants, findCardsFor } from './list';
import { deleteWants } from './queries';
import type { WantRow } from './schema';

/** Ids that are not on the list are passed over, since an edit made offline may arrive after its card has gone. */
export async function editWants(ctx: Context, actor: Actor, { ids, cardId, ...change }: WantEdit): Promise<void> {
  const [card] = cardId ? await findCardsFor(ctx, actor, [cardId]) : [];
  const edited = (want: WantRow): WantRow => ({ ...editedWant(want, change), card: card ?? want.card });
  await ctx.transact((transaction) =>
    changeWants(transaction, actor.id, (list) => list.filter(({ id }) => ids.includes(id)).map(edited)),
  );
}

export function removeWants(ctx: Context, actor: Actor, ids: string[]): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    await lockPeople(tx, actor.id);
    await deleteWants(tx, actor.id, ids);
    events.changed('wants', actor.id);
  });
}

import { termsOf, type WantEdit } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { lockPeople } from '../auth';
import { changeWants, findCardsFor } from './list';
import { deleteWants } from './queries';
import type { WantRow } from './schema';

const RAW = { grade: null, minGrade: null, rawOrGraded: false };

/** Ids that are not on the list are passed over, since an edit made offline may arrive after its card has gone. */
export async function editWants(ctx: Context, actor: Actor, { ids, cardId, ...change }: WantEdit): Promise<void> {
  const [card] = cardId ? await findCardsFor(ctx, actor, [cardId]) : [];
  const changesGrading = !!(change.grade || change.minGrade || change.rawOrGraded);

  function edited(want: WantRow): WantRow {
    const { maxPrice = want.maxPrice, got = want.got } = change;
    const terms = termsOf({ ...want, ...(changesGrading && RAW), ...change });
    return { ...want, ...terms, card: card ?? want.card, maxPrice, got };
  }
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

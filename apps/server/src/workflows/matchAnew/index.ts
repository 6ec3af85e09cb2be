import { cardSchema, SECOND } from '@card-show/core';

import type { Context, Job, Transaction } from '../../context/context';
import { lockPeople } from '../../domains/auth';
import { replaceBuylistCard } from '../../domains/buylists';
import { findSuccessors, replacePickedCard, type StoredCard, type Successor } from '../../domains/inventory';
import { keepCardIds } from '../../domains/search';
import { changeWants } from '../../domains/wants';
import { groupBy } from '../../lib/lists';
import { oncePer } from '../../lib/oncePer';
import { findPeopleAfter, findStoredCards, hasAccount } from './queries';

/** Starting and stopping the server wait for a run. */
const RUN_MS = 200;

const progressOf = oncePer<Context, { lastId?: string; done?: true }>(() => ({}));

async function replaceCards(
  transaction: Transaction,
  userId: string,
  successors: Map<string, Successor>,
): Promise<void> {
  await changeWants(transaction, userId, (list) =>
    list.flatMap((want) => {
      const next = successors.get(want.card.id);
      if (!next) return [];
      const variant = want.variant ?? (want.anyPrinting ? null : next.variant) ?? null;
      return { ...want, card: cardSchema.parse(next.card), variant };
    }),
  );
  for (const [formerId, next] of successors) {
    await replacePickedCard(transaction.tx, userId, formerId, cardSchema.parse(next.card));
    await replaceBuylistCard(transaction, userId, formerId, next);
  }
}

async function matchCardsOf(ctx: Context, userId: string, cards: StoredCard[]): Promise<void> {
  const successors = await findSuccessors(ctx, cards);
  await ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, userId);
    if (!(await hasAccount(transaction.tx, userId))) return;
    await keepCardIds(transaction.tx, userId, cards, successors);
    if (successors.size > 0) await replaceCards(transaction, userId, successors);
  });
}

/**
 * Packs and rules change only with a restart, so this goes through everyone once after each.
 * A stored card that the catalogue now holds becomes that printing, and its former id goes on working.
 */
export const matchCardsAnew: Job = {
  name: 'match stored cards anew',
  everyMs: 2 * SECOND,
  async run(ctx) {
    const progress = progressOf(ctx);
    const deadline = performance.now() + RUN_MS;
    while (!progress.done && performance.now() < deadline) {
      const userIds = await findPeopleAfter(ctx.db, progress.lastId);
      const unlisted = (await findStoredCards(ctx.db, userIds)).filter(({ card }) => !ctx.catalog.card(card.id));
      for (const [userId, rows] of groupBy(unlisted, (row) => row.userId)) {
        const distinct = Array.from(groupBy(rows, ({ card }) => card.id).values(), ([{ card }]) => card);
        await matchCardsOf(ctx, userId, distinct);
      }
      progress.lastId = userIds.at(-1);
      if (!progress.lastId) progress.done = true;
    }
  },
};

import type { FoundCard } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import { unlistedCards, unlistedPartsAt } from '../inventory';
import { batched } from '../../lib/batched';
import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { inBatches } from '../../lib/lists';

/** Above this many lists, finding them for every search would cost the database more than the pings do. */
const LARGE_SHOW = 200;
const LARGE_SHOW_STALE_MS = 2000;
/** Searches get their turn on the search thread between one batch and the next. */
const PARTS_AT_ONCE = 20;

/** The search thread's copy of one show's stock. */
interface StockCopy {
  ctx: Context;
  showId: string;
  lists: number;
  /** Infinity during an update. */
  updatedAt: number;
}

const copies = oncePer(
  (ctx: Context) =>
    new LRUCache<string, StockCopy>({
      max: 200,
      memoMethod: (showId) => ({ ctx, showId, lists: 0, updatedAt: 0 }),
    }),
);

async function copyChanges(copy: StockCopy): Promise<void> {
  const { ctx, showId } = copy;
  const { lists, partIds } = await unlistedPartsAt(ctx.db, showId);
  copy.lists = lists;
  const lacking = await ctx.searcher.keepStock(showId, partIds);
  for (const ids of inBatches(lacking, PARTS_AT_ONCE))
    await ctx.searcher.addStock(showId, await unlistedCards(ctx.db, ids));
}

/** Resolves after an update that began later than the call. */
const update = batched({ maxSize: Infinity }, async (copy: StockCopy, callers: true[]) => {
  copy.updatedAt = Infinity;
  await copyChanges(copy).finally(() => (copy.updatedAt = performance.now()));
  return callers;
});

/** Makes search find what the show's vendors stock now. At a large show it may lag by two seconds. */
export async function freshenStock(ctx: Context, showId: string): Promise<void> {
  const copy = copies(ctx).memo(showId);
  const isFreshEnough = copy.lists > LARGE_SHOW && performance.now() - copy.updatedAt < LARGE_SHOW_STALE_MS;
  if (!isFreshEnough) await update(copy, true);
}

/** The search that found it may have run in another process. */
export async function findStockedCard(ctx: Context, showId: string, cardId: string): Promise<FoundCard | undefined> {
  const { searcher } = ctx;
  const known = await searcher.stockedCard(showId, cardId);
  if (known) return known;
  await update(copies(ctx).memo(showId), true);
  return searcher.stockedCard(showId, cardId);
}

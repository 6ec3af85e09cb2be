import type { FoundCard } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import { inventoriesAt, unlistedCards } from '../inventory/unlisted';
import { batcher } from '../../lib/batcher';
import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { inBatches } from '../../lib/lists';

/** Above this many inventories, listing them for every search would cost the database more than the pings do. */
const LARGE_SHOW = 200;
const LARGE_SHOW_STALE_MS = 2000;
/** Searches get their turn on the search thread between one batch and the next. */
const INVENTORIES_AT_ONCE = 20;

/** Keeps the search thread's copy of one show's stock in step with the database. */
class StockSync {
  private inventories = 0;
  /** When the last run ended, or Infinity during one. */
  private ranAt = 0;

  constructor(
    private readonly ctx: Context,
    private readonly showId: string,
  ) {}

  /** Resolves after a run that began later than the call. */
  readonly run = batcher<null, null>(Infinity, async (callers) => {
    this.ranAt = Infinity;
    await this.copyChanges().finally(() => (this.ranAt = performance.now()));
    return callers;
  });

  get isFreshEnough(): boolean {
    return this.inventories > LARGE_SHOW && performance.now() - this.ranAt < LARGE_SHOW_STALE_MS;
  }

  private async copyChanges(): Promise<void> {
    const { ctx, showId } = this;
    const present = await inventoriesAt(ctx, showId);
    this.inventories = present.length;
    const lacking = await ctx.catalog.searcher.keepStock(showId, present);
    for (const ids of inBatches(lacking, INVENTORIES_AT_ONCE)) {
      const cards = await unlistedCards(ctx, ids);
      await ctx.catalog.searcher.addStock(showId, cards);
    }
  }
}

const syncs = oncePer(
  (ctx: Context) => new LRUCache<string, StockSync>({ max: 200, memoMethod: (showId) => new StockSync(ctx, showId) }),
);

/** Makes search offer what the show's vendors stock now. At a large show it may lag by two seconds. */
export async function freshenStock(ctx: Context, showId: string): Promise<void> {
  const sync = syncs(ctx).memo(showId);
  if (!sync.isFreshEnough) await sync.run(null);
}

/** The search that offered it may have run in another process. */
export async function findStockedCard(ctx: Context, showId: string, cardId: string): Promise<FoundCard | undefined> {
  const { searcher } = ctx.catalog;
  const known = await searcher.stockedCard(showId, cardId);
  if (known) return known;
  await syncs(ctx).memo(showId).run(null);
  return searcher.stockedCard(showId, cardId);
}

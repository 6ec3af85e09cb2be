import { LRUCache } from 'lru-cache';

import { batcher } from '../lib/batcher';
import type { Context, Transaction } from './context';
import { oncePer } from '../lib/oncePer';

/** Small enough that a ping never waits long behind one group on the embedded database. */
const MAX_GROUP = 50;
const MAX_QUEUES = 500;

/**
 * For what a crowd does to one show or raffle, named by `key`: those who are waiting share one transaction.
 * `run` returns a result or a refusal for each item, in order. The same person may be in a group twice.
 */
export function inCrowds<Item, Result>(
  run: (transaction: Transaction, key: string, items: Item[]) => Promise<(Result | Error)[]>,
): (ctx: Context, key: string, item: Item) => Promise<Result> {
  const queues = oncePer(
    (ctx: Context) =>
      new LRUCache<string, (item: Item) => Promise<Result>>({
        max: MAX_QUEUES,
        memoMethod: (key) => batcher(MAX_GROUP, (items) => ctx.transact((transaction) => run(transaction, key, items))),
      }),
  );
  return (ctx, key, item) => queues(ctx).memo(key)(item);
}

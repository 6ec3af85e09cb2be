import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

import { oncePer } from './oncePer';

const MAX_REST_MS = 1000;

type Batch<Item> = [Item, ...Item[]];

interface BatchOptions<Owner, Item> {
  maxSize: number;
  /** Only items with the same key, such as a show's id, share a batch. Each key has its own queue. */
  groupBy?(item: Item): string;
  /** A pause after a batch while others are asking too, so that a crowd makes a few large batches. */
  restMs?(owner: Owner, tookMs: number): number;
}

/**
 * Lets a crowd share one query or one commit. Whatever is asked while one batch runs makes up the next, so a lone caller
 * never waits for company, and nobody gets data from before they asked.
 * `run` returns a result or an error for each item, in order. Each owner (a server or a connection) has its own queue.
 */
export function batched<Owner extends object, Item, Result>(
  { maxSize, groupBy, restMs }: BatchOptions<Owner, Item>,
  run: (owner: Owner, items: Batch<Item>) => Promise<(Result | Error)[]>,
): (owner: Owner, item: Item) => Promise<Result> {
  type Queue = (item: Item) => Promise<Result>;

  function openQueue(owner: Owner, onEmpty: () => void): Queue {
    let lastScheduled = Promise.resolve();
    let running = Promise.resolve();
    let unanswered = 0;

    async function restAfter(results: Promise<unknown>, size: number): Promise<void> {
      const began = performance.now();
      await Promise.allSettled([results]);
      const pauseMs = unanswered > 1 ? restMs?.(owner, performance.now() - began) : 0;
      unanswered -= size;
      if (pauseMs && unanswered < maxSize) await sleep(Math.min(pauseMs, MAX_REST_MS));
      if (unanswered === 0) onEmpty();
    }

    // Items are wrapped because DataLoader refuses null and undefined.
    const loader = new DataLoader<{ item: Item }, Result>(
      (asked) => {
        const results = (async () => run(owner, asked.map(({ item }) => item) as Batch<Item>))();
        running = restAfter(results, asked.length);
        return results;
      },
      {
        cache: false,
        maxBatchSize: maxSize,
        batchScheduleFn(dispatch) {
          lastScheduled = lastScheduled.then(async () => {
            // Takes in what other sockets have already delivered.
            await nextTurn();
            dispatch();
            await running;
          });
        },
      },
    );
    return (item) => {
      unanswered += 1;
      return loader.load({ item });
    };
  }

  const queuesOf = oncePer<Owner, Map<string | undefined, Queue>>(() => new Map());
  return (owner, item) => {
    const queues = queuesOf(owner);
    const key = groupBy?.(item);
    const queue = queues.get(key) ?? openQueue(owner, () => queues.delete(key));
    queues.set(key, queue);
    return queue(item);
  };
}

/** So that a crowd's reads take at most a fifth of the database's time. */
const REST_PER_READ = 4;

/** `batched` for a view that is the same for everyone: all who are waiting for one key get the same object. */
export const batchedRead = <Owner extends object, View>(
  read: (owner: Owner, key: string) => Promise<View>,
): ((owner: Owner, key: string) => Promise<View>) =>
  batched<Owner, string, View>(
    { maxSize: Infinity, groupBy: (key) => key, restMs: (_, tookMs) => tookMs * REST_PER_READ },
    async (owner, keys) => Array<View>(keys.length).fill(await read(owner, keys[0])),
  );

import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

import { oncePer } from './oncePer';

interface BatchOptions<Owner> {
  maxSize: number;
  /** A pause after a batch of several, so that a crowd makes a few large batches. */
  restMs?(owner: Owner, tookMs: number): number;
}

/**
 * Lets a crowd share one query or one commit. Whatever is asked while one batch runs makes up the next, so a lone caller
 * never waits for company, and nobody gets data from before they asked.
 * `run` returns a result or an error for each item, in order. Each owner (a server or a connection) has its own queue.
 */
export function batched<Owner extends object, Item, Result>(
  { maxSize, restMs }: BatchOptions<Owner>,
  run: (owner: Owner, items: Item[]) => Promise<(Result | Error)[]>,
): (owner: Owner, item: Item) => Promise<Result> {
  const loaderOf = oncePer((owner: Owner) => {
    let previous: Promise<unknown> = Promise.resolve();
    let running = previous;
    let unanswered = 0;

    const loader = new DataLoader<Item, Result>(
      (items) => {
        const began = performance.now();
        const results = Promise.resolve().then(() => run(owner, [...items]));
        running = Promise.allSettled([results]).then(() => {
          const pauseMs = unanswered > 1 ? restMs?.(owner, performance.now() - began) : 0;
          unanswered -= items.length;
          return pauseMs && unanswered < maxSize ? sleep(pauseMs) : undefined;
        });
        return results;
      },
      {
        cache: false,
        maxBatchSize: maxSize,
        batchScheduleFn(dispatch) {
          previous = previous.then(async () => {
            // Takes in what other sockets have already delivered.
            await nextTurn();
            dispatch();
            await running;
          });
        },
      },
    );
    return (item: Item): Promise<Result> => {
      unanswered += 1;
      return loader.load(item);
    };
  });
  return (owner, item) => loaderOf(owner)(item);
}

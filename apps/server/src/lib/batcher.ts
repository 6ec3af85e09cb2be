import { setTimeout as sleep } from 'node:timers/promises';

const MAX_REST_MS = 1000;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs items in groups: whatever arrives while one group runs makes up the next, so a lone item never waits for company.
 * `run` returns a result or an error for each item, in order.
 * `restMs` gives the pause after a group, so that a crowd makes a few large groups.
 */
export function batcher<Item, Result>(
  maxSize: number,
  run: (items: Item[]) => Promise<(Result | Error)[]>,
  restMs?: (group: { tookMs: number; wasCrowded: boolean }) => number,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const group = queue.splice(0, maxSize);
      const began = performance.now();
      try {
        const results = await run(group.map(({ item }) => item));
        results.forEach((result, at) =>
          result instanceof Error ? group[at]?.reject(result) : group[at]?.resolve(result),
        );
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
      const pauseMs = restMs?.({ tookMs: performance.now() - began, wasCrowded: group.length + queue.length > 1 });
      if (pauseMs && queue.length < maxSize) await sleep(Math.min(pauseMs, MAX_REST_MS));
    }
    running = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (running) return;
      running = true;
      // After this turn of the event loop, to take in what other sockets have already delivered.
      setImmediate(drain);
    });
}

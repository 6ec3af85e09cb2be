interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs items in groups: whatever arrives while one group runs makes up the next, so a lone item never waits for company.
 * `run` returns a result or an error for each item, in order.
 */
export function batcher<Item, Result>(
  maxSize: number,
  run: (items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const group = queue.splice(0, maxSize);
      try {
        const results = await run(group.map(({ item }) => item));
        results.forEach((result, at) =>
          result instanceof Error ? group[at]?.reject(result) : group[at]?.resolve(result),
        );
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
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

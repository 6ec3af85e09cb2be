import pLimit from 'p-limit';

import { inBatches } from './lists';

/**
 * Works through a long list in batches, two at a time: the database reads for one while this thread works on the other,
 * and anyone else's query waits for no more than those. Returns the batches' results, in order.
 */
export function inOverlappedBatches<Item, Result>(
  items: readonly Item[],
  size: number,
  work: (batch: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const inTurn = pLimit(2);
  return Promise.all(inBatches(items, size).map((batch) => inTurn(work, batch)));
}

import type { Ask } from '@card-show/core';

import type { Context } from '../../context/context';
import { inOverlappedBatches } from '../../lib/overlapped';
import { priceOf } from './items';
import { findPrices, type ListAtTable } from './queries/prices';
import { targetFor } from './rules/fit';
import { whereToLook } from './whereToLook';

/** Keeps each query short, since on the embedded database a ping waits for it. */
const ASKS_PER_QUERY = 10;

/**
 * For each ask, the owners of these lists who may have a match, each with a price that no match of theirs is below:
 * Infinity where none has a price. It is far quicker than matching, and says whose stock is worth matching first.
 */
export async function findLowestPrices(
  { db, catalog }: Pick<Context, 'db' | 'catalog'>,
  lists: ListAtTable[],
  asks: Ask[],
): Promise<Map<string, number>[]> {
  const listsByKey = new Map(lists.map(([key, vendorId, , rule]) => [key, { vendorId, rule }]));
  const found = await inOverlappedBatches(asks, ASKS_PER_QUERY, async (some) => {
    const targets = some.map((ask) => targetFor(catalog, ask));
    const prices = await findPrices(db, whereToLook(targets));
    return targets.map((target) => {
      const { cardIds, unresolvedNames, names } = whereToLook([target]);
      const lowest = new Map<string, number>();
      for (const id of [...cardIds, ...unresolvedNames, ...names]) {
        const [listKeys = [], filePrices = [], typedPrices = []] = prices[id] ?? [];
        listKeys.forEach((key, at) => {
          const list = listsByKey.get(key);
          if (!list) return;
          const price = priceOf({ filePrice: filePrices[at] ?? null, typedPrice: typedPrices[at] ?? null }, list.rule);
          lowest.set(list.vendorId, Math.min(price ?? Infinity, lowest.get(list.vendorId) ?? Infinity));
        });
      }
      return lowest;
    });
  });
  return found.flat();
}

import { askKey } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../context/context';
import { groupBy } from '../../lib/lists';
import { oncePer } from '../../lib/oncePer';
import { findClaims } from '../pings';
import { findCheapestCopies, readAutomaticStock, type AutomaticStock, type WantAtShow } from './automatic';

/** What was found at a show last time. */
interface Findings {
  /** By vendor, all that decides what their stock offers. */
  states: Map<string, string>;
  /** By `sameOffersKey`, a vendor whose stock meets it, or null where nobody's does. */
  metBy: Map<string, string | null>;
}

const lastFindings = oncePer<Context, LRUCache<string, Findings>>(() => new LRUCache({ max: 50 }));

/** Equal for two wants that get the same automatic offers. A dealer gets none from their own stock. */
const sameOffersKey = (want: WantAtShow): string =>
  [askKey(want), want.condition, want.maxPrice, want.dealer && want.collectorId].join('|');

async function readStates(ctx: Context, { vendors, lists, now }: AutomaticStock): Promise<Findings['states']> {
  const setAside = (await findClaims(ctx.db, [...vendors.keys()], now)).filter(({ isSetAside }) => isSetAside);
  const [listsOf, setAsideBy] = [groupBy(lists, ([, vendorId]) => vendorId), groupBy(setAside, (one) => one.vendorId)];
  return new Map(
    [...vendors].map(([id, { settings }]) => [id, JSON.stringify([settings, listsOf.get(id), setAsideBy.get(id)])]),
  );
}

/**
 * Those of a hall's wants that have no automatic offer. They can be many thousands, so only what may have changed is
 * matched: a want that is new or whose vendor has changed, and an unmet one against the vendors who have changed.
 */
export async function findUnmetByStock(ctx: Context, showId: string, wants: WantAtShow[]): Promise<WantAtShow[]> {
  const stock = await readAutomaticStock(ctx.db, showId, ctx.now());
  const states = await readStates(ctx, stock);
  const last = lastFindings(ctx).get(showId);
  const hasChanged = (vendorId: string): boolean => states.get(vendorId) !== last?.states.get(vendorId);

  const alike = groupBy(wants, sameOffersKey);
  const metBy: Findings['metBy'] = new Map();
  const [unknown, unmet]: [WantAtShow[], WantAtShow[]] = [[], []];
  for (const [key, [want]] of alike) {
    const vendorId = last?.metBy.get(key);
    if (vendorId === null) unmet.push(want);
    else if (!vendorId || hasChanged(vendorId)) unknown.push(want);
    else metBy.set(key, vendorId);
  }

  async function match(some: WantAtShow[], lists: AutomaticStock['lists']): Promise<void> {
    const copies = await findCheapestCopies(ctx, { ...stock, lists }, some, { count: 1 });
    some.forEach((want, at) => metBy.set(sameOffersKey(want), copies[at]?.[0]?.vendorId ?? null));
  }
  await match(unknown, stock.lists);
  await match(
    unmet,
    stock.lists.filter(([, vendorId]) => hasChanged(vendorId)),
  );

  lastFindings(ctx).set(showId, { states, metBy });
  return [...alike].flatMap(([key, same]) => (metBy.get(key) ? [] : same));
}

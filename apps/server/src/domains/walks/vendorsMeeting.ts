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
  /** By `sameOffersKey`, up to two vendors whose stock meets it. */
  metBy: Map<string, string[]>;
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
 * For each of a hall's wants, up to two vendors who offer it automatically. Wants can be many thousands, so only what may
 * have changed is matched: one that is new or whose vendor has changed, and one short of vendors against those who have.
 */
export async function findVendorsMeeting(
  ctx: Context,
  showId: string,
  wants: WantAtShow[],
): Promise<Map<WantAtShow, string[]>> {
  const stock = await readAutomaticStock(ctx.db, showId, ctx.now());
  const states = await readStates(ctx, stock);
  const last = lastFindings(ctx).get(showId);
  const hasChanged = (vendorId: string): boolean => states.get(vendorId) !== last?.states.get(vendorId);

  const alike = groupBy(wants, sameOffersKey);
  const metBy: Findings['metBy'] = new Map();
  const [unknown, short]: [WantAtShow[], WantAtShow[]] = [[], []];
  for (const [key, [want]] of alike) {
    const vendorIds = last?.metBy.get(key);
    if (!vendorIds || vendorIds.some(hasChanged)) unknown.push(want);
    else {
      metBy.set(key, vendorIds);
      if (vendorIds.length < (want.maxPrice === null ? 1 : 2)) short.push(want);
    }
  }

  async function match(some: WantAtShow[], lists: AutomaticStock['lists']): Promise<void> {
    const copies = await findCheapestCopies(ctx, { ...stock, lists }, some, { count: 2 });
    some.forEach((want, at) => {
      const key = sameOffersKey(want);
      const found = copies[at]?.map(({ vendorId }) => vendorId) ?? [];
      metBy.set(key, [...(metBy.get(key) ?? []), ...found].slice(0, 2));
    });
  }
  await match(unknown, stock.lists);
  await match(
    short,
    stock.lists.filter(([, vendorId]) => hasChanged(vendorId)),
  );

  lastFindings(ctx).set(showId, { states, metBy });
  return new Map(wants.map((want) => [want, metBy.get(sameOffersKey(want)) ?? []]));
}

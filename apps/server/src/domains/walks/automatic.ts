// A hall has too many automatic offers for its want lists to store. They are worked out from the stock when asked for.
import { createHmac } from 'node:crypto';

import { cheapestFirst, type IsoTime } from '@card-show/core';

import type { Context } from '../../context/context';
import type { Db } from '../../db/database';
import { inOverlappedBatches } from '../../lib/overlapped';
import { findListsAtTable, findLowestPrices, type ListAtTable, type ListedRow } from '../inventory';
import { findAutomaticCopies, findAutomaticVendors, giveWayToPings, type AutomaticVendors } from '../pings';
import { isWithinLimits } from '../wants';
import type { WantRow } from '../wants/schema';

/** Keeps each turn of the event loop short. */
const WANTS_AT_ONCE = 50;

/** The stock that answers automatically at one show, at one moment. */
export interface AutomaticStock {
  vendors: AutomaticVendors;
  lists: ListAtTable[];
  now: IsoTime;
}

export async function readAutomaticStock(db: Db, showId: string, now: IsoTime): Promise<AutomaticStock> {
  const [vendors, lists] = await Promise.all([findAutomaticVendors(db, { showId }, now), findListsAtTable(db, showId)]);
  return { vendors, lists: lists.filter(([, vendorId]) => vendors.has(vendorId)), now };
}

/** A dealer is selling at the show. */
export type WantAtShow = WantRow & { showId: string; dealer: boolean };

export type VendorsCopy = ListedRow & { vendorId: string };

interface Search {
  want: WantAtShow;
  /** Those whose stock is yet to be matched, with the least that they can be asking, lowest first. */
  untried: { vendorId: string; lowest: number }[];
  found: VendorsCopy[];
}

interface Wishes {
  /** How many vendors' copies to find for each want. */
  count: number;
  /** How many of a copy's `qty` can be offered for this want. */
  copiesFor?(want: WantAtShow, copy: VendorsCopy): number;
}

/** Of vendors who ask the same, the one with more of the list comes first, since that may save a stop. */
async function beginSearches(ctx: Context, stock: AutomaticStock, wants: WantAtShow[]): Promise<Search[]> {
  await giveWayToPings(ctx);
  const lowest = stock.lists.length > 0 ? await findLowestPrices(ctx, stock.lists, wants) : [];
  const stocked = new Map<string, number>();
  for (const prices of lowest)
    for (const vendorId of prices.keys()) stocked.set(vendorId, (stocked.get(vendorId) ?? 0) + 1);
  const fullestFirst = [...stocked].sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1));
  const ranks = new Map(fullestFirst.map(([vendorId], rank) => [vendorId, rank]));
  return wants.map((want, at) => ({
    want,
    untried: Array.from(lowest[at] ?? [], ([vendorId, price]) => ({
      vendorId,
      lowest: price,
      rank: ranks.get(vendorId) ?? 0,
    })).sort((a, b) => a.lowest - b.lowest || a.rank - b.rank),
    found: [],
  }));
}

/** For each want, the cheapest copies that meet it, one from each vendor. It matches no more vendors than it must. */
export async function findCheapestCopies(
  ctx: Context,
  stock: AutomaticStock,
  wants: WantAtShow[],
  { count, copiesFor = (_want, { qty }) => qty }: Wishes,
): Promise<VendorsCopy[][]> {
  const searches = await beginSearches(ctx, stock, wants);

  function mayImprove({ untried: [next], found }: Search): boolean {
    const last = found[count - 1];
    return !!next && (!last || next.lowest < (last.price ?? Infinity));
  }

  async function tryNext(some: Search[], vendorsEach: number): Promise<void> {
    const asks = some.map(({ want, untried }) => ({
      among: untried.splice(0, vendorsEach).map(({ vendorId }) => vendorId),
      ...want,
    }));
    await giveWayToPings(ctx);
    const copies = await findAutomaticCopies(ctx, stock.vendors, asks, stock.now);
    some.forEach(({ want, found }, at) => {
      for (const vendorId of asks[at]?.among ?? []) {
        const best = (copies[at]?.get(vendorId) ?? [])
          .map((copy) => Object.assign(copy, { vendorId }))
          .find((copy) => isWithinLimits(want, copy) && copiesFor(want, copy) > 0);
        if (best) found.push(Object.assign(best, { qty: copiesFor(want, best) }));
      }
      found.sort(cheapestFirst);
    });
  }

  for (let vendorsEach = count; searches.some(mayImprove); vendorsEach *= 4)
    await inOverlappedBatches(searches.filter(mayImprove), WANTS_AT_ONCE, (some) => tryNext(some, vendorsEach));
  return searches.map(({ found }) => found.slice(0, count));
}

/** The id of an offer that is not stored. Only the server can make it, so it proves that the copy was offered at that price. */
export function automaticOfferId(secret: string, wantId: string, copy: VendorsCopy, price: number | null): string {
  const hex = createHmac('sha256', secret).update([wantId, copy.vendorId, copy.id, price].join()).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

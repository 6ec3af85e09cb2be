// Which copy a vendor offers automatically for an ask, now. Pings and wants both go by this.
import { automaticPrice, isOpenNow, type Ask, type AutoAnswer, type IsoTime } from '@card-show/core';

import type { Context } from '../../../context/context';
import type { Db } from '../../../db/database';
import { matchListedRows, type ListedRow } from '../../inventory';
import { findStaffPlaces } from '../../shows';
import { Claims } from '../offers/copyFacts';
import { copyOf, type Terms } from '../offers/rules';
import { findVendorsBySettings } from '../queries/autoAnswers';

/** By vendor. */
export type AutomaticVendors = Map<string, { showId: string; settings: AutoAnswer }>;

/** Those who answer automatically just now: the switch is on, they attend, they are not away, and their show is open. */
export async function findAutomaticVendors(
  db: Db,
  among: { showId: string } | { vendorIds: string[] },
  now: IsoTime,
): Promise<AutomaticVendors> {
  const vendors: AutomaticVendors = new Map();
  for (const { showId, settings, vendorIds, ...show } of await findVendorsBySettings(db, among)) {
    if (!settings.on || !isOpenNow(show, now)) continue;
    for (const vendorId of vendorIds) vendors.set(vendorId, { showId, settings });
  }
  return vendors;
}

export interface AskAtShow extends Ask {
  showId: string;
  collectorId: string;
  /** The collector is selling at the show. */
  dealer: boolean;
  /** Only these few vendors' copies are needed. */
  among?: string[];
}

/** `price` is the one to show, and `qty` counts the copies that are not set aside for someone else. */
export type AutomaticCopy = ListedRow;

/** For each ask, by vendor, the copies that they would offer, best first. It stores nothing. */
export async function findAutomaticCopies(
  reader: Pick<Context, 'db' | 'catalog'>,
  vendors: AutomaticVendors,
  asks: AskAtShow[],
  now: IsoTime,
): Promise<Map<string, AutomaticCopy[]>[]> {
  if (vendors.size === 0) return asks.map(() => new Map());
  const matches = await matchListedRows(reader, { vendorIds: [...vendors.keys()] }, asks);
  const [claims, staff] = await Promise.all([
    Claims.read(reader.db, [...new Set(matches.flatMap((byVendor) => [...byVendor.keys()]))], now),
    findStaffPlaces(reader.db, [...new Set(asks.map(({ collectorId }) => collectorId))]),
  ]);

  function offerable({ showId, collectorId, dealer }: AskAtShow, vendorId: string, rows: ListedRow[]): AutomaticCopy[] {
    const vendor = vendors.get(vendorId);
    if (vendor?.showId !== showId || vendorId === collectorId) return [];
    if (staff.some((place) => place.userId === collectorId && place.vendorId === vendorId && place.showId === showId))
      return [];
    return rows.flatMap((row) => {
      const price = automaticPrice(vendor.settings, row, dealer);
      const qty = row.qty - claims.copiesSetAsideForOthers({ vendorId, itemId: row.id, showId, collectorId });
      return price === undefined || qty <= 0 ? [] : { ...row, price, qty };
    });
  }

  return asks.map((ask, at) => {
    const byVendor = new Map<string, AutomaticCopy[]>();
    for (const [vendorId, rows] of matches[at] ?? []) {
      const copies = offerable(ask, vendorId, rows);
      if (copies.length > 0) byVendor.set(vendorId, copies);
    }
    return byVendor;
  });
}

export const automaticTerms = (copy: AutomaticCopy, askedQty: number): Terms => ({
  ...copyOf(copy, askedQty),
  price: copy.price,
  listedAt: copy.listedAt,
  offeredById: null,
});

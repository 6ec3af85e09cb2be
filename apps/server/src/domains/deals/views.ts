import {
  ratingDeadline,
  sumOfPrices,
  totalPrice,
  type Deal,
  type DealLine,
  type IsoTime,
  type ShowRole,
} from '@card-show/core';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { asOffer, FORMER_VENDOR } from '../pings';
import { reputationOf } from '../xp';
import { findDeals, type FullDeal, type FullLine } from './queries/deals';

export const otherSide = (role: ShowRole): ShowRole => (role === 'vendor' ? 'collector' : 'vendor');

export const sideOf = ({ deal }: FullDeal, partyId: string): ShowRole =>
  partyId === deal.vendorId ? 'vendor' : 'collector';

/** One side's rating, and whether they can still give or change it. */
export function ratingGiven({ deal, show, ratingBy }: FullDeal, role: ShowRole, now: IsoTime): Deal['given'] {
  const until = ratingDeadline(show, ratingBy[role]?.ratedAt ?? null);
  return { stars: ratingBy[role]?.stars ?? null, until, open: now < until && !deal.takenBack };
}

const asLine = ({ sale, offer, location, ...line }: FullLine, role: ShowRole): DealLine => ({
  ...line,
  offer: asOffer(offer),
  ...(role === 'vendor' && location && { location }),
});

function asSale(lines: FullLine[]): Deal['sale'] {
  const sales = lines.flatMap(({ sale }) => sale ?? []);
  if (sales.length === 0) return null;
  return { stockLowered: sales.some(({ itemId }) => itemId), price: sumOfPrices(sales.map(({ price }) => price)) };
}

function asDeal(full: FullDeal, partyId: string, now: IsoTime): Deal {
  const { deal, booth } = full;
  const { endsAt, endedAt, ...show } = full.show;
  const role = sideOf(full, partyId);
  const partner = role === 'vendor' ? full.collector : { ...full.vendor, name: booth?.name ?? FORMER_VENDOR };
  const lines = full.lines.map((line) => asLine(line, role));
  const { price, offer, location, wantId, ...asked } = only(lines);
  const offers = lines.map(({ offer }) => offer);
  return {
    id: deal.id,
    pingId: deal.pingId,
    vendorId: deal.vendorId,
    collectorId: deal.collectorId,
    role,
    partner: { name: partner.name, reputation: reputationOf(partner.xp, partner.stars) },
    show,
    table: booth?.tables[0] ?? null,
    createdAt: deal.createdAt,
    lines,
    ...asked,
    price: sumOfPrices(lines.map(({ price, offer }) => totalPrice(price, offer.qty))),
    offer: {
      available: offers.some(({ ended }) => !ended),
      price: sumOfPrices(offers.map(({ price, qty }) => totalPrice(price, qty))),
    },
    takenBack: deal.takenBack,
    pingClosed: full.pingClosed,
    sale: role === 'vendor' ? asSale(full.lines) : null,
    given: ratingGiven(full, role, now),
    receivedStars: full.ratingBy[otherSide(role)]?.stars ?? null,
  };
}

/** In the order of `ids`, as `partyId` sees them, who must be a side of each. */
export async function readDeals(db: Db, ids: string[], partyId: string, now: IsoTime): Promise<Deal[]> {
  return (await findDeals(db, ids)).map((full) => asDeal(full, partyId, now));
}

export const readDeal = async (db: Db, id: string, partyId: string, now: IsoTime): Promise<Deal> =>
  only(await readDeals(db, [id], partyId, now));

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
import { staffIdOf } from '../shows';
import { trackRecordOf } from '../xp';
import { findDeals, type FullDeal, type FullLine } from './queries/deals';

export const otherSide = (role: ShowRole): ShowRole => (role === 'vendor' ? 'collector' : 'vendor');

export const sideOf = ({ deal }: FullDeal, partyId: string): ShowRole =>
  partyId === deal.vendorId ? 'vendor' : 'collector';

export const nameOf = ({ collector, booth }: FullDeal, role: ShowRole): string =>
  role === 'collector' ? collector.name : (booth?.name ?? FORMER_VENDOR);

export const starsBy = ({ ratingBy }: FullDeal, role: ShowRole): number | null => ratingBy[role]?.stars ?? null;

/** One side's rating, and whether they can still give or change it. */
export function ratingGiven(full: FullDeal, role: ShowRole, now: IsoTime): Deal['given'] {
  const until = ratingDeadline(full.show, full.ratingBy[role]?.ratedAt ?? null);
  return { stars: starsBy(full, role), until, open: now < until && !full.deal.takenBack && !full[role].removed };
}

/** That side has not rated, and still can. Taking the deal back changes nothing here, since Navigate opens it again. */
export const hidesStarsFrom = (full: FullDeal, role: ShowRole, now: IsoTime): boolean =>
  !starsBy(full, role) && !full[role].removed && now < ratingDeadline(full.show, null);

function ratingReceived(
  full: FullDeal,
  role: ShowRole,
  now: IsoTime,
): Pick<Deal, 'receivedStars' | 'receivedReasons' | 'receivedHidden'> {
  const { stars = null, reasons = [] } = full.ratingBy[otherSide(role)] ?? {};
  return stars && hidesStarsFrom(full, role, now)
    ? { receivedStars: null, receivedReasons: [], receivedHidden: true }
    : { receivedStars: stars, receivedReasons: reasons, receivedHidden: false };
}

const asLine = ({ sale, offer, location, ...line }: FullLine, role: ShowRole): DealLine => ({
  ...line,
  offer: asOffer(offer),
  ...(role === 'vendor' && location && { location }),
});

function asSale({ deal, lines }: FullDeal): Deal['sale'] {
  const sales = lines.flatMap(({ sale }) => sale ?? []);
  if (!sales[0]) return null;
  return {
    stockLowered: sales.some(({ itemId }) => itemId),
    price: sumOfPrices(sales.map(({ price }) => price)),
    ...staffIdOf(sales[0].soldById, deal.vendorId),
  };
}

function outcomeFor(full: FullDeal, role: ShowRole): Deal['outcome'] {
  const { deal } = full;
  const sale = asSale(full);
  if (sale) return { kind: 'sold', by: 'vendor', price: sale.price };
  const by = deal[`${role}Says`] ? role : otherSide(role);
  const kind = deal[`${by}Says`];
  return kind && !deal.takenBack ? { kind, by, price: by === 'collector' ? deal.collectorPaid : null } : null;
}

function asDeal(full: FullDeal, partyId: string, now: IsoTime): Deal {
  const { deal, booth } = full;
  const { endsAt, endedAt, ...show } = full.show;
  const role = sideOf(full, partyId);
  const partner = otherSide(role);
  const lines = full.lines.map((line) => asLine(line, role));
  const { price, offer, location, wantId, ...asked } = only(lines);
  const offers = lines.map(({ offer }) => offer);
  return {
    id: deal.id,
    pingId: deal.pingId,
    vendorId: deal.vendorId,
    collectorId: deal.collectorId,
    role,
    partner: { name: nameOf(full, partner), ...trackRecordOf(full[partner].rated) },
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
    sale: role === 'vendor' ? asSale(full) : null,
    outcome: outcomeFor(full, role),
    over: full.over,
    given: ratingGiven(full, role, now),
    givenReasons: full.ratingBy[role]?.reasons ?? [],
    ...ratingReceived(full, role, now),
  };
}

/** In the order of `ids`, as `partyId` sees them, who must be a side of each. */
export async function readDeals(db: Db, ids: string[], partyId: string, now: IsoTime): Promise<Deal[]> {
  return (await findDeals(db, ids)).map((full) => asDeal(full, partyId, now));
}

export const readDeal = async (db: Db, id: string, partyId: string, now: IsoTime): Promise<Deal> =>
  only(await readDeals(db, [id], partyId, now));

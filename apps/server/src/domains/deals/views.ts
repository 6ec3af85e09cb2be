import { ratingDeadline, type Deal, type IsoTime, type ShowRole } from '@card-show/core';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { FORMER_VENDOR } from '../pings';
import { reputationOf } from '../xp';
import { findDealOfPing, findDeals, type FullDeal } from './queries/deals';

export const otherSide = (role: ShowRole): ShowRole => (role === 'vendor' ? 'collector' : 'vendor');

export async function requireDeal(db: Db, pingId: string, vendorId: string): Promise<FullDeal> {
  const found = await findDealOfPing(db, pingId, vendorId);
  if (!found) throw new Refusal('NO_DEAL');
  return found;
}

export function asDeal(full: FullDeal, readerId: string, now: IsoTime): Deal {
  const { deal, want, offer, booth } = full;
  const { endsAt, endedAt, ...show } = full.show;
  const role = readerId === deal.vendorId ? 'vendor' : 'collector';
  const partner = role === 'vendor' ? full.collector : { ...full.vendor, name: booth?.name ?? FORMER_VENDOR };
  const { stars, ratedAt } = full.ratingBy[role];
  const until = ratingDeadline({ endsAt, endedAt }, ratedAt);
  return {
    ...want,
    pingId: deal.pingId,
    vendorId: deal.vendorId,
    role,
    partner: { name: partner.name, reputation: reputationOf(partner.xp, partner.stars) },
    show,
    table: booth?.tables[0] ?? null,
    createdAt: deal.createdAt,
    price: deal.price,
    offer: { available: offer.answer === 'have', price: offer.price },
    pingClosed: full.pingClosed,
    sale: role === 'vendor' && deal.soldAt ? { stockLowered: deal.soldRowId !== null } : null,
    given: { stars, until, open: now < until },
    receivedStars: full.ratingBy[otherSide(role)].stars,
  };
}

/** In the order of `ids`. The reader must be a side of each. */
export async function readDeals(db: Db, ids: string[], readerId: string, now: IsoTime): Promise<Deal[]> {
  return (await findDeals(db, ids)).map((full) => asDeal(full, readerId, now));
}

export const readDeal = async (db: Db, id: string, readerId: string, now: IsoTime): Promise<Deal> =>
  only(await readDeals(db, [id], readerId, now));

import type { Deal, DealListName, PageOf, ShowRole } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { asPage, pageStart } from '../../db/paging';
import { findPing } from '../pings';
import { requireAttendance, vendorIdAt } from '../shows';
import { findParty, requireOwnDeal } from './lock';
import { findAllListed, findClaimedDealIds, findOwnDealIds, type Listed, type PageAsked } from './queries/deals';
import { findRatedListed, findUnratedListed } from './queries/ratings';
import { ratableShows, readRater } from './standing';
import { otherSide, readDeal, readDeals } from './views';

/** Each list reads one page of ids, in order, from an index of its own. */
const LISTS: Record<DealListName, (ctx: Context, page: PageAsked) => Promise<Listed[]>> = {
  toRate: async (ctx, page) =>
    findUnratedListed(ctx.db, ratableShows(await readRater(ctx, page.userId), page.showId), page),
  given: ({ db }, page) => findRatedListed(db, 'raterId', page),
  received: ({ db }, page) => findRatedListed(db, 'ratedId', { ...page, role: otherSide(page.role) }),
  all: ({ db }, page) => findAllListed(db, page),
};

export async function listDeals(
  ctx: Context,
  seller: Seller,
  { role, list, before }: { role: ShowRole; list: DealListName; before?: number },
): Promise<PageOf<Deal>> {
  const { userId, showId } =
    role === 'vendor' ? { userId: seller.vendorId, showId: seller.staffAt } : { userId: seller.id };
  const listed = await LISTS[list](ctx, { userId, showId, role, before: pageStart(before) });
  const { items, next } = asPage(listed, ({ place }) => place);
  const ids = items.map(({ id }) => id);
  return { items: await readDeals(ctx.db, ids, userId, ctx.now()), next };
}

export async function readOwnDeal(ctx: Context, seller: Seller, dealId: string): Promise<Deal> {
  const partyId = await findParty(ctx.db, { dealId }, seller);
  await requireOwnDeal(ctx.db, { dealId }, partyId);
  return readDeal(ctx.db, dealId, partyId, ctx.now());
}

/** A vendor's own deal on a ping, or the latest of its collector's. */
export async function listDealsOfPing(ctx: Context, seller: Seller, pingId: string): Promise<Deal[]> {
  const ping = seller.staffAt && (await findPing(ctx.db, pingId));
  const partyId =
    ping && ![seller.id, seller.vendorId].includes(ping.collectorId) ? vendorIdAt(seller, ping.showId) : seller.id;
  return readDeals(ctx.db, await findOwnDealIds(ctx.db, pingId, partyId), partyId, ctx.now());
}

/** The deals that a vendor has yet to see through, oldest first. */
export async function listVisits(ctx: Context, { vendorId }: Seller, showId: string): Promise<Deal[]> {
  await requireAttendance(ctx.db, vendorId, showId, 'vendor');
  return readDeals(ctx.db, await findClaimedDealIds(ctx.db, vendorId, showId), vendorId, ctx.now());
}

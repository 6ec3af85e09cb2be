import type { Deal, DealListName, PageOf, ShowRole } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { asPage, pageStart } from '../../db/paging';
import { requireAttendance } from '../shows';
import { requireOwnDeal } from './lock';
import { findAllListed, findClaimedDealIds, findOwnDealIds, type Listed, type PageAsked } from './queries/deals';
import { findRatedListed, findUnratedListed } from './queries/ratings';
import { readRater } from './standing';
import { otherSide, readDeal, readDeals } from './views';

/** Each list reads one page of ids, in order, from an index of its own. */
const LISTS: Record<DealListName, (ctx: Context, page: PageAsked) => Promise<Listed[]>> = {
  toRate: async (ctx, page) => findUnratedListed(ctx.db, (await readRater(ctx, page.userId)).ratableShowIds, page),
  given: ({ db }, page) => findRatedListed(db, 'raterId', page),
  received: ({ db }, page) => findRatedListed(db, 'ratedId', { ...page, role: otherSide(page.role) }),
  all: ({ db }, page) => findAllListed(db, page),
};

export async function listDeals(
  ctx: Context,
  { id: userId }: Actor,
  { role, list, before }: { role: ShowRole; list: DealListName; before?: number },
): Promise<PageOf<Deal>> {
  const listed = await LISTS[list](ctx, { userId, role, before: pageStart(before) });
  const { items, next } = asPage(listed, ({ place }) => place);
  const ids = items.map(({ id }) => id);
  return { items: await readDeals(ctx.db, ids, userId, ctx.now()), next };
}

export async function readOwnDeal(ctx: Context, { id: userId }: Actor, dealId: string): Promise<Deal> {
  await requireOwnDeal(ctx.db, { dealId }, userId);
  return readDeal(ctx.db, dealId, userId, ctx.now());
}

/** A vendor's own deal on a ping, or the latest of its collector's. */
export const listDealsOfPing = async (ctx: Context, { id: userId }: Actor, pingId: string): Promise<Deal[]> =>
  readDeals(ctx.db, await findOwnDealIds(ctx.db, pingId, userId), userId, ctx.now());

/** The deals that a vendor has yet to see through, oldest first. */
export async function listVisits(ctx: Context, { id: vendorId }: Actor, showId: string): Promise<Deal[]> {
  await requireAttendance(ctx.db, vendorId, showId, 'vendor');
  return readDeals(ctx.db, await findClaimedDealIds(ctx.db, vendorId, showId), vendorId, ctx.now());
}

import type { ShowRole } from '@card-show/core';

import type { Seller } from '../../context/context';
import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { isOwnTable, vendorIdAt } from '../shows';
import { findDealRow, findDeals, type DealRef, type FullDeal } from './queries/deals';
import type { DealRow } from './schema';

/** Who a person is in a deal: its vendor, if they act for that vendor at its show, and otherwise themselves. */
export async function findParty(db: Db, ref: DealRef, seller: Seller): Promise<string> {
  const deal = seller.staffAt && (await findDealRow(db, ref));
  return deal && deal.vendorId === seller.vendorId && deal.collectorId !== seller.id
    ? vendorIdAt(seller, deal.showId)
    : seller.id;
}

/** For a deal that was opened before its collector joined that table's staff. */
export async function requireTwoSides(db: Db, { deal }: FullDeal): Promise<void> {
  if (await isOwnTable(db, deal.collectorId, deal)) throw new Refusal('SELF_DEAL');
}

/** For one of its people: the one on `side`, if that is given. Nobody else learns whether there is such a deal. */
export async function requireOwnDeal(db: Db, ref: DealRef, partyId: string, side?: ShowRole): Promise<DealRow> {
  const deal = await findDealRow(db, ref);
  const sides = side ? [side] : (['vendor', 'collector'] as const);
  if (!deal || !sides.some((role) => deal[`${role}Id`] === partyId)) throw new Refusal('NO_DEAL');
  return deal;
}

/** The same in full, with both of its people locked. */
export async function lockDeal(tx: Db, ref: DealRef, partyId: string, side?: ShowRole): Promise<FullDeal> {
  const deal = await requireOwnDeal(tx, ref, partyId, side);
  await lockPeople(tx, deal.vendorId, deal.collectorId);
  return only(await findDeals(tx, [deal.id]));
}

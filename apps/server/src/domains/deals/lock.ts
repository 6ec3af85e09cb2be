import type { ShowRole } from '@card-show/core';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { findDealRow, findDeals, type DealRef, type FullDeal } from './queries/deals';
import type { DealRow } from './schema';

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

import { OFFER_RULES } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { lockPeople } from '../auth';
import { freeCopy } from './offers/rules';
import { applyToOffers } from './offers/save';
import { findOffersClaimedBy } from './queries/claims';
import { deleteMute, haveSharedAShow, insertMute } from './queries/mutes';

/** Muting frees every copy that is set aside for that collector, and their "I got it" sets none aside from then on. */
export function setMuted(ctx: Context, { vendorId }: Seller, collectorId: string, muted: boolean): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    await lockPeople(tx, vendorId);
    events.changed('muted', vendorId);
    if (!muted) return deleteMute(tx, vendorId, collectorId);
    // The list shows names, so it takes nobody whom the vendor could not have seen.
    if (!(await haveSharedAShow(tx, vendorId, collectorId))) return;
    await insertMute(tx, vendorId, collectorId, OFFER_RULES.maxMuted);
    await applyToOffers(transaction, await findOffersClaimedBy(tx, [collectorId], { vendorId }), freeCopy);
  });
}

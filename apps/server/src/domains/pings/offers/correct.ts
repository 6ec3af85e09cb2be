import { isDeepStrictEqual } from 'node:util';

import { AUTO_ANSWER_OFF, automaticPrice } from '@card-show/core';

import type { Transaction } from '../../../context/context';
import { findItemsAtTable, type ListedRow } from '../../inventory';
import { answerOpenPings } from '../automatic/answer';
import { automaticTerms } from '../automatic/copies';
import { findOpenOffers, type OpenOffer } from '../queries/offers';
import type { OfferRow } from '../schema';
import { itemKey, readCopyFacts } from './copyFacts';
import { changeOffer, endOffer, followsStock } from './rules';
import { storeOffers } from './store';

function madeTrue(
  { offer, vendorAttends, settings, toDealer, toStaffOf }: OpenOffer,
  item: ListedRow | undefined,
): OfferRow {
  if (!vendorAttends) return endOffer(offer, 'vendorLeft');
  if (toStaffOf === offer.vendorId) return endOffer(offer, 'withdrawn');
  if (!offer.itemId) return offer;
  if (!item) return endOffer(offer, 'soldOut');
  if (!followsStock(offer)) return { ...offer, qty: Math.min(offer.qty, item.qty), location: item.location ?? null };
  const price = automaticPrice(settings ?? AUTO_ANSWER_OFF, item, toDealer);
  return price === undefined
    ? endOffer(offer, 'withdrawn')
    : changeOffer(offer, automaticTerms({ ...item, price }, offer.qty));
}

/**
 * An offer ends when its vendor leaves or its copy is gone, and shrinks when fewer are left. An automatic one follows its
 * price and the vendor's settings. Whatever may have changed these calls this before it commits, with the vendors locked.
 * With `itemIds`, it looks only at the offers of those stock items.
 */
export async function correctOffers(transaction: Transaction, vendorIds: string[], itemIds?: string[]): Promise<void> {
  const { tx, now } = transaction;
  const open = itemIds?.length === 0 ? [] : await findOpenOffers(tx, vendorIds, itemIds);
  if (open.length === 0) return;
  const offered = new Map(open.map(({ offer }) => [itemKey(offer), offer]));
  const keys = [...offered.values()].flatMap(({ vendorId, itemId }) => (itemId ? { vendorId, itemId } : []));
  const [atTable, addCopyFacts] = await Promise.all([findItemsAtTable(tx, keys), readCopyFacts(tx, vendorIds, now)]);
  const items = new Map(atTable.map((item) => [itemKey({ vendorId: item.vendorId, itemId: item.id }), item]));

  const changed = open.flatMap((before) => {
    const item = items.get(itemKey(before.offer));
    const offer = addCopyFacts(madeTrue(before, item), item?.qty);
    return isDeepStrictEqual(offer, before.offer) ? [] : offer;
  });
  await storeOffers(transaction, changed);
  // Another copy may take the place of one that has gone, or is set aside.
  if (changed.some((offer) => !offer.offeredById && (offer.ended || offer.spokenFor)))
    answerOpenPings(transaction, vendorIds);
}

import type { Transaction } from '../../../context/context';
import { findItemsAtTable } from '../../inventory';
import { findOpenOffers } from '../queries/offers';
import { endOffer } from './rules';
import { saveOffers } from './save';

/**
 * An offer ends when its vendor leaves or its copy is gone, and shrinks when fewer are left. Whatever may have
 * caused that calls this before it commits, with the vendors locked.
 */
export async function endUntrueOffers(transaction: Transaction, vendorIds: string[]): Promise<void> {
  const open = await findOpenOffers(transaction.tx, vendorIds);
  const offeredItems = open.flatMap(({ offer: { vendorId, itemId } }) => (itemId ? { vendorId, itemId } : []));
  const atTable = await findItemsAtTable(transaction.tx, offeredItems);

  const changed = open.flatMap(({ offer, vendorAttends }) => {
    if (!vendorAttends) return endOffer(offer, 'vendorLeft');
    if (!offer.itemId) return [];
    const item = atTable.find(({ id, vendorId }) => id === offer.itemId && vendorId === offer.vendorId);
    if (!item) return endOffer(offer, 'soldOut');
    return item.qty < offer.qty ? { ...offer, qty: item.qty } : [];
  });
  await saveOffers(transaction, changed);
}

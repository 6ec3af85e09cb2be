import type { Transaction } from '../../../context/context';
import { findItemsAtTable } from '../../inventory';
import { findOpenOffers } from '../queries/offers';
import { endOffer } from './rules';
import { saveOffers } from './save';

/**
 * An offer ends when its vendor leaves or its copy is gone. Whatever may have caused either calls this before it
 * commits, with the vendors locked.
 */
export async function endUntrueOffers(transaction: Transaction, vendorIds: string[]): Promise<void> {
  const open = await findOpenOffers(transaction.tx, vendorIds);
  const offeredItems = open.flatMap(({ offer: { vendorId, itemId } }) => (itemId ? { vendorId, itemId } : []));
  const atTable = await findItemsAtTable(transaction.tx, offeredItems);

  const ended = open.flatMap(({ offer, vendorAttends }) => {
    if (!vendorAttends) return endOffer(offer, 'vendorLeft');
    const isAtTable = atTable.some(({ id, vendorId }) => id === offer.itemId && vendorId === offer.vendorId);
    return offer.itemId && !isAtTable ? endOffer(offer, 'soldOut') : [];
  });
  await saveOffers(transaction, ended);
}

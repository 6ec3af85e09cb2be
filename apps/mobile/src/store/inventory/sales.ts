import { inventoryRoutes, toIso, type StockChange, type StockItem, type StockSale } from '@card-show/core';

import { i18n } from '../../lib/i18n';
import { notify } from '../alerts';
import { offlineCommand } from '../commandQueue';
import { selectClockAhead } from '../pings/clock';
import { selectVendorShowId } from '../pings/incomingSelectors';
import { callRoute } from '../server';
import { hasChangedTable, selectMe, selectStaffOf } from '../session/slice';
import type { AppThunk } from '../types';
import { stockChanged } from './slices';

/** A reply that comes after the person has left that table is not kept. */
const storeReply =
  (call: AppThunk<Promise<StockChange>>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const before = getState();
    const change = await dispatch(call);
    if (!hasChangedTable(getState(), before)) dispatch(stockChanged(change));
  };

export const sellToWalkUp = offlineCommand<StockSale & { itemId: string; showId: string | null }>({
  kind: 'sellToWalkUp',
  subjectOf: ({ itemId }) => itemId,
  send: ({ itemId, id, qty, price, showId, soldAt }) =>
    storeReply(callRoute(inventoryRoutes.sell, { params: { id: itemId }, body: { id, qty, price, showId, soldAt } })),
  refused: ({ id, copy }, { message }) =>
    notify({
      id: `sale:${id}`,
      kind: 'deals',
      title: i18n.t('inventory:sale.refused', { name: copy.name }),
      body: message,
    }),
});

export const undoWalkUpSale = offlineCommand<Pick<StockSale, 'id' | 'itemId'>>({
  kind: 'undoWalkUpSale',
  subjectOf: ({ id, itemId }) => itemId ?? id,
  send: ({ id }) => storeReply(callRoute(inventoryRoutes.undoSale, { params: { id } })),
  // Only a sale that was itself refused cannot be undone, and the vendor has been told of that.
  refused: () => () => undefined,
});

/** Sells now, with or without a connection. `id` is made once for each sale, so a second tap sells nothing more. */
export const sellItem =
  (item: StockItem, paid: Pick<StockSale, 'id' | 'qty' | 'price'>): AppThunk =>
  (dispatch, getState) => {
    const { name, set, number, variant, condition, grade } = item;
    const sale = {
      ...paid,
      itemId: item.id,
      copy: { name, set, number, variant, condition, grade },
      showId: selectVendorShowId(getState()) ?? null,
      soldAt: toIso(Date.now() + selectClockAhead(getState())),
      undone: false,
      staffId: selectStaffOf(getState()) && selectMe(getState())?.id,
    };
    dispatch(sellToWalkUp.queue(sale));
  };

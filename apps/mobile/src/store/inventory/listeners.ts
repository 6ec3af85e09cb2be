import { inventoryRoutes } from '@card-show/core';

import { toProblem } from '../../lib/problem';
import { makesStale, synced } from '../actions';
import { selectVendorShowId } from '../pings/incomingSelectors';
import { callRoute } from '../server';
import { selectMe } from '../session/slice';
import type { AppThunk, Listen, RootState } from '../types';
import { inventoryFailed, inventoryFetched } from './slices';
import { inventoryWanted } from './thunks';

const isVendor = (state: RootState): boolean => !!selectVendorShowId(state);

const fetchInventory = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const owner = selectMe(getState())?.id;
  const isSameAccount = (): boolean => selectMe(getState())?.id === owner;
  if (!owner) return;
  dispatch(inventoryFailed(undefined));
  try {
    const { inventory } = await dispatch(callRoute(inventoryRoutes.current, {}));
    const isHeld = !inventory || inventory.id === getState().stockRows.importId;
    const fetched = isHeld
      ? undefined
      : await dispatch(callRoute(inventoryRoutes.rows, { params: { id: inventory.id } }));
    if (isSameAccount()) dispatch(inventoryFetched({ inventory, rows: fetched?.rows }));
  } catch (thrown) {
    if (isSameAccount()) dispatch(inventoryFailed(toProblem(thrown)));
  }
};

/** Keeps the device's copy fresh whether or not its tab is open, since it is needed most when the signal has gone. */
export function listenForInventory(listen: Listen): void {
  let running = false;
  let again = false;

  listen({
    predicate: (action, now, before) =>
      inventoryWanted.match(action) ||
      makesStale(action, 'inventory') ||
      (synced.match(action) && (isVendor(now) || now.inventory.current !== undefined || !!now.inventory.problem)) ||
      (isVendor(now) && !isVendor(before)),
    // One fetch at a time, so that the rows are downloaded once and an older reply never lands last.
    async effect(_action, { dispatch }) {
      again = true;
      if (running) return;
      running = true;
      while (again) {
        again = false;
        await dispatch(fetchInventory());
      }
      running = false;
    },
  });
}

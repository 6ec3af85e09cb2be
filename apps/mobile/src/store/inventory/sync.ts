import { inventoryRoutes } from '@card-show/core';

import { saysChanged } from '../changes';
import { selectVendorShowId } from '../pings/incomingSelectors';
import { startSyncLoop, type SyncRun } from '../syncLoop';
import type { Listen } from '../types';
import { inventoryFailed, inventoryFetched, inventoryWanted } from './slices';

async function refetchInventory({ dispatch, getState, call }: SyncRun): Promise<void> {
  const { wanted, current } = getState().inventory;
  if (!wanted && current === undefined && !selectVendorShowId(getState())) return;
  const { inventory } = await call(inventoryRoutes.current, {});
  const isHeld = !inventory || inventory.id === getState().stockRows.importId;
  const fetched = isHeld ? undefined : await call(inventoryRoutes.rows, { params: { id: inventory.id } });
  dispatch(inventoryFetched({ inventory, rows: fetched?.rows }));
}

/** Keeps the device's copy fresh whether or not its tab is open, since it is needed most when the signal has gone. */
export function listenForInventory(listen: Listen): void {
  startSyncLoop(listen, {
    isDue: (action) => inventoryWanted.match(action) || saysChanged(action, 'inventory'),
    selectScope: selectVendorShowId,
    run: refetchInventory,
    failed: inventoryFailed,
  });
}

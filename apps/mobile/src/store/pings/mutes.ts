import { offerRoutes } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { saysChanged } from '../changes';
import { startSyncLoop, type SyncRun } from '../syncLoop';
import type { Listen } from '../types';
import { selectVendorShowId } from './incomingSelectors';
import { collectorMuted, collectorUnmuted, mutesFetched, selectPingPreferences, untoldMutes } from './preferences';

/** A mute takes effect on this device at once. The server, which frees that buyer's copies, is told when it can be. */
async function shareMutes({ dispatch, getState, call }: SyncRun): Promise<void> {
  if (!selectVendorShowId(getState())) return;
  const preferences = selectPingPreferences(getState());
  for (const { id, muted } of untoldMutes(preferences))
    await call(offerRoutes.setMuted, { params: { id }, body: { muted } });
  const { muted } = await call(offerRoutes.muted, {});
  dispatch(mutesFetched({ muted, told: preferences.muted.map(({ id }) => id) }));
}

export function listenForMutes(listen: Listen): void {
  startSyncLoop(listen, {
    isDue: (action) => saysChanged(action, 'muted') || isAnyOf(collectorMuted, collectorUnmuted)(action),
    selectScope: selectVendorShowId,
    run: shareMutes,
  });
}

import { pingRoutes, type CachedKind, type IncomingPing, type SentPing, type ShowRole } from '@card-show/core';
import type { UnknownAction } from '@reduxjs/toolkit';

import { saysChanged } from '../changes';
import { selectOnline } from '../connection';
import { selectShowId } from '../session/slice';
import { startSyncLoop, type SyncRun } from '../syncLoop';
import type { Listen } from '../types';
import { incomingFetched, refetchAsked, sendAcknowledged, sentFetched, type Snapshot } from './actions';
import { alertUnsent } from './collectorAlerts';
import { incomingFetchFailed, incomingFetchStarted, vendorLeft } from './incoming';
import { selectVendorShowId } from './incomingSelectors';
import { sentFetchFailed } from './sent';
import { selectCurrency, selectPingShowId } from './sentSelectors';
import { sendInDoubt, sendRuledOut } from './unconfirmed';

async function fetchPings<Ping>({ call }: SyncRun, showId: string, role: ShowRole): Promise<Snapshot<Ping>> {
  const { now, pings } = await call(pingRoutes.list, { params: { id: showId }, query: { role } });
  return { showId, now, pings: pings as Ping[], receivedAt: Date.now() };
}

async function refetchSent(run: SyncRun): Promise<void> {
  const { dispatch, getState } = run;
  const showId = selectPingShowId(getState());
  if (!showId) return;
  const snapshot = await fetchPings<SentPing>(run, showId, 'collector');
  dispatch(sentFetched({ ...snapshot, currency: selectCurrency(getState()) }));
}

async function refetchIncoming(run: SyncRun): Promise<void> {
  const { dispatch, getState } = run;
  const showId = selectVendorShowId(getState());
  if (!showId) return void dispatch(vendorLeft());
  dispatch(incomingFetchStarted());
  dispatch(incomingFetched(await fetchPings<IncomingPing>(run, showId, 'vendor')));
}

/** Asks what became of each send in doubt. None is sent again from here, so a stale ping cannot go out minutes later. */
async function settleSends({ dispatch, getState, call }: SyncRun): Promise<void> {
  if (!selectOnline(getState())) return;
  for (const unconfirmed of getState().unconfirmed.pings.filter(({ status }) => status === 'checking')) {
    const { ping } = await call(pingRoutes.settle, { params: { id: unconfirmed.id } });
    dispatch(ping ? sendAcknowledged(ping) : sendRuledOut(unconfirmed.id));
    if (!ping) dispatch(alertUnsent(unconfirmed));
  }
}

const dueOn =
  (...kinds: CachedKind[]) =>
  (action: UnknownAction): boolean =>
    saysChanged(action, ...kinds) || refetchAsked.match(action);

export function listenForPingSync(listen: Listen): void {
  startSyncLoop(listen, {
    isDue: dueOn('sentPings', 'answeringVendors'),
    selectScope: selectShowId,
    run: refetchSent,
    failed: sentFetchFailed,
  });
  startSyncLoop(listen, {
    isDue: dueOn('incomingPings', 'inventory', 'attendance', 'team'),
    selectScope: selectVendorShowId,
    run: refetchIncoming,
    failed: incomingFetchFailed,
  });
  startSyncLoop(listen, { isDue: sendInDoubt.match, run: settleSends });
}

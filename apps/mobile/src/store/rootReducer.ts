import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { signedOut, tableChanged } from './actions';
import { alertsSlice } from './alerts';
import { api, apiReducer } from './api';
import { arrivalsSlice } from './arrivals';
import { autoAnswerSlice } from './autoAnswer/slice';
import { commandQueueSlice } from './commandQueue';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { inboxSlice } from './inbox/slice';
import { inventorySlice, stockRowsSlice } from './inventory/slices';
import { keptPlanSlice } from './keptPlan';
import { messageDraftsSlice } from './messageDrafts';
import { offlineCopiesSlice } from './offlineCopies';
import { withPersistence } from './persistence';
import { serverClockSlice } from './pings/clock';
import { draftsSlice } from './pings/drafts';
import { incomingSlice } from './pings/incoming';
import { pingPreferencesSlice } from './pings/preferences';
import { searchNoticesSlice } from './pings/searchNotices';
import { sentSlice } from './pings/sent';
import { unconfirmedPingsSlice } from './pings/unconfirmed';
import { searchHistorySlice } from './searchHistory';
import { hasChangedTable, sessionSlice } from './session/slice';
import { walkSlice } from './walk/slice';

const reducers = {
  alerts: alertsSlice.reducer,
  api: apiReducer,
  arrivals: arrivalsSlice.reducer,
  autoAnswer: autoAnswerSlice.reducer,
  connection: connectionSlice.reducer,
  device: deviceSlice.reducer,
  inbox: inboxSlice.reducer,
  inventory: inventorySlice.reducer,
  drafts: draftsSlice.reducer,
  incoming: incomingSlice.reducer,
  keptPlan: keptPlanSlice.reducer,
  messageDrafts: messageDraftsSlice.reducer,
  offlineCopies: offlineCopiesSlice.reducer,
  pingPreferences: pingPreferencesSlice.reducer,
  searchHistory: searchHistorySlice.reducer,
  searchNotices: searchNoticesSlice.reducer,
  sent: sentSlice.reducer,
  serverClock: serverClockSlice.reducer,
  session: sessionSlice.reducer,
  stockRows: stockRowsSlice.reducer,
  /** What this device has begun and the server has yet to confirm. */
  unconfirmed: combineReducers({ pings: unconfirmedPingsSlice.reducer, commands: commandQueueSlice.reducer }),
  walk: walkSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** The slices that hold a vendor's stock, or what was matched against it. */
const TABLE_SLICES: string[] = [
  'autoAnswer',
  'drafts',
  'incoming',
  'inventory',
  'searchNotices',
  'stockRows',
] satisfies (keyof RootState)[];

const withWiping =
  (key: string, reducer: Reducer): Reducer =>
  (state, action) => {
    const isWiped = signedOut.match(action) || (tableChanged.match(action) && TABLE_SLICES.includes(key));
    return reducer(isWiped ? undefined : state, action);
  };

export function createRootReducer(storage: Services['storage']): Reducer<RootState> {
  const entries = Object.entries<Reducer>(reducers).map(([key, reducer]) => {
    // The query cache has a reset of its own, which also stops its requests.
    const wiped = key === api.reducerPath ? reducer : withWiping(key, reducer);
    return [key, withPersistence(key as keyof RootState, wiped, storage)];
  });
  const combined = combineReducers(Object.fromEntries(entries) as typeof reducers);
  // In the same step, so that nothing ever sees one vendor's stock under another's name.
  return (before, action) => {
    const now = combined(before, action);
    return before?.session && hasChangedTable(now, before) ? combined(now, tableChanged()) : now;
  };
}

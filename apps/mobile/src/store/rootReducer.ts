import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';

import type { Services } from '../services/types';
import { signedOut } from './actions';
import { alertsSlice } from './alerts';
import { api } from './api';
import { arrivalsSlice } from './arrivals';
import { deviceSlice } from './device';
import { inboxSlice } from './inbox/slice';
import { inventorySlice, stockRowsSlice } from './inventory/slices';
import { keptPlanSlice } from './keptPlan';
import { linkSlice } from './link';
import { messageDraftsSlice } from './messageDrafts';
import { offlineCopiesSlice, startFromCopy } from './offlineCopies';
import { serverClockSlice } from './pings/clock';
import { draftsSlice } from './pings/drafts';
import { incomingSlice } from './pings/incoming';
import { outboxSlice } from './pings/outbox';
import { pingPreferencesSlice } from './pings/preferences';
import { searchNoticesSlice } from './pings/searchNotices';
import { sentSlice } from './pings/sent';
import { searchHistorySlice } from './searchHistory';
import { sessionSlice } from './session/slice';

const reducers = {
  alerts: alertsSlice.reducer,
  api: api.reducer,
  arrivals: arrivalsSlice.reducer,
  device: deviceSlice.reducer,
  inbox: inboxSlice.reducer,
  inventory: inventorySlice.reducer,
  drafts: draftsSlice.reducer,
  incoming: incomingSlice.reducer,
  keptPlan: keptPlanSlice.reducer,
  link: linkSlice.reducer,
  messageDrafts: messageDraftsSlice.reducer,
  offlineCopies: offlineCopiesSlice.reducer,
  outbox: outboxSlice.reducer,
  pingPreferences: pingPreferencesSlice.reducer,
  searchHistory: searchHistorySlice.reducer,
  searchNotices: searchNoticesSlice.reducer,
  sent: sentSlice.reducer,
  serverClock: serverClockSlice.reducer,
  session: sessionSlice.reducer,
  stockRows: stockRowsSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

interface Keeping {
  /** `large` for what can outgrow a megabyte. */
  in: 'small' | 'large';
  /** Fields that start afresh with each launch. */
  except?: string[];
}

/** The slices that survive a restart. */
const kept: { [Name in keyof RootState]?: Keeping } = {
  alerts: { in: 'small' },
  arrivals: { in: 'small' },
  inbox: { in: 'large', except: ['problem'] },
  inventory: { in: 'small', except: ['problem', 'importing'] },
  incoming: { in: 'large', except: ['fetch', 'arrivedIn', 'earlyAnswers', 'ended', 'watched', 'failure'] },
  keptPlan: { in: 'large' },
  offlineCopies: { in: 'large' },
  outbox: { in: 'small' },
  pingPreferences: { in: 'small' },
  searchHistory: { in: 'small' },
  searchNotices: { in: 'small' },
  sent: { in: 'large', except: ['overtaken', 'failure'] },
  serverClock: { in: 'small' },
  session: { in: 'small', except: ['status'] },
  stockRows: { in: 'large' },
};

/** Raise this when a kept slice changes shape. What an older version stored is dropped, and fetched again. */
const STORED_VERSION = 1;

const dropOtherVersions = async (stored: PersistedState): Promise<PersistedState> =>
  stored?._persist.version === STORED_VERSION ? stored : undefined;

const wipedOnSignOut =
  (reducer: Reducer): Reducer =>
  (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);

export function createRootReducer(storage: Services['storage']): Reducer<RootState> {
  const entries = Object.entries<Reducer>(reducers).map(([key, reducer]) => {
    const keeping = kept[key as keyof RootState];
    // The query cache has a reset of its own, which also stops its requests.
    const wiped = key === api.reducerPath ? reducer : wipedOnSignOut(reducer);
    if (!keeping) return [key, wiped];
    const config = { key, version: STORED_VERSION, migrate: dropOtherVersions, timeout: 0 };
    return [key, persistReducer({ ...config, storage: storage[keeping.in], blacklist: keeping.except }, wiped)];
  });
  const combined = combineReducers(Object.fromEntries(entries) as typeof reducers);
  return (state, action) => startFromCopy(combined(state, action), action);
}

import { toIso, type IsoTime } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertKind, PushPayload } from '../services/push/pushService';
import { tableChanged } from './actions';
import { selectMe } from './session/slice';
import type { AppThunk } from './types';

const MAX_ALERTS = 100;

/** Alerts that lead here name the table's stock, prices and buyers. */
const TABLE_SCREENS: (string | undefined)[] = ['Vendor', 'PullList'];

export interface Alert extends PushPayload {
  at: IsoTime;
  read: boolean;
}

interface Alerts {
  /** Newest first. */
  items: Alert[];
  /** Kinds that still reach the inbox, but don't interrupt. */
  silenced: AlertKind[];
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { items: [], silenced: [] } as Alerts,
  reducers: {
    alertReceived: {
      prepare: (payload: PushPayload) => ({ payload: { ...payload, at: toIso(Date.now()), read: false } }),
      reducer(state, { payload }: PayloadAction<Alert>) {
        if (payload.inbox === false) return;
        state.items = [payload, ...state.items.filter(({ id }) => id !== payload.id)].slice(0, MAX_ALERTS);
      },
    },
    /** Marks those that fit every given field, so `{}` marks all. */
    alertsRead(state, { payload: { id, kind } }: PayloadAction<{ id?: string; kind?: AlertKind }>) {
      for (const alert of state.items) {
        if ((id ?? alert.id) === alert.id && (kind ?? alert.kind) === alert.kind) alert.read = true;
      }
    },
    alertKindToggled(state, { payload: { kind, on } }: PayloadAction<{ kind: AlertKind; on: boolean }>) {
      state.silenced = state.silenced.filter((other) => other !== kind).concat(on ? [] : kind);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tableChanged, (state) => {
      state.items = state.items.filter(({ destination }) => !TABLE_SCREENS.includes(destination?.screen));
    }),
  selectors: {
    selectAlerts: ({ items }) => items,
    selectUnreadAlertCount: ({ items }) => items.filter(({ read }) => !read).length,
    selectSilencedKinds: ({ silenced }) => silenced,
    selectInterrupts: ({ silenced }, { kind, quiet }: PushPayload) => !quiet && !silenced.includes(kind),
  },
});

export const { alertReceived, alertsRead, alertKindToggled } = alertsSlice.actions;
export const { selectAlerts, selectUnreadAlertCount, selectSilencedKinds, selectInterrupts } = alertsSlice.selectors;

/** Alerts the person who is signed in, through the PushService. */
export const notify =
  (payload: PushPayload): AppThunk =>
  (_dispatch, getState, { push }) => {
    const me = selectMe(getState());
    if (me) push.send([me.id], payload);
  };

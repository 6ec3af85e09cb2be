import { SECOND, type Fix } from '@card-show/core';
import { addListener, createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Permission } from '../services/permission';
import { backgrounded, foregrounded, signedIn } from './actions';
import type { AppThunk, Listen } from './types';

export const LOCATION_DEADLINE_MS = 20 * SECOND;

/** `unavailable` is a time-out, or a device that could not tell. */
export type LocateResult = { status: 'found'; position: Fix } | { status: 'denied' | 'unasked' | 'unavailable' };

interface Permissions {
  /** Each is null until the system has been asked what it is. */
  location: Permission | null;
  notifications: Permission | null;
}

interface Device {
  /** False in the background, where Android runs no timers. */
  inFront: boolean;
  permissions: Permissions;
  explainingLocation: boolean;
  locating: boolean;
  /** The latest outcome. It is held in memory only. */
  located: LocateResult | null;
}

const initialState: Device = {
  inFront: true,
  permissions: { location: null, notifications: null },
  explainingLocation: false,
  locating: false,
  located: null,
};

/** True to go on to the system's question. */
export const explanationAnswered = createAction<boolean>('device/explanationAnswered');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    permissionsChecked(state, { payload }: PayloadAction<Partial<Permissions>>) {
      Object.assign(state.permissions, payload);
    },
    locationExplained(state) {
      state.explainingLocation = true;
    },
    locateStarted(state) {
      state.locating = true;
    },
    locateEnded(state, { payload }: PayloadAction<LocateResult>) {
      state.locating = false;
      state.located = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(explanationAnswered, (state) => {
        state.explainingLocation = false;
      })
      .addMatcher(isAnyOf(foregrounded, backgrounded), (state, action) => {
        state.inFront = foregrounded.match(action);
      }),
  selectors: { selectDevice: (device) => device },
});

const { permissionsChecked, locationExplained, locateStarted } = deviceSlice.actions;
export const { locateEnded } = deviceSlice.actions;
export const { selectDevice } = deviceSlice.selectors;

/** Says what location is for, and resolves with whether the person wants to go on. */
const explainLocation = (): AppThunk<Promise<boolean>> => (dispatch) =>
  new Promise((resolve) => {
    dispatch(
      addListener({
        actionCreator: explanationAnswered,
        effect({ payload }, { unsubscribe }) {
          unsubscribe();
          resolve(payload);
        },
      }),
    );
    dispatch(locationExplained());
  });

function withinDeadline(fix: Promise<Fix>): Promise<LocateResult> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ status: 'unavailable' });
    const timer = setTimeout(giveUp, LOCATION_DEADLINE_MS);
    void fix.then((position) => resolve({ status: 'found', position }), giveUp).finally(() => clearTimeout(timer));
  });
}

export interface LocateOptions {
  /** Someone who was never asked gets our explanation, then the system's question. */
  ask: boolean;
  /** Someone who allowed only an approximate location is asked for the precise one. */
  precise?: boolean;
}

/** One position, within the deadline. */
export const locate =
  ({ ask, precise }: LocateOptions): AppThunk<Promise<LocateResult>> =>
  async (dispatch, _getState, { locator }) => {
    let permission = await locator.permission();
    if (permission === 'unasked' && ask && (await dispatch(explainLocation()))) permission = await locator.ask();
    if (permission === 'granted' && precise) await locator.askForPrecise?.();
    dispatch(permissionsChecked({ location: permission }));
    dispatch(locateStarted());
    const status = permission === 'unasked' ? 'unasked' : 'denied';
    const result: LocateResult =
      permission === 'granted' ? await withinDeadline(locator.position({ ask })) : { status };
    dispatch(locateEnded(result));
    return result;
  };

export const askForNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { push }) => {
    dispatch(permissionsChecked({ notifications: await push.register() }));
  };

/** Permissions change in the system's settings, while the app is in the background. */
export function listenForPermissions(listen: Listen): void {
  listen({
    matcher: isAnyOf(signedIn, foregrounded),
    async effect(_action, { dispatch, extra: { locator, notifier } }) {
      const [location, notifications] = await Promise.all([locator.permission(), notifier.permission()]);
      dispatch(permissionsChecked({ location, notifications }));
    },
  });
}

import type { IsoTime } from '@card-show/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { incomingFetched, sentFetched } from './actions';

interface ServerClock {
  /** How far the server's clock is ahead of this device's. The reply's travel makes it err low, so nothing expires early. */
  aheadMs: number;
  /** A time that the server's clock has passed. Pings that expire by then count as expired, even offline. */
  passed: IsoTime | null;
}

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { aheadMs: 0, passed: null } as ServerClock,
  reducers: {
    timePassed(state, { payload }: PayloadAction<IsoTime>) {
      state.passed = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sentFetched, incomingFetched), (_state, { payload: { now, receivedAt } }) => ({
      aheadMs: Date.parse(now) - receivedAt,
      passed: now,
    })),
  selectors: { selectClockAhead: ({ aheadMs }) => aheadMs, selectTimePassed: ({ passed }) => passed },
});

export const { timePassed } = serverClockSlice.actions;
export const { selectClockAhead, selectTimePassed } = serverClockSlice.selectors;

export const isDue = ({ expiresAt }: { expiresAt: IsoTime }, passed: IsoTime | null): boolean =>
  passed !== null && expiresAt <= passed;

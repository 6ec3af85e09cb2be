import type { Attendance, Me } from '@card-show/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { serverEvent, signedIn, signedOut } from '../actions';
import { accountsApi } from '../endpoints/accounts';

interface Session {
  /** `unreadable`: the keychain failed, so whether there is a session is unknown. */
  status: 'restoring' | 'unreadable' | 'signedOut' | 'signedIn';
  /** The last that the server said, kept so that the app opens offline. */
  me: Me | null;
}

function endAttendance({ me }: Session, { payload }: PayloadAction<{ showId: string }>): void {
  if (me?.attendance?.show.id === payload.showId) me.attendance = null;
}

const { me, updateProfile, changeAlertWords } = accountsApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', me: null } as Session,
  reducers: {
    leaveAcknowledged: endAttendance,
    tokenUnreadable(state) {
      state.status = 'unreadable';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => {
        state.status = 'signedIn';
      })
      .addCase(signedOut, () => ({ status: 'signedOut' as const, me: null }))
      .addCase(serverEvent('show:ended'), endAttendance)
      .addMatcher(
        isAnyOf(me.matchFulfilled, updateProfile.matchFulfilled, changeAlertWords.matchFulfilled),
        (state, { payload }) => {
          // Every screen reads this, so an unchanged reply must not render them all again.
          if (state.status === 'signedIn' && JSON.stringify(state.me) !== JSON.stringify(payload)) state.me = payload;
        },
      ),
});

type State = { session: Session };

export const selectSessionStatus = ({ session }: State): Session['status'] => session.status;
export const selectMe = ({ session }: State): Me | null => session.me;
export const selectAttendance = ({ session }: State): Attendance | null => session.me?.attendance ?? null;
export const selectShowId = (state: State): string | undefined => selectAttendance(state)?.show.id;

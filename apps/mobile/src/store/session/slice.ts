import type { Attendance, Me, Team } from '@card-show/core';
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
export const selectTeam = (state: State): Team | undefined => selectAttendance(state)?.team;

/** The vendor at whose table the person is working as staff. */
export function selectStaffOf(state: State): string | undefined {
  const vendorId = selectTeam(state)?.vendor.id;
  return vendorId === selectMe(state)?.id ? undefined : vendorId;
}

/** Signing in, signing out and reading the stored session are no such change. */
export const hasChangedTable = (now: State, before: State): boolean =>
  selectStaffOf(now) !== selectStaffOf(before) && !!selectMe(now) && !!selectMe(before);

/** Who at the table gave an answer or made a sale, unless it was the reader. With no `staffId`, that is the vendor. */
export function selectColleagueName(state: State, deed: { staffId?: string } | null | undefined): string | undefined {
  const team = selectTeam(state);
  if (!team || !deed) return undefined;
  const person = deed.staffId
    ? [...team.staff, ...team.formerStaff].find(({ id }) => id === deed.staffId)
    : team.vendor;
  return person?.id === selectMe(state)?.id ? undefined : person?.displayName;
}

import type { AutoAnswerState } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface State {
  /** Null until fetched. */
  settings: AutoAnswerState | null;
  /** An import has just finished, so the switch is on offer. */
  offered: boolean;
  /** The show at which the vendor last confirmed which lists are on. */
  listsCheckedAt: string | null;
}

export const autoAnswerSlice = createSlice({
  name: 'autoAnswer',
  initialState: { settings: null, offered: false, listsCheckedAt: null } as State,
  reducers: {
    autoAnswerFetched(state, { payload }: PayloadAction<AutoAnswerState>) {
      state.settings = payload;
    },
    switchOffered(state, { payload }: PayloadAction<boolean>) {
      state.offered = payload && !state.settings?.on;
    },
    listsChecked(state, { payload: showId }: PayloadAction<string>) {
      state.listsCheckedAt = showId;
    },
  },
  selectors: { selectAutoAnswer: ({ settings }) => settings },
});

export const { autoAnswerFetched, switchOffered, listsChecked } = autoAnswerSlice.actions;
export const { selectAutoAnswer } = autoAnswerSlice.selectors;

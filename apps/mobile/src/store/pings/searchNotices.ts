import type { ServerEvents } from '@card-show/core';
import { createSlice } from '@reduxjs/toolkit';

import { serverEvent, showLeft } from '../actions';

export type SearchNotice = ServerEvents['search:notice'];

const MAX_NOTICES = 50;

/** The stocked cards that collectors have looked at, latest first. */
export const searchNoticesSlice = createSlice({
  name: 'searchNotices',
  initialState: { notices: [] as SearchNotice[] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(serverEvent('search:notice'), (state, { payload }) => {
        const others = state.notices.filter(({ card }) => card.id !== payload.card.id);
        state.notices = [payload, ...others].slice(0, MAX_NOTICES);
      })
      .addCase(showLeft, () => ({ notices: [] })),
  selectors: { selectSearchNotices: ({ notices }) => notices },
});

export const { selectSearchNotices } = searchNoticesSlice.selectors;

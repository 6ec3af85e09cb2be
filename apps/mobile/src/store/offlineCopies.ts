import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { tableChanged } from './actions';

const MAX_COPIES = 24;

interface OfflineCopy {
  cacheKey: string;
  data: unknown;
  ofTable?: true;
}

/** The last reply of each `offline` query, newest first. The query cache cannot serve: it drops what goes stale unwatched. */
export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: { replies: [] as OfflineCopy[] },
  reducers: {
    replyCopied(state, { payload }: PayloadAction<OfflineCopy>) {
      const others = state.replies.filter(({ cacheKey }) => cacheKey !== payload.cacheKey);
      state.replies = [payload, ...others].slice(0, MAX_COPIES);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tableChanged, (state) => {
      state.replies = state.replies.filter(({ ofTable }) => !ofTable);
    }),
  selectors: {
    selectOfflineCopy: ({ replies }, key: string) => replies.find(({ cacheKey }) => cacheKey === key)?.data,
  },
});

export const { replyCopied } = offlineCopiesSlice.actions;
export const { selectOfflineCopy } = offlineCopiesSlice.selectors;

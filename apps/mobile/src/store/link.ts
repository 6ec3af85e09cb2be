import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `connecting` is the first attempt, which is too early to call a fault. */
export type LinkStatus = 'connecting' | 'online' | 'reconnecting';

export const linkSlice = createSlice({
  name: 'link',
  initialState: { status: 'connecting' as LinkStatus },
  reducers: {
    linkChanged(state, { payload }: PayloadAction<LinkStatus>) {
      state.status = payload;
    },
  },
  selectors: {
    selectOnline: ({ status }) => status === 'online',
    selectReconnecting: ({ status }) => status === 'reconnecting',
  },
});

export const { linkChanged } = linkSlice.actions;
export const { selectOnline, selectReconnecting } = linkSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `connecting` is the first attempt, which is too early to call a fault. */
export type ConnectionStatus = 'connecting' | 'online' | 'reconnecting';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'connecting' as ConnectionStatus },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.status = payload;
    },
  },
  selectors: {
    selectOnline: ({ status }) => status === 'online',
    selectReconnecting: ({ status }) => status === 'reconnecting',
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOnline, selectReconnecting } = connectionSlice.selectors;

import { createNextState, createSlice, type UnknownAction } from '@reduxjs/toolkit';

import type { api, ReadOptions } from './api';

const MAX_COPIES = 24;

interface OfflineCopies {
  /** Newest first. */
  replies: { cacheKey: string; data: unknown }[];
}

interface QueryAction extends UnknownAction {
  payload: unknown;
  meta: { arg: { queryCacheKey: string }; baseQueryMeta?: ReadOptions };
}

const isQuery =
  (stage: 'pending' | 'fulfilled') =>
  (action: UnknownAction): action is QueryAction =>
    action.type === `api/executeQuery/${stage}`;

/** The last reply of each `offline` query. The query cache cannot serve: it drops what goes stale while unwatched. */
export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: { replies: [] } as OfflineCopies,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isQuery('fulfilled'), (state, { payload, meta }) => {
      if (!meta.baseQueryMeta?.offline) return;
      const cacheKey = meta.arg.queryCacheKey;
      const others = state.replies.filter((copy) => copy.cacheKey !== cacheKey);
      state.replies = [{ cacheKey, data: payload }, ...others].slice(0, MAX_COPIES);
    }),
});

/** Gives a query that starts with nothing its offline copy, to show while it fetches or if it fails. */
export function startFromCopy<S extends { api: ReturnType<typeof api.reducer>; offlineCopies: OfflineCopies }>(
  state: S,
  action: UnknownAction,
): S {
  if (!isQuery('pending')(action)) return state;
  const cacheKey = action.meta.arg.queryCacheKey;
  const copy = state.offlineCopies.replies.find((kept) => kept.cacheKey === cacheKey);
  if (!copy) return state;
  const cache = createNextState(state.api, ({ queries }) => {
    const entry = queries[cacheKey];
    if (entry) entry.data ??= copy.data;
  });
  return { ...state, api: cache };
}

import {
  everythingChanged,
  MINUTE,
  SECOND,
  showKinds,
  tableKinds,
  type CachedKind,
  type Change,
} from '@card-show/core';
import { createAction, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import { isFinal, toProblem } from '../lib/problem';
import { serverEvent, synced } from './actions';
import { api, tagsOf, type Tag } from './api';
import { selectOnline } from './connection';
import { hasChangedTable } from './session/slice';
import type { AppDispatch, Listen, RootState } from './types';

/**
 * Kinds that many people keep and few are looking at. A change to one is fetched once a screen that calls `useInView`
 * for it is open, or after this long.
 */
const UNSEEN_WAIT_MS = {
  answeringVendors: Infinity,
  dealPartners: Infinity,
  // Its copy is for when the signal has gone.
  map: 10 * MINUTE,
  presence: Infinity,
  raffleEntries: Infinity,
  raffles: Infinity,
  showList: Infinity,
  showStock: Infinity,
  sponsors: Infinity,
  wantOffers: Infinity,
  wantedHere: Infinity,
} satisfies { [Kind in CachedKind]?: number };

export type ViewedKind = keyof typeof UNSEEN_WAIT_MS;
export const viewedKinds = Object.keys(UNSEEN_WAIT_MS) as ViewedKind[];
const isViewedKind = (kind: CachedKind): kind is ViewedKind => kind in UNSEEN_WAIT_MS;

/** Only those at a show, or its organizers, hear of its changes. So someone whose part in it changes has missed some. */
const MISSED_WHILE_AWAY: { [Kind in CachedKind]?: readonly CachedKind[] } = {
  attendance: ['map', 'presence', 'raffles', 'showStock'],
  organizing: showKinds,
};

export const viewOpened = createAction<ViewedKind[]>('changes/viewOpened');
export const viewClosed = createAction<ViewedKind[]>('changes/viewClosed');
const fetchDue = createAction<Change[]>('changes/fetchDue');

const withMissedWhileAway = (changes: Change[]): Change[] => [
  ...changes,
  ...changes.flatMap(({ kind }) => MISSED_WHILE_AWAY[kind] ?? []).map((kind) => ({ kind })),
];

function changesIn(action: UnknownAction): Change[] {
  if (synced.match(action)) return withMissedWhileAway(action.payload ?? everythingChanged);
  return fetchDue.match(action) ? action.payload : [];
}

/** For a slice with its own sync loop: whether the action says to fetch one of these kinds again. */
export const saysChanged = (action: UnknownAction, ...kinds: CachedKind[]): boolean =>
  changesIn(action).some(({ kind }) => kinds.includes(kind));

const RETRY_MS = 10 * SECOND;

type Query = NonNullable<RootState['api']['queries'][string]>;

const tagsOfQueries = ({ api: { queries, provided } }: RootState, isChosen: (query: Query) => boolean): Tag[] =>
  Object.entries(queries).flatMap(([key, query]) =>
    query && isChosen(query) ? (provided.keys[key as QueryCacheKey] ?? []) : [],
  );

const mayWorkNextTime = ({ error }: Query): boolean => !!error && !isFinal(toProblem(error));
const isUnanswered = ({ status }: Query): boolean => status !== 'fulfilled';

/** Decides when what the server says has changed is fetched. */
export function listenForChanges(listen: Listen): void {
  const openViews = new Map<ViewedKind, number>();
  /** The kinds that are known to be out of date, each with the timer that will fetch it, if there is one. */
  const behind = new Map<CachedKind, ReturnType<typeof setTimeout> | undefined>();

  function forget(kind: CachedKind): void {
    clearTimeout(behind.get(kind));
    behind.delete(kind);
  }

  /** Returns the changes to fetch now, and notes the rest. */
  function putOffSome(changes: Change[], dispatch: AppDispatch): Change[] {
    return changes.filter(({ kind, id, spreadMs = 0 }) => {
      const waitMs = isViewedKind(kind) && !openViews.get(kind) ? UNSEEN_WAIT_MS[kind] : spreadMs * Math.random();
      if (waitMs === 0 && !id) forget(kind);
      if (waitMs > 0 && !behind.has(kind))
        behind.set(kind, waitMs < Infinity ? setTimeout(() => catchUp([kind], dispatch), waitMs) : undefined);
      return waitMs === 0;
    });
  }

  function catchUp(kinds: CachedKind[], dispatch: AppDispatch): void {
    const due = kinds.filter((kind) => behind.has(kind));
    due.forEach(forget);
    if (due.length > 0) dispatch(fetchDue(due.map((kind) => ({ kind }))));
  }

  listen({
    actionCreator: serverEvent('data:changed'),
    effect({ payload: { changes } }, { dispatch }) {
      const due = putOffSome(withMissedWhileAway(changes), dispatch);
      if (due.length > 0) dispatch(fetchDue(due));
    },
  });
  listen({
    actionCreator: fetchDue,
    effect: ({ payload }, { dispatch }) => void dispatch(api.util.invalidateTags(tagsOf(payload))),
  });
  listen({
    actionCreator: synced,
    effect(action, { dispatch, getState }) {
      const openedOffline = viewedKinds.filter((kind) => openViews.get(kind) && behind.has(kind));
      const due = putOffSome([...changesIn(action), ...openedOffline.map((kind) => ({ kind }))], dispatch);
      dispatch(api.util.invalidateTags([...tagsOf(due), ...tagsOfQueries(getState(), isUnanswered)]));
    },
  });
  listen({
    predicate: (_action, now, before) => hasChangedTable(now, before),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([...tableKinds])),
  });
  listen({
    actionCreator: viewOpened,
    effect({ payload: kinds }, { dispatch, getState }) {
      for (const kind of kinds) openViews.set(kind, (openViews.get(kind) ?? 0) + 1);
      if (selectOnline(getState())) catchUp(kinds, dispatch);
    },
  });
  listen({
    actionCreator: viewClosed,
    effect: ({ payload: kinds }) => kinds.forEach((kind) => openViews.set(kind, (openViews.get(kind) ?? 1) - 1)),
  });
  // Nothing else would bring a change whose fetch was lost on a weak signal.
  listen({
    matcher: isRejectedWithValue(),
    async effect(_action, { condition, dispatch, getState, subscribe, unsubscribe }) {
      unsubscribe();
      await condition(api.util.resetApiState.match, RETRY_MS * (1 + Math.random()));
      subscribe();
      if (selectOnline(getState())) dispatch(api.util.invalidateTags(tagsOfQueries(getState(), mayWorkNextTime)));
    },
  });
  listen({ actionCreator: api.util.resetApiState, effect: () => [...behind.keys()].forEach(forget) });
}

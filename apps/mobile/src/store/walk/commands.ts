import { dealRoutes, walkRoutes, type Stop, type StopDraft, type StopResult } from '@card-show/core';

import { notify } from '../alerts';
import { saysChanged } from '../changes';
import { offlineCommand } from '../commandQueue';
import { wantsApi } from '../endpoints/wants';
import { callRoute } from '../server';
import { selectShowId } from '../session/slice';
import { startSyncLoop } from '../syncLoop';
import type { AppThunk, Listen } from '../types';
import { stopsAhead, totalsAfter, withTotals, type Hall } from './plan';
import { dealRead, stopFinished, stopRefused, stopStarted, walkEnded, type WalkLine } from './slice';

// Both keep their order among the edits of the list, since a stop's result ticks cards off.
const subjectOf = (): string => 'wants';

export const finishStop = offlineCommand<StopResult & { id: string; totals: Record<string, number> }>({
  kind: 'finishStop',
  subjectOf,
  send:
    ({ id, got, totals }) =>
    async (dispatch) => {
      await dispatch(callRoute(walkRoutes.finishStop, { params: { id }, body: { got } }));
      dispatch(
        wantsApi.util.updateQueryData('wants', undefined, ({ wants }) => ({ wants: withTotals(wants, totals) })),
      );
      dispatch(wantsApi.util.invalidateTags(['wants']));
    },
  refused: (_result, { message }) =>
    notify({ id: 'wants', kind: 'answers', title: message, destination: { screen: 'WantList' } }),
});

export const startStop = offlineCommand<StopDraft & { showId: string }>({
  kind: 'startStop',
  subjectOf,
  send:
    ({ showId, ...stop }) =>
    async (dispatch, getState) => {
      // A vendor need not hear of a stop that was skipped before the signal came back.
      if (finishStop.selectWaiting(getState()).some(({ id, got }) => id === stop.id && !got)) return;
      dispatch(dealRead(await dispatch(callRoute(walkRoutes.startStop, { params: { id: showId }, body: stop }))));
    },
  refused:
    ({ id }, { message }) =>
    (dispatch) =>
      void dispatch(stopRefused({ id, refusal: message })),
});

/** Sets off for the first of these stops. Only its vendor is told: now, or as soon as the connection is back. */
export const setOff =
  ([stop, ...later]: Stop<WalkLine>[], id: string): AppThunk =>
  (dispatch, getState) => {
    const showId = selectShowId(getState());
    if (!stop || !showId || getState().walk.current) return;
    dispatch(stopStarted({ current: { ...stop, id, swapped: [] }, planned: later.map(({ vendorId }) => vendorId) }));
    const lines = stop.lines.map(({ wantId, offerId, qty, price }) => ({ wantId, offerId, qty, price }));
    dispatch(startStop.queue({ id, showId, vendorId: stop.vendorId, lines }));
  };

const leaveStop =
  (lines: WalkLine[] | null): AppThunk =>
  (dispatch, getState) => {
    const id = getState().walk.current?.id;
    if (!id) return;
    const got = lines && lines.map(({ wantId, qty, price }) => ({ wantId, qty, price }));
    dispatch(finishStop.queue({ id, got, totals: totalsAfter(lines ?? []) }));
    dispatch(stopFinished(got));
  };

/** Leaves the current stop with these lines, or with null skips it, and sets off for the next. */
export const moveOn =
  (hall: Hall, got: WalkLine[] | null, nextId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(leaveStop(got));
    const wants = withTotals(hall.wants, totalsAfter(got ?? []));
    dispatch(setOff(stopsAhead(getState().walk, { ...hall, wants }), nextId));
  };

export const endWalk: AppThunk = (dispatch) => {
  dispatch(leaveStop(null));
  dispatch(walkEnded());
};

/** Follows the current stop's deal, whose copies may sell to someone else on the way. */
export function listenForWalk(listen: Listen): void {
  startSyncLoop(listen, {
    isDue: (action) => saysChanged(action, 'deals'),
    async run({ call, dispatch, getState }) {
      const { current } = getState().walk;
      if (current?.offers && !current.refusal)
        dispatch(dealRead(await call(dealRoutes.read, { params: { id: current.id } })));
    },
  });
}

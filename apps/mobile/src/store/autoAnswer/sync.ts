import { autoAnswerRoutes, type AutoAnswer } from '@card-show/core';

import { saysChanged } from '../changes';
import { listsSaved } from '../inventory/slices';
import { selectVendorShowId } from '../pings/incomingSelectors';
import { callRoute } from '../server';
import { startSyncLoop } from '../syncLoop';
import type { AppThunk, Listen, RootState } from '../types';
import { autoAnswerFetched, switchOffered } from './slice';

export const saveAutoAnswer =
  (body: AutoAnswer): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(autoAnswerFetched(await dispatch(callRoute(autoAnswerRoutes.set, { body }))));
  };

export const setAway =
  (id: string, away: boolean): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(
      autoAnswerFetched(await dispatch(callRoute(autoAnswerRoutes.setAway, { params: { id }, body: { away } }))),
    );
  };

const selectSells = (state: RootState): boolean => !!selectVendorShowId(state) || !!state.inventory.lists?.length;

export function listenForAutoAnswer(listen: Listen): void {
  listen({
    predicate: (action, _now, before) => listsSaved.match(action) && !!before.inventory.importing,
    effect: (_action, { dispatch }) => void dispatch(switchOffered(true)),
  });
  startSyncLoop(listen, {
    isDue: (action) => saysChanged(action, 'autoAnswer', 'attendance'),
    selectScope: selectSells,
    async run({ dispatch, getState, call }) {
      if (selectSells(getState())) dispatch(autoAnswerFetched(await call(autoAnswerRoutes.read, {})));
    },
  });
}

import { foregrounded, showLeft, synced } from '../actions';
import { selectOnline } from '../connection';
import type { Listen } from '../types';
import { selectMe, selectSessionStatus, selectShowId } from './slice';
import { restoreSession } from './thunks';

export function listenForSession(listen: Listen): void {
  listen({
    actionCreator: foregrounded,
    effect(_action, { dispatch, getState, extra }) {
      if (selectSessionStatus(getState()) === 'unreadable') void dispatch(restoreSession());
      else if (selectOnline(getState())) dispatch(synced());
      else extra.connection.hurry();
    },
  });

  listen({
    predicate: (_action, now, before) => selectShowId(now) !== selectShowId(before) && selectMe(now) !== null,
    effect(_action, { dispatch, getOriginalState }) {
      const showId = selectShowId(getOriginalState());
      if (showId) dispatch(showLeft({ showId }));
    },
  });
}

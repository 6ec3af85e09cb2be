import { foregrounded, serverEvent, showLeft, synced } from '../actions';
import { api } from '../api';
import { selectOnline } from '../connection';
import type { Listen } from '../types';
import { selectMe, selectShowId } from './slice';

export function listenForSession(listen: Listen): void {
  listen({
    actionCreator: serverEvent('data:stale'),
    effect: ({ payload }, { dispatch }) => void dispatch(api.util.invalidateTags(payload.topics)),
  });

  listen({
    actionCreator: synced,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['atOnce'])),
  });

  listen({
    actionCreator: foregrounded,
    effect(_action, { dispatch, getState, extra }) {
      if (selectOnline(getState())) dispatch(synced());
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

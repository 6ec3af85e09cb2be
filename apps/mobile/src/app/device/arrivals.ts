import { showRoutes, toIso } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../lib/i18n';
import type { Geofencing } from '../../services/location/types';
import { tray } from '../../services/push/notifier';
import { synced } from '../../store/actions';
import {
  alertTime,
  arrivalAlerted,
  arrivalsWanted,
  chooseFences,
  fencesChosen,
  selectArrivals,
} from '../../store/arrivals';
import { saysChanged } from '../../store/changes';
import type { StartedStore } from '../../store/createStore';
import { locate, locateEnded, selectDevice } from '../../store/device';
import { callRoute } from '../../store/server';
import { selectShowId } from '../../store/session/slice';
import type { AppThunk } from '../../store/types';
import { follow } from './follow';

const crossed =
  (showId: string, way: 'in' | 'out'): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const { watched, alertedAt } = selectArrivals(getState());
    const show = watched.find(({ id }) => id === showId);
    const id = `arrival:${showId}`;
    if (way === 'out') return tray.withdraw(id);
    if (!show || selectShowId(getState()) === showId) return;

    const now = toIso(Date.now());
    const at = alertTime(show, alertedAt[showId], now);
    if (!at) return;
    if (at === now) dispatch(arrivalAlerted({ showId, at }));
    // The open app shows its join banner, once it has a position.
    if (selectDevice(getState()).inFront) void dispatch(locate({ ask: false }));
    return tray.show({
      id,
      kind: 'arrivals',
      title: i18n.t('device:arrivals.title', { show: show.name }),
      body: i18n.t('device:arrivals.body'),
      destination: { screen: 'Join', params: { code: show.code } },
      ...(at !== now && { notBefore: at }),
    });
  };

const chooseAgain =
  ({ permission, limit }: Geofencing): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    if (!selectArrivals(getState()).wanted) return;
    // The permission was taken away in the system's settings.
    if ((await permission()) !== 'granted') return dispatch(arrivalsWanted(false));
    // Offline, the fences stay as they are.
    const reply = await dispatch(callRoute(showRoutes.list, {})).catch(() => null);
    if (!reply || !selectArrivals(getState()).wanted) return;
    const { located } = selectDevice(getState());
    // Woken in the background there is no position, and the fences that were chosen with one are better.
    if (!located && selectArrivals(getState()).watched.length >= limit) return;
    const from = located?.status === 'found' ? located.position : null;
    return dispatch(fencesChosen(chooseFences(reply.shows, from, toIso(Date.now()), limit)));
  };

/** Has the system watch the nearest shows, and raises a "Join" notification on entering one. */
export function connectArrivals(app: StartedStore, geofencing: Geofencing): void {
  geofencing.onCrossing(async (showId, way) => {
    await app.restored;
    await app.store.dispatch(crossed(showId, way));
    // The system may end the app as soon as this returns.
    await app.persistor.flush();
  });

  app.listen({
    predicate: (action) =>
      saysChanged(action, 'showList', 'show') || isAnyOf(synced, arrivalsWanted, locateEnded)(action),
    effect: async (_action, { dispatch }) => void (await dispatch(chooseAgain(geofencing))),
  });

  follow(
    app,
    (state) => selectArrivals(state).watched,
    // It is refused where the device has no geofencing, and the foreground check still works.
    (shows) => geofencing.watch(shows).catch(() => app.store.dispatch(arrivalsWanted(false))),
  );
}

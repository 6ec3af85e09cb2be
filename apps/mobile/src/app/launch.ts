import { AppState, type AppStateStatus } from 'react-native';

import { watchNetwork } from '../services/network/watchNetwork';
import type { Services } from '../services/types';
import { backgrounded, foregrounded } from '../store/actions';
import { startStore, type StartedStore } from '../store/createStore';
import { connectDevice } from './device/connectDevice';

/** Starts the store and ties it to the device. It runs as the bundle loads, since the system can start the app with no screen. */
export function launch(services: Services): StartedStore {
  const app = startStore(services);
  const { store, persistor } = app;

  function onAppState(state: AppStateStatus): void {
    if (state === 'active') store.dispatch(foregrounded());
    if (state !== 'background') return;
    store.dispatch(backgrounded());
    void persistor.flush();
  }
  AppState.addEventListener('change', onAppState);
  if (AppState.currentState === 'background') store.dispatch(backgrounded());

  watchNetwork((connected) => (connected ? services.connection.hurry() : services.connection.renew()));
  connectDevice(app);
  return app;
}

import { AppState } from 'react-native';

import { watchNetwork } from '../services/network/watchNetwork';
import type { Services } from '../services/types';
import { foregrounded } from '../store/actions';
import { startStore, type StartedStore } from '../store/createStore';

/** Starts the store and ties it to the device. None of this needs a screen. */
export function launch(services: Services): StartedStore {
  const started = startStore(services);
  const { store, persistor } = started;

  AppState.addEventListener('change', (state) => {
    if (state === 'active') store.dispatch(foregrounded());
    else void persistor.flush();
  });
  watchNetwork((connected) => (connected ? services.link.hurry() : services.link.renew()));

  return started;
}

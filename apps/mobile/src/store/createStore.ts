import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { createLocalPushService } from '../services/push/pushService';
import type { Services } from '../services/types';
import { signedOut } from './actions';
import { alertReceived } from './alerts';
import { api } from './api';
import { listeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { selectMe } from './session/slice';
import { restoreSession } from './session/thunks';
import type { AppDispatch, Extra, Listen, RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export interface StartedStore {
  store: AppStore;
  persistor: Persistor;
  listen: Listen;
  /** Resolves once what was stored has been read, and the session is resumed or known to be absent. */
  restored: Promise<void>;
}

export function startStore(services: Services): StartedStore {
  const push = createLocalPushService({
    userId: () => selectMe(store.getState())?.id,
    askPermission: services.notifier.ask,
  });
  const extra: Extra = { ...services, push };
  const listening = createListenerMiddleware<RootState, AppDispatch, Extra>({ extra });

  const store: AppStore = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (defaults) =>
      // The development checks walk the whole state on every action, which a 20,000-row inventory cannot afford.
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listening.middleware)
        .concat(api.middleware),
  });

  listeners.forEach((register) => register(listening.startListening));
  push.onMessage((payload) => store.dispatch(alertReceived(payload)));

  let onRead = (): void => undefined;
  const restored = new Promise<void>((resolve) => (onRead = resolve)).then(() => store.dispatch(restoreSession()));
  const persistor = persistStore(store as Store, null, onRead);
  listening.startListening({ actionCreator: signedOut, effect: () => persistor.flush() });
  return { store, persistor, restored, listen: listening.startListening };
}

import { accountRoutes, type Me } from '@card-show/core';

import { TOKEN_KEY } from '../services/storage/keys';
import type { TextStorage } from '../services/storage/types';
import type { Services } from '../services/types';
import { api } from '../store/api';
import { startStore, type StartedStore } from '../store/createStore';
import { MemoryServer } from './memoryServer';
import { sampleMe } from './samples';

export function memoryStorage(items = new Map<string, string>()): TextStorage & { items: Map<string, string> } {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A device with every permission denied, keeping all that it stores in `disk`. */
export function bareDevice(disk = memoryStorage()): Omit<Services, 'transport' | 'connection'> {
  const denied = { permission: async () => 'denied' as const, ask: async () => 'denied' as const };
  return {
    storage: { secret: disk, small: disk, large: disk },
    locator: { ...denied, position: () => Promise.reject(new Error('Location is denied')) },
    notifier: denied,
  };
}

export interface TestStoreOptions {
  /** Who is signed in. Null for nobody. */
  me?: Me | null;
  server?: MemoryServer;
  /** Pass the same one twice to restart the app. */
  disk?: ReturnType<typeof memoryStorage>;
  services?: Partial<Services>;
  /** Pass `launch` to tie the store to the device, as the app does. */
  start?: typeof startStore;
}

export type TestStore = StartedStore & Required<Pick<TestStoreOptions, 'server' | 'disk'>>;

const running: StartedStore[] = [];

/** Stops the stores' requests and timers. */
export function stopTestStores(): void {
  for (const { store, persistor } of running.splice(0)) {
    persistor.pause();
    store.dispatch(api.util.resetApiState());
  }
}

/** The app's real store over the in-memory server, signed in and online. */
export async function startTestStore(options: TestStoreOptions = {}): Promise<TestStore> {
  const {
    me = sampleMe(),
    server = new MemoryServer(),
    disk = memoryStorage(),
    services,
    start = startStore,
  } = options;
  if (me) {
    server.onRoute(accountRoutes.me, () => me);
    await disk.setItem(TOKEN_KEY, 'token');
  }
  const started = start({
    ...bareDevice(disk),
    transport: server.transport,
    connection: server.connection,
    ...services,
  });
  running.push(started);
  await started.restored;
  await Promise.all(started.store.dispatch(api.util.getRunningQueriesThunk()));
  return { ...started, server, disk };
}

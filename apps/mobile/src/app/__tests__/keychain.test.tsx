import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TOKEN_KEY } from '../../services/storage/keys';
import { foregrounded } from '../../store/actions';
import { notify, selectAlerts } from '../../store/alerts';
import { selectSessionStatus } from '../../store/session/slice';
import { renderApp } from '../../testing/renderApp';
import { memoryStorage, startTestStore } from '../../testing/testStore';

// As in SecureStoreModule.swift, a missing entry is null and any other trouble throws. It outlives the app's removal.
const mockKeychain = { items: new Map<string, string>(), failures: 0 };
const mockDisk = memoryStorage();

jest.mock('expo-secure-store', () => ({
  async getItemAsync(key: string) {
    if (mockKeychain.failures-- > 0) throw new Error('User interaction is not allowed.');
    return mockKeychain.items.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void mockKeychain.items.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.items.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ getAllKeys: async () => [...mockDisk.items.keys()] }));

function newLaunch() {
  let secret;
  jest.isolateModules(() => void (secret = jest.requireActual('../../services/storage/secretStorage').secretStorage));
  return { services: { storage: { secret, small: mockDisk, large: mockDisk } } };
}

const KEPT = { status: 'signedIn', alerts: 1 };
const stateOf = ({ store }) => ({
  status: selectSessionStatus(store.getState()),
  alerts: selectAlerts(store.getState()).length,
});

beforeEach(async () => {
  mockDisk.items.clear();
  Object.assign(mockKeychain, { items: new Map([[TOKEN_KEY, 'token']]), failures: 0 });
  const { store, persistor } = await startTestStore({ disk: mockDisk });
  store.dispatch(notify({ id: 'kept', kind: 'deals', title: 'A deal' }));
  await persistor.flush();
  persistor.pause();
});

test('a read that fails once is tried again', async () => {
  mockKeychain.failures = 1;
  expect(stateOf(await startTestStore(newLaunch()))).toEqual(KEPT);
});

test('a keychain that stays shut loses nothing, and is read when the app is next opened', async () => {
  mockKeychain.failures = Infinity;
  const app = await startTestStore(newLaunch());
  expect(stateOf(app)).toEqual({ ...KEPT, status: 'unreadable' });
  mockKeychain.failures = 0;
  app.store.dispatch(foregrounded());
  await waitFor(() => expect(stateOf(app)).toEqual(KEPT));
});

test.each([
  ['Try again', KEPT],
  ['Sign out', { status: 'signedOut', alerts: 0 }],
])('the person can choose to %s', async (name, outcome) => {
  mockKeychain.failures = Infinity;
  const app = await renderApp(newLaunch());
  mockKeychain.failures = 0;
  await userEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(stateOf(app)).toEqual(outcome));
});

test('a reinstalled app starts signed out', async () => {
  mockDisk.items.clear();
  expect(stateOf(await startTestStore(newLaunch())).status).toBe('signedOut');
  expect(mockKeychain.items.size).toBe(0);
});

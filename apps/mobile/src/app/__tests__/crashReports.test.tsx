import '../../testing/phone';

import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { reportCrash } from '../../services/crashReports';
import { forgetSession } from '../../store/session/thunks';
import { sampleMe } from '../../testing/samples';
import { startTestStore } from '../../testing/testStore';
import { CrashGuard } from '../CrashGuard';
import { launch } from '../launch';

const mockExtra = { crashReports: true };
const mockSdk = { getCrashlytics: () => 'sdk', setUserId: jest.fn(), recordError: jest.fn() };
const mockReload = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => mockSdk);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: () => mockReload() }));
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockExtra.crashReports = true;
});

test('reports carry the user id until sign-out', async () => {
  const { store } = await startTestStore({ start: launch });
  await waitFor(() => expect(mockSdk.setUserId).toHaveBeenLastCalledWith('sdk', sampleMe().id));
  await store.dispatch(forgetSession());
  await waitFor(() => expect(mockSdk.setUserId).toHaveBeenLastCalledWith('sdk', ''));
});

test('a crash in rendering is reported, and offers a reload', async () => {
  const fault = new Error('Broken');
  const Broken = () => {
    throw fault;
  };
  const logged = jest.spyOn(console, 'error').mockImplementation();
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  logged.mockRestore();
  await userEvent.press(screen.getByRole('button', { name: 'Reload' }));
  expect(mockSdk.recordError).toHaveBeenCalledWith('sdk', fault);
  expect(mockReload).toHaveBeenCalledTimes(1);
});

test('a build without Firebase reports nothing', async () => {
  mockExtra.crashReports = false;
  await reportCrash(new Error('Broken'));
  expect(mockSdk.recordError).not.toHaveBeenCalled();
});

// Crashlytics watches the `promise` package, which polyfillPromise.js leaves unused on Hermes.
test("a release build reports Hermes's unhandled rejections, without what they held", async () => {
  const track = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker: track } });
  await startTestStore({ start: launch });
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  expect(track).toHaveBeenCalledWith(expect.objectContaining({ allRejections: true }));

  const fault = new Error('Broken');
  for (const reason of [fault, { email: 'robin@example.com' }]) track.mock.calls[0][0].onUnhandled(1, reason);
  await waitFor(() =>
    expect(mockSdk.recordError.mock.calls).toEqual([
      ['sdk', fault],
      ['sdk', new Error('Unhandled rejection: unexpected')],
    ]),
  );
});

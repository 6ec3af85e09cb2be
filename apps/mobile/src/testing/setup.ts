/* eslint-disable @typescript-eslint/no-require-imports -- A mock's factory cannot use imports. */
import { cleanupAsync, configure } from '@testing-library/react-native';

import { stopTestStores } from './testStore';

configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  await cleanupAsync();
  stopTestStores();
});

// Unmounting a query makes the store ask for one more frame, which must run before Jest takes the environment down.
afterAll(() => {
  jest.useRealTimers();
  return new Promise(requestAnimationFrame);
});

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The toast library still uses React Native's own SafeAreaView, whose deprecation would be logged by every test.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));

// There is no layout here, so lists are told that they have room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

import { phone } from '../../testing/phone';

import { placeFix } from '@card-show/core';
import { Linking, Platform } from 'react-native';

import { locator } from '../../services/location/locator';
import { locate, type LocateOptions } from '../../store/device';
import { sampleShow } from '../../testing/samples';
import { startTestStore } from '../../testing/testStore';

const isAndroid = Platform.OS === 'android';

async function place(options: LocateOptions) {
  const { store } = await startTestStore({ services: { locator } });
  const result = await store.dispatch(locate(options));
  return result.status === 'found' ? placeFix(result.position, sampleShow) : result.status;
}

test('an approximate location in the hall is not outside it, and leads to the precise one', async () => {
  phone.preciseAllowed = false;
  expect(await place({ ask: true })).toBe('unsure');
  expect(await place({ ask: true, precise: true })).toBe(isAndroid ? 'inside' : 'unsure');
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test("with location off, only a tap opens Android's dialog", async () => {
  phone.locationOn = false;
  expect(await place({ ask: false })).toBe('unavailable');
  expect(phone.locationDialogs).toBe(0);
  expect(await place({ ask: true })).toBe('unavailable');
  expect(phone.locationDialogs).toBe(isAndroid ? 1 : 0);
});

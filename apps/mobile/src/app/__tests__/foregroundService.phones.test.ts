import { moveAppTo, phone } from '../../testing/phone';

import { Platform } from 'react-native';

import { serverEvent } from '../../store/actions';
import { whileLockedChosen } from '../../store/pings/preferences';
import { forgetSession } from '../../store/session/thunks';
import { asCollector, sampleMe, sampleShow } from '../../testing/samples';
import { launchVendorPhone } from './vendorPhone';

const RUNNING =
  Platform.OS === 'android'
    ? expect.objectContaining({ taskTitle: 'Listening for pings', foregroundServiceType: ['specialUse'] })
    : null;

async function service() {
  for (let turn = 0; turn < 3; turn++) await new Promise(setImmediate);
  return phone.service;
}

test.each([
  ['its switch', whileLockedChosen(false)],
  ["the show's end", serverEvent('show:ended')({ showId: sampleShow.id })],
  ['signing out', forgetSession()],
])("a vendor's locked Android phone keeps running until %s", async (_name, action) => {
  const { store } = await launchVendorPhone();
  expect(await service()).toEqual(RUNNING);
  moveAppTo('background');
  expect(await service()).toEqual(RUNNING);
  await store.dispatch(action);
  expect(await service()).toBeNull();
});

test('a launch in the background starts the service once the app is opened', async () => {
  moveAppTo('background');
  await launchVendorPhone();
  expect(await service()).toBeNull();
  moveAppTo('active');
  expect(await service()).toEqual(RUNNING);
});

test('a service that is switched off while it starts does not stay', async () => {
  const { store } = await launchVendorPhone();
  store.dispatch(whileLockedChosen(false));
  await service();
  store.dispatch(whileLockedChosen(true));
  store.dispatch(whileLockedChosen(false));
  expect(await service()).toBeNull();
});

test('it spends no battery on a collector, or where it could not alert', async () => {
  await launchVendorPhone([], { me: sampleMe({ attendance: asCollector }) });
  expect(await service()).toBeNull();
  phone.notificationsAllowed = false;
  await launchVendorPhone();
  expect(await service()).toBeNull();
});

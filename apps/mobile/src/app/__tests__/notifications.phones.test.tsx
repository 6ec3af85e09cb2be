import { moveAppTo, phone, pressInBackground, tapOn } from '../../testing/phone';

import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { problemOfKind, refusedProblem } from '../../lib/problem';
import { backgrounded } from '../../store/actions';
import { alertKindToggled, alertsRead, notify, selectAlerts } from '../../store/alerts';
import { forgetSession } from '../../store/session/thunks';
import { Root } from '../Root';
import { IN_STOCK, launchVendorPhone, pingFor } from './vendorPhone';

const charizard = pingFor('Charizard', { match: IN_STOCK });
const have = { name: 'ping:answer', payload: { pingId: charizard.id, answer: 'have', price: 350, itemId: 'row' } };

/** Android's launchers count the notifications themselves. */
const onIcon = (count: number) => (Platform.OS === 'ios' ? count : 0);

async function notifiedVendor() {
  const app = await launchVendorPhone([charizard]);
  await waitFor(() => expect(phone.tray.size).toBe(1));
  return { ...app, notification: [...phone.tray.values()][0]! };
}

test("a ping's notification has both buttons and a badge", async () => {
  const { notification } = await notifiedVendor();
  expect(notification.content.body).toContain('In your inventory (qty 2)');
  expect(phone.buttons[notification.content.categoryIdentifier!]).toMatchObject([
    { buttonTitle: 'Have' },
    { buttonTitle: "Don't have" },
  ]);
  expect(phone).toMatchObject({ badge: onIcon(1), buzzes: 1 });
});

test('no banner covers the open app', async () => {
  await notifiedVendor();
  expect(phone.banners).toEqual([]);
});

test('a ping in the background has a banner and vibrates, also where 0.1.0 made the channels', async () => {
  if (Platform.OS === 'android') phone.channels.set('pings', { name: 'Incoming pings', importance: 6 });
  moveAppTo('background');
  const { notification } = await notifiedVendor();
  expect(phone).toMatchObject({ banners: [notification.identifier], vibrated: [notification.identifier] });
  expect(phone.channels.has('pings')).toBe(false);
});

test("an unanswered ping's notification outlasts an emptied inbox", async () => {
  const { store } = await notifiedVendor();
  store.dispatch(alertsRead({}));
  expect([phone.badge, phone.tray.size]).toEqual([0, 1]);
});

test("a day's notifications leave room for the next", async () => {
  const { store } = await launchVendorPhone();
  for (let deal = 1; deal <= 60; deal++) {
    store.dispatch(notify({ id: `deal ${deal}`, kind: 'deals', title: 'A deal' }));
    await new Promise(setImmediate);
  }
  expect(phone.tray.has('deal 60')).toBe(true);
});

test('Have gets through before the system stops the app', async () => {
  const { server, notification } = await notifiedVendor();
  moveAppTo('background');
  server.setOnline(false);
  server.connection.hurry = () => void setTimeout(() => server.setOnline(true), 20);
  const answered = waitFor(() => expect(server.commands).toEqual([have]));
  await Promise.race([pressInBackground(notification, 'have'), answered]);
  expect(server.commands).toEqual([have]);
  await answered;
});

if (Platform.OS === 'android')
  test('Have is answered by the task alone, when it has started the app', async () => {
    moveAppTo('background');
    const { server, notification } = await notifiedVendor();
    phone.respond = () => undefined;
    await pressInBackground(notification, 'have');
    expect(server.commands).toEqual([have]);
  });

test.each([
  ['have', have.payload],
  ['not', { pingId: charizard.id, answer: 'not' }],
])('the "%s" button answers once, though the system reports it twice', async (button, payload) => {
  const { server, notification } = await notifiedVendor();
  const tap = tapOn(notification, button);
  phone.respond(tap);
  phone.respond(tap);
  await waitFor(() => expect(server.commands).toEqual([{ name: 'ping:answer', payload }]));
  expect(phone).toMatchObject({ badge: 0, tray: new Map() });
});

test('a button pressed while the connection sleeps waits for it to wake', async () => {
  const { server, notification } = await notifiedVendor();
  server.setOnline(false);
  server.connection.hurry = () => server.setOnline(true);
  phone.respond(tapOn(notification, 'have'));
  await waitFor(() => expect(server.commands).toEqual([have]));
});

test('an answer sent into a dead connection is sent again', async () => {
  const { server, notification } = await notifiedVendor();
  const myAnswer = { answer: 'have', price: 350, accepted: false, rev: 1 };
  server.onCommand(
    'ping:answer',
    jest.fn().mockRejectedValueOnce(problemOfKind('timeout')).mockReturnValue({ myAnswer }),
  );
  phone.respond(tapOn(notification, 'have'));
  await waitFor(() => expect(server.commands).toEqual([have, have]));
});

test('a refused answer is reported', async () => {
  const { server, notification } = await notifiedVendor();
  server.onCommand('ping:answer', () => Promise.reject(refusedProblem({ code: 'PING_OVER' })));
  phone.respond(tapOn(notification, 'have'));
  await waitFor(() =>
    expect([...phone.tray.values()]).toMatchObject([
      { content: { title: "Your answer didn't get through", body: 'This ping has closed or expired' } },
    ]),
  );
});

test('the notification goes when its ping closes', async () => {
  const { server } = await notifiedVendor();
  server.emit('ping:closed', { pingId: charizard.id });
  expect(phone.tray.size).toBe(0);
});

test('signing out clears the tray and the badge', async () => {
  const { store } = await notifiedVendor();
  await store.dispatch(forgetSession());
  expect(phone).toMatchObject({ badge: 0, tray: new Map() });
});

test('in the background a ping alerts without waiting for a timer', async () => {
  const { store, server } = await launchVendorPhone();
  store.dispatch(backgrounded());
  server.emit('ping:new', [charizard]);
  expect(selectAlerts(store.getState())).toMatchObject([{ pingId: charizard.id }]);
});

test('with permission denied, the inbox and the badge still work', async () => {
  phone.notificationsAllowed = false;
  const { store } = await launchVendorPhone([charizard]);
  await waitFor(() => expect(phone).toMatchObject({ badge: onIcon(1), buzzes: 1 }));
  expect(selectAlerts(store.getState())).toHaveLength(1);
  expect(phone.tray.size).toBe(0);
});

test('a silenced kind and a quiet alert reach the inbox only', async () => {
  const { store } = await launchVendorPhone();
  store.dispatch(alertKindToggled({ kind: 'raffles', on: false }));
  store.dispatch(notify({ id: 'silenced', kind: 'raffles', title: 'A raffle' }));
  store.dispatch(notify({ id: 'quiet', kind: 'searches', title: 'A search', quiet: true }));
  store.dispatch(notify({ id: 'loud', kind: 'deals', title: 'A deal' }));
  await waitFor(() => expect([...phone.tray.keys()]).toEqual(['loud']));
  expect(phone.badge).toBe(onIcon(3));
});

test('the tap that starts the app opens its screen', async () => {
  phone.launchedBy = tapOn({
    identifier: 'any',
    trigger: null,
    content: { data: { destination: { screen: 'About' } } },
  });
  const { store } = await launchVendorPhone();
  render(<Root store={store} />);
  expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

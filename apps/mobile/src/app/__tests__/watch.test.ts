import { moveAppTo, phone } from '../../testing/phone';

import { waitFor } from '@testing-library/react-native';

import { refusedProblem } from '../../lib/problem';
import { watchMessages } from '../../services/watch/messages';
import { alertKindToggled } from '../../store/alerts';
import { scopeChosen } from '../../store/pings/preferences';
import { forgetSession } from '../../store/session/thunks';
import { IN_STOCK, launchVendorPhone, pingFor } from './vendorPhone';

const onWatch = () => watchMessages.WatchSnapshot.parse(JSON.parse(phone.watchContext.json!));

async function askFromWatch(json: string) {
  const reply = await new Promise<Record<string, string>>((resolve) =>
    phone.fromWatch({ id: 'message', json }, resolve),
  );
  return watchMessages.WatchReply.parse(JSON.parse(reply.json!));
}

const charizard = pingFor('Charizard', { match: IN_STOCK, createdAt: '2027-01-01T00:00:00.000Z' });

async function vendorWithPings() {
  moveAppTo('background');
  const app = await launchVendorPhone([pingFor('Pikachu'), charizard]);
  await waitFor(() => expect(onWatch().pings).toHaveLength(2));
  return app;
}

test('the watch lists matches first, and follows the connection', async () => {
  const { server } = await vendorWithPings();
  expect(onWatch()).toMatchObject({
    headline: "You're live at table B12",
    canAnswer: true,
    pings: [
      { title: 'Charizard', badge: 'In your inventory (qty 2)', price: '$350' },
      { title: 'Pikachu', badge: null, price: null },
    ],
  });
  server.setOnline(false);
  expect(onWatch()).toMatchObject({ headline: 'Reconnecting…', canAnswer: false });
});

test("the watch taps the wrist only for pings that pass the vendor's filters", async () => {
  const { store } = await vendorWithPings();
  const alerts = () => onWatch().pings.map((ping) => ping.alerts);
  expect(alerts()).toEqual([true, true]);
  store.dispatch(scopeChosen('matches'));
  expect(alerts()).toEqual([true, false]);
  store.dispatch(alertKindToggled({ kind: 'pings', on: false }));
  expect(alerts()).toEqual([false, false]);
});

test('the watch says all that is asked, and that the price is for each copy', async () => {
  moveAppTo('background');
  await launchVendorPhone([{ ...charizard, anyPrinting: true, qty: 4, minGrade: 9 }]);
  const shown = { detail: '4 copies · Graded 9 or better · Any printing · Pokémon', price: '$350 each' };
  await waitFor(() => expect(onWatch().pings).toMatchObject([shown]));
});

test('Have on the watch goes to the server with the price in stock, and comes back as arrived', async () => {
  const { server } = await vendorWithPings();
  const { failure, snapshot } = await askFromWatch(JSON.stringify({ pingId: charizard.id, answer: 'have' }));
  expect(server.commands).toEqual([
    { name: 'ping:answer', payload: { pingId: charizard.id, answer: 'have', price: 350, itemId: 'row' } },
  ]);
  expect(failure).toBeUndefined();
  expect(snapshot.pings.find(({ id }) => id === charizard.id)?.answer).toBe('have');
});

test('the watch is told why an answer failed', async () => {
  const { server } = await vendorWithPings();
  server.onCommand('ping:answer', () => Promise.reject(refusedProblem({ code: 'PING_OVER' })));
  const { failure } = await askFromWatch(JSON.stringify({ pingId: charizard.id, answer: 'not' }));
  expect(failure).toBe('This ping has closed or expired');
});

test.each(['{}', 'not json', '{"pingId":"ping-Charizard","answer":"maybe"}'])(
  '%s only fetches the list',
  async (json) => {
    const { server } = await vendorWithPings();
    expect((await askFromWatch(json)).snapshot.pings).toHaveLength(2);
    expect(server.commands).toEqual([]);
  },
);

test('signing out empties the watch', async () => {
  const { store } = await vendorWithPings();
  await store.dispatch(forgetSession());
  expect(onWatch()).toEqual({ headline: 'Enter a show as a vendor on your phone', canAnswer: false, pings: [] });
});

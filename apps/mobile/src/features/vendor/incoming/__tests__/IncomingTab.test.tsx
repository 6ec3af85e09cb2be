import { MINUTE, pingRoutes } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { refusedProblem } from '../../../../lib/problem';
import { selectVendorBadge } from '../../../../store/badges';
import { charizard, incomingPing, PingServer, stocked } from '../../../../testing/pings';
import { renderPart } from '../../../../testing/render';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { ExpiryWatcher } from '../../../shared/pings/ExpiryWatcher';
import { IncomingTab } from '../IncomingTab';
import { HOLD_MS } from '../useGrip';

jest.mock('expo-keep-awake');

afterEach(() => jest.useRealTimers());

async function open(server: PingServer) {
  const part = (
    <>
      <IncomingTab />
      <ExpiryWatcher />
    </>
  );
  await renderPart(part, { me: sampleMe({ attendance: asVendor }), server });
  return server;
}

const press = (name: string | RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const price = (card: string) => screen.getByLabelText(`Price for ${card}`);
const listed = () =>
  screen
    .queryAllByText(/^(Mew|Eevee|Ditto)$/)
    .map(({ props }) => props.children)
    .sort();
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const lastSent = (server: PingServer) => server.commands.at(-1);

test('Have is one tap with the price from stock, and can be changed and withdrawn', async () => {
  const server = await open(new PingServer({ vendor: [incomingPing('Mew', { match: stocked(35) })] }));
  expect(screen.getByText('In your inventory (qty 2)')).toBeVisible();
  expect(useKeepAwake).toHaveBeenCalled();
  await press('Have · $35: Mew');
  expect(lastSent(server)?.payload).toEqual({ pingId: 'Mew', answer: 'have', price: 35, itemId: 'row' });
  expect(screen.getByText('You have it')).toBeVisible();

  fireEvent.changeText(price('Mew'), '32,50');
  await press('Update · $32.50: Mew');
  expect(lastSent(server)?.payload).toMatchObject({ price: 32.5 });

  await press('Withdraw: Mew');
  expect(lastSent(server)?.name).toBe('ping:withdraw');
  expect(price('Mew')).toHaveDisplayValue('32.50');
  await press("Don't have: Mew");
  expect(lastSent(server)?.payload).toEqual({ pingId: 'Mew', answer: 'not' });
});

test('where copies differ in price, tapping one fills in its price', async () => {
  const [cheap] = stocked(35).rows;
  const match = { qty: 3, rows: [cheap!, { ...cheap!, id: 'sealed', condition: 'Sealed', qty: 1, price: 90 }] };
  await open(new PingServer({ vendor: [incomingPing('Mew', { match })] }));
  fireEvent.press(screen.getByRole('radio', { name: /Sealed/ }));
  expect(screen.getByRole('button', { name: 'Have · $90: Mew' })).toBeEnabled();
});

test('of two copies at one price, the one that was tapped is offered, and the unlisted ones are counted', async () => {
  const [first] = stocked(35).rows;
  const match = { qty: 8, rows: [first!, { ...first!, id: 'played', condition: 'Played', qty: 1 }] };
  const server = await open(new PingServer({ vendor: [incomingPing('Mew', { match })] }));
  expect(screen.getByText('Choose from 5 more')).toBeVisible();
  fireEvent.press(screen.getByRole('radio', { name: /Played/ }));
  fireEvent.changeText(price('Mew'), '30');
  await press('Have · $30: Mew');
  expect(lastSent(server)?.payload).toMatchObject({ itemId: 'played', price: 30 });

  await press('Withdraw: Mew');
  await press('Have · $30: Mew');
  expect(screen.getByRole('radio', { name: /Played/ })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: /Near Mint/ }));
  await press('Update · $35: Mew');
  expect(lastSent(server)?.payload).toMatchObject({ itemId: 'row', price: 35 });
});

test('the price of a withdrawn offer does not pass to another copy when its own sells out', async () => {
  const [played] = stocked(35).rows;
  const mint = { ...played!, id: 'mint', price: 200 };
  const server = await open(
    new PingServer({ vendor: [incomingPing('Mew', { match: { qty: 4, rows: [played!, mint] } })] }),
  );
  await press('Have · $35: Mew');
  await press('Withdraw: Mew');
  server.lists.vendor = [incomingPing('Mew', { match: { qty: 2, rows: [mint] } })];
  await act(async () => server.changed('inventory'));
  expect(await screen.findByRole('button', { name: 'Have · $200: Mew' })).toBeEnabled();
});

test('a price that cannot be read is not sent, and a failed answer keeps what was typed', async () => {
  const server = await open(new PingServer({ vendor: [incomingPing('Mew')] }));
  fireEvent.changeText(price('Mew'), '1.2.3');
  await press('Have: Mew');
  expect(screen.getByText('Enter a price like 12.50')).toBeVisible();
  expect(server.commands).toEqual([]);

  server.onCommand('ping:answer', () => Promise.reject(refusedProblem({ code: 'SERVER_ERROR' })));
  fireEvent.changeText(price('Mew'), '12');
  await press('Have · $12: Mew');
  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(price('Mew')).toHaveDisplayValue('12');
});

test('under a finger, new pings wait and closed ones keep their place', async () => {
  const server = await open(new PingServer({ vendor: [incomingPing('Mew'), incomingPing('Eevee')] }));
  jest.useFakeTimers();
  fireEvent(screen.getByText('Mew'), 'touchStart');
  act(() => {
    server.emit('ping:new', [incomingPing('Ditto', { match: stocked(5) })]);
    server.emit('ping:closed', { pingId: 'Eevee' });
  });
  await pass(2 * HOLD_MS.touch);
  expect(listed()).toEqual(['Eevee', 'Mew']);
  expect(screen.getByText('No longer open')).toBeVisible();
  expect(screen.getByRole('button', { name: /^1 new/ })).toHaveTextContent(/1 in stock/);

  fireEvent(screen.getByText('Mew'), 'touchEnd');
  await pass(HOLD_MS.touch);
  expect(listed()).toEqual(['Ditto', 'Mew']);
});

test('a vendor who has scrolled down sees new pings when they ask, or once they have left it alone', async () => {
  const server = await open(new PingServer({ vendor: [incomingPing('Mew')] }));
  jest.useFakeTimers();
  const scrollDown = () =>
    fireEvent.scroll(screen.getByTestId('incoming-list'), { nativeEvent: { contentOffset: { x: 0, y: 60 } } });
  scrollDown();
  act(() => server.emit('ping:new', [incomingPing('Ditto')]));
  await pass(2 * HOLD_MS.touch);
  expect(listed()).toEqual(['Mew']);
  await press('1 new');
  expect(listed()).toEqual(['Ditto', 'Mew']);

  scrollDown();
  act(() => server.emit('ping:new', [incomingPing('Eevee')]));
  await pass(HOLD_MS.touch);
  await pass(HOLD_MS.lasting);
  expect(listed()).toEqual(['Ditto', 'Eevee', 'Mew']);
});

test("offline, answering is disabled and pings still expire, by the server's clock", async () => {
  const server = new PingServer();
  await open(server);
  jest.useFakeTimers();
  server.clockAheadMs = 10 * MINUTE;
  server.lists.vendor = [incomingPing('Mew')];
  await act(async () => server.setOnline(true));
  act(() => server.setOnline(false));
  expect(screen.getByRole('button', { name: 'Have: Mew' })).toBeDisabled();
  await pass(4 * MINUTE);
  expect(listed()).toEqual(['Mew']);
  await pass(2 * MINUTE);
  expect(screen.getByText('No pings right now')).toBeVisible();
});

test('pings count as unseen only while the list is out of sight', async () => {
  const server = new PingServer();
  const { store } = await renderPart(<IncomingTab />, { me: sampleMe({ attendance: asVendor }), server });
  function moveApp(state: 'active' | 'background') {
    AppState.currentState = state;
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
  }
  act(() => server.emit('ping:new', [incomingPing('Mew')]));
  expect(selectVendorBadge(store.getState())).toBe(0);
  moveApp('background');
  act(() => server.emit('ping:new', [incomingPing('Eevee')]));
  expect(selectVendorBadge(store.getState())).toBe(1);
  moveApp('active');
  expect(selectVendorBadge(store.getState())).toBe(0);
});

test('a list that failed to load says so, and loads on a retry', async () => {
  const server = new PingServer().onRoute(pingRoutes.list, () =>
    Promise.reject(refusedProblem({ code: 'RATE_LIMITED' })),
  );
  await open(server);
  expect(screen.getByText("Couldn't load this")).toBeVisible();
  server.onRoute(pingRoutes.list, () => ({ now: new Date().toISOString(), pings: [] }));
  await press('Try again');
  expect(screen.getByText('No pings right now')).toBeVisible();
});

test('a collector can be muted and unmuted from their ping', async () => {
  await open(new PingServer({ vendor: [incomingPing('Mew')] }));
  await press('More for Mew');
  await press(/Mute Ana/);
  expect(screen.getByText(/Muted/)).toBeVisible();
  await press('More for Mew');
  await press(/Unmute Ana/);
  expect(screen.queryByText(/Muted/)).toBeNull();
});

test('searches for stocked cards have a list of their own', async () => {
  const server = await open(new PingServer());
  act(() => server.emit('search:notice', { card: charizard, match: stocked(5), at: new Date().toISOString() }));
  expect(screen.queryByTestId('search-notice')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: /^Searches/ }));
  expect(screen.getByTestId('search-notice')).toHaveTextContent(/Charizard.*In your inventory \(qty 2\)/);
});

import { pingRoutes } from '@card-show/core';

import { problemOfKind, refusedProblem } from '../../../lib/problem';
import { charizard, haveAnswer, PingServer, sentPing } from '../../../testing/pings';
import { asCollector, asVendor, sampleMe, sampleShow } from '../../../testing/samples';
import { startTestStore, type TestStoreOptions } from '../../../testing/testStore';
import { selectAlerts } from '../../alerts';
import { signOut } from '../../session/thunks';
import { acceptOffer, setOutFor } from '../acceptances';
import { ANY_COPY } from '../unconfirmed';
import { selectHasSetOut, selectMyPing, selectSentPing, selectSentPings } from '../sentSelectors';
import { sendPing } from '../thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function start(server = new PingServer(), options: TestStoreOptions = {}) {
  const starting = startTestStore({ me: sampleMe({ attendance: asCollector }), server, ...options });
  await pass(100);
  const app = await starting;
  const { dispatch, getState } = app.store;
  return {
    ...app,
    server,
    ping: () => selectSentPing(getState(), 'p'),
    status: () => selectMyPing(getState(), 'p')?.status,
    alerts: () => selectAlerts(getState()),
    send: (id = 'p', wish = {}) => dispatch(sendPing(id, sampleShow.id, { ...ANY_COPY, card: charizard, ...wish })),
    commands: () => server.commands.map(({ name }) => name),
  };
}

const timeOut = () => Promise.reject(problemOfKind('timeout'));

describe('answers', () => {
  test('are listed cheapest first, with those that name no price last', async () => {
    const { server, ping } = await start(new PingServer({ collector: [sentPing('p')] }));
    server.emit('ping:response', haveAnswer('p', 'unpriced', 2, { price: null }));
    server.emit('ping:response', haveAnswer('p', 'dear', 3, { price: 100 }));
    server.emit('ping:response', haveAnswer('p', 'cheap', 4, { price: 9.5 }));
    server.emit('ping:response', haveAnswer('p', 'none', 5, { answer: 'not', notCount: 1 }));
    expect(ping()?.responses.map(({ vendorId }) => vendorId)).toEqual(['cheap', 'dear', 'unpriced']);
    expect(ping()).toMatchObject({ status: 'answered', notCount: 1 });
  });

  test('stay withdrawn when the "have" arrives after the withdrawal', async () => {
    const { server, ping, alerts } = await start(new PingServer({ collector: [sentPing('p')] }));
    server.emit('ping:response', haveAnswer('p', 'Mint', 3, { answer: 'withdrawn' }));
    server.emit('ping:response', haveAnswer('p', 'Mint', 2));
    expect(ping()?.responses).toEqual([]);
    expect(alerts()).toEqual([]);
  });

  test('and an ending that overtake their ping are kept for it', async () => {
    const { server, ping } = await start();
    server.emit('ping:closed', { pingId: 'p' });
    server.emit('ping:response', haveAnswer('p', 'Mint', 2));
    server.emit('ping:sent', sentPing('p'));
    expect(ping()).toMatchObject({ status: 'closed', responses: [{ vendorId: 'Mint' }] });
  });

  test('are not undone by a snapshot that was read before them', async () => {
    const { server, ping } = await start(new PingServer({ collector: [sentPing('p')] }));
    const arrive = server.refetchSlowly();
    server.emit('ping:response', haveAnswer('p', 'Mint', 2));
    server.emit('ping:expired', { pingId: 'p' });
    arrive();
    await pass();
    expect(ping()).toMatchObject({ status: 'expired', responses: [{ vendorId: 'Mint' }] });
  });

  test('alert the collector once, also when they were missed offline', async () => {
    const { server, alerts } = await start(new PingServer({ collector: [sentPing('p')] }));
    const answer = haveAnswer('p', 'Mint Corner', 2);
    server.setOnline(false);
    server.lists.collector = [sentPing('p', { status: 'answered', rev: 2, responses: [answer] })];
    server.setOnline(true);
    await pass();
    const [alert] = alerts();
    expect(alert).toMatchObject({ title: 'Mint Corner has Charizard', body: '$40 · Table B12' });
    server.emit('ping:response', answer);
    expect(alerts()[0]).toBe(alert);
  });

  test('warn a collector who is on the way when they are withdrawn or their price changes', async () => {
    const responses = [haveAnswer('p', 'Mint', 3, { accepted: true })];
    const { server, alerts } = await start(new PingServer({ collector: [sentPing('p', { rev: 3, responses })] }));
    server.emit('ping:response', haveAnswer('p', 'Mint', 4, { price: 55, accepted: true }));
    expect(alerts()).toMatchObject([{ title: 'Mint changed the price of Charizard', body: '$55 · Table B12' }]);
    server.emit('ping:response', haveAnswer('p', 'Mint', 5, { answer: 'withdrawn', accepted: true }));
    expect(alerts()).toMatchObject([{ title: 'Mint no longer has Charizard' }]);
  });

  test.each([
    ['withdrawn', 'Mint no longer has Charizard'],
    ['soldOut', 'Mint has sold out of Charizard'],
    ['vendorLeft', 'Mint, who had Charizard, has left the show'],
  ] as const)('that end as %s take their unread alert with them, also after expiry', async (ended, title) => {
    const { server, alerts, ping } = await start(new PingServer({ collector: [sentPing('p')] }));
    server.emit('ping:response', haveAnswer('p', 'Mint', 2));
    server.emit('ping:expired', { pingId: 'p' });
    server.emit('ping:response', haveAnswer('p', 'Mint', 4, { answer: 'withdrawn', ended }));
    expect(alerts()).toMatchObject([{ title, body: '', quiet: true }]);
    expect(ping()).toMatchObject({ responses: [], endedOffers: [{ businessName: 'Mint', ended }] });
  });

  test('stay readable after a restart offline, until signing out', async () => {
    const { server, disk } = await start(new PingServer({ collector: [sentPing('p')] }));
    server.emit('ping:response', haveAnswer('p', 'Mint', 2));
    await pass(5000);
    server.setOnline(false);
    const { store, ping } = await start(server, { disk });
    expect(ping()?.responses).toMatchObject([{ vendorId: 'Mint' }]);

    await store.dispatch(signOut());
    await pass(5000);
    expect(selectSentPings(store.getState())).toEqual([]);
    expect([...disk.items.values()].join()).not.toMatch(/Charizard|Mint/);
  });
});

describe('sending', () => {
  test('joins a vendor as a collector first', async () => {
    const server = new PingServer().onCommand('show:join', () => ({ showId: sampleShow.id }));
    const { send, commands, status } = await start(server, { me: sampleMe({ attendance: asVendor }) });
    await send();
    expect(commands()).toEqual(['show:join', 'ping:send']);
    expect(status()).toBe('open');
  });

  test('leaves nothing behind when offline or refused', async () => {
    const { server, send, status } = await start();
    server.onCommand('ping:send', () => Promise.reject(refusedProblem({ code: 'PING_RATE_LIMITED' })));
    await expect(send()).rejects.toMatchObject({ code: 'PING_RATE_LIMITED' });
    server.setOnline(false);
    await expect(send()).rejects.toMatchObject({ kind: 'offline' });
    expect(status()).toBeUndefined();
  });

  test.each([problemOfKind('timeout'), refusedProblem({ code: 'UNAVAILABLE' })])(
    'is checked by its id after "$message", for as long as that takes',
    async (problem) => {
      const server = new PingServer().onCommand('ping:send', () => Promise.reject(problem));
      const { send, status, commands } = await start(server.onRoute(pingRoutes.settle, timeOut));
      await send();
      await pass(20_000);
      expect(status()).toBe('checking');
      server.onRoute(pingRoutes.settle, () => ({ ping: sentPing('p') }));
      await pass(10_000);
      expect(status()).toBe('open');
      expect(commands()).toEqual(['ping:send']);
    },
  );

  test('the same card again, while the first send has stalled or is in doubt, leads to the first', async () => {
    let giveUp = () => {};
    const stalled = new Promise<void>((resolve) => (giveUp = resolve)).then(timeOut);
    const server = new PingServer().onCommand('ping:send', () => stalled).onRoute(pingRoutes.settle, timeOut);
    const { send, commands, status } = await start(server);
    void send('p', { note: 'Cash in hand' });
    expect(await send('second')).toBe('p');
    giveUp();
    await pass();
    expect([status(), await send('third')]).toEqual(['checking', 'p']);
    expect(commands()).toEqual(['ping:send']);
  });

  test('a "Not sent" ping again, after the card was pinged anew, leads to the live one', async () => {
    const server = new PingServer().onCommand('ping:send', timeOut).onRoute(pingRoutes.settle, () => ({ ping: null }));
    const { send, status } = await start(server);
    await send();
    await pass(100);
    expect(status()).toBe('unsent');
    server.onCommand('ping:send', ({ id }) => ({ id, ping: sentPing(id) }));
    expect([await send('anew'), await send('again')]).toEqual(['anew', 'anew']);
    expect(await send('slab', { grade: { company: 'PSA', value: 9 } })).toBe('slab');
  });

  test('that a restart cut short is ruled out, and never repeated', async () => {
    const server = new PingServer().onCommand('ping:send', () => new Promise(() => undefined));
    const { send, disk } = await start(server.onRoute(pingRoutes.settle, () => ({ ping: null })));
    void send();
    await pass(100);
    const { status, commands, alerts } = await start(server, { disk });
    expect(status()).toBe('unsent');
    expect(alerts()).toMatchObject([{ title: "Your ping for Charizard wasn't sent" }]);
    expect(commands()).toEqual(['ping:send']);
  });
});

describe('Navigate offline', () => {
  const acceptance = { pingId: 'p', vendorId: 'Mint' };

  test('is sent once on reconnecting, even after a restart', async () => {
    const { server, store, disk } = await start();
    server.setOnline(false);
    store.dispatch(acceptOffer.queue(acceptance));
    store.dispatch(acceptOffer.queue(acceptance));
    await pass(100);
    await start(server, { disk });
    for (const online of [true, false, true]) {
      server.setOnline(online);
      await pass();
    }
    expect(server.commands).toEqual([{ name: 'ping:accept', payload: acceptance }]);
  });

  test('carries the price on screen, and can be taken back before the connection returns', async () => {
    const offer = haveAnswer('p', 'Mint', 2, { price: 10 });
    const { server, store } = await start(new PingServer({ collector: [sentPing('p', { responses: [offer] })] }));
    server.onCommand('ping:take-back', () => ({})).setOnline(false);
    store.dispatch(setOutFor(offer));
    expect(selectHasSetOut(store.getState(), 'p')).toBe(true);
    store.dispatch(acceptOffer.queue({ ...acceptance, takeBack: true }));
    expect(selectHasSetOut(store.getState(), 'p')).toBe(false);
    server.setOnline(true);
    await pass(100);
    expect(server.commands).toEqual([
      { name: 'ping:accept', payload: { ...acceptance, price: 10 } },
      { name: 'ping:take-back', payload: acceptance },
    ]);
  });

  test('tells the collector if the answer was withdrawn meanwhile', async () => {
    const { server, store, alerts } = await start();
    server.onCommand('ping:accept', () => Promise.reject(refusedProblem({ code: 'NO_HAVE_ANSWER' })));
    server.setOnline(false);
    store.dispatch(acceptOffer.queue(acceptance));
    server.setOnline(true);
    await pass(20_000);
    expect(alerts()).toMatchObject([{ title: 'That vendor no longer has this card' }]);
    expect(server.commands).toHaveLength(1);
  });
});

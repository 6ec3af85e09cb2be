import { AUTO_ANSWER_OFF, autoAnswerRoutes, offerRoutes } from '@card-show/core';
import { addListener } from '@reduxjs/toolkit';

import type { PushPayload } from '../../../services/push/pushService';
import { charizard, incomingPing, PingServer, stocked } from '../../../testing/pings';
import { asVendor, sampleMe } from '../../../testing/samples';
import { startTestStore } from '../../../testing/testStore';
import { alertReceived } from '../../alerts';
import { selectVendorBadge } from '../../badges';
import { selectIncomingPings } from '../incomingSelectors';
import { categoryToggled, collectorMuted, collectorUnmuted, scopeChosen } from '../preferences';
import { answerPing } from '../thunks';
import { BURST } from '../vendorAlerts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function start(server = new PingServer()) {
  const starting = startTestStore({ me: sampleMe({ attendance: asVendor, alertWords: ['Umbreon'] }), server });
  await pass(BURST.longestMs);
  const { store } = await starting;
  const alerts: PushPayload[] = [];
  store.dispatch(addListener({ actionCreator: alertReceived, effect: ({ payload }) => void alerts.push(payload) }));
  const pings = () => selectIncomingPings(store.getState());
  return { server, store, alerts, pings, ids: () => pings().map(({ id }) => id) };
}

const answered = (answer: 'have' | 'not', rev = 2, accepted = false) => ({ answer, price: null, accepted, rev });
const magic = (id: string) => incomingPing(id, { card: { ...charizard, name: id, category: 'mtg' } });

describe('the list', () => {
  test('takes a repeated ping once, and keeps its answer', async () => {
    const { server, pings } = await start();
    const ping = incomingPing('a');
    server.emit('ping:new', [ping]);
    server.emit('ping:answered', { pingId: 'a', myAnswer: answered('have') });
    server.emit('ping:new', [ping]);
    expect(pings()).toEqual([{ ...ping, myAnswer: answered('have') }]);
  });

  test('keeps an ending or an answer that overtakes its ping', async () => {
    const { server, pings } = await start();
    server.emit('ping:expired', { pingId: 'gone' });
    server.emit('ping:answered', { pingId: 'a', myAnswer: answered('not') });
    server.emit('ping:new', [incomingPing('gone'), incomingPing('a')]);
    expect(pings()).toMatchObject([{ id: 'a', myAnswer: { answer: 'not' } }]);
  });

  test('is not set back by a snapshot that races live events', async () => {
    const [closing, open] = [incomingPing('closing'), incomingPing('open')];
    const { server, pings } = await start(new PingServer({ vendor: [closing, open, incomingPing('missed ending')] }));
    server.lists.vendor = [closing, { ...open, match: stocked(5) }];
    const arrive = server.refetchSlowly();
    server.emit('ping:closed', { pingId: 'closing' });
    server.emit('ping:answered', { pingId: 'open', myAnswer: answered('have') });
    server.emit('ping:new', [incomingPing('meanwhile')]);
    arrive();
    await pass();
    expect(pings()).toMatchObject([
      { id: 'open', match: { qty: 2 }, myAnswer: { answer: 'have' } },
      { id: 'meanwhile' },
    ]);
  });

  test('ignores an older snapshot that arrives after a newer one', async () => {
    const { server, ids } = await start(new PingServer({ vendor: [incomingPing('old')] }));
    const arrive = server.refetchSlowly();
    server.lists.vendor = [incomingPing('new')];
    server.changed('inventory');
    await pass();
    arrive();
    await pass();
    expect(ids()).toEqual(['new']);
  });

  test('is ordered by what needs the vendor most, and hides nothing', async () => {
    const pest = { ...incomingPing('').collector, id: 'pest' };
    const vendor = [
      incomingPing('coming', { myAnswer: answered('have', 3, true) }),
      incomingPing('match', { match: stocked(5) }),
      incomingPing('offered', { match: stocked(5), myAnswer: answered('have') }),
      incomingPing('Umbreon'),
      magic('older chosen'),
      magic('newer chosen'),
      incomingPing('other'),
      { ...magic('passed'), myAnswer: answered('not') },
      incomingPing('muted', { collector: pest, match: stocked(5) }),
    ];
    const { store, ids } = await start(new PingServer({ vendor }));
    for (const action of [scopeChosen('categories'), categoryToggled('mtg'), collectorMuted(pest)])
      store.dispatch(action);
    expect(ids()).toEqual([
      'coming',
      'match',
      'offered',
      'Umbreon',
      'newer chosen',
      'older chosen',
      'passed',
      'muted',
      'other',
    ]);
    expect(selectVendorBadge(store.getState())).toBe(4);
  });

  test('answers from a notification or the watch with the price in stock', async () => {
    const { server, store } = await start(new PingServer({ vendor: [incomingPing('a', { match: stocked(35) })] }));
    await store.dispatch(answerPing({ pingId: 'a', answer: 'have' }));
    expect(server.commands).toEqual([
      { name: 'ping:answer', payload: { pingId: 'a', answer: 'have', price: 35, itemId: 'row' } },
    ]);
  });
});

describe('alerts', () => {
  test('a lone ping can be answered from its alert, and a repeat is silent', async () => {
    const { server, alerts } = await start();
    const ping = incomingPing('Mew', { match: stocked(5) });
    for (let times = 0; times < 2; times++) {
      server.emit('ping:new', [ping]);
      await pass(BURST.longestMs);
    }
    expect(alerts).toMatchObject([
      { title: 'Ana wants Mew', body: expect.stringContaining('In your inventory (qty 2)'), pingId: 'Mew' },
    ]);
  });

  test('a burst in several messages makes one, which names the match', async () => {
    const { server, alerts } = await start();
    for (let at = 0; at < 50; at++) {
      server.emit('ping:new', [incomingPing(`Card ${at}`, { match: at === 7 ? stocked(5) : null })]);
      await pass(20);
    }
    await pass(BURST.longestMs);
    expect(alerts).toMatchObject([{ title: '50 new pings', body: '1 in your inventory · Including Card 7' }]);
  });

  test('a stream that never pauses still alerts', async () => {
    const { server, alerts } = await start();
    for (let at = 0; at < 60; at++) {
      server.emit('ping:new', [incomingPing(`Card ${at}`)]);
      await pass(BURST.gapMs / 2);
    }
    expect(alerts).toHaveLength(2);
  });

  test('can be limited to matches, to categories, or by muting', async () => {
    const { server, store, alerts } = await start();
    async function arrive(...pings: ReturnType<typeof incomingPing>[]) {
      for (const ping of pings) {
        server.emit('ping:new', [ping]);
        await pass(BURST.longestMs);
      }
      return alerts.splice(0).map(({ pingId }) => pingId);
    }
    const match = (id: string) => incomingPing(id, { match: stocked(5) });
    store.dispatch(scopeChosen('matches'));
    store.dispatch(categoryToggled('mtg'));
    expect(await arrive(magic('a'), match('b'))).toEqual(['b']);
    store.dispatch(scopeChosen('categories'));
    expect(await arrive(magic('c'), incomingPing('d'), match('e'))).toEqual(['c', 'e']);
    store.dispatch(collectorMuted({ id: 'ana', displayName: 'Ana' }));
    expect(await arrive(match('f'))).toEqual([]);
    store.dispatch(collectorUnmuted('ana'));
    expect(await arrive(match('g'))).toEqual(['g']);
  });

  test('an alert word gets through any scope, and claims no stock', async () => {
    const { server, store, alerts } = await start();
    store.dispatch(scopeChosen('matches'));
    server.emit('ping:new', [incomingPing('Umbreon VMAX'), incomingPing('Mew')]);
    await pass(BURST.longestMs);
    expect(alerts).toMatchObject([{ pingId: 'Umbreon VMAX', body: expect.stringMatching(/^Alert: Umbreon · Base/) }]);
  });

  test('what happened offline alerts on reconnecting', async () => {
    const ping = incomingPing('Mew', { myAnswer: answered('have') });
    const { server, alerts } = await start(new PingServer({ vendor: [ping] }));
    server.setOnline(false);
    server.lists.vendor = [{ ...ping, myAnswer: answered('have', 3, true) }, incomingPing('Eevee')];
    server.setOnline(true);
    await pass(BURST.longestMs);
    expect(alerts.map(({ title }) => title)).toEqual(['Ana is on the way', 'Ana wants Eevee']);
  });

  test('a ping that the stock answers raises none until someone is coming, unless its answer never comes', async () => {
    const settings = { ...AUTO_ANSWER_OFF, on: true, maxPrice: 50, away: false };
    const { server, alerts } = await start(new PingServer().onRoute(autoAnswerRoutes.read, () => settings));
    const priced = (id: string, price: number) => incomingPing(id, { match: stocked(price) });
    server.emit('ping:new', [priced('Mew', 5), priced('Dear', 500), priced('Held', 5)]);
    await pass(2 * BURST.gapMs);
    server.emit('ping:answered', { pingId: 'Mew', myAnswer: answered('have') });
    await pass(BURST.longestMs);
    expect(alerts.splice(0).map(({ pingId }) => pingId)).toEqual(['Dear', 'Held']);

    const copy = { ...stocked(5).rows[0]!, name: 'Mew' };
    server.emit('ping:answered', {
      pingId: 'Mew',
      myAnswer: { ...answered('have', 3, true), copy, acceptedPrice: 5, location: 'Binder 3' },
    });
    await pass();
    expect(alerts).toMatchObject([{ title: 'Ana is on the way', body: 'Mew · Near Mint · $5 · Binder 3' }]);
  });

  test("mutes made offline reach the server, and join another device's", async () => {
    const stored = new Set(['kim', 'rex']);
    const { server, store } = await start(
      new PingServer()
        .onRoute(offerRoutes.muted, () => ({ muted: [...stored].map((id) => ({ id, displayName: id })) }))
        .onRoute(
          offerRoutes.setMuted,
          ({ params: { id }, body }) => (body.muted ? stored.add(id) : stored.delete(id), {}),
        ),
    );
    server.setOnline(false);
    store.dispatch(collectorMuted({ id: 'ana', displayName: 'Ana' }));
    store.dispatch(collectorUnmuted('kim'));
    stored.add('lee').delete('rex');
    await pass();
    server.setOnline(true);
    await pass(BURST.longestMs);
    expect([...stored]).toEqual(['lee', 'ana']);
    expect(store.getState().pingPreferences.muted.map(({ id }) => id)).toEqual([...stored]);
  });

  test('a search notice is quiet', async () => {
    const { server, alerts } = await start();
    server.emit('search:notice', { card: charizard, match: stocked(5), at: new Date().toISOString() });
    expect(alerts).toMatchObject([{ title: 'A collector is looking at Charizard', quiet: true }]);
  });
});

import { accountRoutes, route, type Position } from '@card-show/core';
import * as z from 'zod';

import { MemoryServer } from '../../testing/memoryServer';
import { asCollector, sampleMe, sampleShow } from '../../testing/samples';
import { startTestStore } from '../../testing/testStore';
import { foregrounded, showLeft } from '../actions';
import { notify } from '../alerts';
import { api, read } from '../api';
import { explanationAnswered, locate, LOCATION_DEADLINE_MS, selectDevice } from '../device';
import { selectMe } from '../session/slice';
import { signOut } from '../session/thunks';

const planRoute = route({ method: 'GET', path: '/plan', summary: '', reply: z.object({ plan: z.string() }) });
const { plan } = api.injectEndpoints({
  endpoints: (build) => ({ plan: read(build, planRoute, ['floor'], { offline: true }) }),
}).endpoints;

const serving = (text: string) => new MemoryServer().onRoute(planRoute, () => ({ plan: text }));
const settled = () => new Promise((resolve) => setImmediate(resolve));

describe('the query cache', () => {
  test('fetches again when data goes stale during a fetch', async () => {
    const replies: ((reply: { plan: string }) => void)[] = [];
    const server = new MemoryServer().onRoute(planRoute, () => new Promise((resolve) => replies.push(resolve)));
    const { store } = await startTestStore({ server });
    store.dispatch(plan.initiate());
    await settled();
    server.changed('floor');
    replies[0]!({ plan: 'old' });
    await settled();
    replies[1]!({ plan: 'new' });
    await settled();
    expect(plan.select()(store.getState()).data).toEqual({ plan: 'new' });
  });

  test('refetches on a return to the foreground', async () => {
    const { store, server } = await startTestStore();
    server.onRoute(accountRoutes.me, () => sampleMe({ xp: 10 }));
    store.dispatch(foregrounded());
    await settled();
    expect(selectMe(store.getState())?.xp).toBe(10);
  });

  test('shows an offline copy after a restart, though it went stale unwatched', async () => {
    const first = await startTestStore({ server: serving('Hall A') });
    await first.store.dispatch(plan.initiate(undefined, { subscribe: false }));
    first.server.changed('floor');
    await first.persistor.flush();

    const server = serving('Hall B');
    server.setOnline(false);
    const { store } = await startTestStore({ disk: first.disk, server });
    expect(await store.dispatch(plan.initiate())).toMatchObject({
      data: { plan: 'Hall A' },
      error: { kind: 'offline' },
    });
    expect(selectMe(store.getState())).toEqual(sampleMe());

    server.setOnline(true);
    await settled();
    expect(plan.select()(store.getState()).data).toEqual({ plan: 'Hall B' });
  });
});

describe('the session', () => {
  test('leaves nothing in memory or storage after signing out offline', async () => {
    const me = sampleMe({ attendance: asCollector });
    const { store, server, disk, persistor } = await startTestStore({ me, server: serving('Secret hall') });
    await store.dispatch(plan.initiate());
    store.dispatch(notify({ id: 'alert', kind: 'deals', title: 'Secret deal' }));
    await persistor.flush();
    const traces = new RegExp(`Secret|session-token|${me.email}|${sampleShow.id}`);
    expect(JSON.stringify([...disk.items])).toMatch(traces);

    server.setOnline(false);
    await store.dispatch(signOut());
    await settled();
    expect(JSON.stringify([...disk.items, store.getState()])).not.toMatch(traces);
  });

  test('learns on reconnecting that the show is over', async () => {
    const { server, listen } = await startTestStore({ me: sampleMe({ attendance: asCollector }) });
    const left: string[] = [];
    listen({ actionCreator: showLeft, effect: ({ payload }) => void left.push(payload.showId) });
    server.setOnline(false);
    server.onRoute(accountRoutes.me, () => sampleMe());
    server.setOnline(true);
    await settled();
    expect(left).toEqual([sampleShow.id]);
  });
});

describe('locating', () => {
  const here = { lat: 1, lng: 2 };

  test.each([
    [true, { status: 'found', position: here }, 1],
    [false, { status: 'unasked' }, 0],
  ])('explains before the system asks (going on: %s)', async (goOn, result, asks) => {
    const ask = jest.fn(async () => 'granted' as const);
    const locator = { ask, permission: async () => 'unasked' as const, position: async () => here };
    const { store } = await startTestStore({ services: { locator } });
    const locating = store.dispatch(locate({ ask: true }));
    await settled();
    expect(selectDevice(store.getState()).explainingLocation).toBe(true);
    expect(ask).not.toHaveBeenCalled();
    store.dispatch(explanationAnswered(goOn));
    expect(await locating).toEqual(result);
    expect(ask).toHaveBeenCalledTimes(asks);
  });

  test('gives up on a position that never comes', async () => {
    const granted = async () => 'granted' as const;
    const locator = { ask: granted, permission: granted, position: () => new Promise<Position>(() => undefined) };
    const { store } = await startTestStore({ services: { locator } });
    jest.useFakeTimers();
    const locating = store.dispatch(locate({ ask: true }));
    await jest.advanceTimersByTimeAsync(LOCATION_DEADLINE_MS);
    jest.useRealTimers();
    expect(await locating).toEqual({ status: 'unavailable' });
  });
});

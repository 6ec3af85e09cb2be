import { messageRoutes, MINUTE, route, SECOND } from '@card-show/core';
import * as z from 'zod';

import { problemOfKind } from '../../lib/problem';
import { MemoryServer } from '../../testing/memoryServer';
import { startTestStore } from '../../testing/testStore';
import { api, read } from '../api';
import { viewClosed, viewOpened } from '../changes';
import { messagesSeen } from '../inbox/slice';

const thingRoute = route({
  method: 'GET',
  path: '/shows/:id/thing',
  summary: '',
  params: z.object({ id: z.string() }),
});
const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    ofFloor: read(build, thingRoute, ['floor']),
    ofMap: read(build, thingRoute, ['map']),
    ofRaffles: read(build, thingRoute, ['raffles']),
  }),
});

const NO_MESSAGES = { messages: [], unread: 0, next: null };

/** Keeps the query for two shows. `fetchedWithin` lets time pass, and returns the shows that were asked for. */
async function keep(name: keyof typeof endpoints) {
  const fetched: string[] = [];
  const server = new MemoryServer().onRoute(thingRoute, ({ params }) => fetched.push(params.id));
  const { store } = await startTestStore({ server });
  [viewOpened(['map', 'raffles']), viewClosed(['map', 'raffles'])].forEach(store.dispatch);
  for (const id of ['here', 'elsewhere']) await store.dispatch(endpoints[name].initiate({ params: { id } }));
  fetched.length = 0;
  const fetchedWithin = (ms: number) => jest.advanceTimersByTimeAsync(ms).then(() => fetched.splice(0));
  return { store, server, fetchedWithin };
}

beforeEach(() => void jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => void jest.useRealTimers());

test("a change fetches that show's query alone", async () => {
  const { server, fetchedWithin } = await keep('ofFloor');
  server.changed('floor', 'here');
  expect(await fetchedWithin(SECOND)).toEqual(['here']);
});

test('what nobody is looking at is fetched once, when its screen opens, and only if it changed', async () => {
  const { store, server, fetchedWithin } = await keep('ofRaffles');
  server.changed('raffles', 'here');
  server.changed('raffles', 'here');
  expect(await fetchedWithin(30 * MINUTE)).toEqual([]);
  store.dispatch(viewOpened(['raffles']));
  expect(await fetchedWithin(SECOND)).toEqual(['here', 'elsewhere']);
  [viewClosed(['raffles']), viewOpened(['raffles'])].forEach(store.dispatch);
  expect(await fetchedWithin(30 * MINUTE)).toEqual([]);
});

test("the map's offline copy catches up unseen, ten minutes after a change", async () => {
  const { server, fetchedWithin } = await keep('ofMap');
  server.changed('map', 'here');
  expect(await fetchedWithin(9 * MINUTE)).toEqual([]);
  expect(await fetchedWithin(2 * MINUTE)).toContain('here');
  expect(await fetchedWithin(30 * MINUTE)).toEqual([]);
});

test('a change that a crowd has heard is fetched at a random moment', async () => {
  const { server, fetchedWithin } = await keep('ofFloor');
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  server.emit('data:changed', { changes: [{ kind: 'floor', id: 'here', spreadMs: 20 * SECOND }] });
  random.mockRestore();
  expect(await fetchedWithin(8 * SECOND)).toEqual([]);
  expect(await fetchedWithin(4 * SECOND)).toContain('here');
});

describe('after a handshake that names no change', () => {
  const flicker = (server: MemoryServer) => (server.setOnline(false), server.setOnline(true, []));

  test('only a query whose fetch failed is fetched', async () => {
    const { server, fetchedWithin } = await keep('ofFloor');
    jest.spyOn(server.transport, 'request').mockRejectedValueOnce(problemOfKind('offline'));
    server.changed('floor', 'here');
    await fetchedWithin(SECOND);
    flicker(server);
    expect(await fetchedWithin(SECOND)).toEqual(['here']);
  });

  test('a screen that was opened offline catches up', async () => {
    const { store, server, fetchedWithin } = await keep('ofRaffles');
    server.changed('raffles', 'here');
    server.setOnline(false);
    store.dispatch(viewOpened(['raffles']));
    server.setOnline(true, []);
    expect(await fetchedWithin(SECOND)).toContain('here');
  });

  test.each([
    ['failed', () => Promise.reject(problemOfKind('offline'))],
    ['is stuck', () => new Promise(() => undefined)],
  ])('a slice whose fetch %s is fetched, once', async (_name, reply) => {
    const { server, fetchedWithin } = await keep('ofFloor');
    const inbox = jest.fn().mockImplementationOnce(reply).mockReturnValue(NO_MESSAGES);
    server.onRoute(messageRoutes.inbox, inbox).changed('inbox');
    for (const calls of [1, 2, 2]) {
      await fetchedWithin(100);
      expect(inbox).toHaveBeenCalledTimes(calls);
      flicker(server);
    }
  });

  test('messages that were read offline are marked', async () => {
    const { store, server, fetchedWithin } = await keep('ofFloor');
    const markRead = jest.fn();
    server
      .onRoute(messageRoutes.markRead, markRead)
      .onRoute(messageRoutes.inbox, () => NO_MESSAGES)
      .changed('inbox');
    await fetchedWithin(100);
    server.setOnline(false);
    store.dispatch(messagesSeen({ from: 1, through: 1 }));
    server.setOnline(true, []);
    await fetchedWithin(100);
    expect(markRead).toHaveBeenCalledTimes(1);
  });
});

test('a fetch that fails while the connection stays up is tried again', async () => {
  const { server, fetchedWithin } = await keep('ofFloor');
  jest.spyOn(server.transport, 'request').mockRejectedValueOnce(problemOfKind('timeout'));
  server.changed('floor', 'here');
  expect(await fetchedWithin(SECOND)).toEqual([]);
  expect(await fetchedWithin(MINUTE)).toEqual(['here']);
});

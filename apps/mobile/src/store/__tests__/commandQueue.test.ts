import { SECOND } from '@card-show/core';

import { problemOfKind, refusedProblem } from '../../lib/problem';
import { MemoryServer } from '../../testing/memoryServer';
import { startTestStore } from '../../testing/testStore';
import { selectAlerts } from '../alerts';
import { acceptOffer } from '../pings/acceptances';

const accept = (pingId: string, vendorId = 'vendor') => acceptOffer.queue({ pingId, vendorId });

/** A server that fails with `problems[pingId]` once, and notes what it took. */
function serverWith(problems: Record<string, unknown> = {}) {
  const taken: string[] = [];
  const server = new MemoryServer().onCommand('ping:accept', ({ pingId, vendorId }) => {
    const problem = problems[pingId];
    problems[pingId] = undefined;
    if (problem) throw problem;
    taken.push(`${pingId} ${vendorId}`);
    return {} as never;
  });
  return { server, taken };
}

beforeEach(() => void jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => void jest.useRealTimers());

test('commands made offline survive a restart, and go once, in order', async () => {
  const first = await startTestStore();
  first.server.setOnline(false);
  [accept('a'), accept('a'), accept('b')].forEach(first.store.dispatch);
  await first.persistor.flush();

  const { server, taken } = serverWith();
  const { store } = await startTestStore({ disk: first.disk, server });
  await jest.advanceTimersByTimeAsync(10 * SECOND);
  expect(taken).toEqual(['a vendor', 'b vendor']);
  expect(acceptOffer.selectWaiting(store.getState())).toEqual([]);
});

test.each([
  ['a time-out holds back all', problemOfKind('timeout'), ['a first', 'a second', 'b vendor']],
  [
    "a server's failure holds back its subject alone",
    refusedProblem({ code: 'SERVER_ERROR', message: '' }),
    ['b vendor', 'a first', 'a second'],
  ],
])('%s, until a second try', async (_name, problem, order) => {
  const { server, taken } = serverWith({ a: problem });
  const { store } = await startTestStore({ server });
  server.setOnline(false);
  [accept('a', 'first'), accept('a', 'second'), accept('b')].forEach(store.dispatch);
  server.setOnline(true);
  await jest.advanceTimersByTimeAsync(10 * SECOND);
  expect(taken).toEqual(order);
});

test('a refused command leaves the queue, and the person is told', async () => {
  const { server, taken } = serverWith({ a: refusedProblem({ code: 'NOT_FOUND', message: 'Gone' }) });
  const { store } = await startTestStore({ server });
  store.dispatch(accept('a'));
  await jest.advanceTimersByTimeAsync(10 * SECOND);
  expect([taken, acceptOffer.selectWaiting(store.getState())]).toEqual([[], []]);
  expect(selectAlerts(store.getState())).toMatchObject([{ title: 'Gone' }]);
});

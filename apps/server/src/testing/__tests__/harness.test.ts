import { accountRoutes, DAY } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '..';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-03-06T16:00:00.000Z' })));
afterAll(() => server.close());

test('what a person has heard includes a broadcast that was still queued', async () => {
  const show = await server.show();
  const collector = await server.collector(show);
  // A crowd that the queue does not write to at once.
  const vendors = await Promise.all(Array.from({ length: 40 }, () => server.vendor(show)));
  const { id: pingId } = await collector.ping(show.id, (await server.card(collector, show)).id);
  const listener = vendors.at(-1)!;
  expect(await listener.events('ping:new')).toHaveLength(1);

  await collector.send('ping:close', { pingId });
  expect(await listener.events('ping:closed')).toMatchObject([{ pingId }]);
});

test('a server that is put back has its earlier accounts and time, and nothing newer', async () => {
  const putBack = await server.saveState();
  const savedAt = server.now();
  const show = await server.show();
  const collector = await server.collector(show);
  await server.advance(DAY / 2);

  await putBack();
  expect(server.now()).toBe(savedAt);
  await expect(collector.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(server.collector(show)).rejects.toMatchObject({ code: 'NO_LIVE_SHOW' });
  expect((await server.show()).organizer.id).toBe(show.organizer.id);
});

import { contentRoutes, DAY, raffleRoutes, showMapRoutes, showRoutes, walkRoutes, wantRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing';
import { startDemo } from '../demo';

let t: TestServer;
let stop: AbortController;
beforeAll(async () => void (t = await startTestServer()));
afterAll(async () => {
  stop.abort();
  await t.close();
});

async function runDemo() {
  stop?.abort();
  stop = new AbortController();
  const code = /Show code +(\w{6})/.exec(await startDemo(t.ctx, { localUrl: t.url, signal: stop.signal }))![1]!;
  const collector = await t.person();
  const { showId: id } = await collector.send('show:join', { code, role: 'collector' });
  return { collector, show: { id, code, organizer: collector } };
}

test('simulated vendors answer the card to try from their stock, in a furnished hall', async () => {
  const { collector, show } = await runDemo();
  await collector.ping(show.id, (await t.card(collector, show)).id);

  await expect.poll(() => collector.events('ping:response'), { timeout: 30_000 }).toHaveLength(5);
  expect(
    (await collector.events('ping:response')).map(({ answer, price, table }) => [answer, price, table?.label]).sort(),
  ).toEqual([
    ['have', 380, 'B7'],
    ['have', 415, 'E2'],
    ['have', 450, 'D9'],
    ['have', 520, 'C3'],
    ['not', null, 'A4'],
  ]);
  expect((await collector.events('ping:response')).filter(({ auto }) => auto)).toHaveLength(4);
  const params = { id: show.id };
  const map = await collector.call(showMapRoutes.read, { params });
  expect([map.tables.length, map.vendors.length, map.binders.length]).toEqual([60, 8, 4]);
  expect((await collector.call(raffleRoutes.list, { params })).raffles).toMatchObject([{ status: 'open' }]);
  expect((await collector.call(contentRoutes.sponsors)).sponsors).toHaveLength(4);
});

test("the demo's list has offers for all but its slab, which a vendor offers under Wanted here", async () => {
  const { show } = await runDemo();
  const sam = await t.person({ email: 'collector@example.com' });
  await sam.send('show:join', { code: show.code, role: 'collector' });
  const offered = async () =>
    new Set((await sam.call(walkRoutes.offers, { params: { id: show.id } })).offers.map(({ wantId }) => wantId)).size;
  expect([await offered(), (await sam.call(wantRoutes.list)).wants.length]).toEqual([9, 10]);
  await sam.call(walkRoutes.showWants, { body: { on: true } });
  await expect.poll(offered, { timeout: 30_000, interval: 250 }).toBe(10);
});

test('a second run keeps the show, and a run weeks later has a live one again', async () => {
  const { show } = await runDemo();
  expect((await runDemo()).show.code).toBe(show.code);
  await t.advance(40 * DAY);
  const later = await runDemo();
  expect(later.show.code).not.toBe(show.code);
  expect((await later.collector.call(showRoutes.list)).shows).toHaveLength(2);
});

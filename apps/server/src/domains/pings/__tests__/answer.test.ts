import { MINUTE, pingRoutes } from '@card-show/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';

let t: TestServer;
let show: TestShow;
let collector: Person;
let vendor: Person;
let pingId: string;

const first = async (person: Person, role: 'vendor' | 'collector'): Promise<any> =>
  (await person.call(pingRoutes.list, { params: { id: show.id }, query: { role } })).pings[0];

beforeAll(async () => void (t = await startTestServer()));
afterAll(() => t.close());
beforeEach(async () => {
  show = await t.show();
  collector = await t.collector(show);
  vendor = await t.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
  pingId = (await collector.ping(show.id, (await t.card(collector, show)).id)).id;
});

test('only the collector sees answers: "have" by price, "not" as a count', async () => {
  const [cheap, unpriced, without] = await Promise.all([t.vendor(show), t.vendor(show), t.vendor(show)]);
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 120.5 });
  await unpriced.send('ping:answer', { pingId, answer: 'have' });
  await cheap.send('ping:answer', { pingId, answer: 'have', price: 99.99 });
  await without.send('ping:answer', { pingId, answer: 'not', price: 5 });

  expect((await collector.events('ping:response'))[0]).toMatchObject({
    pingId,
    vendorId: vendor.id,
    answer: 'have',
    price: 120.5,
    table: { label: 'B12' },
    businessName: 'Mint Corner',
    status: 'answered',
  });
  expect(await first(collector, 'collector')).toMatchObject({
    status: 'answered',
    notCount: 1,
    responses: [{ price: 99.99, table: null }, { price: 120.5 }, { price: null }],
  });
  expect(await without.events('ping:response')).toEqual([]);
  expect((await first(without, 'vendor')).myAnswer).toMatchObject({ answer: 'not', price: null });
});

test('an answer can be changed or withdrawn, and a repeat changes nothing', async () => {
  await expect(vendor.send('ping:withdraw', { pingId })).rejects.toMatchObject({ code: 'NO_ANSWER' });
  await vendor.send('ping:answer', { pingId, answer: 'not' });
  await vendor.send('ping:answer', { pingId, answer: 'not' });
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 10 });
  await vendor.send('ping:withdraw', { pingId });

  expect(await collector.events('ping:response')).toMatchObject([
    { answer: 'not', notCount: 1, rev: 2, status: 'open' },
    { answer: 'have', notCount: 0, rev: 3 },
    { answer: 'withdrawn', price: null, rev: 4 },
  ]);
  expect(await first(collector, 'collector')).toMatchObject({ responses: [], notCount: 0, rev: 4 });
});

test('answers that come at once are all counted', async () => {
  const vendors = await Promise.all(Array.from({ length: 10 }, () => t.vendor(show)));
  await Promise.all(vendors.map((each, n) => each.send('ping:answer', { pingId, answer: n < 4 ? 'have' : 'not' })));
  const ping = await first(collector, 'collector');
  expect([ping.responses.length, ping.notCount, ping.rev]).toEqual([4, 6, 11]);
  expect((await collector.events('xp:changed')).filter(({ reason }) => reason === 'answeredPing')).toHaveLength(1);
});

test('after expiry nobody can answer, and the answers can still be read and accepted', async () => {
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 10 });
  await t.advance(15 * MINUTE);
  await expect(vendor.send('ping:answer', { pingId, answer: 'have' })).rejects.toMatchObject({ code: 'PING_OVER' });
  await collector.send('ping:accept', { pingId, vendorId: vendor.id });
  expect(await first(collector, 'collector')).toMatchObject({
    status: 'expired',
    responses: [{ price: 10, accepted: true }],
  });
});

test('commands from the wrong person are refused', async () => {
  const outsider = await t.vendor(await t.show());
  const answer = { pingId, answer: 'have' } as const;
  await expect(outsider.send('ping:answer', answer)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  await expect((await t.collector(show)).send('ping:answer', answer)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  await t.vendor(show, { person: collector });
  await expect(collector.send('ping:answer', answer)).rejects.toMatchObject({ code: 'OWN_PING' });
  await expect(vendor.send('ping:close', { pingId })).rejects.toMatchObject({ code: 'NOT_YOUR_PING' });
  expect((await first(collector, 'collector')).status).toBe('open');
});

import { randomUUID } from 'node:crypto';

import { MINUTE, pingRoutes, showRoutes } from '@card-show/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { abandonedPings } from '../schema';

let t: TestServer;
let show: TestShow;
let collector: Person;
let vendor: Person;
let cardId: string;

const list = async (person: Person, role: 'vendor' | 'collector'): Promise<any[]> =>
  (await person.call(pingRoutes.list, { params: { id: show.id }, query: { role } })).pings;
const received = async (person: Person) => (await person.events('ping:new')).flat();
const outcomes = async (sends: Promise<unknown>[]) =>
  (
    await Promise.all(
      sends.map((send) =>
        send.then(
          () => 'ok',
          ({ code }) => code,
        ),
      ),
    )
  ).sort();

beforeAll(async () => void (t = await startTestServer({ frozenAt: '2027-03-06T16:00:00Z' })));
afterAll(() => t.close());
beforeEach(async () => {
  show = await t.show();
  collector = await t.collector(show, { name: 'Mia' });
  vendor = await t.vendor(show);
  cardId = (await t.card(collector, show)).id;
});

test('a ping reaches every attending vendor, and nobody else', async () => {
  const second = await t.vendor(show);
  const elsewhere = await t.vendor(await t.show());
  const bystander = await t.collector(show);
  await t.vendor(show, { person: collector });

  const note = '"] <b>50%</b> 喷火龙 \\';
  const ping = await collector.ping(show.id, cardId, { note, grade: { company: 'psa', value: 9.5 } });

  expect(ping).toMatchObject({ status: 'open', reached: 2 });
  for (const person of [vendor, second]) {
    const live = await received(person);
    expect(live).toMatchObject([
      {
        id: ping.id,
        note,
        match: null,
        card: { name: 'Charizard' },
        grade: { company: 'PSA', value: 9.5 },
        collector: { displayName: 'Mia' },
      },
    ]);
    expect(await list(person, 'vendor')).toEqual(live);
    expect(JSON.stringify(live)).not.toContain('@');
  }
  for (const person of [elsewhere, bystander, collector]) expect(await received(person)).toEqual([]);
  expect(await list(collector, 'vendor')).toEqual([]);
  await expect(list(bystander, 'vendor')).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
});

test('a repeated id makes one ping, however the repeats are timed', async () => {
  const id = randomUUID();
  const together = await Promise.all([1, 2, 3].map(() => collector.ping(show.id, cardId, { id })));
  const later = await collector.ping(show.id, 'another card', { id, note: 'changed' });

  for (const ping of together) expect(ping).toEqual(later);
  expect(await received(vendor)).toHaveLength(1);
  const other = await t.collector(show);
  await expect(other.ping(show.id, cardId, { id })).rejects.toMatchObject({ code: 'PING_ID_USED' });
});

test('five open pings is the most, also from two devices at once, and answered ones count', async () => {
  const devices = [collector, await t.person({ email: collector.email })];
  const sends = Array.from({ length: 12 }, (_, n) => devices[n % 2]!.ping(show.id, cardId));
  expect(await outcomes(sends)).toEqual([...Array(7).fill('TOO_MANY_OPEN_PINGS'), ...Array(5).fill('ok')]);

  const [{ id: pingId }] = await list(collector, 'collector');
  await vendor.send('ping:answer', { pingId, answer: 'have' });
  await expect(collector.ping(show.id, cardId)).rejects.toMatchObject({ code: 'TOO_MANY_OPEN_PINGS' });
  await collector.send('ping:close', { pingId });
  expect((await collector.ping(show.id, cardId)).status).toBe('open');
});

test('a collector may send 30 pings in ten minutes', async () => {
  for (let n = 0; n < 30; n += 1)
    await collector.send('ping:close', { pingId: (await collector.ping(show.id, cardId)).id });
  await t.advance(10 * MINUTE - 1);
  await expect(collector.ping(show.id, cardId)).rejects.toMatchObject({ code: 'PING_RATE_LIMITED' });
  await t.advance(1);
  expect((await collector.ping(show.id, cardId)).status).toBe('open');
});

test('a burst arrives whole, each ping once', async () => {
  const senders = await Promise.all([1, 2, 3, 4].map(() => t.collector(show)));
  const sent = await Promise.all(senders.flatMap((sender) => [1, 2, 3, 4, 5].map(() => sender.ping(show.id, cardId))));
  expect((await received(vendor)).map(({ id }) => id).sort()).toEqual(sent.map(({ id }) => id).sort());
});

test('settling finds a ping that was stored, and bars one that was not', async () => {
  const settle = async (id: string) => (await collector.call(pingRoutes.settle, { params: { id } })).ping;
  const sent = await collector.ping(show.id, cardId);
  expect(await settle(sent.id)).toEqual(sent);

  const id = randomUUID();
  expect(await settle(id)).toBeNull();
  await expect(collector.ping(show.id, cardId, { id })).rejects.toMatchObject({ code: 'PING_ID_USED' });
  expect((await vendor.call(pingRoutes.settle, { params: { id: sent.id } })).ping).toBeNull();
});

test('an id that was settled as not sent is kept for a day, and no longer', async () => {
  const id = randomUUID();
  await collector.call(pingRoutes.settle, { params: { id } });
  const kept = () => t.ctx.db.$count(abandonedPings, eq(abandonedPings.pingId, id));
  await t.advance(23 * 60 * MINUTE);
  expect(await kept()).toBe(1);
  await t.advance(60 * MINUTE);
  expect(await kept()).toBe(0);
});

test('a ping expires after 15 minutes, and a vendor who comes late sees it until then', async () => {
  const { id: pingId } = await collector.ping(show.id, cardId);
  await t.advance(15 * MINUTE - 1);
  expect(await list(await t.vendor(show), 'vendor')).toMatchObject([{ id: pingId }]);
  await t.advance(1);

  for (const person of [collector, vendor]) expect(await person.events('ping:expired')).toEqual([{ pingId }]);
  expect(await list(vendor, 'vendor')).toEqual([]);
  expect(await collector.send('ping:close', { pingId })).toMatchObject({ status: 'expired' });
});

test('expiry and attendance survive a restart', async () => {
  const early = await collector.ping(show.id, cardId);
  await t.advance(10 * MINUTE);
  const late = await collector.ping(show.id, cardId);
  await t.restart(6 * MINUTE);
  await Promise.all([collector.connect(), vendor.connect()]);

  expect(await list(collector, 'collector')).toMatchObject([
    { id: late.id, status: 'open' },
    { id: early.id, status: 'expired' },
  ]);
  await t.advance(9 * MINUTE);
  expect(await vendor.events('ping:expired')).toEqual([{ pingId: late.id }]);
});

test('leaving closes my pings, even those sent in the same instant', async () => {
  const first = await collector.ping(show.id, cardId);
  await Promise.allSettled([
    collector.ping(show.id, cardId),
    collector.send('show:leave', { showId: show.id }),
    collector.ping(show.id, cardId),
  ]);

  expect(await vendor.events('ping:closed')).toContainEqual({ pingId: first.id });
  expect(await list(vendor, 'vendor')).toEqual([]);
  await expect(collector.ping(show.id, cardId)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
});

test('no ping outlives the show', async () => {
  const end = show.organizer.call(showRoutes.end, { params: { id: show.id } });
  await Promise.allSettled([end, ...[1, 2, 3].map(() => collector.ping(show.id, cardId))]);
  expect((await list(collector, 'collector')).filter(({ status }) => status !== 'closed')).toEqual([]);
  await expect(collector.ping(show.id, cardId)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
});

test('one bad ping in a group does not fail the others', async () => {
  const sends = [
    collector.ping(show.id, 'no such card'),
    collector.ping(show.id, cardId, { note: 'a\0b' }),
    collector.ping(show.id, cardId, { note: 'half a pair \ud83d' }),
    collector.ping(show.id, cardId, { note: 'x'.repeat(141) }),
    collector.ping(show.id, cardId, { note: 'whole pair 🔥' }),
  ];
  expect(await outcomes(sends)).toEqual(['INVALID_INPUT', 'INVALID_INPUT', 'INVALID_INPUT', 'UNKNOWN_CARD', 'ok']);
});

test('presence counts attending vendors and, once each, those who are connected', async () => {
  await t.person({ email: vendor.email });
  (await t.vendor(show)).socket!.close();
  await expect
    .poll(() => collector.call(pingRoutes.presence, { params: { id: show.id } }), { timeout: 10_000 })
    .toEqual({ vendors: 2, online: 1 });
});

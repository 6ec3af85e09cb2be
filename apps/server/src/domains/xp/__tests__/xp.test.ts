import { accountRoutes, DAY, toIso, xpRoutes } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { Pair, startTestServer, xpOf, type Person, type TestServer } from '../../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-01-09T15:00:00.000Z' });
});
afterAll(() => server.close());

const statusOf = (person: Person) => person.call(xpRoutes.status);

describe('attending', () => {
  test('earns a collector 10 XP once for each show, and a vendor none', async () => {
    const [first, second] = [await server.show(), await server.show()];
    const person = await server.vendor(first);
    expect(await xpOf(person)).toBe(0);

    await Promise.all([1, 2, 3].map(() => server.collector(first, { person })));
    await person.send('show:leave', { showId: first.id });
    for (const show of [first, second, first]) await server.collector(show, { person });

    expect((await person.events('xp:changed')).map(({ xp }) => xp)).toEqual([10, 20]);
  });

  test('acceptance 9: a new show takes a collector from 95 XP to 105 and Regular', async () => {
    const pair = await Pair.meet(server);
    const person = pair.collector;
    await pair.deals(9);
    for (let shows = 1; shows < 5; shows += 1) await server.collector(await server.show(), { person });
    expect(await person.call(accountRoutes.me)).toMatchObject({ xp: 95, title: 'Rookie' });

    await server.collector(await server.show(), { person });
    expect(await person.call(accountRoutes.me)).toMatchObject({ xp: 105, title: 'Regular' });
  });
});

test('a ping earns 5 XP for its first "have" only, and keeps it if that is withdrawn', async () => {
  const { show, collector, vendor, cardId } = await Pair.meet(server);
  const rival = await server.vendor(show);
  const { id: pingId } = await collector.ping(show.id, cardId);
  await vendor.send('ping:answer', { pingId, answer: 'not' });
  expect(await xpOf(collector)).toBe(10);

  await Promise.all([vendor, rival].map((by) => by.send('ping:answer', { pingId, answer: 'have' })));
  for (const by of [vendor, rival]) await by.send('ping:withdraw', { pingId });
  expect(await xpOf(collector)).toBe(15);
  await vendor.send('ping:answer', { pingId, answer: 'have' });
  expect(await xpOf(collector)).toBe(15);
});

test('a rating whose award cannot be written is not stored either', async () => {
  const pair = await Pair.meet(server);
  const pingId = await pair.deal();
  const { db, log } = server.ctx;
  log.level = 'silent';
  onTestFinished(() => void (log.level = 'warn'));

  await db.execute(sql`alter table xp_awards add constraint broken check (false) not valid`);
  await expect(pair.rate(pair.collector, pingId, 5)).rejects.toMatchObject({ status: 500 });
  await db.execute(sql`alter table xp_awards drop constraint broken`);
  expect(await pair.vendor.events('xp:changed')).toEqual([]);

  await pair.rate(pair.collector, pingId, 5);
  expect(await xpOf(pair.vendor)).toBe(20);
});

test('a title earned offline waits on the server, and is celebrated once even if lost and won again', async () => {
  const pair = await Pair.meet(server);
  const { collector, vendor } = pair;
  const pingIds = await pair.deals(5);
  vendor.socket?.close();
  expect((await statusOf(vendor)).uncelebrated).toBeNull();
  for (const pingId of pingIds) await pair.rate(vendor, pingId, 3);
  for (const pingId of pingIds) await pair.rate(collector, pingId, 5);
  expect(await statusOf(vendor)).toMatchObject({ xp: 100, uncelebrated: 'Regular' });

  await pair.rate(collector, pingIds[0]!, 3);
  expect(await statusOf(vendor)).toMatchObject({ xp: 80, uncelebrated: null });
  await pair.rate(collector, pingIds[0]!, 4);
  expect(await statusOf(vendor)).toMatchObject({ xp: 100, uncelebrated: 'Regular' });

  for (const title of ['Regular', 'Rookie'] as const) await vendor.call(xpRoutes.celebrate, { body: { title } });
  for (const stars of [3, 4]) await pair.rate(collector, pingIds[0]!, stars);
  expect(await statusOf(vendor)).toMatchObject({ xp: 100, uncelebrated: null });
});

describe('the daily cap', () => {
  const moveTo = (time: string, by = 0) => server.advance(Date.parse(time) + by - server.now());
  const showIn = (timeZone: string) => server.show({ timeZone, endsAt: toIso(server.now() + 4 * DAY) });

  async function earnedBy(pair: Pair, pings: number) {
    const before = await xpOf(pair.collector);
    await pair.deals(pings);
    return (await xpOf(pair.collector)) - before;
  }

  test('holds when answers race for its last places', async () => {
    const pair = await Pair.meet(server);
    const { show, collector, vendor, cardId } = pair;
    await pair.deals(8);
    const pings = await Promise.all([1, 2, 3, 4, 5].map(() => collector.ping(show.id, cardId)));
    await Promise.all(pings.map(({ id }) => vendor.send('ping:answer', { pingId: id, answer: 'have' })));

    expect(await statusOf(collector)).toMatchObject({ xp: 60, pingXpToday: 50 });
  });

  test('follows the collector to another show that day, and leaves attendance XP alone', async () => {
    const { collector, cardId, ...first } = await Pair.meet(server);
    await new Pair(first.show, collector, first.vendor, cardId).deals(9);
    const show = await showIn('America/New_York');
    await server.collector(show, { person: collector });

    expect(await earnedBy(new Pair(show, collector, await server.vendor(show), cardId), 3)).toBe(5);
    await collector.send('show:leave', { showId: show.id });
    expect(await statusOf(collector)).toMatchObject({ xp: 70, pingXpToday: 50 });
  });

  // In order of time, since the clock only moves forward.
  test.each([
    ['an ordinary day', 'America/Chicago', '2027-02-06T00:00-06:00', '2027-02-07T00:00-06:00'],
    ['a day at a half-hour offset', 'Asia/Kolkata', '2027-02-20T00:00+05:30', '2027-02-21T00:00+05:30'],
    ['the 23 hours when clocks go forward', 'America/Chicago', '2027-03-14T00:00-06:00', '2027-03-15T00:00-05:00'],
    ['a day that has no midnight', 'America/Santiago', '2027-09-05T01:00-03:00', '2027-09-06T00:00-03:00'],
    ['the 25 hours when clocks go back', 'America/Chicago', '2027-11-07T00:00-05:00', '2027-11-08T00:00-06:00'],
  ])('spans %s', async (_, timeZone, dayStarts, dayEnds) => {
    await moveTo(dayStarts, -1);
    const pair = await Pair.meet(server, await showIn(timeZone));
    expect(await earnedBy(pair, 11)).toBe(50);

    await moveTo(dayStarts);
    expect((await statusOf(pair.collector)).pingXpToday).toBe(0);
    expect(await earnedBy(pair, 9)).toBe(45);
    await moveTo(dayEnds, -1);
    expect(await earnedBy(pair, 2)).toBe(5);

    await moveTo(dayEnds);
    expect(await earnedBy(pair, 1)).toBe(5);
  });
});

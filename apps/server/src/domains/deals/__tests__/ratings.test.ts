import { randomUUID } from 'node:crypto';

import { DAY, dealRoutes, HOUR, showRoutes, toIso, xpRoutes, type DealListName, type ShowRole } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { Pair, startTestServer, xpOf, type Person, type TestServer } from '../../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' });
});
afterAll(() => server.close());

const page = (person: Person, role: ShowRole, list: DealListName, before?: number) =>
  person.call(dealRoutes.list, { query: { role, list, before } });
const listed = async (person: Person, role: ShowRole, list: DealListName) =>
  (await page(person, role, list)).items.map(({ pingId }) => pingId);

describe('a rating', () => {
  test('of 4 or more earns the vendor 20 XP from either side, and the collector nothing', async () => {
    const pair = await Pair.meet(server);
    const [good, poor] = await pair.deals(2);
    const collectorXp = await xpOf(pair.collector);

    await pair.rate(pair.vendor, good!, 4);
    await pair.rate(pair.collector, good!, 5);
    await pair.rate(pair.vendor, poor!, 3);
    await pair.rate(pair.collector, poor!, 1);

    expect(await pair.vendor.events('xp:changed')).toMatchObject([
      { amount: 20, xp: 20, reason: 'goodRating' },
      { amount: 20, xp: 40 },
    ]);
    expect(await xpOf(pair.collector)).toBe(collectorXp);
    expect(await pair.vendor.call(dealRoutes.standing)).toMatchObject({
      vendor: { spread: [0, 0, 1, 0, 0], reputation: { average: 3, count: 2, people: 1 } },
      collector: { reputation: { average: null, count: 0 } },
    });
  });

  test('gives or takes the XP only when an edit crosses the line, and the ledger shows each step', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.deal();
    await pair.rate(pair.vendor, pingId, 3);
    for (const stars of [5, 5, 4, 3, 1, 4]) await pair.rate(pair.collector, pingId, stars);

    const { items } = await pair.vendor.call(xpRoutes.history, { query: {} });
    expect(items.map(({ amount }) => amount)).toEqual([20, -20, 20]);
    expect(items[1]).toMatchObject({ reason: 'goodRating', cardName: 'Charizard', showName: 'Harbor City Card Show' });
    expect(await xpOf(pair.vendor)).toBe(20);
    expect((await pair.vendor.call(dealRoutes.standing)).vendor.spread).toEqual([0, 0, 0, 1, 0]);

    await pair.rate(pair.vendor, pingId, 4);
    const later = await pair.vendor.call(xpRoutes.history, { query: {} });
    expect(later.items.map(({ forOwnRating }) => forOwnRating)).toEqual([true, false, false, false]);
  });

  test('counts once when both sides repeat it at the same moment', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.deal();
    await Promise.all([pair.vendor, pair.collector].flatMap((by) => [1, 2, 3, 4].map(() => pair.rate(by, pingId, 5))));

    expect(await xpOf(pair.vendor)).toBe(40);
    expect((await pair.collector.call(dealRoutes.standing)).collector.spread).toEqual([0, 0, 0, 0, 1]);
  });

  test('shows on the next ping and the next answer', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.deal();
    await pair.rate(pair.vendor, pingId, 4);
    await pair.rate(pair.collector, pingId, 2);
    await pair.answered();

    const ping = (await pair.vendor.events('ping:new')).flat().at(-1);
    expect(ping?.collector.reputation).toEqual({ title: 'Rookie', average: 4, count: 1, people: 1 });
    const answer = (await pair.collector.events('ping:response')).at(-1);
    expect(answer?.reputation).toEqual({ title: 'Rookie', average: 2, count: 1, people: 1 });
  });

  test('is refused clearly, and changes nothing', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor } = pair;
    const [deal, unaccepted] = [await pair.deal(), await pair.answered()];
    const rival = await server.vendor(pair.show);

    await expect(pair.rate(vendor, unaccepted, 5)).rejects.toMatchObject({ status: 404, code: 'NO_DEAL' });
    await expect(pair.rate(vendor, randomUUID(), 5)).rejects.toMatchObject({ code: 'NO_DEAL' });
    for (const pingId of [deal, unaccepted])
      await expect(pair.rate(rival, pingId, 5)).rejects.toMatchObject({ status: 403, code: 'NOT_YOUR_DEAL' });
    await expect(
      collector.call(dealRoutes.rate, { params: { id: deal, vendorId: collector.id }, body: { stars: 5 } }),
    ).rejects.toMatchObject({ code: 'SELF_DEAL' });
    for (const stars of [0, 6, -1, 4.5, '5', null])
      await expect(pair.rate(vendor, deal, stars as number)).rejects.toMatchObject({
        status: 400,
        fields: { stars: 'Choose 1 to 5 stars' },
      });
    expect(await xpOf(vendor)).toBe(0);
    expect(await listed(vendor, 'vendor', 'toRate')).toEqual([deal]);
  });
});

describe('the time to rate', () => {
  test('for an edit is 24 hours from the first rating, which edits do not extend', async () => {
    const pair = await Pair.meet(server, await server.show({ endsAt: toIso(server.now() + 3 * DAY) }));
    const pingId = await pair.deal();
    await server.advance(2 * HOUR);
    const until = toIso(server.now() + DAY);
    expect((await pair.rate(pair.vendor, pingId, 2)).given).toEqual({ stars: 2, until, open: true });

    await server.advance(DAY - 1);
    expect((await pair.rate(pair.vendor, pingId, 5)).given).toEqual({ stars: 5, until, open: true });
    await server.advance(1);
    await expect(pair.rate(pair.vendor, pingId, 1)).rejects.toMatchObject({ status: 409, code: 'RATING_LOCKED' });
    expect((await pair.rate(pair.vendor, pingId, 5)).given).toEqual({ stars: 5, until, open: false });
    expect(await xpOf(pair.vendor)).toBe(20);
    expect((await pair.rate(pair.collector, pingId, 3)).given.open).toBe(true);
  });

  test.each(['the organizer', 'the clock'])('lasts through Leave and 24 hours after %s ends the show', async (by) => {
    const pair = await Pair.meet(server);
    const { vendor, show } = pair;
    const [inTime, missed] = await pair.deals(2);
    await vendor.send('show:leave', { showId: show.id });
    if (by === 'the clock') await server.advance(DAY + HOUR);
    else await show.organizer.call(showRoutes.end, { params: { id: show.id } });

    await server.advance(DAY - 1);
    await pair.rate(vendor, inTime!, 3);
    expect(await listed(vendor, 'vendor', 'toRate')).toEqual([missed]);

    await server.advance(1);
    await expect(pair.rate(vendor, missed!, 5)).rejects.toMatchObject({ status: 409, code: 'RATING_CLOSED' });
    expect(await listed(vendor, 'vendor', 'toRate')).toEqual([]);
    expect((await vendor.call(dealRoutes.standing)).vendor.toRate).toBe(0);
    expect(await listed(vendor, 'vendor', 'all')).toEqual([missed, inTime]);
    expect((await pair.rate(vendor, inTime!, 4)).given.stars).toBe(4);
  });
});

describe('the lists', () => {
  test('sort deals by role and by who has rated, with the latest rating first', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor } = pair;
    const [first, second, third] = await pair.deals(3);
    await pair.rate(vendor, second!, 5);
    await pair.rate(vendor, first!, 4);
    await pair.rate(vendor, second!, 3);

    expect(await listed(vendor, 'vendor', 'toRate')).toEqual([third]);
    expect(await listed(vendor, 'vendor', 'given')).toEqual([first, second]);
    expect(await listed(vendor, 'vendor', 'received')).toEqual([]);
    expect(await listed(vendor, 'collector', 'all')).toEqual([]);
    expect(await listed(collector, 'collector', 'toRate')).toEqual([third, second, first]);
    expect((await page(collector, 'collector', 'received')).items).toMatchObject([
      { pingId: first, receivedHidden: true },
      { pingId: second, receivedHidden: true },
    ]);
    expect(await vendor.call(dealRoutes.standing)).toMatchObject({ vendor: { toRate: 1 }, collector: { toRate: 0 } });
  });

  test('page across shows without a gap or a repeat while deals keep coming', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor } = pair;
    const earlier = await pair.deals(12);
    const show = await server.show();
    await server.collector(show, { person: collector });
    await server.vendor(show, { person: vendor });
    const moved = new Pair(show, collector, vendor, pair.cardId);
    const pingIds = [...earlier, ...(await moved.deals(11))].reverse();

    const readAll = async (role: ShowRole, list: DealListName, meanwhile?: () => Promise<unknown>) => {
      const person = role === 'vendor' ? vendor : collector;
      const top = await page(person, role, list);
      await meanwhile?.();
      const rest = await page(person, role, list, top.next!);
      expect([top.items.length, rest.next]).toEqual([20, null]);
      return [...top.items, ...rest.items].map(({ pingId }) => pingId);
    };
    expect(await readAll('vendor', 'all')).toEqual(pingIds);
    expect(await readAll('vendor', 'toRate', () => moved.deal())).toEqual(pingIds);

    for (const pingId of [...pingIds].reverse()) await pair.rate(vendor, pingId, 5);
    expect(await readAll('vendor', 'given')).toEqual(pingIds);
    expect(await readAll('collector', 'received')).toEqual(pingIds);

    const top = await vendor.call(xpRoutes.history, { query: {} });
    const rest = await vendor.call(xpRoutes.history, { query: { before: top.next } });
    expect(new Set([...top.items, ...rest.items].map(({ id }) => id)).size).toBe(23);
  });

  test.each([0, -1, 1.5, 1e30, NaN])('refuse %d as a place to start', async (before) => {
    await expect(page(await server.person(), 'vendor', 'all', before)).rejects.toMatchObject({ status: 400 });
  });
});

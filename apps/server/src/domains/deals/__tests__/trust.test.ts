import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  attendeeRoutes,
  buylistRoutes,
  DAY,
  dealRoutes,
  messageRoutes,
  reportRoutes,
  rosterRoutes,
  showMapRoutes,
  showRoutes,
  xpRoutes,
} from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { Pair, startTestServer, xpOf, type Person, type TestServer } from '../../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' });
});
afterAll(() => server.close());

const dealOn = async (person: Person, id: string) =>
  (await person.call(dealRoutes.ofPing, { params: { id } })).deals[0]!;
const pageFor = (person: Person, { show, vendor }: Pair, vendorId = vendor.id) =>
  person.call(showMapRoutes.vendor, { params: { id: show.id, vendorId } });
const inboxOf = async (person: Person) => (await person.call(messageRoutes.inbox, { query: {} })).messages;
const rateWith = ({ collector, vendor }: Pair, id: string, body: any) =>
  collector.call(dealRoutes.rate, { params: { id, vendorId: vendor.id }, body });
const anotherBuyer = async ({ show, vendor, cardId }: Pair, name: string) =>
  new Pair(show, await server.collector(show, { name }), vendor, cardId);

describe("the other side's stars", () => {
  /** All that a person is told or can list, but for their XP total, without ids and times. */
  async function allSeenBy(role: 'vendor' | 'collector', rating: object) {
    const pair = await Pair.meet(server);
    const [reader, rater] = role === 'vendor' ? [pair.vendor, pair.collector] : [pair.collector, pair.vendor];
    const id = await pair.deal();
    await reader.newChanges();
    const heard = (await reader.allEvents()).length;
    await rater.call(dealRoutes.rate, { params: { id, vendorId: pair.vendor.id }, body: rating as any });
    const seen = {
      events: (await reader.allEvents()).slice(heard).filter(([name]) => name !== 'data:changed'),
      changes: [...new Set(await reader.newChanges())].sort(),
      day: role === 'vendor' && (await reader.call(reportRoutes.day, { params: { id: pair.show.id }, query: {} })),
      deal: await dealOn(reader, id),
      received: await reader.call(dealRoutes.list, { query: { role, list: 'received' } }),
      standing: await reader.call(dealRoutes.standing),
      history: await reader.call(xpRoutes.history, { query: {} }),
      inbox: await inboxOf(reader),
      page: await pageFor(reader, pair),
      map: await reader.call(showMapRoutes.read, { params: { id: pair.show.id } }),
    };
    return JSON.parse(JSON.stringify(seen, (key, value) => (/^(id|seq)$|Id$/.test(key) ? undefined : value)));
  }

  test.each(['vendor', 'collector'] as const)(
    'look the same to a %s who has not rated, whatever they are',
    async (role) => {
      const afterFive = await allSeenBy(role, { stars: 5, reasons: ['friendly'] });
      expect(afterFive).toEqual(await allSeenBy(role, { stars: 1 }));
      expect(afterFive).toMatchObject({
        deal: { receivedStars: null, receivedHidden: true },
        standing: { [role]: { hidden: 1, reputation: { average: null, people: 0 } } },
        events: [['message:new', { kind: 'rating', title: `${role === 'vendor' ? 'Sam' : 'Mint Corner'} rated you` }]],
      });
    },
  );

  test('count for everyone else at once, and show with their XP and title once the vendor has rated', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor } = pair;
    const pingIds = await pair.deals(5);
    for (const pingId of pingIds) await pair.rate(collector, pingId, 5);
    expect(await xpOf(vendor)).toBe(100);
    expect((await pageFor(collector, pair)).reputation).toEqual({ title: 'Regular', average: 5, count: 5, people: 1 });
    expect((await vendor.call(xpRoutes.status)).uncelebrated).toBeNull();

    await vendor.newChanges();
    expect(await pair.rate(vendor, pingIds[0]!, 3)).toMatchObject({ receivedStars: 5, receivedHidden: false });
    expect(await vendor.events('xp:changed')).toMatchObject([{ amount: 20 }]);
    expect(await vendor.newChanges()).toContain('xp');
    expect((await vendor.call(reportRoutes.day, { params: { id: pair.show.id }, query: {} })).xp).toBe(20);
    expect((await vendor.call(xpRoutes.history, { query: {} })).items).toHaveLength(1);
    expect((await vendor.call(dealRoutes.standing)).vendor).toMatchObject({ hidden: 4, reputation: { count: 1 } });
    for (const pingId of pingIds) await pair.rate(vendor, pingId, 3);
    expect((await vendor.call(xpRoutes.status)).uncelebrated).toBe('Regular');
  });

  test('show when the time to rate has passed, and not for taking the deal back', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor, show } = pair;
    const pingId = await pair.deal();
    await pair.rate(vendor, pingId, 2);
    await collector.send('ping:take-back', { pingId, vendorId: vendor.id });
    await show.organizer.call(showRoutes.end, { params: { id: show.id } });
    const seen = async () => [
      (await dealOn(collector, pingId)).receivedStars,
      (await collector.call(dealRoutes.standing)).collector.reputation.average,
    ];
    await server.advance(DAY - 1);
    expect(await seen()).toEqual([null, null]);
    await collector.newChanges();
    await server.advance(1);
    expect(await seen()).toEqual([2, 2]);
    expect(await collector.newChanges()).toEqual(expect.arrayContaining(['deals', 'xp']));
  });

  test('show to someone who was removed, and so cannot rate', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.deal();
    await pair.rate(pair.vendor, pingId, 2);
    await pair.show.organizer.call(attendeeRoutes.remove, { params: { id: pair.show.id, userId: pair.collector.id } });
    expect(await dealOn(pair.collector, pingId)).toMatchObject({ given: { open: false }, receivedStars: 2 });
    expect((await pair.collector.call(dealRoutes.standing)).collector).toMatchObject({ toRate: 0, hidden: 0 });
  });
});

test('a rating is told once, and the notice goes with its rater', async () => {
  const pair = await Pair.meet(server);
  const pingId = await pair.deal();
  for (const stars of [5, 5, 2]) await pair.rate(pair.collector, pingId, stars);
  expect(await inboxOf(pair.vendor)).toMatchObject([
    { title: 'Sam rated you', body: 'For Charizard. Rate them to see their stars.' },
  ]);
  await pair.collector.call(accountRoutes.deleteAccount);
  expect(await inboxOf(pair.vendor)).toEqual([]);
});

test('reasons must go with the stars and the side, and leave when the stars no longer fit', async () => {
  const pair = await Pair.meet(server);
  const id = await pair.deal();
  for (const reasons of [['cardGone'], ['cameQuickly'], ['Lovely shop'], 'friendly'])
    await expect(rateWith(pair, id, { stars: 5, reasons })).rejects.toMatchObject({ status: 400 });
  const after = async (body: object) => (await rateWith(pair, id, body)).givenReasons;
  expect(await after({ stars: 3, reasons: ['priceChanged', 'friendly', 'friendly'] })).toEqual([
    'friendly',
    'priceChanged',
  ]);
  expect(await after({ stars: 4 })).toEqual(['friendly']);
  expect(await after({ stars: 4, reasons: [] })).toEqual([]);
  expect(await xpOf(pair.vendor)).toBe(20);
});

describe("a vendor's page", () => {
  test('has one voice for each person, and names none of them', async () => {
    const pair = await Pair.meet(server);
    const critic = await anotherBuyer(pair, 'Cleo');
    for (const id of await pair.deals(3)) await rateWith(pair, id, { stars: 5, reasons: ['fairPrice', 'friendly'] });
    await rateWith(critic, await critic.deal(), { stars: 3, reasons: ['friendly'] });
    await pair.vendor.call(buylistRoutes.fill, {
      params: { id: pair.show.id, slot: 1 },
      body: { cardId: pair.cardId },
    });

    const page = await pageFor(critic.collector, pair);
    expect(page).toMatchObject({
      businessName: 'Mint Corner',
      tables: ['B12'],
      wanted: [{ name: 'Charizard' }],
      xp: 60,
      shows: 1,
      reputation: { title: 'Rookie', average: 4, count: 4, people: 2 },
      spread: [0, 0, 1, 0, 1],
      reasons: [
        { reason: 'friendly', people: 2 },
        { reason: 'fairPrice', people: 1 },
      ],
    });
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`Sam|Cleo|@|${pair.collector.id}`));
  });

  test('opens for a listed vendor who has no account, and for nobody else', async () => {
    const pair = await Pair.meet(server);
    const params = { id: pair.show.id };
    await pair.show.organizer.call(rosterRoutes.add, { params, body: { vendors: [{ businessName: 'Attic Finds' }] } });
    const [attic] = (await pair.collector.call(showMapRoutes.read, { params })).vendors;
    expect(await pageFor(pair.collector, pair, attic!.id)).toMatchObject({ absent: true, reputation: { people: 0 } });
    const elsewhere = await server.vendor(await server.show());
    for (const id of [elsewhere.id, pair.collector.id, randomUUID()])
      await expect(pageFor(pair.collector, pair, id)).rejects.toMatchObject({ status: 404 });
  });
});

test('a vendor sees the figures of a collector who is coming', async () => {
  const pair = await Pair.meet(server);
  await pair.vendor.call(dealRoutes.rate, {
    params: { id: await pair.deal(), vendorId: pair.vendor.id },
    body: { stars: 4, reasons: ['cameQuickly'] },
  });
  const show = await server.show();
  const next = new Pair(
    show,
    await server.collector(show, { person: pair.collector }),
    await server.vendor(show),
    pair.cardId,
  );
  await next.deal();
  expect(await next.vendor.events('deal:new')).toMatchObject([
    {
      partner: {
        name: 'Sam',
        reputation: { average: 4, people: 1 },
        shows: 2,
        reasons: [{ reason: 'cameQuickly', people: 1 }],
      },
    },
  ]);
});

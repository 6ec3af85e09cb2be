import { randomUUID } from 'node:crypto';

import { DAY, dealRoutes, HOUR, inventoryRoutes, reportRoutes, showRoutes, toIso } from '@card-show/core';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Pair, startTestServer, type Person, type TestServer } from '../../../testing';
import { giveStock } from '../../../testing/stock';

let server: TestServer;
let pair: Pair;
let rival: Person;
let params: { id: string };

const FORMULA = '=HYPERLINK("http://example.com","Mew, ""mint""")';

/** Two days in a zone that is half an hour off the hour. The first begins at 20:30 at the venue. */
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' });
  pair = await Pair.meet(server, await server.show({ timeZone: 'Asia/Kolkata', endsAt: toIso(server.now() + DAY) }));
  const { show, vendor, collector } = pair;
  params = { id: show.id };
  rival = await server.vendor(show, { businessName: 'Slab Café' });
  const other = await server.collector(show, { name: 'Cleo' });
  const [charizard, blastoise, umbreon] = await Promise.all(
    [undefined, 'blastoise base set 2', 'umbreon vmax'].map((q) => server.card(collector, show, q)),
  );
  await giveStock(server.ctx, vendor, charizard!, { qty: 9, price: 40 }, { name: FORMULA, number: '4-12', qty: 3 });
  const { items } = await vendor.call(inventoryRoutes.items, { query: {} });
  async function sellToWalkUp(name: string, sale: object) {
    const id = randomUUID();
    await vendor.call(inventoryRoutes.sell, {
      params: items.find((item) => item.name === name)!,
      body: { id, ...sale },
    });
    await server.advance(1);
    return id;
  }

  const sold = await pair.deal();
  await vendor.call(dealRoutes.setSold, { params: { id: sold }, body: { sold: true, price: 35.1 } });
  await pair.rate(vendor, sold, 5);
  await server.advance(1);
  await sellToWalkUp('Charizard', { qty: 2, price: 70.2 });
  await vendor.call(inventoryRoutes.undoSale, { params: { id: await sellToWalkUp('Charizard', {}) } });
  await collector.send('ping:take-back', { pingId: await pair.accept(await pair.answered()), vendorId: vendor.id });
  for (const by of [collector, collector, other]) await by.ping(show.id, blastoise!.id);
  await other.ping(show.id, charizard!.id);
  await other.ping(show.id, charizard!.id, { grade: { company: 'PSA', value: 10 } });
  await vendor.send('ping:answer', { pingId: (await other.ping(show.id, umbreon!.id)).id, answer: 'have' });
  await other.send('show:leave', { showId: show.id });
  await server.collector(show, { person: other });

  await server.advance(14 * HOUR);
  await sellToWalkUp(FORMULA, {});
  await vendor.send('ping:answer', { pingId: (await other.ping(show.id, blastoise!.id)).id, answer: 'not' });
  await show.organizer.call(showRoutes.end, { params });
  await server.advance(20 * HOUR);
  await pair.rate(collector, sold, 4);
});
afterAll(() => server.close());

test("a vendor's days are the venue's, and leave out what was undone", async () => {
  const day = (date?: string, by = pair.vendor) => by.call(reportRoutes.day, { params, query: { date } });
  expect(await day('2027-05-01')).toEqual({
    date: '2027-05-01',
    dates: ['2027-05-01', '2027-05-02'],
    takings: { total: 105.3, app: 35.1, walkUp: 70.2, unpriced: 0, currency: 'USD' },
    cardsSold: { app: 1, walkUp: 2 },
    pingsAnswered: 3,
    offers: 3,
    xp: 20,
  });
  expect(await day()).toMatchObject({
    date: '2027-05-02',
    takings: { total: 0, unpriced: 1 },
    pingsAnswered: 1,
    offers: 0,
    xp: 20,
  });
  expect(await day('2027-05-01', rival)).toMatchObject({ takings: { total: 0 }, pingsAnswered: 0 });
  for (const date of ['2027-05-03', '2027-02-30', 'today'])
    await expect(day(date)).rejects.toMatchObject({ status: 400 });
  expect((await pair.vendor.call(reportRoutes.vendorShows)).shows).toMatchObject([params]);
});

test('what a vendor lacked counts people, and leaves out what they stock or offered', async () => {
  const lacked = await pair.vendor.call(reportRoutes.lacked, { params });
  expect(lacked.cards).toMatchObject([
    { card: { name: 'Blastoise' }, people: 2 },
    { card: { name: 'Charizard' }, grade: { value: 10 }, people: 1 },
  ]);
  expect(JSON.stringify(lacked)).not.toMatch(new RegExp(`Sam|Cleo|${pair.collector.id}`));
});

test("the sales are a CSV after the show has ended, in which users' text stays text", async () => {
  const read = async (by: Person) =>
    Papa.parse(String(await by.call(reportRoutes.sales, { params })), { header: true, skipEmptyLines: true }).data;
  expect(await read(pair.vendor)).toMatchObject([
    {
      sold_at: '2027-05-01 20:30',
      name: 'Charizard',
      qty: '1',
      price_paid: '35.1',
      currency: 'USD',
      sold_through: 'app',
    },
    { qty: '2', price_paid: '70.2', sold_through: 'walk-up' },
    { sold_at: '2027-05-02 10:30', name: `'${FORMULA}`, number: "'4-12", price_paid: '' },
  ]);
  expect(await read(rival)).toEqual([]);
});

test("the organizer's report has counts, hours and cards, and no name or price", async () => {
  const report = await pair.show.organizer.call(reportRoutes.show, { params });
  expect(report).toMatchObject({
    collectors: 2,
    vendors: 2,
    pings: 9,
    answered: 3,
    deals: 1,
    sales: 3,
    walkUpSales: 2,
  });
  expect(report.pingsByHour).toEqual([
    { hour: '2027-05-01T14:30:00.000Z', pings: 8, answered: 3 },
    { hour: '2027-05-02T04:30:00.000Z', pings: 1, answered: 0 },
  ]);
  expect(report.mostAsked.map(({ people }) => people)).toEqual([2, 2, 1]);
  expect(JSON.stringify(report)).not.toMatch(/price|35\.1|70\.2|Sam|Mint Corner/);
});

test('a report counts each row once, across the statements that it is read in', async () => {
  const { show, collector, cardId } = await Pair.meet(server);
  const { id } = await collector.ping(show.id, cardId);
  await server.ctx.db.execute(sql`
    insert into pings select copied.* from pings, generate_series(1, 2499) n,
      jsonb_populate_record(pings, jsonb_build_object('id', md5(n::text)::uuid)) copied where pings.id = ${id}`);
  expect(await show.organizer.call(reportRoutes.show, { params: show })).toMatchObject({
    pings: 2500,
    mostAsked: [{ people: 1 }],
  });
});

import { dealRoutes, inventoryRoutes, MINUTE, showRoutes } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { Pair, startTestServer, type Person, type TestServer } from '../../../testing';
import { acceptOffer, makeOffer } from '../../pings';
import { holdShow } from '../../shows';
import { openDeal } from '../open';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' });
});
afterAll(() => server.close());

const dealsOn = async (person: Person, id: string) => (await person.call(dealRoutes.ofPing, { params: { id } })).deals;

describe('a deal', () => {
  test('begins with Navigate, once, and tells the vendor who is coming', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.answered(39.5);
    expect(await dealsOn(pair.vendor, pingId)).toEqual([]);

    await Promise.all([pair.accept(pingId), pair.accept(pingId), pair.accept(pingId)]);

    const told = await pair.vendor.events('deal:new');
    expect(told).toMatchObject([
      { role: 'vendor', partner: { name: 'Sam' }, card: { name: 'Charizard' }, price: 39.5, given: { stars: null } },
    ]);
    expect(await dealsOn(pair.vendor, pingId)).toEqual(told);
    expect(JSON.stringify(told)).not.toContain(pair.collector.email);
    expect(await dealsOn(pair.collector, pingId)).toMatchObject([
      { role: 'collector', partner: { name: 'Mint Corner', reputation: { average: null } }, table: { label: 'B12' } },
    ]);
  });

  test('says when the collector has closed its ping', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.accept(await pair.answered());
    expect(await dealsOn(pair.vendor, pingId)).toMatchObject([{ pingClosed: false }]);
    await pair.collector.send('ping:close', { pingId });
    expect(await dealsOn(pair.vendor, pingId)).toMatchObject([{ pingClosed: true }]);
  });

  test('can be made with several vendors, none of whom sees the others', async () => {
    const pair = await Pair.meet(server);
    const rival = await server.vendor(pair.show, { businessName: 'Slab City' });
    const pingId = await pair.accept(await pair.answered(40));
    await rival.send('ping:answer', { pingId, answer: 'have', price: 35 });
    await pair.collector.send('ping:accept', { pingId, vendorId: rival.id });

    expect(await dealsOn(pair.collector, pingId)).toMatchObject([{ price: 35 }, { price: 40 }]);
    expect(await dealsOn(pair.vendor, pingId)).toMatchObject([{ price: 40 }]);
    expect(await dealsOn(await server.collector(pair.show), pingId)).toEqual([]);
  });

  test('keeps the accepted price beside a changed or withdrawn answer, and can still be rated', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.accept(await pair.answered(40));
    await pair.collector.newChanges();

    await pair.vendor.send('ping:answer', { pingId, answer: 'have', price: 55 });
    await pair.accept(pingId);
    expect(await dealsOn(pair.collector, pingId)).toMatchObject([{ price: 40, offer: { available: true, price: 55 } }]);
    expect(await pair.collector.newChanges()).toContain('deals');

    await pair.vendor.send('ping:withdraw', { pingId });
    expect(await pair.rate(pair.collector, pingId, 1)).toMatchObject({ price: 40, offer: { available: false } });
  });

  test('can begin after the ping expires, but not after the show ends', async () => {
    const pair = await Pair.meet(server);
    const [early, late] = [await pair.answered(), await pair.answered()];
    await server.advance(16 * MINUTE);
    await pair.accept(early);
    await pair.show.organizer.call(showRoutes.end, { params: { id: pair.show.id } });

    await expect(pair.accept(late)).rejects.toMatchObject({ code: 'SHOW_ENDED' });
    await pair.accept(early);
    expect(await pair.vendor.events('deal:new')).toMatchObject([{ pingId: early }]);
  });

  test('needs the ping’s own collector and somebody else’s "have"', async () => {
    const pair = await Pair.meet(server);
    const { collector, vendor } = pair;
    const pingId = await pair.answered();
    const accept = (by: Person, of: Person) => by.send('ping:accept', { pingId, vendorId: of.id });

    await expect(accept(vendor, vendor)).rejects.toMatchObject({ code: 'NOT_YOUR_PING' });
    await expect(accept(collector, collector)).rejects.toMatchObject({ code: 'SELF_DEAL' });
    await vendor.send('ping:answer', { pingId, answer: 'not' });
    await expect(accept(collector, vendor)).rejects.toMatchObject({ code: 'NO_HAVE_ANSWER' });
    expect(await dealsOn(collector, pingId)).toEqual([]);
  });
});

describe('Sold', () => {
  async function stock(vendor: Person, ...rows: [qty: number, price: number][]) {
    const file = ['name,set,number,qty,price', ...rows.map((row) => `Charizard,Base Set,4,${row.join()}`)].join('\n');
    const { id } = await vendor.call(inventoryRoutes.upload, { file });
    await vendor.call(inventoryRoutes.confirm, { params: { id } });
  }

  /** What a fresh ping's badge shows: the quantity left at each price. */
  async function inStock({ collector, vendor, show, cardId }: Pair) {
    const { id: pingId } = await collector.ping(show.id, cardId);
    await collector.send('ping:close', { pingId });
    const { match } = (await vendor.events('ping:new')).flat().find(({ id }) => id === pingId)!;
    return Object.fromEntries(match?.rows.map(({ price, qty }) => [price, qty]) ?? []);
  }

  const setSold = (by: Person, id: string, sold: boolean) =>
    by.call(dealRoutes.setSold, { params: { id }, body: { sold } });

  test('lowers the offered row by one, once, and undo puts it back, once', async () => {
    const pair = await Pair.meet(server);
    await stock(pair.vendor, [3, 25], [2, 40]);
    const pingId = await pair.deal(40);

    const sales = await Promise.all([1, 2, 3].map(() => setSold(pair.vendor, pingId, true)));
    expect(sales.map(({ sale }) => sale)).toEqual(Array(3).fill({ stockLowered: true, price: 40 }));
    expect(await inStock(pair)).toEqual({ 25: 2, 40: 2 });
    expect(await dealsOn(pair.collector, pingId)).toMatchObject([{ sale: null }]);

    await setSold(pair.vendor, await pair.deal(40), true);
    await Promise.all([1, 2, 3].map(() => setSold(pair.vendor, pingId, false)));
    expect(await inStock(pair)).toEqual({ 25: 2, 40: 2 });
    expect(await dealsOn(pair.vendor, pingId)).toMatchObject([{ sale: null }]);
  });

  test('sells the last copy once, when two deals are marked together', async () => {
    const pair = await Pair.meet(server);
    await stock(pair.vendor, [1, 40]);
    const pingIds = await pair.deals(2);

    const sales = await Promise.allSettled(pingIds.map((id) => setSold(pair.vendor, id, true)));
    expect(sales.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await inStock(pair)).toEqual({});
  });

  test('records the price paid, which can be corrected without moving stock', async () => {
    const pair = await Pair.meet(server);
    await stock(pair.vendor, [2, 40]);
    const id = await pair.deal(40);
    const sell = (price?: number) =>
      pair.vendor.call(dealRoutes.setSold, { params: { id }, body: { sold: true, price } });

    await expect(sell(-1)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    expect(await sell(35)).toMatchObject({ price: 40, sale: { price: 35 } });
    expect(await sell()).toMatchObject({ sale: { price: 35 } });
    expect(await sell(0)).toMatchObject({ sale: { price: 0 } });
    expect(await inStock(pair)).toEqual({ 40: 1 });
  });

  test('covers all the lines of a deal that came from no ping, which is rated once', async () => {
    const { show, collector, vendor } = await Pair.meet(server);
    const asked = { card: await server.card(collector, show), variant: null, grade: null };
    const id = await server.ctx.transact(async (transaction) => {
      const parties = { showId: show.id, vendorId: vendor.id, collectorId: collector.id, pingId: null };
      const line = (price: number) => ({
        asked,
        offer: acceptOffer(makeOffer(parties, { price, itemId: null, copy: null, offeredById: null }, transaction.now)),
      });
      return openDeal(transaction, (await holdShow(transaction.tx, show.id))[0]!, [line(10), line(30)]);
    });

    const sold = await vendor.call(dealRoutes.setSoldById, { params: { id }, body: { sold: true, price: 36 } });
    expect(sold).toMatchObject({ id, pingId: null, price: 40, sale: { price: 36 } });
    expect(sold.lines).toMatchObject([10, 30].map((price) => ({ price, offer: { sold: true, auto: true } })));
    await collector.call(dealRoutes.rateById, { params: { id }, body: { stars: 5 } });
    const { items } = await vendor.call(dealRoutes.list, { query: { role: 'vendor', list: 'received' } });
    expect(items).toMatchObject([{ id, receivedHidden: true }]);
  });

  test('undo leaves alone an inventory imported since the sale', async () => {
    const pair = await Pair.meet(server);
    await stock(pair.vendor, [2, 40]);
    const pingId = await pair.deal();
    await setSold(pair.vendor, pingId, true);
    await stock(pair.vendor, [5, 40]);

    await setSold(pair.vendor, pingId, false);
    expect(await inStock(pair)).toEqual({ 40: 5 });
  });

  test('works with no inventory, and for the deal’s vendor only', async () => {
    const pair = await Pair.meet(server);
    const pingId = await pair.deal();
    await expect(setSold(pair.collector, pingId, true)).rejects.toMatchObject({ code: 'NO_DEAL' });
    expect(await setSold(pair.vendor, pingId, true)).toMatchObject({ sale: { stockLowered: false } });
  });
});

import {
  attendeeRoutes,
  DAY,
  dealRoutes,
  inventoryRoutes,
  MINUTE,
  missingCopyRoutes,
  showRoutes,
  wantRoutes,
} from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { MINT, PLAYED, Table, type Asker } from '../../pings/__tests__/table';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' });
});
afterAll(() => server.close());

const dealOf = async ({ pingId: id, person }: Asker, reader = person) =>
  (await reader.call(dealRoutes.ofPing, { params: { id } })).deals[0]!;
const say = async (by: Person, asker: Asker, outcome: any, price?: number) =>
  by.call(dealRoutes.setOutcome, { params: { id: (await dealOf(asker)).id }, body: { outcome, price } });
const missingAt = async ({ vendor }: Table) => (await vendor.call(missingCopyRoutes.list)).itemIds;

/** Someone is on the way to the cheapest of these copies. */
async function visit(rows: object[] = [PLAYED]) {
  const table = await Table.open(server, rows);
  await table.setAuto();
  const asker = await table.ask();
  await asker.accept();
  return { table, asker, vendor: table.vendor, collector: asker.person };
}

describe('a deal is over', () => {
  test.each(['passed', 'notThere', 'neverCame'])(
    'once either side says %s, which ends the walk and the hold',
    async (kind) => {
      for (const by of ['vendor', 'collector'] as const) {
        const { table, asker, ...sides } = await visit();
        await table.hold(asker);
        expect(await dealOf(asker)).toMatchObject({ over: false, outcome: null });
        expect((await sides[by].call(dealRoutes.standing))[by]).toMatchObject({ toRate: 1, due: 0 });

        await say(sides[by], asker, kind);
        for (const reader of Object.values(sides))
          expect(await dealOf(asker, reader)).toMatchObject({ over: true, outcome: { kind, by } });
        expect((await sides[by].call(dealRoutes.standing))[by].due).toBe(1);
        expect(await table.visits()).toEqual([]);
      }
    },
  );

  test('when its ping ends, but not straight after a Navigate that came later', async () => {
    const { table, asker } = await visit();
    const late = await table.ask();
    await server.advance(16 * MINUTE);
    await late.accept();
    expect([(await dealOf(asker)).over, (await dealOf(late)).over]).toEqual([true, false]);
    await server.advance(15 * MINUTE);
    expect((await dealOf(late)).over).toBe(true);
  });
});

test("the collector's word for a sale asks the vendor and ticks off the want, and only the vendor's moves stock", async () => {
  const { table, asker, vendor, collector } = await visit([{ ...PLAYED, qty: 2 }]);
  await collector.call(wantRoutes.add, { body: { wants: [{ cardId: table.card.id }] } });
  const facts = async () => [(await table.items())[0]!.qty, (await collector.call(wantRoutes.list)).wants[0]!.got];

  expect((await say(collector, asker, 'sold', 35)).outcome).toEqual({ kind: 'sold', by: 'collector', price: 35 });
  expect(await table.visits()).toMatchObject([{ sale: null, lines: [{ offer: { gotIt: true } }] }]);
  expect(await facts()).toEqual([2, 1]);
  expect((await say(collector, asker, 'passed')).outcome?.price).toBeNull();
  expect(await facts()).toEqual([2, 0]);

  for (const times of [1, 2])
    expect((await say(vendor, asker, 'sold', 30)).sale, `try ${times}`).toMatchObject({ price: 30 });
  expect(await facts()).toEqual([1, 1]);
  expect((await dealOf(asker)).outcome).toEqual({ kind: 'sold', by: 'vendor', price: 30 });
  for (const by of [vendor, collector])
    await expect(say(by, asker, 'notThere')).rejects.toMatchObject({ code: 'ALREADY_SOLD' });
});

test('"I got it" and "Not sold" are outcomes, and each side keeps its own word', async () => {
  const { table, asker, vendor } = await visit();
  await asker.close(true);
  expect((await dealOf(asker, vendor)).outcome).toMatchObject({ kind: 'sold', by: 'collector' });
  expect((await table.sell(asker, false)).outcome).toMatchObject({ kind: 'passed', by: 'vendor' });
  expect((await dealOf(asker)).outcome).toMatchObject({ kind: 'sold', by: 'collector' });
});

test('closing the ping does not turn a deal that fell through into a purchase', async () => {
  const { table, asker, collector } = await visit();
  await say(collector, asker, 'passed');
  await asker.close(true);
  expect((await dealOf(asker)).outcome?.kind).toBe('passed');
  expect(await table.visits()).toEqual([]);
});

test('a bad word is refused, and a deal that is taken back starts afresh', async () => {
  const { asker, vendor, collector } = await visit();
  for (const [outcome, price] of [['lost'], ['passed', 5], ['sold', -1]] as const)
    await expect(say(collector, asker, outcome, price)).rejects.toMatchObject({ status: 400 });
  await say(vendor, asker, 'neverCame');
  await asker.takeBack();
  await expect(say(collector, asker, 'passed')).rejects.toMatchObject({ code: 'DEAL_TAKEN_BACK' });
  await asker.accept();
  expect(await dealOf(asker)).toMatchObject({ outcome: null, over: false });
});

describe('"card was not there"', () => {
  test('stops automatic offers of that copy until the vendor confirms it, and a repeat does not stop them again', async () => {
    const { table, asker, vendor, collector } = await visit([PLAYED, MINT]);
    const waiting = await table.ask();
    await say(collector, asker, 'notThere');
    expect(await waiting.offer()).toMatchObject({ price: MINT.price });
    expect(await (await table.ask()).offer()).toMatchObject({ price: MINT.price });
    expect((await table.incoming(waiting)).match?.qty).toBe(2);
    expect(await vendor.events('message:new')).toMatchObject([
      { kind: 'missing-copy', title: 'Sam did not find Charizard' },
    ]);

    const itemIds = await missingAt(table);
    await collector.call(missingCopyRoutes.confirm, { body: { itemIds } });
    expect(await missingAt(table)).toHaveLength(1);
    expect(await vendor.call(missingCopyRoutes.confirm, { body: { itemIds } })).toEqual({ itemIds: [] });
    await say(collector, asker, 'notThere');
    expect(await (await table.ask()).offer()).toMatchObject({ price: PLAYED.price });
  });

  test('outlasts a new import and a new price, and ends with a new count, which answers the open pings', async () => {
    const table = await Table.open(server, []);
    const { vendor } = table;
    const file = 'name,set,number,qty,price\nCharizard,Base Set,4,2,40';
    const importStock = async () =>
      vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
    await importStock();
    await table.setAuto();
    const asker = await table.ask();
    await asker.accept();
    await say(vendor, asker, 'notThere');

    await importStock();
    const params = { id: (await table.items())[0]!.id };
    await vendor.call(inventoryRoutes.editItem, { params, body: { price: 45 } });
    const next = await table.ask();
    expect(await next.offer()).toBeUndefined();
    await vendor.call(inventoryRoutes.editItem, { params, body: { qty: 1 } });
    expect(await next.offer()).toMatchObject({ price: 45, auto: true });
  });

  test('from a muted collector stops nothing', async () => {
    const { table, asker, collector } = await visit();
    await table.mute(asker);
    await say(collector, asker, 'notThere');
    expect(await missingAt(table)).toEqual([]);
  });
});

describe("a collector's word does nothing to the stock", () => {
  test('once the organizer has removed them', async () => {
    const { table, asker, collector } = await visit();
    await table.show.organizer.call(attendeeRoutes.remove, { params: { id: table.show.id, userId: collector.id } });
    await asker.close();
    expect(await table.visits()).toEqual([]);
    for (const outcome of ['notThere', 'sold']) await say(collector, asker, outcome);
    expect([await missingAt(table), await table.visits()]).toEqual([[], []]);
  });

  test('once the time to rate is over', async () => {
    const { table, asker, collector } = await visit();
    await table.show.organizer.call(showRoutes.end, { params: { id: table.show.id } });
    await server.advance(DAY);
    await say(collector, asker, 'notThere');
    expect(await missingAt(table)).toEqual([]);
  });
});

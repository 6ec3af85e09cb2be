import { randomUUID } from 'node:crypto';

import { AUTO_ANSWER_OFF, inventoryRoutes, MINUTE, pingRoutes, type SentPing } from '@card-show/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, VENUE, type Person, type TestServer } from '../../../testing';
import { stockItems } from '../../inventory/schema';
import { Table, type Asker } from './table';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' })));
afterAll(() => server.close());

/** What the test knows from its own actions, and what it last read. */
class Day {
  settings = AUTO_ANSWER_OFF;
  attends = true;
  away = false;
  atShow = true;
  readonly askers: Asker[] = [];
  /** As "ping/price". */
  readonly typedPrices = new Set<string>();
  readonly heard = new Map<Person, number>();
  /** By ping, the last that its collector heard, if the offer stood then. */
  readonly lastPrices = new Map<string, number | null>();
  items: { id: string; qty: number; price: number | null; location?: string; condition: string | null }[] = [];

  constructor(
    readonly table: Table,
    readonly collectors: Person[],
  ) {}

  asker = (n: number) => this.askers.at(-1 - (n % Math.min(3, this.askers.length)))!;
  item = (n: number) => ({ id: this.items[n % this.items.length]?.id ?? randomUUID() });
}

/** Each item has a condition of its own, by which the test knows it on an offer. */
const CONDITIONS = ['Near Mint', 'Lightly Played', 'Damaged'];

const ACTIONS: Record<string, (day: Day, n: number, vendor: Person) => Promise<unknown>> = {
  async import(_, n, vendor) {
    const rows = CONDITIONS.slice(n % 3).map(
      (condition, at) => `Charizard,Base Set,4,${condition},${1 + (at % 2)},${10 + ((n + 30 * at) % 80)}`,
    );
    const params = await vendor.call(inventoryRoutes.upload, {
      file: ['name,set,number,condition,qty,price', ...rows].join('\n'),
    });
    await vendor.call(inventoryRoutes.confirm, { params, body: { list: 'Main', keepSold: n < 50 } });
  },
  reprice: (day, n, vendor) =>
    vendor.call(inventoryRoutes.editItem, { params: day.item(n), body: { price: n < 10 ? null : n } }),
  recount: (day, n, vendor) => vendor.call(inventoryRoutes.editItem, { params: day.item(n), body: { qty: n % 3 } }),
  walkUp: (day, n, vendor) => vendor.call(inventoryRoutes.sell, { params: day.item(n), body: { id: randomUUID() } }),
  async undoWalkUp(_, __, vendor) {
    const [params] = (await vendor.call(inventoryRoutes.current)).recentSales;
    if (params) await vendor.call(inventoryRoutes.undoSale, { params });
  },
  home: (day, n, vendor) =>
    vendor.call(inventoryRoutes.editList, { params: { name: 'Main' }, body: { atShow: (day.atShow = n > 20) } }),
  switch: (day, n) =>
    day.table.setAuto(
      (day.settings = { on: n > 25, maxPrice: n % 3 ? null : 50, dealers: false, unpriced: n % 2 === 0 }),
    ),
  away: (day, n) => day.table.setAway(n < 30).then(() => (day.away = n < 30)),
  async leaveOrReturn(day, n, vendor) {
    const { id: showId, code } = day.table.show;
    day.attends = n > 25;
    day.away &&= day.attends;
    await (day.attends
      ? vendor.send('show:join', { code, role: 'vendor', position: VENUE })
      : vendor.send('show:leave', { showId }));
  },
  ask: async (day, n) => day.askers.push(await day.table.ask({ qty: n < 80 ? 1 : 2 }, day.collectors[n % 3])),
  have: (day, n) =>
    day.table
      .have(day.asker(n), { price: n + 0.5 })
      .then(() => day.typedPrices.add(`${day.asker(n).pingId}/${n + 0.5}`)),
  withdraw: (day, n) => day.table.withdraw(day.asker(n)),
  accept: (day, n) => day.asker(n).accept(),
  takeBack: (day, n) => day.asker(n).takeBack(),
  hold: (day, n) => day.table.hold(day.asker(n), n > 20),
  gotIt: (day, n) =>
    day
      .asker(n)
      .accept()
      .then(() => day.asker(n).close(true)),
  sell: (day, n) =>
    day
      .asker(n)
      .accept()
      .then(() => day.table.sell(day.asker(n))),
  undo: (day, n) => day.table.sell(day.asker(n), false),
  collectorLeaves: (day, n) => day.asker(n).leave(),
  wait: (_, n) => server.advance((n % 10) * MINUTE),
};

/** How often the runs met each case, so that they cannot pass by meeting none. */
const met = { automatic: 0, typed: 0, held: 0, spokenFor: 0, soldOut: 0 };

/** A price that a collector has not heard before was typed for them, or else the vendor had opted in to showing it. */
async function expectNoPriceLeaked(day: Day, collector: Person) {
  const events = await collector.events('ping:response');
  for (const { pingId, price, auto, ended, copy } of events.slice(day.heard.get(collector))) {
    const before = day.lastPrices.get(pingId);
    if (ended) day.lastPrices.delete(pingId);
    else day.lastPrices.set(pingId, price);
    if (ended === 'soldOut') met.soldOut += 1;
    if (price === null || price === before) continue;
    met[auto ? 'automatic' : 'typed'] += 1;
    if (!auto) expect(day.typedPrices).toContain(`${pingId}/${price}`);
    else {
      expect(day).toMatchObject({
        attends: true,
        atShow: true,
        settings: { on: true },
        ...(before === undefined && { away: false }),
      });
      expect(price).toBeLessThanOrEqual(day.settings.maxPrice ?? Infinity);
      expect(price).toBe(day.items.find(({ condition }) => condition === copy?.condition)?.price);
    }
  }
  day.heard.set(collector, events.length);
}

async function expectTrueOffers(day: Day) {
  const input = { params: { id: day.table.show.id }, query: { role: 'collector' as const } };
  const lists = await Promise.all(day.collectors.map((collector) => collector.call(pingRoutes.list, input)));
  const open = lists.flatMap(({ pings }) =>
    (pings as SentPing[]).flatMap(({ responses }) => responses.filter(({ sold }) => !sold)),
  );
  if (!day.attends) expect(open).toEqual([]);
  for (const { copy, qty, heldUntil, spokenFor } of open.filter(({ copy }) => copy)) {
    const inStock = day.items.find(({ condition }) => day.atShow && condition === copy!.condition)?.qty ?? 0;
    expect(inStock).toBeGreaterThanOrEqual(Math.max(1, qty!));
    const setAside = open.filter(
      (other) => other.copy?.condition === copy!.condition && (other.heldUntil || other.gotIt),
    );
    if (spokenFor) expect(setAside).not.toEqual([]);
    met.held += Number(!!heldUntil);
    met.spokenFor += Number(!!spokenFor);
  }
}

test('through any day at a table, stock stays at zero or more, offers stay true, and no price leaks', async () => {
  const names = [...Object.keys(ACTIONS), 'ask', 'ask', 'hold'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.noBias(fc.nat(99))), { minLength: 30, maxLength: 40 });
  const opening = [
    ['import', 1],
    ['ask', 0],
    ['ask', 1],
    ['switch', 97],
  ] as const;
  await fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const day = new Day(await Table.open(server, []), await Promise.all([1, 2, 3].map(() => server.person())));
      for (const [name, n] of [...opening, ...actions]) {
        await ACTIONS[name]!(day, n, day.table.vendor).catch((error) => {
          if ([undefined, 'SERVER_ERROR', 'INVALID_INPUT'].includes(error.code)) throw error;
        });
        day.items = await day.table.items();
        for (const collector of day.collectors) await expectNoPriceLeaked(day, collector);
        await expectTrueOffers(day);
        expect(
          (await server.ctx.db.select({ qty: stockItems.qty }).from(stockItems)).filter(({ qty }) => qty < 0),
        ).toEqual([]);
      }
      server.disconnectAll();
    }),
    { seed: 15, numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true },
  );
  for (const [name, times] of Object.entries(met)) expect(times, name).toBeGreaterThan(0);
}, 180_000);

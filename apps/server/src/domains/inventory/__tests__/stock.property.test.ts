import { randomUUID } from 'node:crypto';

import { inventoryRoutes } from '@card-show/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { SHOWN_ALIKE } from '../items';
import { matchVendor } from '../matching';
import { findLists } from '../queries/lists';
import { current, edit, editList, exportOf, importFile, itemsOf, sell, undo } from './calls';
import { template } from './files';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const charizard = () => server.ctx.catalog.printings('charizard', 'pokemon').find(({ set }) => set === 'Base Set')!;
const listName = (n: number) => ['Main', 'Slabs'][n % 2];

/** More rows of one card than matching reads. */
const file = (n: number) =>
  template(
    ...Array.from(
      { length: SHOWN_ALIKE - 1 + (n % 6) },
      (_, at) => `Charizard,Base Set,4,,,,${1 + ((at + n) % 2)},${at === 3 ? '' : 50 - at}`,
    ),
  );

/** `cheapest` holds the ids in stock, by price, since changes to those are what matching must follow. */
const ACTIONS: Record<string, (vendor: Person, n: number, cheapest: string[]) => Promise<unknown>> = {
  import: (vendor, n) => importFile(vendor, file(n), { list: n % 3 ? listName(n) : undefined, keepSold: n < 50 }),
  importOwn: async (vendor) => importFile(vendor, await exportOf(vendor)),
  add: (vendor, n) =>
    vendor.call(inventoryRoutes.addItem, { body: { id: randomUUID(), cardId: charizard().id, qty: 1, price: n } }),
  reprice: (vendor, n, cheapest) => edit(vendor, cheapest[n % cheapest.length], { price: n }),
  recount: (vendor, n, cheapest) => edit(vendor, cheapest[n % cheapest.length], { qty: n % 3 }),
  sell: (vendor, n, cheapest) => sell(vendor, cheapest[0], { qty: 1 + (n % 2) }),
  sellMany: (vendor, _, cheapest) => Promise.all(cheapest.slice(0, SHOWN_ALIKE).map((id) => sell(vendor, id))),
  undo: async (vendor, n) => undo(vendor, (await current(vendor)).recentSales[n % 3]?.id ?? randomUUID()),
  rule: (vendor, n) => editList(vendor, listName(n), { priceRule: { percent: 20 + 2 * n, step: n % 4, minimum: 15 } }),
  home: (vendor, n) => editList(vendor, listName(n), { atShow: n < 70 }),
};

it('after any mix of imports, edits, sales and undos, the badge and the counts agree with a recount', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(99)), {
    minLength: 15,
    maxLength: 25,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const vendor = await server.person();
      let cheapest: string[] = [];
      for (const [name, n] of actions) {
        await ACTIONS[cheapest.length > 0 ? name : 'import'](vendor, n, cheapest).catch(({ code }) =>
          expect(['OUT_OF_STOCK', 'NO_SUCH_SALE', 'NO_SUCH_LIST']).toContain(code),
        );
        const items = (await itemsOf(vendor)).sort((a, b) => (a.price ?? 1e9) - (b.price ?? 1e9));
        cheapest = items.map(({ id }) => id);
        expect(new Set(cheapest).size).toBe(items.length);

        const lists = await findLists(server.ctx.db, vendor.id);
        for (const list of lists) expect(list.itemCount).toBe(items.filter((item) => item.list === list.name).length);
        const brought = items.filter((item) => lists.some((list) => list.name === item.list && list.atShow));
        const [badge] = await matchVendor(server.ctx, vendor.id, [{ card: charizard(), variant: null, grade: null }]);
        expect(badge?.qty ?? 0).toBe(brought.reduce((sum, { qty }) => sum + qty, 0));
        expect((badge?.rows ?? []).map(({ price }) => price)).toEqual(brought.slice(0, 3).map(({ price }) => price));
      }
    }),
    { seed: 15, numRuns: 8, endOnFailure: true },
  );
}, 60_000);

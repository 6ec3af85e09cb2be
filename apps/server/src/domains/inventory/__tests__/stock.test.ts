import { randomUUID } from 'node:crypto';

import { catalogRoutes, HAND_LIST, HOUR, IMPORT_RULES, inventoryRoutes, STOCK_RULES, toIso } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { matchVendor } from '../matching';
import { recordSale } from '../sales';
import { sales, stockItems, stockLists } from '../schema';
import { confirm, current, edit, editList, exportOf, importFile, itemsOf, sell, undo, upload } from './calls';
import { tcgplayer } from './files';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const sheet = (...rows: string[]) => ['name,set,number,qty,price,location', ...rows].join('\n');
const zard = (qty: number, price: number | '', location = '') => `Charizard,Base Set,4,${qty},${price},${location}`;
const charizard = () => server.ctx.catalog.printings('charizard', 'pokemon').find(({ set }) => set === 'Base Set')!;
const badgeOf = async (who: Person) =>
  (await matchVendor(server.ctx, who.id, [{ card: charizard(), variant: null, grade: null }]))[0];
const quantities = async (who: Person) => (await itemsOf(who)).map(({ qty }) => qty);
const prices = async (who: Person) => (await itemsOf(who)).map(({ price }) => price);
const priceRule = { percent: 90, step: 5, minimum: 10 };

async function vendorWith(...rows: string[]) {
  const vendor = await server.person();
  await importFile(vendor, sheet(...rows));
  return { vendor, ids: (await itemsOf(vendor)).map(({ id }) => id) };
}

describe('edits', () => {
  it('reach the next ping, and a quantity of 0 removes the item', async () => {
    const { vendor, ids } = await vendorWith(zard(2, 300, 'Binder 3'));
    await edit(vendor, ids[0], { qty: 4, price: 280 });
    expect(await badgeOf(vendor)).toMatchObject({ qty: 4, rows: [{ id: ids[0], price: 280, location: 'Binder 3' }] });
    await edit(vendor, ids[0], { price: null });
    expect(await prices(vendor)).toEqual([null]);
    await edit(vendor, ids[0], { qty: 0 });
    expect([await badgeOf(vendor), await itemsOf(vendor)]).toEqual([null, []]);
  });

  it('refuse a bad price or quantity, and change nothing', async () => {
    const { vendor, ids } = await vendorWith(zard(2, 300));
    const before = await itemsOf(vendor);
    for (const bad of [
      { qty: -1 },
      { qty: 1.5 },
      { qty: 1e5 },
      { price: -1 },
      { price: '3' },
      { price: 1e9 },
    ] as object[]) {
      const refusal = { status: 400, fields: { [Object.keys(bad)[0]]: expect.any(String) } };
      await expect(edit(vendor, ids[0], { qty: 1, price: 1, ...bad })).rejects.toMatchObject(refusal);
      await expect(sell(vendor, ids[0], bad)).rejects.toMatchObject(refusal);
    }
    expect(await itemsOf(vendor)).toEqual(before);
  });

  it('add a card from the search at home, once', async () => {
    const vendor = await server.person();
    const { cards } = await vendor.call(catalogRoutes.search, { query: { q: 'charizard base set 4/102' } });
    const body = { id: randomUUID(), cardId: cards[0].id, qty: 2, price: 50 };
    await Promise.all([1, 2].map(() => vendor.call(inventoryRoutes.addItem, { body })));
    expect(await badgeOf(vendor)).toMatchObject({ qty: 2, rows: [{ id: body.id, price: 50, location: HAND_LIST }] });
    const unknown = { ...body, id: randomUUID(), cardId: 'none' };
    await expect(vendor.call(inventoryRoutes.addItem, { body: unknown })).rejects.toMatchObject({
      code: 'UNKNOWN_CARD',
    });
  });

  it('go to the other devices as the one item, at once or when they ask', async () => {
    const { vendor, ids } = await vendorWith(zard(2, 300), zard(1, 200));
    const [{ key, rev }] = (await current(vendor)).lists;
    await sell(vendor, ids[0]);
    expect(await vendor.events('stock:changed')).toMatchObject([
      { item: { id: ids[0], qty: 1, rev: rev + 1 }, sale: { price: 300 } },
    ]);
    const missed = await vendor.call(inventoryRoutes.changes, { query: { list: key, since: rev } });
    expect(missed).toMatchObject({ rev: rev + 1, items: [{ id: ids[0], qty: 1 }] });
  });
});

describe('walk-up sales', () => {
  it('count once however often they are sent or undone', async () => {
    const { vendor, ids } = await vendorWith(zard(5, 300));
    const sale = { id: randomUUID(), qty: 2, price: 550 };
    await Promise.all([1, 2, 3].map(() => sell(vendor, ids[0], sale)));
    expect([await quantities(vendor), (await current(vendor)).recentSales]).toMatchObject([[3], [sale]]);
    await Promise.all([1, 2].map(() => undo(vendor, sale.id)));
    await sell(vendor, ids[0], sale);
    expect([await quantities(vendor), (await current(vendor)).recentSales]).toMatchObject([[5], [{ undone: true }]]);
  });

  it('sell the last copy to one of two buyers', async () => {
    const { vendor, ids } = await vendorWith(zard(1, 300));
    await expect(sell(vendor, ids[0], { qty: 2 })).rejects.toThrow('only 1');
    const outcomes = await Promise.all(
      [1, 2].map(() =>
        sell(vendor, ids[0]).then(
          () => 'sold',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['OUT_OF_STOCK', 'sold']);
  });

  it('count for the show where they were made, even if they arrive after leaving it, and for no other', async () => {
    const [show, other] = [await server.show(), await server.show()];
    const { vendor, ids } = await vendorWith(zard(5, 10));
    const showOf = async (sale?: object) => {
      const { id } = (await sell(vendor, ids[0], sale)).sale!;
      return (await server.ctx.db.select().from(sales).where(eq(sales.id, id)))[0].showId;
    };
    await server.vendor(show, { person: vendor });
    expect(await showOf()).toBe(show.id);
    await vendor.send('show:leave', { showId: show.id });
    const offline = { showId: show.id, soldAt: toIso(server.now() - HOUR) };
    expect([await showOf(offline), await showOf({ showId: other.id }), await showOf()]).toEqual([show.id, null, null]);
  });
});

describe('lists', () => {
  it('live together, are replaced one at a time, and all at once by a plain confirmation', async () => {
    const { vendor } = await vendorWith(zard(1, 300));
    for (const qty of [2, 3]) await importFile(vendor, sheet(zard(qty, 300)), { list: 'Slabs / 50%' });
    expect(await itemsOf(vendor)).toMatchObject([
      { list: 'Main', qty: 1 },
      { list: 'Slabs / 50%', qty: 3 },
    ]);
    await editList(vendor, 'Slabs / 50%', { atShow: false });
    expect(await badgeOf(vendor)).toMatchObject({ qty: 1, rows: [{ location: 'Main' }] });
    await vendor.call(inventoryRoutes.removeList, { params: { name: 'Main' } });
    expect([await badgeOf(vendor), await quantities(vendor)]).toEqual([null, [3]]);
    await importFile(vendor, sheet(zard(7, 300)));
    expect(await itemsOf(vendor)).toMatchObject([{ list: 'Main', qty: 7 }]);
  });

  it("put the file's prices through their rule, also after a new import, and leave typed ones", async () => {
    const rows = [zard(1, 101), zard(1, 1), zard(1, ''), zard(1, 50)];
    const { vendor, ids } = await vendorWith(...rows);
    await edit(vendor, ids[3], { price: 7 });
    await editList(vendor, 'Main', { priceRule });
    await importFile(vendor, sheet(...rows));
    expect(await prices(vendor)).toEqual([95, 10, null, 7]);
    expect((await badgeOf(vendor))!.rows.map(({ price }) => price)).toEqual([7, 10, 95]);
    await editList(vendor, 'Main', { priceRule: null });
    expect(await prices(vendor)).toEqual([101, 1, null, 7]);
  });

  it("refuse what would pass an account's limit", async () => {
    const { vendor } = await vendorWith(zard(1, 1));
    await server.ctx.db
      .update(stockLists)
      .set({ itemCount: STOCK_RULES.maxItems })
      .where(eq(stockLists.vendorId, vendor.id));
    const full = { code: 'TOO_MANY_ITEMS' };
    await expect(importFile(vendor, sheet(zard(1, 1)), { list: 'More' })).rejects.toMatchObject(full);
    const body = { id: randomUUID(), cardId: charizard().id, qty: 1 };
    await expect(vendor.call(inventoryRoutes.addItem, { body })).rejects.toMatchObject(full);
    expect((await importFile(vendor, sheet(zard(1, 1)), { list: 'Main' })).lists).toHaveLength(1);
  });
});

describe('a new import', () => {
  it('keeps ids, whatever the order and the prices, and tells like copies apart by location', async () => {
    const { vendor, ids } = await vendorWith(zard(1, 100, 'A'), zard(1, 200, 'B'), zard(1, 300, 'C'));
    await importFile(vendor, sheet('Mew,Promo,8,1,5,', zard(2, 100, 'C'), 'CHARIZARD,Base Set,004/102,1,200,D'));
    const found = await itemsOf(vendor, 'charizard');
    expect(Object.fromEntries(found.map(({ location, id }) => [location, id]))).toEqual({ C: ids[2], D: ids[1] });
  });

  it('says what it replaces, what it does not use, and what was sold meanwhile', async () => {
    const { vendor, ids } = await vendorWith(zard(3, 100), 'Mew,Promo,8,1,5,');
    await sell(vendor, ids[0], { qty: 2 });
    await edit(vendor, ids[1], { price: 6 });
    const preview = await upload(
      vendor,
      'name,set,number,qty,price,Cost\nCharizard,Base Set,4,3,100,1\nMew,Promo,8,1,9,1',
    );
    expect(preview).toMatchObject({
      unusedColumns: ['Cost'],
      replaces: [{ name: 'Main', itemCount: 2, soldQty: 2, sold: [{ name: 'Charizard', qty: 2 }], repriced: 1 }],
    });
    await confirm(vendor, preview.id, { keepSold: true });
    expect(await itemsOf(vendor)).toMatchObject([{ qty: 1 }, { price: 9 }]);
    expect((await upload(vendor, sheet(zard(3, 100)))).replaces).toMatchObject([{ soldQty: 2 }]);
    expect((await upload(vendor, sheet(zard(1, 100)))).replaces).toMatchObject([{ soldQty: 0 }]);
  });

  it.each([
    ['keeps the copy sold', zard(1, 100), true, 0],
    ['brings the copy back', zard(1, 100), false, 1],
    ['no longer has the card', 'Mew,Promo,8,1,5,', true, 0],
  ])('that %s leaves one copy after an undo', async (_, row, keepSold, before) => {
    const { vendor, ids } = await vendorWith(zard(1, 100));
    const { sale } = await sell(vendor, ids[0]);
    await importFile(vendor, sheet(row), { keepSold });
    expect((await badgeOf(vendor))?.qty ?? 0).toBe(before);
    await undo(vendor, sale!.id);
    expect(await badgeOf(vendor)).toMatchObject({ qty: 1, rows: [{ id: ids[0] }] });
  });

  it('loses no sale that is made while it is confirmed', async () => {
    const rows = [zard(9, 100), ...Array.from({ length: 900 }, (_, at) => `Card,Own,${at},1,1,`)];
    const { vendor, ids } = await vendorWith(...rows);
    const { id } = await upload(vendor, sheet(...rows));
    const confirming = confirm(vendor, id, { keepSold: true });
    await expect
      .poll(() => server.ctx.db.$count(stockLists, eq(stockLists.vendorId, vendor.id)), { interval: 1 })
      .toBe(2);
    const throughDeal = { id: randomUUID(), vendorId: vendor.id, soldById: vendor.id, showId: null, walkUp: false };
    await server.ctx.transact((transaction) => recordSale(transaction, { ...throughDeal, itemId: ids[0], qty: 1 }));
    await Promise.all([sell(vendor, ids[0]), confirming]);
    expect((await badgeOf(vendor))!.qty).toBe(7);
  });
});

describe('the export', () => {
  const awkward = [
    'name,set,number,qty,price,sku,cert,grade,location',
    '=HYPERLINK(1),"@home, ""sweet""",#1-2,1,3,007,00123456,BGS 10 Black Label,-3',
    "+2 Mace,''89,004/102,2,,1E5,,,a;b",
    'リザードンex,151,6,1,12.34,,,,',
  ].join('\n');

  it('imports again whole, on its own account and on another, and its text stays text', async () => {
    const [vendor, other] = [await server.person(), await server.person()];
    await importFile(vendor, awkward, { list: '=Odd' });
    await importFile(
      vendor,
      tcgplayer(
        'Pokemon|Base Set|Charizard|004/102|Holo Rare|Lightly Played Holofoil - Japanese',
        'Cardfight|Set|Blaster|1',
      ),
      { list: 'Singles' },
    );
    await vendor.call(inventoryRoutes.addItem, {
      body: { id: randomUUID(), cardId: charizard().id, qty: 1, price: 0 },
    });
    await editList(vendor, '=Odd', { atShow: false, priceRule });
    const [before, file] = [await itemsOf(vendor), await exportOf(vendor)];

    const cells = Papa.parse<string[]>(file.toString()).data.flat();
    expect(cells.filter((cell) => /^[=+\-@]|^0\d|^\d+[-/E]\d/.test(cell))).toEqual([]);
    await importFile(vendor, file);
    expect(await itemsOf(vendor)).toEqual(before);
    await importFile(other, file);
    expect((await exportOf(other)).toString()).toBe(file.toString());
    expect(await upload(other, await exportOf(vendor, 'Singles'))).toMatchObject({ rowCount: 2, unusedColumns: [] });
  });

  it('that is past a limit is refused with the way to bring it back', async () => {
    const { vendor } = await vendorWith(zard(1, 300));
    const [header, row] = (await exportOf(vendor)).toString().split(/(?<=\n)/) as [string, string];
    const full = header + row.repeat(IMPORT_RULES.maxStockRows);
    await expect(upload(vendor, full + row.replace('Main', 'Slabs'))).rejects.toThrow(/20,001.*one list at a time/);
    await expect(upload(vendor, full + row)).rejects.toThrow(/20,001.*Split it.*add each as a list/);
    await expect(upload(vendor, full.padEnd(IMPORT_RULES.maxBytes + 1))).rejects.toThrow(/10 MB. Split it/);
  });

  it('names a price rule that was mistyped', async () => {
    const { vendor } = await vendorWith(zard(1, 300));
    await editList(vendor, 'Main', { priceRule });
    const { errors } = await upload(vendor, (await exportOf(vendor)).toString().replace('90%', '0%'));
    expect(errors).toMatchObject([{ line: 2, message: expect.stringContaining('not a price rule') }]);
  });
});

describe('what an account keeps of the past', () => {
  /** Stores a row again many times, with these columns from `n`. */
  const multiply = (table: typeof sales | typeof stockItems, id: string, times: number, columns: string) =>
    server.ctx.db.execute(sql`
      insert into ${table} select copy.* from ${table} original, generate_series(1, ${times}::int) n,
        json_populate_record(original, json_build_object('id', gen_random_uuid(), ${sql.raw(columns)})) copy
      where original.id = ${id}`);

  it('is every sale that stands, and only the latest that were undone', async () => {
    const { vendor, ids } = await vendorWith(zard(5, 300));
    const [standing, early, late] = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of [standing, early, late]) await sell(vendor, ids[0], { id });
    await undo(vendor, early);
    await multiply(sales, early, STOCK_RULES.undoneSales, `'undone_at', original.undone_at - n * interval '1 s'`);
    await undo(vendor, late);
    for (const id of [standing, early, late]) await sell(vendor, ids[0], { id });
    expect(await server.ctx.db.$count(sales, eq(sales.vendorId, vendor.id))).toBe(STOCK_RULES.undoneSales + 1);
    expect(await quantities(vendor)).toEqual([4]);
  });

  it('is every hand-added card in stock, and only the latest that have gone', async () => {
    const show = await server.show();
    const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
    const add = (cardId: string) =>
      vendor.call(inventoryRoutes.addItem, { body: { id: randomUUID(), cardId, qty: 1 } });
    const described = { showId: show.id, category: 'pokemon' as const };
    await add((await vendor.call(catalogRoutes.describe, { body: { ...described, name: 'Zzyzx Promo' } })).id);
    const sold = await add(charizard().id);
    const { sale } = await sell(vendor, sold.id);
    await multiply(stockItems, sold.id, STOCK_RULES.emptyItems.max, `'rev', 1, 'name_hash', n`);

    const { listKey } = await add(charizard().id);
    expect((await current(vendor)).lists).toMatchObject([{ name: HAND_LIST, key: listKey, importedAt: null }]);
    await server.advance(HOUR);
    const stored = await server.ctx.db.$count(stockItems, eq(stockItems.vendorId, vendor.id));
    expect(stored).toBe(STOCK_RULES.emptyItems.kept + 2);
    await undo(vendor, sale!.id);
    expect(await badgeOf(vendor)).toMatchObject({ qty: 2 });
    const { cards } = await collector.call(catalogRoutes.search, { query: { ...described, q: 'zzyzx' } });
    expect(cards).toMatchObject([{ name: 'Zzyzx Promo' }]);
  });
});

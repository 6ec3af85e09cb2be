import { randomUUID } from 'node:crypto';

import { accountRoutes, HOUR, IMPORT_RULES, INVENTORY_TEMPLATE, pingRoutes, type IncomingPing } from '@card-show/core';
import { count } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { matchShow, matchVendor } from '../matching';
import { stockItems } from '../schema';
import { stockVendors } from '../seed';
import { unlistedCards, unlistedPartsAt } from '../queries/unlisted';
import { confirm, current, itemsOf, stock, upload } from './calls';
import { template } from './files';

let server: TestServer;
let show: TestShow;
beforeAll(async () => {
  server = await startTestServer();
  show = await server.show();
});
afterAll(() => server.close());

const charizard = () => server.ctx.catalog.printings('charizard', 'pokemon').find(({ set }) => set === 'Base Set')!;
const anyCopy = () => ({ card: charizard(), variant: null, grade: null });
const badgeOf = async (who: Person) => (await matchVendor(server.ctx, who.id, [anyCopy()]))[0];
const storedRows = async () => (await server.ctx.db.select({ rows: count() }).from(stockItems))[0]!.rows;

describe('importing', () => {
  it('acceptance 5: of three rows, the one without a name is listed and two are imported', async () => {
    const vendor = await server.person();
    const preview = await upload(
      vendor,
      template('Charizard,Base Set,4,,,,2,300', ',Jungle,1,,,,1,', 'Zzz,Own,1,,,,1,'),
    );
    expect(preview).toMatchObject({ rowCount: 2, totalQty: 3, recognised: 1, priced: 1, errorCount: 1 });
    expect(preview.errors).toEqual([{ line: 3, message: 'The name is missing' }]);
    expect((await current(vendor)).lists).toEqual([]);

    await confirm(vendor, preview.id);
    expect(await itemsOf(vendor)).toMatchObject([{ name: 'Charizard', qty: 2, price: 300 }, { name: 'Zzz' }]);
  });

  it('reads its own template without errors', async () => {
    const preview = await upload(await server.person(), INVENTORY_TEMPLATE);
    expect(preview).toMatchObject({ format: 'Card Show template', rowCount: 2, errors: [] });
    expect(preview.sample[0]).toMatchObject({ number: '4/102', grade: { company: 'PSA', value: 9 }, price: 1250 });
  });

  it('lists every row of a long file, in its order', async () => {
    const vendor = await server.person();
    const names = Array.from({ length: 1_201 }, (_, at) => `Card ${at % 7}`);
    await stock(vendor, ...names.map((name, at) => `${name},Own,${at},,,,1,`));
    expect((await itemsOf(vendor)).map(({ name }) => name)).toEqual(names);
  });

  it('keeps the old stock through a refused, empty, foreign or abandoned import', async () => {
    const [vendor, stranger] = [await server.person(), await server.person()];
    const before = await stock(vendor, 'Charizard,Base Set,4,,,,2,');

    await expect(upload(vendor, '')).rejects.toMatchObject({ code: 'UNREADABLE_FILE', status: 422 });
    const nothing = await upload(vendor, template(',Jungle,1,,,,1,', 'Mew,Promo,8,,,,0,'));
    await expect(confirm(vendor, nothing.id)).rejects.toMatchObject({ code: 'NOTHING_TO_IMPORT' });
    const abandoned = await upload(vendor, template('Mew,Promo,8,,,,1,'));
    await expect(confirm(stranger, abandoned.id)).rejects.toMatchObject({ code: 'NO_SUCH_IMPORT' });
    await expect(confirm(vendor, randomUUID())).rejects.toMatchObject({ code: 'NO_SUCH_IMPORT' });
    await server.advance(HOUR);
    await expect(confirm(vendor, abandoned.id)).rejects.toMatchObject({ code: 'NO_SUCH_IMPORT' });

    expect(await current(vendor)).toEqual(before);
    expect(await badgeOf(vendor)).toMatchObject({ qty: 2 });
  });

  it('refuses a file past either limit, and says which', async () => {
    const vendor = await server.person();
    const tooMany = `name\n${'a\n'.repeat(IMPORT_RULES.maxStockRows + 1)}`;
    await expect(upload(vendor, tooMany)).rejects.toThrow('the limit is 20,000');
    await expect(upload(vendor, 'x'.repeat(IMPORT_RULES.maxBytes + 1))).rejects.toThrow('10 MB');
  });

  it('leaves exactly one of two imports that are confirmed at once, and ignores a repeat', async () => {
    const vendor = await server.person();
    const previews = await Promise.all(
      [3, 5].map((qty) => upload(vendor, template(`Charizard,Base Set,4,,,,${qty},`))),
    );
    await Promise.all(previews.map(({ id }) => confirm(vendor, id)));
    const [before, { qty }] = [await current(vendor), (await badgeOf(vendor))!];
    const kept = previews.find(({ totalQty }) => totalQty === qty)!;
    expect(await confirm(vendor, kept.id)).toEqual(before);
    const replaced = previews.find(({ id }) => id !== kept.id)!;
    await expect(confirm(vendor, replaced.id)).rejects.toMatchObject({ code: 'NO_SUCH_IMPORT' });
  });

  it("keeps an account's four newest previews", async () => {
    const vendor = await server.person();
    const previews = [];
    for (let at = 0; at < 5; at++) previews.push(await upload(vendor, template('Mew,Promo,8,,,,1,')));
    await expect(confirm(vendor, previews[0].id)).rejects.toMatchObject({ code: 'NO_SUCH_IMPORT' });
    await expect(confirm(vendor, previews[1].id)).resolves.toMatchObject({ lists: [{ name: 'Main' }] });
  });

  it('clears away replaced imports and those of deleted accounts', async () => {
    await server.advance(HOUR);
    const [vendor, before] = [await server.person(), await storedRows()];
    await stock(vendor, ...Array.from({ length: 1_100 }, (_, at) => `Card ${at % 2},Own,${at},,,,1,`));
    await stock(vendor, 'Mew,Promo,8,,,,1,');
    await server.advance(0);
    expect(await storedRows()).toBe(before + 1);

    await vendor.call(accountRoutes.deleteAccount);
    await server.advance(0);
    expect(await storedRows()).toBe(before);
  });
});

describe('badges', () => {
  it('acceptance 4: a PSA 10 answers a ping for the PSA 10 and not for the PSA 9', async () => {
    const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
    await stock(vendor, 'Charizard,Base Set,4/102,,PSA,10,1,9000');
    for (const value of [9, 10]) await collector.ping(show.id, charizard().id, { grade: { company: 'PSA', value } });
    await expect
      .poll(async () => (await vendor.events('ping:new')).flat().map(({ match }) => match))
      .toMatchObject([null, { qty: 1, rows: [{ price: 9000 }] }]);
  });

  it('gives open pings fresh badges after an import', async () => {
    const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
    const ping = await collector.ping(show.id, charizard().id);
    await stock(vendor, 'Charizard,Base Set,4,,,,2,', 'Charizard,Base Set,004/102,,,,3,250');
    expect(await vendor.newChanges()).toContain('inventory');
    const { pings } = await vendor.call(pingRoutes.list, { params: { id: show.id }, query: { role: 'vendor' } });
    const { match } = pings.find(({ id }) => id === ping.id) as IncomingPing;
    expect(match).toMatchObject({ qty: 5, rows: [{ price: 250 }, { price: null }] });
  });

  it('matches only confirmed stock of vendors who are at that show', async () => {
    const [here, elsewhere] = [await server.show(), await server.show()];
    const [present, undecided, gone] = [
      await server.vendor(here),
      await server.vendor(here),
      await server.vendor(here),
    ];
    const others = [gone, await server.vendor(elsewhere), await server.collector(here)];
    const item = { name: 'Charizard', set: 'Base Set', number: '4', qty: 1 };
    await stockVendors(
      server.ctx,
      [present, ...others].map(({ id }) => id),
      [item],
    );
    await upload(undecided, template('Charizard,Base Set,4,,,,1,'));
    await gone.send('show:leave', { showId: here.id });

    const graded = { ...anyCopy(), grade: { company: 'PSA', value: 9 } };
    const matches = await matchShow(server.ctx, here.id, [graded, anyCopy()]);
    expect(matches.map((byVendor) => [...byVendor.keys()])).toEqual([[], [present.id]]);
  });

  it("offers search the cards of a show's vendors that the catalogue lacks", async () => {
    const here = await server.show();
    await stock(await server.vendor(here), 'Charizard,Base Set,4,,,,1,', 'Zzz,Own,7,,,,1,', 'Zzz,Own,7,,PSA,9,1,');
    const { partIds } = await unlistedPartsAt(server.ctx.db, here.id);
    expect([...(await unlistedCards(server.ctx.db, partIds)).values()].flat()).toMatchObject([
      { name: 'Zzz', set: 'Own', number: '7' },
    ]);
  });
});

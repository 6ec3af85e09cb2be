// The contract's lines for automatic answers, want lists, staff and results, with the published fields alone.
import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { collectorAt, organizer, person, serveForThisFile, trading, vendorAt } from './hall';
import type { Outsider } from './outsider';

serveForThisFile();

const STOCK = `name,set,number,condition,qty,price,location
Charizard,Base Set,4/102,Near Mint,1,300,Binder 3
Charizard,Base Set,4/102,Heavily Played,1,90,Binder 3
`;

async function importStock(vendor: Outsider, file: string) {
  const { id } = await vendor.ok('POST /inventory/imports', file);
  await vendor.ok(`POST /inventory/imports/${id}/confirm`);
  return (await vendor.ok('GET /inventory/items?q=')).items.toSorted((a: any, b: any) => a.price - b.price);
}

async function stocked() {
  const hall = await trading();
  const [played, mint] = await importStock(hall.vendor, STOCK);
  return { ...hall, at: `/shows/${hall.show.id}`, played, mint };
}

test('a page of search has at least 20 cards', async () => {
  const { show, collector } = await trading();
  const { cards } = await collector.ok(`GET /cards?showId=${show.id}&category=lorcana&q=the+first+chapter`);
  expect(cards.length).toBeGreaterThanOrEqual(20);
});

test('a slab added by hand meets a wider ping, and the export imports again whole', async () => {
  const { collector, vendor, card, ping } = await stocked();
  const grade = { company: 'PSA', value: 9 };
  const slab = { id: randomUUID(), cardId: card.id, qty: 3, price: 900, variant: 'Unlimited Holo', grade };
  await vendor.ok('POST /inventory/items', slab);
  await vendor.ok(`POST /inventory/items/${slab.id}/sales`, { id: randomUUID(), qty: 2, price: 1700 });
  const pingId = await ping({ anyPrinting: true, qty: 2, minGrade: 8 });
  expect(await vendor.events('ping:new')).toMatchObject([{ match: { qty: 1, rows: [{ id: slab.id, price: 900 }] } }]);
  await vendor.does('ping:answer', { pingId, answer: 'have', price: 850, itemId: slab.id, note: 'Old label' });
  expect(await collector.events('ping:response')).toMatchObject([
    { auto: false, price: 850, copy: { set: 'Base Set', variant: 'Unlimited Holo', condition: null, grade } },
  ]);

  const facts = (items: any[]) =>
    items.map(({ name, set, number, variant, condition, grade, qty, price }) =>
      JSON.stringify([name, set, number, variant, condition, grade, qty, price]),
    );
  const { items } = await vendor.ok('GET /inventory/items');
  const again = await importStock(await person(), await vendor.ok('GET /inventory/export'));
  expect(facts(again).sort()).toEqual(facts(items).sort());
});

test('an export of several lists comes back whole on another account, at once or list by list', async () => {
  const { vendor, card, mint } = await stocked();
  const addList = async (who: Outsider, list: string, file: string) =>
    who.ok(`POST /inventory/imports/${(await who.ok('POST /inventory/imports', file)).id}/confirm`, { list });
  await addList(
    vendor,
    'Slabs',
    'name,set,number,grade,cert,price,location\n=SUM(1),@Home,#1-2,PSA 9,00123,12.34,-3\n',
  );
  await vendor.ok('POST /inventory/items', { id: randomUUID(), cardId: card.id, qty: 2, condition: 'Near Mint' });
  await vendor.ok('PATCH /inventory/lists/Main', { priceRule: { percent: 90, step: 5, minimum: 10 } });
  await vendor.ok('PATCH /inventory/lists/Slabs', {
    atShow: false,
    priceRule: { percent: 87.5, step: 0.25, minimum: 0 },
  });
  // The same figure as the rule gives, which must still stand when the rule changes.
  await vendor.ok(`PATCH /inventory/items/${mint.id}`, { price: 270 });

  const [atOnce, listByList] = [await person(), await person()];
  await importStock(atOnce, STOCK);
  await importStock(atOnce, await vendor.ok('GET /inventory/export'));
  for (const list of ['Main', 'Slabs', 'Added by hand'])
    await addList(listByList, list, await vendor.ok(`GET /inventory/export?list=${encodeURIComponent(list)}`));
  for (const who of [atOnce, listByList]) {
    expect(await who.ok('GET /inventory/export')).toBe(await vendor.ok('GET /inventory/export'));
    await who.ok('PATCH /inventory/lists/Main', { priceRule: { percent: 50, step: 1, minimum: 0 } });
    const { items } = await who.ok('GET /inventory/items?q=binder');
    expect(items.map(({ price }: any) => price).sort()).toEqual([270, 45]);
  }
});

test('stock answers by itself, but not while away, above the ceiling or for a held copy', async () => {
  const { show, at, collector, vendor, draft, ping, pingsOf } = await stocked();
  await vendor.ok('PUT /me/auto-answer', { on: true, maxPrice: 100 });
  await vendor.ok(`PUT ${at}/away`, { away: true });
  const pingId = await ping();
  expect(await collector.events('ping:response')).toEqual([]);
  await vendor.ok(`PUT ${at}/away`, { away: false });
  const copy = { set: 'Base Set', number: '4/102', variant: null, condition: 'Heavily Played', grade: null };
  expect(await collector.events('ping:response')).toMatchObject([
    { pingId, vendorId: vendor.id, answer: 'have', price: 90, auto: true, copy, table: { label: 'B12' } },
  ]);

  await vendor.ok(`PUT /pings/${pingId}/hold`, { held: true });
  const dealer = await vendorAt(show, 'C1', await collectorAt(show));
  await dealer.does('ping:send', draft());
  const pricesToDealer = async () => (await pingsOf(dealer, 'collector'))[0].responses.map(({ price }: any) => price);
  await vendor.ok('PUT /me/auto-answer', { on: true, maxPrice: 100, unpriced: true });
  expect(await pricesToDealer()).toEqual([]);
  await vendor.ok('PUT /me/auto-answer', { on: true, maxPrice: 100, unpriced: true, dealers: true });
  expect(await pricesToDealer()).toEqual([null]);
  await vendor.ok(`PUT /pings/${pingId}/hold`, { held: false });
  expect(await pricesToDealer()).toEqual([90]);
});

test('a sale is in both lists of deals, and in the results after the end', async () => {
  const { at, collector, vendor, mint, ping } = await stocked();
  const pingId = await ping();
  await vendor.does('ping:answer', { pingId, answer: 'have', price: 280, itemId: mint.id });
  await vendor.does('ping:answer', { pingId, answer: 'have', price: 290, condition: 'Lightly Played' });
  expect(await collector.emit('ping:accept', { pingId, vendorId: vendor.id, price: 1 })).toMatchObject({ ok: false });
  await collector.does('ping:accept', { pingId, vendorId: vendor.id, price: 280 });
  await vendor.ok(`PUT /pings/${pingId}/sale`, { sold: true, price: 275 });
  expect((await vendor.ok('GET /inventory/items')).items).toMatchObject([{ price: 90 }]);

  const rating = `PUT /pings/${pingId}/ratings/${vendor.id}`;
  await collector.ok(rating, { stars: 4 });
  expect((await vendor.ok('GET /deals?role=vendor&list=toRate')).items).toMatchObject([
    { pingId, price: 280, sale: { price: 275 }, given: { stars: null }, receivedStars: null },
  ]);
  await vendor.ok(rating, { stars: 5 });
  expect((await vendor.ok(`GET /pings/${pingId}/deals`)).deals).toMatchObject([{ receivedStars: 4 }]);
  expect(await collector.ok(`GET ${at}/vendors/${vendor.id}`)).toMatchObject({
    businessName: 'Mint Corner',
    reputation: { title: 'Rookie', average: 4, count: 1, people: 1 },
  });
  const toCollector = [await collector.ok(`GET /pings/${pingId}/deals`), await collector.events('ping:response')];
  expect(JSON.stringify(toCollector)).not.toContain('Binder 3');

  const helper = await person();
  await helper.refused(403, `GET ${at}/report`);
  await organizer.ok(`PUT ${at}/organizers`, { emails: [helper.email] });
  await helper.refused(403, `PUT ${at}/organizers`, { emails: [] });
  await helper.ok(`POST ${at}/end`);
  const counts = { collectors: 1, vendors: 1, pings: 1, answered: 1, deals: 1, sales: 1 };
  expect(await helper.ok(`GET ${at}/report`)).toMatchObject(counts);
  expect(await vendor.ok(`GET ${at}/sales.csv`)).toMatch(/Charizard.*,275,/);
});

test('a want with no offer is wanted here, with no name or highest price', async () => {
  const { at, collector, vendor, card, played } = await stocked();
  const { wants } = await collector.ok('POST /wants', { wants: [{ cardId: card.id, maxPrice: 77.77 }] });
  await vendor.ok('PUT /me/auto-answer', { on: true });
  expect((await collector.ok(`GET ${at}/offers`)).offers).toEqual([]);
  expect((await vendor.ok(`GET ${at}/wanted`)).items).toEqual([]);
  await collector.ok('PUT /me/wants-shown', { on: true });
  const { items } = await vendor.ok(`GET ${at}/wanted`);
  expect(items).toMatchObject([{ card: { id: card.id }, people: 1, match: { qty: 2 } }]);
  for (const secret of ['77.77', collector.id]) expect(JSON.stringify(items)).not.toContain(secret);

  await vendor.ok(`PATCH /inventory/items/${played.id}`, { price: 70 });
  const { offers } = await collector.ok(`GET ${at}/offers`);
  expect(offers).toMatchObject([
    { wantId: wants[0].id, vendorId: vendor.id, price: 70, copy: { set: 'Base Set' }, table: { label: 'B12' } },
  ]);
  expect(JSON.stringify(offers)).not.toContain('Binder 3');
  expect((await vendor.ok(`GET ${at}/wanted`)).items, 'a lower price tells its vendor nothing').toHaveLength(1);

  await vendor.ok('PATCH /inventory/lists/Main', { atShow: false });
  expect((await collector.ok(`GET ${at}/offers`)).offers).toEqual([]);
  expect((await vendor.ok(`GET ${at}/wanted`)).items).toMatchObject([{ match: null }]);
});

test('an invitation makes one person staff, who answer, hold, sell and rate as the vendor', async () => {
  const { show, at, collector, vendor, played, ping } = await stocked();
  const [staff, latecomer] = [await person(), await person()];
  const { token } = await vendor.ok(`POST ${at}/staff-invites`);
  await staff.ok('POST /staff-invites/accept', { token });
  await latecomer.refused(404, 'POST /staff-invites/accept', { token });
  await staff.does('show:join', { code: show.code, role: 'vendor' });

  const pingId = await ping();
  expect(await staff.events('ping:new')).toMatchObject([{ match: { qty: 2 } }]);
  await staff.does('ping:answer', { pingId, answer: 'have', price: 90 });
  await staff.ok(`PUT /pings/${pingId}/hold`, { held: true });
  await collector.does('ping:accept', { pingId, vendorId: vendor.id, price: 90 });
  await staff.ok(`PUT /pings/${pingId}/sale`, { sold: true });
  await staff.ok(`PUT /pings/${pingId}/ratings/${vendor.id}`, { stars: 5 });
  expect([await vendor.xp(), await staff.xp()]).toEqual([20, 0]);
  for (const line of ['GET /inventory/export', `GET ${at}/sales.csv`]) await staff.refused(403, line);
  await staff.refused(403, `PATCH /inventory/items/${played.id}`, { price: 1 });

  await organizer.ok(`POST ${at}/roster`, { vendors: [{ businessName: 'Attic Finds' }] });
  expect((await collector.ok(`GET ${at}/vendors`)).vendors).toMatchObject([
    { businessName: 'Attic Finds', answering: false },
    { businessName: 'Mint Corner', answering: true },
  ]);
});

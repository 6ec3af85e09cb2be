import { randomUUID } from 'node:crypto';

import { addMs, AUTO_ANSWER_OFF, autoAnswerRoutes, HOUR, inventoryRoutes, MINUTE } from '@card-show/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, xpOf, type TestServer } from '../../../testing';
import { MINT, PLAYED, Table } from './table';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' })));
afterEach(() => server.disconnectAll());
afterAll(() => server.close());

async function answering(rows: object[], settings?: object) {
  const table = await Table.open(server, rows);
  await table.setAuto(settings);
  return table;
}
const offerFor = async (table: Table, terms?: object) => (await table.ask(terms)).offer();
const edit = async (table: Table, { condition }, body: object) => {
  const { id } = (await table.items()).find((item) => item.condition === condition)!;
  await table.vendor.call(inventoryRoutes.editItem, { params: { id }, body });
};

describe('the switch', () => {
  test('is off until the vendor turns it on, and then answers the pings that are open', async () => {
    const table = await Table.open(server, [MINT]);
    expect(await table.vendor.call(autoAnswerRoutes.read)).toEqual({ ...AUTO_ANSWER_OFF, away: false });
    const [open, closed] = [await table.ask(), await table.ask()];
    await closed.close();
    expect(await open.offer()).toBeUndefined();
    await table.setAuto();
    expect(await open.offer()).toMatchObject({ price: 200, auto: true });
    expect(await closed.offer()).toBeUndefined();
  });

  test("answers with the phone off, gives the list's age and nothing private, and earns the collector XP", async () => {
    const table = await answering([{ ...MINT, location: 'Binder 3' }]);
    const listedAt = server.ctx.now();
    table.vendor.socket?.close();
    await server.advance(HOUR);
    const sam = await table.ask();
    const events = await sam.person.events('ping:response');
    expect(events).toMatchObject([{ answer: 'have', price: 200, auto: true, listedAt, table: { label: 'B12' } }]);
    expect(events[0]).toMatchObject((await sam.offer())!);
    expect(JSON.stringify(events)).not.toContain('Binder 3');
    expect((await table.incoming(sam)).myAnswer).toMatchObject({ auto: true, location: 'Binder 3' });
    expect(await xpOf(sam.person)).toBe(15);
  });

  test('turned off, withdraws all but what was accepted, also on pings that are over', async () => {
    const table = await answering([MINT]);
    const [looking, coming] = [await table.ask(), await table.ask()];
    await Promise.all([looking.close(), coming.accept()]);
    await table.setAuto({ on: false });
    expect(await looking.offer()).toBeUndefined();
    expect(await coming.offer()).toMatchObject({ price: 200 });
  });

  test('refuses a bad ceiling, and changes nothing', async () => {
    const table = await answering([MINT], { maxPrice: 50 });
    for (const maxPrice of [-1, 1e12, '5' as never])
      await expect(table.setAuto({ maxPrice })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    expect(await table.vendor.call(autoAnswerRoutes.read)).toMatchObject({ on: true, maxPrice: 50 });
  });
});

test('a lone ping reaches each vendor once: with a match, with the card at home, or without it', async () => {
  const table = await answering([MINT]);
  const [atHome, without] = [await Table.open(server, [MINT], table.show), await Table.open(server, [], table.show)];
  await atHome.vendor.call(inventoryRoutes.editList, { params: { name: 'Main' }, body: { atShow: false } });
  await table.ask();
  const heard = await Promise.all([table, atHome, without].map(({ vendor }) => vendor.events('ping:new')));
  expect(heard).toMatchObject([[[{ match: { qty: 1 } }]], [[{ match: null }]], [[{ match: null }]]]);
});

describe('which copy is offered', () => {
  test('the cheapest, unless another meets the condition wish', async () => {
    const table = await answering([MINT, PLAYED]);
    expect(await offerFor(table)).toMatchObject({ price: 40 });
    expect(await offerFor(table, { condition: 'Lightly Played' })).toMatchObject({ price: 200 });
  });

  test('none above the ceiling or without a price, unless the vendor chooses "ask at the table"', async () => {
    const table = await answering([MINT, { condition: 'Damaged' }], { maxPrice: 199.99 });
    const sam = await table.ask();
    expect(await sam.offer()).toBeUndefined();
    await table.setAuto({ maxPrice: 199.99, unpriced: true });
    expect(await sam.offer()).toMatchObject({ price: null, auto: true });
    const guess = { pingId: sam.pingId, vendorId: table.vendor.id, price: 200 };
    await expect(sam.person.send('ping:accept', guess)).rejects.toMatchObject({ code: 'PRICE_NOT_OFFERED' });
    await table.setAuto({ maxPrice: 200 });
    expect(await sam.offer()).toMatchObject({ price: 200 });
  });

  test('none that is uncertain, or left at home', async () => {
    const table = await answering([MINT]);
    const picky = await table.ask({ variant: table.card.variants[0] });
    expect((await table.incoming(picky)).match).toMatchObject({ rows: [{ uncertain: true }] });
    expect(await picky.offer()).toBeUndefined();
    await table.vendor.call(inventoryRoutes.editList, { params: { name: 'Main' }, body: { atShow: false } });
    expect(await offerFor(table)).toBeUndefined();
  });

  test("none to a dealer unless the vendor chooses that, and none to the vendor's own ping", async () => {
    const table = await answering([MINT]);
    const dealer = await table.ask({}, await server.vendor(table.show));
    const own = await table.ask({}, table.vendor);
    expect(await table.incoming(dealer)).toMatchObject({ dealer: true });
    expect(await dealer.offer()).toBeUndefined();
    await table.setAuto({ dealers: true });
    expect(await dealer.offer()).toMatchObject({ price: 200 });
    expect(await own.offer()).toBeUndefined();
  });

  test('until it is accepted, it follows a new price, and passes to the next copy when one sells out', async () => {
    const table = await answering([MINT, PLAYED]);
    const [looking, coming] = [await table.ask(), await table.ask()];
    await coming.accept();
    await edit(table, PLAYED, { price: 45 });
    expect([await looking.offer(), await coming.offer()]).toMatchObject([{ price: 45 }, { price: 40 }]);
    await edit(table, PLAYED, { qty: 0 });
    expect([await looking.offer(), await coming.offer()]).toMatchObject([{ price: 200 }, undefined]);
    const late = { pingId: looking.pingId, vendorId: table.vendor.id, price: 45 };
    await expect(looking.person.send('ping:accept', late)).rejects.toMatchObject({ code: 'PRICE_NOT_OFFERED' });
  });
});

describe('when it answers', () => {
  test('not while the vendor is away', async () => {
    const table = await answering([MINT]);
    await table.setAway(true);
    const sam = await table.ask();
    expect(await sam.offer()).toBeUndefined();
    await table.setAway(false);
    expect(await sam.offer()).toMatchObject({ price: 200 });
  });

  test('once the vendor joins, no longer away', async () => {
    const table = await answering([MINT]);
    const before = await table.ask();
    await table.setAway(true);
    await table.vendor.send('show:leave', { showId: table.show.id });
    const meanwhile = await table.ask();
    for (const asker of [before, meanwhile]) expect(await asker.offer()).toBeUndefined();
    await table.vendor.send('show:join', { code: table.show.code, role: 'vendor', position: VENUE });
    for (const asker of [before, meanwhile]) expect(await asker.offer()).toMatchObject({ price: 200 });
  });

  test('once the card is added or imported', async () => {
    const table = await answering([]);
    const sam = await table.ask();
    await table.vendor.call(inventoryRoutes.addItem, {
      body: { id: randomUUID(), cardId: table.card.id, qty: 1, price: 9 },
    });
    expect(await sam.offer()).toMatchObject({ price: 9 });
    const file = Buffer.from('name,set,number,qty,price\nCharizard,Base Set,4/102,2,350');
    await table.vendor.call(inventoryRoutes.confirm, {
      params: await table.vendor.call(inventoryRoutes.upload, { file }),
    });
    expect(await sam.offer()).toMatchObject({ price: 350 });
  });

  test('once the doors open, and not after they close', async () => {
    const hours = [{ opensAt: addMs(server.ctx.now(), 5 * MINUTE), closesAt: addMs(server.ctx.now(), HOUR) }];
    const table = await Table.open(server, [MINT], await server.show({ hours }));
    await table.setAuto();
    const early = await table.ask();
    expect(await early.offer()).toBeUndefined();
    await server.advance(5 * MINUTE);
    expect(await early.offer()).toMatchObject({ price: 200 });
    await server.advance(HOUR);
    expect(await offerFor(table)).toBeUndefined();
  });

  test('to every ping of a burst, within the daily XP cap', async () => {
    const table = await answering([MINT]);
    const sam = await server.collector(table.show);
    for (let round = 0; round < 3; round += 1) {
      for (const asker of await Promise.all([1, 2, 3, 4].map(() => table.ask({}, sam)))) await asker.close();
    }
    expect(await sam.events('ping:response')).toHaveLength(12);
    expect(await xpOf(sam)).toBe(10 + 50);
  });
});

test("the vendor's own answer replaces it for good", async () => {
  const table = await answering([MINT]);
  const [priced, withdrawn, passed] = [await table.ask(), await table.ask(), await table.ask()];
  await table.have(priced, { price: 180 });
  await table.withdraw(withdrawn);
  await table.vendor.send('ping:answer', { pingId: passed.pingId, answer: 'not' });
  await edit(table, MINT, { price: 210 });
  expect(await priced.offer()).toMatchObject({ price: 180, auto: false });
  expect(await priced.offer()).not.toHaveProperty('listedAt');
  for (const asker of [withdrawn, passed]) expect(await asker.offer()).toBeUndefined();
});

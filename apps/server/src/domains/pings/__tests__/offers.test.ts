import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  attendeeRoutes,
  dealRoutes,
  inventoryRoutes,
  MINUTE,
  offerRoutes,
  pingRoutes,
  rosterRoutes,
  type SentPing,
} from '@card-show/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { Pair, startTestServer, type Person, type TestServer } from '../../../testing';
import { giveStock } from '../../../testing/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' })));
afterEach(() => server.disconnectAll());
afterAll(() => server.close());

const PLAYED = { condition: 'Heavily Played', price: 40 };
const MINT = { condition: 'Near Mint', price: 200 };

async function meet(...rows: object[]) {
  const pair = await Pair.meet(server);
  if (rows.length > 0) await giveStock(server.ctx, pair.vendor, await server.card(pair.collector, pair.show), ...rows);
  return pair;
}

/** Another collector at the same table. */
const rivalOf = async ({ show, vendor, cardId }: Pair) => new Pair(show, await server.collector(show), vendor, cardId);

const latestPing = async ({ collector, show }: Pair) =>
  (await collector.call(pingRoutes.list, { params: { id: show.id }, query: { role: 'collector' } }))
    .pings[0] as SentPing;
const inStock = async ({ vendor }: Pair) => (await vendor.call(inventoryRoutes.items, { query: {} })).items;
const itemIn = async (pair: Pair, { condition }) => (await inStock(pair)).find((item) => item.condition === condition)!;
const sell = ({ vendor }: Pair, id: string, body: { sold?: boolean; price?: number } = {}) =>
  vendor.call(dealRoutes.setSold, { params: { id }, body: { sold: true, ...body } });
const dealsOn = async (person: Person, id: string) => (await person.call(dealRoutes.ofPing, { params: { id } })).deals;
const remove = ({ show }: Pair, { id: userId }: Person) =>
  show.organizer.call(attendeeRoutes.remove, { params: { id: show.id, userId } });

async function expectEnded(pair: Pair, pingId: string, ended: string) {
  expect((await pair.collector.events('ping:response')).at(-1)).toMatchObject({
    answer: 'withdrawn',
    price: null,
    ended,
  });
  expect(await latestPing(pair)).toMatchObject({ responses: [], endedOffers: [{ ended }] });
  await expect(pair.accept(pingId)).rejects.toMatchObject({ code: 'NO_HAVE_ANSWER' });
}

describe('an offer names one copy', () => {
  test('the first one shown, and tells the collector nothing private about it', async () => {
    const pair = await meet(MINT, { ...PLAYED, location: 'Binder 3' });
    await pair.answered(35);
    const [event] = await pair.collector.events('ping:response');
    expect(event).toMatchObject({ price: 35, auto: false });
    expect(event!.copy).toEqual({
      name: 'Charizard',
      set: 'Base Set',
      number: '4',
      variant: null,
      condition: 'Heavily Played',
      grade: null,
    });
    expect(event).toMatchObject((await latestPing(pair)).responses[0]!);
  });

  test('the one that the vendor picked, at any price, and the sale lowers that one', async () => {
    const pair = await meet(MINT, PLAYED);
    const { id: itemId } = await itemIn(pair, MINT);
    const { id: pingId } = await pair.collector.ping(pair.show.id, pair.cardId);
    const first = await pair.vendor.send('ping:answer', { pingId, answer: 'have', price: 195, itemId });
    const { myAnswer } = await pair.vendor.send('ping:answer', { pingId, answer: 'have', price: 190 });
    expect(myAnswer).toMatchObject({ itemId, offerId: first.myAnswer.offerId });

    expect(await sell(pair, await pair.accept(pingId))).toMatchObject({
      sale: { stockLowered: true, price: 190 },
      lines: [{ offer: { sold: true, copy: { condition: 'Near Mint' } } }],
    });
    expect(await inStock(pair)).toMatchObject([{ ...PLAYED, qty: 1 }]);
  });

  test('never another card, or an item that the vendor does not have', async () => {
    const pair = await meet(MINT);
    const { collector, vendor, show } = pair;
    const { id: pingId } = await collector.ping(show.id, (await server.card(collector, show, 'pikachu')).id);
    for (const itemId of [(await itemIn(pair, MINT)).id, randomUUID()])
      await expect(vendor.send('ping:answer', { pingId, answer: 'have', itemId })).rejects.toMatchObject({
        code: 'COPY_NOT_IN_STOCK',
      });
    expect(await latestPing(pair)).toMatchObject({ status: 'open', responses: [] });
  });

  test('or none, and then a sale lowers stock that came later only if one item could be meant', async () => {
    const pair = await meet();
    const card = await server.card(pair.collector, pair.show);
    const [first, second] = await pair.deals(2);
    await giveStock(server.ctx, pair.vendor, card, MINT, PLAYED);
    expect((await sell(pair, first!)).sale).toMatchObject({ stockLowered: false });
    await giveStock(server.ctx, pair.vendor, card, MINT);
    expect((await sell(pair, second!)).sale).toMatchObject({ stockLowered: true });
  });
});

describe('an offer ends', () => {
  test.each<[string, (pair: Pair) => Promise<unknown>]>([
    ['leaves', ({ vendor, show }) => vendor.send('show:leave', { showId: show.id })],
    ['joins another show', async ({ vendor }) => server.collector(await server.show(), { person: vendor })],
    ['is removed', (pair) => remove(pair, pair.vendor)],
    ['deletes the account', ({ vendor }) => vendor.call(accountRoutes.deleteAccount)],
    [
      'is taken off the roster',
      async ({ show: { id, organizer } }) => {
        const { vendors } = await organizer.call(rosterRoutes.read, { params: { id } });
        await organizer.call(rosterRoutes.remove, { params: { id, entryId: vendors[0]!.id } });
      },
    ],
  ])('when its vendor %s', async (_how, go) => {
    const pair = await meet();
    const pingId = await pair.answered();
    await go(pair);
    await expectEnded(pair, pingId, 'vendorLeft');
    expect(await dealsOn(pair.collector, pingId)).toEqual([]);
  });

  test('when its last copy is sold to another collector, and cannot be sold again', async () => {
    const first = await meet(MINT);
    const second = await rivalOf(first);
    const [bought, missed] = [await first.accept(await first.answered()), await second.accept(await second.answered())];
    await sell(first, bought);

    await expectEnded(second, missed, 'soldOut');
    await expect(sell(second, missed)).rejects.toMatchObject({ code: 'OUT_OF_STOCK' });
    expect(await latestPing(first)).toMatchObject({ responses: [{ sold: true }], endedOffers: [] });

    // It was marked on the wrong row.
    await sell(first, bought, { sold: false });
    await sell(second, missed);
    await expectEnded(first, bought, 'soldOut');
  });

  test.each<[string, (vendor: Person, id: string) => Promise<unknown>]>([
    [
      'is sold to a walk-up',
      (vendor, id) => vendor.call(inventoryRoutes.sell, { params: { id }, body: { id: randomUUID() } }),
    ],
    ['is counted as none', (vendor, id) => vendor.call(inventoryRoutes.editItem, { params: { id }, body: { qty: 0 } })],
    [
      'is missing from a new import',
      async (vendor) => {
        const { id } = await vendor.call(inventoryRoutes.upload, { file: 'name,set,number,qty\nPikachu,Jungle,60,1' });
        await vendor.call(inventoryRoutes.confirm, { params: { id } });
      },
    ],
  ])('when its copy %s', async (_how, lose) => {
    const pair = await meet(MINT, PLAYED);
    const pingId = await pair.answered();
    await lose(pair.vendor, (await itemIn(pair, PLAYED)).id);
    await expectEnded(pair, pingId, 'soldOut');
  });

  test('but not while a copy is left', async () => {
    const first = await meet({ ...MINT, qty: 2 });
    const second = await rivalOf(first);
    await second.answered();
    await sell(first, await first.deal());
    expect((await latestPing(second)).responses).toHaveLength(1);
  });

  test('when it is withdrawn after its ping, from the list of earlier offers', async () => {
    const pair = await meet();
    const earlier = async () => (await pair.vendor.call(offerRoutes.earlier, { params: { id: pair.show.id } })).offers;
    const pingId = await pair.answered(20);
    expect(await earlier()).toEqual([]);
    await server.advance(15 * MINUTE);
    expect(await pair.vendor.newChanges()).toContain('earlierOffers');
    expect(await earlier()).toMatchObject([{ pingId, price: 20, card: { name: 'Charizard' } }]);

    await pair.vendor.send('ping:withdraw', { pingId });
    await expectEnded(pair, pingId, 'withdrawn');
    expect(await pair.vendor.newChanges()).toContain('earlierOffers');
    expect(await earlier()).toEqual([]);
  });

  test('when "Don\'t have" follows it after its ping, which can no longer be a first answer', async () => {
    const pair = await meet();
    const other = await server.vendor(pair.show);
    const not = { pingId: await pair.answered(20), answer: 'not' as const };
    await pair.collector.send('ping:close', { pingId: not.pingId });
    await pair.vendor.send('ping:answer', not);
    await expect(pair.accept(not.pingId)).rejects.toMatchObject({ code: 'NO_HAVE_ANSWER' });
    expect((await pair.collector.events('ping:response')).at(-1)).toMatchObject({ answer: 'not' });
    await expect(other.send('ping:answer', not)).rejects.toMatchObject({ code: 'PING_OVER' });
  });

  test('even if the answer races the departure or the last sale', async () => {
    const first = await meet(MINT);
    const second = await rivalOf(first);
    const { vendor, show, cardId } = first;
    const deal = await first.deal();
    for (const end of [() => sell(first, deal), () => vendor.send('show:leave', { showId: show.id })]) {
      const { id: pingId } = await second.collector.ping(show.id, cardId);
      const itemId = (await inStock(first))[0]?.id;
      await Promise.allSettled([end(), vendor.send('ping:answer', { pingId, answer: 'have', itemId })]);
      expect((await latestPing(second)).responses).toEqual([]);
    }
  });

  test('and once made anew, it has to be accepted again', async () => {
    const pair = await meet();
    const pingId = await pair.accept(await pair.answered(40));
    await pair.vendor.send('ping:withdraw', { pingId });
    const { myAnswer } = await pair.vendor.send('ping:answer', { pingId, answer: 'have', price: 30 });
    expect(myAnswer).toMatchObject({ accepted: false, ended: null });
    await pair.accept(pingId);
    expect(await dealsOn(pair.vendor, pingId)).toMatchObject([{ price: 30 }]);
  });
});

describe('Navigate', () => {
  const takeBack = ({ collector, vendor }: Pair, pingId: string) =>
    collector.send('ping:take-back', { pingId, vendorId: vendor.id });

  test('accepts the price on screen, provided that the vendor offered it', async () => {
    const pair = await meet();
    const { collector, vendor } = pair;
    const pingId = await pair.answered(10);
    await vendor.send('ping:answer', { pingId, answer: 'have', price: 25 });
    const accept = (price: number | null) => collector.send('ping:accept', { pingId, vendorId: vendor.id, price });
    for (const price of [1, null]) await expect(accept(price)).rejects.toMatchObject({ code: 'PRICE_NOT_OFFERED' });
    await accept(10);

    for (const side of [collector, vendor])
      expect(await dealsOn(side, pingId)).toMatchObject([{ price: 10, offer: { available: true, price: 25 } }]);
    expect((await vendor.events('ping:answered')).at(-1)!.myAnswer).toMatchObject({ price: 25, acceptedPrice: 10 });
  });

  test('can be taken back, which stops ratings and a sale until the collector sets out again', async () => {
    const pair = await meet();
    const { collector, vendor } = pair;
    const pingId = await pair.accept(await pair.answered());
    await Promise.all([takeBack(pair, pingId), takeBack(pair, pingId)]);

    expect(await vendor.events('deal:taken-back')).toMatchObject([{ takenBack: true, given: { open: false } }]);
    expect((await vendor.events('ping:answered')).at(-1)!.myAnswer).toMatchObject({ answer: 'have', accepted: false });
    expect((await vendor.call(dealRoutes.standing)).vendor.toRate).toBe(0);
    for (const attempt of [
      () => pair.rate(vendor, pingId, 5),
      () => pair.rate(collector, pingId, 1),
      () => sell(pair, pingId),
    ])
      await expect(attempt()).rejects.toMatchObject({ code: 'DEAL_TAKEN_BACK' });

    await pair.accept(pingId);
    expect(await pair.rate(vendor, pingId, 5)).toMatchObject({ takenBack: false });
    expect(await dealsOn(vendor, pingId)).toHaveLength(1);
  });

  test('cannot be taken back after buying or rating, and taking it back sheds no rating', async () => {
    const pair = await meet();
    const [bought, rated, ratedByVendor] = (await pair.deals(3)) as [string, string, string];
    await sell(pair, bought);
    await pair.rate(pair.collector, rated, 1);
    await pair.rate(pair.vendor, ratedByVendor, 1);
    await expect(takeBack(pair, bought)).rejects.toMatchObject({ code: 'ALREADY_SOLD' });
    await expect(takeBack(pair, rated)).rejects.toMatchObject({ code: 'ALREADY_RATED' });
    await takeBack(pair, ratedByVendor);
    expect(await dealsOn(pair.collector, ratedByVendor)).toMatchObject([{ takenBack: true, receivedHidden: true }]);
  });

  test('opens no deal for a removed collector, who cannot rate an earlier one either', async () => {
    const pair = await meet();
    const [earlier, pingId] = [await pair.deal(), await pair.answered()];
    await remove(pair, pair.collector);
    await expect(pair.accept(pingId)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
    await expect(pair.rate(pair.collector, earlier, 1)).rejects.toMatchObject({ code: 'REMOVED_RATER' });
    await pair.rate(pair.vendor, earlier, 1);
  });
});

import { randomUUID } from 'node:crypto';

import { accountRoutes, dealRoutes, inventoryRoutes, wantRoutes, type WantDraft } from '@card-show/core';
import { describe, expect, test } from 'vitest';

import type { Person } from '../../../testing';
import { matchVendor } from '../../inventory';
import { findWants, isWithinLimits } from '..';
import { useHall } from './hall';

const hall = useHall();
const idOf = (name: string, set?: string) => hall.card(name, set).id;
const add = async (person: Person, ...wants: WantDraft[]) =>
  (await person.call(wantRoutes.add, { body: { wants } })).wants;
const listOf = async (person: Person) => (await person.call(wantRoutes.list)).wants;
const edit = (person: Person, body) => person.call(wantRoutes.edit, { body });

async function stock(vendor: Person, rows: string) {
  const file = `name,set,number,variant,condition,grade_company,grade,qty,price\n${rows}`;
  await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
}

describe('a want list', () => {
  test('is made before any show, sums a card named twice, and does not double when sent again', async () => {
    const collector = await hall.server.person();
    const deck = [
      { cardId: idOf('Counterspell', 'Ice Age'), anyPrinting: true, qty: 3 },
      { cardId: idOf('Sol Ring') },
      { cardId: idOf('Counterspell', 'Modern Horizons 2'), anyPrinting: true },
    ];
    const [first, second] = await Promise.all([add(collector, ...deck), add(collector, ...deck)]);
    expect(first).toMatchObject([
      { card: { name: 'Counterspell' }, anyPrinting: true, qty: 4 },
      { cardId: idOf('Sol Ring'), anyPrinting: false, qty: 1, got: 0, maxPrice: null },
    ]);
    expect(second).toEqual(first);

    await edit(collector, { ids: first.map(({ id }) => id), condition: 'Lightly Played', maxPrice: 3 });
    expect(await add(collector, ...deck)).toMatchObject(Array(2).fill({ condition: 'Lightly Played', maxPrice: 3 }));
  });

  test('is unchanged by a refusal', async () => {
    const collector = await hall.server.person();
    const many = (length: number) =>
      Array.from({ length }, (_, n) => ({ cardId: idOf('Forest'), variant: `Art ${n}` }));
    await expect(add(collector, ...many(501))).rejects.toThrow('500 cards');
    const before = await add(collector, ...many(499));
    const [solRing, nami] = [{ cardId: idOf('Sol Ring') }, { cardId: idOf('Nami') }];
    for (const [code, wants] of [
      ['TOO_MANY_WANTS', [{ ...many(1)[0], qty: 2 }, solRing, nami]],
      ['UNKNOWN_CARD', [solRing, { cardId: 'no such card' }]],
      ['INVALID_INPUT', [{ ...solRing, minGrade: 9, grade: { company: 'PSA', value: 9 } }]],
      ['INVALID_INPUT', [{ ...solRing, condition: 'shiny' }]],
    ] as const)
      await expect(add(collector, ...wants)).rejects.toMatchObject({ code });
    expect(await listOf(collector)).toEqual(before);
    expect(await add(collector, solRing)).toHaveLength(500);
  });

  test('is private, and goes with the account', async () => {
    const [collector, other] = [await hall.server.person(), await hall.server.person()];
    const [{ id }] = await add(collector, { cardId: idOf('Sol Ring'), minGrade: 9, maxPrice: 20 });
    await edit(other, { ids: [id], qty: 9 });
    await other.call(wantRoutes.remove, { body: { ids: [id] } });
    await edit(collector, { ids: [id], cardId: idOf('Nami'), rawOrGraded: true });
    expect(await listOf(other)).toEqual([]);
    expect(await listOf(collector)).toMatchObject([
      { id, card: { name: 'Nami' }, qty: 1, minGrade: null, rawOrGraded: true, maxPrice: 20 },
    ]);
    await collector.call(accountRoutes.deleteAccount);
    expect(await findWants(hall.server.ctx.db, collector.id)).toEqual([]);
  });

  test.each([
    ['Near Mint Foil', 5, true],
    ['LP', 5, true],
    ['EX-MT', 5, true],
    [null, 5, true],
    ['NM', 5.01, false],
    ['LP/MP', 1, false],
    ['HeavilyPlayed', 1, false],
    ['Damaged', 1, false],
  ])('for Lightly Played at up to 5 takes %s at %d: %s', (condition, price, taken) => {
    expect(isWithinLimits({ condition: 'Lightly Played', maxPrice: 5 }, { condition, price, grade: null })).toBe(taken);
  });
});

test('an ask matches any printing, a grade or better, or raw and graded alike', async () => {
  const vendor = await hall.server.person();
  // Each row's price is its mark.
  await stock(
    vendor,
    `Counterspell,Ice Age,64,,Heavily Played,,,1,1
    Counterspell,Modern Horizons 2,267,Foil,Near Mint,,,1,2
    Counterspell,A Set From Next Year,7,Normal,,,,1,3
    Counterspell (Proxy),Ice Age,64,,,,,1,4
    Counterspell,Ice Age,64,,,BGS,9.5,1,5
    Counterspell,Modern Horizons 2,267,,,PSA,8,1,6
    Pikachu,Base Set,58,,,,,1,10
    Pikachu ex,Surging Sparks,57,,,,,1,11
    ピカチュウ,ポケモンカード151,025,,,,,1,12
    Pikachu,Pop! Games,,,,,,1,13
    Pikachu (German),151,25,,,,,1,14
    Garchomp LV.X,Majestic Dawn,97,,,,,1,15
    Basic Water Energy,Paldea Evolved,279,,,,,1,16
    Ken Griffey Jr. RC,1989 Upper Deck,1,,,,,1,20
    Ken Griffey Jr,2024 Topps Finest,9,,,,,1,21
    Ken Griffey,1990 Topps,581,,,,,1,22`,
  );
  const matched = async (name: string, terms: object, set?: string) => {
    const [match] = await matchVendor(hall.server.ctx, vendor.id, [{ card: hall.card(name, set), ...terms }]);
    return match?.rows.map(({ price, uncertain }) => (uncertain ? `${price}?` : price)) ?? [];
  };
  const anyPrinting = true;
  expect(await matched('Counterspell', { anyPrinting })).toEqual([1, 2, 3]);
  expect(await matched('Counterspell', { anyPrinting, condition: 'Lightly Played' })).toEqual([2, 3, 1]);
  expect(await matched('Counterspell', { anyPrinting, variant: 'Foil' })).toEqual([2, '1?']);
  expect(await matched('Counterspell', { anyPrinting, minGrade: 8 })).toEqual([5, 6]);
  expect(await matched('Counterspell', { anyPrinting, minGrade: 9 })).toEqual([5]);
  expect(await matched('Counterspell', { rawOrGraded: true }, 'Ice Age')).toEqual([1, 5]);
  expect(await matched('Pikachu', { anyPrinting }, '151')).toEqual([10]);
  expect(await matched('ピカチュウ', { anyPrinting })).toEqual([12]);
  expect(await matched('Garchomp', { anyPrinting })).toEqual([]);
  expect(await matched('Water Energy', { anyPrinting })).toEqual([16]);
  expect(await matched('Ken Griffey Jr.', { anyPrinting }, '1990 Topps Baseball')).toEqual([20, 21]);
  expect(await matched('Ken Griffey', { anyPrinting })).toEqual([22]);
});

test('a ping for four is offered what the vendor has, and the sale ticks those off the list', async () => {
  const { server } = hall;
  const show = await server.show();
  const [collector, vendor] = [await server.collector(show), await server.vendor(show)];
  await stock(vendor, 'Counterspell,Modern Horizons 2,267,,,,,3,1.50');
  const ask = { cardId: idOf('Counterspell', 'Ice Age'), anyPrinting: true, qty: 4 };
  await add(collector, { ...ask, anyPrinting: false }, { ...ask, minGrade: 9 }, ask);
  const got = async () => (await listOf(collector)).map((want) => want.got);
  const items = async () => (await vendor.call(inventoryRoutes.items, { query: {} })).items;

  const pingId = randomUUID();
  await collector.send('ping:send', { ...ask, id: pingId, showId: show.id });
  expect((await vendor.events('ping:new')).flat()).toMatchObject([{ anyPrinting: true, qty: 4, match: { qty: 3 } }]);
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 1.5 });
  await vendor.call(inventoryRoutes.sell, { params: (await items())[0], body: { id: randomUUID() } });
  const copy = { set: 'Modern Horizons 2' };
  expect(await collector.events('ping:response')).toMatchObject([
    { qty: 3, price: 1.5, copy },
    { qty: 2, price: 1.5, copy },
  ]);

  await collector.send('ping:accept', { pingId, vendorId: vendor.id, price: 1.5 });
  const sell = (sold: boolean) => vendor.call(dealRoutes.setSold, { params: { id: pingId }, body: { sold } });
  await sell(true);
  expect(await sell(true)).toMatchObject({ anyPrinting: true, price: 3, sale: { price: 3 } });
  expect([await items(), await got()]).toEqual([[], [0, 0, 2]]);
  await sell(false);
  expect([await items(), await got()]).toMatchObject([[{ qty: 2 }], [0, 0, 0]]);

  await collector.send('ping:close', { pingId, gotIt: true });
  expect(await got()).toEqual([0, 0, 2]);
  await sell(true);
  expect(await got()).toEqual([0, 0, 2]);
});

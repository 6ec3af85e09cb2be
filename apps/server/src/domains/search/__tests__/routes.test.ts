import { catalogRoutes, HOUR, inventoryRoutes } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { spendAttempt } from '../../../db/throttle';
import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { DESCRIBE_ALLOWANCE } from '../describeCard';

let server: TestServer;
let show: TestShow;
let collector: Person;

beforeAll(async () => {
  server = await startTestServer();
  show = await server.show();
  collector = await server.collector(show);
});
afterAll(() => server.close());

const search = (person: Person, q: string, more = {}) =>
  person.call(catalogRoutes.search, { query: { showId: show.id, category: 'pokemon', q, ...more } });
const describeCard = (person: Person, name: string) =>
  person.call(catalogRoutes.describe, { body: { showId: show.id, category: 'pokemon', name, set: '', number: '7' } });

describe('search', () => {
  test('serves collectors, vendors and the organizer, and nobody else', async () => {
    for (const person of [collector, await server.vendor(show), show.organizer]) {
      expect((await search(person, 'blastoise 2/102')).cards).toMatchObject([
        { name: 'Blastoise', set: 'Base Set', number: '2', rarity: 'Rare', language: 'en', variants: { length: 3 } },
      ]);
    }
    for (const person of [await server.person(), await server.collector(await server.show())]) {
      await expect(search(person, 'blastoise')).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
    }
  });

  test('covers every category when none is named, and has pages', async () => {
    expect((await search(collector, 'black lotus', { category: undefined })).cards[0]?.category).toBe('mtg');
    expect((await search(collector, 'english', { page: 2 })).cards).toHaveLength(6);
  });

  test.each([{ category: 'digimon' }, { page: 21 }, { q: 'a'.repeat(121) }])('refuses %j', async (fault) => {
    await expect(search(collector, 'mew', fault)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});

describe('a described card', () => {
  test('can be pinged by its author, and is unknown to everyone else', async () => {
    const vendor = await server.vendor(show);
    const card = await describeCard(collector, 'Snap Koffing');
    expect((await describeCard(collector, 'Snap Koffing')).id).toBe(card.id);
    await collector.ping(show.id, card.id);
    expect((await vendor.events('ping:new')).flat()).toMatchObject([{ card: { name: 'Snap Koffing', number: '7' } }]);

    const other = await server.collector(show);
    expect((await search(other, 'snap koffing')).cards).toEqual([]);
    for (const id of [card.id, 'not a card']) {
      await expect(other.ping(show.id, id)).rejects.toMatchObject({ code: 'UNKNOWN_CARD' });
    }
  });

  test('needs a name and a joined show', async () => {
    await expect(describeCard(collector, ' ')).rejects.toMatchObject({ fields: { name: "Enter the card's name" } });
    await expect(describeCard(await server.person(), 'Mew')).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  });

  test('is limited by the hour', async () => {
    const person = await server.collector(show);
    for (let used = 0; used < DESCRIBE_ALLOWANCE.limit; used++) {
      await spendAttempt(server.ctx, `describe:${person.id}`, DESCRIBE_ALLOWANCE);
    }
    await expect(describeCard(person, 'Mew')).rejects.toMatchObject({ code: 'TOO_MANY_DESCRIBED' });
    await server.advance(HOUR);
    expect(await describeCard(person, 'Mew')).toMatchObject({ name: 'Mew' });
  });
});

describe('a stocked card that the catalogue lacks', () => {
  async function stock(vendor: Person, ...rows: string[]) {
    const file = ['name,set,number,qty,price', ...rows].join('\n');
    await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
  }
  const names = async (q: string, more = {}) => (await search(collector, q, more)).cards.map(({ name }) => name);

  test('is offered once, without its vendor or price, and gives each stockist the badge', async () => {
    const vendors = [await server.vendor(show), await server.vendor(show)];
    await stock(vendors[0], 'Pikachu Illustrator,CoroCoro Promo,,1,987654', 'Charizard,Base Set,4/102,1,300');
    await stock(vendors[1], 'PIKACHU ILLUSTRATOR,Corocoro promo,,2,987654');
    const { cards } = await search(collector, 'ilustrator pikachu');
    expect(cards[0].name).toMatch(/pikachu illustrator/i);
    expect(cards.filter(({ name }) => /illustrator/i.test(name))).toHaveLength(1);
    expect(JSON.stringify(cards)).not.toMatch(new RegExp(`987654|Mint Corner|${vendors[0].id}`));
    expect(await names('charizard base 4/102')).toEqual(['Charizard']);

    // Another process, or a restart, has never searched this show.
    await server.restart();
    for (const person of [collector, ...vendors]) await person.connect();
    await collector.ping(show.id, cards[0].id);
    for (const [at, vendor] of vendors.entries()) {
      await expect
        .poll(async () => (await vendor.events('ping:new')).flat())
        .toMatchObject([{ card: { category: 'pokemon' }, match: { qty: at + 1 } }]);
    }
  });

  test('belongs to its show, and goes with its vendor or the next import', async () => {
    const vendor = await server.vendor(show);
    await stock(vendor, 'Trophy Kangaskhan,Family Event,115,1,');
    const [card] = (await search(collector, 'kangaskhan')).cards;
    expect(await names('kangaskhan', { category: undefined })).toEqual(['Trophy Kangaskhan']);

    const elsewhere = await server.show();
    const stranger = await server.collector(elsewhere);
    expect((await search(stranger, 'kangaskhan', { showId: elsewhere.id })).cards).toEqual([]);
    await expect(stranger.ping(elsewhere.id, card.id)).rejects.toMatchObject({ code: 'UNKNOWN_CARD' });

    await stock(vendor, 'Tropical Wind,Mega Battle,,1,');
    expect([await names('kangaskhan'), await names('tropical wind')]).toEqual([[], ['Tropical Wind']]);
    await vendor.send('show:leave', { showId: show.id });
    expect(await names('tropical wind')).toEqual([]);
  });
});

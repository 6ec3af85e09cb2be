import { catalogRoutes, HOUR } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { spendAttempt } from '../../db/throttle';
import { startTestServer, type Person, type TestServer, type TestShow } from '../../testing';
import { DESCRIBE_ALLOWANCE } from '../described';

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
    expect((await vendor.events('ping:new')).flat()).toMatchObject([
      { card: { name: 'Snap Koffing', set: null, number: '7' } },
    ]);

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

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CARDS_PER_PAGE, type Category } from '@card-show/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { assetPath } from '../../../lib/assets';
import { parsePacks, readPacks } from '../../catalog/packs/packFiles';
import { glossariesOf } from '../glossary';
import { readGlossaries } from '../glossaryFiles';
import { rank } from '../rank';
import { Searcher } from '../searcher';
import { StockIndex } from '../stockIndex';
import { Vocabulary } from '../vocabulary';

const searcher = new Searcher();
const search = (q: string, category?: Category, page = 1, showId = 'show') =>
  searcher.search({ showId, category, q, page });
const titles = (...query: Parameters<typeof search>) =>
  search(...query).cards.map(({ name, set, number }) => [name, set, number].filter(Boolean).join(' | '));

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'card-show-index-'));
  for (const pack of await readPacks(assetPath('catalog'))) {
    // The second searcher, which the tests use, reads what the first one stored.
    for (const each of [new Searcher(), searcher]) {
      await each.addTable(parsePacks(pack.category, [pack]), { folder, name: pack.category, key: '' });
    }
  }
  searcher.learn(await readGlossaries());
  await rm(folder, { recursive: true });
});

describe('the intended printing comes first', () => {
  const cases: Record<string, string[]> = {
    'Charizard | Base Set | 4': [
      'charizard',
      'charizard base 4/102',
      '004/102 BASE charizard',
      'charizard 4 / 102',
      'charizard4/102',
      'ＣＨＡＲＩＺＡＲＤ　４／１０２',
      'base1 4',
      '1999 charizard #4',
      'pokemon charizard base set holo psa 10',
      'charizard base set cgc 9.8',
      'charizard 1st edition shadowless',
      'chari',
      'charzi',
      'harizard',
      'xharizard',
      'hcarizard',
      'charrizerd',
      'chari zard',
    ],
    'Charizard | Base Set 2 | 4': ['charizard base set 2 4', 'charizard 4/130'],
    'Charizard ex | 151 | 199': ['199/165', 'charizard 151 sir', 'sv3.5 199'],
    'Mew ex | 151 | 151': ['151 151'],
    'Pokémon Breeder | Base Set | 76': ['pokemon breeder'],
    'Nidoran♀ | Jungle | 57': ['nidoran f', 'nidoran female'],
    'リザードンex | ポケモンカード151 | 201': [
      'リザードン 201',
      'りざーどんex 201',
      'ﾘｻﾞｰﾄﾞﾝ 201',
      'charizard sv2a 201',
    ],
    'ブラッキーVMAX | イーブイヒーローズ | 048': ['japanese umbreon vmax', 'ラッキー', 'ブラツキー'],
    '喷火龙ex | 收集啦151 | 006': ['喷火龙', 'charizard simplified'],
    'Shanks | Romance Dawn | OP01-120': ['op01-120', 'OP01120', 'op01 120', 'op1-120', 'shanks op-01'],
    'Roronoa Zoro | Romance Dawn | OP01-001': ['op01-001', 'op01001'],
    'Monkey.D.Luffy | Awakening of the New Era | OP05-119': ['monkey d luffy op05 119', 'monkeydluffy 119'],
    'Ken Griffey Jr. | 1989 Upper Deck Baseball | 1': [
      '89 upper deck griffey',
      "griffey '89 ud rc",
      'grifey upperdeck',
    ],
    'Luka Dončić | 2018-19 Panini Prizm Basketball | 280': ['doncic prizm'],
    'Black Lotus | Limited Edition Beta | 233': ['blacklotus beta', 'leb 233', 'mtg black lotus bet'],
    "Gaea's Cradle | Urza's Saga | 321": ['gaeas cradle', 'Gaea’s Cradle urzas'],
    'Stardust Dragon | The Duelist Genesis | TDGS-EN040': ['tdgs-en040', 'tdgs 40'],
    'The Amazing Spider-Man | The Amazing Spider-Man (1963) | 300': ['spiderman 300', 'amazing spider man #300'],
    'Final Fantasy VII | PlayStation': ['final fantasy 7 ps1'],
  };
  for (const [title, queries] of Object.entries(cases)) {
    test.each(queries)(`${title}: %s`, (q) => {
      expect(titles(q)[0]).toBe(title);
      expect(search(q).approximate).toBe(false);
    });
  }
});

test('a name alone lists that card before longer names, and English before other languages', () => {
  const { cards } = search('charizard', 'pokemon');
  expect(cards.slice(0, 3).map(({ name }) => name)).toEqual(['Charizard', 'Charizard', 'Charizard ex']);
  expect(cards.map(({ name }) => name)).toEqual(expect.arrayContaining(['Dark Charizard', 'リザードンex']));
});

test('a category keeps to its own cards', () => {
  expect(titles('charizard', 'funko')).toEqual(['Charizard | Pop! Games | 843']);
});

test('a word that nothing has gives the nearest cards, marked as such', () => {
  expect(search('blastoise skyridge')).toMatchObject({ approximate: true, cards: [{ name: 'Blastoise' }, {}] });
  expect(search('zzzz qqqq')).toEqual({ cards: [], nextPage: null, approximate: false });
  expect(search(' ?! ').cards).toEqual([]);
});

test('pages follow on without a gap or a repeat', () => {
  const [first, second] = [search('english', 'pokemon'), search('english', 'pokemon', 2)];
  expect(first.cards).toHaveLength(CARDS_PER_PAGE);
  expect([first.nextPage, second.nextPage]).toEqual([2, null]);
  expect(new Set([...first.cards, ...second.cards].map(({ id }) => id)).size).toBe(36);
});

test('any text gives a page', () => {
  const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 60 }), fc.stringMatching(/^[a-e0-2 /#.-]{0,120}$/));
  fc.assert(
    fc.property(text, (q) => search(q).cards.length <= CARDS_PER_PAGE),
    { seed: 1, numRuns: 300 },
  );
});

test('the vocabulary finds exactly the terms within reach', () => {
  const distance = (a: string, b: string): number => {
    if (!a || !b) return a.length + b.length;
    if (a[0] === b[0]) return distance(a.slice(1), b.slice(1));
    const ways = [distance(a.slice(1), b), distance(a, b.slice(1)), distance(a.slice(1), b.slice(1))];
    if (a[0] === b[1] && a[1] === b[0]) ways.push(distance(a.slice(2), b.slice(2)));
    return 1 + Math.min(...ways);
  };
  const word = fc.stringMatching(/^[abc]{1,6}$/);
  fc.assert(
    fc.property(fc.uniqueArray(word, { size: 'medium' }), word, fc.constantFrom(1, 2), (terms, typed, most) => {
      const vocabulary = new Vocabulary(terms.sort());
      const found: [string, number][] = [];
      vocabulary.near(typed, most, (id, edits, whole) => whole && found.push([terms[id]!, edits]));
      const all = terms.map((term) => [term, distance(typed, term)] as const);
      expect(found).toEqual(all.filter(([, edits]) => edits <= most));
      expect(terms.slice(...vocabulary.startingWith(typed))).toEqual(terms.filter((term) => term.startsWith(typed)));
    }),
    { seed: 1, numRuns: 200 },
  );
});

const card = (name: string) => ({ category: null, name, set: null, number: null, rarity: null, language: null });

test("a show's stock stays right through many arrivals and departures", () => {
  const present: string[] = [];
  for (let vendor = 0; vendor < 20; vendor++) {
    present.push(`v${vendor}`);
    expect(searcher.keepStock('busy', present)).toEqual([`v${vendor}`]);
    searcher.addStock('busy', new Map([[`v${vendor}`, [card('Agumon'), card(`Gabumon ${vendor + 100}`)]]]));
  }
  expect(titles('agumon', 'pokemon', 1, 'busy')[0]).toBe('Agumon');
  expect(titles('gabumon', 'pokemon', 1, 'busy')).toHaveLength(20);
  searcher.keepStock('busy', ['v3', 'v17']);
  expect(titles('gabumon', 'pokemon', 1, 'busy').sort()).toEqual(['Gabumon 103', 'Gabumon 117']);
  expect(titles('agumon', 'pokemon', 1, 'busy')).toEqual(['Agumon']);
  expect(titles('agumon')).toEqual([]);
});

describe("one vendor's 20,000 made-up rows", () => {
  const BAIT = ['Charizard', 'Charzard', 'Charizard Base Set 4 Holo Alt Art NM', 'Black Lotus'];
  const isMadeUp = ({ set }) => set.startsWith('Visit table');
  beforeAll(() => {
    const rows = Array.from({ length: 20_000 }, (_, n) => ({ ...card(BAIT[n % 4]), set: `Visit table ${n}` }));
    searcher.keepStock('flooded', ['rows']);
    searcher.addStock('flooded', new Map([['rows', rows]]));
  });

  test.each(['charizard', 'zard', 'black lotus', 'charizard base set 4 holo alt art nm'])(
    'come after the catalogue: %s',
    (q) => {
      const listed = search(q).cards;
      const { cards } = search(q, undefined, 1, 'flooded');
      expect(cards.slice(0, Math.min(4, listed.length))).toEqual(listed.slice(0, 4));
      expect(cards.filter((one) => !isMadeUp(one))).toEqual(listed);
      expect(cards.some(isMadeUp)).toBe(true);
    },
  );

  test('hide no catalogue card behind a typo that they copy', () => {
    expect(search('charzard', 'pokemon', 1, 'flooded').cards.filter((one) => !isMadeUp(one))).toEqual(
      search('charzard', 'pokemon').cards,
    );
  });
});

test('a full shelf takes no more cards, and makes room when their vendors have gone', () => {
  const shelf = new StockIndex(3);
  const stock = (id: string, ...names: string[]) =>
    shelf.add(new Map([[id, names.map((name) => card(`${name} Egg`))]]));
  const offered = () =>
    rank(shelf.indexes('mtg'), glossariesOf([]), 'egg', 1).cards.map(({ name }) => name.split(' ')[0]);
  stock('a', 'Red');
  stock('b', 'Red', 'Blue', 'Green', 'Gold');
  expect(offered()).toEqual(['Red', 'Blue', 'Green']);
  shelf.keepOnly(['a']);
  stock('c', 'Black', 'White');
  expect(offered()).toEqual(['Red', 'Black', 'White']);
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Category } from '@card-show/core';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { parsePacks } from '../../catalog';
import { folderWith, jsonLines } from '../../catalog/__tests__/packFolder';
import { readGlossaries } from '../glossaryFiles';
import { Searcher } from '../searcher';
import { openSearch } from '../searchThread';

/** name|set=code|number|rarity|variant, with the queries that mean it. The others are there to be mistaken for it. */
const CARDS: Partial<Record<Category, Record<string, string[]>>> = {
  pokemon: {
    'Umbreon VMAX|Evolving Skies|95|Holo Rare VMAX': ['EVS 95', 'umbreon vmax 1st ed 95'],
    'Umbreon VMAX|Evolving Skies|214|Secret Rare|Holo (Rainbow Foil)': ['rainbow umbreon'],
    'Umbreon VMAX|Evolving Skies|215|Secret Rare|Holo': [
      'moonbreon',
      'moonbre',
      'Moonbreon psa 10',
      'umbreon vmax alt art',
    ],
    'Umbreon V|Evolving Skies|94|Holo Rare V': [],
    'Umbreon V|Evolving Skies|188|Ultra Rare': ['umbreon v fa'],
    'Umbreon V|Evolving Skies|189|Ultra Rare': ['umbreon v aa'],
    'Umbreon ★|POP Series 5|17|Rare': ['gold star umbreon'],
    'Iono|Paldean Fates|237|Special illustration rare': ['iono paf'],
    'Iono|Paldea Evolved|185|Uncommon': [],
    'Iono|Paldea Evolved|269|Special illustration rare': ['iono sir PAL', 'pal iono alt art'],
    'Charizard|Base Set|4|Rare': ['zard'],
    'Charizard|Base Set 2|4|Rare': ['zard bs2'],
    'Pikachu VMAX|Vivid Voltage|188|Secret Rare|Holo (Rainbow Foil)': ['chonkachu rainbow'],
    'Pikachu|Lost Thunder|66|Common': [],
    'Dragapult|Rebel Clash|91|Rare': ['gapult'],
  },
  mtg: {
    'Gilded Lotus|Mirrodin|175|Rare': [],
    'Gilded Lotus|Dominaria|215|Rare': [],
    'Black Lotus|Limited Edition Beta|233|Rare': ['lotus'],
    'Force of Will|Alliances|28|Uncommon': ['fow'],
    'Sword of Light and Shadow|Darksteel|149|Rare': ['solas', 'sls'],
    'Ragavan, Nimble Pilferer|Modern Horizons 2|138|Mythic': ['ragavan etched'],
    'Ragavan, Nimble Pilferer|Modern Horizons 2|315|Mythic': ['ragavan borderless'],
  },
  yugioh: {
    'Blue-Eyes White Dragon|Rarity Collection|RA01-EN001|Quarter Century Secret Rare': ['bewd qcr'],
    'Blue-Eyes White Dragon|Rarity Collection|RA01-EN001|Secret Rare': ['bewd scr', 'bewd secret'],
  },
  'one-piece': { 'Edward.Newgate|Paramount War|OP02-001|Leader': ['whitebeard', 'white beard leader'] },
  lorcana: { 'Nana|Rise of the Floodborn=2|17': ['2 17', '17 2'] },
  sports: {
    'Mickey Mantle 1952 Topps|2008 Topps Baseball - Refractors|MMR52': [],
    'Mickey Mantle|1952 Topps Baseball|311': ['mickey mantle 1952 topps', 'the mick 52 topps'],
    'Tom Brady|2020 Bowman Football - Rookie Reprints|RC-TB': [],
    'Tom Brady|2000 Bowman Football|236|Rookie Card': ['tom brady rookie', 'tb12 rc', 'tom brady'],
    'Cal Ripken|1983 Topps Baseball|163': [],
    'Cal Ripken|1982 Fleer Baseball|176|Rookie Card': [],
    'Cal Ripken|1982 Topps Traded Baseball|98T': ['ripken topps rc'],
  },
  funko: { 'Tom Brady|Pop! Football|59': ['tom brady funko'], 'Earth 2|Pop! Heroes': [] },
  comics: {
    'The Amazing Spider-Man|The Amazing Spider-Man (1963)|300': ['asm300', 'venom 1st appearance'],
    'Spider-Man|Spider-Man (1990)|64': [],
    ...Object.fromEntries(Array.from({ length: 32 }, (_, issue) => [`Earth 2|Earth 2 (2012)|${issue + 1}`, []])),
  },
  'video-games': {
    'Super Mario 64|Nintendo 64': ['sm64', 'mario n64'],
    'Kingdom Hearts II|PlayStation 2': ['kh2', 'khii', 'kh 2 ps2'],
    "Tony Hawk's Pro Skater 2|PlayStation": ['thps2 psx'],
    "Tony Hawk's Pro Skater 2|Sega Dreamcast": ['thps dc'],
  },
};

function printing(line: string) {
  const [name, inSet, number = null, rarity = null, ...variants] = line.split('|');
  const [set, setCode = null] = inSet.split('=');
  return { name, set, setCode, number, rarity, variants, year: Number.parseInt(set) || null };
}

const searcher = new Searcher();
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'card-show-index-'));
  for (const [category, cards] of Object.entries(CARDS)) {
    const bytes = Buffer.from(jsonLines(...Object.keys(cards).map(printing)));
    await searcher.addTable(parsePacks(category, [{ category, path: '', bytes }]), { folder, name: category, key: '' });
  }
  searcher.learn(await readGlossaries());
  await rm(folder, { recursive: true });
});

const queries = Object.values(CARDS)
  .flatMap(Object.entries)
  .flatMap(([line, all]) => all.map((q) => [q, line]));

test.each(queries)('%j finds %s', (q, line) => {
  const { cards, approximate } = searcher.search({ q, page: 1 });
  expect(cards[0]).toMatchObject(printing(line));
  expect(approximate).toBe(false);
});

test('a figure is at best the nearest thing to a rookie card', () => {
  expect(searcher.search({ q: 'tom brady rookie', category: 'funko', page: 1 }).approximate).toBe(true);
});

test("a comic's issues leave a place in the first five for the figure of that name", () => {
  const firstFive = (q: string) =>
    searcher
      .search({ q, page: 1 })
      .cards.slice(0, 5)
      .map(({ category }) => category);
  expect(firstFive('earth 2')).toEqual(['comics', 'comics', 'comics', 'comics', 'funko']);
  expect(firstFive('earth 2 2012')).not.toContain('funko');
});

describe('a line that nobody picks a result for', () => {
  test.each([
    ['moonbreon', '215'],
    ['iono sir PAL', '269'],
    ['zard base set 2 4', '4'],
    ['asm 300', '300'],
    ['op02 001', 'OP02-001'],
    ['froce of will alliances', '28'],
    ['ragavan nimble pilf modern horizons 2 315', '315'],
  ])('%j is read', (q, number) => expect(searcher.identify({ q })?.card.number).toBe(number));

  test.each([
    'fow',
    'solas',
    'zard',
    'lotus',
    'pikachu lot',
    'umbreon vmax aa',
    'umbreon vmax alt art',
    'ragavan, nimble pilferer borderless',
    'blck lotus',
    'charizard 4',
  ])('%j is not guessed at', (q) => expect(searcher.identify({ q })).toBeNull());
});

describe("an operator's words.txt", () => {
  async function open(words: string) {
    const packDir = await folderWith({
      'mtg.jsonl': jsonLines(...Object.keys(CARDS.mtg).map(printing)),
      'words.txt': words,
    });
    const search = await openSearch({ packDir, cacheDir: join(packDir, 'cache') });
    onTestFinished(search.close);
    return async (q: string) => (await search.searcher.search({ q, category: 'mtg', page: 1 })).cards[0]?.number;
  }

  test('adds to the built-in words', async () => {
    const first = await open(
      '\uFEFF# Ours\r\n[MTG]\r\nnope, no way = force of will\r\nhome = set: Dominaria\r\n\r\nposh ape => ragavan 315',
    );
    expect(await Promise.all(['No way', 'lotus home', 'posh ape', 'monkey'].map(first))).toEqual([
      '28',
      '215',
      '315',
      '138',
    ]);
  });

  test.each([
    ['[digimon]', /words.txt, line 1: A heading is/],
    ['[mtg]\nbob', /words.txt, line 2: Write what people say/],
    ['bob =', /line 1: Write what people say/],
  ])('is refused with its line: %j', (words, message) => expect(open(words)).rejects.toThrow(message));
});

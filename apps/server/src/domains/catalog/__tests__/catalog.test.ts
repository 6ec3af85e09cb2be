import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { categories, idField, nameKey } from '@card-show/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { openSearch } from '../../search';
import { catalogLookups } from '../lookups';
import { parseCredits } from '../packs/credits';
import { folderWith, jsonLines } from './packFolder';

async function open(packDir?: string, cacheDir?: string) {
  const { catalog, searcher, close } = await openSearch({ packDir, cacheDir: cacheDir ?? (await folderWith()) });
  onTestFinished(close);
  return { ...catalog, searcher };
}

const charizard = { name: 'Charizard', set: 'Base', number: '004' };

test('the starter pack covers every category, with Chinese and Japanese Pokémon', async () => {
  const catalog = await open();
  expect(catalog.data.shelves.map(({ table }) => table.category)).toEqual(categories);
  for (const { table } of catalog.data.shelves) expect(table.size).toBeGreaterThanOrEqual(24);
  const languages = catalog.printings('pikachu', 'pokemon').map(({ language }) => language);
  expect(new Set(languages)).toEqual(new Set(['en', 'jp', 'cn', 'tw']));
  expect(catalog.sets('pokemon')).toContainEqual({ name: 'Base Set', code: 'base1', language: 'en' });
  expect(catalog.credits).toEqual({ credits: [], notices: [] });
});

test("a printing's id never changes, and finds it on any thread", async () => {
  const catalog = await open();
  const [card] = catalog.printings(nameKey('CHARIZARD'), 'pokemon');
  expect(card).toMatchObject({
    id: '07a48e3c-c505-8f0e-aa43-3dcc67779236',
    set: 'Base Set',
    number: '4',
    setSize: 102,
  });
  expect(idField.parse(card!.id)).toBe(card!.id);
  expect(catalogLookups(structuredClone(catalog.data)).card(card!.id)).toEqual(card);
  for (const id of ['', 'zz', '-1', card!.id.slice(0, -1)]) expect(catalog.card(id)).toBeUndefined();
});

test("a folder's packs replace the starter pack in their categories only", async () => {
  const catalog = await open(
    await folderWith({
      'pokemon.jsonl.gz': gzipSync(jsonLines(charizard)),
      'pokemon.my.shop.jsonl': `\uFEFF${jsonLines(charizard, { ...charizard, set: 'Promo' }).replaceAll('\n', '\r\n\n')}`,
      'notes.txt': 'not a pack',
    }),
  );
  expect(catalog.printings('charizard', 'pokemon').map(({ set }) => set)).toEqual(['Base', 'Promo']);
  expect(catalog.printings('blastoise')).toEqual([]);
  expect(catalog.printings('blacklotus')).not.toEqual([]);
});

test("the starter pack's old sports cards fill the gaps in a folder's, and none is listed twice", async () => {
  const griffey = { name: 'Ken Griffey, Jr.', set: '1989 Upper Deck Baseball - Low Series', number: '001' };
  const catalog = await open(await folderWith({ 'sports.jsonl': jsonLines(griffey) }));
  expect(catalog.printings(nameKey(griffey.name), 'sports').map(({ number }) => number)).toEqual(['001', '33']);
  expect(catalog.printings(nameKey('Mickey Mantle'), 'sports')).toMatchObject([{ number: '311' }]);
  expect(catalog.printings(nameKey('Mike Trout'), 'sports')).toEqual([]);
});

test('the cache follows the packs, and survives being damaged', async () => {
  const packDir = await folderWith({ 'pokemon.jsonl': jsonLines(charizard) });
  const cacheDir = await folderWith();
  const first = await open(packDir, cacheDir);
  const cached = await open(packDir, cacheDir);
  expect(cached.version).toBe(first.version);
  expect(cached.printings('charizard')).toEqual(first.printings('charizard'));

  for (const file of await readdir(cacheDir)) await writeFile(join(cacheDir, file), 'damaged');
  await writeFile(join(packDir, 'pokemon.jsonl'), jsonLines({ ...charizard, number: '5' }));
  const changed = await open(packDir, cacheDir);
  expect(changed.version).not.toBe(first.version);
  expect(changed.printings('charizard', 'pokemon')).toMatchObject([{ number: '5' }]);
  expect(changed.printings('blacklotus')).toEqual(first.printings('blacklotus'));
  expect(await readdir(cacheDir)).toHaveLength(2 * categories.length);
  const found = await changed.searcher.search({ showId: 'show', category: 'pokemon', q: 'charizard', page: 1 });
  expect(found.cards).toMatchObject([{ number: '5' }]);
});

describe('a faulty folder is refused with the place and the cause', () => {
  test.each([
    [{ 'mtg.jsonl': `${jsonLines(charizard)}{oops` }, /mtg\.jsonl, line 2: .*JSON/],
    [{ 'mtg.jsonl': jsonLines(charizard, charizard, { set: 'Alpha' }) }, /mtg\.jsonl, line 3: name: /],
    [{ 'mtg.jsonl': jsonLines({ ...charizard, year: '1999' }) }, /line 1: year: /],
    [{ 'mtg.jsonl': jsonLines({ ...charizard, name: 'a\0b' }) }, /line 1: name: .*cannot be stored/],
    [{ 'mtg.jsonl.gz': 'not gzip' }, /mtg\.jsonl\.gz: .*header/],
    [{ 'mtg.jsonl': Buffer.from([0xe9, 0x20]) }, /mtg\.jsonl: .*utf-8/],
    [{ 'digimon.jsonl': jsonLines(charizard) }, /digimon\.jsonl: .*one of pokemon/],
    [{}, /holds no packs/],
  ])('%#', async (files, message) => {
    await expect(open(await folderWith(files))).rejects.toThrow(message);
  });

  test('a missing one', async () => {
    await expect(open(join(await folderWith(), 'absent'))).rejects.toThrow(/absent: .*no such file/);
  });
});

describe('credits', () => {
  const sources = `# Sources

## Games

From \`example/titles\`, by its
contributors, under [CC BY-SA 4.0](https://example.com/by-sa).
**\`video-games.jsonl.gz\` has the same licence, and the app must show this credit.**

Rows: 12.

## Licence notices

### MIT

- Copyright A
- Copyright B

Permission is
granted.
`;

  test('are the paragraphs that ask to be shown, and the licence notices, as plain text', () => {
    expect(parseCredits(sources.replaceAll('\n', '\r\n'), ['video-games.jsonl.gz'])).toEqual({
      credits: [
        {
          title: 'Games',
          text: 'From example/titles, by its contributors, under CC BY-SA 4.0. video-games.jsonl.gz has the same licence.',
          links: [{ label: 'CC BY-SA 4.0', url: 'https://example.com/by-sa' }],
        },
      ],
      notices: [{ title: 'MIT', text: '- Copyright A\n- Copyright B\n\nPermission is granted.', links: [] }],
    });
  });

  test('follow the packs that are loaded', async () => {
    expect(parseCredits(sources, ['mtg.jsonl']).credits).toEqual([]);
    expect(parseCredits(sources, ['video-games.jsonl']).credits).toHaveLength(1);
    const catalog = await open(await folderWith({ 'SOURCES.md': sources, 'video-games.jsonl': jsonLines(charizard) }));
    expect(catalog.credits.credits).toMatchObject([{ title: 'Games' }]);
  });
});

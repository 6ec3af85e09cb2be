import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, it } from 'vitest';

import { cardAt, catalogLookups, parsePacks, readPacks, shelve } from '../../catalog';
import { jsonLines } from '../../catalog/__tests__/packFolder';
import { packSources } from '../packing/pack';
import { CategoryPacks } from '../packing/packFolder';
import { jsonObjects } from '../packing/sources/jsonObjects';
import { recogniser } from '../recognition/recogniser';
import { tcgplayer, tcgplayerFile, tcgplayerRow } from './files';

const scratch = mkdtempSync(join(tmpdir(), 'card-show-pack-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function folderOf(files: Record<string, string | Buffer> = {}) {
  const folder = join(mkdtempSync(join(scratch, 'case-')), 'files');
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

async function tableIn(folder: string, category) {
  const packs = (await readPacks(folder)).filter((pack) => pack.category === category);
  return parsePacks(category, packs);
}
async function cardsIn(folder: string, category) {
  const table = await tableIn(folder, category);
  return Array.from({ length: table.size }, (_, row) => cardAt(table, row));
}
const linesIn = async (folder: string, category) =>
  (await cardsIn(folder, category)).map((card) => [card.name, card.set, card.number, card.variants].join('|'));
const bytesIn = (folder: string) => readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'hex')]);

/** Runs twice, since the second run must change nothing. */
async function pack(files, folder = folderOf()) {
  const source = folderOf(files);
  const report = await packSources(source, folder);
  const first = bytesIn(folder);
  await packSources(source, folder);
  expect(bytesIn(folder)).toEqual(first);
  return { ...report, folder };
}

const GROUPS = `groupId,name,abbreviation,isSupplemental,publishedOn,modifiedOn,categoryId
1,SV99: Tomorrow,TMW,False,2031-01-02T00:00:00,,3
2,Base Set (Shadowless),BSS,False,1999-01-09T00:00:00,,3
3,Far Seas,OP90,False,2031-01-02T00:00:00,,68
4,Near Seas,OP91,False,2031-04-02T00:00:00,,68
5,XY Trainer Kit: Sylveon & Noivern,PR,False,2014-03-12T00:00:00,,3`;
const products = (...rows: string[]) =>
  [
    'productId,extCardText,categoryId,groupId,name,extNumber,extRarity,subTypeName',
    ...rows.map((row, at) => `${at},"Draw, then\n<br>discard",${row}`),
  ].join('\n');
const TOMORROW = products(
  '3,1,Eevee - 001/100,001/100,Common,Normal',
  '3,1,Eevee - 001/100,001/100,Common,Reverse Holofoil',
  '3,1,Eevee (Staff),001/100,Common,Holofoil',
  '3,1,Tomorrow Elite Trainer Box,,,Normal',
  '3,1,Tomorrow Elite Trainer Box Case,,,',
  '3,1,Tomorrow Booster Box (Wave 1),,,Normal',
  '3,1,Tomorrow Booster Box (Wave 2),,,Normal',
  '3,1,Code Card - Tomorrow Booster Pack,,Code Card,Normal',
  '62,1,Prism,MON001,Token,Normal',
);

const scryfall = (name: string, number: string, more = {}) => ({
  object: 'card',
  name,
  set: 'tmw',
  set_name: 'Tomorrow',
  collector_number: number,
  rarity: 'common',
  released_at: '1995-01-01',
  oracle_text: '{T}: Say "}]\\" — twice',
  finishes: ['nonfoil', 'foil'],
  ...more,
});
const BULK = [
  scryfall('Forest', '1'),
  scryfall('Forest', '2'),
  scryfall('Pup // Wolf', '3', { layout: 'transform', card_faces: [{ name: 'Pup' }, { name: 'Wolf' }] }),
  scryfall('Clue', '1', { set: 'ttmw', set_name: 'Tomorrow Tokens' }),
  scryfall('A-Forest', 'A-1', { digital: true }),
];

it("joins TCGCSV's products to their sets, and says what it skipped", async () => {
  const { folder, ...report } = await pack({ a: GROUPS, '1/b': TOMORROW, '9/c': '\n', 'notes.txt': 'Hello there' });
  expect((await linesIn(folder, 'pokemon')).slice(0, 2)).toEqual([
    'Eevee|Tomorrow|001|Normal,Reverse Holofoil,Holofoil (Staff)',
    'Tomorrow Elite Trainer Box|Tomorrow||',
  ]);
  expect(report).toMatchObject({ merged: [{ cards: 1, sealed: 4 }], refused: [{ file: 'notes.txt' }] });
  expect(Object.values(report.skipped).flat()).toHaveLength(3);
});

it("finds a lone file's sets in the folder above, and asks for them if they are not there", async () => {
  const alone = (files) => packSources(join(folderOf(files), '1/b'), folderOf());
  expect((await alone({ a: GROUPS, '1/b': TOMORROW })).merged).toMatchObject([{ cards: 1 }]);
  expect((await alone({ '1/b': TOMORROW })).refused[0].problem).toContain('Groups.csv');
});

it('adds variants to the cards that the packs hold, which keep their ids and their other fields', async () => {
  const held = [
    { name: 'Eevee', set: 'Tomorrow', setCode: 'sv99', number: '1', variants: ['Reverse Holo'], shelf: 7 },
    { name: 'Charizard', set: 'Base Set', number: '4', variants: ['Unlimited Holo'] },
  ];
  const folder = folderOf({ 'pokemon.mine.jsonl': jsonLines(...held) });
  const before = await cardsIn(folder, 'pokemon');
  await pack({ a: GROUPS, b: TOMORROW, c: products('3,2,Charizard,004/102,Holo Rare,Unlimited Holofoil') }, folder);
  expect((await cardsIn(folder, 'pokemon')).filter(({ number }) => number)).toEqual([
    { ...before[0], variants: ['Reverse Holo', 'Normal', 'Holofoil (Staff)'] },
    { ...before[1], variants: ['Unlimited Holo', 'Shadowless Holofoil'] },
  ]);
  expect(readFileSync(join(folder, 'pokemon.mine.jsonl'), 'utf8')).toContain('"shelf":7');
});

it('adds no card that the packs hold under another name, or in a set that they divide', async () => {
  const held = [
    { name: 'Impostor Professor Oak', set: 'Tomorrow', number: '73' },
    { name: 'Unit Energy GrassFireWater', set: 'Tomorrow', number: '74' },
    { name: 'Potion', set: 'XY trainer Kit (Noivern)', number: '9' },
  ];
  const rows = ['3,1,Imposter Professor Oak,073/100', '3,1,Unit Energy GRW,074/100', '3,5,Potion,9/30'];
  const files = { a: GROUPS, b: products(...rows.map((row) => `${row},Rare,Normal`)) };
  const { merged } = await pack(files, folderOf({ 'pokemon.jsonl': jsonLines(...held) }));
  expect(merged).toMatchObject([{ cards: 0, known: 3 }]);
});

it("keeps One Piece arts as variants, and a new set's reprint as a card of that set", async () => {
  const { folder } = await pack({
    a: GROUPS,
    b: products(
      '68,3,Nami (001),OP90-001,SR,Foil',
      '68,3,Nami (001) (Alternate Art) (Manga),OP90-001,SR,Foil',
      '68,3,Mr.1 (Daz.Bonez),OP90-002,C,Normal',
    ),
  });
  await pack({ a: GROUPS, b: products('68,4,Nami (SP),OP90-001,SR,Foil') }, folder);
  expect(await linesIn(folder, 'one-piece')).toEqual([
    'Nami|Far Seas|OP90-001|Normal,Alternate Art (Manga)',
    'Mr.1 (Daz.Bonez)|Far Seas|OP90-002|Normal',
    'Nami|Near Seas|OP90-001|SP',
  ]);
});

it.each([
  ['an array', JSON.stringify(BULK)],
  ['an indented array', `\uFEFF${JSON.stringify(BULK, null, 2)}`],
  ['gzipped lines', gzipSync(jsonLines(...BULK))],
])("lists a card once that the packs, Scryfall's file as %s, and an export all have", async (_, bulk) => {
  const forest = { name: 'Forest', set: 'Tomorrow', setCode: 'TMW', number: '2', year: 1995 };
  const folder = folderOf({ 'mtg.jsonl.gz': gzipSync(jsonLines(forest)) });
  await pack({ a: tcgplayer('Magic|Tomorrow|Pup (Showcase)|3|C', 'Magic|Tomorrow|Clue Token|1|T'), bulk }, folder);
  expect(await linesIn(folder, 'mtg')).toEqual([
    'Forest|Tomorrow|2|Normal,Foil',
    'Forest|Tomorrow|1|Normal,Foil',
    'Pup|Tomorrow|3|Normal,Foil',
    'Clue|Tomorrow Tokens|1|Normal,Foil',
  ]);
});

it("still finds a promo under TCGplayer's name for its set, once the packs have a set of that name", async () => {
  const folder = folderOf({ 'mtg.jsonl': jsonLines({ name: 'Pup', set: 'Friday Night Magic 2031', number: '3' }) });
  await pack(
    { a: tcgplayer('Magic|FNM Promos|Pup|3|P', 'Magic|FNM Promos|Kit|4|P', 'Magic|Buy-A-Box Promos|Pup|3|P') },
    folder,
  );
  expect(await linesIn(folder, 'mtg')).toEqual(['Pup|Friday Night Magic 2031|3|', 'Kit|FNM Promos|4|Normal']);
});

it('finds the same objects wherever a stream is broken', async () => {
  const bytes = Array.from(Buffer.from(JSON.stringify(BULK)), (byte) => Buffer.of(byte));
  const found = await Readable.from(jsonObjects(Readable.from(bytes))).toArray();
  expect(found.map((text) => JSON.parse(text))).toEqual(BULK);
});

it("parts a checklist's inserts from their parallels", async () => {
  const rows = [
    'Base,Al Poe,1,',
    'Base Gold,Al Poe,1,10',
    'Black Gold,Al Poe,7,',
    'Ink Blue,Al Poe,1,49',
    'Ink Red,Al Poe,1,5',
    'Duos,Bo Roe,2,',
    'Duos,Al Poe,2,',
  ].map((row) => `Football,2031,Panini,Onyx,${row}`);
  const { folder } = await pack({
    a: ['SPORT,YEAR,BRAND,PROGRAM,CARD SET,ATHLETE,CARD NUMBER,SEQUENCE', ...rows].join('\n'),
  });
  expect(await linesIn(folder, 'sports')).toEqual([
    'Al Poe|2031 Panini Onyx Football|1|Base,Gold /10',
    'Al Poe|2031 Panini Onyx Football - Ink|1|Blue /49,Red /5',
    'Al Poe|2031 Panini Onyx Football - Black Gold|7|Base',
    'Al Poe/Bo Roe|2031 Panini Onyx Football - Duos|2|Base',
  ]);
});

it("adds an export's cards and sealed goods, in stock or not", async () => {
  const rows = [
    'Pokemon|SV99: Tomorrow|Eevee|001/100|Common|Damaged',
    'Pokemon|SV99: Tomorrow|Eevee (Poke Ball Pattern)|001/100|Common|Near Mint Holofoil',
    'Pokemon|SV99: Tomorrow|Booster Box|||Unopened',
  ];
  const { folder } = await pack({ a: tcgplayerFile(...rows.map((row) => tcgplayerRow(row, { qty: '0' }))) });
  expect(await linesIn(folder, 'pokemon')).toEqual([
    'Eevee|Tomorrow|001|Normal,Holofoil (Poke Ball Pattern)',
    'Booster Box|Tomorrow||',
  ]);
});

it("recognises a sealed product in a vendor's words, and nothing that only resembles it", async () => {
  const { folder } = await pack({ a: GROUPS, b: TOMORROW });
  const data = { version: '', shelves: [shelve(await tableIn(folder, 'pokemon'))] };
  const found = (name: string, more = {}) =>
    recogniser(data)
      .identify({ name, ...more })
      .identity.cardIds.map((id) => catalogLookups(data).card(id)!.name);
  const box = 'Tomorrow Elite Trainer Box';
  expect(found(box, { set: 'SV99: Tomorrow', condition: 'Unopened' })).toEqual([box]);
  expect(found('Elite Trainer Box', { set: 'Tomorrow' })).toEqual([box]);
  expect(found('Pokemon Scarlet & Violet Tomorrow ETB Factory Sealed')).toEqual([box]);
  expect(found('Tomorrow Booster Box')).toHaveLength(2);
  for (const other of [`${box} (Empty)`, `${box} x2`, `${box} Sleeves`]) expect(found(other)).toEqual([]);
  for (const more of [{ condition: 'Opened' }, { language: 'jp' }]) expect(found(box, more)).toEqual([]);
});

it.each([
  [JSON.stringify(BULK).slice(0, -1), 'cut short'],
  [gzipSync(JSON.stringify(BULK)).subarray(0, -20), 'cannot be read'],
  ['{"object":"error"}', "none of Scryfall's cards"],
  ['', 'This file is empty'],
  ['name\nMew', 'no row that names a supported game'],
])('takes nothing from a file that it cannot read whole, and says why (%#)', async (content, why) => {
  expect(await packSources(folderOf({ a: content }), folderOf())).toMatchObject({
    merged: [],
    refused: [{ file: 'a', problem: expect.stringContaining(why) }],
  });
});

it("ignores a stopped run's draft, and never overwrites another run's work", async () => {
  const folder = folderOf({ 'mtg.jsonl': jsonLines({ name: 'Old', set: 'Past' }), 'mtg.jsonl.1.part': '{"na' });
  const slower = await CategoryPacks.open(folder, 'mtg');
  slower.addVariant(slower.cards[0], 'Foil');
  await pack({ bulk: JSON.stringify(BULK) }, folder);
  await expect(slower.save()).rejects.toThrow('changed this pack meanwhile');
  expect(await cardsIn(folder, 'mtg')).toHaveLength(5);
});

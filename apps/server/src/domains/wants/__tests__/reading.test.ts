import { termsOf, wantListText, wantRoutes, type Category, type WantLine } from '@card-show/core';
import { beforeAll, expect, test } from 'vitest';

import type { Person } from '../../../testing';
import { workbookOf } from '../../../testing/workbook';
import { useHall } from './hall';

const hall = useHall();
let collector: Person;
beforeAll(async () => void (collector = await hall.server.person()));

const preview = (text: string, category?: Category) => collector.call(wantRoutes.preview, { body: { text, category } });

function summary({ qty, card, anyPrinting, text, variant, grade, minGrade, condition, maxPrice }: WantLine) {
  if (!card) return `? ${text}`;
  const terms = [variant, grade && `${grade.company} ${grade.value}`, minGrade && `${minGrade}+`, condition, maxPrice];
  return [`${qty} ${card.name}`, anyPrinting ? card.category : `${card.setCode ?? card.set} ${card.number}`, ...terms]
    .filter(Boolean)
    .join('|');
}
const read = async (text: string, category?: Category) => (await preview(text, category)).lines.map(summary);

test.each([
  ['4 Counterspell', '4 Counterspell|mtg'],
  ['4x counterspell', '4 Counterspell|mtg'],
  ['- Counterspell x4', '4 Counterspell|mtg'],
  ['Counterspell\t4', '4 Counterspell|mtg'],
  ['SB: 2 counterspel', '2 Counterspell|mtg'],
  ['4 Llanowar Elves (DAR) 168 *', '4 Llanowar Elves|DOM 168'],
  ['1 Sol Ring [C20]', '1 Sol Ring|C20 252'],
  ['1x Sol Ring (c21) 263 *F* [Ramp] ^Buy,#2ccce4^', '1 Sol Ring|C21 263|Foil'],
  ['1 Sol Ring *F* #Fast Mana (Turn 1)', '1 Sol Ring|mtg|Foil'],
  ['1 Sol Ring (ZZZ) 12', '1 Sol Ring|mtg'],
  ['1 Delver of Secrets / Insectile Aberration', '1 Delver of Secrets|mtg'],
  ['1 Fire/Ice', '1 Fire // Ice|mtg'],
  ['"1 Ragavan, Nimble Pilferer",,', '1 Ragavan, Nimble Pilferer|mtg'],
  ['2 Pikachu MEW 25 PH', '2 Pikachu|sv03.5 025|Reverse Holo'],
  ['1 Pikachu ex SSP 57', '1 Pikachu ex|sv08 057'],
  ['9 Basic {W} Energy SVE 3', '9 Water Energy|sve 003'],
  ['1 Basic {W} Energy SVALT 99', '1 Water Energy|pokemon'],
  ['4xOP01-016', '4 Nami|OP-01 OP01-016'],
  ['4xP-014', '4 Koby|Promotion card P-014'],
  ['2 Shanks (OP01-120)', '2 Shanks|OP-01 OP01-120'],
  ['3 Elsa - Snow Queen *', '3 Elsa - Snow Queen|lorcana'],
  ['pikachu', '1 Pikachu|pokemon'],
  ['pikachu base set nm', '1 Pikachu|base1 58|Near Mint'],
  ['pikachu japanese psa 10', '1 ピカチュウ|pokemon|PSA 10'],
  ['1989 upper deck griffey psa 8 or better', '1 Ken Griffey Jr.|1989 Upper Deck Baseball - Low Series 1|8+'],
  ['Ken Griffey', '1 Ken Griffey|sports'],
  ['168 llanowar elves dom', '1 Llanowar Elves|DOM 168'],
  ['89 upper deck griffey', '1 Ken Griffey Jr.|1989 Upper Deck Baseball - Low Series 1'],
  ['core set 2021 eliminate', '1 Eliminate|mtg'],
  ['2 Eliminate [M21]', '2 Eliminate|mtg'],
  ['2 Eliminate (M21) 395', '2 Eliminate|M21 395'],
  ['crustle destined rivals 186', '1 Crustle|sv10 186'],
  ['s5r 37 japanese', '1 レドームシ|S5R 037'],
  ['1996 upper deck john franco', '1 John Franco|1996 Upper Deck Baseball - Series 2 400'],
  ['sabo op-13', '1 Sabo|OP-13 OP13-120'],
  ['58 pikachu base set', '1 Pikachu|base1 58'],
  ['97 eliminate core set 2021', '1 Eliminate|M21 97'],
  ['12 Crustle DRI 12', '12 Crustle|sv10 012'],
  ['12 Crustle DRI 186', '12 Crustle|sv10 186'],
  ['58x pikachu', '58 Pikachu|pokemon'],
  ['8 Counterspell', '8 Counterspell|mtg'],
  ['20 Swamp', '20 Swamp|mtg'],
  ['82 superboy', '1 Superboy|Superboy (1949) 82'],
])('reads %j', async (line, meant) => expect(await read(line)).toEqual([meant]));

test.each([
  'asdf qwerty',
  'see you at table 64',
  'counter',
  '1 Sol',
  '4 Elsa - Ice Maker',
  '1 Pikachu ZZZ 25',
  '1 Pikachu MEW 26',
  '4xOP19-005',
  '64',
  '100 Forest',
  'crustle destined rivals',
  's5r 37',
  '1996 upper deck franco',
  '9 superboy',
  '34 superboy',
  '58 pikachu',
  '90 frank thomas',
  '25 frank thomas 1990 topps',
  '41 1',
  '<b>=cmd()</b>',
])('keeps %j unread', async (line) => expect(await read(line)).toEqual([`? ${line}`]));

test('headings, counts, comments and what the writer has are not cards', async () => {
  const text = `About\nName Elves\n\nDeck\nPokémon: 14\n// Lands\n1 Sol Ring\nSIDEBOARD:\n0 Forest\nTotal Cards: 60
    Haves:\n1 Pikachu\nWants:\n2 Counterspell`;
  expect(await read(text)).toEqual(['1 Sol Ring|mtg', '2 Counterspell|mtg']);
  expect((await preview(text)).skipped).toContain('1 Pikachu');
});

test('the rest of the list says which game a shared name is from', async () => {
  expect(await read('1 Forest\n1 Sol Ring\n1 Counterspell')).toContain('1 Forest|mtg');
  expect(await read('1 Forest\n1 Dark Magician\n1 Pot of Greed')).toContain('1 Forest|yugioh');
  expect(await read('1 Forest\n1 Sol Ring', 'yugioh')).toEqual(['1 Forest|yugioh', '? 1 Sol Ring']);
});

test('a list that is no deck keeps its one card from another game', async () => {
  expect(await read(`${'Dark Magician\nPot of Greed\n'.repeat(4)}4 Sol Ring`)).toContain('4 Sol Ring|mtg');
});

test("a set builder's numbers are the base set's, and never another product's", async () => {
  const text = `1990 Topps:  336, 414-415\n1990 Topps Football: 414\n1990 Topps Stickers: 581\n1990 Topps HAVE list: 581
    1989 Topps: Complete\n1990 Topps: Thomas\n1989 UD\n1 2`;
  expect(await read(text)).toEqual([
    '1 Ken Griffey Jr.|1990 Topps Baseball 336',
    '1 Frank Thomas|1990 Topps Baseball 414',
    '? 1990 Topps #415',
    '1 Joe Roe|1990 Topps Football 414',
    '? 1990 Topps Stickers #581',
    '1 Frank Thomas|1990 Topps Baseball 414',
    '1 Ken Griffey Jr.|1989 Upper Deck Baseball - Low Series 1',
    '? 1989 UD #2',
  ]);
});

const CSV = `Count;Name;Edition;Collector Number;Foil;Condition;Max price
2;Ragavan, Nimble Pilferer;mh2;138.0;foil;Lightly Played;45,50
1;ピカチュウ;;;;;
many;Sol Ring;;;;;
-----
0;Forest;;;;;`;

test.each([
  ['UTF-8', Buffer.from(CSV)],
  [
    'UTF-16 under a title',
    Buffer.from(`\uFEFFMy list\r\n${CSV.replaceAll('\n', '\r\n').replaceAll(';', '\t')}`, 'utf16le'),
  ],
])('reads a CSV in %s, and keeps a row that it cannot', async (_, file) => {
  const { lines } = await collector.call(wantRoutes.previewFile, { query: {}, file });
  expect(lines.map(summary)).toEqual([
    '2 Ragavan, Nimble Pilferer|MH2 138|Foil|Lightly Played|45.5',
    '1 ピカチュウ|pokemon',
    expect.stringMatching(/^\? many.Sol Ring/),
  ]);
  expect(lines[2].problem).toContain('Quantity "many"');
});

test('says why a number that may be a count or the card is left to the collector', async () => {
  expect((await preview('64 counterspell')).lines).toMatchObject([
    { card: null, qty: 1, problem: expect.stringContaining('64 could be how many') },
  ]);
});

test('reads a workbook, and asks which of several sheets', async () => {
  const readBook = async (sheets, sheet?: string) =>
    (await collector.call(wantRoutes.previewFile, { query: { sheet }, file: workbookOf(sheets) })).lines.map(summary);
  const Deck = [
    [2, 'Ragavan, Nimble Pilferer'],
    [64, 'Counterspell'],
  ];
  const Wants = [
    ['Name', 'Set', 'Number', 'Qty', 'Max price'],
    ['Pikachu', 151, 25, 3, 1.5],
  ];
  expect(await readBook({ Deck })).toEqual(['2 Ragavan, Nimble Pilferer|mtg', '64 Counterspell|mtg']);
  await expect(readBook({ Deck, Wants })).rejects.toMatchObject({
    code: 'BAD_WANT_FILE',
    details: { sheets: ['Deck', 'Wants'] },
  });
  expect(await readBook({ Deck, Wants }, 'Wants')).toEqual(['3 Pikachu|sv03.5 025|1.5']);
});

test('refuses more than 500 cards, and a file that is no list', async () => {
  expect((await preview('1 Forest\n'.repeat(500), 'mtg')).lines).toHaveLength(500);
  for (const text of ['1 Forest\n'.repeat(501), '1990 Topps: 1-9999'])
    await expect(preview(text)).rejects.toMatchObject({ code: 'TOO_MANY_WANTS' });
  await expect(collector.call(wantRoutes.previewFile, { query: {}, file: '%PDF-1.7' })).rejects.toMatchObject({
    code: 'BAD_WANT_FILE',
  });
});

test('a list that was copied out reads back the same, without its prices', async () => {
  const idOf = (name: string, set?: string) => hall.card(name, set).id;
  const drafts = [
    { cardId: idOf('Counterspell'), anyPrinting: true, qty: 4, condition: 'Lightly Played', maxPrice: 77 },
    { cardId: idOf('Pikachu', '151'), variant: 'Reverse Holo', rawOrGraded: true },
    { cardId: idOf('ピカチュウ'), anyPrinting: true, minGrade: 9.5 },
    { cardId: idOf('Nami', 'Awakening of the New Era'), grade: { company: 'BGS', value: 9 } },
    { cardId: idOf('Jack Doe') },
    { cardId: idOf('Superboy', 'Pop! Heroes'), anyPrinting: true, qty: 9 },
    { cardId: idOf('Pikachu', 'Pop! Games') },
  ];
  const { wants } = await collector.call(wantRoutes.add, { body: { wants: drafts } });
  const text = wantListText(wants);
  const asks = (list) => list.map((ask) => [ask.card?.id, termsOf(ask)]);
  expect(asks((await preview(text)).lines)).toEqual(asks(wants));
  expect(text).not.toContain('77');
});

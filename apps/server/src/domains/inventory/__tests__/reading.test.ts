import { importPreviewSchema, IMPORT_RULES } from '@card-show/core';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { problemAsValue } from '../../../lib/sheets/problem';
import { readStockFile } from '../reading/readStockFile';
import { openStockTable } from '../reading/stockTable';
import { copyWordsOf } from '../items';
import { collectr, tcgplayer, tcgplayerFile, tcgplayerRow, template } from './files';

const read = (file: string | Buffer) => readStockFile(openStockTable(Buffer.from(file)));
const first = (file: string) => read(file).items[0];
const errorOf = (file: string) => {
  const { items, errors } = read(file);
  expect(items).toEqual([]);
  return errors[0].message;
};

describe('formats', () => {
  it("takes TCGplayer's stock and the seller's own price, and counts the rest as out of stock", () => {
    const card = 'Magic|Theros|Thoughtseize|107|R|Lightly Played Foil - Japanese';
    expect(read(tcgplayerFile(tcgplayerRow(card, { qty: '3' }), tcgplayerRow(card, { qty: '0' })))).toMatchObject({
      format: 'TCGplayer export',
      outOfStock: 1,
      errors: [],
      items: [
        {
          name: 'Thoughtseize',
          category: 'mtg',
          condition: 'Lightly Played',
          variant: 'Foil',
          language: 'jp',
          qty: 3,
          price: 2.5,
        },
      ],
    });
  });

  it("finds the count of TCGplayer's app under Add to Quantity, and takes no market price", () => {
    const item = first(tcgplayerFile(tcgplayerRow('Pokemon|Jungle|Eevee|51', { qty: '', added: '4', price: '' })));
    expect([item.qty, item.price]).toEqual([4, undefined]);
  });

  it("takes TCGplayer's Add to Quantity as a change to its total", () => {
    const rows = ['-3', '-5', '-1', '2'].map((added) => tcgplayerRow('Pokemon|Jungle|Eevee|51', { qty: '3', added }));
    expect(read(tcgplayerFile(...rows))).toMatchObject({ outOfStock: 2, items: [{ qty: 2 }, { qty: 5 }] });
  });

  it.each([
    ['Sold', ['1/3/2027', '95', 'yes', '✓'], ['', 'no', '0']],
    ['sold_for_price', ['95', '$0.50'], ['', '$0.00']],
    ['Date Sold', ['2027-01-03'], ['-']],
    ['Status', ['Sold 1/3', 'Traded'], ['Listed']],
  ])('leaves out what is marked as sold under %s', (heading, gone, kept) => {
    const file = [`name,proxy,${heading}`, ...[...gone, ...kept].map((cell) => `Opt,,${cell}`)].join('\n');
    expect(read(file)).toMatchObject({ outOfStock: gone.length, items: { length: kept.length } });
  });

  it("prices TopDecked's rows only from PRICE SALE", () => {
    const { items } = read(
      'QUANTITY,NAME,SETCODE,FINISH,PRICE,ACQUIRED PRICE,PRICE SALE\n1,Opt,xln,foil,9,8,2\n1,Opt,xln,foil,9,8,',
    );
    expect(items.map(({ price }) => price)).toEqual([2, undefined]);
  });

  it('keeps sealed goods and other games', () => {
    const { items } = read(
      tcgplayer('Magic|Theros|Theros - Booster Box|||Unopened', 'Flesh & Blood TCG|Monarch|Prism|MON001'),
    );
    expect(items.map(({ category }) => category)).toEqual(['mtg', 'other']);
  });

  it("takes Collectr's override as the price, and leaves out its watchlist", () => {
    const rows = ['0,false', '"1,200.50",false', '0,true'].map(
      (end) => `P,Pokemon,Jungle,Eevee,51,,Normal,Ungraded,Near Mint,3,1,"4,051.73",${end},,`,
    );
    const { items, outOfStock } = read(collectr(...rows));
    expect([items.map(({ price }) => price), outOfStock]).toEqual([[undefined, 1200.5], 1]);
  });

  it.each([
    [
      'TCGplayer app export',
      'Quantity,Name,Simple Name,Set,Card Number,Set Code,Printing,Condition,Language,Price\n2,Opt,Opt,Ixalan,65,XLN,Foil,Near Mint,English,9',
    ],
    [
      'ManaBox',
      'Name,Set code,Set name,Collector number,Foil,Quantity,ManaBox ID,Purchase price,Condition,Language\nOpt,XLN,Ixalan,65,foil,2,1,9,near_mint,en',
    ],
    [
      'Moxfield',
      '"Count","Tradelist Count","Name","Edition","Language","Foil","Collector Number","Proxy","Purchase Price"\n"2","0","Opt","xln","English","foil","65","False","9"',
    ],
    [
      'Dragon Shield',
      '"sep=,"\nFolder Name,Quantity,Trade Quantity,Card Name,Set Code,Set Name,Card Number,Printing,Price Bought,MARKET\nA,2,0,Opt,XLN,Ixalan,65,Foil,9,9',
    ],
    [
      'PriceCharting',
      'id,product-name,console-name,price-in-pennies,include-string,quantity\n1,Opt [Foil] #65,Magic Ixalan,900,Ungraded,2',
    ],
    [
      'Spreadsheet',
      'My binder\n\nCopies\tCard\tEdition\tCard #\tFoil?\tPrice (paid)\tMarket price\n2\tOpt\tIxalan\t65\tyes\t9\t9',
    ],
  ])('%s gives stock and never a cost', (format, file) => {
    const { items, ...rest } = read(file);
    expect(rest).toMatchObject({ format, outOfStock: 0, errors: [] });
    expect(items).toMatchObject([{ qty: 2, price: undefined }]);
    expect(JSON.stringify(copyWordsOf({ listing: items[0], cardId: null, cert: null }))).toMatch(
      /^(?=.*Opt)(?=.*(Ixalan|XLN))(?=.*65)(?=.*Foil)/,
    );
  });

  it('holds one of each where there are no quantities', () => expect(first('Card name\nOpt').qty).toBe(1));

  it.each([
    [
      /pull sheet.*Pricing tab/,
      'Product Line,Product Name,Condition,Number,Set,Rarity,Quantity,Main Photo URL,Set Release Date\nMagic,Opt,,,,,1,,',
    ],
    [/no name column.*template/, 'set,number,qty\nIxalan,65,1'],
    [/no name column/, 'Opt,Ixalan,65'],
    [/empty below its header/, template()],
  ])('refuses %s', (cause, file) => expect(() => read(file)).toThrow(cause));

  it('counts only rows in stock toward the limit', () => {
    const file = `name,qty\n${'a,1\n'.repeat(IMPORT_RULES.maxStockRows)}b,0\n`;
    expect(read(file)).toMatchObject({ outOfStock: 1, items: { length: IMPORT_RULES.maxStockRows } });
  });
});

describe('prices', () => {
  const pricesOf = (...prices: string[]) => read(['name;price', ...prices.map((price) => `Opt;${price}`)].join('\n'));

  it.each([
    ['$4.50', 4.5],
    ['4,50 €', 4.5],
    ['1.234,50', 1234.5],
    ['US$ 1,234.50', 1234.5],
    ['1 234,5', 1234.5],
    ["CHF 1'234.50", 1234.5],
    ['0.2500', 0.25],
    ['.5', 0.5],
    ['¥1500', 1500],
    ['0', undefined],
    ['N/A', undefined],
    ['Make offer', undefined],
    ['ask', undefined],
  ])('%s is %s', (cell, price) => expect(pricesOf(cell).items).toMatchObject([{ price }]));

  it("reads 1.250 by the file's other prices, and says so where there are none", () => {
    expect(pricesOf('1.250', '4,50').items[0].price).toBe(1250);
    expect(pricesOf('1.250', '4.50').items[0].price).toBe(1.25);
    expect(pricesOf('1.250').errors[0].message).toContain('could mean 1.25 or 1250');
  });

  it('gives the same stock from a European spreadsheet', () => {
    const saved = iconv.encode('NAME;Set;Qty;Price (EUR)\r\nPokémon Breeder;Base Set;2;1.204,50 €\r\n', 'win1252');
    expect(read(saved).items).toEqual(read('name,set,qty,price\nPokémon Breeder,Base Set,2,1204.50').items);
  });
});

describe('grades', () => {
  it.each([
    ['', 'PSA 10.0 GEM - MT', 'PSA 10'],
    ['', 'BGS 9.5 Gem Mint', 'BGS 9.5'],
    ['', 'BGS 10.0 Black Label', 'BGS 10'],
    ['', 'CGC Pristine 10', 'CGC 10'],
    ['', 'PSA NM-MT 8', 'PSA 8'],
    ['', 'psa10', 'PSA 10'],
    ['PSA', '９', 'PSA 9'],
    ['', 'ACE 10.0 GEM MINT', 'ACE 10'],
    ['', '9 SGC', 'SGC 9'],
    ['Beckett', '"9,5"', 'BGS 9.5'],
    ['Professional Sports Authenticator (PSA)', 'GEM MT 10', 'PSA 10'],
    ['CGC', 'VF+ 8.5', 'CGC 8.5'],
    ['CGC', 'Graded 8', 'CGC 8'],
    ['PSA 9', '', 'PSA 9'],
    ['', 'Ungraded', undefined],
    ['Raw', 'NM', undefined],
  ])('%s %s is %s', (company, grade, expected) => {
    const found = first(template(`Mew,Promo,8,,${company},${grade},1,`)).grade;
    expect(found && `${found.company} ${found.value}`).toBe(expected);
  });

  it.each(['PSA 10 candidate', 'Tag Team 9 pocket fresh', 'Mint 1st edition'])('"%s" is a raw card', (title) => {
    expect(first(tcgplayer(`Pokemon|Jungle|Eevee|51||Near Mint|${title}`)).grade).toBeUndefined();
  });

  it.each([
    [template('Mew,Promo,8,,PSA,9 (OC),1,'), 'OC (off-center)'],
    [template('Mew,Promo,8,,,PSA 8 MK,1,'), 'MK (marked)'],
    [template('Mew PSA 7 (ST),Promo,8,,,,1,'), 'ST (stained)'],
    ['name,grade_company,grade,condition\nMew,PSA,9,OF (out of focus)', 'OF (out of focus)'],
    ['name,notes\nMew,PSA 9 of my own', undefined],
  ])('keeps the qualifier of %j', (file, condition) =>
    expect(first(file)).toMatchObject({ name: 'Mew', grade: { company: 'PSA' }, condition }),
  );

  it('does not take a slab of unknown grade for a raw card', () => {
    expect(errorOf(tcgplayer('Pokemon|Jungle|Eevee|51||Near Mint|PSA slab, see photos'))).toContain('graded card');
  });
});

it.each([
  ['Mew,Promo,27-Aug,,,,1,', 'turned into a date'],
  ['Mew,Promo,Apr-02,,,,1,', 'turned into a date'],
  ['Mew,Promo,4/1/2002,,,,1,', 'turned into a date'],
  ['Mew,Promo,1.00E+06,,,,1,', 'scientific notation'],
  ['Jinx, Loose Cannon,Origins,251,,,,1,', 'contains a comma'],
  ['Mew,Promo,8,,,,-1,', 'Quantity "-1"'],
  ['Mew,Promo,8,,,,1.5,', 'Quantity "1.5"'],
  ['Mew,Promo,8,,,,1,-3', 'Price "-3"'],
  ['Mew,Promo,8,,,,1,cheap', 'Price "cheap"'],
  ['Mew,Promo,8,,,9,1,', 'no grading company'],
  ['Mew,Promo,8,,PSA,,1,', 'no grade number'],
  ['Mew,Promo,8,,PSA,11,1,', 'from 0.5 to 10'],
  ['Mew,Promo,8,,PSA,BGS 9,1,', 'does not agree'],
  ['Total,,,,,,12,', 'a total'],
  ['Total,,202,,,,12,', 'a total'],
  [`${'M'.repeat(301)},Promo,8,,,,1,`, 'longer than 300'],
])('lists %s as an error', (row, cause) => expect(errorOf(template(row))).toContain(cause));

it('gives rows or a clear error for any input', () => {
  const pieces = [
    ',',
    ',',
    ';',
    '"',
    '\n',
    '\r',
    '\t',
    '1',
    '0',
    '-',
    '/',
    '(',
    ')',
    '#',
    ' ',
    'PSA 9',
    'Mew',
    '4,5',
    'é',
    'ピ',
    '\0',
    '\ud800',
    'constructor',
    '__proto__',
  ];
  const noise = fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: 'max' }).map((parts) => parts.join(''));
  const cell = fc
    .array(fc.constantFrom(...pieces.slice(7, -4), ...pieces.slice(-2)), { maxLength: 3 })
    .map((parts) => `"${parts.join('')}"`);
  const wellShaped = (width: number) => fc.array(cell, { minLength: width, maxLength: width }).map(String);
  const text = fc.oneof(
    noise,
    noise.map(template),
    noise.map(collectr),
    wellShaped(8).map(template),
    wellShaped(16).map(tcgplayerFile),
  );

  fc.assert(
    fc.property(fc.oneof({ arbitrary: text.map((file) => Buffer.from(file)), weight: 5 }, fc.uint8Array()), (bytes) => {
      const file = problemAsValue(() => readStockFile(openStockTable(bytes)));
      if ('problem' in file) return void expect(file.problem).toMatch(/^(This|Line) .{20,}/);
      importPreviewSchema.shape.errors.parse(file.errors);
      for (const { qty, price = null, ...listing } of file.items) {
        importPreviewSchema.shape.sample.parse([
          { id: '', qty, price, ...copyWordsOf({ listing, cardId: null, cert: null }) },
        ]);
        expect([listing.name.length > 0, qty > 0, JSON.stringify(listing).includes('\\u0000')]).toEqual([
          true,
          true,
          false,
        ]);
      }
    }),
    { seed: 20270106, numRuns: 2_000 },
  );
});

import { describe, expect, it } from 'vitest';

import { readStockFile } from '../reading/readStockFile';
import { openStockTable } from '../reading/stockTable';
import { readSportsTitle } from '../rules/sports/titles';

const read = (...lines: string[]) => readStockFile(openStockTable(Buffer.from(lines.join('\n'))));

it("reads PSA's collection: one slab a row, priced only where it is listed", () => {
  expect(
    read(
      'Item,Cert Number,Grade Issuer,Grade,Autograph Grade,Year,Set,Card Number,Subject,Category,My Cost,PSA Estimate,Listing Price,Sold Status',
      'LABEL,111,PSA,9,-,1989,UPPER DECK,1,KEN GRIFFEY JR.,BASEBALL CARDS,20,180,-,-',
      'LABEL,222,PSA,Authentic,10,1993,SP,279,DEREK JETER,BASEBALL CARDS,20,180,950,-',
      'LABEL,333,PSA,8,-,1986,FLEER,57,MICHAEL JORDAN,BASKETBALL CARDS,20,180,-,Sold',
    ),
  ).toMatchObject({
    format: 'PSA collection',
    outOfStock: 1,
    items: [
      {
        name: 'KEN GRIFFEY JR.',
        cert: '111',
        grade: { company: 'PSA', value: 9 },
        qty: 1,
        price: undefined,
        worth: 180,
      },
      { grade: undefined, gradeUnknown: true, variant: 'Auto', price: 950 },
    ],
  });
  expect(
    read('Cert #,Type,Description,Grade,After Service', '1,Card,1993 SP 279 DEREK JETER,GEM MT 10,').items,
  ).toMatchObject([{ grade: { company: 'PSA', value: 10 } }]);
});

it("reads CollX's asking price, flags and sold rows", () => {
  expect(
    read(
      'collx_id,number,name,year,brand,set,flags,market_value,asking_price,sold_for_price',
      '1,7,Al Kaline,2020,Panini,2020 Donruss - Red,"AU, SN25",9,,',
      '2,8,Ty Cobb,2020,Topps,2020 Topps,RC,9,4,',
      '3,9,Mel Ott,2020,Topps,2020 Topps,,9,4,3',
    ),
  ).toMatchObject({
    format: 'CollX',
    outOfStock: 1,
    items: [
      { set: '2020 Donruss - Red', variant: 'Auto', price: undefined },
      { variant: undefined, price: 4 },
    ],
  });
});

it("reads Card Ladder's grade from either cell, and no price", () => {
  const { format, items } = read(
    'Quantity,Card,Player,Year,Set,Number,Condition,Investment,Current Value',
    ...['PSA 9,,', 'Raw,,', ',,BGS 8.5'].map(
      (ends) => `1,1993 SP Derek Jeter #279 ${ends.replace(',,', ',Derek Jeter,1993,SP,279,')},5,90`,
    ),
  );
  expect(format).toBe('Card Ladder');
  expect(items.map(({ name, grade, price }) => [name, grade?.value, price])).toEqual(
    [9, undefined, 8.5].map((value) => ['Derek Jeter', value, undefined]),
  );
});

describe('eBay', () => {
  const report = (...rows: string[]) =>
    read(
      'Item number,Title,Variation details,Available quantity,Format,Auction Buy It Now price,Current price,Sold quantity,Condition,CD:Professional Grader - (ID: 27501),CD:Grade - (ID: 27502)',
      ...rows,
    ).items;

  it('takes no bid for a price, and no slab for a raw card', () => {
    expect(
      report(
        '1,1993 SP Derek Jeter #279,,1,AUCTION,,0.99,0,Graded,Beckett Grading Services (BGS),9.5',
        '2,1993 SP Derek Jeter #279 PSA 8,,1,AUCTION,300,0.99,0,Ungraded,,',
        '3,1993 SP Derek Jeter #279,,2,FIXED_PRICE,,250,5,Graded,,',
      ),
    ).toMatchObject([
      { price: undefined, grade: { company: 'BGS', value: 9.5 } },
      { price: 300, grade: { company: 'PSA', value: 8 } },
      { price: 250, qty: 2, gradeUnknown: true },
    ]);
  });

  it("counts a listing's variations once", () => {
    expect(
      report(
        '1,You Pick,Card=Ott;Cobb,5,FIXED_PRICE,,1',
        '1,You Pick,Card=Ott,2,,,1',
        '1,,Card=Cobb,3,,,4',
        '2,Mew,,1,,,9',
      ),
    ).toMatchObject([{ name: 'You Pick Ott', qty: 2 }, { name: 'You Pick Cobb', qty: 3, price: 4 }, { name: 'Mew' }]);
  });

  it("reads an upload file's specifics, and what only the title admits", () => {
    const titles = ['', 'Refractor', 'REPRINT', 'Lot of 5'].map((words) => `1993 Finest Nolan Ryan #107 ${words}`);
    const { format, items } = read(
      'Info,Version=1.0.0,Template=fx_category_template_EBAY_US',
      '*Action(SiteID=US|Country=US),*Category,*Title,*ConditionID,*C:Player/Athlete,*C:Set,*C:Card Number,CD:Card Condition - (ID: 40001),*Description,*StartPrice,*Quantity,*Location',
      ...titles.map(
        (title) =>
          `Add,261328,${title},4000,Nolan Ryan,1993 Finest,107,Excellent - (ID: 400011),${'Long. '.repeat(99)},1.5,2,Ohio`,
      ),
    );
    expect(format).toBe('eBay upload file');
    expect(items).toMatchObject([
      {
        name: 'Nolan Ryan',
        set: '1993 Finest',
        number: '107',
        variant: undefined,
        condition: 'Excellent',
        price: 1.5,
        qty: 2,
        location: undefined,
      },
      { variant: 'Refractor' },
      { variant: 'reprint' },
      { name: titles[3], set: undefined, number: undefined },
    ]);
  });
});

it('reads a year and a cert that were saved as amounts', () => {
  expect(read('name,year,cert', 'Mew,1999.0,"12,345,678"', 'Mew,2023-24,0012-345').items).toMatchObject([
    { year: '1999', cert: '12345678' },
    { year: '2023-24', cert: '0012-345' },
  ]);
});

it("joins a dealer's brand and product", () => {
  const rows = ['Bowman,Chrome', 'Topps,Paper', 'Fleer,SkyBox Impact', 'Press Pass,'].map(
    (cells) => `Al Kaline,2020,${cells}`,
  );
  expect(read('player_name,year,brand,base_type', ...rows).items.map(({ set }) => set)).toEqual([
    'Bowman Chrome',
    'Topps',
    'SkyBox Impact',
    'Press Pass',
  ]);
});

it.each([
  ['2031 Panini Select - Club Level Tom Newman #132 Zebra Prizm', 'Tom Newman', '132'],
  ['Tom Newman Jr. 2030-31 Panini Prizm Fast Break 02/25', 'Tom Newman Jr.', undefined],
  ['1986/87 Fleer No. 57 Tom Newman', 'Tom Newman', '57'],
  ['2011 Topps Update US175 Tom Newman', 'Tom Newman', 'US175'],
  ['2031 Topps Future Stars #FS-1 Tom Newman', undefined, undefined],
  ['2031 Topps Tom Newman #1 #2', undefined, undefined],
])('finds a player whom no catalogue has only where the title is plain: %s', (title, name, number) => {
  const [reading] = readSportsTitle(title);
  expect([reading?.name, reading?.number]).toEqual([name, number]);
});

describe('a flood of empty lines', () => {
  const flood = '\n'.repeat(10_000_000);

  it('is refused, after a stray quote too', () => {
    expect(() => read('name,qty', `"${flood}`)).toThrow('empty below its header');
    expect(() => read('name,qty', `"${flood}Mew,1`)).toThrow('more than 500,000 lines');
  });

  it("is no fault at the end, where a spreadsheet's empty rows are", () => {
    expect(read('name,qty', 'Mew,1', ',\r\n'.repeat(1_048_574)).items).toHaveLength(1);
  });
});

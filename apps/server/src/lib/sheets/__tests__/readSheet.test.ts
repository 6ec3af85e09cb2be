import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { decodeSheet } from '../decode';
import { readSheet } from '../readSheet';

const layout = {
  columns: { name: ['Name', 'Vendor'], town: ['Town'], table: ['Table #'] },
  required: ['name' as const],
  maxRows: 5,
};
const read = (file: string | Buffer) => readSheet(decodeSheet(Buffer.from(file)), layout);
const cellsOf = (file: string | Buffer) => read(file).rows.map(({ cells }) => cells);

const CLEAN = 'Name,Town,Table #\n"Café Cards, Inc",Leeds,004\nZoë’s,York,B2\n';
const EXPECTED = [
  { name: 'Café Cards, Inc', town: 'Leeds', table: '004' },
  { name: 'Zoë’s', town: 'York', table: 'B2' },
];

describe('a file as people save it', () => {
  it.each<[string, string | Buffer]>([
    ['clean', CLEAN],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['a BOM', `\uFEFF${CLEAN}`],
    ['UTF-16', iconv.encode(CLEAN, 'utf16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(CLEAN, 'win1252')],
    ['semicolons', 'Name;Town;Table #\nCafé Cards, Inc;Leeds;004\nZoë’s;York;B2'],
    ['tabs', 'Name\tTown\tTable #\nCafé Cards, Inc\tLeeds\t004\nZoë’s\tYork\tB2'],
    ['a sep= line', `"sep=,"\n${CLEAN}`],
    ['a title and blank rows', `Vendor\n,,\n\n${CLEAN}\n,,\n`],
    ['other headings, in another order', 'TABLE NUMBER , vendor,town\n004,"Café Cards, Inc",Leeds\nB2, Zoë’s ,York'],
    ['values guarded as text', CLEAN.replace('004', '="004"')],
    ['a separator ending each row', 'Name,Town,Table #\n"Café Cards, Inc",Leeds,004,\nZoë’s,York,B2,'],
    ['a repeated header', `${CLEAN}Name,Town,Table #\n`],
  ])('%s', (_, file) => expect(cellsOf(file)).toEqual(EXPECTED));

  it('numbers rows by the line on which they start', () => {
    const { rows } = read('Title\n\nName,Notes\nAda,"two\nlines"\n\nBo,\n');
    expect(rows.map(({ line }) => line)).toEqual([4, 7]);
  });
});

describe('a faulty row', () => {
  it.each(['Cards, Inc,Leeds,A1', 'Cards, Inc,Leeds,'])('with shifted cells is an error: %s', (row) => {
    expect(read(`Name,Town,Table #\n${row}`)).toEqual({
      rows: [],
      errors: [{ line: 2, message: expect.stringContaining('contains a comma') }],
    });
  });

  it('with a stray quote does not take later rows with it', () => {
    const { rows, errors } = read('Name,Town\n"Ada,Leeds\nBo,York\n"Cy",Hull\nDi,Bath');
    expect(errors).toEqual([{ line: 2, message: expect.stringContaining('quote') }]);
    expect(rows.map(({ line, cells }) => `${line} ${cells.name}`)).toEqual(['3 Bo', '4 Cy', '5 Di']);
  });
});

it.each<[RegExp, string | Buffer]>([
  [/empty/, ''],
  [/empty/, '\uFEFF\r\n,,\r\n'],
  [/not a CSV/, '%PDF-1.7'],
  [/no "Name" column/, 'Town\nLeeds'],
  [/two "Name" columns/, 'Name,name\nAda,Bo'],
  [/more than 5 rows/, `Name${'\nAda'.repeat(6)}`],
])('refuses a file: %s', (cause, file) => expect(() => read(file)).toThrow(cause));

import { foldText } from '@card-show/core';

import { SheetProblem } from './problem';
import { eachRecord, type SheetRecord } from './records';

/** For each field, the headings that people give its column, most telling first. Case and punctuation are ignored. */
export type Columns<F extends string> = Record<F, readonly string[]>;

export interface Header {
  line: number;
  separator: string;
  /** Each column's heading, through `headingKey`. */
  keys: string[];
  /** The same, as the file has them. */
  headings: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SEARCHED = { lines: 50, characters: 50_000 };

/** "Card #" is "card number", and "Price (USD)" is "price". */
export function headingKey(heading: string): string {
  const words = heading
    .slice(0, 100)
    .replace(/\((?:optional|required)\)|\b(?:usd|eur|gbp|cad|aud)\b/gi, '')
    .replace(/[#№]/g, ' number ');
  return foldText(words).replaceAll(' ', '');
}

const NO_HEADER: Header = { line: 0, separator: ',', keys: [], headings: [] };

/** A file's first records, among which its header is. */
export function topRecords(text: string, separator: string): SheetRecord[] {
  const top = text.slice(0, SEARCHED.characters).split('\n', SEARCHED.lines).join('\n');
  const records: SheetRecord[] = [];
  eachRecord(top, separator, (record) => records.push(record));
  return records;
}

function bestHeader(text: string, score: (header: Header, top: SheetRecord[]) => number): Header {
  let [best, most] = [NO_HEADER, 0];
  for (const separator of SEPARATORS) {
    const top = topRecords(text, separator);
    for (const { line, cells } of top) {
      const header = { line, separator, keys: cells.map(headingKey), headings: cells };
      const points = score(header, top);
      if (points > most) [best, most] = [header, points];
    }
  }
  return best;
}

/**
 * The line near the top that names the most of these headings, under whichever separator splits it best.
 * Where no line names any, the header has no keys.
 */
export function findHeader(text: string, headings: Iterable<string>): Header {
  const known = new Set(Array.from(headings, headingKey));
  return bestHeader(text, ({ keys }) => new Set(keys.filter((key) => known.has(key))).size);
}

const countFilled = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

/** For headings that mean nothing to us: the first well-filled line, under the separator that splits rows evenly. */
export function guessHeader(text: string): Header {
  return bestHeader(text, ({ headings }, top) => {
    const fullest = Math.max(...top.map(({ cells }) => countFilled(cells)));
    if (countFilled(headings) <= fullest / 2) return 0;
    return (
      1 + (headings.length - 1) * top.filter(({ cells }) => cells.length > 1 && cells.length <= headings.length).length
    );
  });
}

/** Where each field's column is. A field that the file lacks is left out. */
export function locateColumns<F extends string>({ keys, line }: Header, columns: Partial<Columns<F>>): Map<F, number> {
  const found = new Map<F, number>();
  for (const [field, headings] of Object.entries(columns) as [F, readonly string[]][]) {
    const heading = headings.find((candidate) => keys.includes(headingKey(candidate)));
    if (heading === undefined) continue;
    const key = headingKey(heading);
    if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
      throw new SheetProblem(`Line ${line} has two "${heading}" columns. Rename or remove one of them`);
    }
    found.set(field, keys.indexOf(key));
  }
  return found;
}

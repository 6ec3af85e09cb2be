import { foldText } from '@card-show/core';

import { SheetProblem } from './problem';
import { eachRecord } from './records';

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

/**
 * The line near the top that names the most of these headings, under whichever separator splits it best.
 * Where no line names any, the header has no keys.
 */
export function findHeader(text: string, headings: Iterable<string>): Header {
  const known = new Set(Array.from(headings, headingKey));
  const top = text.slice(0, SEARCHED.characters).split('\n', SEARCHED.lines).join('\n');
  let best: Header = { line: 0, separator: ',', keys: [], headings: [] };
  let most = 0;
  for (const separator of SEPARATORS) {
    eachRecord(top, separator, ({ line, cells }) => {
      const keys = cells.map(headingKey);
      const count = new Set(keys.filter((key) => known.has(key))).size;
      if (count > most) [best, most] = [{ line, separator, keys, headings: cells }, count];
    });
  }
  return best;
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

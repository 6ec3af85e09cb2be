import { numberKey, type Category, type FoundCard } from '@card-show/core';

import {
  cell,
  columnValues,
  hashRows,
  idAt,
  rowsHashed,
  type CardTable,
  type CatalogSet,
  type ColumnName,
} from '../../catalog';
import { memo } from '../rules/memo';
import { parseName } from '../rules/names';
import { parsePlayer } from '../rules/sports/players';
import { readProduct } from '../rules/sports/products';

/** A catalogue printing. Few of those that are looked at need their id, which is slow to spell out. */
export interface Printing extends Omit<FoundCard, 'id'> {
  numberKey: string;
  id(): string;
}

/** One category's printings, by the two things that a row can find them by. */
export interface ShelfIndex {
  category: Category;
  sets(): readonly CatalogSet[];
  hasName(stem: string): boolean;
  /** `stem` is a name's, or in sports a player's. */
  named(stem: string): Printing[];
  /** A star has thousands of cards, so a player's are looked up a year at a time. */
  namedInYear(stem: string, year: number, inSet: (set: string) => boolean): Printing[];
  numbered(set: string, number: string): Printing[];
}

type Finder = (text: string) => readonly number[];

const NO_ROWS: readonly number[] = [];
const last = { text: '', hash: 0 };

/** FNV-1a. A title asks every shelf in turn for the same words, so the last result is kept. */
function hashText(text: string): number {
  if (text === last.text) return last.hash;
  let hash = text ? 0x811c9dc5 : 0;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  last.text = text;
  return (last.hash = hash >>> 0);
}

/** Finds entries by a text that each has, keeping only the texts' hashes. */
function finder(hashes: number[], rows: number[]): Finder {
  const [hashOf, rowOf] = [Uint32Array.from(hashes), Uint32Array.from(rows)];
  const buckets = hashRows(
    hashOf,
    hashOf.map((_, entry) => entry),
  );
  // Most runs of a title's words name nothing, which one bit for each hash's top 20 says at once.
  const bits = new Uint8Array(2 ** 17);
  const bitOf = (hash: number): number => 1 << ((hash >>> 12) & 7);
  for (const hash of hashOf) bits[hash >>> 15] = (bits[hash >>> 15] as number) | bitOf(hash);
  return (text) => {
    const hash = hashText(text);
    if (!((bits[hash >>> 15] as number) & bitOf(hash))) return NO_ROWS;
    const found: number[] = [];
    for (const entry of rowsHashed(buckets, hash)) if (hashOf[entry] === hash) found.push(rowOf[entry] as number);
    return found;
  };
}

function highest(codes: Iterable<number>): number {
  let most = 0;
  for (const code of codes) most = Math.max(most, code);
  return most;
}

export function indexShelf(table: CardTable, sets: ShelfIndex['sets']): ShelfIndex {
  const { category, columns } = table;
  const stemOf = (name: string | null): string =>
    name ? (category === 'sports' ? parsePlayer : parseName)(name).stem : '';

  /** Reads a column, decoding each distinct value once. */
  function reader<N extends ColumnName, T>(column: N, read: (value: FoundCard[N]) => T): (row: number) => T {
    const { codes } = columns[column];
    const values = new Array<T | undefined>(highest(codes) + 1);
    return (row) => {
      const code = codes[row] as number;
      let value = values[code];
      if (value === undefined) values[code] = value = read(cell(table, column, row));
      return value;
    };
  }
  const plain = <N extends ColumnName>(column: N): ((row: number) => FoundCard[N]) => reader(column, (value) => value);
  const [name, nameEn, set, setCode] = [plain('name'), plain('nameEn'), plain('set'), plain('setCode')];
  const [number, setSize, rarity, year] = [plain('number'), plain('setSize'), plain('rarity'), plain('year')];
  const [language, variants, keyAt] = [plain('language'), plain('variants'), reader('number', numberKey)];
  const stems = [reader('name', stemOf), reader('nameEn', stemOf)];
  const printingAt = (row: number): Printing => ({
    category,
    name: name(row),
    nameEn: nameEn(row),
    set: set(row),
    setCode: setCode(row),
    number: number(row),
    setSize: setSize(row),
    rarity: rarity(row),
    language: language(row),
    year: year(row),
    variants: variants(row),
    numberKey: keyAt(row),
    id: () => idAt(table, row),
  });

  const byName = nameFinder(table, stemOf);
  const everyRow = Array.from({ length: table.size }, (_, row) => row);
  const setHashes = columnValues(table, 'set').map((text) => hashText(text ?? ''));
  const bySet = finder(
    Array.from(columns.set.codes, (code) => setHashes[code] as number),
    everyRow,
  );
  const numbersIn = memo((text) => {
    const rows = new Map<string, number[]>();
    for (const row of bySet(text)) if (set(row) === text) rows.set(keyAt(row), [...(rows.get(keyAt(row)) ?? []), row]);
    return rows;
  }, 2_000);
  const printingsNamed = (stem: string, rows: readonly number[]): Printing[] =>
    [...new Set(rows)].filter((row) => stems.some((stemAt) => stemAt(row) === stem)).map(printingAt);
  const allNamed = memo((stem) => printingsNamed(stem, byName(stem)), 5_000);
  const yearOf = reader('set', (text) => readProduct(text ?? '').year ?? 0);

  return {
    category,
    sets,
    hasName: (stem) => byName(stem).length > 0,
    named: allNamed,
    namedInYear: (stem, wanted, inSet) =>
      printingsNamed(
        stem,
        byName(stem).filter((row) => yearOf(row) === wanted && inSet(set(row) ?? '')),
      ),
    numbered: (text, key) => numbersIn(text).get(key)?.map(printingAt) ?? [],
  };
}

function nameFinder(table: CardTable, stemOf: (name: string) => string): Finder {
  const hashes: number[] = [];
  const rows: number[] = [];
  for (const column of ['name', 'nameEn'] as const) {
    const hashByCode = columnValues(table, column).map((name) => (name === null ? null : hashText(stemOf(name))));
    table.columns[column].codes.forEach((code, row) => {
      const hash = hashByCode[code];
      if (hash == null) return;
      hashes.push(hash);
      rows.push(row);
    });
  }
  return finder(hashes, rows);
}

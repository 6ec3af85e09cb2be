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
import { hashName, parseName } from '../rules/names';
import { parsePlayer } from '../rules/sports/players';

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
  named(stem: string, inSet?: (set: string) => boolean): Printing[];
  numbered(set: string, number: string): Printing[];
}

/** Finds entries by a text that each has, keeping only the texts' hashes. */
function finder(hashes: number[], rows: number[]): (text: string) => number[] {
  const [hashOf, rowOf] = [Uint32Array.from(hashes), Uint32Array.from(rows)];
  const buckets = hashRows(
    hashOf,
    hashOf.map((_, entry) => entry),
  );
  return (text) => {
    const hash = hashText(text);
    const found: number[] = [];
    for (const entry of rowsHashed(buckets, hash)) if (hashOf[entry] === hash) found.push(rowOf[entry] as number);
    return found;
  };
}

const hashText = (stem: string): number => hashName({ stem }) >>> 0;

export function indexShelf(table: CardTable, sets: ShelfIndex['sets']): ShelfIndex {
  const { category, columns } = table;
  const stemOf = (name: string | null): string =>
    name ? (category === 'sports' ? parsePlayer : parseName)(name).stem : '';

  /** Reads a column, decoding each distinct value once. */
  function reader<N extends ColumnName, T>(column: N, read: (value: FoundCard[N]) => T): (row: number) => T {
    const values = new Map<number, T>();
    return (row) => {
      const code = columns[column].codes[row] as number;
      let value = values.get(code);
      if (value === undefined) values.set(code, (value = read(cell(table, column, row))));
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
  const printingsNamed = (stem: string, rows: number[]): Printing[] =>
    [...new Set(rows)].filter((row) => stems.some((stemAt) => stemAt(row) === stem)).map(printingAt);
  const allNamed = memo((stem) => printingsNamed(stem, byName(stem)), 5_000);

  return {
    category,
    sets,
    hasName: (stem) => byName(stem).length > 0,
    named: (stem, inSet) =>
      inSet
        ? printingsNamed(
            stem,
            byName(stem).filter((row) => inSet(set(row) ?? '')),
          )
        : allNamed(stem),
    numbered: (text, key) => numbersIn(text).get(key)?.map(printingAt) ?? [],
  };
}

function nameFinder(table: CardTable, stemOf: (name: string) => string): (stem: string) => number[] {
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

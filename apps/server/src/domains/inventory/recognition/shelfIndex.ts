import { categories, numberKey, type Category, type FoundCard } from '@card-show/core';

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
import { seasonYearOf } from '../rules/sports/products';

/** The rarity of an entry that is a sealed product. */
export const SEALED = 'Sealed';

/** A catalogue printing. Few of those that are looked at need their id, which is slow to spell out. */
export interface Printing extends Omit<FoundCard, 'id'> {
  numberKey: string;
  id(): string;
}

export type SetOfCard = Pick<Printing, 'category' | 'set' | 'setCode' | 'language'>;

/** One category's printings, by the two things that a row can find them by. */
export interface ShelfIndex {
  category: Category;
  sets(): readonly CatalogSet[];
  sealed: Printing[];
  /** False only if no shelf has the name, this one or another. */
  mayBeName(stem: string): boolean;
  hasName(stem: string): boolean;
  /** `stem` is a name's, or in sports a player's. */
  named(stem: string): Printing[];
  /** A name may have hundreds of printings, so only those in a row's set are read. */
  namedInSet(stem: string, inSet: (card: SetOfCard) => boolean): Printing[];
  /** A star has thousands of cards, so a player's are looked up a year at a time. */
  namedInYear(stem: string, year: number, inSet: (set: string) => boolean): Printing[];
  numbered(set: string, number: string): Printing[];
}

type Finder = (hash: number) => readonly number[];

const last = { text: '', hash: 0 };

/** FNV-1a. A title asks every shelf in turn for the same words, so the last result is kept. */
function hashText(text: string): number {
  if (text === last.text) return last.hash;
  let hash = text ? 0x811c9dc5 : 0;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  last.text = text;
  return (last.hash = hash >>> 0);
}

/** Finds entries by the hash of a text that each has. */
function finder(hashes: number[], rows: number[]): Finder {
  const [hashOf, rowOf] = [Uint32Array.from(hashes), Uint32Array.from(rows)];
  const buckets = hashRows(
    hashOf,
    hashOf.map((_, entry) => entry),
  );
  return (hash) => {
    const found: number[] = [];
    for (const entry of rowsHashed(buckets, hash)) if (hashOf[entry] === hash) found.push(rowOf[entry] as number);
    return found;
  };
}

/** Which categories may have a name, a bit for each. A title asks that of every run of its words, and one read answers. */
export class NameFilter {
  private readonly slots = new Uint16Array(2 ** 20);

  add(hash: number, categoryBit: number): void {
    this.slots[hash >>> 12] = this.holders(hash) | categoryBit;
  }

  holders(hash: number): number {
    return this.slots[hash >>> 12] as number;
  }
}

const withYear = (hash: number, year: number): number => (hash ^ Math.imul(year, 0x9e3779b1)) >>> 0;

export function indexShelf(table: CardTable, sets: ShelfIndex['sets'], filter: NameFilter): ShelfIndex {
  const { category, columns } = table;
  const stemOf = (name: string | null): string =>
    name ? (category === 'sports' ? parsePlayer : parseName)(name).stem : '';

  /** Reads a column, decoding each distinct value once. */
  function reader<N extends ColumnName, T>(column: N, read: (value: FoundCard[N]) => T): (row: number) => T {
    const { codes, offsets } = columns[column];
    const values = new Array<T | undefined>(offsets.length);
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

  const names = hashNames(table, stemOf);
  const ownBit = 1 << categories.indexOf(category);
  for (const hash of names.hashes) filter.add(hash, ownBit);
  const byName = finder(names.hashes, names.rows);
  const yearOf = reader('set', (text) => seasonYearOf(text ?? '') ?? 0);
  const players = category === 'sports' ? names.rows : [];
  const byNameAndYear = finder(
    players.map((row, at) => withYear(names.hashes[at] as number, yearOf(row))),
    players,
  );
  const distinctNames = new Set(names.hashes.map((hash) => hash | 0));
  const everyRow = Array.from({ length: table.size }, (_, row) => row);
  const setHashes = columnValues(table, 'set').map((text) => hashText(text ?? ''));
  const bySet = finder(
    Array.from(columns.set.codes, (code) => setHashes[code] as number),
    everyRow,
  );
  const numbersIn = memo((text) => {
    const rows = new Map<string, number[]>();
    for (const row of bySet(hashText(text)))
      if (set(row) === text) rows.set(keyAt(row), [...(rows.get(keyAt(row)) ?? []), row]);
    return rows;
  }, 2_000);
  const printingsNamed = (stem: string, rows: readonly number[]): Printing[] =>
    [...new Set(rows)].filter((row) => stems.some((stemAt) => stemAt(row) === stem)).map(printingAt);
  const allNamed = memo((stem) => printingsNamed(stem, byName(hashText(stem))), 5_000);

  return {
    category,
    sets,
    sealed: everyRow.filter((row) => rarity(row) === SEALED).map(printingAt),
    mayBeName: (stem) => filter.holders(hashText(stem)) !== 0,
    hasName: (stem) => (filter.holders(hashText(stem)) & ownBit) !== 0 && distinctNames.has(hashText(stem) | 0),
    named: allNamed,
    namedInSet: (stem, inSet) =>
      printingsNamed(
        stem,
        byName(hashText(stem)).filter((row) =>
          inSet({ category, set: set(row), setCode: setCode(row), language: language(row) }),
        ),
      ),
    namedInYear: (stem, wanted, inSet) =>
      printingsNamed(
        stem,
        byNameAndYear(withYear(hashText(stem), wanted)).filter((row) => inSet(set(row) ?? '')),
      ),
    numbered: (text, key) => numbersIn(text).get(key)?.map(printingAt) ?? [],
  };
}

function hashNames(table: CardTable, stemOf: (name: string) => string): { hashes: number[]; rows: number[] } {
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
  return { hashes, rows };
}

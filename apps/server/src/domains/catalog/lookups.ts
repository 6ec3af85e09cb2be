import { crc32 } from 'node:zlib';

import { nameKey, type Category, type FoundCard } from '@card-show/core';

import { hashRows, rowsHashed, type Buckets } from './buckets';
import { cardAt, cell, columnValues, idAt, type CardTable } from './cardTable';

export interface CatalogSet {
  name: string;
  code: string | null;
  language: string | null;
}

interface Shelf {
  table: CardTable;
  byId: Buckets;
  byName: Buckets;
}

/** The whole catalogue as plain data in shared memory: posting it to a worker thread copies nothing. */
export interface CatalogData {
  version: string;
  shelves: Shelf[];
}

export interface CatalogLookups {
  /** Changes whenever the packs do. */
  version: string;
  card(id: string): FoundCard | undefined;
  /** The printings whose name, or English name, has this `nameKey`, in one category or in all. */
  printings(key: string, category?: Category | null): FoundCard[];
  /** A category's distinct card names. */
  names(category: Category): string[];
  /** A category's distinct sets. The same array every time, so that callers can remember what they derive from it. */
  sets(category: Category): readonly CatalogSet[];
}

/** Indexes a table. The name index is not cached on disk, so that it always agrees with the normalizer. */
export function shelve(table: CardTable): Shelf {
  const hashes: number[] = [];
  const rows: number[] = [];
  for (const column of ['name', 'nameEn'] as const) {
    const valueHashes = columnValues(table, column).map((name) => (name === null ? -1 : crc32(nameKey(name))));
    table.columns[column].codes.forEach((code, row) => {
      const hash = valueHashes[code] as number;
      if (hash < 0) return;
      hashes.push(hash);
      rows.push(row);
    });
  }
  const ids = new DataView(table.ids.buffer, table.ids.byteOffset);
  const everyRow = new Uint32Array(table.size).map((_, row) => row);
  const idHashes = everyRow.map((row) => ids.getUint32(row * 16));
  return { table, byId: hashRows(idHashes, everyRow), byName: hashRows(hashes, rows) };
}

function printingsOn({ table, byName }: Shelf, key: string): FoundCard[] {
  const verdicts = { name: new Map<number, boolean>(), nameEn: new Map<number, boolean>() };
  const hasKey = (column: 'name' | 'nameEn', row: number): boolean => {
    const code = table.columns[column].codes[row] as number;
    let verdict = verdicts[column].get(code);
    if (verdict === undefined) {
      const name = cell(table, column, row);
      verdicts[column].set(code, (verdict = name !== null && nameKey(name) === key));
    }
    return verdict;
  };
  return [...new Set(rowsHashed(byName, crc32(key)))]
    .filter((row) => hasKey('name', row) || hasKey('nameEn', row))
    .map((row) => cardAt(table, row));
}

function setsOf(table: CardTable): CatalogSet[] {
  const { set, setCode, language } = table.columns;
  const sets = new Map<string, CatalogSet>();
  for (let row = 0; row < table.size; row++) {
    const key = `${set.codes[row]} ${setCode.codes[row]} ${language.codes[row]}`;
    if (sets.has(key)) continue;
    sets.set(key, {
      name: cell(table, 'set', row) ?? '',
      code: cell(table, 'setCode', row),
      language: cell(table, 'language', row),
    });
  }
  return [...sets.values()];
}

/** Synchronous look-ups, on any thread that was handed `catalog.data`. */
export function catalogLookups({ version, shelves }: CatalogData): CatalogLookups {
  const knownSets = new Map<Category, CatalogSet[]>();
  const shelvesOf = (category?: Category | null): Shelf[] =>
    category ? shelves.filter(({ table }) => table.category === category) : shelves;

  return {
    version,
    card(id) {
      const hash = Number.parseInt(id.slice(0, 8), 16) >>> 0;
      for (const { table, byId } of shelves) {
        const row = rowsHashed(byId, hash).find((candidate) => idAt(table, candidate) === id);
        if (row !== undefined) return cardAt(table, row);
      }
      return undefined;
    },
    printings: (key, category) => shelvesOf(category).flatMap((shelf) => printingsOn(shelf, key)),
    names: (category) =>
      shelvesOf(category).flatMap(({ table }) => columnValues(table, 'name').flatMap((name) => name ?? [])),
    sets(category) {
      const sets = knownSets.get(category) ?? shelvesOf(category).flatMap(({ table }) => setsOf(table));
      knownSets.set(category, sets);
      return sets;
    },
  };
}

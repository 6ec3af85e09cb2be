import { crc32 } from 'node:zlib';

import type { MatchedRow } from '@card-show/core';

import type { Listing, StockItem } from './listing';
import { nameOf, numberOf } from './rules/identity';

/** Hashes only narrow a look-up. The rules judge every row that it finds, so a collision does no harm. */
export const hashOf = (key: string): number => crc32(key) | 0;

export interface StockRow {
  nameHash: number;
  position: number;
  numberHash: number;
  /** How many of the file's rows were merged into it. */
  lines: number;
  qty: number;
  listing: Listing;
}

export type RowKey = { importKey: number } & Pick<StockRow, 'nameHash' | 'position'>;

export const nameHashOf = (listing: Listing): number => hashOf(nameOf(listing).stem);

/** Items as they are stored: equal ones merged, and in index order, which makes inserting them cheaper. */
export function buildRows(items: readonly StockItem[]): StockRow[] {
  const rows = new Map<string, StockRow>();
  items.forEach(({ qty, ...listing }, position) => {
    const text = JSON.stringify(listing);
    const row = rows.get(text) ?? {
      nameHash: nameHashOf(listing),
      position,
      numberHash: hashOf(numberOf(listing)),
      lines: 0,
      qty: 0,
      listing,
    };
    row.lines += 1;
    row.qty += qty;
    rows.set(text, row);
  });
  return [...rows.values()].sort((a, b) => a.nameHash - b.nameHash);
}

export const rowId = ({ importKey, nameHash, position }: RowKey): string => `${importKey}:${nameHash}:${position}`;

export function parseRowId(id: string): RowKey | undefined {
  const [importKey, nameHash, position] = id.split(':').map((part) => Number(part) | 0);
  const key = { importKey: importKey ?? 0, nameHash: nameHash ?? 0, position: position ?? 0 };
  return rowId(key) === id ? key : undefined;
}

export function showRow(id: string, qty: number, listing: Listing): MatchedRow {
  const { name, set, setCode, number, variant, rarity, condition, language, grade, price } = listing;
  // Rarity is what tells one Yu-Gi-Oh printing from the next.
  const details = [listing.category === 'yugioh' && rarity, variant, language !== 'en' && language?.toUpperCase()];
  return {
    id,
    name,
    set: set ?? setCode?.toUpperCase() ?? null,
    number: number ?? null,
    variant: details.filter(Boolean).join(' · ') || null,
    condition: condition ?? null,
    grade: grade ?? null,
    qty,
    price: price ?? null,
  };
}

import type { Category, FoundCard } from '@card-show/core';

import { oncePer } from '../../lib/oncePer';
import { sharedWords } from './buckets';

export const COLUMNS = [
  'name',
  'nameEn',
  'set',
  'setCode',
  'number',
  'setSize',
  'rarity',
  'language',
  'year',
  'variants',
] as const;
export type ColumnName = (typeof COLUMNS)[number];

/** Each distinct value is stored once, as JSON in `text`. `codes` says which value each row has. */
interface Column {
  codes: Uint32Array;
  text: Uint8Array;
  offsets: Uint32Array;
}

/** One category's printings, by column and outside the heap: half a million of them take about 35 MB. */
export interface CardTable {
  category: Category;
  size: number;
  /** Sixteen bytes a row. */
  ids: Uint8Array;
  columns: Record<ColumnName, Column>;
}

const asBuffer = oncePer((bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));

function mapColumns<T>(make: (name: ColumnName) => T): Record<ColumnName, T> {
  return Object.fromEntries(COLUMNS.map((name) => [name, make(name)])) as Record<ColumnName, T>;
}

function packColumn(texts: string[], codes: number[]): Column {
  const offsets = new Uint32Array(texts.length + 1);
  let end = 0;
  texts.forEach((text, code) => (offsets[code + 1] = end += Buffer.byteLength(text)));
  return { codes: new Uint32Array(codes), text: Buffer.from(texts.join('')), offsets };
}

/** Collects cards into a table. Of two with the same id, the first is kept. */
export function tableBuilder(category: Category): { add(card: FoundCard): void; finish(): CardTable } {
  const ids = new Set<string>();
  const columns = mapColumns((name) => ({
    name,
    known: new Map<unknown, number>(),
    texts: [] as string[],
    codes: [] as number[],
  }));
  const everyColumn = Object.values(columns);
  return {
    add(card) {
      if (ids.size === ids.add(card.id).size) return;
      for (const { name, known, texts, codes } of everyColumn) {
        const key = name === 'variants' ? card.variants.join('\0') : card[name];
        let code = known.get(key);
        if (code === undefined) known.set(key, (code = texts.push(JSON.stringify(card[name])) - 1));
        codes.push(code);
      }
    },
    finish() {
      const idBytes = Buffer.alloc(ids.size * 16);
      let at = 0;
      for (const id of ids) at += idBytes.write(id.replaceAll('-', ''), at, 'hex');
      const packed = mapColumns((name) => packColumn(columns[name].texts, columns[name].codes));
      return { category, size: ids.size, ids: idBytes, columns: packed };
    },
  };
}

/** The same table in memory that worker threads share. */
export function shareTable(table: CardTable): CardTable {
  const copy = <T extends Uint8Array | Uint32Array>(from: T, to: T): T => (to.set(from), to);
  const bytes = (from: Uint8Array): Uint8Array => copy(from, new Uint8Array(new SharedArrayBuffer(from.length)));
  const words = (from: Uint32Array): Uint32Array => copy(from, sharedWords(from.length));
  return {
    ...table,
    ids: bytes(table.ids),
    columns: mapColumns((name) => {
      const { codes, text, offsets } = table.columns[name];
      return { codes: words(codes), text: bytes(text), offsets: words(offsets) };
    }),
  };
}

/** A column's distinct values, by code. */
export function columnValues<N extends ColumnName>(table: CardTable, name: N): FoundCard[N][] {
  const { text, offsets } = table.columns[name];
  const buffer = asBuffer(text);
  return Array.from({ length: offsets.length - 1 }, (_, code) =>
    JSON.parse(buffer.toString('utf8', offsets[code], offsets[code + 1])),
  );
}

export function cell<N extends ColumnName>(table: CardTable, name: N, row: number): FoundCard[N] {
  const { codes, text, offsets } = table.columns[name];
  const code = codes[row] as number;
  return JSON.parse(asBuffer(text).toString('utf8', offsets[code], offsets[code + 1]));
}

export function idAt({ ids }: CardTable, row: number): string {
  return asBuffer(ids)
    .toString('hex', row * 16, row * 16 + 16)
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function cardAt(table: CardTable, row: number): FoundCard {
  const card: Record<string, unknown> = { id: idAt(table, row), category: table.category };
  for (const name of COLUMNS) card[name] = cell(table, name, row);
  return card as FoundCard;
}

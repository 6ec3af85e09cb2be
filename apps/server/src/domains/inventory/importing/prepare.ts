import { gunzipSync, gzipSync } from 'node:zlib';

import {
  IMPORT_RULES,
  STOCK_RULES,
  type Card,
  type ImportPreview,
  type StockItem,
  type UnrecognisedRow,
} from '@card-show/core';

import { withDetails } from '../../../lib/sheets/problem';
import type { CatalogLookups } from '../../catalog';
import { asStockItem, identityColumns, storedIdentity, type IdentityColumns } from '../items';
import type { FileRow, Listing, UnlistedCard } from '../listing';
import { readStockFile } from '../reading/readStockFile';
import type { StockTable } from '../reading/stockTable';
import { identityOf } from '../rules/identity';
import type { ImportRow, ItemRow } from '../schema';
import type { Identification, Recogniser } from '../recognition/recogniser';
import { canPickFor, wordingIdOf } from './picks';

/** A file's equal rows, merged and identified. */
export interface FileItem extends Omit<FileRow, keyof Listing>, Identification {
  listing: Listing;
  rowCount: number;
  /** The card that the vendor picked for its wording, or null if they undid that. */
  picked?: Card | null;
}

export interface PreparedImport extends Pick<ImportRow, 'itemCount' | 'lists'> {
  headerId: string;
  summary: Omit<ImportPreview, 'id' | 'replaces'>;
  /** For `unpackItems`. The main thread stores it unread. */
  packed: Uint8Array;
}

export const unpackItems = (packed: Uint8Array): FileItem[] => JSON.parse(gunzipSync(packed).toString());

export function distinctCards(cards: UnlistedCard[]): UnlistedCard[] {
  return [...new Map(cards.map((card) => [JSON.stringify(card), card])).values()];
}

/** A set at a time, since the time goes on fetching the catalogue from memory. */
function identifyEach(listings: Map<string, Listing>, catalog: Recogniser): Map<string, Identification> {
  const inOrder = Array.from(listings, ([words, listing]) => ({ words, listing, set: listing.set ?? listing.name }));
  inOrder.sort((a, b) => (a.set < b.set ? -1 : Number(a.set > b.set)));
  return new Map(inOrder.map(({ words, listing }) => [words, catalog.identify(listing)]));
}

export function identifyRows(rows: readonly FileRow[], catalog: Recogniser): FileItem[] {
  const parted = rows.map(({ qty, price, worth, cert, location, sku, exported, ...listing }) => ({
    qty,
    details: { price, worth, cert, location, sku, exported },
    listing,
    words: JSON.stringify(listing),
  }));
  const identified = identifyEach(new Map(parted.map(({ words, listing }) => [words, listing])), catalog);
  const items = new Map<string, FileItem>();
  for (const { qty, details, listing, words } of parted) {
    const { price, cert, location, sku, exported } = details;
    const found = identified.get(words) as Identification;
    const key = words + JSON.stringify([price, cert, location, sku, exported]);
    const item = items.get(key) ?? { listing, qty: 0, rowCount: 0, ...details, ...found };
    item.qty += qty;
    item.rowCount += 1;
    items.set(key, item);
  }
  return [...items.values()];
}

function asSample({ listing, qty, price, cert, location, sku, identity }: FileItem, at: number): StockItem {
  const item = { id: String(at), listing, qty, filePrice: price ?? null, typedPrice: null };
  const labels = { cert: cert ?? null, location: location ?? null, sku: sku ?? null };
  return asStockItem({ ...item, ...labels, ...identityColumns(identity) }, null);
}

/** One row for each wording, with all its copies, as its dearest copy has it. */
function dearestOf(items: FileItem[]): UnrecognisedRow[] {
  const valueOf = ({ price, worth }: FileItem): number => price ?? worth ?? 0;
  const listed = new Map<string, UnrecognisedRow>();
  for (const item of items.sort((a, b) => valueOf(b) - valueOf(a))) {
    const { listing, qty, rowCount, worth, picked = null } = item;
    const id = wordingIdOf(listing);
    const alike = listed.get(id);
    if (alike) listed.set(id, { ...alike, qty: alike.qty + qty, rowCount: alike.rowCount + rowCount });
    else if (listed.size < IMPORT_RULES.listedUnrecognised)
      listed.set(id, { ...asSample(item, 0), id, rowCount, worth, picked, canPick: canPickFor(listing) });
  }
  return [...listed.values()];
}

/** Throws `SheetProblem` where the file is refused. */
export function prepareImport(table: StockTable, identify: (rows: FileRow[]) => FileItem[]): PreparedImport {
  const { layout, headerId } = table;
  const { format, items: rows, outOfStock, errors, unusedColumns } = withDetails(layout, () => readStockFile(table));
  const items = identify(rows);
  const lists = new Map(items.flatMap(({ exported }) => (exported ? [[exported.list, exported]] : [])));
  return {
    summary: {
      format,
      rowCount: rows.length,
      totalQty: rows.reduce((sum, { qty }) => sum + qty, 0),
      recognised: items.reduce((sum, { recognised, rowCount }) => sum + (recognised ? rowCount : 0), 0),
      outOfStock,
      priced: rows.filter(({ price }) => price !== undefined).length,
      errorCount: errors.length,
      errors: errors.slice(0, IMPORT_RULES.listedErrors),
      unusedColumns,
      sample: items.slice(0, IMPORT_RULES.sampleRows).map(asSample),
      layout,
      ownLists: [...lists.keys()].slice(0, STOCK_RULES.maxLists),
      unrecognised: [items.filter(({ recognised }) => !recognised), items.filter(({ picked }) => picked)].flatMap(
        dearestOf,
      ),
    },
    headerId,
    itemCount: items.length,
    lists: Array.from(lists, ([name, { atShow, priceRule }]) => ({ name, atShow, priceRule })),
    packed: gzipSync(JSON.stringify(items), { level: 1 }),
  };
}

export interface Reidentified {
  changed: (IdentityColumns & { id: string })[];
  unlisted: UnlistedCard[];
}

/** Where the packs have lost the picked printing, the item goes by that printing's words, which its reading keeps. */
function identifyPicked(
  item: ItemRow,
  catalog: Recogniser,
  lookups: CatalogLookups,
): Omit<Identification, 'recognised'> {
  const card = item.cardId ? lookups.card(item.cardId) : undefined;
  const { identity, unlisted } = card
    ? { identity: identityOf(card, true), unlisted: undefined }
    : catalog.identify({ ...item.listing, ...item.reading });
  return { identity: { ...identity, reading: item.reading ?? identity.reading }, unlisted };
}

/** What stored items are taken for now, where that differs. A printing that the vendor picked stands. */
export function identifyAnew(items: ItemRow[], catalog: Recogniser, lookups: CatalogLookups): Reidentified {
  const found: Reidentified = { changed: [], unlisted: [] };
  for (const item of items) {
    const { identity, unlisted } = item.picked
      ? identifyPicked(item, catalog, lookups)
      : catalog.identify(item.listing);
    const columns = identityColumns(identity);
    if (JSON.stringify(storedIdentity(columns)) !== JSON.stringify(storedIdentity(item)))
      found.changed.push({ id: item.id, ...columns });
    if (unlisted) found.unlisted.push(unlisted);
  }
  return found;
}

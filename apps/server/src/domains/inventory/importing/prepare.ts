import { IMPORT_RULES, type ImportPreview } from '@card-show/core';

import { inBatches } from '../../../lib/lists';
import type { Listing, UnlistedCard } from '../listing';
import { readStockFile } from '../reading/readStockFile';
import { buildRows, nameHashOf, showRow, type StockRow } from '../rows';
import { setTextOf } from '../rules/identity';
import type { Recogniser } from './recognise';

/** The embedded database is one connection, so a ping waits for whichever batch is being written. */
const BATCH_ROWS = 200;

export interface PreparedImport {
  preview: Omit<ImportPreview, 'id' | 'recognised'>;
  /** `StockRow`s as JSON, which the main thread passes on unread. */
  batches: string[];
}

export interface IdentifiedBatch {
  rows: string;
  recognised: number;
  unlisted: UnlistedCard[];
}

function asUnlisted(listing: Listing): UnlistedCard | undefined {
  const { category, name, setCode, number, rarity, language } = listing;
  if (category === 'other') return undefined;
  return {
    category: category ?? null,
    name,
    set: setTextOf(listing, category) ?? setCode ?? null,
    number: number ?? null,
    rarity: rarity ?? null,
    language: language ?? null,
  };
}

/** Throws `SheetProblem` where the file is refused. */
export function prepareImport(bytes: Uint8Array): PreparedImport {
  const { format, items, outOfStock, errors } = readStockFile(bytes);
  return {
    preview: {
      format,
      rowCount: items.length,
      totalQty: items.reduce((sum, { qty }) => sum + qty, 0),
      outOfStock,
      priced: items.filter(({ price }) => price !== undefined).length,
      errorCount: errors.length,
      errors: errors.slice(0, IMPORT_RULES.listedErrors),
      sample: items.slice(0, IMPORT_RULES.sampleRows).map((item, at) => showRow(String(at), item.qty, item)),
    },
    batches: inBatches(buildRows(items), BATCH_ROWS).map((rows) => JSON.stringify(rows)),
  };
}

/** Looks a batch up in the catalogue, and notes on its rows what that adds. */
export function identifyBatch(batch: string, catalog: Recogniser): IdentifiedBatch {
  const rows = JSON.parse(batch) as StockRow[];
  const unlisted = new Map<string, UnlistedCard>();
  let recognised = 0;
  for (const row of rows) {
    const { listing } = row;
    let found = catalog.recognise(listing);
    if (!found.card && (listing.knownAs = catalog.nativeName(listing))) {
      found = catalog.recognise(listing);
      row.nameHash = nameHashOf(listing);
    }
    if (found.card) recognised += row.lines;
    // Knowing its game keeps a Pikachu card from answering a ping for any Pikachu figure.
    if (found.card && listing.set) listing.category ??= found.card.category;
    const offer = found.listed ? undefined : asUnlisted(listing);
    if (offer) unlisted.set(JSON.stringify(offer), offer);
  }
  return { rows: JSON.stringify(rows), recognised, unlisted: [...unlisted.values()] };
}

export function stillUnlisted(cards: UnlistedCard[], catalog: Recogniser): UnlistedCard[] {
  return cards.filter((card) => {
    const stated = Object.entries(card).filter(([, value]) => value !== null);
    return !catalog.recognise({ name: card.name, ...Object.fromEntries(stated) }).listed;
  });
}

import { IMPORT_RULES, type ImportPreview } from '@card-show/core';

import type { Listing, StockItem, UnlistedCard } from '../listing';
import { readStockFile } from '../reading/readStockFile';
import { buildRows, showRow } from '../rows';
import { setTextOf } from '../rules/identity';
import type { Recogniser, Recognition } from './recognise';

/** The embedded database is one connection, so a ping waits for whichever batch is being written. */
const BATCH = { rows: 200, unlisted: 500 };

export interface PreparedImport {
  preview: Omit<ImportPreview, 'id'>;
  /** Batches as JSON, which the main thread hands to the database unread. */
  rows: string[];
  unlisted: string[];
}

function inBatches(list: readonly unknown[], size: number): string[] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    JSON.stringify(list.slice(at * size, (at + 1) * size)),
  );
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

/** Looks an item up, and notes on it what the catalogue adds. */
function identify(item: StockItem, catalog: Recogniser): Recognition {
  let found = catalog.recognise(item);
  if (!found.card && (item.knownAs = catalog.nativeName(item))) found = catalog.recognise(item);
  // Knowing its game keeps a Pikachu card from answering a ping for any Pikachu figure.
  if (found.card && item.set) item.category ??= found.card.category;
  return found;
}

/** All the slow work of an import. Throws `SheetProblem` where the file is refused. */
export function prepareImport(bytes: Uint8Array, catalog: Recogniser): PreparedImport {
  const { format, items, outOfStock, errors } = readStockFile(bytes);
  const unlisted = new Map<string, UnlistedCard>();
  let recognised = 0;
  for (const item of items) {
    const { card, listed } = identify(item, catalog);
    if (card) recognised += 1;
    const offer = listed ? undefined : asUnlisted(item);
    if (offer) unlisted.set(JSON.stringify(offer), offer);
  }

  return {
    preview: {
      format,
      rowCount: items.length,
      totalQty: items.reduce((sum, { qty }) => sum + qty, 0),
      recognised,
      outOfStock,
      priced: items.filter(({ price }) => price !== undefined).length,
      errorCount: errors.length,
      errors: errors.slice(0, IMPORT_RULES.listedErrors),
      sample: items.slice(0, IMPORT_RULES.sampleRows).map((item, at) => showRow(String(at), item.qty, item)),
    },
    rows: inBatches(buildRows(items), BATCH.rows),
    unlisted: inBatches([...unlisted.values()], BATCH.unlisted),
  };
}

export function stillUnlisted(cards: UnlistedCard[], catalog: Recogniser): UnlistedCard[] {
  return cards.filter((card) => {
    const stated = Object.entries(card).filter(([, value]) => value !== null);
    return !catalog.recognise({ name: card.name, ...Object.fromEntries(stated) }).listed;
  });
}

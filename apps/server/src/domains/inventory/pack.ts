import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { cardKey, categories, foldText, type Category } from '@card-show/core';

import { catalogLookups, failAt, parsePacks, readPacks, shelve, type CatalogData, type PackLine } from '../catalog';
import { SetupError } from '../../lib/refusal';
import { problemAsValue } from '../../lib/sheets/problem';
import { recogniser } from './recognition/recogniser';
import type { Listing } from './listing';
import { RowFault } from './reading/amounts';
import { readListing } from './reading/readListing';
import { readStockSheet } from './reading/readStockFile';
import { openStockTable } from './reading/stockTable';
import { bareName, readName } from './rules/names';
import { setsOf } from './rules/sets';
import { marksOfCopy } from './rules/treatments';

export interface PackReport {
  written: { path: string; printings: number }[];
  /** Rows that the folder's other packs already hold. */
  known: number;
  /** Sealed goods, other games, and rows with no set or with an error. */
  skipped: number;
}

async function otherPacks(folder: string, isOwn: (path: string) => boolean): Promise<CatalogData> {
  const hasPacks = (await readdir(folder)).some((name) => name.includes('.jsonl'));
  const packs = hasPacks ? (await readPacks(folder)).filter(({ path }) => !isOwn(path)) : [];
  const shelves = categories.map((category) =>
    shelve(
      parsePacks(
        category,
        packs.filter((pack) => pack.category === category),
      ),
    ),
  );
  return { version: '', shelves };
}

/** With a number to tell printings apart, the name drops its tags, and those that describe a copy become its variant. */
function asPrinting(listing: Listing, category: Category, set: Pick<PackLine, 'set' | 'setCode'>): PackLine {
  const [, number, size] = /^(.+?)(?:\/(\d+))?$/.exec(listing.number ?? '') ?? [];
  const tags = number ? readName(listing.name).tags.filter((tag) => marksOfCopy([tag], category).length > 0) : [];
  return {
    name: number ? bareName(listing.name) : listing.name,
    ...set,
    number: number ?? null,
    setSize: size ? Number(size) : null,
    variants: [[listing.variant ?? 'Normal', ...tags.map((tag) => `(${tag})`)].join(' ')],
    rarity: listing.rarity ?? null,
    language: listing.language ?? 'en',
    nameEn: null,
    year: null,
  };
}

/**
 * Turns a marketplace export, out-of-stock rows included, into one pack for each game in it.
 * It adds only what the folder's other packs lack, under their names for the sets, so that no card appears twice.
 */
export async function packExport(file: string, folder: string): Promise<PackReport> {
  const bytes = await readFile(file).catch(failAt(file));
  const sheet = problemAsValue(() => readStockSheet(openStockTable(bytes)));
  if ('problem' in sheet) throw new SetupError(`${file}: ${sheet.problem}.`);

  const label = foldText(parse(file).name).replaceAll(' ', '-') || 'export';
  const pathOf = (category: Category): string => join(folder, `${category}.${label}.jsonl`);
  await mkdir(folder, { recursive: true }).catch(failAt(folder));
  const others = await otherPacks(folder, (path) => categories.some((category) => pathOf(category) === path));
  const [catalog, lookups] = [recogniser(others), catalogLookups(others)];

  const report: PackReport = { written: [], known: 0, skipped: sheet.errors.length };
  const packs = new Map<Category, Map<string, PackLine>>();
  for (const { cells } of sheet.rows) {
    const listing = readListing(cells, sheet.format);
    if (
      listing instanceof RowFault ||
      !listing.set ||
      !listing.category ||
      listing.category === 'other' ||
      listing.condition === 'Unopened'
    ) {
      report.skipped += 1;
    } else if (catalog.identify(listing).recognised) {
      report.known += 1;
    } else {
      const { category } = listing;
      const sets = setsOf(listing, category, () => lookups.sets(category))?.named ?? [];
      const set = sets.find(({ language }) => language === listing.language) ?? sets[0];
      const line = asPrinting(listing, category, {
        set: set?.name ?? listing.set,
        setCode: set?.code ?? listing.setCode ?? null,
      });
      const pack = packs.get(category) ?? new Map<string, PackLine>();
      const key = [cardKey(line), line.number ? '' : line.name, line.rarity, line.language].join('|');
      line.variants = [...new Set([...(pack.get(key)?.variants ?? []), ...line.variants])];
      packs.set(category, pack.set(key, line));
    }
  }
  if (packs.size + report.known === 0)
    throw new SetupError(`${file} has no row that names a supported game, a set and a card.`);

  for (const [category, pack] of packs) {
    const path = pathOf(category);
    await writeFile(
      path,
      Array.from(pack.values(), (line) => `${JSON.stringify(line)}\n`),
    ).catch(failAt(path));
    report.written.push({ path, printings: pack.size });
  }
  return report;
}

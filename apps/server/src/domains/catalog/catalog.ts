import { categories } from '@card-show/core';

import { assetPath } from '../../lib/assets';
import { shareTable, type CardTable } from './cardTable';
import { cached, digest, type CacheSlot } from './diskCache';
import { catalogLookups, shelve, type CatalogData, type CatalogLookups } from './lookups';
import { NO_CREDITS, readCredits, type Credits } from './packs/credits';
import { parsePacks, readPacks, type Pack } from './packs/packFiles';

/** Change this with the layout of a `CardTable`, or the way that a pack's line is read. */
const TABLE_LAYOUT = '1';

const fingerprint = (packs: Pack[]): string => digest(...packs.flatMap(({ category, bytes }) => [category, bytes]));

export interface Catalog extends CatalogLookups {
  /** Hand this to a worker thread, which gets the same look-ups from `catalogLookups(data)`. */
  data: CatalogData;
  credits: Credits;
}

export interface CatalogOptions {
  /** The operator's packs. The starter pack fills the categories that this folder leaves out, and gaps in sports. */
  packDir?: string;
  cacheDir: string;
}

/** `onTable` gets each category's table as soon as it is read, with a place on disk for an index of it. */
export async function openCatalog(
  { packDir, cacheDir }: CatalogOptions,
  onTable?: (table: CardTable, indexSlot: CacheSlot) => void,
): Promise<Catalog> {
  const own = packDir ? await readPacks(packDir) : [];
  const credits = packDir ? await readCredits(packDir, own) : NO_CREDITS;
  const starter = await readPacks(assetPath('catalog'));
  const isOwn = ({ category }: Pack): boolean => own.some((pack) => pack.category === category);
  // Publishers' checklists do not go back to the cards that people ask for most, such as the 1952 Mantle.
  const gapFillers = starter.filter((pack) => isOwn(pack) && pack.category === 'sports');
  const packs = [
    ...own,
    ...starter.filter((pack) => !isOwn(pack)),
    ...gapFillers.map((pack) => ({ ...pack, fillsGaps: true })),
  ];

  const data: CatalogData = { version: fingerprint(packs), shelves: [] };
  for (const category of categories) {
    const ofCategory = packs.filter((pack) => pack.category === category);
    const slot = { folder: cacheDir, key: digest(TABLE_LAYOUT, fingerprint(ofCategory)) };
    const table = shareTable(
      await cached({ ...slot, name: `${category}-table` }, () => parsePacks(category, ofCategory)),
    );
    onTable?.(table, { ...slot, name: `${category}-index` });
    data.shelves.push(shelve(table));
  }
  return { ...catalogLookups(data), data, credits };
}

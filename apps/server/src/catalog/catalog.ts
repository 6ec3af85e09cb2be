import { fileURLToPath } from 'node:url';

import { categories } from '@card-show/core';

import { shareTable } from './cardTable';
import { catalogLookups, shelve, type CatalogData, type CatalogLookups } from './lookups';
import { readPacks } from './packs/packFiles';
import { fingerprint, loadTable } from './packs/tableCache';

const STARTER_DIR = fileURLToPath(new URL('../../catalog', import.meta.url));

export interface Catalog extends CatalogLookups {
  /** Hand this to a worker thread, which gets the same look-ups from `catalogLookups(data)`. */
  data: CatalogData;
  close(): Promise<void>;
}

export interface CatalogOptions {
  /** The operator's packs. The starter pack fills only the categories that this folder leaves out. */
  packDir?: string;
  cacheDir: string;
}

export async function openCatalog({ packDir, cacheDir }: CatalogOptions): Promise<Catalog> {
  const own = packDir ? await readPacks(packDir) : [];
  const starter = await readPacks(STARTER_DIR);
  const packs = [...own, ...starter.filter(({ category }) => !own.some((pack) => pack.category === category))];

  const data: CatalogData = { version: fingerprint(packs), shelves: [] };
  for (const category of categories) {
    const ofCategory = packs.filter((pack) => pack.category === category);
    data.shelves.push(shelve(shareTable(await loadTable(category, ofCategory, cacheDir))));
  }
  return { ...catalogLookups(data), data, close: async () => {} };
}

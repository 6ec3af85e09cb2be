import { categories } from '@card-show/core';
import type { Remote } from 'comlink';

import { assetPath } from '../../lib/assets';
import { shareTable } from './cardTable';
import { cached, digest } from './diskCache';
import { catalogLookups, shelve, type CatalogData, type CatalogLookups } from './lookups';
import { NO_CREDITS, readCredits, type Credits } from './packs/credits';
import { parsePacks, readPacks, type Pack } from './packs/packFiles';
import type { Searcher } from '../search/searcher';
import { startSearchThread } from '../search/searchThread';

/** Change this with the layout of a `CardTable`, or the way that a pack's line is read. */
const TABLE_LAYOUT = '1';

const fingerprint = (packs: Pack[]): string => digest(...packs.flatMap(({ category, bytes }) => [category, bytes]));

export interface Catalog extends CatalogLookups {
  /** Hand this to a worker thread, which gets the same look-ups from `catalogLookups(data)`. */
  data: CatalogData;
  credits: Credits;
  searcher: Remote<Searcher>;
  close(): Promise<void>;
}

export interface CatalogOptions {
  /** The operator's packs. The starter pack fills only the categories that this folder leaves out. */
  packDir?: string;
  cacheDir: string;
}

/** `meanwhile` runs while the search thread loads its indexes. */
export async function openCatalog(
  { packDir, cacheDir }: CatalogOptions,
  meanwhile?: (lookups: CatalogLookups) => void,
): Promise<Catalog> {
  const own = packDir ? await readPacks(packDir) : [];
  const credits = packDir ? await readCredits(packDir, own) : NO_CREDITS;
  const starter = await readPacks(assetPath('catalog'));
  const packs = [...own, ...starter.filter(({ category }) => !own.some((pack) => pack.category === category))];

  const thread = startSearchThread();
  try {
    const data: CatalogData = { version: fingerprint(packs), shelves: [] };
    const indexing: Promise<void>[] = [];
    for (const category of categories) {
      const ofCategory = packs.filter((pack) => pack.category === category);
      const slot = { folder: cacheDir, key: digest(TABLE_LAYOUT, fingerprint(ofCategory)) };
      const table = shareTable(
        await cached({ ...slot, name: `${category}-table` }, () => parsePacks(category, ofCategory)),
      );
      indexing.push(thread.api.addTable(table, { ...slot, name: `${category}-index` }));
      data.shelves.push(shelve(table));
    }
    const lookups = catalogLookups(data);
    meanwhile?.(lookups);
    await Promise.all(indexing);
    return { ...lookups, data, credits, searcher: thread.api, close: thread.stop };
  } catch (error) {
    await thread.stop();
    throw error;
  }
}

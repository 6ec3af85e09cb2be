import type { Remote } from 'comlink';

import { startThread } from '../../lib/threads';
import { openCatalog, type Catalog, type CatalogOptions } from '../catalog';
import { indexSets } from '../inventory';
import { readGlossaries } from './glossaryFiles';
import type { Searcher } from './searcher';

export type SearchThread = Remote<Searcher>;

/** Opens the catalogue, and indexes it on a thread of its own, so that no query delays a ping. */
export async function openSearch(
  options: CatalogOptions,
): Promise<{ catalog: Catalog; searcher: SearchThread; close(): Promise<void> }> {
  const thread = startThread<Searcher>('search', import.meta.url);
  try {
    const words = await readGlossaries(options.packDir);
    const indexing: Promise<void>[] = [];
    const catalog = await openCatalog(options, (table, slot) => indexing.push(thread.api.addTable(table, slot)));
    indexSets(catalog);
    await Promise.all([...indexing, thread.api.learn(words)]);
    return { catalog, searcher: thread.api, close: thread.stop };
  } catch (error) {
    await thread.stop();
    throw error;
  }
}

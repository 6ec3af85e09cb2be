import type { ReplacedList } from '@card-show/core';

import { problemAsValue } from '../../../lib/sheets/problem';
import { serveThread } from '../../../lib/threads';
import { catalogLookups, type CatalogData, type CatalogLookups } from '../../catalog';
import type { ListRow } from '../schema';
import { compareWithList, type StoredList } from './pairing';
import { planImport, type ImportPlan } from './plan';
import { identifyAnew, prepareImport, unpackItems, type PreparedImport, type Reidentified } from './prepare';
import { recogniser, type Recogniser } from '../recognition/recogniser';

/** A list with its items as `itemPages` gave them. */
export interface PagedList {
  list: ListRow;
  pages: string[];
}

const parsed = ({ list, pages }: PagedList): StoredList => ({ list, items: pages.flatMap((page) => JSON.parse(page)) });

let catalog: Recogniser;
let lookups: CatalogLookups;

const api = {
  open(data: CatalogData): void {
    catalog = recogniser(data);
    lookups = catalogLookups(data);
  },
  warmUp: (): void => catalog.prepare(),
  prepare: (bytes: Uint8Array): PreparedImport | { problem: string } =>
    problemAsValue(() => prepareImport(bytes, catalog)),
  compare(packed: Uint8Array, stored: PagedList[]): ReplacedList[] {
    const items = stored.some(({ pages }) => pages.length > 0) ? unpackItems(packed) : [];
    return stored.map((list) => compareWithList(items, parsed(list)));
  },
  plan: (packed: Uint8Array, lists: [ListRow, ...ListRow[]], replaced: PagedList[], keepSold: boolean): ImportPlan =>
    planImport(unpackItems(packed), lists, replaced.map(parsed), keepSold),
  identifyAnew: (page: string): Reidentified => identifyAnew(JSON.parse(page), catalog, lookups),
};
export type ImportApi = typeof api;

serveThread(api);

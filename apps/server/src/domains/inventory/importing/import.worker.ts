import type { ReplacedList } from '@card-show/core';

import { problemAsValue, type RefusedSheet } from '../../../lib/sheets/problem';
import type { SheetFile } from '../../../lib/sheets/sheetFile';
import { serveThread } from '../../../lib/threads';
import { catalogLookups, type CatalogData, type CatalogLookups } from '../../catalog';
import type { Picks } from '../queries/choices';
import { openStockTable, type TableChoices } from '../reading/stockTable';
import type { ListRow } from '../schema';
import { compareWithList, type StoredList } from './pairing';
import { withPicks } from './picks';
import { planImport, type ImportPlan } from './plan';
import {
  identifyAnew,
  identifyRows,
  prepareImport,
  unpackItems,
  type PreparedImport,
  type Reidentified,
} from './prepare';
import { recogniser, type Recogniser } from '../recognition/recogniser';
import { successorOf, type StoredCard, type Successor } from '../recognition/storedCards';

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
  prepare: (file: SheetFile, choices: TableChoices, picks: Picks): PreparedImport | RefusedSheet =>
    problemAsValue(() =>
      prepareImport(openStockTable(file, choices), (rows) => withPicks(identifyRows(rows, catalog), picks, lookups)),
    ),
  compare(packed: Uint8Array, stored: PagedList[]): ReplacedList[] {
    const items = stored.some(({ pages }) => pages.length > 0) ? unpackItems(packed) : [];
    return stored.map((list) => compareWithList(items, parsed(list)));
  },
  plan: (
    packed: Uint8Array,
    lists: [ListRow, ...ListRow[]],
    replaced: PagedList[],
    keepSold: boolean,
    picks: Picks,
  ): ImportPlan => planImport(withPicks(unpackItems(packed), picks, lookups), lists, replaced.map(parsed), keepSold),
  identifyAnew: (page: string): Reidentified => identifyAnew(JSON.parse(page), catalog, lookups),
  findSuccessors(cards: StoredCard[]): Map<string, Successor> {
    const found = new Map<string, Successor>();
    for (const card of cards) {
      const next = successorOf(card, catalog, lookups);
      if (next) found.set(card.id, next);
    }
    return found;
  },
};
export type ImportApi = typeof api;

serveThread(api);

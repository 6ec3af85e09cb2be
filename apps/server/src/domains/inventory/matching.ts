import { idField, toIso, type IsoTime, type Match, type MatchedRow, type Ask } from '@card-show/core';

import type { Context } from '../../context/context';
import type { Db } from '../../db/database';
import { groupBy, inBatches } from '../../lib/lists';
import { asMatchedRow, storedIdentity } from './items';
import { findCandidates, findCandidatesOfEach, type Candidate, type Vendors } from './queries/candidates';
import { findItems, type ItemKey } from './queries/items';
import { findMissing } from './queries/missing';
import { judgeCondition } from './rules/conditions';
import { judge, targetFor } from './rules/fit';
import type { Target } from './rules/target';
import { whereToLook } from './whereToLook';

const ROWS_UNDER_BADGE = 3;
/** Keeps each query short, since on the embedded database a vendor's answer waits for it. */
const ASKS_PER_QUERY = { hall: 25, oneVendor: 500 };

/** Inside a transaction, `db` is that transaction's. */
type Reader = Pick<Context, 'db' | 'catalog'>;

/** With `among`, only the matches of those few vendors are needed, and others' may be left out. */
type NarrowedAsk = Ask & { among?: string[] };

interface Search {
  ask: NarrowedAsk;
  target: Target;
}

/** A row, when its list was imported or begun, and whether somebody came for it and did not find it. */
export type ListedRow = MatchedRow & { listedAt: IsoTime; missing?: true };

interface Fit {
  item: Candidate;
  row: MatchedRow;
}

function candidatesFor(db: Db, vendors: Vendors, searches: Search[]): Promise<Candidate[]> {
  const narrowed = searches.flatMap((search) =>
    search.ask.among ? { ...whereToLook([search.target]), vendorIds: search.ask.among } : [],
  );
  return narrowed.length === searches.length
    ? findCandidatesOfEach(db, narrowed)
    : findCandidates(db, vendors, whereToLook(searches.map(({ target }) => target)));
}

/** The first row's price fills in the answer: certain rows lead, then a good enough condition, a stated number, and price. */
function bestFirst(fits: Fit[], { condition }: Ask): Fit[] {
  const shortfall = (row: MatchedRow): number => ['certain', 'uncertain', null].indexOf(judgeCondition(row, condition));
  return fits.sort(
    ({ row: a }, { row: b }) =>
      Number(!!a.uncertain) - Number(!!b.uncertain) ||
      shortfall(a) - shortfall(b) ||
      Number(!a.number) - Number(!b.number) ||
      (a.price ?? Number.MAX_VALUE) - (b.price ?? Number.MAX_VALUE) ||
      (a.id < b.id ? -1 : 1),
  );
}

/** Those of one vendor's candidates that fit, best first. */
function fitsAmong(candidates: Candidate[], { ask, target }: Search): Fit[] {
  const fits = new Map<string, Fit>();
  for (const item of candidates) {
    const verdict = judge({ listing: item.listing, identity: storedIdentity(item) }, ask, target);
    if (!verdict) continue;
    const row = asMatchedRow(item, { name: item.listName, priceRule: item.priceRule });
    if (verdict === 'uncertain') row.uncertain = true;
    fits.set(item.id, { item, row });
  }
  return bestFirst([...fits.values()], ask);
}

async function findFits<Found>(
  { db, catalog }: Reader,
  vendors: Vendors,
  asks: NarrowedAsk[],
  describe: (fits: Fit[]) => Found,
): Promise<Map<string, Found>[]> {
  const isOneVendor = 'vendorIds' in vendors && vendors.vendorIds.length === 1;
  const matches: Map<string, Found>[] = [];
  for (const some of inBatches(asks, ASKS_PER_QUERY[isOneVendor ? 'oneVendor' : 'hall'])) {
    const searches = some.map((ask) => ({ ask, target: targetFor(catalog, ask) }));
    const byName = groupBy(await candidatesFor(db, vendors, searches), (item) => item.nameHash);
    for (const search of searches) {
      const named = search.target.nameHashes.flatMap((name) => byName.get(name) ?? []);
      const byVendor = new Map<string, Found>();
      for (const [vendorId, candidates] of groupBy(named, (item) => item.vendorId)) {
        const fits = fitsAmong(candidates, search);
        if (fits.length > 0) byVendor.set(vendorId, describe(fits));
      }
      matches.push(byVendor);
    }
  }
  return matches;
}

/** For each ask, the matches of these vendors, by vendor. */
export const matchStock = (
  reader: Reader,
  vendors: Vendors,
  asks: Ask[],
  maxRows = ROWS_UNDER_BADGE,
): Promise<Map<string, Match>[]> =>
  findFits(reader, vendors, asks, (fits) => ({
    qty: fits.reduce((sum, { item }) => sum + item.qty + item.hiddenQty, 0),
    rows: fits.slice(0, maxRows).map(({ row }) => row),
  }));

async function flagMissing(db: Db, rowsByVendor: [vendorId: string, rows: ListedRow[]][]): Promise<void> {
  const vendorIds = [...new Set(rowsByVendor.map(([vendorId]) => vendorId))];
  const missing = groupBy(await findMissing(db, vendorIds), ({ vendorId }) => vendorId);
  for (const [vendorId, rows] of rowsByVendor) {
    for (const row of rows) if (missing.get(vendorId)?.some(({ itemId }) => itemId === row.id)) row.missing = true;
  }
}

/** For each ask, all the matching rows of these vendors, by vendor. */
export async function matchListedRows(
  reader: Reader,
  vendors: Vendors,
  asks: NarrowedAsk[],
): Promise<Map<string, ListedRow[]>[]> {
  const matches = await findFits(reader, vendors, asks, (fits) =>
    fits.map(({ item, row }): ListedRow => Object.assign(row, { listedAt: toIso(Date.parse(item.listedAt)) })),
  );
  await flagMissing(
    reader.db,
    matches.flatMap((byVendor) => [...byVendor]),
  );
  return matches;
}

/** For each ask, the matches of the vendors attending the show, or of `among`, who must be attending it. */
export function matchShow(
  reader: Reader,
  showId: string,
  asks: Ask[],
  among?: string[],
): Promise<Map<string, Match>[]> {
  return matchStock(reader, among ? { vendorIds: among } : { showId }, asks);
}

/** For each ask, this vendor's match. */
export async function matchVendor(reader: Reader, vendorId: string, asks: Ask[]): Promise<(Match | null)[]> {
  return (await matchStock(reader, { vendorIds: [vendorId] }, asks)).map((matches) => matches.get(vendorId) ?? null);
}

/** Those of these items that can be offered now: in stock, and not left at home. */
export async function findItemsAtTable(db: Db, keys: ItemKey[]): Promise<(ListedRow & { vendorId: string })[]> {
  const wellFormed = keys.filter(({ itemId }) => idField.safeParse(itemId).success);
  if (wellFormed.length === 0) return [];
  const rows = (await findItems(db, wellFormed))
    .filter(({ item, list }) => item.qty > 0 && list.atShow)
    .map(({ item, list }) => ({ ...asMatchedRow(item, list), vendorId: item.vendorId, listedAt: list.createdAt }));
  await flagMissing(db, [...groupBy(rows, ({ vendorId }) => vendorId)]);
  return rows;
}

/** Those of these items that have a copy left, at the show or at home. */
export const findItemsInStock = async (db: Db, keys: ItemKey[]): Promise<ItemKey[]> =>
  (await findItems(db, keys)).flatMap(({ item }) => (item.qty > 0 ? { vendorId: item.vendorId, itemId: item.id } : []));

// These return thousands of numbers. They write JSON as text, since the JSON functions look up each value's type anew.
import type { PriceRule } from '@card-show/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isVendorAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import { isUnresolved, stockItems, stockLists } from '../schema';
import type { CandidateSearch } from './candidates';
import { isCurrent } from './lists';

const { placeholder } = sql;

export type ListAtTable = [key: number, vendorId: string, rev: number, priceRule: PriceRule | null];

const selectLists = oncePer((db: Db) => {
  const list = sql`concat('[', key, ',"', vendor_id, '",', rev, ',', coalesce(price_rule, 'null'), ']')`;
  return db
    .select({ lists: sql<string>`concat('[', string_agg(${list}, ','), ']')` })
    .from(attendances)
    .innerJoin(stockLists, and(eq(stockLists.vendorId, attendances.userId), isCurrent, stockLists.atShow))
    .where(and(eq(attendances.showId, placeholder('showId')), isVendorAttendance))
    .prepare('lists_at_table');
});

/** The lists that a show's attending vendors have with them. */
export const findListsAtTable = async (db: Db, showId: string): Promise<ListAtTable[]> =>
  JSON.parse(only(await selectLists(db).execute({ showId })).lists);

/** By column, which the database writes much faster than by row. */
export type ItemPrices = [listKeys: number[], filePrices: (number | null)[], typedPrices: (number | null)[]];

const selectPrices = oncePer((db: Db) => {
  const all = (column: SQL): SQL => sql`array_to_string(array_agg(${column}), ',', 'null')`;
  const select = (keys: SQL, isItsItem: SQL): SQL => sql`
    select (
      select format('"%s":[[%s],[%s],[%s]]', key, ${all(sql`list_key`)}, ${all(sql`file_price`)}, ${all(sql`typed_price`)})
      from ${stockItems} where ${isItsItem} and shown
    ) as prices from unnest(${keys}) key`;
  const byCard = select(listOf('uuid', placeholder('cardIds')), sql`card_id = key and card_id is not null`);
  const byName = select(listOf('int', placeholder('names')), sql`name_hash = key`);
  const unresolved = select(listOf('int', placeholder('unresolvedNames')), sql`name_hash = key and ${isUnresolved}`);
  return db
    .select({ found: sql<string>`concat('{', string_agg(prices, ','), '}')` })
    .from(sql`(${byCard} union all ${byName} union all ${unresolved}) found`)
    .prepare('item_prices');
});

/** By card id or name hash, the prices of everyone's items. It reads only the indexes, where they lie side by side. */
export const findPrices = async (
  db: Db,
  { cardIds, names, unresolvedNames }: CandidateSearch,
): Promise<Record<string, ItemPrices>> =>
  JSON.parse(only(await selectPrices(db).execute({ cardIds, names, unresolvedNames })).found);

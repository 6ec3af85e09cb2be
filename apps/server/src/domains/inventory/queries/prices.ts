import type { PriceRule } from '@card-show/core';
import { and, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { stockItems, stockLists } from '../schema';
import { isCurrent } from './lists';

const { placeholder } = sql;

export type ListAtTable = [key: number, vendorId: string, rev: number, priceRule: PriceRule | null];

const selectLists = oncePer((db: Db) =>
  db
    .select({ lists: sql<ListAtTable[] | null>`json_agg(json_build_array(key, vendor_id, rev, price_rule))` })
    .from(stockLists)
    .where(and(isAnyOf(stockLists.vendorId, placeholder('vendorIds')), isCurrent, stockLists.atShow))
    .prepare('lists_at_table'),
);

export const findListsAtTable = async (db: Db, vendorIds: string[]): Promise<ListAtTable[]> =>
  only(await selectLists(db).execute({ vendorIds })).lists ?? [];

/** By column, which the database writes much faster than by row. */
export type ItemPrices = [listKeys: number[], filePrices: (number | null)[], typedPrices: (number | null)[]];

const selectPrices = oncePer((db: Db) => {
  const select = (keys: SQL, isItsItem: SQL): SQL => sql`
    select key::text, (
      select json_build_array(array_agg(list_key), array_agg(file_price), array_agg(typed_price))
      from ${stockItems} where ${isItsItem} and shown having count(*) > 0
    ) as prices from unnest(${keys}) key`;
  const byCard = select(listOf('uuid', placeholder('cardIds')), sql`card_id = key and card_id is not null`);
  const byName = select(listOf('int', placeholder('names')), sql`name_hash = key`);
  return db
    .select({ found: sql<Record<string, ItemPrices | null> | null>`json_object_agg(key, prices)` })
    .from(sql`(${byCard} union all ${byName}) found`)
    .prepare('item_prices');
});

/** By card id or name hash, the prices of everyone's items. It reads only the indexes, where they lie side by side. */
export const findPrices = async (
  db: Db,
  keys: { cardIds: string[]; names: number[] },
): Promise<Record<string, ItemPrices | null>> => only(await selectPrices(db).execute(keys)).found ?? {};

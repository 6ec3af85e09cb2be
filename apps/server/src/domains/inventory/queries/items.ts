import { and, desc, eq, getTableColumns, gt, inArray, or, sql } from 'drizzle-orm';

import { listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { askedKeys } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { SHOWN_ALIKE, type IdentityColumns, type ItemInList } from '../items';
import type { Listing } from '../listing';
import { printingsFitted, stockItems, stockLists, type ItemRow, type ListRow, type NewItemRow } from '../schema';
import { namedAsFields } from './fields';
import { isCurrent } from './lists';

const { placeholder } = sql;

/** The embedded database is one connection, so a ping waits for whichever page is being read or deleted. */
const PAGE_ITEMS = 400;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** A bulk statement need not wait for the disk: the next ordinary commit flushes everything before it. */
const withoutWaitingForDisk = sql`set_config('synchronous_commit', 'off', true)`;

export interface ItemKey {
  vendorId: string;
  itemId: string;
}

const selectByKeys = oncePer((db: Db) => {
  const { table, key } = askedKeys({ vendorId: 'uuid', itemId: 'uuid' });
  return db
    .select({ item: stockItems, list: stockLists })
    .from(table)
    .innerJoin(stockLists, and(eq(stockLists.vendorId, key.vendorId), isCurrent))
    .innerJoin(stockItems, and(eq(stockItems.listKey, stockLists.key), eq(stockItems.id, key.itemId)))
    .prepare('stock_items_by_id');
});

/** Those of these items that are in one of their vendor's lists, sold out or not. */
export function findItems(db: Db, keys: ItemKey[]): Promise<ItemInList[]> {
  return selectByKeys(db).execute({
    'keys.vendorId': keys.map(({ vendorId }) => vendorId),
    'keys.itemId': keys.map(({ itemId }) => itemId),
  });
}

/**
 * A list's items, or those changed after a `rev`, in the order of their ids.
 * Each page is `ItemRow`s as JSON, so that it can pass to the import thread unread.
 */
export async function* itemPages(
  db: Db,
  listKey: number,
  changedAfter?: number,
  afterId?: string,
): AsyncGenerator<string> {
  const isChanged =
    changedAfter === undefined ? undefined : sql`${stockItems.rev} > 0 and ${gt(stockItems.rev, changedAfter)}`;
  for (let after = afterId; ;) {
    const isWanted = and(eq(stockItems.listKey, listKey), isChanged, after ? gt(stockItems.id, after) : undefined);
    const { rows }: { rows: { items: string | null; last: string | null }[] } = await db.execute(sql`
      select json_agg(page order by id)::text as items, (array_agg(id order by id))[${PAGE_ITEMS}] as last from (
        select ${namedAsFields(getTableColumns(stockItems))} from ${stockItems}
        where ${isWanted} order by id limit ${PAGE_ITEMS}
      ) page`);
    const { items, last } = only(rows);
    if (items) yield items;
    if (!last) return;
    after = last;
  }
}

export async function insertItem(tx: Db, item: NewItemRow): Promise<ItemRow> {
  return only(await tx.insert(stockItems).values(item).returning());
}

const insertMany = oncePer((db: Db) =>
  db
    .insert(stockItems)
    .select(sql`${jsonRows(stockItems, placeholder('items'))}, ${withoutWaitingForDisk}`)
    .prepare('stage_stock_items'),
);

/** `items` are `NewItemRow`s as JSON. */
export async function stageItems(db: Db, items: string): Promise<void> {
  await insertMany(db).execute({ items });
}

export async function copyItems(db: Db, fromKey: number, { key, vendorId }: ListRow): Promise<void> {
  const owner = {
    listKey: sql<number>`${key}::int`.as('list_key'),
    vendorId: sql<string>`${vendorId}::uuid`.as('vendor_id'),
  };
  await db.insert(stockItems).select(
    db
      .select({ ...getTableColumns(stockItems), ...owner })
      .from(stockItems)
      .where(eq(stockItems.listKey, fromKey)),
  );
}

export const countStoredItems = async (db: Db, listKey: number): Promise<number> =>
  db.$count(stockItems, eq(stockItems.listKey, listKey));

/** Moves the items in stock, and the latest others to change. Each returns its listing if the catalogue lacks it. */
export function moveLiveItems(
  tx: Db,
  fromKey: number,
  toKey: number,
  emptyKept: number,
): Promise<{ unrecognised: Listing | null }[]> {
  const isInList = eq(stockItems.listKey, fromKey);
  const latestEmpty = tx
    .select({ id: stockItems.id })
    .from(stockItems)
    .where(and(isInList, eq(stockItems.qty, 0)))
    .orderBy(desc(stockItems.rev))
    .limit(emptyKept);
  return tx
    .update(stockItems)
    .set({ listKey: toKey })
    .where(and(isInList, or(gt(stockItems.qty, 0), inArray(stockItems.id, latestEmpty))))
    .returning({ unrecognised: sql<Listing | null>`case when ${printingsFitted} = 0 then listing end` });
}

export async function updateItem(tx: Db, { listKey, id }: ItemRow, change: Partial<ItemRow>): Promise<ItemRow> {
  const isIt = and(eq(stockItems.listKey, listKey), eq(stockItems.id, id));
  return only(await tx.update(stockItems).set(change).where(isIt).returning());
}

export async function updateIdentities(
  tx: Db,
  listKey: number,
  rev: number,
  identities: (IdentityColumns & { id: string })[],
): Promise<void> {
  await tx.execute(sql`
    update ${stockItems} item
    set card_id = given."cardId", possible_card_ids = given."possibleCardIds", name_hash = given."nameHash",
      category = given.category, reading = given.reading, rev = ${rev}
    from json_to_recordset(${JSON.stringify(identities)}::json)
      as given (id uuid, "cardId" uuid, "possibleCardIds" json, "nameHash" int, category text, reading json)
    where item.list_key = ${listKey} and item.id = any(${listOf(
      'uuid',
      identities.map(({ id }) => id),
    )}) and item.id = given.id`);
}

/**
 * Works out `shown` and `hiddenQty` afresh for these items, and for all in their list that are like them.
 * Typed prices and the file's are ranked apart, so that the cheapest are shown under any price rule.
 */
export async function chooseShown(db: Db, listKey: number, itemIds: string[]): Promise<void> {
  // `is not distinct from` keeps the planner from reading the whole list by its key.
  await db.execute(sql`
    with placed as (
      select sample.id as sample_id, alike.* from ${stockItems} sample, lateral (
        select ctid as address, qty, shown, hidden_qty, typed_price is null as by_rule, row_number() over (
          partition by typed_price is null order by qty = 0, coalesce(typed_price, file_price), id
        ) as place
        from ${stockItems}
        where name_hash = sample.name_hash and shown = any('{true,false}') and ${printingsFitted} = any('{0,1,2}')
          and vendor_id = sample.vendor_id and listing::text = sample.listing::text
          and (list_key, card_id) is not distinct from (sample.list_key, sample.card_id)
      ) alike
      where sample.list_key = ${listKey} and sample.id = any(${listOf('uuid', itemIds)})
    ), chosen as (
      select *, qty > 0 and place <= ${SHOWN_ALIKE} as is_shown, case when place > 1 then 0 else
        coalesce(sum(qty) filter (where place > ${SHOWN_ALIKE}) over (partition by sample_id, by_rule), 0) end as hides
      from placed
    )
    update ${stockItems} item set shown = is_shown, hidden_qty = hides from chosen
    where item.ctid = chosen.address and (chosen.shown, chosen.hidden_qty) <> (is_shown, hides)`);
}

export async function deleteItemsOf(db: Db, listKey: number): Promise<void> {
  // Walking the key, so that no page has to step over the rows that earlier ones deleted.
  for (let from: string | undefined = LOWEST_ID; from;) {
    const { rows }: { rows: { id: string }[] } = await db.execute(sql`
      with page as (
        select ctid, id, ${withoutWaitingForDisk} from ${stockItems}
        where list_key = ${listKey} and id >= ${from} order by id limit ${PAGE_ITEMS}
      ), gone as (delete from ${stockItems} where ctid = any(array(select ctid from page)))
      select id from page order by id desc limit 1`);
    from = rows[0]?.id;
  }
}

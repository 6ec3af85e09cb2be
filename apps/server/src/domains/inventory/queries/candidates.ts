import { getTableColumns, sql, type SQL } from 'drizzle-orm';

import { listOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { isVendorAttendance } from '../../shows';
import { attendances } from '../../shows/schema';
import type { IdentityColumns, VisibleColumns } from '../items';
import { isUnresolved, printingsFitted, stockItems, stockLists, type ItemRow, type ListRow } from '../schema';
import { namedAsFields } from './fields';
import { isCurrent } from './lists';

const { placeholder } = sql;

/** Whose stock is read: all who attend a show as vendors, or these vendors wherever they are. */
export type Vendors = { showId: string } | { vendorIds: string[] };

export interface CandidateSearch {
  /** The items that were resolved to these printings. */
  cardIds: string[];
  /** The items of these names that fit several printings. */
  ambiguousNames: number[];
  /** The items of these names that fit no printing, or several. */
  unresolvedNames: number[];
  /** All items of these names. */
  names: number[];
}

/** An item in stock, in a list that is not at home, that may match a want. */
export interface Candidate
  extends VisibleColumns, IdentityColumns, Pick<ItemRow, 'vendorId' | 'hiddenQty'>, Pick<ListRow, 'priceRule'> {
  listName: string;
  listedAt: string;
}

const IS_ASKED: Record<keyof CandidateSearch, SQL> = {
  cardIds: sql`card_id = any(${listOf('uuid', placeholder('cardIds'))}) and card_id is not null`,
  ambiguousNames: sql`name_hash = any(${listOf('int', placeholder('ambiguousNames'))}) and ${printingsFitted} = 2`,
  unresolvedNames: sql`name_hash = any(${listOf('int', placeholder('unresolvedNames'))}) and ${isUnresolved}`,
  names: sql`name_hash = any(${listOf('int', placeholder('names'))}) and ${printingsFitted} = any('{0,1,2}')`,
};

const vendorsAtShow = sql`array(select user_id from ${attendances} where show_id = ${placeholder('showId')} and ${isVendorAttendance} order by 1)`;

function prepareSearch(
  db: Db,
  name: string,
  branches: SQL[],
  prelude = sql``,
): { execute(values: Record<string, unknown>): Promise<{ found: Candidate[] | null }[]> } {
  const { listKey, picked: _picked, sold: _sold, rev: _rev, shown, ...read } = getTableColumns(stockItems);
  const columns = namedAsFields({
    ...read,
    listName: stockLists.name,
    listedAt: stockLists.createdAt,
    priceRule: stockLists.priceRule,
  });
  // `offset 0` keeps the order: item, then list.
  const select = (isAsked: SQL): SQL => sql`
    select ${columns} from ${stockItems}, lateral (
      select name, price_rule, created_at from ${stockLists} where key = ${listKey} and ${isCurrent} and at_show offset 0
    ) ${stockLists}
    where ${isAsked} and ${shown}`;
  return db
    .select({ found: sql<Candidate[] | null>`json_agg(found)` })
    .from(sql`(${prelude} ${sql.join(branches.map(select), sql` union all `)}) found`)
    .prepare(name);
}

/** With the vendors as a list, the index steps over everyone else's items. */
const prepareSearchOf = (db: Db, name: string, vendorIds: SQL): ReturnType<typeof prepareSearch> =>
  prepareSearch(
    db,
    name,
    Object.values(IS_ASKED).map(
      (isAsked) => sql`${isAsked} and ${stockItems.vendorId} = any((select ids from vendors)::uuid[])`,
    ),
    sql`with vendors as (select ${vendorIds} as ids)`,
  );

const isPaired = (column: SQL, type: string, keys: keyof CandidateSearch): SQL =>
  sql`(${column}, ${stockItems.vendorId}) in (
    select * from unnest(${listOf(type, placeholder(keys))}, ${listOf('uuid', placeholder(`${keys}Of`))}))`;

const statements = oncePer((db: Db) => ({
  atShow: prepareSearchOf(db, 'candidates_at_show', vendorsAtShow),
  paired: prepareSearch(db, 'paired_candidates', [
    sql`${isPaired(sql`card_id`, 'uuid', 'cardIds')} and card_id is not null`,
    sql`${isPaired(sql`name_hash`, 'int', 'ambiguousNames')} and ${printingsFitted} = 2`,
    sql`${isPaired(sql`name_hash`, 'int', 'unresolvedNames')} and ${isUnresolved}`,
    sql`${isPaired(sql`name_hash`, 'int', 'names')} and ${printingsFitted} = any('{0,1,2}')`,
  ]),
  ofVendors: prepareSearchOf(db, 'candidates_of_vendors', listOf('uuid', placeholder('vendorIds'))),
}));

/** One statement. An item comes twice if it is asked for by its printing and by its name. */
export async function findCandidates(db: Db, vendors: Vendors, search: CandidateSearch): Promise<Candidate[]> {
  const statement = statements(db)['showId' in vendors ? 'atShow' : 'ofVendors'];
  return only(await statement.execute({ ...vendors, ...search })).found ?? [];
}

/** The same, where each search has a few vendors of its own. */
export async function findCandidatesOfEach(
  db: Db,
  searches: (CandidateSearch & { vendorIds: string[] })[],
): Promise<Candidate[]> {
  const lists = (Object.keys(IS_ASKED) as (keyof CandidateSearch)[]).flatMap((keys) => {
    const pairs = searches.flatMap((search) =>
      search[keys].flatMap((key) => search.vendorIds.map((vendorId) => ({ key, vendorId }))),
    );
    return [
      [keys, pairs.map(({ key }) => key)],
      [`${keys}Of`, pairs.map(({ vendorId }) => vendorId)],
    ];
  });
  return only(await statements(db).paired.execute(Object.fromEntries(lists))).found ?? [];
}

const selectHolders = oncePer((db: Db) => {
  const select = (isAsked: SQL): SQL =>
    sql`select vendor_id from ${stockItems} where ${isAsked} and shown and vendor_id = any((select ids from vendors)::uuid[])`;
  return db
    .select({ ids: sql<string[] | null>`json_agg(vendor_id)` })
    .from(
      sql`(with vendors as (select ${vendorsAtShow} as ids) ${select(IS_ASKED.cardIds)} union ${select(IS_ASKED.ambiguousNames)}) found`,
    )
    .prepare('holders_at_show');
});

/** The vendors for whom `findCandidates` may find something. Items of one known printing are read from the index alone. */
export async function findHolders(
  db: Db,
  showId: string,
  search: Pick<CandidateSearch, 'cardIds' | 'ambiguousNames'>,
): Promise<string[]> {
  return only(await selectHolders(db).execute({ showId, ...search })).ids ?? [];
}

import type { Match, Want } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { listOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { inBatches } from '../../lib/lists';
import { attendances } from '../shows/schema';
import type { Listing } from './listing';
import { hashOf, rowId, showRow } from './rows';
import { fits, targetFor } from './rules/fit';
import type { Target } from './rules/target';
import { inventoryImports, inventoryRows } from './schema';

const SHOWN_ROWS = 3;
/** Keeps each query short, since on the embedded database a vendor's answer waits for it. */
const WANTS_PER_QUERY = { everyone: 5, some: 50 };
const INT = { min: -(2 ** 31), max: 2 ** 31 - 1 };

type Found = { importKey: number; nameHash: number; position: number; qty: number; listing: Listing };

const FOUND = sql.raw('import_key as "importKey", name_hash as "nameHash", position, qty - sold as qty, listing');

const nameHashesOf = oncePer(({ name, englishName = name }: Target) =>
  [...new Set([name.stem, englishName.stem])].map(hashOf),
);

/** The stretches of the index where a card's rows can be: under its number, and under none. */
function probesFor(target: Target): [nameHash: number, low: number, high: number][] {
  const numbers = target.number ? [...new Set([hashOf(target.number), hashOf('')])] : [undefined];
  return nameHashesOf(target).flatMap((name) =>
    numbers.map((number): [number, number, number] => [name, number ?? INT.min, number ?? INT.max]),
  );
}

/** Rows that name the number come first, then the cheapest with a price. */
const byPromise = ({ listing: a }: Found, { listing: b }: Found): number =>
  Number(!a.number) - Number(!b.number) || (a.price ?? Number.MAX_VALUE) - (b.price ?? Number.MAX_VALUE);

/** Whether a row is in the condition that was wished for: "Near Mint", which files also write as "NM". */
function isInCondition({ listing }: Found, wish: string | null | undefined): boolean {
  if (!wish || !listing.condition) return false;
  const [written, wished] = [listing.condition.toLowerCase(), wish.toLowerCase()];
  return written.startsWith(wished) || written === wished.replace(/(\S)\S*\s*/g, '$1');
}

/** The first row's price fills in the answer, so a copy in the wished condition goes before a cheaper one. */
const byWish = (a: Found, b: Found, wish: Want['condition']): number =>
  Number(isInCondition(b, wish)) - Number(isInCondition(a, wish));

function asMatch(rows: Found[], { condition }: Want): Match {
  return {
    qty: rows.reduce((sum, { qty }) => sum + qty, 0),
    rows: rows
      .sort((a, b) => byWish(a, b, condition) || byPromise(a, b) || a.position - b.position)
      .slice(0, SHOWN_ROWS)
      .map((row) => showRow(rowId(row), row.qty, row.listing)),
  };
}

function addTo<K>(groups: Map<K, Found[]>, key: K, row: Found): void {
  if (!groups.get(key)?.push(row)) groups.set(key, [row]);
}

type FoundInHall = [
  at: number,
  vendorId: string,
  importKey: number,
  nameHash: number,
  position: number,
  qty: number,
  listing: Listing,
];

// Each `offset` and `limit` pins the order: card, then import, then attendance.
// The rows travel as one JSON text, which takes half the time that sending them one by one does.
const findInHall = oncePer((db: Db) => {
  const probes = ['ats', 'names', 'lows', 'highs'].map((name) => listOf('int', sql.placeholder(name)));
  const among = listOf('uuid', sql.placeholder('among'));
  return db
    .select({
      rows: sql<string | null>`string_agg('[' || concat_ws(',', probe.at, '"' || stock.vendor_id || '"',
        found."importKey", probe.name, found.position, found.qty, found.listing) || ']', ',')`,
    })
    .from(
      sql`unnest(${sql.join(probes, sql`, `)}) as probe (at, name, low, high),
      lateral (
        select ${FOUND} from ${inventoryRows}
        where name_hash = probe.name and number_hash between probe.low and probe.high and sold < qty offset 0
      ) found,
      lateral (
        select vendor_id from ${inventoryImports}
        where key = found."importKey" and status = 'current' and (${among} is null or vendor_id in (select unnest(${among})))
        offset 0
      ) stock,
      lateral (
        select from ${attendances}
        where user_id = stock.vendor_id and show_id = ${sql.placeholder('showId')} and role = 'vendor' and left_at is null limit 1
      ) attending`,
    )
    .prepare('find_in_hall');
});

async function matchSome(
  ctx: Context,
  showId: string,
  wants: Want[],
  among: string[] | null,
): Promise<Map<string, Match>[]> {
  const searches = wants.map((want) => ({
    want,
    target: targetFor(ctx.catalog, want),
    byVendor: new Map<string, Found[]>(),
  }));
  const probes = searches.flatMap(({ target }, at) => probesFor(target).map((probe) => [at, ...probe]));
  const [ats, names, lows, highs] = [0, 1, 2, 3].map((column) => probes.map((probe) => probe[column]));
  const { rows } = only(await findInHall(ctx.db).execute({ ats, names, lows, highs, showId, among }));

  for (const [at, vendorId, importKey, nameHash, position, qty, listing] of JSON.parse(
    `[${rows ?? ''}]`,
  ) as FoundInHall[]) {
    const search = searches[at];
    if (search && fits(listing, search.want, search.target))
      addTo(search.byVendor, vendorId, { importKey, nameHash, position, qty, listing });
  }
  return searches.map(
    ({ byVendor, want }) => new Map(Array.from(byVendor, ([vendorId, found]) => [vendorId, asMatch(found, want)])),
  );
}

/** For each want, the matches of the vendors attending the show, or of those of them in `among`, by vendor. */
export async function matchShow(
  ctx: Context,
  showId: string,
  wants: Want[],
  among: string[] | null = null,
): Promise<Map<string, Match>[]> {
  const matches: Map<string, Match>[] = [];
  for (const some of inBatches(wants, among ? WANTS_PER_QUERY.some : WANTS_PER_QUERY.everyone))
    matches.push(...(await matchSome(ctx, showId, some, among)));
  return matches;
}

/** For each want, this vendor's match. */
export async function matchVendor(ctx: Context, vendorId: string, wants: Want[]): Promise<(Match | null)[]> {
  if (wants.length === 0) return [];
  const searches = wants.map((want) => ({ want, target: targetFor(ctx.catalog, want) }));
  const names = new Set(searches.flatMap(({ target }) => nameHashesOf(target)));

  const { rows } = await ctx.db.execute<Found>(sql`
    select ${FOUND} from ${inventoryRows}
    where import_key = (select key from ${inventoryImports} where vendor_id = ${vendorId} and status = 'current')
      and name_hash = any(${listOf('int', [...names])}) and sold < qty`);

  const byName = new Map<number, Found[]>();
  for (const row of rows) addTo(byName, row.nameHash, row);
  return searches.map(({ want, target }) => {
    const found = nameHashesOf(target)
      .flatMap((name) => byName.get(name) ?? [])
      .filter(({ listing }) => fits(listing, want, target));
    return found.length > 0 ? asMatch(found, want) : null;
  });
}

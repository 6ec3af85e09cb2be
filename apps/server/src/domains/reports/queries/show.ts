import type { Ask, IsoTime, ShowRole } from '@card-show/core';
import { sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { pings } from '../../pings/schema';

const SLICE = sql.raw('1000');

interface Sliced {
  /** A select whose rows have an indexed uuid `key`, with a where clause. */
  rows: SQL;
  key: SQL;
  /** One JSON value, selected from `slice`. */
  summary: SQL;
}

/** Sums up many rows in short statements, so that pings get their turn on the embedded database in between. */
async function* inSlices<Summary>(db: Db, { rows, key, summary }: Sliced): AsyncGenerator<Summary> {
  for (let isNext = sql`true`; ;) {
    const found = await db.execute<{ last: string | null; summary: Summary }>(sql`
      with slice as materialized (${rows} and ${isNext} order by ${key} limit ${SLICE})
      select (select ${key} from slice order by ${key} desc limit 1) as last, (${summary}) as summary`);
    const slice = only(found.rows);
    if (!slice.last) return;
    yield slice.summary;
    isNext = sql`${key} > ${slice.last}`;
  }
}

/** How many of the rows meet each condition. */
async function countInSlices(db: Db, of: Omit<Sliced, 'summary'>, conditions: SQL[]): Promise<number[]> {
  const counts = conditions.map((condition) => sql`count(*) filter (where ${condition})`);
  let totals = conditions.map(() => 0);
  for await (const slice of inSlices<number[]>(db, {
    ...of,
    summary: sql`select json_build_array${counts} from slice`,
  }))
    totals = totals.map((total, at) => total + (slice[at] ?? 0));
  return totals;
}

export async function countEverJoined(db: Db, showId: string, role: ShowRole): Promise<number> {
  const rows = sql`select distinct user_id from attendances where show_id = ${showId} and role = ${role}`;
  return only(await countInSlices(db, { rows, key: sql`user_id` }, [sql`true`]));
}

export async function countDeals(db: Db, showId: string): Promise<{ deals: number; sold: number }> {
  const rows = sql`select id, taken_back from deals where show_id = ${showId}`;
  const isSold = sql`exists (select from deal_lines where deal_id = slice.id and sale_id is not null offset 0)`;
  const [deals = 0, sold = 0] = await countInSlices(db, { rows, key: sql`id` }, [sql`not taken_back`, isSold]);
  return { deals, sold };
}

export async function countWalkUpSales(db: Db, showId: string): Promise<number> {
  const rows = sql`select id, walk_up, undone_at from sales where show_id = ${showId}`;
  return only(await countInSlices(db, { rows, key: sql`id` }, [sql`walk_up and undone_at is null`]));
}

/** Equal for the pings that ask for the same card on the same terms. It starts with the card's id and a space. */
export const sameAsk = sql<string>`(card->>'id') || ' ' || (any_printing, variant, grade, min_grade, raw_or_graded)::text`;

/** Some pings, column by column, which the database writes much faster than rows. */
type PingFacts = [ids: string[], asks: string[], collectorIds: string[], hours: number[], answered: boolean[]];

/** The hours count from `firstHour`. */
export function readPingFacts(db: Db, showId: string, firstHour: IsoTime): AsyncGenerator<PingFacts> {
  const rows = sql`
    select id, ${sameAsk} as ask, collector_id, first_have_at is not null as answered,
      floor(date_part('epoch', created_at - ${firstHour}::timestamptz) / 3600)::int as hour
    from pings where show_id = ${showId}`;
  const summary = sql`
    select json_build_array(array_agg(id), array_agg(ask), array_agg(collector_id), array_agg(hour), array_agg(answered))
    from slice`;
  return inSlices(db, { rows, key: sql`id`, summary });
}

/** What these pings asked for, by their ids. */
export async function findAsks(db: Db, pingIds: string[]): Promise<Map<string, Ask>> {
  const { id, card, anyPrinting, variant, grade, minGrade, rawOrGraded } = pings;
  const rows = await db
    .select({ id, card, anyPrinting, variant, grade, minGrade, rawOrGraded })
    .from(pings)
    .where(isAnyOf(id, pingIds));
  return new Map(rows.map(({ id: pingId, ...ask }) => [pingId, ask]));
}

import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { oncePer, type Context } from '../lib/context';
import { sharedReads, type Packed } from '../lib/sharedRead';

/**
 * Changes whenever a row behind a show's map is added, changed or deleted, whichever domain or process did it:
 * `xmin` is the transaction that last wrote a row. A table that the map comes to depend on must be added here.
 */
async function mapRevision(db: Db, showId: string): Promise<string> {
  const { rows } = await db.execute(sql`
    with entries as (select id, user_id, xmin as written from vendor_entries where show_id = ${showId})
    select count(*) as rows, sum(hashtext(written::text)) as writers from (
      select written from entries
      union all select xmin from shows where id = ${showId}
      union all select xmin from show_tables where show_id = ${showId}
      union all select xmin from binders where show_id = ${showId}
      union all select xmin from attendances where show_id = ${showId} and role = 'vendor' and left_at is null
      union all select xmin from users where id in (select user_id from entries)
      union all select xmin from table_holders where entry_id in (select id from entries)
      union all select xmin from buylist_entries where entry_id in (select id from entries)
    ) as behind`);
  return JSON.stringify(rows);
}

/** A view of a show's floor that a whole hall can ask for at once. It is built again only after a change. */
export function sharedByShow<View>(
  build: (db: Db, showId: string) => Promise<View>,
): (ctx: Context) => (showId: string) => Promise<Packed<View>> {
  return oncePer(({ db }: Context) =>
    sharedReads(
      (showId) => build(db, showId),
      (showId) => mapRevision(db, showId),
    ),
  );
}

import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { sharedReads, type Packed } from '../../lib/sharedRead';

const theShow = sql.placeholder('showId');
const ofEntries = (column: string): SQL =>
  sql`any(array(select ${sql.raw(column)} from vendor_entries where show_id = ${theShow}))`;

/** The rows behind a show's map, in parts that are each quick to read. A table that it comes to depend on goes here. */
const BEHIND_THE_MAP = [
  sql`select xmin from shows where id = ${theShow}
    union all select xmin from vendor_entries where show_id = ${theShow}
    union all select xmin from show_tables where show_id = ${theShow}
    union all select xmin from binders where show_id = ${theShow}
    union all select xmin from attendances where show_id = ${theShow} and role = 'vendor' and left_at is null`,
  sql`select xmin from users where id = ${ofEntries('user_id')}`,
  sql`select xmin from table_holders where entry_id = ${ofEntries('id')}`,
  sql`select xmin from buylist_entries where entry_id = ${ofEntries('id')}`,
];

const digests = oncePer((db: Db) =>
  BEHIND_THE_MAP.map((rows, part) =>
    db
      .select({ count: sql`count(*)`, writers: sql`sum(hashtext(xmin::text))` })
      .from(sql`(${rows}) behind`)
      .prepare(`map_revision_${part}`),
  ),
);

/**
 * Changes whenever a row behind a show's map is added, changed or deleted, whichever domain or process did it:
 * `xmin` is the transaction that last wrote a row.
 */
async function mapRevision(db: Db, showId: string): Promise<string> {
  const parts = [];
  for (const digest of digests(db)) parts.push(await digest.execute({ showId }));
  return JSON.stringify(parts);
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

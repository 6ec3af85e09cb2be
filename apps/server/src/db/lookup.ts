import { sql } from 'drizzle-orm';

import { batcher } from '../lib/batcher';
import { oncePer } from '../lib/oncePer';
import { listOf } from './columns';
import { isTransaction, type Db } from './database';

const MAX_KEYS = 500;
/** Node accepts one connection in each turn of its event loop, so without a pause a crowd would ask one by one. */
const CROWD_REST_MS = 10;

/** For a lookup whose key is a person's id followed by a show's. Select from `list`. */
export const personAtShow = {
  list: sql`unnest(${listOf('text', sql.placeholder('keys'))}) as asked(key)`,
  key: sql<string>`asked.key`,
  userId: sql`left(asked.key, 36)::uuid`,
  showId: sql`right(asked.key, 36)::uuid`,
};

type Values = Record<string, unknown>;

/**
 * A read by key that everybody makes at once when a hall reconnects. Callers who are waiting share one query,
 * which starts after they asked, so none sees older data than by asking alone.
 * `values` fill its other placeholders. They must suit every caller, as the time does: the latest caller's are used.
 */
export function sharedLookup<Row>(
  prepare: (db: Db) => { execute(values: { keys: string[] }): Promise<Row[]> },
  keyOf: (row: Row) => string | null,
  maxKeys = MAX_KEYS,
): (db: Db, key: string, values?: Values) => Promise<Row[]> {
  const lookups = oncePer((db: Db) => {
    const query = prepare(db);
    return batcher<{ key: string; values?: Values }, Row[]>(
      maxKeys,
      async (asked) => {
        const keys = asked.map(({ key }) => key);
        const found = new Map<string | null, Row[]>(keys.map((key) => [key, []]));
        const rows = await query.execute({ ...asked.at(-1)?.values, keys: [...found.keys()] as string[] });
        for (const row of rows) found.get(keyOf(row))?.push(row);
        return keys.map((key) => found.get(key) ?? []);
      },
      ({ wasCrowded }) => (wasCrowded && !isTransaction(db) ? CROWD_REST_MS : 0),
    );
  });
  return (db, key, values) => lookups(db)({ key, values });
}

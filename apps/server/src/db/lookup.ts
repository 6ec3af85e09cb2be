import { batcher } from '../lib/batcher';
import { oncePer } from '../lib/context';
import type { Db } from './database';

const MAX_KEYS = 500;

/**
 * A read by key that everybody makes at once when a hall reconnects. Callers who are waiting share one query,
 * which starts after they asked, so none sees older data than by asking alone.
 */
export function sharedLookup<Row>(
  prepare: (db: Db) => { execute(values: { keys: string[] }): Promise<Row[]> },
  keyOf: (row: Row) => string | null,
): (db: Db, key: string) => Promise<Row[]> {
  const lookups = oncePer((db: Db) => {
    const query = prepare(db);
    return batcher<string, Row[]>(MAX_KEYS, async (keys) => {
      const found = new Map<string | null, Row[]>(keys.map((key) => [key, []]));
      for (const row of await query.execute({ keys: [...new Set(keys)] })) found.get(keyOf(row))?.push(row);
      return keys.map((key) => found.get(key) ?? []);
    });
  });
  return (db, key) => lookups(db)(key);
}

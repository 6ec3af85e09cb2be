import { sql, type SQL } from 'drizzle-orm';

import { batched } from '../lib/batched';
import { oncePer } from '../lib/oncePer';
import { listOf } from './columns';
import { isTransaction, type Db } from './database';

const MAX_KEYS = 500;
/** Node accepts one connection in each turn of its event loop, so without a pause a crowd would ask one by one. */
export const CROWD_REST_MS = 10;

type LookupKey = string | Record<string, string>;
type Values = Record<string, unknown>;

/** The object keys of a `batchedLookup` as a table to select from or join, given each field's SQL type. */
export function askedKeys<Field extends string>(
  types: Record<Field, string>,
): { table: SQL; key: Record<Field, SQL<string>> } {
  const fields = Object.keys(types) as Field[];
  const lists = fields.map((field) => listOf(types[field], sql.placeholder(`keys.${field}`)));
  const columns = fields.map((field) => [field, sql`asked.${sql.identifier(field)}`]);
  return {
    table: sql`unnest${lists} as asked${fields.map((field) => sql.identifier(field))}`,
    key: Object.fromEntries(columns),
  };
}

/** Fills the placeholders that hold a batch's keys, each key once, and tells equal keys from others. */
function describeKeys(keys: LookupKey[]): { placeholders: Values; idOf(key: LookupKey | null): unknown } {
  const [first = ''] = keys;
  if (typeof first === 'string') return { placeholders: { keys: [...new Set(keys)] }, idOf: (key) => key };

  const fields = Object.keys(first);
  const idOf = (key: LookupKey | null): string => JSON.stringify(key, fields);
  const distinct = [...new Map(keys.map((key) => [idOf(key), key as Record<string, string>])).values()];
  const lists = fields.map((field) => [`keys.${field}`, distinct.map((key) => key[field])]);
  return { placeholders: Object.fromEntries(lists), idOf };
}

/**
 * `batched` for a prepared read by key: each caller gets the rows whose `keyOf` equals their key.
 * The statement finds string keys in the placeholder `keys`, and object keys (with no other fields) in `askedKeys`.
 * `values` fill its other placeholders. They must suit every caller, as the time does: the latest caller's are used.
 */
export function batchedLookup<Row, Key extends LookupKey = string>(
  prepare: (db: Db) => { execute(values: Values): Promise<Row[]> },
  keyOf: (row: Row) => Key | null,
  maxKeys = MAX_KEYS,
): (db: Db, key: Key, values?: Values) => Promise<Row[]> {
  const statementOn = oncePer(prepare);
  const find = batched<Db, { key: Key; values?: Values }, Row[]>(
    { maxSize: maxKeys, restMs: (db) => (isTransaction(db) ? 0 : CROWD_REST_MS) },
    async (db, asked) => {
      const keys = asked.map(({ key }) => key);
      const { placeholders, idOf } = describeKeys(keys);
      const ids = keys.map(idOf);
      const found = new Map<unknown, Row[]>(ids.map((id) => [id, []]));
      const rows = await statementOn(db).execute({ ...asked.at(-1)?.values, ...placeholders });
      for (const row of rows) found.get(idOf(keyOf(row)))?.push(row);
      return ids.map((id) => found.get(id) ?? []);
    },
  );
  return (db, key, values) => find(db, { key, values });
}

import { getTableColumns, is, SQL, sql, type Column, type Placeholder, type Table } from 'drizzle-orm';

function valueOrDefault(field: string, column: Column): SQL {
  const value = sql`given.${sql.identifier(field)}`;
  if (column.default === undefined) return value;
  return sql`coalesce(${value}, ${is(column.default, SQL) ? column.default : sql.param(column.default, column)})`;
}

/**
 * For a prepared insert of any number of rows: `db.insert(table).select(jsonRows(table, placeholder('rows')))`.
 * `rows` is a JSON list of `table.$inferInsert`. Values go to columns by name, and a missing or null one takes the
 * column's `default`. It does not fill an identity column.
 */
export function jsonRows(table: Table, rows: Placeholder | string): SQL {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([field, column]) => valueOrDefault(field, column));
  const types = columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`);
  return sql`select ${sql.join(values, sql`, `)} from json_to_recordset(${rows}::json) as given${types}`;
}

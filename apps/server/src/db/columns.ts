import { toIso, type IsoTime } from '@card-show/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as an ISO string. */
export const instant = customType<{ data: IsoTime; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => toIso(Date.parse(value)),
});

export const money = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(12, 2)',
  fromDriver: Number,
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** `column = any(list)`: one parameter however long the list, which may be a placeholder. */
export const isAnyOf = (column: SQLWrapper, list: readonly unknown[] | SQLWrapper): SQL =>
  sql`${column} = any(${Array.isArray(list) ? sql.param(list) : list})`;

/** The row of a statement that always returns one. */
export function only<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new Error('Expected a row');
  return rows[0];
}

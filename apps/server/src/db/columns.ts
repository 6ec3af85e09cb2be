import { toIso, type IsoTime } from '@card-show/core';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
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

/**
 * A list as one parameter, however long. The inner select hides its length from the planner,
 * which would otherwise plan a prepared statement afresh on every run.
 */
export const listOf = (type: string, list: readonly unknown[] | SQLWrapper): SQL =>
  sql`(select ${Array.isArray(list) ? sql.param(list) : list}::${sql.raw(type)}[])::${sql.raw(type)}[]`;

/** `column = any(list)`, where the list may be a placeholder. */
export const isAnyOf = (column: Column, list: readonly unknown[] | SQLWrapper): SQL =>
  sql`${column} = any(${listOf(column.getSQLType(), list)})`;

/** The row of a statement that always returns one. */
export function only<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new Error('Expected a row');
  return rows[0];
}

import { PAGE_LENGTH, type PageOf } from '@card-show/core';

/** One row more than a page tells whether another page follows. */
export const PAGE_FETCH = PAGE_LENGTH + 1;

/** The key that a page's rows stay below. */
export const pageStart = (before?: number): number => before ?? Number.MAX_SAFE_INTEGER;

/** From up to `length + 1` rows in falling order of their key. */
export function asPage<Row>(rows: Row[], keyOf: (row: Row) => number, length = PAGE_LENGTH): PageOf<Row> {
  const items = rows.slice(0, length);
  const last = items.at(-1);
  return { items, next: last && rows.length > length ? keyOf(last) : null };
}

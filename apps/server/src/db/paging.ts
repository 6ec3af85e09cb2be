import { PAGE_LENGTH, type PageOf } from '@card-show/core';

/** One row more than a page tells whether another page follows. */
export const PAGE_FETCH = PAGE_LENGTH + 1;

/** The key that a page's rows stay below. */
export const pageStart = (before?: number): number => before ?? Number.MAX_SAFE_INTEGER;

/** From up to `PAGE_FETCH` rows in falling order of their key. */
export function asPage<Row>(rows: Row[], keyOf: (row: Row) => number): PageOf<Row> {
  const items = rows.slice(0, PAGE_LENGTH);
  const last = items.at(-1);
  return { items, next: last && rows.length > PAGE_LENGTH ? keyOf(last) : null };
}

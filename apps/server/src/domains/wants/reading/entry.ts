import type { AskTerms, Category } from '@card-show/core';

/** One wanted card, in a list's own words. With neither words nor a number, it could not be read. */
export interface Entry {
  /** What the collector is shown of it. */
  text: string;
  /** What is wrong with one of its cells. */
  problem?: string;
  /** Left out where the list gives no count. */
  qty?: number;
  /** Its name, and whatever else a search for it would say. */
  words?: string;
  /** What its place in the line or its column shows to be the set and the number. */
  set?: string;
  number?: string;
  /** The whole line as a search, in case what was taken for a set is none. */
  asSearch?: string;
  /** The whole line as a search, in case what was taken for a count is the card's number or year. */
  withCount?: string;
  category?: Category;
  /** Words about the copy, such as "foil". */
  finish?: string;
  terms?: Partial<AskTerms>;
  maxPrice?: number;
}

export interface ListEntries {
  entries: Entry[];
  /** The lines that want nothing. */
  skipped: string[];
}

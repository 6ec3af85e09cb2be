import type { Category } from '@card-show/core';

import type { Listing } from '../listing';

/** One card or sealed product, in its source's words. */
export interface Entry extends Listing {
  category: Category;
  set: string;
  language: string;
  nameEn?: string;
  /** Its finishes or parallels, or none where they are unknown. */
  variants: string[];
}

/** In the order of merging. The first source to list a card gives it its wording, and so its id. */
export const SOURCE_KINDS = ['Scryfall', 'TCGCSV', 'checklist', 'export'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** Where a source's rows go. */
export interface Intake {
  add(kind: SourceKind, entry: Entry): void;
  skip(reason: string, example: string): void;
}

export const SKIPPED = {
  digital: 'Digital cards and code cards',
  otherGame: 'Rows that name no supported game',
  emptySet: 'Empty sets',
  noSet: 'Rows that name no set',
  unreadable: 'Rows that cannot be read',
  unplaced: 'Magic promos that the packs may hold under another set',
} as const;

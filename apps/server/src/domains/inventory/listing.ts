import type { Category, Grade } from '@card-show/core';

/**
 * One line of stock in its file's own words. It is judged against the catalogue when a ping comes,
 * not when it is imported, so packs added later apply to it too.
 */
export interface Listing {
  name: string;
  set?: string;
  setCode?: string;
  number?: string;
  year?: string;
  variant?: string;
  rarity?: string;
  condition?: string;
  language?: string;
  /** `other` is a game that the app does not cover. */
  category?: Category | 'other';
  grade?: Grade;
  price?: number;
  /** Its source always says when a card is foil or special, so silence means an ordinary copy. */
  plain?: true;
  /** The catalogue's name for it, where that has no English form to compare. */
  knownAs?: string;
}

export interface StockItem extends Listing {
  qty: number;
}

/** A stocked card that the catalogue lacks. Many files do not say which game a row is from. */
export interface UnlistedCard {
  category: Category | null;
  name: string;
  set: string | null;
  number: string | null;
  rarity: string | null;
  language: string | null;
}

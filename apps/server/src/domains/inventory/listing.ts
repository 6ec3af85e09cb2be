import type { Category, Grade, PriceRule } from '@card-show/core';

/** What a copy is, in its file's own words. They are kept, so that it can be identified anew when the packs change. */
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
  /** Such as `baseball`, where a column says so. */
  sport?: string;
  grade?: Grade;
  /** A slab whose file gives no grade. It is neither a raw card nor any one grade. */
  gradeUnknown?: true;
  /** Its source always says when a card is foil or special, so silence means an ordinary copy. */
  plain?: true;
}

/** One in-stock row of a file. */
export interface FileRow extends Listing {
  qty: number;
  price?: number;
  /** The file's market estimate, or else its cost. It only orders the preview, and is not kept. */
  worth?: number;
  cert?: string;
  location?: string;
  sku?: string;
  /** What only the app's own export says. Its `price` is the table's. */
  exported?: { list: string; atShow: boolean; priceRule?: PriceRule | null; filePrice?: number; priceTyped?: true };
}

/** A stocked card that the catalogue lacks. Many files do not say which game a row is from. */
export interface UnlistedCard {
  category: Category | null;
  name: string;
  set: string | null;
  number: string | null;
  rarity: string | null;
  language: string | null;
  /** A sports card, tidily written. Search shows all the spellings with one `key` as one card. */
  shownAs?: { key: string; name: string; set: string; number: string | null };
}

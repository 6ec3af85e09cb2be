import type { Card } from '@card-show/core';

import type { CatalogLookups, CatalogSet } from '../../catalog';
import type { Listing } from '../listing';
import { nameHashIn } from './identity';
import { readSportsTitle } from './sports/titles';

/** A card, made ready for comparing many items with it. */
export interface Target {
  card: Card;
  /** It is a catalogue printing, not a card that someone described or that only a vendor's stock has. */
  listed: boolean;
  variants: readonly string[];
  /** The card's own words, as a row would have them. */
  written: Listing;
  /** Every item that can match has one of these as its identity's `nameHash`. */
  nameHashes: number[];
  /** For any printing: another game has a card of this name. */
  nameIsShared?: () => boolean;
  /** For any printing: the target of one of the catalogue's, if it will do. */
  printing?(cardId: string): Target | null;
  /** For any printing of a comic's issue: all those that may do. Its name alone would bring in the whole series. */
  printingIds?: string[];
  /** Its category's sets. */
  sets(): readonly CatalogSet[];
}

export function targetOf(catalog: CatalogLookups, card: Card): Target {
  const { name, nameEn, category } = card;
  const printing = catalog.card(card.id);
  const [title] = category === 'sports' && !card.set ? readSportsTitle(name) : [];
  const written = { name, set: card.set ?? undefined, ...title, number: card.number ?? title?.number, category };
  // An item whose file names no game is filed under its name as it stands, and not as a player's.
  const hashes = [name, nameEn ?? name, written.name].flatMap((text) => [
    nameHashIn(category, text),
    nameHashIn(null, text),
  ]);
  return {
    card,
    listed: !!printing,
    variants: printing?.variants ?? [],
    written,
    nameHashes: [...new Set(hashes)],
    sets: () => catalog.sets(category),
  };
}

import type { Card, Category } from '@card-show/core';

import type { Listing } from '../listing';
import { hashName, readName } from './names';
import { readPlayer } from './sports/players';

/** Raise this when a rule changes what an item is taken for, so that stored items are identified again. */
export const RULES_VERSION = 4;

/** A title or a slab's label, parted into the cells that a tidy file would have. */
export type Reading = Pick<Listing, 'name' | 'set' | 'number' | 'variant' | 'language'>;

/** What an item was taken for when it was written. */
export interface Identity {
  /** The catalogue's printings that it may be. With several, its row cannot tell them apart. */
  cardIds: string[];
  /** Of one of the catalogue's names for it, or else of its own. */
  nameHash: number;
  category: Category | 'other' | null;
  reading?: Reading;
}

export const nameHashIn = (category: Identity['category'], name: string): number =>
  hashName(category === 'sports' ? readPlayer(name) : readName(name));

/** The identity of an item that is known to be this card. `listed` says whether the catalogue holds it. */
export function identityOf({ id, name, nameEn, category }: Card, listed: boolean): Identity {
  return { cardIds: listed ? [id] : [], nameHash: nameHashIn(category, nameEn ?? name), category };
}

import { numberKey, type Card } from '@card-show/core';

import type { CatalogSet } from '../../catalog/lookups';
import { readName, type CardName } from './names';

/** What the catalogue knows around a card. */
export interface Surroundings {
  /** It is a catalogue printing, not a card that someone described. */
  listed: boolean;
  variants: readonly string[];
  /** Its category's sets. */
  sets(): readonly CatalogSet[];
  /** The catalogue's printings of the same name, in every category and language. */
  kin(): readonly Card[];
}

/** A card, made ready for comparing many rows with it. */
export interface Target extends Surroundings {
  card: Card;
  name: CardName;
  englishName: CardName | undefined;
  number: string;
}

export function targetOf(card: Card, { listed, variants, sets, kin }: Surroundings): Target {
  const name = readName(card.name);
  const englishName = card.nameEn ? readName(card.nameEn) : undefined;
  const number = numberKey(card.number ?? (listed ? null : name.number));
  return { listed, variants, sets, kin, card, name, englishName, number };
}

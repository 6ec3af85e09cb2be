import { numberKey, type Card } from '@card-show/core';

import type { CatalogSet } from '../../catalog/lookups';
import { hashName, readName, type CardName } from './names';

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
  /** Every item that can match has one of these as its identity's `nameHash`. */
  nameHashes: number[];
}

export function targetOf(card: Card, { listed, variants, sets, kin }: Surroundings): Target {
  const name = readName(card.name);
  const englishName = card.nameEn ? readName(card.nameEn) : undefined;
  const number = numberKey(card.number ?? (listed ? null : name.number));
  const nameHashes = [...new Set([name, englishName ?? name].map(hashName))];
  return { listed, variants, sets, kin, card, name, englishName, number, nameHashes };
}

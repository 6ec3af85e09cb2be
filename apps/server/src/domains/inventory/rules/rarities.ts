import { foldText, type Category } from '@card-show/core';

import type { Listing } from '../listing';
import { memo } from './memo';
import { readName } from './names';

const KINDS =
  'quarter century|prismatic|platinum|starlight|starfoil|shatterfoil|mosaic|ghost|gold|premium|ultimate|ultra|super|secret|collectors|parallel|duel terminal|pharaohs';

/** A rarity among other folded words. */
export const RARITY_PHRASE = new RegExp(`\\b(?:(?:(?:${KINDS}) )*rare|common)\\b`, 'g');

const ABBREVIATIONS: Record<string, string> = {
  c: 'common',
  uc: 'uncommon',
  r: 'rare',
  sr: 'super',
  ur: 'ultra',
  scr: 'secret',
  sec: 'secret',
  utr: 'ultimate',
  cr: 'collectors',
  pcr: 'prismatic collectors',
  pur: 'prismatic ultimate',
  pscr: 'prismatic secret',
  qcsr: 'quarter century secret',
  qcr: 'quarter century secret',
  'quarter century': 'quarter century secret',
  'common short print': 'short print',
};
const SHORT_FORMS = new Map(Object.entries(ABBREVIATIONS));

export const rarityKey = memo((text) => {
  const words = foldText(text).replace(/(?<=.) rare\b/g, '');
  return SHORT_FORMS.get(words) ?? words;
});

/** Yu-Gi-Oh sellers also write the rarity as a variant or a tag: "Starfoil Rare", "(UTR)". */
export const rarityIn = memo((text) => {
  const words = foldText(text);
  const whole = SHORT_FORMS.has(words) || new RegExp(`^(?:(?:${KINDS}) ?)+$`).test(words);
  return rarityKey(whole ? words : (words.match(RARITY_PHRASE)?.[0] ?? ''));
});

/** TCGplayer's "Prismatic Ultimate Rare" is the catalogue's "Ultimate Rare", and a short print is a common. */
const loosely = (key: string): string =>
  key.replace(/^prismatic (?=ultimate|collectors)/, '').replace(/^(?:super )?short print$/, 'common');

export const raritiesAgree = (one: string, other: string): boolean =>
  loosely(rarityKey(one)) === loosely(rarityKey(other));

/** The key of the rarity that a row states, or nothing. */
export function rarityOf({ name, variant = '', rarity = '' }: Listing, category: Category): string {
  const asides = category === 'yugioh' ? [variant, ...readName(name).tags] : [];
  return rarityKey(rarity) || (asides.map(rarityIn).find(Boolean) ?? '');
}

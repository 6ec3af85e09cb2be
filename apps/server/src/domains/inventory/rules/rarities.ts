import { foldText } from '@card-show/core';

import type { Listing } from '../listing';
import { memo } from './memo';
import { readName } from './names';
import type { Target } from './target';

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

const rarityKey = memo((text) => {
  const words = foldText(text).replace(/(?<=.) rare\b/g, '');
  return SHORT_FORMS.get(words) ?? words;
});

/** Yu-Gi-Oh sellers also write the rarity as a variant or a tag: "Starfoil Rare", "(UTR)". */
const rarityIn = memo((text) => {
  const words = foldText(text);
  const whole = SHORT_FORMS.has(words) || new RegExp(`^(?:(?:${KINDS}) ?)+$`).test(words);
  return rarityKey(whole ? words : (words.match(RARITY_PHRASE)?.[0] ?? ''));
});

/** TCGplayer's "Prismatic Ultimate Rare" is the catalogue's "Ultimate Rare", and a short print is a common. */
const loosely = (key: string): string =>
  key.replace(/^prismatic (?=ultimate|collectors)/, '').replace(/^(?:super )?short print$/, 'common');

/** Sources word rarities differently, so one counts only between printings that share a set and a number. */
export function rarityFits(listing: Listing, { card, kin, listed }: Target, variant: string | null): boolean {
  const asides = card.category === 'yugioh' ? [listing.variant ?? '', ...readName(listing.name).tags] : [];
  const stated = rarityKey(listing.rarity ?? '') || asides.map(rarityIn).find(Boolean);
  if (!stated) return true;

  const asked = variant && card.category === 'yugioh' ? rarityIn(variant) : '';
  if (asked && loosely(asked) !== loosely(stated)) return false;
  const own = rarityKey(card.rarity ?? '');
  if (!own || own === stated) return true;

  if (!listed) return card.category !== 'yugioh' || loosely(stated) === loosely(own);

  const others = kin()
    .filter(({ set, number, language }) => set === card.set && number === card.number && language === card.language)
    .map(({ rarity }) => rarityKey(rarity ?? ''))
    .filter((key) => key !== own);
  return others.length === 0 || (!others.includes(stated) && loosely(stated) === loosely(own));
}

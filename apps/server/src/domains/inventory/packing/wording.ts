import { nameKey, type Category, type FoundCard } from '@card-show/core';

import { SET_ALIASES, type CatalogSet, type PackLine } from '../../catalog';
import { SEALED } from '../recognition/shelfIndex';
import { memo } from '../rules/memo';
import { bareName, readName } from '../rules/names';
import { resolveSet } from '../rules/sets';
import { partWords } from '../rules/sports/products';
import { marksOfCopy, readTreatment } from '../rules/treatments';
import type { Entry } from './entry';

const RARITIES: Partial<Record<Category, Record<string, string>>> = {
  mtg: { C: 'Common', U: 'Uncommon', R: 'Rare', M: 'Mythic', S: 'Special', L: 'Land', P: 'Promo', T: 'Token' },
  'one-piece': {
    C: 'Common',
    UC: 'Uncommon',
    R: 'Rare',
    SR: 'Super Rare',
    SEC: 'Secret Rare',
    L: 'Leader',
    PR: 'Promo',
  },
};

/** One Piece names with brackets of their own: "Mr.1 (Daz.Bonez)", "Miss Doublefinger(Zala)". */
const NAME_WITH_ALIAS = /^(?:Mr\. ?\d[^(]*|[^(]*[^(\s])\((?!Alternate|Parallel|SP\))[^)\d]+\)/;
const ERA = /^(?:SV|SWSH|SM|XY|ME)\d*(?::| -) /;
const SHADOWLESS = / \(Shadowless\)$/;

const wellKnownSets = memo((category): CatalogSet[] =>
  Object.keys(SET_ALIASES[category as Category] ?? {}).map((name) => ({ name, code: null, language: 'en' })),
);

/** The name for a set that the packs lack: one that other sellers' words for it lead to as well. */
export function newSetName({ category, set, language }: Entry): string {
  if (language !== 'en' && category !== 'mtg') return set;
  const short = { name: set.replace(ERA, '').replace(SHADOWLESS, ''), code: null, language };
  const [known] = resolveSet(category, wellKnownSets(category), set).named;
  return (known ?? resolveSet(category, [short], set).named[0])?.name ?? set;
}

/** With a number to tell printings apart, the name drops its tags. */
function nameOf({ name, number, category }: Entry): string {
  if (!number || category === 'sports') return name;
  return (category === 'one-piece' && NAME_WITH_ALIAS.exec(name)?.[0]) || bareName(name);
}

export function asPackLine(entry: Entry, set: CatalogSet): PackLine {
  const { category, rarity = '', language } = entry;
  const [, number, size] = /^(.+?)(?:\/(\d+))?$/.exec(entry.number ?? '') ?? [];
  return {
    name: nameOf(entry),
    set: set.name,
    setCode: set.code,
    number: number ?? null,
    setSize: size ? Number(size) : null,
    variants: [],
    rarity: RARITIES[category]?.[rarity] ?? (rarity.charAt(0).toUpperCase() + rarity.slice(1) || null),
    language,
    nameEn: entry.nameEn ?? null,
    year: Number.parseInt(entry.year ?? '') || null,
  };
}

/** An entry's finishes, with those of its name's tags that describe a copy of this card. */
export function variantsOf(entry: Entry, card: FoundCard): string[] {
  const { category, variants } = entry;
  if (entry.rarity === SEALED) return [];
  if (category === 'sports') return variants;
  const tags = readName(entry.name).tags.filter(
    (tag) =>
      (marksOfCopy([tag], category).length > 0 || /metal card/i.test(tag)) &&
      !nameKey(card.name).includes(nameKey(tag)),
  );
  const finishes = variants.length === 0 && tags.length > 0 ? [''] : variants;
  return finishes.map((written) => {
    // A One Piece card's art decides whether it is foil.
    let finish = category === 'one-piece' ? written.replace(/^(?:Foil|Normal)$/, '') : written;
    if (SHADOWLESS.test(entry.set))
      finish = finish.replace(/^(1st Edition)? ?(?:Unlimited|Normal)? ?/, '$1 Shadowless ');
    const [first = 'Normal', ...rest] = [finish.trim(), ...tags].filter(Boolean);
    return [first, ...rest.map((tag) => `(${tag})`)].join(' ');
  });
}

/** Equal for two wordings of one variant: "Holofoil" and "Unlimited Holo", or "Gold /10" and "Gold Prizm". */
export function variantKey(category: Category, variant: string): string {
  if (category === 'sports') return partWords(variant).toSorted().join(' ');
  const { finish = 'normal', edition = 'unlimited', marks } = readTreatment(variant);
  return [finish, edition, ...marks.toSorted()].join(' ');
}

import { foldText, nameKey, numberKey, type Card, type Category, type FoundCard } from '@card-show/core';

import type { CatalogSet } from '../../catalog';
import { hasAsianScript } from '../rules/languages';
import { readName, tagsIn } from '../rules/names';
import { hasCodedNumber } from '../rules/numbers';
import { raritiesAgree, rarityKey } from '../rules/rarities';
import { numberNamesSet, setsOf } from '../rules/sets';
import { differ, productText, sportsCardOf, sportsKey, type SportsCard } from '../rules/sports/sportsCard';
import type { Entry } from './entry';
import { newSetName } from './wording';

export type Printing = Omit<Card, 'id' | 'category'>;
export type PlacedSet = CatalogSet & { isNew?: true };

const asSportsCard = ({ name, set, number }: Printing): SportsCard =>
  sportsCardOf({ name, set: set ?? undefined, number: number ?? undefined });

/** Equal for two lines that are plainly one printing. */
export function printingKey(category: Category, printing: Printing): string {
  if (category === 'sports') {
    const card = asSportsCard(printing);
    return `${card.sport}|${sportsKey(card)}`;
  }
  const { name, nameEn, set, number, rarity, language } = printing;
  const named = number ? readName(nameEn ?? name).stem : nameKey(name);
  return [language, set, numberKey(number), named, category === 'yugioh' && rarityKey(rarity ?? '')].join('|');
}

export function placeSet(entry: Entry, sets: readonly CatalogSet[]): PlacedSet {
  const { category, language } = entry;
  if (category === 'sports') return { name: productText(entry), code: null, language };
  // Pokémon's codes recur between unlike sets.
  const found = setsOf(category === 'pokemon' ? { ...entry, setCode: undefined } : entry, category, () => sets);
  const meant = found?.named.length ? found.named : (found?.implied ?? []);
  const own = meant.filter((set) => set.language === language || category === 'mtg');
  const set = own.find(({ code }) => code === entry.setCode) ?? own[0];
  return set ?? { name: newSetName(entry), code: entry.setCode ?? null, language, isNew: true };
}

/** Recognition forgives a seller's slips. A source's entry is a card of its own unless the two truly agree. */
export function canBe(entry: Entry, set: PlacedSet, card: FoundCard): boolean {
  const { category, number, setCode, rarity } = entry;
  if (category === 'sports') return asSportsCard(card).words.every((word) => sportsCardOf(entry).words.includes(word));
  if (category === 'yugioh') return !rarity || !card.rarity || raritiesAgree(rarity, card.rarity);
  if (!number) return !!card.number;
  // A new set's reprint bears the number of the original.
  return !(set.isNew && setCode && hasCodedNumber(entry) && !numberNamesSet(number, setCode));
}

export const placeKey = ({ language, set, number }: Printing): string => [language, set, numberKey(number)].join('|');

/** Whether two lines at one number in one set are two sources' names for one card. */
export function isRenamed(line: Printing, card: Printing): boolean {
  if (!line.number || differ(line.setSize, card.setSize)) return false;
  const [one = '', other = ''] = [line, card].map(({ name, nameEn }) => foldText(nameEn ?? name));
  const sharesWord = one.split(' ').some((word) => word.length > 3 && other.split(' ').includes(word));
  return sharesWord || hasAsianScript(one) !== hasAsianScript(other);
}

/** The sets in which other sources keep the cards of one of TCGplayer's, as they do each half of a trainer kit. */
export function setsHolding(written: string, sets: readonly CatalogSet[]): string[] {
  const renamed = written
    .replace("McDonald's Promos", "McDonald's Collection")
    .replace('Alternate Art Promos', 'Yellow A Alternate');
  const isHalf = (name: string): boolean =>
    [written, name].every((text) => /trainer kit/i.test(text)) &&
    name[0] === written[0] &&
    tagsIn(name).some((half) => written.includes(half));
  return sets.map(({ name }) => name).filter((name) => name === renamed || isHalf(name));
}

const MAGIC_PROMOS = /\bpromos?\b|^prerelease\b/i;
const THE_LIST = /^the list\b/i;

/** TCGplayer divides and numbers these Magic sets in its own way. Some promos are numbered within their main set. */
export function mayBeFiledAs(line: Printing, card: Printing): boolean {
  const [own, other] = [line.set ?? '', card.set ?? ''];
  if (own === other) return false;
  if (THE_LIST.test(own)) return THE_LIST.test(other);
  return MAGIC_PROMOS.test(own) && (MAGIC_PROMOS.test(other) || numberKey(line.number) === numberKey(card.number));
}

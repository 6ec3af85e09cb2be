import type { Card, Category, Grade } from '@card-show/core';

import { i18n } from './i18n';
import { search } from './i18n/strings/search';

/** Any of a card's facts. A vendor's stock row has only some. */
type Printing = Partial<Pick<Card, 'set' | 'number' | 'setSize' | 'rarity' | 'language'>>;

export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

export const categoryLabel = (category: Category): string => i18n.t(`search:categories.${category}`);

export const gradeLabel = ({ company, value }: Grade): string => `${company} ${value}`;

const isNamedLanguage = (code: string): code is keyof typeof search.languages =>
  Object.keys(search.languages).includes(code);

const languageLabel = (code: string): string =>
  isNamedLanguage(code) ? i18n.t(`search:languages.${code}`) : code.toUpperCase();

/** The name, followed by the English one where it differs: "リザードンex (Charizard ex)". */
export function cardTitle({ name, nameEn }: { name: string; nameEn?: string | null }): string {
  return nameEn && nameEn !== name ? `${name} (${nameEn})` : name;
}

/** The number as it is printed: "4/102", "006/165", "#57", "OP01-120". */
export function numberLabel({ number, setSize }: Printing): string | null {
  if (!number) return null;
  if (!/^\d+[a-z*]?$/i.test(number)) return number;
  return setSize ? `${number}/${setSize}` : `#${number}`;
}

/** "Base Set · 4/102 · Rare · English", leaving out what is unknown. */
export function cardDetails(card: Printing): string {
  return joinFacts(card.set, numberLabel(card), card.rarity, card.language && languageLabel(card.language));
}

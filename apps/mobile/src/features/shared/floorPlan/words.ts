import { foldText, type Booth } from '@card-show/core';

import { i18n } from '../../../lib/i18n';

/** "Table B12", "Tables B12, B13", or "No table yet". */
export function tablesLine(labels: readonly string[], most = 4): string {
  if (labels.length === 0) return i18n.t('floor:noTable');
  const named = labels.slice(0, most).join(', ');
  const more = labels.length - most;
  return more > 0
    ? i18n.t('floor:tablesAndMore', { labels: named, more })
    : i18n.t('floor:tables', { count: labels.length, labels: named });
}

export const boothText = ({ businessName, tables }: Booth): string => `${businessName} ${tables.join(' ')}`;

const TABLE_WORD = /^(?:table|booth|stand)s?$/;

/** What a query requires: not the "table" of "table C3", nor the zeros and the set's size in "004/102". */
function requiredWords(query: string): string[] {
  const words = foldText(query.replace(/(\d)\s*\/\s*\S*/g, '$1'))
    .split(' ')
    .filter(Boolean)
    .map((word) => word.replace(/^0+(?=\d)/, ''));
  const telling = words.filter((word) => !TABLE_WORD.test(word));
  return telling.length > 0 ? telling : words;
}

/** Folds each item's text once, and returns the search: every typed word, in any order, ignoring case and accents. */
export function searchOver<T>(items: readonly T[], textOf: (item: T) => string): (query: string) => T[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = requiredWords(query);
    if (words.length === 0) return [...items];
    const folded = (texts ??= items.map((item) => foldText(textOf(item))));
    return items.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
  };
}

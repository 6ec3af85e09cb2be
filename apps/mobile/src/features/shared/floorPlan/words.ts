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

/** Folds each item's text once, and returns the search: every typed word, in any order, ignoring case and accents. */
export function searchOver<T>(items: readonly T[], textOf: (item: T) => string): (query: string) => T[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = foldText(query).split(' ').filter(Boolean);
    if (words.length === 0) return [...items];
    const folded = (texts ??= items.map((item) => foldText(textOf(item))));
    return items.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
  };
}

import { foldText, type MatchedRow } from '@card-show/core';

import { gradeLabel } from '../../lib/cardLabel';

const words = (text: string): string => foldText(text).replace(/\b0+(?=\d)/g, '');

/** Folding 20,000 rows is the slow part, so it is done at the first search and kept with the rows. */
const texts = new WeakMap<readonly MatchedRow[], string[]>();

function textsOf(rows: readonly MatchedRow[]): string[] {
  const known =
    texts.get(rows) ??
    rows.map(
      ({ name, set, number, variant, grade }) =>
        ` ${words([name, set, number, variant, grade && gradeLabel(grade)].join(' '))} `,
    );
  texts.set(rows, known);
  return known;
}

/** A test of whether the row at an index has every word typed. A number must start one of its words. */
export function stockFilter(rows: readonly MatchedRow[], query: string): (index: number) => boolean {
  const terms = words(query)
    .split(' ')
    .filter(Boolean)
    .map((term) => (/^\d/.test(term) ? ` ${term}` : term));
  if (terms.length === 0) return () => true;
  const all = textsOf(rows);
  return (index) => terms.every((term) => all[index]?.includes(term));
}

import { foldText, type MatchedRow } from '@card-show/core';

import { gradeLabel } from '../../../lib/cardLabel';

const words = (text: string): string => foldText(text).replace(/\b0+(?=\d)/g, '');

/** Folding 20,000 rows is the slow part, so it is done once and kept with the rows. */
const texts = new WeakMap<readonly MatchedRow[], string[]>();

const ROWS_PER_TURN = 1000;

/** The folded text of each row, after folding at most `more` of those that have none yet. */
function textsOf(rows: readonly MatchedRow[], more = Infinity): string[] {
  const known = texts.get(rows) ?? [];
  texts.set(rows, known);
  for (const { name, set, number, variant, grade } of rows.slice(known.length, known.length + more)) {
    known.push(` ${words([name, set, number, variant, grade && gradeLabel(grade)].join(' '))} `);
  }
  return known;
}

/** Folds the rows in short turns, so that the first letter typed need not wait. Returns a function that stops it. */
export function prepareSearch(rows: readonly MatchedRow[]): () => void {
  let timer = setTimeout(function turn() {
    if (textsOf(rows, ROWS_PER_TURN).length < rows.length) timer = setTimeout(turn);
  });
  return () => clearTimeout(timer);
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

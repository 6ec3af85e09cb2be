import type { Meaning } from './glossary';
import {
  entriesOf,
  postingEntry,
  postingSpan,
  postingsOf,
  postingStart,
  toPosting,
  wordMask,
  type SearchIndex,
} from './searchIndex';

/** For each entry that has a word, its places there as a bit mask. With `among`, only for those entries. */
function placesOf(index: SearchIndex, word: string, among?: Map<number, number>): Map<number, number> {
  const places = new Map<number, number>();
  const term = index.vocabulary.idOf(word);
  for (const posting of term === undefined ? [] : postingsOf(index, term)) {
    const entry = postingEntry(posting);
    if (postingSpan(posting) > 1 || among?.has(entry) === false) continue;
    places.set(entry, (places.get(entry) ?? 0) | (1 << postingStart(posting)));
  }
  return places;
}

/** Where a meaning's words stand in a row, as if they were one term of the index. */
export function postingsOfMeaning(index: SearchIndex, { words, column }: Meaning): number[] {
  // The words of variants, and of the traits after them, are indexed in no order.
  const isOrdered = (entry: number): boolean => entry < index.firstEntry.variants;
  let starts: Map<number, number> | undefined;
  for (const [offset, word] of words.entries()) {
    const next = new Map<number, number>();
    for (const [entry, places] of placesOf(index, word, starts)) {
      const possible = (isOrdered(entry) ? places >>> offset : places) & (starts?.get(entry) ?? places);
      if (possible !== 0) next.set(entry, possible);
    }
    starts = next;
  }

  const [from, to] = column ? entriesOf(index, column) : [0, Infinity];
  return [...(starts ?? [])]
    .filter(([entry]) => entry >= from && entry < to && (!column || index.entryWords[entry] === wordMask(words)))
    .map(([entry, places]) =>
      toPosting(entry, { start: 31 - Math.clz32(places & -places), span: words.length }, false),
    );
}

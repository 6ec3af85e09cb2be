import { isDigit, readText, type Phrase, type Term } from './terms';
import { FILLER_WORDS, NUMERALS } from './wording';

// These marks keep derived terms in corners of the vocabulary that no typed word starts, or comes within two slips of.
export const initialsTerm = (letters: string): string => `^^^${letters}`;
/** Backwards, so that words which end alike are neighbours. */
export const endingTerm = (word: string): string => `$$$${[...word].reverse().join('')}`;

export const SHORTEST_ENDING = 4;
const MOST_INITIALS = 8;
const BETWEEN_PARTS = /[,:] | [-–/]+ | [([]/;

/** A word's share of the initials, in each way to write them: FFVII and FF7. */
function lettersOf(word: string, isFirst: boolean): [asPrinted: string, inDigits: string] {
  const value = isFirst ? undefined : NUMERALS.get(word);
  if (value) return [word, String(value)];
  const letters = isDigit(word[0]) ? word : word.charAt(0);
  return [letters, letters];
}

function initialsOfRun(words: string[], start: number, end: number): Term[] {
  const run = words.slice(start, end);
  if (run.length < 2 || run.length > MOST_INITIALS || !/^[a-z]/.test(run[0] as string)) return [];
  const telling = run.filter((word) => !FILLER_WORDS.has(word));
  const forms = telling.length === run.length ? [run] : [run, telling, run[0] === 'the' ? run.slice(1) : []];
  const texts = forms
    .filter(({ length }) => length > 1)
    .map((form) => form.map((word, at) => lettersOf(word, at === 0)))
    .flatMap((letters) => [0, 1].map((way) => letters.map((ways) => ways[way]).join('')));
  return [...new Set(texts)].map((text) => ({ text: initialsTerm(text), start, span: run.length }));
}

/**
 * The initials of a name and of each of its parts: BLS, and BLSEOTB, for "Black Luster Soldier - Envoy of the Beginning".
 * A title is also known by how a part begins or ends: GTA, MW2.
 */
export function initialsOf(text: string, { words }: Phrase, isTitle: boolean): Term[] {
  const parts = text.split(BETWEEN_PARTS);
  const lengths = parts.length > 1 ? parts.map((part) => readText(part).words.length) : [words.length];
  const runs: [number, number][] = parts.length > 1 ? [[0, words.length]] : [];
  let start = 0;
  for (const length of lengths) {
    const end = start + length;
    runs.push([start, end]);
    if (isTitle) for (let cut = start + 1; cut < end; cut++) runs.push([start, cut], [cut, end]);
    start = end;
  }
  return runs.flatMap((run) => initialsOfRun(words, ...run));
}

/** Names are clipped to their ends: "goyf", "karp". */
export const endingsOf = ({ words }: Phrase): Term[] =>
  words.flatMap((word, start) =>
    word.length > SHORTEST_ENDING + 1 && /^[a-z]+$/.test(word) ? [{ text: endingTerm(word), start, span: 1 }] : [],
  );

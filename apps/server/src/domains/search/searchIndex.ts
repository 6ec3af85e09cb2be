import { foldText } from '@card-show/core';

import { COLUMNS, columnValues, fillBuckets, type Buckets, type CardTable, type ColumnName } from '../catalog';
import { isDigit, readPhrase, type Phrase, type Term } from './terms';
import { Vocabulary } from './vocabulary';
import { FILLER_WORDS, LANGUAGE_WORDS, NICKNAMES } from './wording';

/**
 * An inverted index over a table's distinct values, which are far fewer than its rows.
 * An entry is one value of one column: the column's `firstEntry` plus the value's code.
 */
export interface SearchIndex {
  table: CardTable;
  firstEntry: Record<ColumnName, number>;
  /** For each entry, the positions of its words, less fillers, as a bit mask. Zero for a missing value. */
  entryWords: Uint32Array;
  vocabulary: Vocabulary;
  /** For each term, its postings. */
  postings: Buckets;
  /** For each row, a small score that orders the printings which fit a query equally well. */
  prior: Float32Array;
  /** Where only some rows may be shown. */
  isStocked?(row: number): boolean;
}

// A posting is 21 bits of entry, 5 of first word, 5 of word count, and 1 that marks a nickname.
const toPosting = (entry: number, { start, span }: Term, nickname: boolean): number =>
  ((entry << 11) | (start << 6) | (span << 1) | Number(nickname)) >>> 0;
export const postingEntry = (posting: number): number => posting >>> 11;
export const postingStart = (posting: number): number => (posting >>> 6) & 31;
export const postingSpan = (posting: number): number => (posting >>> 1) & 31;
export const isNickname = (posting: number): boolean => (posting & 1) === 1;

const read = (text: string): Phrase => readPhrase(text.split(/\s+/));
const eachWord = ({ words }: Phrase): Term[] => words.map((text, start) => ({ text, start, span: 1 }));
const loose = (words: Iterable<string>): Term[] => [...words].map((text) => ({ text, start: 0, span: 1 }));

function initials({ words }: Phrase, fewestWords: number): Term[] {
  if (words.length < fewestWords || words.some((word) => isDigit(word[0]))) return [];
  return [{ text: words.map((word) => word[0]).join(''), start: 0, span: words.length }];
}

/** The terms that find a value, and the nicknames that find it less surely. */
function termsOf(column: ColumnName, phrase: Phrase): [terms: Term[], nicknames: Term[]] {
  const words = eachWord(phrase);
  const terms = [...words, ...phrase.joined];
  const nicknames: Term[] = [];
  for (const term of terms) {
    const text = NICKNAMES.get(term.text);
    if (text) nicknames.push({ ...term, text });
  }
  switch (column) {
    case 'variants':
      return [loose(new Set(phrase.words)), loose(nicknames.map(({ text }) => text))];
    case 'language':
      return [loose(phrase.words.flatMap((code) => read(LANGUAGE_WORDS.get(code) ?? code).words)), []];
    case 'year':
      return [words, loose(phrase.words.map((year) => String(Number(year.slice(-2)))))];
    case 'setCode':
      // The 1 of OP-01 is not a code.
      return [terms.filter(({ text, span }) => span === words.length || !isDigit(text[0])), []];
    case 'number': {
      // The 23 of TG23, and the 1 of LOB-EN001.
      const last = words.at(-1);
      const digits = last?.text.match(/^\D*(\d+)\D*$/)?.[1];
      return [terms, last && digits && digits !== last.text ? [{ ...last, text: digits }] : []];
    }
    case 'set':
      return [terms, [...nicknames, ...initials(phrase, 3)]];
    case 'rarity':
      return [terms, initials(phrase, 2)];
    default:
      return [terms, nicknames];
  }
}

function phraseOf(value: string | number | string[]): Phrase {
  if (!Array.isArray(value)) return read(String(value));
  return { words: foldText(value.join(' ')).match(/\S+/g) ?? [], chunkOf: [], joined: [] };
}

/** Much-printed names first, then English, rookie cards, and the original printing. */
function priors(table: CardTable): Float32Array {
  const { name, language, rarity, year, number, setCode } = table.columns;
  const printings = new Uint32Array(name.offsets.length);
  for (const code of name.codes) (printings[code] as number)++;
  const english = columnValues(table, 'language').indexOf('en');
  const rookie = columnValues(table, 'rarity').indexOf('Rookie Card');
  const years = columnValues(table, 'year');
  // A reprint keeps its first number, so OP01-120 is an original only in OP-01.
  const codes = columnValues(table, 'setCode').map((code) => code?.replace('-', ''));
  const prefixes = columnValues(table, 'number').map((text) => text?.split('-')[0] ?? null);
  return new Float32Array(table.size).map(
    (_, row) =>
      0.012 * Math.log2(printings[name.codes[row] as number] as number) +
      (language.codes[row] === english ? 0.03 : 0) +
      (rarity.codes[row] === rookie ? 0.01 : 0) +
      (prefixes[number.codes[row] as number] === codes[setCode.codes[row] as number] ? 0.005 : 0) +
      0.00002 * (2100 - (years[year.codes[row] as number] ?? 2100)),
  );
}

/** An index as plain data, which can be stored. */
export type IndexData = Pick<SearchIndex, 'firstEntry' | 'entryWords' | 'postings' | 'prior'> & { terms: string[] };

export function openIndex(table: CardTable, { terms, ...data } = indexData(table)): SearchIndex {
  return { ...data, table, vocabulary: new Vocabulary(terms) };
}

export function indexData(table: CardTable): IndexData {
  const firstEntry = {} as Record<ColumnName, number>;
  const entryWords: number[] = [];
  const termIds = new Map<string, number>();
  const homes: number[] = [];
  const postings: number[] = [];
  const post = (term: Term, nickname: boolean): void => {
    let id = termIds.get(term.text);
    if (id === undefined) termIds.set(term.text, (id = termIds.size));
    homes.push(id);
    postings.push(toPosting(entryWords.length, term, nickname));
  };

  for (const column of COLUMNS) {
    firstEntry[column] = entryWords.length;
    for (const value of columnValues(table, column)) {
      const phrase = phraseOf(value ?? '');
      const [terms, nicknames] = termsOf(column, phrase);
      for (const term of terms) post(term, false);
      for (const term of nicknames) post(term, true);
      entryWords.push(phrase.words.reduce((mask, word, at) => (FILLER_WORDS.has(word) ? mask : mask | (1 << at)), 0));
    }
  }

  const sorted = [...termIds.keys()].sort();
  const places = new Uint32Array(sorted.length);
  sorted.forEach((text, place) => (places[termIds.get(text) as number] = place));
  return {
    firstEntry,
    entryWords: new Uint32Array(entryWords),
    terms: sorted,
    postings: fillBuckets(
      sorted.length,
      homes.map((id) => places[id] as number),
      postings,
    ),
    prior: priors(table),
  };
}

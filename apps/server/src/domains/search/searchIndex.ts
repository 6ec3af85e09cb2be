import { foldText, type Category } from '@card-show/core';

import { COLUMNS, columnValues, fillBuckets, type Buckets, type CardTable } from '../catalog';
import { endingsOf, initialsOf } from './shortForms';
import { isDigit, readText, type Phrase, type Term } from './terms';
import { traitCodes, TRAITS } from './traits';
import { Vocabulary } from './vocabulary';
import { FILLER_WORDS, LANGUAGE_WORDS, NICKNAMES } from './wording';

/** A table's columns, and the one that search adds. */
export const FIELDS = [...COLUMNS, 'trait'] as const;
export type Field = (typeof FIELDS)[number];

/**
 * An inverted index over a table's distinct values, which are far fewer than its rows.
 * An entry is one value of one column: the column's `firstEntry` plus the value's code.
 */
export interface SearchIndex {
  table: CardTable;
  traits: Uint32Array;
  firstEntry: Record<Field, number>;
  /** For each entry, the positions of its words, less fillers, as a bit mask. Zero for a missing value. */
  entryWords: Uint32Array;
  vocabulary: Vocabulary;
  /** For each term, its postings. */
  postings: Buckets;
  /** For each row, a small score that orders the printings which fit a query equally well. */
  prior: Float32Array;
  /** In an index of vendors' stock: whether a row may be shown. */
  isStocked?(row: number): boolean;
}

export const codesOf = ({ table, traits }: SearchIndex, field: Field): Uint32Array =>
  field === 'trait' ? traits : table.columns[field].codes;

export function entriesOf({ table, firstEntry }: SearchIndex, field: Field): [from: number, to: number] {
  const count = field === 'trait' ? TRAITS.length : table.columns[field].offsets.length - 1;
  return [firstEntry[field], firstEntry[field] + count];
}

export const wordMask = (words: string[]): number =>
  words.reduce((mask, word, at) => (FILLER_WORDS.has(word) ? mask : mask | (1 << at)), 0);

// A posting is 21 bits of entry, 5 of first word, 5 of word count, and 1 that marks a nickname.
export const toPosting = (entry: number, { start, span }: Omit<Term, 'text'>, nickname: boolean): number =>
  ((entry << 11) | (start << 6) | (span << 1) | Number(nickname)) >>> 0;
export const postingEntry = (posting: number): number => posting >>> 11;
export const postingStart = (posting: number): number => (posting >>> 6) & 31;
export const postingSpan = (posting: number): number => (posting >>> 1) & 31;
export const isNickname = (posting: number): boolean => (posting & 1) === 1;

export const postingsOf = ({ postings: { starts, items } }: SearchIndex, term: number): Uint32Array =>
  items.subarray(starts[term], starts[term + 1]);

const eachWord = ({ words }: Phrase): Term[] => words.map((text, start) => ({ text, start, span: 1 }));
const loose = (words: Iterable<string>): Term[] => [...words].map((text) => ({ text, start: 0, span: 1 }));

function initials({ words }: Phrase, fewestWords: number): Term[] {
  if (words.length < fewestWords || words.some((word) => isDigit(word[0]))) return [];
  return [{ text: words.map((word) => word[0]).join(''), start: 0, span: words.length }];
}

/** The terms that find a value, and the nicknames that find it less surely. */
function termsOf(column: Field, phrase: Phrase): [terms: Term[], nicknames: Term[]] {
  const words = eachWord(phrase);
  const terms = [...words, ...phrase.joined];
  const nicknames: Term[] = [];
  for (const term of terms) {
    const text = NICKNAMES.get(term.text);
    if (text) nicknames.push({ ...term, text });
  }
  switch (column) {
    case 'trait':
    case 'variants':
      return [loose(new Set(phrase.words)), loose(nicknames.map(({ text }) => text))];
    case 'language':
      return [loose(phrase.words.flatMap((code) => readText(LANGUAGE_WORDS.get(code) ?? code).words)), []];
    case 'year':
      return [words, loose(phrase.words.map((year) => String(Number(year.slice(-2)))))];
    case 'setCode': {
      // Neither half of OP-01 is a code: OP-13 would find card 13 of every OP set.
      const isNumbered = isDigit(phrase.words[1]?.[0]) && !/\d/.test(phrase.words[0] ?? '');
      return [terms.filter(({ text, span }) => span === words.length || !(isNumbered || isDigit(text[0]))), []];
    }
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

const TITLED: Category[] = ['comics', 'video-games'];

function shortFormsOf(category: Category, field: Field, text: string, phrase: Phrase): Term[] {
  if (field === 'set') return category === 'comics' ? [] : initialsOf(text, phrase, false);
  if (field !== 'name' && field !== 'nameEn') return [];
  return [...initialsOf(text, phrase, TITLED.includes(category)), ...endingsOf(phrase)];
}

function phraseOf(value: string | number | string[]): Phrase {
  if (!Array.isArray(value)) return readText(String(value));
  return { words: foldText(value.join(' ')).match(/\S+/g) ?? [], chunkOf: [], joined: [] };
}

const INSERT = / - (?!.*\b(?:series(?: \w+)?|base set)$)/i;

/** Much-printed names first, then English, rookie cards, base sets, the original printing and its usual rarity. */
function priors(table: CardTable): Float32Array {
  const { name, language, rarity, year, number, set, setCode } = table.columns;
  const [printings, ofRarity] = [name, rarity].map(({ codes, offsets }) => {
    const counts = new Uint32Array(offsets.length);
    for (const code of codes) (counts[code] as number)++;
    return counts;
  }) as [Uint32Array, Uint32Array];
  const english = columnValues(table, 'language').indexOf('en');
  const rookie = columnValues(table, 'rarity').indexOf('Rookie Card');
  const years = columnValues(table, 'year');
  // A reprint keeps its first number, so OP01-120 is an original only in OP-01, and P-014 among the promos.
  const promoCode = table.category === 'one-piece' ? 'P' : undefined;
  const codes = columnValues(table, 'setCode').map((code) => code?.replace('-', '') ?? promoCode);
  const prefixes = columnValues(table, 'number').map((text) => text?.split('-')[0] ?? null);
  const inserts = columnValues(table, 'set').map((text) => table.category === 'sports' && INSERT.test(text ?? ''));
  return new Float32Array(table.size).map(
    (_, row) =>
      0.012 * Math.log2(printings[name.codes[row] as number] as number) +
      (language.codes[row] === english ? 0.03 : 0) +
      (rarity.codes[row] === rookie ? 0.01 : 0) +
      (inserts[set.codes[row] as number] ? -0.008 : 0) +
      // Figures take their names from players and characters, whose cards are wanted more often.
      (table.category === 'funko' ? -0.05 : 0) +
      (prefixes[number.codes[row] as number] === codes[setCode.codes[row] as number] ? 0.005 : 0) +
      0.00002 * (2100 - (years[year.codes[row] as number] ?? 2100)) +
      0.000001 * Math.log2(ofRarity[rarity.codes[row] as number] as number),
  );
}

/** An index as plain data, which can be stored. */
export type IndexData = Pick<SearchIndex, 'traits' | 'firstEntry' | 'entryWords' | 'postings' | 'prior'> & {
  terms: string[];
};

export function openIndex(table: CardTable, { terms, ...data }: IndexData): SearchIndex {
  return { ...data, table, vocabulary: new Vocabulary(terms) };
}

/** Stock is indexed as its vendors wrote it: it has no short forms, and repeating a name does not raise it. */
export function indexData(table: CardTable, { isStock = false } = {}): IndexData {
  const firstEntry = {} as Record<Field, number>;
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

  for (const column of FIELDS) {
    firstEntry[column] = entryWords.length;
    for (const value of column === 'trait' ? TRAITS : columnValues(table, column)) {
      const phrase = phraseOf(value ?? '');
      const [terms, nicknames] = termsOf(column, phrase);
      for (const term of terms) post(term, false);
      for (const term of nicknames) post(term, true);
      if (!isStock && typeof value === 'string') {
        for (const term of shortFormsOf(table.category, column, value, phrase)) post(term, false);
      }
      entryWords.push(wordMask(phrase.words));
    }
  }

  const sorted = [...termIds.keys()].sort();
  const places = new Uint32Array(sorted.length);
  sorted.forEach((text, place) => (places[termIds.get(text) as number] = place));
  return {
    traits: traitCodes(table),
    firstEntry,
    entryWords: new Uint32Array(entryWords),
    terms: sorted,
    postings: fillBuckets(
      sorted.length,
      homes.map((id) => places[id] as number),
      postings,
    ),
    prior: isStock ? new Float32Array(table.size) : priors(table),
  };
}

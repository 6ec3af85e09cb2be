import { nameKey, numberKey, type Category } from '@card-show/core';

import { cell, type CardTable } from '../catalog';
import { chooseCard, type Candidate, type IdentifiedCard } from './chooseCard';
import type { Glossaries, Glossary } from './glossary';
import { findHits, spellingOf, type Spelling } from './hits';
import { isRequired, readQuery, type Query, type Token } from './query';
import { requiredTokens, tokensByRow } from './rank';
import { scorerFor, type Scorer } from './scoring';
import type { Field, SearchIndex } from './searchIndex';
import { ROOKIE_WORDS } from './wording';

/** A search that nobody picks a result from. */
export interface CardLookup {
  q: string;
  category?: Category | null;
  /** What is known for certain: the names of the sets that it may be in, and its number. */
  sets?: string[];
  number?: string;
  /** A name is not enough: the words must place the card in a set. */
  inNamedSet?: boolean;
}

const OF_A_PRINTING: Field[] = ['set', 'setCode', 'number', 'year', 'rarity'];
/** People write "griffey" and "ocarina of time". */
const NAMES_ARE_SHORTENED: Category[] = ['sports', 'video-games'];
const CODED_NUMBER = /^[a-z][a-z\d]*-[a-z]*\d{2}/i;
/** Outweighs a printing's prior, and nothing else. */
const SPELLED_ALIKE = 0.09;
/** Tells 227* from 227. */
const NUMBERED_ALIKE = 0.004;
/** A word of this length may have a slip in it. */
const LONG_WORD = 7;
/** So may one of this length, if the catalogue has no such word and this many others bear it out. */
const SHORT_SLIP = { length: 4, witnesses: 2 };
/** Figures take their names from players and characters, whose cards are wanted more often. */
const FIGURE_HANDICAP = 0.5;

/** Judges each of a column's values once, however many rows have it. */
function byValue(table: CardTable, column: 'name' | 'set' | 'number', test: (value: string) => boolean) {
  const known = new Map<number | undefined, boolean>();
  return (row: number): boolean => {
    const code = table.columns[column].codes[row];
    if (!known.has(code)) known.set(code, test(cell(table, column, row) ?? ''));
    return !!known.get(code);
  };
}

interface SaidWord {
  text: string;
  column: Field;
  spelling: Spelling;
}

const isName = (column?: Field): boolean => column === 'name' || column === 'nameEn';

/** The words that say something of the row last scored. Nothing if one of them is too far from it. */
function wordsSaid({ tokens }: Query, scorer: Scorer, hasSetSize: () => boolean): SaidWord[] | undefined {
  const said: SaidWord[] = [];
  for (const [at, token] of tokens.entries()) {
    const place = scorer.placeOf(at);
    const spelling = place && spellingOf(token.text, place.sureness);
    if (token.role === 'setSize' && place?.column !== 'setSize' && hasSetSize()) return undefined;
    const isRookie = place?.column === 'rarity' && ROOKIE_WORDS.has(token.text);
    if (!isRequired(token) && !isName(place?.column) && !isRookie && place?.column !== 'setSize') continue;
    if (!place || !spelling) return undefined;
    said.push({ text: token.text, column: place.column, spelling });
  }
  return said;
}

/** Whether the rest of a line bears out its loosely written words. A number within a set bears out the most. */
function isBorneOut(words: SaidWord[], { q, category }: CardLookup, isPlaced: boolean): boolean {
  if (words.filter(({ spelling }) => spelling === 'slip' || spelling === 'begun').length > 1) return false;
  return words.every(({ text, column, spelling }) => {
    if (spelling === 'whole') return true;
    if (spelling === 'begun') return isPlaced && isName(column);
    // One letter makes another code, and a saying such as "manga" stands for several numbers.
    if (column === 'number' || column === 'setCode') return false;
    if (spelling === 'slip') return text.length >= LONG_WORD || words.length > SHORT_SLIP.witnesses;
    if (isPlaced || category === 'comics') return true;
    // Pokémon's codes spell words: "pikachu lot" is not from Lost Thunder.
    const mayBeWord = category === 'pokemon' && column === 'set' && text.length <= 3 && !q.includes(text.toUpperCase());
    return !isName(column) && !mayBeWord;
  });
}

/** The words of which one may be loosely written. If the index lacks a word, it has to be that one. */
function mayHaveSlips({ vocabulary }: SearchIndex, { tokens, joined, sayings }: Query): Token[] {
  const isKnown = ({ text }: { text: string }): boolean => vocabulary.idOf(text) !== undefined;
  const runs = [...joined.filter(isKnown), ...sayings];
  const isInRun = (at: number): boolean => runs.some(({ start, span }) => at >= start && at < start + span);
  const unknown = tokens.filter((token, at) => isRequired(token) && !isKnown(token) && !isInRun(at));
  if (unknown.length === 0) return tokens.filter(({ text }) => text.length >= LONG_WORD);
  return unknown.length > 1 ? [] : unknown.filter(({ text }) => text.length >= SHORT_SLIP.length && !/\d/.test(text));
}

function candidatesIn(index: SearchIndex, glossary: Glossary, lookup: CardLookup, withSlips: boolean): Candidate[] {
  const { table, prior } = index;
  const { q, sets, number, inNamedSet } = lookup;
  const query = readQuery(q, table.category, glossary, { literal: true });
  const loose = withSlips ? mayHaveSlips(index, query) : [];
  if (withSlips && loose.length === 0) return [];
  for (const token of query.tokens) token.spelledOut = !loose.includes(token);
  const required = requiredTokens(query);
  const hits = required !== 0 && findHits(index, query, required);
  if (!hits) return [];
  const scorer = scorerFor(index, query, hits);
  const [typedName, knownNumber] = [nameKey(q), numberKey(number)];
  const typedNumbers = q.split(' ').map(numberKey);
  const isTyped = (own: string): boolean => typedNumbers.includes(numberKey(own));
  const isInSet = byValue(table, 'set', (set) => !!sets?.includes(set));
  const hasNumber = byValue(table, 'number', (own) => numberKey(own) === knownNumber);
  const isCoded = byValue(
    table,
    'number',
    (own) => CODED_NUMBER.test(own) && (isTyped(own) || typedName.includes(nameKey(own))),
  );
  const isNumberedAlike = byValue(table, 'number', isTyped);
  const isSpelledAlike = byValue(table, 'name', (name) => typedName.includes(nameKey(name)));

  const handicap = table.category === 'funko' ? FIGURE_HANDICAP : 0;

  function consider(row: number): Candidate | undefined {
    if ((number && !hasNumber(row)) || (sets && !isInSet(row))) return undefined;
    const fit = scorer.fit(row) + scorer.closeness();
    const words = wordsSaid(query, scorer, () => cell(table, 'setSize', row) !== null);
    if (!words) return undefined;
    const said = new Set(words.map(({ column }) => column));

    const hasName = said.has('name') || said.has('nameEn');
    const hasWholeName = scorer.shareTyped('name') === 1 || scorer.shareTyped('nameEn') === 1;
    const isNumbered = !!number || scorer.shareTyped('number') === 1;
    // The 89 of "89 upper deck" is a word of the set too.
    const enoughOfSet = table.category === 'sports' && said.has('year') ? 1 / 3 : 1 / 2;
    const hasSet = !!sets || said.has('setCode') || scorer.shareTyped('set') >= enoughOfSet;
    const isPlaced = isNumbered && (hasSet || isCoded(row) || (hasName && (said.has('setSize') || said.has('year'))));
    const isShortenedInSet = NAMES_ARE_SHORTENED.includes(table.category) && hasName && hasSet;
    // A comic's name is that of its run.
    const isNameEnough = hasWholeName && (!inNamedSet || table.category === 'comics');
    if (!isNameEnough && !isPlaced && !isShortenedInSet) return undefined;
    if (!isBorneOut(words, { q, category: table.category }, isPlaced)) return undefined;
    if (table.category === 'comics' && !isNumbered) return undefined;
    // Where an alternate art is no variant, it has a number of its own.
    if (!isNumbered && query.tokens.some(({ text }, at) => text === 'alt' && !scorer.placeOf(at))) return undefined;
    const asksForLanguage =
      said.has('name') || said.has('language') || hasSet || said.has('setSize') || /jp\d/i.test(q);
    if (!asksForLanguage && (cell(table, 'language', row) ?? 'en') !== 'en') return undefined;

    const byNameAlone = !sets && !number && !OF_A_PRINTING.some((column) => said.has(column));
    const likeness =
      (isSpelledAlike(row) ? SPELLED_ALIKE : 0) + (isNumbered && isNumberedAlike(row) ? NUMBERED_ALIKE : 0);
    const score = fit + (prior[row] as number) + likeness - handicap;
    return { table, row, fit, likeness, score, hasWholeName, byNameAlone, isPlaced, isCoded: isCoded(row) };
  }

  const found = tokensByRow(index, hits);
  const candidates: Candidate[] = [];
  for (let row = 0; row < found.length; row++) {
    const candidate = ((found[row] as number) & required) === required && consider(row);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}

/**
 * The best result of a search, provided that it accounts for every word, and that the words say which card it is:
 * its whole name, or its number within a set.
 */
export function identify(indexes: SearchIndex[], glossaries: Glossaries, lookup: CardLookup): IdentifiedCard | null {
  const search = (withSlips: boolean, read: (glossary: Glossary) => string | undefined = () => lookup.q): Candidate[] =>
    indexes.flatMap((index) => {
      const glossary = glossaries(index.table.category);
      const q = read(glossary);
      return q ? candidatesIn(index, glossary, { ...lookup, q }, withSlips) : [];
    });
  let candidates = search(false);
  if (candidates.length === 0) candidates = search(false, (glossary) => glossary.spellOut(lookup.q));
  const hasSlip = candidates.length === 0;
  if (hasSlip) candidates = search(true);
  return chooseCard(candidates, hasSlip);
}

import { nameKey, numberKey, type Category, type FoundCard } from '@card-show/core';

import { cardAt, cell, type CardTable, type ColumnName } from '../catalog';
import { findHits, SLIPS_FROM_LENGTH, spellingOf } from './hits';
import { isRequired, readQuery, type Query } from './query';
import { requiredTokens, tokensByRow } from './rank';
import { scorerFor, type Scorer } from './scoring';
import type { SearchIndex } from './searchIndex';

/** A search that nobody picks a result from. */
export interface CardLookup {
  q: string;
  category?: Category | null;
  /** What is known for certain: the names of the sets that it may be in, and its number. */
  sets?: string[];
  number?: string;
}

export interface IdentifiedCard {
  card: FoundCard;
  /** The words say nothing of which printing it is. */
  byNameAlone: boolean;
}

interface Candidate {
  table: CardTable;
  row: number;
  fit: number;
  score: number;
  hasWholeName: boolean;
  byNameAlone: boolean;
}

const OF_A_PRINTING: ColumnName[] = ['set', 'setCode', 'number', 'year', 'rarity'];
/** People write "griffey" and "ocarina of time". */
const NAMES_ARE_SHORTENED: Category[] = ['sports', 'video-games'];
const CODED_NUMBER = /^[a-z][a-z\d]*-[a-z]*\d{2}/i;
/** Outweighs a printing's prior, and nothing else. */
const SPELLED_ALIKE = 0.09;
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

/** The columns that the query speaks of. Nothing if a word is only begun, or if it has more than one slip. */
function columnsSaid({ tokens }: Query, scorer: Scorer, hasSetSize: () => boolean): Set<ColumnName> | undefined {
  const said = new Set<ColumnName>();
  let slips = 0;
  for (const [at, token] of tokens.entries()) {
    const place = scorer.placeOf(at);
    const spelling = place && spellingOf(token.text, place.sureness);
    const isInName = place?.column === 'name' || place?.column === 'nameEn';
    if (token.role === 'setSize' && place?.column !== 'setSize' && hasSetSize()) return undefined;
    const isRookie = place?.column === 'rarity' && /^(?:rookie|rc)$/.test(token.text);
    if (!isRequired(token) && !isInName && !isRookie && place?.column !== 'setSize') continue;
    if (!place || !spelling || (spelling === 'slip' && ++slips > 1)) return undefined;
    said.add(place.column);
  }
  return said;
}

function candidatesIn(index: SearchIndex, { q, sets, number }: CardLookup, withSlips: boolean): Candidate[] {
  const { table, prior } = index;
  const query = readQuery(q, table.category);
  for (const token of query.tokens) token.spelledOut = !withSlips || token.text.length < SLIPS_FROM_LENGTH;
  if (withSlips && query.tokens.every(({ spelledOut }) => spelledOut)) return [];
  const required = requiredTokens(query);
  const hits = required !== 0 && findHits(index, query, required);
  if (!hits) return [];
  const scorer = scorerFor(index, query, hits);
  const [typedName, knownNumber] = [nameKey(q), numberKey(number)];
  const typedNumbers = q.split(' ').map(numberKey);
  const isInSet = byValue(table, 'set', (set) => !!sets?.includes(set));
  const hasNumber = byValue(table, 'number', (own) => numberKey(own) === knownNumber);
  const isCoded = byValue(table, 'number', (own) => CODED_NUMBER.test(own) && typedNumbers.includes(numberKey(own)));
  const isSpelledAlike = byValue(table, 'name', (name) => typedName.includes(nameKey(name)));

  const handicap = table.category === 'funko' ? FIGURE_HANDICAP : 0;

  function consider(row: number): Candidate | undefined {
    if ((number && !hasNumber(row)) || (sets && !isInSet(row))) return undefined;
    const fit = scorer.fit(row) + scorer.closeness();
    const said = columnsSaid(query, scorer, () => cell(table, 'setSize', row) !== null);
    if (!said) return undefined;

    const hasName = said.has('name') || said.has('nameEn');
    const hasWholeName = scorer.shareTyped('name') === 1 || scorer.shareTyped('nameEn') === 1;
    const isNumbered = !!number || scorer.shareTyped('number') === 1;
    const hasSet = !!sets || said.has('setCode') || scorer.shareTyped('set') >= 0.5;
    const isPlaced = isNumbered && (hasSet || isCoded(row) || (hasName && (said.has('setSize') || said.has('year'))));
    const isShortenedInSet = NAMES_ARE_SHORTENED.includes(table.category) && hasName && hasSet;
    if (!hasWholeName && !isPlaced && !isShortenedInSet) return undefined;
    if (table.category === 'comics' && !isNumbered) return undefined;
    // Where an alternate art is no variant, it has a number of its own.
    if (!isNumbered && query.tokens.some(({ text }, at) => text === 'alt' && !scorer.placeOf(at))) return undefined;
    const asksForLanguage = said.has('name') || said.has('language') || hasSet || said.has('setSize');
    if (!asksForLanguage && (cell(table, 'language', row) ?? 'en') !== 'en') return undefined;

    const byNameAlone = !sets && !number && !OF_A_PRINTING.some((column) => said.has(column));
    const score = fit + (prior[row] as number) + (isSpelledAlike(row) ? SPELLED_ALIKE : 0) - handicap;
    return { table, row, fit, score, hasWholeName, byNameAlone };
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
export function identify(indexes: SearchIndex[], lookup: CardLookup): IdentifiedCard | null {
  const search = (withSlips: boolean): Candidate[] =>
    indexes.flatMap((index) => candidatesIn(index, lookup, withSlips));
  const asSpelled = search(false);
  const candidates = asSpelled.length > 0 ? asSpelled : search(true);
  const [best] = candidates.sort((a, b) => b.score - a.score);
  if (!best) return null;
  const card = cardAt(best.table, best.row);
  const isRival = ({ table, row, fit }: Candidate): boolean =>
    fit >= best.fit && cell(table, 'language', row) === card.language && cell(table, 'name', row) !== card.name;
  return best.hasWholeName || !candidates.some(isRival) ? { card, byNameAlone: best.byNameAlone } : null;
}

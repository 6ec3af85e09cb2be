import { CARDS_PER_PAGE, MAX_CARD_PAGES, type FoundCard } from '@card-show/core';

import { cardAt } from '../catalog';
import type { Glossaries } from './glossary';
import { findHits, type Hits } from './hits';
import { isRequired, readQuery, type Query } from './query';
import { countBits, scorerFor } from './scoring';
import { codesOf, entriesOf, FIELDS, type SearchIndex } from './searchIndex';

/** A printing is left out when it fits this much worse than the best one: about a word. A typo costs less. */
const FIT_MARGIN = 0.5;
/** The least that a printing which lacks some of the words must fit, per word. */
const LEAST_FIT = 0.45;
/** What a correctly typed word is worth, across the columns. */
const USUAL_FIT = 0.95;

/** Every page is cut from a ranking of the same depth, so that pages follow on from each other. */
const DEPTH = CARDS_PER_PAGE * MAX_CARD_PAGES;

/** Vendors write their own rows, so these get one place in this many while the catalogue has results. */
const STOCK_EVERY = 5;
/** And this many more at the top, when the catalogue lacks the words as they were typed. */
const STOCK_HEAD_START = 5;

/** A phone shows this many results without scrolling. They come from up to this many categories that fit alike. */
const FIRST_SCREEN = { places: 5, categories: 3, fitMargin: 0.05 };

interface Candidate {
  index: SearchIndex;
  row: number;
  fit: number;
  score: number;
  complete: boolean;
  /** It has every word, and none only as a typo. */
  asTyped: boolean;
  /** It has every word, and no printing that lacks one could fit nearly as well. */
  convincing: boolean;
}

export interface Ranking {
  cards: FoundCard[];
  more: boolean;
  /** No printing has every word of the query, so these are only the nearest. */
  approximate: boolean;
}

const bestFirst = (a: Candidate, b: Candidate): number => b.score - a.score;

/** As a bit mask. */
export const requiredTokens = ({ tokens }: Query): number =>
  tokens.reduce((mask, token, at) => (isRequired(token) ? mask | (1 << at) : mask), 0);

/** Which tokens each row holds, in any column. */
export function tokensByRow(index: SearchIndex, hits: Hits): Uint32Array {
  const found = new Uint32Array(index.table.size);
  for (const field of FIELDS) {
    const tokens = hits.tokens.subarray(...entriesOf(index, field));
    if (tokens.some(Boolean)) addTokens(found, codesOf(index, field), tokens);
  }
  return found;
}

function addTokens(found: Uint32Array, codes: Uint32Array, tokens: Uint32Array): void {
  for (let row = 0, rows = found.length; row < rows; row++) {
    (found[row] as number) |= tokens[codes[row] as number] as number;
  }
}

/** The rows that hold at least half of the required tokens, and at most one fewer than the best row does. */
function promisingRows(found: Uint32Array, required: number): number[] {
  const rows: number[] = [];
  let fewest = Math.ceil(countBits(required) / 2);
  for (let row = 0; row < found.length; row++) {
    const count = countBits((found[row] as number) & required);
    if (count < fewest) continue;
    rows.push(row);
    fewest = Math.max(fewest, count - 1);
  }
  return rows.filter((row) => countBits((found[row] as number) & required) >= fewest);
}

/** One way to read the typed text in one index. */
interface Reading {
  index: SearchIndex;
  query: Query;
  /** The worth of the words that a nickname was spelled out to, beyond those typed. */
  surplus: number;
}

function readingsOf(indexes: SearchIndex[], glossaries: Glossaries, text: string): Reading[] {
  const readings = indexes.flatMap((index) => {
    const { category } = index.table;
    const glossary = glossaries(category);
    const texts = [text, glossary.spellOut(text, { stillTyping: true }) ?? []].flat();
    return texts.map((each) => ({ index, query: readQuery(each, category, glossary) }));
  });
  const fewest = Math.min(...readings.map(({ query }) => query.tokens.length));
  return readings.map((reading) => ({ ...reading, surplus: USUAL_FIT * (reading.query.tokens.length - fewest) }));
}

/** With `strict`, an index that lacks one of the words altogether is not searched, and gives nothing. */
function bestOf({ index, query, surplus }: Reading, strict: boolean): Candidate[] | undefined {
  const required = requiredTokens(query);
  if (required === 0) return [];
  const hits = findHits(index, query, strict ? required : 0);
  if (!hits) return undefined;
  const found = tokensByRow(index, hits);
  const scorer = scorerFor(index, query, hits);
  const mostWithoutAWord = query.tokens.reduce((sum, { unmet = USUAL_FIT }) => sum + unmet, -USUAL_FIT);
  const kept: Candidate[] = [];
  let floor = -Infinity;
  for (const row of promisingRows(found, required)) {
    const complete = ((found[row] as number) & required) === required;
    if (!complete && (scorer.identifyingTokens(row) & required) === 0) continue;
    const fit = scorer.fit(row);
    if (!complete && fit < LEAST_FIT * query.tokens.length) continue;
    // A nickname that leaves words over was probably none: "batman first wave".
    const fitAsTyped = fit - surplus - (surplus > 0 && !complete ? FIT_MARGIN : 0);
    const score = fitAsTyped + scorer.closeness() + (index.prior[row] as number);
    if (score <= floor || index.isStocked?.(row) === false) continue;
    const convincing = complete && fit >= mostWithoutAWord + FIT_MARGIN / 2;
    const asTyped = complete && !scorer.hasSlip();
    if (kept.push({ index, row, fit: fitAsTyped, score, complete, asTyped, convincing }) < DEPTH * 2) continue;
    kept.sort(bestFirst).length = DEPTH;
    floor = (kept.at(-1) as Candidate).score;
  }
  return kept;
}

/** Those that fit about as well as `best`, each once. */
function nearBest(ranked: Candidate[], best: Candidate | undefined): Candidate[] {
  const seen = new Map<SearchIndex, Set<number>>();
  return ranked.slice(0, DEPTH).filter(({ index, row, fit }) => {
    const rows = seen.get(index) ?? new Set();
    if (rows.has(row) || fit < (best?.fit ?? 0) - FIT_MARGIN) return false;
    seen.set(index, rows.add(row));
    return true;
  });
}

/** Keeps a long run, such as a comic's issues, from burying the figure or the game that has the same name. */
function withEachCategory(ranked: Candidate[]): Candidate[] {
  const leastFit = (ranked[0]?.fit ?? 0) - FIRST_SCREEN.fitMargin;
  const leaders = new Map<SearchIndex, Candidate>();
  for (const candidate of ranked) {
    const { index, asTyped, fit } = candidate;
    if (asTyped && fit >= leastFit && !leaders.has(index)) leaders.set(index, candidate);
  }
  const first = new Set([...leaders.values()].slice(0, FIRST_SCREEN.categories));
  for (const candidate of ranked) if (first.size < FIRST_SCREEN.places) first.add(candidate);
  return [...ranked.filter((one) => first.has(one)), ...ranked.filter((one) => !first.has(one))];
}

/** However well stocked rows fit, they neither hide the catalogue's results nor take more than their share of places. */
function catalogueLeading(ranked: Candidate[]): Candidate[] {
  const allListed = withEachCategory(ranked.filter(({ index }) => !index.isStocked));
  const [leader] = allListed;
  const listed = nearBest(allListed, leader?.complete ? leader : ranked[0]);
  const stocked = nearBest(
    ranked.filter(({ index }) => index.isStocked),
    ranked[0],
  );
  const headStart = leader?.asTyped ? 0 : STOCK_HEAD_START;
  const merged: Candidate[] = [];
  let taken = 0;
  const hasPlace = (): boolean => taken < headStart + Math.floor((merged.length + 1) / STOCK_EVERY);
  for (const card of listed) {
    for (let next = stocked[taken]; next && next.score > card.score && hasPlace(); next = stocked[++taken])
      merged.push(next);
    merged.push(card);
  }
  return [...merged, ...stocked.slice(taken)].slice(0, DEPTH);
}

/** One page of the printings that fit a query. Among equals, an earlier index comes first. */
export function rank(indexes: SearchIndex[], glossaries: Glossaries, text: string, page: number): Ranking {
  const searches = readingsOf(indexes, glossaries, text).map((reading) => ({
    reading,
    best: bestOf(reading, indexes.length > 1),
  }));
  // Most queries fit one category, which spares reading the rows of the others.
  const isConvinced = searches.some(({ best }) => best?.some(({ convincing }) => convincing));
  const ranked = searches.flatMap(({ reading, best }) => best ?? (isConvinced ? [] : (bestOf(reading, false) ?? [])));
  const fitting = catalogueLeading(ranked.sort(bestFirst));
  const end = page * CARDS_PER_PAGE;
  return {
    cards: fitting.slice(end - CARDS_PER_PAGE, end).map(({ index, row }) => cardAt(index.table, row)),
    more: fitting.length > end,
    approximate: fitting[0]?.complete === false,
  };
}

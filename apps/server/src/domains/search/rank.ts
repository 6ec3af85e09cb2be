import { CARDS_PER_PAGE, MAX_CARD_PAGES, type FoundCard } from '@card-show/core';

import { cardAt, COLUMNS } from '../catalog';
import { findHits, type Hits } from './hits';
import { isRequired, readQuery, type Query } from './query';
import { countBits, scorerFor } from './scoring';
import type { SearchIndex } from './searchIndex';

/** A printing is left out when it fits this much worse than the best one: about a word. A typo costs less. */
const FIT_MARGIN = 0.5;
/** The least that a printing which lacks some of the words must fit, per word. */
const LEAST_FIT = 0.45;
/** What a correctly typed word is worth, across the columns. */
const USUAL_FIT = 0.95;

/** Every page is cut from a ranking of the same depth, so that pages follow on from each other. */
const DEPTH = CARDS_PER_PAGE * MAX_CARD_PAGES;

interface Candidate {
  index: SearchIndex;
  row: number;
  fit: number;
  score: number;
  complete: boolean;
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
export function tokensByRow({ table, firstEntry }: SearchIndex, hits: Hits): Uint32Array {
  const found = new Uint32Array(table.size);
  for (const column of COLUMNS) {
    const { codes, offsets } = table.columns[column];
    const tokens = hits.tokens.subarray(firstEntry[column], firstEntry[column] + offsets.length - 1);
    if (tokens.some(Boolean)) addTokens(found, codes, tokens);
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

/** With `strict`, an index that lacks one of the words altogether is not searched, and gives nothing. */
function bestOf(index: SearchIndex, query: Query, strict: boolean): Candidate[] | undefined {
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
    const score = fit + scorer.closeness() + (index.prior[row] as number);
    if (score <= floor || index.isStocked?.(row) === false) continue;
    const convincing = complete && fit >= mostWithoutAWord + FIT_MARGIN / 2;
    if (kept.push({ index, row, fit, score, complete, convincing }) < DEPTH * 2) continue;
    kept.sort(bestFirst).length = DEPTH;
    floor = (kept.at(-1) as Candidate).score;
  }
  return kept;
}

/** One page of the printings that fit a query. Among equals, an earlier index comes first. */
export function rank(indexes: SearchIndex[], text: string, page: number): Ranking {
  const searches = indexes.map((index) => {
    const query = readQuery(text, index.table.category);
    return { index, query, best: bestOf(index, query, indexes.length > 1) };
  });
  // Most queries fit one category, which spares reading the rows of the others.
  const isConvinced = searches.some(({ best }) => best?.some(({ convincing }) => convincing));
  const ranked = searches
    .flatMap(({ index, query, best }) => best ?? (isConvinced ? [] : (bestOf(index, query, false) ?? [])))
    .sort(bestFirst);
  const leastFit = (ranked[0]?.fit ?? 0) - FIT_MARGIN;
  const fitting = ranked.slice(0, DEPTH).filter(({ fit }) => fit >= leastFit);
  const end = page * CARDS_PER_PAGE;
  return {
    cards: fitting.slice(end - CARDS_PER_PAGE, end).map(({ index, row }) => cardAt(index.table, row)),
    more: fitting.length > end,
    approximate: fitting[0]?.complete === false,
  };
}

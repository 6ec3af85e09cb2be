import type { Saying } from './glossary';
import { postingsOfMeaning } from './meanings';
import { isRequired, type Query, type Token } from './query';
import {
  entriesOf,
  isNickname,
  postingEntry,
  postingsOf,
  postingSpan,
  postingStart,
  type SearchIndex,
} from './searchIndex';
import { endingTerm, initialsTerm, SHORTEST_ENDING } from './shortForms';
import { MAX_WORDS, UNSPACED_SCRIPT, type Term } from './terms';

/** How surely a token means a term, out of 100. */
const SURE = {
  exact: 100,
  /** A saying's first meaning, and its others. */
  saying: [98, 95],
  joined: 94,
  initials: (length: number): number => (length > 2 ? 80 : 70),
  ending: 72,
  /** Rises with the share of the term that was typed. */
  part: (share: number): number => 62 + Math.round(26 * share),
  partOfNumber: 40,
  typo: (length: number, edits: number): number => (edits > 1 ? 48 : Math.min(68, 40 + 4 * length)),
  partWithTypo: 44,
} as const;
const NICKNAME_SHARE = 0.9;

export type Spelling = 'whole' | 'saying' | 'slip' | 'begun';

/** How a word of a literal query is written, given how surely it was found. Nothing if it is too far off. */
export function spellingOf(word: string, sureness: number): Spelling | undefined {
  if (SURE.saying.some((sure) => sure === sureness)) return 'saying';
  if (sureness >= SURE.exact * NICKNAME_SHARE) return 'whole';
  if (sureness === SURE.typo(word.length, 1) || sureness >= SURE.part(7 / 8)) return 'slip';
  return isMistyped(sureness) ? undefined : 'begun';
}

export const isMistyped = (sureness: number): boolean => sureness <= SURE.typo(Infinity, 1);

/** In `Hits.tokens`, it marks an entry that a typed word is the usual short form of. */
export const USUALLY_MEANT = 1 << MAX_WORDS;

/** Which entries each token of a query finds. It lasts until the next call of `findHits`. */
export interface Hits {
  /** For each entry, the tokens that find it, as a bit mask. */
  tokens: Uint32Array;
  /**
   * At `entry * MAX_WORDS + token`: 7 bits of sureness, 5 of word count, and 20 for the words where it may start.
   * The count is stored inverted, so that of two equally sure hits the one that claims fewer words is the greater.
   */
  best: Uint32Array;
  /** The tokens that find any entry. */
  found: number;
}

export const hitSureness = (hit: number): number => hit >>> 25;
export const hitSpan = (hit: number): number => 31 - ((hit >>> 20) & 31);
export const hitStarts = (hit: number): number => hit & 0xfffff;

// Searches run one at a time on their thread, so they share these rather than allocate megabytes each.
let hits: Hits = { tokens: new Uint32Array(0), best: new Uint32Array(0), found: 0 };

function record(postings: ArrayLike<number>, token: number, sureness: number, claimsWords = true): void {
  const { tokens, best } = hits;
  for (let at = 0, end = postings.length; at < end; at++) {
    const posting = postings[at] as number;
    if (isNickname(posting) && sureness < SURE.joined) continue;
    const entry = postingEntry(posting);
    const slot = entry * MAX_WORDS + token;
    const weighed = isNickname(posting) ? sureness * NICKNAME_SHARE : sureness;
    const rank = (weighed << 5) | (31 - (claimsWords ? postingSpan(posting) : 0));
    const hit = (rank << 20) | (1 << postingStart(posting));
    const known = (tokens[entry] as number) & (1 << token) ? (best[slot] as number) : 0;
    if (rank > known >>> 20) best[slot] = hit;
    else if (rank === known >>> 20) best[slot] = known | hit;
    (tokens[entry] as number) |= 1 << token;
    hits.found |= 1 << token;
  }
}

function allowedEdits(text: string): number {
  if (UNSPACED_SCRIPT.test(text)) return text.length < 3 ? 0 : 1;
  // One wrong digit makes another card's number, not a typo.
  const letters = text.replace(/\d/g, '').length;
  if (letters < (letters === text.length ? 3 : 5) || text.length > 40) return 0;
  return letters < 8 ? 1 : 2;
}

function findToken(index: SearchIndex, { text, role, spelledOut }: Token, token: number, stillTyping: boolean): void {
  const { vocabulary } = index;
  const lengthOf = (term: number): number => (vocabulary.terms[term] as string).length;
  const isNumber = /\d$/.test(text);
  const [from, to] = vocabulary.startingWith(text);
  const isKnown = vocabulary.terms[from] === text;
  if (isKnown) record(postingsOf(index, from), token, SURE.exact);
  if (role !== 'any' || spelledOut) return;

  const recordPart = (term: number): void =>
    record(postingsOf(index, term), token, isNumber ? SURE.partOfNumber : SURE.part(text.length / lengthOf(term)));
  if (UNSPACED_SCRIPT.test(text)) vocabulary.containing(text).forEach(recordPart);
  else if (stillTyping || (!isNumber && text.length > 1)) for (let term = from; term < to; term++) recordPart(term);

  const maxEdits = Math.min(allowedEdits(text), isKnown ? 1 : 2);
  if (maxEdits === 0) return;
  vocabulary.near(text, maxEdits, (term, edits, whole) => {
    if (whole) record(postingsOf(index, term), token, SURE.typo(text.length, edits));
    else if (stillTyping && text.length > 4) record(postingsOf(index, term), token, SURE.partWithTypo);
  });
}

/** Several tokens for one thing, as "spider man" for Spiderman: the first claims its words, and the rest come with it. */
function recordRun(postings: ArrayLike<number>, { start, span }: Omit<Term, 'text'>, sureness: number): void {
  for (let token = start; token < start + span; token++) record(postings, token, sureness, token === start);
}

function findRun(index: SearchIndex, run: Term, sureness: number): void {
  const term = index.vocabulary.idOf(run.text);
  if (term !== undefined) recordRun(postingsOf(index, term), run, sureness);
}

function findSaying(index: SearchIndex, saying: Saying, literal: boolean): void {
  saying.meanings.forEach((meaning, at) => {
    const postings = postingsOfMeaning(index, meaning);
    recordRun(postings, saying, SURE.saying[at ? 1 : 0]);
    if (literal || !meaning.isLongForm) return;
    for (const posting of postings) (hits.tokens[postingEntry(posting)] as number) |= USUALLY_MEANT;
  });
}

function findShortForms(index: SearchIndex, { text, role }: Token, token: number): void {
  if (role !== 'any') return;
  findRun(index, { text: initialsTerm(text), start: token, span: 1 }, SURE.initials(text.length));
  if (text.length < SHORTEST_ENDING) return;
  const [from, to] = index.vocabulary.startingWith(endingTerm(text));
  for (let term = from; term < to; term++) record(postingsOf(index, term), token, SURE.ending);
}

/** Gives up, with nothing, at the first of the `needed` tokens (a bit mask) that the index lacks altogether. */
export function findHits(
  index: SearchIndex,
  { tokens, joined, sayings, literal }: Query,
  needed: number,
): Hits | undefined {
  const entries = index.entryWords.length;
  if (hits.tokens.length < entries) {
    hits = { tokens: new Uint32Array(entries), best: new Uint32Array(entries * MAX_WORDS), found: 0 };
  }
  hits.tokens.fill(0, 0, entries);
  hits.found = 0;
  for (const term of joined) findRun(index, term, SURE.joined);
  for (const saying of sayings) findSaying(index, saying, literal);
  if (!literal) tokens.forEach((token, at) => isRequired(token) && findShortForms(index, token, at));
  const quickestToRuleOut = [...tokens.entries()].sort(
    ([, a], [, b]) => Number(!!b.spelledOut) - Number(!!a.spelledOut) || b.text.length - a.text.length,
  );
  for (const [at, token] of quickestToRuleOut) {
    findToken(index, token, at, at === tokens.length - 1);
    if (needed & ~hits.found & (1 << at)) return undefined;
  }
  if (literal) hits.tokens.fill(0, ...entriesOf(index, 'trait'));
  return hits;
}

import type { Query, Token } from './query';
import { isNickname, postingEntry, postingSpan, postingStart, type SearchIndex } from './searchIndex';
import { MAX_WORDS, UNSPACED_SCRIPT, type Term } from './terms';

/** How surely a token means a term, out of 100. */
const SURE = {
  exact: 100,
  joined: 94,
  /** Rises with the share of the term that was typed. */
  part: (share: number): number => 62 + Math.round(26 * share),
  partOfNumber: 40,
  typo: (length: number, edits: number): number => (edits > 1 ? 48 : Math.min(68, 40 + 4 * length)),
  partWithTypo: 44,
};
const NICKNAME_SHARE = 0.9;

export const SLIPS_FROM_LENGTH = 7;

/** Whether a word that was found this surely is spelled out, or is a long word with one slip in it. */
export function spellingOf(word: string, sureness: number): 'whole' | 'slip' | undefined {
  if (sureness >= SURE.exact * NICKNAME_SHARE) return 'whole';
  return word.length >= SLIPS_FROM_LENGTH && (sureness === SURE.typo(word.length, 1) || sureness >= SURE.part(7 / 8))
    ? 'slip'
    : undefined;
}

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

function record(index: SearchIndex, term: number, token: number, sureness: number, claimsWords = true): void {
  const { starts, items } = index.postings;
  const { tokens, best } = hits;
  for (let at = starts[term] as number, end = starts[term + 1] as number; at < end; at++) {
    const posting = items[at] as number;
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
  if (isKnown) record(index, from, token, SURE.exact);
  if (role !== 'any' || spelledOut) return;

  const recordPart = (term: number): void =>
    record(index, term, token, isNumber ? SURE.partOfNumber : SURE.part(text.length / lengthOf(term)));
  if (UNSPACED_SCRIPT.test(text)) vocabulary.containing(text).forEach(recordPart);
  else if (stillTyping || (!isNumber && text.length > 1)) for (let term = from; term < to; term++) recordPart(term);

  const maxEdits = Math.min(allowedEdits(text), isKnown ? 1 : 2);
  if (maxEdits === 0) return;
  vocabulary.near(text, maxEdits, (term, edits, whole) => {
    if (whole) record(index, term, token, SURE.typo(text.length, edits));
    else if (stillTyping && text.length > 4) record(index, term, token, SURE.partWithTypo);
  });
}

/** "spider man" for Spiderman: the first token claims the word, and the others come with it. */
function findJoined(index: SearchIndex, { text, start, span }: Term): void {
  const [term] = index.vocabulary.startingWith(text);
  if (index.vocabulary.terms[term] !== text) return;
  for (let token = start; token < start + span; token++) record(index, term, token, SURE.joined, token === start);
}

/** Gives up, with nothing, at the first of the `needed` tokens (a bit mask) that the index lacks altogether. */
export function findHits(index: SearchIndex, { tokens, joined }: Query, needed: number): Hits | undefined {
  const entries = index.entryWords.length;
  if (hits.tokens.length < entries) {
    hits = { tokens: new Uint32Array(entries), best: new Uint32Array(entries * MAX_WORDS), found: 0 };
  }
  hits.tokens.fill(0, 0, entries);
  hits.found = 0;
  for (const term of joined) findJoined(index, term);
  const quickestToRuleOut = [...tokens.entries()].sort(
    ([, a], [, b]) => Number(!!b.spelledOut) - Number(!!a.spelledOut) || b.text.length - a.text.length,
  );
  for (const [at, token] of quickestToRuleOut) {
    findToken(index, token, at, at === tokens.length - 1);
    if (needed & ~hits.found & (1 << at)) return undefined;
  }
  return hits;
}

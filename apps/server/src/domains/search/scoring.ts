import { hitSpan, hitStarts, hitSureness, isMistyped, USUALLY_MEANT, type Hits } from './hits';
import type { Query, Token } from './query';
import { codesOf, FIELDS, type Field, type SearchIndex } from './searchIndex';
import { MAX_WORDS } from './terms';
import { ROOKIE_WORDS } from './wording';

/** What a token is worth when it is found in each column. */
const WORTH: Record<Field, number> = {
  name: 1,
  nameEn: 0.99,
  trait: 0.99,
  number: 0.96,
  setCode: 0.94,
  set: 0.92,
  year: 0.9,
  language: 0.85,
  rarity: 0.8,
  setSize: 0.75,
  variants: 0.7,
};
/** The share that is left when the token or its punctuation points to another column, or its word is already claimed. */
const SECOND_CHOICE = 0.6;
/** Many packs lack set sizes, so a printing without one beats a printing with another. */
const UNKNOWN_SET_SIZE = 0.45;
/** A year in a sports search is the card's own, and not one that a reprint has in its name. */
const OWN_YEAR = { inFull: 0.25, twoDigits: 0.16 };
/** A whole number beside a set's code or whole name leaves little doubt. */
const NUMBER_IN_SET = 0.2;

const NAME = FIELDS.indexOf('name');
const NAME_EN = FIELDS.indexOf('nameEn');
const SET = FIELDS.indexOf('set');
const NUMBER = FIELDS.indexOf('number');
const SET_CODE = FIELDS.indexOf('setCode');
const RARITY = FIELDS.indexOf('rarity');
const YEAR = FIELDS.indexOf('year');
const TRAIT = FIELDS.indexOf('trait');
const SET_SIZE = FIELDS.indexOf('setSize');
const VARIANTS = FIELDS.indexOf('variants');

export function countBits(mask: number): number {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function worthOf({ role, text }: Token, column: Field): number {
  if (role === column) return 1;
  const isElsewhere = role !== 'any' || (column === 'number' && ROOKIE_WORDS.has(text));
  return WORTH[column] * (isElsewhere ? SECOND_CHOICE : 1);
}

export interface Scorer {
  /** The tokens found in a row's name or number, as a bit mask. */
  identifyingTokens(row: number): number;
  /**
   * How well a row fits the query, at most 1 a token. Each token claims the word that it fits best, so that
   * "base set 2 2" needs both a set and a number with a 2.
   */
  fit(row: number): number;
  /** For the row last given to `fit`: a bonus for a name, set or number typed in full, less the words not typed. */
  closeness(): number;
  /** For the same row: where a token was found, and how surely. */
  placeOf(token: number): { column: Field; sureness: number } | undefined;
  /** For the same row: whether a token fits it only as a typo. */
  hasSlip(): boolean;
  /** For the same row: the share of a column's words that were typed. */
  shareTyped(column: Field): number;
}

export function scorerFor(index: SearchIndex, { tokens }: Query, hits: Hits): Scorer {
  const { firstEntry, entryWords } = index;
  const isSports = index.table.category === 'sports';
  const codes = FIELDS.map((column) => codesOf(index, column));
  const firsts = FIELDS.map((column) => firstEntry[column]);
  const worths = new Float64Array(tokens.flatMap((token) => FIELDS.map((column) => worthOf(token, column) / 100)));
  const width = FIELDS.length;
  const entries = new Uint32Array(width);
  const found = new Uint32Array(width);
  const claimed = new Uint32Array(width);
  const places = new Int8Array(tokens.length);
  const numerals = tokens.reduce((mask, { text }, at) => (/^\d+$/.test(text) ? mask | (1 << at) : mask), 0);

  /** The set's words for tokens that a trait took. They help to complete its name: Rated Rookie. */
  let alsoInSet = 0;

  const hitAt = (column: number, token: number): number =>
    hits.best[(entries[column] as number) * MAX_WORDS + token] as number;
  const wordsInSet = (token: number): number =>
    (found[SET] as number) & (1 << token) ? hitStarts(hitAt(SET, token)) : 0;

  function fitToken(token: number): number {
    let bestWorth = 0;
    let bestColumn = 0;
    let bestWords = 0;
    for (let column = 0; column < width; column++) {
      if (((found[column] as number) & (1 << token)) === 0) continue;
      const hit = hitAt(column, token);
      const free = hitStarts(hit) & ~(claimed[column] as number);
      const taken = free === 0 && hitSpan(hit) > 0 && column !== VARIANTS && column !== TRAIT;
      const worth = hitSureness(hit) * (worths[token * width + column] as number) * (taken ? SECOND_CHOICE : 1);
      if (worth <= bestWorth) continue;
      bestWorth = worth;
      bestColumn = column;
      bestWords = (free & -free) * ((1 << hitSpan(hit)) - 1);
    }
    const { unmet = 0, role } = tokens[token] as Token;
    const least = role === 'setSize' && entryWords[entries[SET_SIZE] as number] === 0 ? UNKNOWN_SET_SIZE : unmet;
    places[token] = bestWorth > 0 && bestWorth >= least ? bestColumn : -1;
    if (bestWorth < least) return least;
    (claimed[bestColumn] as number) |= bestWords;
    if (bestColumn === TRAIT) alsoInSet |= wordsInSet(token);
    return bestWorth;
  }

  function closenessOf(column: number, whole: number, perWordLeft: number): number {
    if (claimed[column] === 0) return 0;
    const left = countBits((entryWords[entries[column] as number] as number) & ~(claimed[column] as number));
    return left === 0 ? whole : -perWordLeft * Math.min(left, 6);
  }

  function nameBonus(): number {
    const name = claimed[NAME] === 0 ? NAME_EN : NAME;
    if (claimed[name] === 0) return 0;
    const typed = closenessOf(name, 0.12, 0.03);
    // "2 17" is a set and a number, and does not name Injustice 2.
    if (typed < 0 && ((found[name] as number) & ~numerals) === 0) return typed;
    const usual = typed < 0 && (found[name] as number) & USUALLY_MEANT ? 0.16 : 0;
    // Players go by their surnames.
    const onlyFirstName = isSports && typed < 0 && claimed[name] === 1 ? -0.03 : 0;
    return 0.15 + typed + usual + onlyFirstName;
  }

  function yearBonus(): number {
    if (found[YEAR] === 0 || !isSports) return 0;
    if (tokens.some(({ text }, at) => text.length === 4 && (found[YEAR] as number) & (1 << at))) return OWN_YEAR.inFull;
    return claimed[YEAR] === 0 ? 0 : OWN_YEAR.twoDigits;
  }

  const entryAt = (column: number, row: number): number =>
    (firsts[column] as number) + ((codes[column] as Uint32Array)[row] as number);
  const tokensAt = (column: number, row: number): number => hits.tokens[entryAt(column, row)] as number;

  return {
    identifyingTokens: (row) => tokensAt(NAME, row) | tokensAt(NAME_EN, row) | tokensAt(NUMBER, row),
    fit(row) {
      for (let column = 0; column < width; column++) {
        const entry = entryAt(column, row);
        entries[column] = entry;
        found[column] = hits.tokens[entry] as number;
        claimed[column] = 0;
      }
      let fit = 0;
      alsoInSet = 0;
      for (let token = 0; token < tokens.length; token++) fit += fitToken(token);
      if (claimed[SET] !== 0) (claimed[SET] as number) |= alsoInSet;
      return fit;
    },
    placeOf(token) {
      const at = places[token] as number;
      const column = FIELDS[at];
      return column && { column, sureness: hitSureness(hitAt(at, token)) };
    },
    hasSlip: () => places.some((column, token) => column >= 0 && isMistyped(hitSureness(hitAt(column, token)))),
    shareTyped(column) {
      const at = FIELDS.indexOf(column);
      const words = entryWords[entries[at] as number] as number;
      return words && countBits(words & (claimed[at] as number)) / countBits(words);
    },
    closeness() {
      const set = closenessOf(SET, 0.1, 0.015) + closenessOf(SET_CODE, 0.08, 0);
      const number = closenessOf(NUMBER, set > 0 ? NUMBER_IN_SET : 0.1, 0.01);
      return nameBonus() + set + yearBonus() + number + closenessOf(RARITY, 0, 0.004);
    },
  };
}

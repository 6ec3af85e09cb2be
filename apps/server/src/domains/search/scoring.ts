import { COLUMNS, type ColumnName } from '../catalog';
import { hitSpan, hitStarts, hitSureness, type Hits } from './hits';
import type { Query, Token } from './query';
import type { SearchIndex } from './searchIndex';
import { MAX_WORDS } from './terms';

/** What a token is worth when it is found in each column. */
const WORTH: Record<ColumnName, number> = {
  name: 1,
  nameEn: 0.99,
  number: 0.96,
  setCode: 0.94,
  set: 0.92,
  year: 0.9,
  language: 0.85,
  rarity: 0.8,
  setSize: 0.75,
  variants: 0.7,
};
/** The share that is left when the token's punctuation points to another column, or its word is already claimed. */
const SECOND_CHOICE = 0.6;
/** Many packs lack set sizes, so a printing without one beats a printing with another. */
const UNKNOWN_SET_SIZE = 0.45;

const NAME = COLUMNS.indexOf('name');
const NAME_EN = COLUMNS.indexOf('nameEn');
const SET = COLUMNS.indexOf('set');
const NUMBER = COLUMNS.indexOf('number');
const SET_SIZE = COLUMNS.indexOf('setSize');
const VARIANTS = COLUMNS.indexOf('variants');

export function countBits(mask: number): number {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function worthOf({ role }: Token, column: ColumnName): number {
  if (role === column) return 1;
  return role === 'any' ? WORTH[column] : WORTH[column] * SECOND_CHOICE;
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
  placeOf(token: number): { column: ColumnName; sureness: number } | undefined;
  /** For the same row: the share of a column's words that were typed. */
  shareTyped(column: ColumnName): number;
}

export function scorerFor({ table, firstEntry, entryWords }: SearchIndex, { tokens }: Query, hits: Hits): Scorer {
  const codes = COLUMNS.map((column) => table.columns[column].codes);
  const firsts = COLUMNS.map((column) => firstEntry[column]);
  const worths = new Float64Array(tokens.flatMap((token) => COLUMNS.map((column) => worthOf(token, column) / 100)));
  const width = COLUMNS.length;
  const entries = new Uint32Array(width);
  const found = new Uint32Array(width);
  const claimed = new Uint32Array(width);
  const places = new Int8Array(tokens.length);

  function fitToken(token: number): number {
    let bestWorth = 0;
    let bestColumn = 0;
    let bestWords = 0;
    for (let column = 0; column < width; column++) {
      if (((found[column] as number) & (1 << token)) === 0) continue;
      const hit = hits.best[(entries[column] as number) * MAX_WORDS + token] as number;
      const free = hitStarts(hit) & ~(claimed[column] as number);
      const taken = free === 0 && hitSpan(hit) > 0 && column !== VARIANTS;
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
    return bestWorth;
  }

  function closenessOf(column: number, whole: number, perWordLeft: number): number {
    if (claimed[column] === 0) return 0;
    const left = countBits((entryWords[entries[column] as number] as number) & ~(claimed[column] as number));
    return left === 0 ? whole : -perWordLeft * Math.min(left, 6);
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
      for (let token = 0; token < tokens.length; token++) fit += fitToken(token);
      return fit;
    },
    placeOf(token) {
      const at = places[token] as number;
      const column = COLUMNS[at];
      return (
        column && { column, sureness: hitSureness(hits.best[(entries[at] as number) * MAX_WORDS + token] as number) }
      );
    },
    shareTyped(column) {
      const at = COLUMNS.indexOf(column);
      const words = entryWords[entries[at] as number] as number;
      return words && countBits(words & (claimed[at] as number)) / countBits(words);
    },
    closeness() {
      const name = claimed[NAME] === 0 ? NAME_EN : NAME;
      const named = claimed[name] === 0 ? 0 : 0.15;
      return named + closenessOf(name, 0.12, 0.03) + closenessOf(SET, 0.1, 0.015) + closenessOf(NUMBER, 0.1, 0.01);
    },
  };
}

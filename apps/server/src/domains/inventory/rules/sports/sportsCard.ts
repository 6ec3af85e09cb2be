import { gameOf } from '@card-show/core';

import { oncePer } from '../../../../lib/oncePer';
import type { Listing } from '../../listing';
import { readName } from '../names';
import { numberOf } from '../numbers';
import type { Target } from '../target';
import { certainIf, type Verdict } from '../verdict';
import { readPlayer, sameGeneration, type Player } from './players';
import { partWords, readProduct, SEASON, type Product } from './products';
import { withoutTeams } from './teams';
import { BRAND_WORDS, SUBSET_WORDS, tellingWords } from './words';

/** A sports card is its year, product, number, player and parallel, in whichever cells they are written. */
export interface SportsCard extends Product {
  player: Player;
  number: string;
  /** The words of its product, insert and parallel together. */
  words: string[];
}

/** The set with its year, which may have a column of its own. A year further in is an insert's: "Chrome 1974 Topps". */
export function productText({ set = '', year }: Listing): string {
  return year && SEASON.exec(set)?.index !== 0 ? `${year} ${set}` : set;
}

/** What a row says of its parallel outside its set. */
export const parallelTexts = ({ name, variant = '' }: Listing): string[] =>
  [...readName(name).tags.map(withoutTeams), variant].filter((text) => partWords(text).length > 0);

/** PSA drops a number's hyphens, and guides write NNO for none. */
export const plainNumber = (key: string): string => key.replace(/-|^nno$/g, '');

export const sportsCardOf = oncePer((row: Listing): SportsCard => {
  const { year, sport = row.sport, line, part } = readProduct(productText(row));
  const number = plainNumber(numberOf(row));
  const all = new Set([...line, ...part, ...parallelTexts(row).flatMap(partWords)]);
  const words = [...all].filter((word) => !number || !SUBSET_WORDS.has(word));
  return { year, sport, line, part, player: readPlayer(row.name), number, words };
});

/** Many files do not say which game a row is from. A year with a brand or a sport does. */
export function isSportsRow(row: Listing): boolean {
  if (row.category || !row.set) return row.category === 'sports';
  const { year, sport } = readProduct(productText(row));
  return (
    !!year &&
    (!!sport || tellingWords(row.set).some((word) => BRAND_WORDS.has(word))) &&
    (gameOf(row.set) ?? 'sports') === 'sports'
  );
}

/** Equal for two spellings of one card. */
export const sportsKey = ({ year, words, number, player }: SportsCard): string =>
  [year, [...words].sort().join(' '), number || player.generation, player.stem].join('|');

export const differ = <T>(one: T, other: T): boolean => !!one && !!other && one !== other;

/** Whether a row is a card that the catalogue lacks, or one of its parallels. */
export function judgeSportsCard(row: Listing, written: Listing): Verdict {
  const [has, wanted] = [sportsCardOf(row), sportsCardOf(written)];
  const numbered = !!has.number && !!wanted.number;
  if (has.player.stem !== wanted.player.stem || !sameGeneration(has.player, wanted.player, numbered)) return null;
  if (differ(has.number, wanted.number) || differ(has.year, wanted.year) || differ(has.sport, wanted.sport))
    return null;
  if (!wanted.words.every((word) => has.words.includes(word))) return null;
  if (wanted.year && !has.year) return numbered ? 'uncertain' : null;
  return certainIf(numbered || !wanted.number);
}

/** A catalogue card holds its parallels as variants, of which a ping may take any. Outside it, each is another card. */
export function judgeParallel(row: Listing, { written, listed, variants }: Target, variant: string | null): Verdict {
  const own = sportsCardOf(written);
  const beyondCard = (words: string[]): string =>
    words
      .filter((word) => !own.words.includes(word) && !SUBSET_WORDS.has(word))
      .sort()
      .join(' ');
  const { words, line } = sportsCardOf(row);
  // A card that was described with no product is any of that player's.
  const anyProduct = own.line.length === 0;
  const parallel = beyondCard(anyProduct ? words.filter((word) => !line.includes(word)) : words);
  if (!variant) return listed || anyProduct || !parallel ? 'certain' : null;

  // Some variations differ only in their punctuation.
  if (parallel && variants.includes(variant) && variants.includes(row.variant ?? ''))
    return row.variant === variant ? 'certain' : null;
  const saysBase = row.plain || row.variant === variant || /\b(?:base|normal|regular)\b/i.test(row.variant ?? '');
  if (!parallel && !saysBase) return 'uncertain';
  return parallel === beyondCard(partWords(variant)) ? 'certain' : null;
}

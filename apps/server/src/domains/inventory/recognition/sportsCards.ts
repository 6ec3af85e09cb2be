import { foldText } from '@card-show/core';

import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { goesBy, imitationWordsOf } from '../rules/imitations';
import { memo } from '../rules/memo';
import { numberOf } from '../rules/numbers';
import { readPlayer, sameGeneration, type Player } from '../rules/sports/players';
import { partWords, readProduct, type Product } from '../rules/sports/products';
import { differ, plainNumber, sportsCardOf, type SportsCard } from '../rules/sports/sportsCard';
import { PARALLEL_WORDS, PRODUCT_WORDS, SUBSET_WORDS } from '../rules/sports/words';
import { fewest } from './narrowing';
import type { Printing, ShelfIndex } from './shelfIndex';

const productOf = ({ set }: Printing): Product => readProduct(set ?? '');

const says = ({ words, line, part }: SportsCard, word: string): boolean =>
  words.includes(word) || line.includes(word) || part.includes(word);

const setsByYear = oncePer((shelf: ShelfIndex) =>
  memo((year) => shelf.sets().flatMap(({ name }) => (String(readProduct(name).year) === year ? name : []))),
);

/** The words of the card's insert that the row does not have. */
const unsaid = (has: SportsCard, card: Printing): string[] => productOf(card).part.filter((word) => !says(has, word));

/** The row's words that the card's set does not have. */
function leftOver(has: SportsCard, card: Printing): string[] {
  const { line, part } = productOf(card);
  return has.words.filter(
    (word) => !line.includes(word) && !part.includes(word) && !partWords(card.name).includes(word),
  );
}

/** Whether a word that is left over can name a parallel of this card, rather than a sister product or an insert. */
function namesParallel(word: string, has: SportsCard, card: Printing): boolean {
  const isListed = (): boolean => card.variants.some((variant) => partWords(variant).includes(word));
  if (has.line.includes(word) && (!has.number || PRODUCT_WORDS.has(word))) return false;
  if (PARALLEL_WORDS.has(word) || SUBSET_WORDS.has(word) || isListed()) return true;
  if (!has.number || PRODUCT_WORDS.has(word)) return false;
  // A variant cell may hold any remark, and a number such as TR-38 names its insert, however that is worded.
  const isInSet = has.line.includes(word) || has.part.includes(word);
  return !isInSet || (/[a-z]/.test(has.number) && productOf(card).part.some((own) => says(has, own)));
}

const withoutPrefix = (number: string): string =>
  foldText(/^(?:.+-|[a-z]+(?=\d))?(.+?)(?:(?<=\d)T)?$/i.exec(number)?.[1] ?? '');

/** Sources differ on an insert's or a supplement's letters: 41 and 41T, PS and 89RU-PS, NG-2 and 2. */
function differsByPrefix(has: SportsCard, card: Printing): boolean {
  const { part } = productOf(card);
  const missing = unsaid(has, card).length;
  if (withoutPrefix(has.number) === card.numberKey) return part.length > 0 && missing === 0;
  const namesInsert = missing === 0 || (missing <= part.length / 2 && leftOver(has, card).length === 0);
  return withoutPrefix(card.number ?? '') === has.number && namesInsert;
}

/** At one product and number: "Mike" for "Michael", or one of the names on a card of several players. */
function isAlike(one: Player, other: Player): boolean {
  const [few = [], many = []] = [one, other]
    .map(({ name, generation }) =>
      foldText(name)
        .split(' ')
        .filter((word) => word !== generation),
    )
    .sort((a, b) => a.length - b.length);
  if (few.includes('checklist') && many.includes('checklist')) return true;
  return few.every((word) => many.includes(word)) || (few.at(-1) === many.at(-1) && few[0]?.[0] === many[0]?.[0]);
}

/** The sports cards that a row can be. Without a year and a product it is none: a player has too many. */
export function findSportsCards(row: Listing, shelf: ShelfIndex): Printing[] {
  if (!row.set) return [];
  const has = sportsCardOf(row);
  if (!has.year) return [];
  const isProduct = (set: string): boolean => {
    const { year, sport, line } = readProduct(set);
    return year === has.year && !differ(sport, has.sport) && line.every((word) => says(has, word));
  };

  const imitation = imitationWordsOf(row);
  const fitting = (cards: Printing[]): Printing[] =>
    cards.filter(
      (card) =>
        sameGeneration(has.player, readPlayer(card.name), !!has.number) &&
        goesBy(imitation, card, card.variants) &&
        leftOver(has, card).every((word) => namesParallel(word, has, card)),
    );
  const named = shelf.namedInYear(has.player.stem, has.year, isProduct);

  let found = fitting(
    named.filter((card) => (has.number ? plainNumber(card.numberKey) === has.number : unsaid(has, card).length === 0)),
  );
  if (found.length === 0 && has.number) found = fitting(named.filter((card) => differsByPrefix(has, card)));
  if (found.length === 0 && has.number) {
    const number = numberOf(row);
    const there = setsByYear(shelf)(String(has.year))
      .filter(isProduct)
      .flatMap((set) => shelf.numbered(set, number));
    found = fitting(
      there.filter((card) => unsaid(has, card).length === 0 && isAlike(has.player, readPlayer(card.name))),
    );
  }
  return fewest(
    fewest(found, (card) => unsaid(has, card).length),
    (card) => leftOver(has, card).length,
  );
}

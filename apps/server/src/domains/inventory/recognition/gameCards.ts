import { foldText, numberKey } from '@card-show/core';

import type { CatalogSet } from '../../catalog';
import type { Listing } from '../listing';
import { goesBy, imitationWordsOf } from '../rules/imitations';
import { readName } from '../rules/names';
import { endsNumber, hasCodedNumber, numberOf, setSizeOf } from '../rules/numbers';
import { UMBRELLAS } from '../rules/setAliases';
import { numberNamesSet, setsOf, setTextOf, type ResolvedSets } from '../rules/sets';
import { marksIn, saysTags, treatmentOf } from '../rules/treatments';
import { prefer } from './narrowing';
import { isOtherNameFor } from './otherNames';
import { SEALED, type Printing, type SetOfCard, type ShelfIndex } from './shelfIndex';

/** Products that reuse another set's numbers. */
const REISSUE =
  /promo|pre ?release|release event|anniversary|tournament|winner|reprint|revision|prize|collection|pack/g;
/** Its cards bear their originals' numbers, and the catalogue counts them afresh. */
const RENUMBERED = /classic collection$/i;
/** TCGplayer files "Herd Migration (DMU Bundle)" under promos, and it is numbered within that set. */
const BUNDLE_PROMO = /\((\w{3}) Bundle\)/;
const TOKEN = /^([^/]+) Token(?: \([^)]*\))*$/;
/** Most Magic cards bore no number before this year, so each source counts the older sets in its own way. */
const MAGIC_NUMBERED_FROM = 1999;
/** Versions that bear the regular card's number, and what catalogues put after it. */
const NUMBER_SUFFIXES = new Map([
  ['altart', ['*', 'a']],
  ['alternate', ['*']],
  ['surge', ['*']],
  ['signature', ['*']],
  ['misprint', ['†']],
]);

/** With no number to settle it, the names must agree in full, and the row must say whatever the card's tags say. */
function namesAgree(row: Listing, card: Printing): boolean {
  const own = readName(row.name);
  const name = [card.name, card.nameEn ?? card.name].map(readName).find(({ key }) => key === own.key);
  if (!name || !saysTags(row, name.tags)) return false;
  const numberIsName = name.number !== undefined || card.category === 'video-games';
  if (numberIsName && numberKey(own.number) !== numberKey(name.number)) return false;
  if (card.category !== 'funko') return true;
  const allowed = [...name.tags, ...card.variants, 'chase'].flatMap(marksIn);
  return treatmentOf(row).marks.every((word) => allowed.includes(word));
}

function ofNumber(row: Listing, named: Printing[]): Printing[] {
  const number = numberOf(row);
  const fitting = named.filter((card) => {
    // The 2 of "Crawling Dragon #2" is no collector number.
    const comparable = number && card.numberKey && (row.number || readName(card.name).number === undefined);
    return comparable ? number === card.numberKey : namesAgree(row, card);
  });
  const size = setSizeOf(row);
  const isTelling = size && (!(row.set ?? row.setCode) || fitting.some(({ setSize }) => setSize === size));
  return isTelling ? fitting.filter(({ setSize }) => !setSize || setSize === size) : fitting;
}

/** "(Alt. Art Foil)" number 74 is the catalogue's 74★. */
function ofSuffixedNumber(row: Listing, cards: Printing[]): Printing[] {
  const number = numberOf(row);
  const suffixes = treatmentOf(row).marks.flatMap((word) => NUMBER_SUFFIXES.get(word) ?? []);
  return number ? cards.filter((card) => suffixes.some((suffix) => card.numberKey === number + suffix)) : [];
}

/** Within a set, a seller may leave out the prefix, the region or the star that the catalogue's number has. */
function ofShortenedNumber(row: Listing, cards: Printing[]): Printing[] {
  const [number, size] = [numberOf(row), setSizeOf(row)];
  const fitting = cards.filter((card) => {
    const unnumbered = card.category === 'mtg' && (card.year ?? Infinity) < MAGIC_NUMBERED_FROM;
    if (unnumbered || RENUMBERED.test(card.set ?? '')) return /^\d+$/.test(number) && size !== card.setSize;
    if (size && card.setSize && size !== card.setSize) return false;
    if (card.category === 'yugioh' && number === numberKey(card.number?.replace('-EN', '-'))) return true;
    return endsNumber(number, card.numberKey) || (card.numberKey === `${number}*` && /promos$/i.test(card.set ?? ''));
  });
  // A bare 001 is LOB-001 rather than LOB-EN001.
  return prefer(fitting, (card) => numberKey(card.number?.split('-')[1]) === number);
}

/** A game that prints one set in several languages gives it one code. Pokémon's codes recur between unlike sets. */
function holds(sets: readonly CatalogSet[], card: SetOfCard): boolean {
  if (sets.some(({ name }) => name === card.set)) return true;
  if (card.category === 'pokemon' || !card.setCode || sets.some(({ language }) => language === card.language))
    return false;
  return sets.some(({ code }) => code === card.setCode);
}

function inKnownSet(row: Listing, named: () => Printing[], shelf: ShelfIndex, sets: ResolvedSets): Printing[] {
  const all = [...sets.named, ...sets.implied];
  // "151" is also what sellers call a Japanese set, which they then say is Japanese.
  const english =
    shelf.category === 'pokemon' && !row.language ? prefer(all, ({ language }) => language === 'en') : all;
  const hasForeignName = english.length < all.length && named().some(({ name, nameEn }) => nameEn && name === row.name);
  const meant = hasForeignName ? all : english;
  const cards = shelf.namedInSet(readName(row.name).stem, (card) => holds(meant, card));
  const number = numberOf(row);

  let found = ofSuffixedNumber(row, cards);
  if (found.length === 0)
    found = ofNumber(row, number && setSizeOf(row) ? named() : cards).filter((card) => holds(meant, card));
  if (found.length === 0 && number) found = ofShortenedNumber(row, cards);
  if (found.length === 0 && number) {
    const there = [...new Set(meant.map(({ name }) => name))].flatMap((set) => shelf.numbered(set, number));
    const isNamesake = ({ name }: Printing): boolean => cards.some((card) => card.name === name);
    found = there.filter((card) => !isNamesake(card) && isOtherNameFor(row, card, named()));
  }
  return prefer(found, (card) => holds(sets.named, card));
}

/** Under a name such as "Prerelease Cards", only its number can place a card. */
function underUmbrella(row: Listing, shelf: ShelfIndex): Printing[] {
  const umbrella = UMBRELLAS[shelf.category]?.find(({ name }) => name.test(row.set ?? ''));
  const number = numberOf(row);
  if (!umbrella || !number) return [];
  const { sets, numberSuffix = '' } = umbrella;
  const wanted = number.endsWith(numberSuffix) ? number : number + numberSuffix;
  const cards = shelf.named(readName(row.name).stem).filter(({ set }) => sets.test(set ?? ''));
  return prefer(
    cards.filter((card) => [wanted, `${number}*`].includes(card.numberKey)),
    (card) => card.numberKey === wanted,
  );
}

/** The set that a number such as OP05-119 or LC5D-EN238 names, unless the row's words say that it is a reissue. */
function inSetOfNumber(row: Listing, cards: Printing[], written: string): Printing[] {
  const reissues: string[] = foldText(written).match(REISSUE) ?? [];
  const fitting = cards.filter(({ category, set, number, setCode }) => {
    // Yu-Gi-Oh gives a reissue numbers of its own, anniversary editions aside.
    const telling = category === 'yugioh' ? reissues.filter((word) => word === 'anniversary') : reissues;
    const isOwn = category === 'yugioh' || numberNamesSet(number, setCode) || imitationWordsOf(row).length > 0;
    return isOwn && telling.every((word) => foldText(set ?? '').includes(word));
  });
  return prefer(fitting, ({ set }) => reissues.includes('anniversary') || !/anniversary/i.test(set ?? ''));
}

function inUnknownSet(row: Listing, named: () => Printing[], shelf: ShelfIndex): Printing[] {
  const written = setTextOf(row, shelf.category) ?? row.setCode ?? '';
  if (hasCodedNumber(row)) {
    const numbered = ofNumber(row, named()).filter(({ number }) => number);
    const own = inSetOfNumber(row, numbered, written);
    return own.length > 0 || written ? own : numbered;
  }
  // Figures are often filed under their franchise, which says nothing about the line.
  if (written && row.category !== 'funko') return underUmbrella(row, shelf);
  return ofNumber(row, named()).filter(({ number }) => number || row.category || !numberOf(row));
}

/** Sellers' "Clue Token" in Modern Horizons 2 is "Clue" in Modern Horizons 2 Tokens. */
function asToken(row: Listing, shelf: ShelfIndex, sets: ResolvedSets): Printing[] {
  const name = TOKEN.exec(row.name)?.[1];
  const set = sets.named[0]?.name.replace(/(?: Tokens)?$/, ' Tokens');
  const tokenSets = name && set && setsOf({ name, set }, shelf.category, shelf.sets);
  if (!tokenSets) return [];
  return ofNumber({ ...row, name }, shelf.named(readName(name).stem)).filter((card) => holds(tokenSets.named, card));
}

/** The printings of one game that a row can be, by name, set and number, in any language. */
export function findGameCards(row: Listing, shelf: ShelfIndex): Printing[] {
  const named = (): Printing[] => shelf.named(readName(row.name).stem);
  const bundled = shelf.category === 'mtg' && row.number && BUNDLE_PROMO.exec(row.name)?.[1];
  const sets = setsOf(bundled ? { name: row.name, setCode: bundled } : row, shelf.category, shelf.sets);
  let found = sets ? inKnownSet(row, named, shelf, sets) : [];
  if (sets && found.length === 0 && shelf.category === 'mtg') found = asToken(row, shelf, sets);
  // A pack made from an export may hold a few cards under the umbrella's own name.
  if (sets && found.length === 0 && shelf.category === 'mtg') found = underUmbrella(row, shelf);
  // A Yu-Gi-Oh number names its set better than a seller does.
  const numberDecides = shelf.category === 'yugioh' && found.length === 0 && hasCodedNumber(row);
  if (!sets || numberDecides) found = inUnknownSet(row, named, shelf);
  return found.filter((card) => card.rarity !== SEALED && goesBy(imitationWordsOf(row), card, card.variants));
}

import { foldText, numberKey, type Card, type Category } from '@card-show/core';

import type { CatalogSet } from '../../catalog/lookups';
import type { Listing } from '../listing';
import { hasAsianScript, languagesAgree } from './languages';
import { hashName, readName, type CardName } from './names';
import { numberNamesSet, resolveSet, setKey, type ResolvedSets } from './sets';
import type { Target } from './target';
import { marksIn, marksOfCopy, treatmentOf } from './variants';

/** Raise this when a rule changes what an item is taken for, so that stored items are identified again. */
export const RULES_VERSION = 1;

/** What an item was taken for when it was written. */
export interface Identity {
  /** The catalogue's printings that it may be. With several, its row cannot tell them apart. */
  cardIds: string[];
  /** Of the catalogue's name where it was recognised, and otherwise of its own. */
  nameHash: number;
  category: Category | 'other' | null;
}

/** The identity of an item that is known to be this card. `listed` says whether the catalogue holds it. */
export function identityOf(card: Card, listed: boolean): Identity {
  const nameHash = hashName(readName(card.nameEn ?? card.name));
  return { cardIds: listed ? [card.id] : [], nameHash, category: card.category };
}

/** Products that reuse another set's numbers. */
const REISSUE =
  /promo|pre ?release|release event|anniversary|tournament|winner|reprint|revision|prize|collection|pack/g;

const writtenNumber = (listing: Listing): string | undefined => listing.number ?? readName(listing.name).number;

export const numberOf = (listing: Listing): string => numberKey(writtenNumber(listing));

export const nameOf = (listing: Listing): CardName => readName(listing.knownAs ?? listing.name);

/** With no number to settle it, the names must agree in full, and the row must say whatever the card's tags say. */
function namesAgree(listing: Listing, name: CardName, { card, listed, variants }: Target): boolean {
  const row = nameOf(listing);
  if (row.key !== name.key) return false;
  if (listed && name.number !== undefined && numberKey(row.number) !== numberKey(name.number)) return false;
  if (card.category === 'video-games' && row.number !== name.number) return false;
  // The catalogue tags athletes with their teams, and figures with their looks.
  if (card.category === 'sports' && listed) return true;
  const has = treatmentOf(listing).marks;
  const needs = marksIn(name.tags.join(' '));
  if (!needs.every((word) => has.includes(word) || /^\d{4}$/.test(word))) return false;
  if (card.category !== 'funko' || !listed) return true;
  const allowed = [...needs, ...variants.flatMap(marksIn), 'chase'];
  return has.every((word) => allowed.includes(word));
}

/** A comic's series often stands in for its set, and sports sheets keep the year in a column of its own. */
export function setTextOf({ name, set, year }: Listing, category: Listing['category']): string | undefined {
  const text =
    set ?? (category === 'comics' && (year || /\(\d{4}\)/.test(name)) ? name.replace(/\s#.*/, '') : undefined);
  const dated = year && (category === 'sports' || category === 'comics') && !/\d{4}/.test(text ?? '');
  return text && dated ? `${year} ${text}` : text;
}

export function setsOf(listing: Listing, category: Category, sets: Target['sets']): ResolvedSets | undefined {
  return [setTextOf(listing, category), listing.setCode]
    .map((text) => (text ? resolveSet(category, sets(), text) : undefined))
    .find((found) => found && found.named.length + found.implied.length > 0);
}

/** A game that prints one set in several languages gives it one code. Pokémon's codes recur between unlike sets. */
function holds(sets: readonly CatalogSet[], card: Card): boolean {
  if (sets.some(({ name }) => name === card.set)) return true;
  if (card.category === 'pokemon' || !card.setCode || sets.some(({ language }) => language === card.language))
    return false;
  return sets.some(({ code }) => code === card.setCode);
}

function couldBe(listing: Listing, other: Card): boolean {
  const size = /^[#\s]*\d+\s*\/\s*(\d+)$/.exec(writtenNumber(listing) ?? '')?.[1];
  if (size && other.setSize && Number(size) !== other.setSize) return false;
  const number = numberOf(listing);
  return (
    (listing.category ?? other.category) === other.category &&
    (!number || !other.number || number === numberKey(other.number))
  );
}

/** Printings in other sets that the row describes just as well. */
const rivalsOf = (listing: Listing, { card, kin }: Target): Card[] =>
  kin().filter((other) => other.set !== card.set && other.language === card.language && couldBe(listing, other));

function isInListedSet(listing: Listing, target: Target): boolean {
  const { card } = target;
  const found = setsOf(listing, card.category, target.sets);
  if (found) {
    if (holds(found.named, card)) return true;
    const all = [...found.named, ...found.implied];
    return holds(found.implied, card) && !rivalsOf(listing, target).some((other) => holds(all, other));
  }

  const written = setTextOf(listing, card.category) ?? listing.setCode;
  if (numberOf(listing) && numberNamesSet(card.number, card.setCode)) {
    const ownWords = foldText(card.set ?? '');
    if (
      foldText(written ?? '')
        .match(REISSUE)
        ?.some((word) => !ownWords.includes(word))
    )
      return false;
    const isReissue = ownWords.includes('anniversary') && !/anniversary/i.test(written ?? '');
    return !isReissue || !rivalsOf(listing, target).some((other) => numberNamesSet(other.number, other.setCode));
  }
  // Figures are often filed under their franchise, which says nothing about the line.
  if (written && listing.category !== 'funko') return false;
  if (numberOf(listing) && !target.number && !listing.category) return false;
  return couldBe(listing, card) && rivalsOf(listing, target).length === 0;
}

function isInDescribedSet(listing: Listing, target: Target, numbered: boolean): boolean {
  const { card, sets } = target;
  if (!card.set) return numbered || !target.number;
  const written = [setTextOf(listing, card.category), listing.set, listing.setCode].filter(
    (text) => text !== undefined,
  );
  if (written.length === 0) return numbered;
  if (written.some((text) => setKey(text) === setKey(card.set ?? ''))) return true;
  const { named, implied } = resolveSet(card.category, sets(), card.set);
  return !!setsOf(listing, card.category, target.sets)?.named.some((set) =>
    (named.length > 0 ? named : implied).includes(set),
  );
}

/** Whether a row is this printing by name, set and number. Where it could as well be another, it is not. */
export function isPrinting(listing: Listing, target: Target): boolean {
  if (listing.category && listing.category !== target.card.category) return false;
  const number = numberOf(listing);
  const numbered = !!number && !!target.number;
  if (numbered && number !== target.number) return false;

  const { stem } = nameOf(listing);
  const name = [target.name, target.englishName].find((candidate) => candidate?.stem === stem);
  if (!name || (!numbered && !namesAgree(listing, name, target))) return false;
  if (target.listed) return isInListedSet(listing, target);
  const needs = marksOfCopy(name.tags, target.card.category);
  return (
    isInDescribedSet(listing, target, numbered) && needs.every((word) => treatmentOf(listing).marks.includes(word))
  );
}

/** A row under an English name, of no stated language, is the English printing if there is one. */
export function isInLanguage(listing: Listing, target: Target): boolean {
  const { card, kin } = target;
  if (listing.language) return languagesAgree(listing.language, card.language);
  if ((card.language ?? 'en') === 'en' || hasAsianScript(listing.name)) return true;
  const found = setsOf(listing, card.category, target.sets);
  return !kin().some(
    (other) => other.language === 'en' && couldBe(listing, other) && (!found || holds(found.named, other)),
  );
}

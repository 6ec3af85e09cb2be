import { catalogLookups, type CatalogData } from '../../catalog';
import { oncePer } from '../../../lib/oncePer';
import type { Listing, UnlistedCard } from '../listing';
import { nameHashIn, type Identity, type Reading } from '../rules/identity';
import { languagesAgree } from '../rules/languages';
import { readName, tagsIn } from '../rules/names';
import { indexSets } from '../rules/sets';
import { plainStem } from '../rules/sports/players';
import { isSportsRow } from '../rules/sports/sportsCard';
import { readSportsTitle } from '../rules/sports/titles';
import { isLot } from '../rules/titleWords';
import { findGameCards } from './gameCards';
import { readGameTitle } from './gameTitles';
import { readLabel } from './labels';
import { inLikeliestLanguage, narrowWithinSet } from './narrowing';
import { findSealed } from './sealed';
import { indexShelf, NameFilter, type Printing, type ShelfIndex } from './shelfIndex';
import { findSportsCards } from './sportsCards';
import { asUnlisted } from './unlisted';

/** A row that could be more printings than this says too little to earn a badge for any. */
const MAX_PRINTINGS = 12;

export interface Identification {
  identity: Identity;
  /** The catalogue holds it, if only in another language. */
  recognised: boolean;
  /** What search should offer, where a collector could not find this very card in the catalogue. */
  unlisted: UnlistedCard | undefined;
}

export interface Recogniser {
  identify(listing: Listing): Identification;
  /** Builds the indexes now, rather than during the first import. */
  prepare(): void;
}

interface Found {
  printings: Printing[];
  reading?: Reading;
}

/** The categories that lack the row's name are searched last, by its set and number. */
function findOnShelves(row: Listing, shelves: ShelfIndex[]): Printing[] {
  const findOn = (shelf: ShelfIndex): Printing[] =>
    (shelf.category === 'sports' ? findSportsCards : findGameCards)(row, shelf);
  if (shelves.length === 1 && row.set) return shelves.flatMap(findOn);
  const { stem } = readName(row.name);
  const likely = shelves.filter((shelf) => shelf.category === 'sports' || shelf.hasName(stem));
  const found = likely.flatMap(findOn);
  if (found.length > 0 || !(row.set ?? row.setCode)) return found;
  return shelves.filter((shelf) => !likely.includes(shelf)).flatMap(findOn);
}

/** The printings that a row can be. Where they lie in several sets, it is none of them. */
function findPrintings(row: Listing, shelves: ShelfIndex[]): Printing[] {
  const cards = inLikeliestLanguage(row, findOnShelves(row, shelves));
  // A sports product's series are sets of their own.
  const sets = new Set(cards.map(({ category, set }) => (category === 'sports' ? category : `${category} ${set}`)));
  const found = sets.size === 1 ? narrowWithinSet(row, cards) : [];
  return found.length > MAX_PRINTINGS ? [] : found;
}

/** What the row's own cells say stands, and the title adds to it. */
function besideCells({ number, variant, language }: Listing, title: Reading): Reading {
  return {
    name: title.name,
    set: title.set,
    number: number ?? title.number,
    variant: [variant, title.variant].filter(Boolean).join(' ') || undefined,
    language: title.language ?? language,
  };
}

function findAs(listing: Listing, title: Reading, shelves: ShelfIndex[]): Found {
  const reading = besideCells(listing, title);
  return { reading, printings: findPrintings({ ...listing, ...reading }, shelves) };
}

/** Where the catalogue has none of the title's readings, this is the likeliest, with no printing. */
function findBySportsTitle(listing: Listing, shelves: ShelfIndex[]): Found | undefined {
  const sports = shelves.find(({ category }) => category === 'sports');
  if (!sports) return undefined;
  let likeliest: Found | undefined;
  for (const title of readSportsTitle(listing.name, (name) => sports.hasName(plainStem(name)))) {
    const found = findAs(listing, title, [sports]);
    if (found.printings.length > 0) return found;
    likeliest ??= found;
  }
  return likeliest && isSportsRow({ ...listing, ...likeliest.reading }) ? likeliest : undefined;
}

function findByGameTitle(listing: Listing, shelves: ShelfIndex[]): Found | undefined {
  const games = shelves.filter(({ category }) => category !== 'sports');
  for (const { title, holding } of readGameTitle(listing.name, games)) {
    const found = findAs(listing, title, holding);
    if (found.printings.length > 0) return found;
  }
  return undefined;
}

function findProducts(row: Listing, shelves: ShelfIndex[]): Printing[] {
  if (row.number && row.condition !== 'Unopened') return [];
  const found = inLikeliestLanguage(
    row,
    shelves.flatMap((shelf) => findSealed(row, shelf)),
  );
  return found.length <= MAX_PRINTINGS && found.every(({ set }) => set === found[0]?.set) ? found : [];
}

function find(listing: Listing, shelves: ShelfIndex[]): Found {
  const products = findProducts(listing, shelves);
  if (products.length > 0) return { printings: products };
  if (!listing.set && tagsIn(listing.name).some(isLot)) return { printings: [] };
  const reading = readLabel(listing);
  const row = reading ? { ...listing, ...reading } : listing;
  const mayBeTitle = !row.set && !row.setCode;
  const asSports = mayBeTitle ? findBySportsTitle(row, shelves) : undefined;
  if (asSports?.printings.length) return asSports;
  const asCells = { printings: findPrintings(row, shelves), reading };
  if (asCells.printings.length > 0 || !mayBeTitle) return asCells;
  return asSports ?? findByGameTitle(row, shelves) ?? asCells;
}

/** An item is filed under its own name where that is one of the catalogue's, so that a described card finds it too. */
function nameHashOf(row: Listing, card: Printing | undefined): number {
  const own = nameHashIn(card?.category ?? (isSportsRow(row) ? 'sports' : null), row.name);
  return !card || own === nameHashIn(card.category, card.name)
    ? own
    : nameHashIn(card.category, card.nameEn ?? card.name);
}

export function recogniser(data: CatalogData): Recogniser {
  const catalog = catalogLookups(data);
  const tables = data.shelves.map(({ table }) => table);
  const names = new NameFilter();
  const indexOf = oncePer((table: (typeof tables)[number]) =>
    indexShelf(table, () => catalog.sets(table.category), names),
  );

  return {
    identify(listing) {
      const shelves = tables.filter(({ category }) => (listing.category ?? category) === category).map(indexOf);
      const { printings, reading } = find(listing, shelves);
      const row = reading ? { ...listing, ...reading } : listing;
      const own = printings.filter(({ language }) => languagesAgree(row.language, language));
      return {
        identity: {
          cardIds: own.map((card) => card.id()),
          nameHash: nameHashOf(row, own[0]),
          category: printings[0]?.category ?? listing.category ?? null,
          ...(reading && { reading }),
        },
        recognised: printings.length > 0,
        unlisted: own.length > 0 ? undefined : asUnlisted(row),
      };
    },
    prepare() {
      tables.forEach(indexOf);
      indexSets(catalog);
    },
  };
}

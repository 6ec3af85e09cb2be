import { categories, MAX_ASKED_QTY, nameKey, numberKey, type Category, type FoundCard } from '@card-show/core';

import type { Context } from '../../../context/context';
import { groupBy } from '../../../lib/lists';
import type { CardLookup, IdentifiedCard } from '../../search';
import type { Entry } from './entry';
import { MAX_LINE_LENGTH } from './lines';
import { setsNamed } from './sets';

type Reader = Pick<Context, 'catalog' | 'searcher'>;

export interface WantedCard extends IdentifiedCard {
  /** The line's first number is not taken for a count. */
  uncounted?: boolean;
  /** What the collector must settle before it is this card. */
  doubt?: string;
}

const NAMED_AFTER_COMICS: Category[] = ['funko', 'video-games'];
const HAS_LETTER = /\p{L}/u;
const SET_CODE = /^[a-z\d]{2,6}$/i;
const BASIC_ENERGY = /^(?:basic )?(?=(?:grass|fire|water|lightning|psychic|fighting|darkness|metal|fairy) energy$)/i;
const BASIC_LAND = /^(?:snow-covered )?(?:plains|island|swamp|mountain|forest|wastes)$/i;

/** Catalogues differ on whether a name has its back face, and an Energy its "Basic". */
const spellingsOf = (words: string): string[] => [
  ...new Set([words.replace(BASIC_ENERGY, ''), words, words.replace(/ ?\/\/ ?.*| \/ .*/, '')]),
];

/** The searches that could find an entry's card, the most exact first. */
function* lookupsFor({ catalog }: Reader, entry: Entry, game: Category | null | undefined): Generator<CardLookup> {
  const { words, set, number, asSearch } = entry;
  const spellings = words ? spellingsOf(words) : [];
  const games = game ? [game] : categories;

  if (!set) {
    for (const q of words || !number ? spellings : [number])
      if (HAS_LETTER.test(q)) yield { q, category: game, number };
    return;
  }
  const inSets = games
    .map((category) => ({ category, sets: setsNamed(catalog, category, set) }))
    .filter(({ sets }) => sets.length > 0);
  for (const inSet of inSets) for (const q of words ? spellings : [`#${number}`]) yield { ...inSet, q, number };
  // Promos and galleries have a prefix that lists leave out: 23 for TG23.
  if (number) for (const inSet of inSets) for (const q of spellings) yield { ...inSet, q: `${q} #${number}` };
  if (asSearch) yield { q: asSearch, category: game };

  // Only in Magic, and among basic Energy, is a name the same card in a printing that the catalogue lacks.
  const category = BASIC_ENERGY.test(words ?? '') ? 'pokemon' : 'mtg';
  const inSet = inSets.find((known) => known.category === category);
  if (!games.includes(category) || !(inSet || SET_CODE.test(set))) return;
  for (const q of spellings) yield* [...(inSet ? [{ ...inSet, q }] : []), { category, q }];
}

/** Settles whether the 52 of "52 mr. mime" is a count, or the card's own number or year. `found` takes it for a count. */
async function settleCount(
  { catalog, searcher }: Reader,
  lookup: CardLookup,
  found: IdentifiedCard | null,
): Promise<WantedCard | null> {
  const [first = 0, ...others] = lookup.q.match(/\d+/g)?.map(Number) ?? [];
  // "82 superboy" is an issue, and not 82 copies of a figure.
  const counted = found?.byNameAlone && NAMED_AFTER_COMICS.includes(found.card.category) ? null : found;
  const name = counted?.card.name ?? '';
  const isCount = BASIC_LAND.test(name) || BASIC_ENERGY.test(name) || others.includes(first);
  if (counted && isCount && first <= MAX_ASKED_QTY) return counted;

  const bearsIt = ({ category, number, year }: FoundCard): boolean =>
    numberKey(number) === String(first) || (category === 'sports' && !!year && year % 100 === first);
  const numbered = await searcher.identify({ ...lookup, inNamedSet: true });
  if (numbered && (!counted || first > MAX_ASKED_QTY || (!counted.byNameAlone && bearsIt(numbered.card))))
    return { ...numbered, uncounted: true };
  if (!counted) return null;
  // A player has cards of nearly every number, and no catalogue has them all.
  const mayBeOwn =
    counted.card.category === 'sports' ||
    (counted.byNameAlone && catalog.printings(nameKey(name), lookup.category).some(bearsIt));
  if (!mayBeOwn) return counted;
  return { ...counted, uncounted: true, doubt: `${first} could be how many you want, or which card. Tap to choose` };
}

async function findCard(reader: Reader, entry: Entry, game?: Category | null): Promise<WantedCard | null> {
  const { words = '', set = '', number = '', withCount, category = game } = entry;
  if (entry.problem || !(words || number) || (words + set + number).length > MAX_LINE_LENGTH) return null;
  let found: IdentifiedCard | null = null;
  for (const lookup of lookupsFor(reader, entry, category)) {
    found = await reader.searcher.identify(lookup);
    if (found) break;
  }
  if (!withCount || !HAS_LETTER.test(withCount)) return found;
  return settleCount(reader, { q: withCount, category }, found);
}

/** The game that more than half of the cards are from, with its share of them. */
function mainGame(found: (IdentifiedCard | null)[]): { game: Category; share: number } | undefined {
  const cards = found.flatMap((one) => one?.card ?? []);
  return [...groupBy(cards, ({ category }) => category)]
    .map(([game, { length }]) => ({ game, share: length / cards.length }))
    .find(({ share }) => share > 0.5);
}

/** In a deck, a short name or a number from another game is more likely a card that the catalogue lacks. */
const isStray = ({ qty, set, words = '' }: Entry): boolean => qty !== undefined && !set && words.split(' ').length < 3;
const DECK_SHARE = 0.85;

/** Each entry's card. They are looked up one at a time, so that other people's searches get their turn in between. */
export async function findCards(
  reader: Reader,
  entries: Entry[],
  category?: Category | null,
): Promise<(WantedCard | null)[]> {
  const found: (WantedCard | null)[] = [];
  for (const entry of entries) found.push(await findCard(reader, entry, category));

  // Games share names, such as Forest, so the rest of the list says which is meant.
  const main = mainGame(found);
  const hasCounts = entries.filter(({ qty }) => qty !== undefined).length > entries.length / 2;
  for (const [at, entry] of entries.entries()) {
    const first = found[at];
    if (!main || !first || first.card.category === main.game || entry.category) continue;
    const otherwise = hasCounts && main.share >= DECK_SHARE && isStray(entry) ? null : first;
    const inMainGame = await findCard(reader, entry, main.game);
    found[at] = inMainGame && (inMainGame.byNameAlone || !first.byNameAlone) ? inMainGame : otherwise;
  }
  return found;
}

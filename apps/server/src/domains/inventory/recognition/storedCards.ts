import { nameKey, type Card, type FoundCard, type WantedCard } from '@card-show/core';

import type { CatalogLookups } from '../../catalog';
import type { Listing } from '../listing';
import { readName } from '../rules/names';
import { hasCodedNumber } from '../rules/numbers';
import { judgeParallel } from '../rules/sports/sportsCard';
import { targetOf } from '../rules/target';
import { marksOfCopy, readTreatment } from '../rules/treatments';
import type { Recogniser } from './recogniser';
import { SEALED } from './shelfIndex';

/** A card as a ping, a want, a pick or a buylist keeps it. */
export type StoredCard = WantedCard & Partial<Card>;

/** The printing that a stored card has become, and the variant of it, where the card's name said one. */
export interface Successor {
  card: FoundCard;
  variant?: string;
}

function listingOf({ name, set, setCode, number, rarity, language, category }: StoredCard): Listing {
  const stated = Object.entries({ set, setCode, number, rarity, language, category }).filter(([, value]) => value);
  return { ...Object.fromEntries(stated), name, plain: true };
}

/** There is none unless it means just what the stored card does. That card then goes on matching by its words. */
export function successorOf(stored: StoredCard, catalog: Recogniser, lookups: CatalogLookups): Successor | undefined {
  const listing = listingOf(stored);
  const { cardIds, reading } = catalog.identify(listing).identity;
  const card = cardIds.length === 1 ? lookups.card(cardIds[0] as string) : undefined;
  if (!card || card.rarity === SEALED) return card && { card };
  const row = { ...listing, ...reading };
  if (!row.set && !hasCodedNumber(row)) return undefined;

  let variant: string | undefined;
  if (card.category === 'sports') {
    // Only a catalogue's card has a year. It held its parallels, while any other card is the base or one parallel.
    if (stored.year) return { card };
    const target = targetOf(lookups, card);
    variant = card.variants.find((text) => judgeParallel(row, target, text) === 'certain');
  } else {
    const marks = (texts: string[]): string => marksOfCopy(texts, card.category).toSorted().join(' ');
    const tags = readName(stored.name).tags.filter((tag) => !nameKey(card.name).includes(nameKey(tag)));
    const said = [...tags, row.variant ?? ''];
    const { finish, edition } = readTreatment(said.join(' '));
    if (!marks(said) && !finish && !edition) return { card };
    variant = card.variants.find((text) => {
      const own = readTreatment(text);
      return marks([text]) === marks(said) && (!finish || own.finish === finish) && own.edition === edition;
    });
  }
  return variant ? { card, variant } : undefined;
}

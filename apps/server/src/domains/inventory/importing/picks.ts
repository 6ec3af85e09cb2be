import { hash } from 'node:crypto';

import { numberKey, type Card } from '@card-show/core';

import type { CatalogLookups } from '../../catalog';
import type { Listing } from '../listing';
import type { Picks } from '../queries/choices';
import { identityOf, type Identity } from '../rules/identity';
import { imitationWords, imitationWordsOf } from '../rules/imitations';
import type { FileItem } from './prepare';

/** Equal for the rows that write a card alike, whatever their grade, condition and price. */
export function wordingIdOf({ name, set, setCode, number, year, variant, rarity, language = 'en' }: Listing): string {
  const words = [name, set ?? setCode, numberKey(number), year, variant, rarity, language].join('\n');
  return hash('sha256', words.toLowerCase()).slice(0, 32);
}

/** A proxy never matches the real card. A row with no set may be a title that admits to being one. */
export const canPickFor = (listing: Listing): boolean =>
  imitationWordsOf(listing).length === 0 && (!!listing.set || imitationWords(listing.name).length === 0);

/** The item then goes by the catalogue's words, and keeps its own variant or parallel. */
function pickedIdentity({ listing, identity }: FileItem, card: Card): Identity {
  const { set = '', variant } = { ...listing, ...identity.reading };
  const parallel = card.category === 'sports' && !card.set?.includes(' - ') ? set.split(' - ').slice(1) : [];
  const words = { name: card.name, set: card.set ?? undefined, number: card.number ?? undefined };
  return {
    ...identityOf(card, true),
    reading: { ...words, variant: [...parallel, variant].join(' ').trim() || undefined },
  };
}

/** A file's items, with those whose card the vendor has picked taken for that card. */
export function withPicks(items: FileItem[], picks: Picks, catalog: Pick<CatalogLookups, 'card'>): FileItem[] {
  if (picks.size === 0) return items;
  return items.map((item) => {
    const cardId = picks.get(wordingIdOf(item.listing));
    if (cardId === undefined) return item;
    const card = cardId && canPickFor(item.listing) && catalog.card(cardId);
    if (!card) return { ...item, picked: null };
    return { ...item, picked: card, identity: pickedIdentity(item, card), recognised: true, unlisted: undefined };
  });
}

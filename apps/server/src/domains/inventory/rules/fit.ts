import { nameKey, type Want } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { CatalogLookups } from '../../catalog/lookups';
import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { gradesAgree } from './grades';
import { isInLanguage, isPrinting, type Identity } from './identity';
import { memo } from './memo';
import { rarityFits } from './rarities';
import { targetOf, type Target } from './target';
import { variantFits } from './variants';

const remembered = oncePer((catalog: CatalogLookups) => ({
  targets: new LRUCache<string, Target>({ max: 5_000 }),
  printings: memo((name) => catalog.printings(nameKey(name)), 500),
}));

export function targetFor(catalog: CatalogLookups, { card }: Want): Target {
  const { targets, printings } = remembered(catalog);
  let target = targets.get(card.id);
  if (!target) {
    const printing = catalog.card(card.id);
    target = targetOf(card, {
      listed: !!printing,
      variants: printing?.variants ?? [],
      sets: () => catalog.sets(card.category),
      kin: () => printings(card.nameEn ?? card.name),
    });
    targets.set(card.id, target);
  }
  return target;
}

/** Whether a row earns the badge for a ping. In doubt it does not: a wrong badge is worse than a missing one. */
export function fits(listing: Listing, { grade, variant }: Want, target: Target): boolean {
  return (
    gradesAgree(listing.grade, grade) &&
    isPrinting(listing, target) &&
    isInLanguage(listing, target) &&
    rarityFits(listing, target, variant) &&
    (!variant || variantFits(listing, target, variant))
  );
}

/** Only a certain match fills in a price, or is answered automatically. */
export type Verdict = 'certain' | 'uncertain' | null;

export interface IdentifiedListing {
  listing: Listing;
  identity: Identity;
}

export function judge({ listing, identity }: IdentifiedListing, want: Want, target: Target): Verdict {
  if (!target.listed)
    return fits({ ...listing, category: identity.category ?? undefined }, want, target) ? 'certain' : null;
  if (!identity.cardIds.includes(target.card.id) || !gradesAgree(listing.grade, want.grade)) return null;
  if (want.variant && !variantFits(listing, target, want.variant)) return null;
  return identity.cardIds.length === 1 ? 'certain' : 'uncertain';
}

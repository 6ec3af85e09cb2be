import type { Want } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { CatalogLookups } from '../../catalog';
import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { judgeByWords } from './described';
import { gradesAgree } from './grades';
import type { Identity } from './identity';
import { judgeParallel } from './sports/sportsCard';
import { targetOf, type Target } from './target';
import { judgeVariant } from './variants';
import { certainIf, weakest, type Verdict } from './verdict';

export interface IdentifiedListing {
  listing: Listing;
  identity: Identity;
}

const targetsOf = oncePer<CatalogLookups, LRUCache<string, Target>>(() => new LRUCache({ max: 5_000 }));

export function targetFor(catalog: CatalogLookups, { card }: Pick<Want, 'card'>): Target {
  const targets = targetsOf(catalog);
  let target = targets.get(card.id);
  if (!target) targets.set(card.id, (target = targetOf(catalog, card)));
  return target;
}

function judgePrinting(row: Listing, identity: Identity, target: Target): Verdict {
  if (!target.listed) return judgeByWords(row, identity, target);
  return identity.cardIds.includes(target.card.id) ? certainIf(identity.cardIds.length === 1) : null;
}

/** Whether an item earns the badge for a ping. A wrong badge is worse than a missing one. */
export function judge({ listing, identity }: IdentifiedListing, { grade, variant }: Want, target: Target): Verdict {
  if (!gradesAgree(listing.grade, grade)) return null;
  const row = identity.reading ? { ...listing, ...identity.reading } : listing;
  const printing = judgePrinting(row, identity, target);
  if (!printing) return null;
  if (target.card.category === 'sports') return weakest(printing, judgeParallel(row, target, variant));
  return variant ? weakest(printing, judgeVariant(row, target, variant)) : printing;
}

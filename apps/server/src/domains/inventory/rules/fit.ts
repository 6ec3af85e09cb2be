import type { Ask } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { CatalogLookups } from '../../catalog';
import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { isPrintingOf, judgeByName, widenTarget } from './anyPrinting';
import { judgeByWords } from './described';
import { meetsGrade } from './grades';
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

function anyPrintingOf(catalog: CatalogLookups, exact: Target): Target {
  const target = widenTarget(catalog, exact);
  const known = new Map<string, Target | null>();
  function printing(cardId: string): Target | null {
    if (!known.has(cardId)) {
      const card = catalog.card(cardId);
      const candidate = card && targetOf(catalog, card);
      known.set(cardId, candidate && isPrintingOf(candidate, target) ? candidate : null);
    }
    return known.get(cardId) ?? null;
  }
  return { ...target, printing };
}

export function targetFor(catalog: CatalogLookups, { card, anyPrinting }: Ask): Target {
  const targets = targetsOf(catalog);
  const key = anyPrinting ? `any ${card.id}` : card.id;
  let target = targets.get(key);
  if (!target) {
    const exact = targetOf(catalog, card);
    targets.set(key, (target = anyPrinting ? anyPrintingOf(catalog, exact) : exact));
  }
  return target;
}

function judgePrinting(row: Listing, identity: Identity, target: Target): Verdict {
  const { cardIds } = identity;
  if (target.printing && cardIds.length === 0) return judgeByName(row, identity, target);
  if (!target.printing && !target.listed) return judgeByWords(row, identity, target);
  const asked = cardIds.filter((cardId) => cardId === target.card.id || target.printing?.(cardId));
  return asked.length > 0 ? certainIf(asked.length === cardIds.length) : null;
}

/** Whether an item earns the badge for a ping or a want. A wrong badge is worse than a missing one. */
export function judge({ listing, identity }: IdentifiedListing, ask: Ask, target: Target): Verdict {
  if (!meetsGrade(listing, ask)) return null;
  const row = identity.reading ? { ...listing, ...identity.reading } : listing;
  const printing = judgePrinting(row, identity, target);
  if (!printing) return null;
  // Each printing has variants of its own.
  const [cardId] = identity.cardIds;
  const own = (cardId && target.printing?.(cardId)) || target;
  if (own.card.category === 'sports') return weakest(printing, judgeParallel(row, own, ask.variant ?? null));
  return ask.variant ? weakest(printing, judgeVariant(row, own, ask.variant)) : printing;
}

import type { Ask } from '@card-show/core';

import type { Context } from '../../context/context';
import { findHolders } from './queries/candidates';
import { targetFor } from './rules/fit';

/** The only vendors at a show who can have a match. Undefined for an ask where that takes as long as matching does. */
export async function findPossibleHolders(
  { db, catalog }: Context,
  showId: string,
  ask: Ask,
): Promise<string[] | undefined> {
  const { listed, card, nameHashes } = targetFor(catalog, ask);
  return listed ? findHolders(db, showId, { cardIds: [card.id], ambiguousNames: nameHashes }) : undefined;
}

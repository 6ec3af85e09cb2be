import type { CardPage, CardSearch } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { requireShowAccess } from './access';
import { freshenStock } from './stocked';

export async function searchCards(ctx: Context, actor: Actor, search: CardSearch): Promise<CardPage> {
  if (search.showId) {
    await requireShowAccess(ctx, actor, search.showId);
    await freshenStock(ctx, search.showId);
  }
  return ctx.searcher.search(search);
}

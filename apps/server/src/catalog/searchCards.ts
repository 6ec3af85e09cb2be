import type { CardPage, CardSearch } from '@card-show/core';

import type { Actor, Context } from '../lib/context';
import { requireShowAccess } from './access';

export async function searchCards(ctx: Context, actor: Actor, search: CardSearch): Promise<CardPage> {
  await requireShowAccess(ctx, actor, search.showId);
  return ctx.catalog.searcher.search(search);
}

import { catalogRoutes } from '@card-show/core';

import { describeCard, searchCards } from '../../domains/search';
import { on } from '../api';

export const catalogEndpoints = [
  on(catalogRoutes.search, ({ ctx, actor, query }) => searchCards(ctx, actor, query)),
  on(catalogRoutes.describe, ({ ctx, actor, body }) => describeCard(ctx, actor, body)),
  on(catalogRoutes.credits, async ({ ctx }) => ctx.catalog.credits),
];

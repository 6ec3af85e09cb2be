import { catalogRoutes } from '@card-show/core';

import { describeCard } from '../../catalog/described';
import { searchCards } from '../../catalog/searchCards';
import { on } from '../api';

export const catalogEndpoints = [
  on(catalogRoutes.search, ({ ctx, actor, query }) => searchCards(ctx, actor, query)),
  on(catalogRoutes.describe, ({ ctx, actor, body }) => describeCard(ctx, actor, body)),
  on(catalogRoutes.credits, async ({ ctx }) => ctx.catalog.credits),
];

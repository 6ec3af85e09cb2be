import { dealRoutes as routes } from '@card-show/core';

import { listDeals, listDealsOfPing, rateDeal, readStanding } from '../../domains/deals';
import { setSold } from '../../workflows/sell';
import { on } from '../api';

export const dealEndpoints = [
  on(routes.list, ({ ctx, actor, query }) => listDeals(ctx, actor, query)),
  on(routes.standing, ({ ctx, actor }) => readStanding(ctx, actor)),
  on(routes.ofPing, async ({ ctx, actor, params }) => ({ deals: await listDealsOfPing(ctx, actor, params.id) })),
  on(routes.rate, ({ ctx, actor, params, body }) => rateDeal(ctx, actor, params.id, params.vendorId, body.stars)),
  on(routes.setSold, ({ ctx, actor, params, body }) => setSold(ctx, actor, params.id, body.sold)),
];

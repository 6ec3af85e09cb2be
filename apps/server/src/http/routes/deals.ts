import { dealRoutes as routes } from '@card-show/core';

import { listDeals, listDealsOfPing } from '../../deals/lists';
import { rateDeal } from '../../deals/rate';
import { setSold } from '../../deals/sale';
import { readStanding } from '../../deals/standing';
import { on } from '../api';

export const dealEndpoints = [
  on(routes.list, ({ ctx, actor, query }) => listDeals(ctx, actor, query)),
  on(routes.standing, ({ ctx, actor }) => readStanding(ctx, actor)),
  on(routes.ofPing, async ({ ctx, actor, params }) => ({ deals: await listDealsOfPing(ctx, actor, params.id) })),
  on(routes.rate, ({ ctx, actor, params, body }) => rateDeal(ctx, actor, params.id, params.vendorId, body.stars)),
  on(routes.setSold, ({ ctx, actor, params, body }) => setSold(ctx, actor, params.id, body.sold)),
];

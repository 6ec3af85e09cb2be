import { dealRoutes as routes } from '@card-show/core';

import {
  listDeals,
  listDealsOfPing,
  listVisits,
  rateDeal,
  rateDealOfPing,
  readOwnDeal,
  readStanding,
} from '../../domains/deals';
import { sayOutcome } from '../../workflows/sayOutcome';
import { setSold } from '../../workflows/sell';
import { on } from '../api';

export const dealEndpoints = [
  on(routes.list, ({ ctx, actor, query }) => listDeals(ctx, actor, query)),
  on(routes.standing, ({ ctx, actor }) => readStanding(ctx, actor)),
  on(routes.visits, async ({ ctx, actor, params }) => ({ deals: await listVisits(ctx, actor, params.id) })),
  on(routes.read, ({ ctx, actor, params }) => readOwnDeal(ctx, actor, params.id)),
  on(routes.ofPing, async ({ ctx, actor, params }) => ({ deals: await listDealsOfPing(ctx, actor, params.id) })),
  on(routes.rate, ({ ctx, actor, params: { id, vendorId }, body }) =>
    rateDealOfPing(ctx, actor, { pingId: id, vendorId }, body),
  ),
  on(routes.rateById, ({ ctx, actor, params, body }) => rateDeal(ctx, actor, { dealId: params.id }, body)),
  on(routes.setOutcome, ({ ctx, actor, params, body }) => sayOutcome(ctx, actor, params.id, body)),
  on(routes.setSold, ({ ctx, actor, params, body }) => setSold(ctx, actor, { pingId: params.id }, body)),
  on(routes.setSoldById, ({ ctx, actor, params, body }) => setSold(ctx, actor, { dealId: params.id }, body)),
];

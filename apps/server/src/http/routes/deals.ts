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
import { forTable } from '../forTable';

export const dealEndpoints = [
  forTable(routes.list, ({ ctx, seller, query }) => listDeals(ctx, seller, query)),
  forTable(routes.standing, ({ ctx, seller }) => readStanding(ctx, seller)),
  forTable(routes.visits, async ({ ctx, seller, params }) => ({ deals: await listVisits(ctx, seller, params.id) })),
  forTable(routes.read, ({ ctx, seller, params }) => readOwnDeal(ctx, seller, params.id)),
  forTable(routes.ofPing, async ({ ctx, seller, params }) => ({
    deals: await listDealsOfPing(ctx, seller, params.id),
  })),
  forTable(routes.rate, ({ ctx, seller, params: { id, vendorId }, body }) =>
    rateDealOfPing(ctx, seller, { pingId: id, vendorId }, body),
  ),
  forTable(routes.rateById, ({ ctx, seller, params, body }) => rateDeal(ctx, seller, { dealId: params.id }, body)),
  forTable(routes.setOutcome, ({ ctx, seller, params, body }) => sayOutcome(ctx, seller, params.id, body)),
  forTable(routes.setSold, ({ ctx, seller, params, body }) => setSold(ctx, seller, { pingId: params.id }, body)),
  forTable(routes.setSoldById, ({ ctx, seller, params, body }) => setSold(ctx, seller, { dealId: params.id }, body)),
];

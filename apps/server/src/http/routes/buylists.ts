import { buylistRoutes as routes } from '@card-show/core';

import { bringCard, readBringing, readBuylist, setBuylistSlot } from '../../domains/buylists';
import { on } from '../api';
import { forTable } from '../forTable';

export const buylistEndpoints = [
  forTable(routes.read, async ({ ctx, seller, params }) => ({ slots: await readBuylist(ctx, seller, params.id) })),
  forTable(routes.fill, ({ ctx, seller, params, body }) => setBuylistSlot(ctx, seller, params, body)),
  forTable(routes.clear, ({ ctx, seller, params }) => setBuylistSlot(ctx, seller, params, null)),
  on(routes.bring, ({ ctx, actor, params, body }) => bringCard(ctx, actor, params.id, body)),
  on(routes.bringing, async ({ ctx, actor, params }) => ({ bringing: await readBringing(ctx, actor, params.id) })),
];

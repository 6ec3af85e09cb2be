import { buylistRoutes as routes } from '@card-show/core';

import { bringCard, readBringing, readBuylist, setBuylistSlot } from '../../domains/buylists';
import { on } from '../api';

export const buylistEndpoints = [
  on(routes.read, async ({ ctx, actor, params }) => ({ slots: await readBuylist(ctx, actor, params.id) })),
  on(routes.fill, ({ ctx, actor, params, body }) => setBuylistSlot(ctx, actor, params, body)),
  on(routes.clear, ({ ctx, actor, params }) => setBuylistSlot(ctx, actor, params, null)),
  on(routes.bring, ({ ctx, actor, params, body }) => bringCard(ctx, actor, params.id, body)),
  on(routes.bringing, async ({ ctx, actor, params }) => ({ bringing: await readBringing(ctx, actor, params.id) })),
];

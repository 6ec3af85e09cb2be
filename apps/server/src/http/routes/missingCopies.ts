import { missingCopyRoutes as routes } from '@card-show/core';

import { findLatestMissingIds } from '../../domains/inventory';
import { confirmCopies } from '../../workflows/changeStock';
import { on } from '../api';

export const missingCopyEndpoints = [
  on(routes.list, async ({ ctx, actor }) => ({ itemIds: await findLatestMissingIds(ctx.db, actor.id) })),
  on(routes.confirm, async ({ ctx, actor, body }) => ({ itemIds: await confirmCopies(ctx, actor, body.itemIds) })),
];

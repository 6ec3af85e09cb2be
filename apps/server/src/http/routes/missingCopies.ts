import { missingCopyRoutes as routes } from '@card-show/core';

import { findLatestMissingIds } from '../../domains/inventory';
import { confirmCopies } from '../../workflows/changeStock';
import { forTable } from '../forTable';

export const missingCopyEndpoints = [
  forTable(routes.list, async ({ ctx, seller }) => ({ itemIds: await findLatestMissingIds(ctx.db, seller.vendorId) })),
  forTable(routes.confirm, async ({ ctx, seller, body }) => ({
    itemIds: await confirmCopies(ctx, seller, body.itemIds),
  })),
];

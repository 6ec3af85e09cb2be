import { inventoryRoutes as routes } from '@card-show/core';

import { confirmImport, currentInventory, listStock, previewImport } from '../../domains/inventory';
import { on } from '../api';

export const inventoryEndpoints = [
  on(routes.upload, ({ ctx, actor, body }) => previewImport(ctx, actor, body)),
  on(routes.confirm, ({ ctx, actor, params }) => confirmImport(ctx, actor, params.id)),
  on(routes.current, async ({ ctx, actor }) => ({ inventory: await currentInventory(ctx, actor) })),
  on(routes.rows, async ({ ctx, actor, params }) => ({ rows: await listStock(ctx, actor, params.id) })),
];

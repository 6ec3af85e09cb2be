import { inventoryRoutes as routes } from '@card-show/core';

import { exportStock, pickCard, previewImport, readChanges, readInventory, searchStock } from '../../domains/inventory';
import {
  addItem,
  editItem,
  editList,
  importStock,
  removeList,
  sellToWalkUp,
  undoWalkUpSale,
} from '../../workflows/changeStock';
import { on } from '../api';
import { csvReply } from '../csvReply';

export const inventoryEndpoints = [
  on(routes.upload, ({ ctx, actor, body, query }) => previewImport(ctx, actor.id, body, query)),
  on(routes.pickCard, ({ ctx, actor, params, body }) => pickCard(ctx, actor.id, params.id, body.cardId)),
  on(routes.confirm, ({ ctx, actor, params, body }) => importStock(ctx, actor, params.id, body)),
  on(routes.current, ({ ctx, actor }) => readInventory(ctx.db, actor.id)),
  on(routes.changes, ({ ctx, actor, query }) => readChanges(ctx.db, actor.id, query.list, query.since)),
  on(routes.items, ({ ctx, actor, query }) => searchStock(ctx.db, actor.id, query)),
  on(routes.addItem, ({ ctx, actor, body }) => addItem(ctx, actor, body)),
  on(routes.editItem, ({ ctx, actor, params, body }) => editItem(ctx, actor, params.id, body)),
  on(routes.sell, ({ ctx, actor, params, body }) => sellToWalkUp(ctx, actor, params.id, body)),
  on(routes.undoSale, ({ ctx, actor, params }) => undoWalkUpSale(ctx, actor, params.id)),
  on(routes.editList, ({ ctx, actor, params, body }) => editList(ctx, actor, params.name, body)),
  on(routes.removeList, ({ ctx, actor, params }) => removeList(ctx, actor, params.name)),
  on(routes.export, async ({ ctx, actor, query, reply }) =>
    csvReply(reply, 'stock.csv', await exportStock(ctx.db, actor.id, query.list)),
  ),
];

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
import { csvReply } from '../csvReply';
import { forTable, forVendorOnly } from '../forTable';

export const inventoryEndpoints = [
  forVendorOnly(routes.upload, ({ ctx, actor, body, query }) => previewImport(ctx, actor.id, body, query)),
  forVendorOnly(routes.pickCard, ({ ctx, actor, params, body }) => pickCard(ctx, actor.id, params.id, body.cardId)),
  forVendorOnly(routes.confirm, ({ ctx, actor, params, body }) => importStock(ctx, actor, params.id, body)),
  forTable(routes.current, ({ ctx, seller }) => readInventory(ctx.db, seller.vendorId, seller.staffAt)),
  forTable(routes.changes, ({ ctx, seller, query }) => readChanges(ctx.db, seller.vendorId, query)),
  forTable(routes.items, ({ ctx, seller, query }) => searchStock(ctx.db, seller.vendorId, query)),
  forTable(routes.addItem, ({ ctx, seller, body }) => addItem(ctx, seller, body)),
  forTable(routes.editItem, ({ ctx, seller, params, body }) => editItem(ctx, seller, params.id, body)),
  forTable(routes.sell, ({ ctx, seller, params, body }) => sellToWalkUp(ctx, seller, params.id, body)),
  forTable(routes.undoSale, ({ ctx, seller, params }) => undoWalkUpSale(ctx, seller, params.id)),
  forVendorOnly(routes.editList, ({ ctx, actor, params, body }) => editList(ctx, actor, params.name, body)),
  forVendorOnly(routes.removeList, ({ ctx, actor, params }) => removeList(ctx, actor, params.name)),
  forVendorOnly(routes.export, async ({ ctx, actor, query, reply }) =>
    csvReply(reply, 'stock.csv', await exportStock(ctx.db, actor.id, query.list)),
  ),
];

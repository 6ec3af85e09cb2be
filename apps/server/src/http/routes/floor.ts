import { showMapRoutes, tableLinkRoutes as links, tableRoutes as tables } from '@card-show/core';

import {
  assignTable,
  openTableLink,
  placeTables,
  readLayout,
  readOwnBooth,
  readTableLink,
  removeTables,
  renameTable,
  replaceTableLink,
  unassignTable,
} from '../../domains/floor';
import { readDirectory, readShowMap, readVendorPage } from '../../workflows/readMap';
import { on } from '../api';
import { sharedReply } from '../sharedReply';

export const floorEndpoints = [
  on(showMapRoutes.read, async ({ ctx, actor, params, reply }) =>
    sharedReply(reply, await readShowMap(ctx, actor, params.id)),
  ),
  on(showMapRoutes.directory, async ({ ctx, actor, params, reply }) =>
    sharedReply(reply, await readDirectory(ctx, actor, params.id)),
  ),
  on(showMapRoutes.vendor, ({ ctx, actor, params }) => readVendorPage(ctx, actor, params.id, params.vendorId)),
  on(tables.layout, ({ ctx, actor, params }) => readLayout(ctx, actor, params.id)),
  on(tables.place, async ({ ctx, actor, params, body }) => ({
    tables: await placeTables(ctx, actor, params.id, body.tables),
  })),
  on(tables.rename, ({ ctx, actor, params, body }) => renameTable(ctx, actor, params.id, params.tableId, body.label)),
  on(tables.remove, ({ ctx, actor, params, body }) => removeTables(ctx, actor, params.id, body.tableIds)),
  on(tables.assign, ({ ctx, actor, params }) => assignTable(ctx, actor, params)),
  on(tables.unassign, ({ ctx, actor, params }) => unassignTable(ctx, actor, params)),
  on(links.read, ({ ctx, actor, params }) => readTableLink(ctx, actor, params.id)),
  on(links.replace, ({ ctx, actor, params }) => replaceTableLink(ctx, actor, params.id)),
  on(links.open, async ({ ctx, params, reply }) => sharedReply(reply, await openTableLink(ctx, params.token))),
  on(links.mine, async ({ ctx, actor, params }) => ({ booth: await readOwnBooth(ctx, actor, params.token) })),
];

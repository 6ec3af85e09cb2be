import { rosterRoutes as routes } from '@card-show/core';

import { markArrived, rosterAsCsv, saySells } from '../../domains/roster';
import { decideEntry, removeVendor } from '../../workflows/decideOnVendor';
import { editVendor } from '../../workflows/editVendor';
import { listVendors, previewRoster, readRoster } from '../../workflows/listVendors';
import { cancelRequest, listOwnEntries, requestApproval } from '../../workflows/vendorEntry';
import { on } from '../api';
import { csvReply } from '../csvReply';

export const rosterEndpoints = [
  on(routes.read, ({ ctx, actor, params }) => readRoster(ctx, actor, params.id)),
  on(routes.add, ({ ctx, actor, params, body }) =>
    listVendors(ctx, actor, params.id, body.vendors, body.replaceTables),
  ),
  on(routes.preview, ({ ctx, actor, params, body, query }) => previewRoster(ctx, actor, params.id, body, query.sheet)),
  on(routes.export, async ({ ctx, actor, params, reply }) =>
    csvReply(reply, 'roster.csv', rosterAsCsv(await readRoster(ctx, actor, params.id))),
  ),
  on(routes.markArrived, ({ ctx, actor, params, body }) => markArrived(ctx, actor, params, body.arrived)),
  on(routes.saySells, ({ ctx, actor, params, body }) => saySells(ctx, actor, params.id, body.sells)),
  on(routes.edit, ({ ctx, actor, params, body }) => editVendor(ctx, actor, params, body)),
  on(routes.decide, ({ ctx, actor, params, body }) => decideEntry(ctx, actor, params, body.status)),
  on(routes.remove, ({ ctx, actor, params }) => removeVendor(ctx, actor, params)),
  on(routes.mine, async ({ ctx, actor }) => ({ entries: await listOwnEntries(ctx, actor) })),
  on(routes.request, ({ ctx, actor, params, body }) => requestApproval(ctx, actor, params.id, body.businessName)),
  on(routes.cancelRequest, ({ ctx, actor, params }) => cancelRequest(ctx, actor, params.id)),
];

import { reportRoutes as routes } from '@card-show/core';

import { exportSales, findVendorShows, readLacked, readShowReport, readVendorDay } from '../../domains/reports';
import { on } from '../api';
import { csvReply } from '../csvReply';
import { forVendorOnly } from '../forTable';

export const reportEndpoints = [
  on(routes.show, ({ ctx, actor, params }) => readShowReport(ctx, actor, params.id)),
  on(routes.vendorShows, async ({ ctx, actor }) => ({ shows: await findVendorShows(ctx.db, actor.id) })),
  forVendorOnly(routes.day, ({ ctx, actor, params, query }) =>
    readVendorDay(ctx, { vendorId: actor.id, showId: params.id }, query.date),
  ),
  forVendorOnly(routes.lacked, ({ ctx, actor, params }) => readLacked(ctx, { vendorId: actor.id, showId: params.id })),
  forVendorOnly(routes.sales, async ({ ctx, actor, params, reply }) =>
    csvReply(reply, 'sales.csv', await exportSales(ctx.db, { vendorId: actor.id, showId: params.id })),
  ),
];

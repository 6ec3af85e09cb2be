import { rosterRoutes as routes } from '@card-show/core';

import { listVendors, readRoster } from '../../roster/roster';
import { on } from '../api';

export const rosterEndpoints = [
  on(routes.read, ({ ctx, actor, params }) => readRoster(ctx, actor, params.id)),
  on(routes.add, ({ ctx, actor, params, body }) => listVendors(ctx, actor, params.id, body.vendors)),
];

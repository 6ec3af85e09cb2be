import { raffleRoutes as routes } from '@card-show/core';

import {
  createRaffle,
  drawRaffle,
  listManagedRaffles,
  listRaffles,
  openRaffle,
  removeRaffle,
} from '../../domains/raffles';
import { on } from '../api';

export const raffleEndpoints = [
  on(routes.list, async ({ ctx, actor, params }) => ({ raffles: await listRaffles(ctx, actor, params.id) })),
  on(routes.manage, async ({ ctx, actor, params }) => ({ raffles: await listManagedRaffles(ctx, actor, params.id) })),
  on(routes.create, ({ ctx, actor, params, body }) => createRaffle(ctx, actor, params.id, body)),
  on(routes.open, ({ ctx, actor, params }) => openRaffle(ctx, actor, params.id)),
  on(routes.draw, ({ ctx, actor, params }) => drawRaffle(ctx, actor, params.id)),
  on(routes.remove, ({ ctx, actor, params }) => removeRaffle(ctx, actor, params.id)),
];

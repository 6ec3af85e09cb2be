import { walkRoutes as routes } from '@card-show/core';

import {
  answerWanted,
  areWantsShown,
  finishStop,
  listWantedHere,
  listWantOffers,
  showWants,
  startStop,
} from '../../domains/walks';
import { on } from '../api';

export const walkEndpoints = [
  on(routes.offers, ({ ctx, actor, params }) => listWantOffers(ctx, actor, params.id)),
  on(routes.startStop, ({ ctx, actor, params, body }) => startStop(ctx, actor, params.id, body)),
  on(routes.finishStop, ({ ctx, actor, params, body }) => finishStop(ctx, actor, params.id, body)),
  on(routes.wantsShown, async ({ ctx, actor }) => ({ on: await areWantsShown(ctx.db, actor.id) })),
  on(routes.showWants, ({ ctx, actor, body }) => showWants(ctx, actor, body.on)),
  on(routes.wanted, ({ ctx, actor, params, query }) => listWantedHere(ctx, actor, params.id, query.limit)),
  on(routes.answerWanted, ({ ctx, actor, params, body }) => answerWanted(ctx, actor, params.id, body)),
];

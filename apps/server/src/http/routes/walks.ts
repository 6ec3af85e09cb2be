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
import { forTable } from '../forTable';

export const walkEndpoints = [
  on(routes.offers, ({ ctx, actor, params }) => listWantOffers(ctx, actor, params.id)),
  on(routes.startStop, ({ ctx, actor, params, body }) => startStop(ctx, actor, params.id, body)),
  on(routes.finishStop, ({ ctx, actor, params, body }) => finishStop(ctx, actor, params.id, body)),
  on(routes.wantsShown, async ({ ctx, actor }) => ({ on: await areWantsShown(ctx.db, actor.id) })),
  on(routes.showWants, ({ ctx, actor, body }) => showWants(ctx, actor, body.on)),
  forTable(routes.wanted, ({ ctx, seller, params, query }) => listWantedHere(ctx, seller, params.id, query.limit)),
  forTable(routes.answerWanted, ({ ctx, seller, params, body }) => answerWanted(ctx, seller, params.id, body)),
];

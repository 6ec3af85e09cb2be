import { xpRoutes as routes } from '@card-show/core';

import { listXpHistory, markCelebrated, readXpStatus } from '../../domains/xp';
import { on } from '../api';

export const xpEndpoints = [
  on(routes.status, ({ ctx, actor }) => readXpStatus(ctx, actor)),
  on(routes.history, ({ ctx, actor, query }) => listXpHistory(ctx, actor, query.before)),
  on(routes.celebrate, ({ ctx, actor, body }) => markCelebrated(ctx, actor, body.title)),
];

import { xpRoutes as routes } from '@card-show/core';

import { markCelebrated } from '../../domains/xp';
import { listXpHistory, readOwnXp } from '../../workflows/readXp';
import { on } from '../api';

export const xpEndpoints = [
  on(routes.status, ({ ctx, actor }) => readOwnXp(ctx, actor)),
  on(routes.history, ({ ctx, actor, query }) => listXpHistory(ctx, actor, query.before)),
  on(routes.celebrate, ({ ctx, actor, body }) => markCelebrated(ctx, actor, body.title)),
];

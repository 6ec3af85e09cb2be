import { showRoutes as routes } from '@card-show/core';

import { endShow } from '../../shows/end';
import { createShow } from '../../shows/settings';
import { listShows } from '../../shows/shows';
import { on } from '../api';

export const showEndpoints = [
  on(routes.list, async ({ ctx }) => ({ shows: await listShows(ctx) })),
  on(routes.create, ({ ctx, actor, body }) => createShow(ctx, actor, body)),
  on(routes.end, ({ ctx, actor, params }) => endShow(ctx, actor, params.id)),
];

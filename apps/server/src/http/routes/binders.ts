import { binderRoutes as routes } from '@card-show/core';

import { addBinder, changeBinder, listBinders, removeBinder } from '../../domains/binders';
import { on } from '../api';

export const binderEndpoints = [
  on(routes.list, async ({ ctx, actor, params }) => ({ binders: await listBinders(ctx, actor, params.id) })),
  on(routes.add, ({ ctx, actor, params, body }) => addBinder(ctx, actor, params.id, body)),
  on(routes.change, ({ ctx, actor, params, body }) => changeBinder(ctx, actor, params, body)),
  on(routes.remove, ({ ctx, actor, params }) => removeBinder(ctx, actor, params)),
];

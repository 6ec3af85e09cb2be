import { wantRoutes as routes } from '@card-show/core';

import { addWants, editWants, previewWantFile, previewWants, readWants, removeWants } from '../../domains/wants';
import { on } from '../api';

export const wantEndpoints = [
  on(routes.list, async ({ ctx, actor }) => ({ wants: await readWants(ctx, actor) })),
  on(routes.add, async ({ ctx, actor, body }) => ({ wants: await addWants(ctx, actor, body.wants) })),
  on(routes.edit, ({ ctx, actor, body }) => editWants(ctx, actor, body)),
  on(routes.remove, ({ ctx, actor, body }) => removeWants(ctx, actor, body.ids)),
  on(routes.preview, ({ ctx, actor, body }) => previewWants(ctx, actor, body.text, body.category)),
  on(routes.previewFile, ({ ctx, actor, query, body }) => previewWantFile(ctx, actor, body, query)),
];

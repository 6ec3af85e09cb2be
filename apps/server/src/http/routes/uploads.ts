import { uploadRoutes as routes } from '@card-show/core';

import { storePart } from '../../domains/uploads';
import { on } from '../api';

export const uploadEndpoints = [
  on(routes.putPart, ({ ctx, actor, params, body }) =>
    storePart(ctx, { userId: actor.id, uploadId: params.id, part: params.part, bytes: body }),
  ),
];

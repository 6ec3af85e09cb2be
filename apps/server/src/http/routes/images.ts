import { imageRoutes as routes } from '@card-show/core';

import { readImage } from '../../domains/images';
import { uploadImage } from '../../workflows/uploadImage';
import { on } from '../api';
import { pictureReply } from '../parts';

export const imageEndpoints = [
  on(routes.upload, ({ ctx, actor, body }) => uploadImage(ctx, actor, body)),
  on(routes.read, async ({ ctx, params, reply }) => {
    const webp = await readImage(ctx, params.id);
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return pictureReply(reply, webp);
  }),
];

import { MINUTE } from '@card-show/core';

import type { Job } from '../context/context';
import { sponsors } from '../domains/content/schema';
import { clearImagesExcept, type ImageUse } from '../domains/images';
import { shows } from '../domains/shows/schema';

/** Every column that refers to a picture. */
export const IMAGE_USES: ImageUse[] = [shows.floorPlanId, sponsors.imageId];

export const clearUnusedImages: Job = {
  name: 'clear unused pictures',
  everyMs: 10 * MINUTE,
  run: (ctx) => clearImagesExcept(ctx, IMAGE_USES),
};

import { addMs, DAY, HOUR, type IsoTime } from '@card-show/core';

import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { deleteImageIfUnused, findUnusedImages, type ImageUse } from './queries';

/** Time to finish the form that a picture was uploaded for, and for phones to stop showing one that was replaced. */
export const KEEP_UNUSED = { afterUploadMs: DAY, afterUseMs: HOUR };

/** Keeps one run short, since stopping the server waits for it. */
const IMAGES_AT_ONCE = 100;

/** When this process first saw each picture unused. Forgetting that only keeps the picture for longer. */
const sightings = oncePer(() => ({ unusedSince: new Map<string, IsoTime>() }));

export async function clearImagesExcept(ctx: Context, uses: ImageUse[]): Promise<void> {
  const now = ctx.now();
  const uploadedBefore = addMs(now, -KEEP_UNUSED.afterUploadMs);
  const unused = await findUnusedImages(ctx.db, uses, { uploadedBefore, limit: IMAGES_AT_ONCE });
  const seen = sightings(ctx);
  seen.unusedSince = new Map(unused.map(({ id }) => [id, seen.unusedSince.get(id) ?? now]));

  // One at a time, since each is large.
  for (const [id, since] of seen.unusedSince) {
    if (addMs(since, KEEP_UNUSED.afterUseMs) <= now) await deleteImageIfUnused(ctx.db, uses, id);
  }
}

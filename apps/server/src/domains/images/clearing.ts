import { addMs, DAY, HOUR, MINUTE, type IsoTime } from '@card-show/core';
import { and, eq, isNotNull, lte, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { sponsors } from '../content/schema';
import type { Db } from '../../db/database';
import type { Job } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { shows } from '../shows/schema';
import { images } from './schema';

/** Time to finish the form that a picture was uploaded for, and for phones to stop showing one that was replaced. */
export const KEEP_UNUSED = { afterUploadMs: DAY, afterUseMs: HOUR };

/** Every column that refers to a picture. */
export const IMAGE_USES: PgColumn[] = [shows.floorPlanId, sponsors.imageId];

/** Keeps one run short, since stopping the server waits for it. */
const IMAGES_AT_ONCE = 100;

const isUnused = (db: Db): SQL | undefined =>
  and(...IMAGE_USES.map((id) => notInArray(images.id, db.select({ id }).from(id.table).where(isNotNull(id)))));

/** When this process first saw each picture unused. Forgetting that only keeps the picture for longer. */
const sightings = oncePer(() => ({ unusedSince: new Map<string, IsoTime>() }));

export const clearUnusedImages: Job = {
  name: 'clear unused pictures',
  everyMs: 10 * MINUTE,
  async run(ctx) {
    const { db } = ctx;
    const now = ctx.now();
    const unused = await db
      .select({ id: images.id })
      .from(images)
      .where(and(lte(images.createdAt, addMs(now, -KEEP_UNUSED.afterUploadMs)), isUnused(db)))
      .orderBy(images.createdAt)
      .limit(IMAGES_AT_ONCE);
    const seen = sightings(ctx);
    seen.unusedSince = new Map(unused.map(({ id }) => [id, seen.unusedSince.get(id) ?? now]));

    for (const [id, since] of seen.unusedSince) {
      // One at a time, since each is large. The foreign keys refuse one that is being attached at this very moment.
      if (addMs(since, KEEP_UNUSED.afterUseMs) <= now)
        await db.delete(images).where(and(eq(images.id, id), isUnused(db)));
    }
  },
};

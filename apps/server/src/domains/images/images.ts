import { HOUR, IMAGE_LIMITS, type StoredImage } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import { spendAttempt } from '../../db/throttle';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { findImageBytes, insertImage } from './queries';
import { reencode } from './reencode';

const UPLOADS = { limit: 60, windowMs: HOUR };

export async function storeImage(ctx: Context, actor: Actor, file: Buffer): Promise<StoredImage> {
  if (!(await spendAttempt(ctx, `upload:${actor.id}`, UPLOADS))) throw new Refusal('RATE_LIMITED');
  const picture = await reencode(file, IMAGE_LIMITS.storedEdge);
  return insertImage(ctx.db, { ...picture, ownerId: actor.id, createdAt: ctx.now() });
}

// A picture never changes, and a whole hall asks for the same floor plan.
const recentImages = oncePer(
  ({ db }: Context) =>
    new LRUCache<string, Buffer>({
      maxSize: 64_000_000,
      // So that one which has been cleared away stops being served.
      ttl: HOUR,
      sizeCalculation: (webp) => webp.length,
      fetchMethod: (id) => findImageBytes(db, id),
    }),
);

export async function readImage(ctx: Context, id: string): Promise<Buffer> {
  const webp = await recentImages(ctx).fetch(id);
  if (!webp) throw new Refusal('NOT_FOUND');
  return webp;
}

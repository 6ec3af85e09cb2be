import { HOUR, IMAGE_LIMITS, type StoredImage } from '@card-show/core';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import { spendAttempt } from '../../db/throttle';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { requireRole } from '../auth';
import { findImageBytes, insertImage } from './queries';

const RASTER_FORMATS = ['png', 'jpeg', 'webp'];
const UPLOADS = { limit: 60, windowMs: HOUR };

/** Keeps only the pixels: upright, no larger than needed, and without the file's metadata. */
async function reencode(file: Buffer): Promise<{ webp: Buffer; width: number; height: number }> {
  try {
    const picture = sharp(file, { limitInputPixels: IMAGE_LIMITS.pixels });
    if (!RASTER_FORMATS.includes((await picture.metadata()).format)) throw new Error('Not a raster picture');
    const { data, info } = await picture
      .autoOrient()
      .resize(IMAGE_LIMITS.storedEdge, IMAGE_LIMITS.storedEdge, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
    return { webp: data, width: info.width, height: info.height };
  } catch {
    throw new Refusal('BAD_IMAGE');
  }
}

export async function storeImage(ctx: Context, actor: Actor, file: Buffer): Promise<StoredImage> {
  requireRole(actor, 'organizer', 'admin');
  if (!(await spendAttempt(ctx, `upload:${actor.id}`, UPLOADS))) throw new Refusal('RATE_LIMITED');
  const picture = await reencode(file);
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

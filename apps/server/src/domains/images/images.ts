import { HOUR, IMAGE_LIMITS, imageRoutes, routePath, type StoredImage } from '@card-show/core';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import { requireRole } from '../auth/users';
import { only } from '../../db/columns';
import { spendAttempt } from '../../db/throttle';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { images } from './schema';

const RASTER_FORMATS = ['png', 'jpeg', 'webp'];
const UPLOADS = { limit: 60, windowMs: HOUR };

/** Select these through a left join, and pass the result to `describeImage`. */
export const imageColumns = { id: images.id, width: images.width, height: images.height };

export const describeImage = (image: Omit<StoredImage, 'url'>): StoredImage => ({
  ...image,
  url: routePath(imageRoutes.read, { id: image.id }),
});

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
  const rows = await ctx.db
    .insert(images)
    .values({ ...picture, ownerId: actor.id, createdAt: ctx.now() })
    .returning(imageColumns);
  return describeImage(only(rows));
}

// A picture never changes, and a whole hall asks for the same floor plan.
const recentImages = oncePer(
  ({ db }: Context) =>
    new LRUCache<string, Buffer>({
      maxSize: 64_000_000,
      // So that one which has been cleared away stops being served.
      ttl: HOUR,
      sizeCalculation: (webp) => webp.length,
      fetchMethod: async (id) =>
        (await db.select({ webp: images.webp }).from(images).where(eq(images.id, id)))[0]?.webp,
    }),
);

export async function readImage(ctx: Context, id: string): Promise<Buffer> {
  const webp = await recentImages(ctx).fetch(id);
  if (!webp) throw new Refusal('NOT_FOUND');
  return webp;
}

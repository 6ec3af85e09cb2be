import { imageRoutes, routePath, type IsoTime, type StoredImage } from '@card-show/core';
import { and, eq, isNotNull, lte, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { images } from './schema';

/** Select these through a left join, and pass the result to `describeImage`. */
export const imageColumns = { id: images.id, width: images.width, height: images.height };

export const describeImage = (image: Omit<StoredImage, 'url'>): StoredImage => ({
  ...image,
  url: routePath(imageRoutes.read, { id: image.id }),
});

export const insertImage = async (db: Db, image: typeof images.$inferInsert): Promise<StoredImage> =>
  describeImage(only(await db.insert(images).values(image).returning(imageColumns)));

export async function findImageBytes(db: Db, imageId: string): Promise<Buffer | undefined> {
  const [image] = await db.select({ webp: images.webp }).from(images).where(eq(images.id, imageId));
  return image?.webp;
}

export const ownsImage = async (db: Db, userId: string, imageId: string): Promise<boolean> =>
  (await db.$count(images, and(eq(images.id, imageId), eq(images.ownerId, userId)))) > 0;

/** A column that refers to a picture. */
export type ImageUse = PgColumn;

const isUnused = (db: Db, uses: ImageUse[]): SQL | undefined =>
  and(...uses.map((id) => notInArray(images.id, db.select({ id }).from(id.table).where(isNotNull(id)))));

/** Oldest first. */
export const findUnusedImages = (
  db: Db,
  uses: ImageUse[],
  { uploadedBefore, limit }: { uploadedBefore: IsoTime; limit: number },
): Promise<{ id: string }[]> =>
  db
    .select({ id: images.id })
    .from(images)
    .where(and(lte(images.createdAt, uploadedBefore), isUnused(db, uses)))
    .orderBy(images.createdAt)
    .limit(limit);

/** The foreign keys refuse one that is being attached at this very moment. */
export async function deleteImageIfUnused(db: Db, uses: ImageUse[], imageId: string): Promise<void> {
  await db.delete(images).where(and(eq(images.id, imageId), isUnused(db, uses)));
}

import type { IsoTime, PhotoSize } from '@card-show/core';
import { and, eq, exists, isNotNull, lte, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { copyPhotos, offers } from '../schema';

const refColumns = { id: copyPhotos.id, vendorId: copyPhotos.vendorId, itemId: copyPhotos.itemId };
type PhotoRef = Pick<typeof copyPhotos.$inferSelect, keyof typeof refColumns>;

const selectOfItems = oncePer((db: Db) =>
  db
    .select(refColumns)
    .from(copyPhotos)
    .where(and(isAnyOf(copyPhotos.vendorId, sql.placeholder('vendorIds')), isNotNull(copyPhotos.itemId)))
    .prepare('item_photos'),
);

export const findItemPhotos = async (db: Db, vendorIds: string[]): Promise<PhotoRef[]> =>
  vendorIds.length === 0 ? [] : selectOfItems(db).execute({ vendorIds });

/** Only for its vendor's table, and for someone who was offered that copy. */
export async function findPhotoFor(
  db: Db,
  photoId: string,
  reader: { id: string; vendorId: string },
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const offered = db
    .select()
    .from(offers)
    .where(and(eq(offers.photoId, photoId), eq(offers.collectorId, reader.id)));
  const maySee = or(eq(copyPhotos.vendorId, reader.vendorId), exists(offered));
  const [photo] = await db
    .select({ webp: size === 'full' ? copyPhotos.webp : copyPhotos.thumbnail })
    .from(copyPhotos)
    .where(and(eq(copyPhotos.id, photoId), maySee));
  return photo?.webp;
}

export const findPhotosTakenBy = (db: Db, time: IsoTime): Promise<PhotoRef[]> =>
  db.select(refColumns).from(copyPhotos).where(lte(copyPhotos.createdAt, time));

export const countPhotosOf = async (db: Db, vendorId: string): Promise<number> =>
  db.$count(copyPhotos, eq(copyPhotos.vendorId, vendorId));

export async function insertPhoto(tx: Db, photo: typeof copyPhotos.$inferInsert): Promise<void> {
  await tx.insert(copyPhotos).values(photo);
}

export async function deletePhotos(db: Db, ids: string[]): Promise<void> {
  await db.delete(copyPhotos).where(isAnyOf(copyPhotos.id, ids));
}

export async function deletePhotosOf(tx: Db, vendorId: string): Promise<void> {
  await tx.delete(copyPhotos).where(eq(copyPhotos.vendorId, vendorId));
}

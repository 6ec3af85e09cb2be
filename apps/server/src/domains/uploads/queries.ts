import type { IsoTime } from '@card-show/core';
import { and, between, eq, lte, ne } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { uploadParts, type PartRow, type UploadKey } from './schema';

const { userId, uploadId, part, bytes, createdAt } = uploadParts;

export async function insertPart(db: Db, row: PartRow): Promise<void> {
  await db.insert(uploadParts).values(row).onConflictDoNothing();
}

export const countPartsOf = (db: Db, id: string): Promise<number> => db.$count(uploadParts, eq(userId, id));

export const findParts = (db: Db, key: UploadKey, first: number, last: number): Promise<{ bytes: Buffer }[]> =>
  db
    .select({ bytes })
    .from(uploadParts)
    .where(and(eq(userId, key.userId), eq(uploadId, key.uploadId), between(part, first, last)))
    .orderBy(part);

export async function deleteOtherUploads(db: Db, key: UploadKey): Promise<void> {
  await db.delete(uploadParts).where(and(eq(userId, key.userId), ne(uploadId, key.uploadId)));
}

export async function forgetUploadsOf(db: Db, id: string): Promise<void> {
  await db.delete(uploadParts).where(eq(userId, id));
}

export async function deletePartsUpTo(db: Db, time: IsoTime): Promise<void> {
  await db.delete(uploadParts).where(lte(createdAt, time));
}

import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import type { Db } from '../../../db/database';
import { users } from '../../auth/schema';
import { attendances } from '../../shows/schema';
import { mutes } from '../schema';

/** Latest first. */
export const findMuted = (db: Db, vendorId: string): Promise<{ id: string; displayName: string }[]> =>
  db
    .select({ id: users.id, displayName: users.displayName })
    .from(mutes)
    .innerJoin(users, eq(users.id, mutes.collectorId))
    .where(eq(mutes.vendorId, vendorId))
    .orderBy(desc(mutes.place));

export const findVendorsMuting = async (db: Db, collectorIds: string[]): Promise<string[]> =>
  (await db.select().from(mutes).where(inArray(mutes.collectorId, collectorIds))).map(({ vendorId }) => vendorId);

export async function haveSharedAShow(db: Db, vendorId: string, collectorId: string): Promise<boolean> {
  const soldAt = sql`(select show_id from attendances where user_id = ${vendorId} and role = 'vendor')`;
  return (
    (await db.$count(attendances, and(eq(attendances.userId, collectorId), inArray(attendances.showId, soldAt)))) > 0
  );
}

/** Only the latest `kept` stay. */
export async function insertMute(tx: Db, vendorId: string, collectorId: string, kept: number): Promise<void> {
  await tx.insert(mutes).values({ vendorId, collectorId }).onConflictDoNothing();
  const isTheirs = eq(mutes.vendorId, vendorId);
  const oldest = tx.select({ place: mutes.place }).from(mutes).where(isTheirs).orderBy(desc(mutes.place)).offset(kept);
  await tx.delete(mutes).where(and(isTheirs, inArray(mutes.place, oldest)));
}

export async function deleteMute(tx: Db, vendorId: string, collectorId: string): Promise<void> {
  await tx.delete(mutes).where(and(eq(mutes.vendorId, vendorId), eq(mutes.collectorId, collectorId)));
}

export async function deleteMutesOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(mutes).where(or(eq(mutes.vendorId, userId), eq(mutes.collectorId, userId)));
}

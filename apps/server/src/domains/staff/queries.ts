import type { IsoTime, StaffMember } from '@card-show/core';
import { and, eq, isNull, lte, not, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { askedKeys, batchedLookup } from '../../db/lookup';
import { users } from '../auth/schema';
import { attendsAsSeller } from '../shows';
import { tableStaff, type StaffPlace } from '../shows/schema';
import { staffInvites, type InviteRow } from './schema';

export type VendorAtShow = Record<'showId' | 'vendorId', string>;

const memberColumns = {
  id: users.id,
  displayName: users.displayName,
  present: attendsAsSeller(sql`table_staff.user_id`, sql`table_staff.show_id`),
};
const byName = [sql`lower(${users.displayName})`, users.id];

const asked = askedKeys({ showId: 'uuid', vendorId: 'uuid' });

/** With those who were removed. */
export const findAllStaffOf = batchedLookup(
  (db) =>
    db
      .select({ key: asked.key, member: memberColumns, removed: tableStaff.removed })
      .from(tableStaff)
      .innerJoin(asked.table, and(eq(tableStaff.showId, asked.key.showId), eq(tableStaff.vendorId, asked.key.vendorId)))
      .innerJoin(users, eq(users.id, tableStaff.userId))
      .orderBy(...byName)
      .prepare('staff_of_tables'),
  (row) => row.key,
);

export const findStaffAt = (
  db: Db,
  showId: string,
  vendorIds?: string[],
): Promise<{ vendorId: string; member: StaffMember }[]> =>
  db
    .select({ vendorId: tableStaff.vendorId, member: memberColumns })
    .from(tableStaff)
    .innerJoin(users, eq(users.id, tableStaff.userId))
    .where(
      and(eq(tableStaff.showId, showId), not(tableStaff.removed), vendorIds && isAnyOf(tableStaff.vendorId, vendorIds)),
    )
    .orderBy(...byName);

/** A vendor's staff at every show. */
export const findPlacesUnder = (db: Db, vendorId: string): Promise<StaffPlace[]> =>
  db
    .select()
    .from(tableStaff)
    .where(and(eq(tableStaff.vendorId, vendorId), not(tableStaff.removed)));

export async function writePlace(tx: Db, place: StaffPlace, removed: boolean): Promise<void> {
  await tx
    .insert(tableStaff)
    .values({ ...place, removed })
    .onConflictDoUpdate({ target: [tableStaff.showId, tableStaff.vendorId, tableStaff.userId], set: { removed } });
}

export async function findInvite(db: Db, tokenHash: string): Promise<InviteRow | undefined> {
  return (await db.select().from(staffInvites).where(eq(staffInvites.tokenHash, tokenHash)))[0];
}

export async function insertInvite(tx: Db, invite: typeof staffInvites.$inferInsert): Promise<void> {
  await tx.insert(staffInvites).values(invite);
}

export async function markUsed(tx: Db, tokenHash: string, usedById: string): Promise<void> {
  await tx.update(staffInvites).set({ usedById }).where(eq(staffInvites.tokenHash, tokenHash));
}

/** All of a vendor's, unless these narrow it. */
export async function deleteUnusedInvites(
  tx: Db,
  vendorId: string,
  { showId, expiredBy }: { showId?: string; expiredBy?: IsoTime },
): Promise<void> {
  await tx
    .delete(staffInvites)
    .where(
      and(
        eq(staffInvites.vendorId, vendorId),
        isNull(staffInvites.usedById),
        showId ? eq(staffInvites.showId, showId) : undefined,
        expiredBy ? lte(staffInvites.expiresAt, expiredBy) : undefined,
      ),
    );
}

export async function deleteInvitesToShowsOverBy(db: Db, time: IsoTime): Promise<void> {
  await db.delete(staffInvites).where(sql`${staffInvites.showId} in (select id from shows where ends_at <= ${time})`);
}

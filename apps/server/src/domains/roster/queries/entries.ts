import type { IsoTime } from '@card-show/core';
import { and, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import { only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { oncePer } from '../../../lib/oncePer';
import { isDeletedAccount } from '../../auth';
import { attendsAsVendor } from '../../shows';
import { vendorEntries, type EntryRow } from '../schema';

const { placeholder } = sql;

// These three are about the `vendor_entries` row in scope.

/** The organizer expects this vendor, whether or not they have arrived. */
export const isExpected = inArray(vendorEntries.status, ['listed', 'approved']);
/** They have asked for approval and have no answer yet. */
export const isWaiting = sql<boolean>`${isNotNull(vendorEntries.requestedAt)}`;
/** They are at the show as a vendor now. */
export const isPresent = attendsAsVendor(vendorEntries.userId, vendorEntries.showId);

const atShow = (showId: string, where: SQL | undefined): SQL | undefined =>
  and(eq(vendorEntries.showId, showId), where);

async function findOne(db: Db, showId: string, where: SQL | undefined): Promise<EntryRow | undefined> {
  const [entry] = await db.select().from(vendorEntries).where(atShow(showId, where));
  return entry;
}

export const findEntry = (db: Db, showId: string, entryId: string): Promise<EntryRow | undefined> =>
  findOne(db, showId, eq(vendorEntries.id, entryId));

export const findExpectedEntry = (db: Db, showId: string, entryId: string): Promise<EntryRow | undefined> =>
  findOne(db, showId, and(eq(vendorEntries.id, entryId), isExpected));

export const findEntryByEmail = (db: Db, showId: string, email: string): Promise<EntryRow | undefined> =>
  findOne(db, showId, eq(vendorEntries.email, email));

export const findEntryByUser = (db: Db, showId: string, userId: string): Promise<EntryRow | undefined> =>
  findOne(db, showId, eq(vendorEntries.userId, userId));

export async function findPendingVendorIds(db: Db, showId: string): Promise<string[]> {
  const pending = await db
    .select()
    .from(vendorEntries)
    .where(atShow(showId, eq(vendorEntries.status, 'pending')));
  return pending.flatMap(({ userId }) => userId ?? []);
}

export const countExpected = async (db: Db, showId: string): Promise<number> =>
  db.$count(vendorEntries, atShow(showId, isExpected));

export const countWaiting = async (db: Db, showId: string): Promise<number> =>
  db.$count(vendorEntries, atShow(showId, isWaiting));

const setUser = oncePer((db: Db) =>
  db
    .update(vendorEntries)
    .set({ userId: sql`${placeholder('userId')}` })
    .where(and(eq(vendorEntries.showId, placeholder('showId')), eq(vendorEntries.email, placeholder('email'))))
    .returning()
    .prepare('claim_entry'),
);

interface Account {
  id: string;
  email: string;
}

/** The entry for this person's email, which from now on belongs to their account. */
export const claimEntry = async (tx: Db, showId: string, { id, email }: Account): Promise<EntryRow | undefined> =>
  (await setUser(tx).execute({ userId: id, showId, email }))[0];

/** An email that is there already takes the new name and becomes listed, unless it is approved. */
export function upsertListings(
  tx: Db,
  showId: string,
  vendors: Pick<EntryRow, 'email' | 'businessName'>[],
): Promise<Pick<EntryRow, 'id' | 'email'>[]> {
  const rows = vendors.map(({ email, businessName }) => ({ showId, email, businessName, status: 'listed' }));
  return tx
    .insert(vendorEntries)
    .select(jsonRows(vendorEntries, JSON.stringify(rows)))
    .onConflictDoUpdate({
      target: [vendorEntries.showId, vendorEntries.email],
      set: {
        businessName: sql`excluded.business_name`,
        status: sql`case when ${vendorEntries.status} = 'approved' then 'approved' else 'listed' end`,
      },
    })
    .returning({ id: vendorEntries.id, email: vendorEntries.email });
}

/** Adds a pending entry. One that is there already keeps its status and its name. */
export const upsertRequest = async (
  tx: Db,
  request: Pick<EntryRow, 'showId' | 'email' | 'userId' | 'businessName'>,
  requestedAt: IsoTime,
): Promise<EntryRow> =>
  only(
    await tx
      .insert(vendorEntries)
      .values({ ...request, status: 'pending', requestedAt })
      .onConflictDoUpdate({ target: [vendorEntries.showId, vendorEntries.email], set: { requestedAt } })
      .returning(),
  );

export async function updateEntry(tx: Db, entryId: string, change: Partial<EntryRow>): Promise<void> {
  await tx.update(vendorEntries).set(change).where(eq(vendorEntries.id, entryId));
}

export async function deleteEntry(tx: Db, entryId: string): Promise<void> {
  await tx.delete(vendorEntries).where(eq(vendorEntries.id, entryId));
}

export async function clearRequestsAt(tx: Db, showId: string): Promise<void> {
  await tx.update(vendorEntries).set({ requestedAt: null }).where(atShow(showId, isWaiting));
}

export const findEntriesOf = (db: Db, { id, email }: Account): Promise<EntryRow[]> =>
  db
    .select()
    .from(vendorEntries)
    .where(or(eq(vendorEntries.email, email), eq(vendorEntries.userId, id)));

export async function forgetDeletedAccountsEntries(tx: Db, showId: string): Promise<void> {
  await tx.delete(vendorEntries).where(atShow(showId, isDeletedAccount(vendorEntries.userId)));
}

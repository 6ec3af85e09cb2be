import type { IsoTime, RosterRow } from '@card-show/core';
import { and, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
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

export const isExpectedAt = (showId: string): SQL | undefined => atShow(showId, isExpected);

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
  db.$count(vendorEntries, isExpectedAt(showId));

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
export const bindEntry = async (tx: Db, showId: string, { id, email }: Account): Promise<EntryRow | undefined> =>
  (await setUser(tx).execute({ userId: id, showId, email }))[0];

export type EntryName = Pick<EntryRow, 'id' | 'email' | 'businessName' | 'status'>;

export function findEntryNames(db: Db, showId: string): Promise<EntryName[]> {
  const { id, email, businessName, status } = vendorEntries;
  return db.select({ id, email, businessName, status }).from(vendorEntries).where(eq(vendorEntries.showId, showId));
}

/** An email that is there already takes the new name and becomes listed, unless it is approved. A vendor with none is added. */
export async function upsertListings(tx: Db, showId: string, vendors: RosterRow[]): Promise<void> {
  const rows = vendors.map(({ email, businessName }) => ({ showId, email, businessName, status: 'listed' }));
  await tx
    .insert(vendorEntries)
    .select(jsonRows(vendorEntries, JSON.stringify(rows)))
    .onConflictDoUpdate({
      target: [vendorEntries.showId, vendorEntries.email],
      set: {
        businessName: sql`excluded.business_name`,
        status: sql`case when ${vendorEntries.status} = 'approved' then 'approved' else 'listed' end`,
      },
    });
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

type Amendment = Pick<EntryRow, 'id'> & Partial<Pick<EntryRow, 'email' | 'status' | 'sells' | 'phone' | 'notes'>>;

/** Changes many entries in one statement. What an amendment leaves out stays as it is. */
export async function amendEntries(tx: Db, amendments: Amendment[]): Promise<void> {
  if (amendments.length === 0) return;
  await tx.execute(sql`
    update ${vendorEntries} e set email = coalesce(given.email, e.email), status = coalesce(given.status, e.status),
      sells = coalesce(given.sells, e.sells), phone = coalesce(given.phone, e.phone), notes = coalesce(given.notes, e.notes)
    from json_to_recordset(${JSON.stringify(amendments)}::json)
      as given (id uuid, email text, status text, sells text[], phone text, notes text)
    where e.id = given.id and num_nonnulls(given.email, given.status, given.sells, given.phone, given.notes) > 0`);
}

const setArrived = oncePer((db: Db) =>
  db
    .update(vendorEntries)
    .set({ arrived: true })
    .where(and(eq(vendorEntries.showId, placeholder('showId')), isAnyOf(vendorEntries.userId, placeholder('userIds'))))
    .prepare('set_arrived'),
);

export async function recordArrivals(tx: Db, showId: string, userIds: string[]): Promise<void> {
  await setArrived(tx).execute({ showId, userIds });
}

export async function deleteEntry(tx: Db, entryId: string): Promise<void> {
  await tx.delete(vendorEntries).where(eq(vendorEntries.id, entryId));
}

export async function clearRequestsAt(tx: Db, showId: string): Promise<void> {
  await tx.update(vendorEntries).set({ requestedAt: null }).where(atShow(showId, isWaiting));
}

/** Puts the pending vendors before the organizer again, and returns them. */
export const renewRequestsAt = (tx: Db, showId: string, requestedAt: IsoTime): Promise<EntryRow[]> =>
  tx
    .update(vendorEntries)
    .set({ requestedAt })
    .where(atShow(showId, eq(vendorEntries.status, 'pending')))
    .returning();

export const findEntriesOf = (db: Db, { id, email }: Account): Promise<EntryRow[]> =>
  db
    .select()
    .from(vendorEntries)
    .where(or(eq(vendorEntries.email, email), eq(vendorEntries.userId, id)));

export async function forgetDeletedAccountsEntries(tx: Db, showId: string): Promise<void> {
  await tx.delete(vendorEntries).where(atShow(showId, isDeletedAccount(vendorEntries.userId)));
}

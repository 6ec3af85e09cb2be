import type { IsoTime, WantedCard } from '@card-show/core';
import { and, desc, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { askedKeys, batchedLookup } from '../../db/lookup';
import { oncePer } from '../../lib/oncePer';
import { users } from '../auth/schema';
import { vendorEntries } from '../roster/schema';
import { attendsAsVendor, isAttending } from '../shows';
import { buylistEntries, onMyWays } from './schema';

const { placeholder } = sql;

const asked = askedKeys({ userId: 'uuid', showId: 'uuid' });

/** The roster entry of a vendor who attends the show. */
export async function findEntryId(db: Db, showId: string, vendorId: string): Promise<string> {
  const isTheirs = and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, vendorId));
  return only(await db.select({ id: vendorEntries.id }).from(vendorEntries).where(isTheirs)).id;
}

export const findFilledSlots = batchedLookup(
  (db) =>
    db
      .select({
        key: asked.key,
        slot: buylistEntries.slot,
        card: buylistEntries.card,
        bringing: db.$count(
          onMyWays,
          and(eq(onMyWays.entryId, buylistEntries.entryId), eq(onMyWays.cardId, buylistEntries.cardId)),
        ),
      })
      .from(vendorEntries)
      .innerJoin(
        asked.table,
        and(eq(vendorEntries.showId, asked.key.showId), eq(vendorEntries.userId, asked.key.userId)),
      )
      .innerJoin(buylistEntries, eq(buylistEntries.entryId, vendorEntries.id))
      .prepare('filled_buylist_slots'),
  (row) => row.key,
);

export async function emptySlot(tx: Db, entryId: string, slot: number): Promise<void> {
  await tx.delete(buylistEntries).where(and(eq(buylistEntries.entryId, entryId), eq(buylistEntries.slot, slot)));
}

/** False if the card is in another slot. */
export async function fillSlot(tx: Db, entryId: string, slot: number, card: WantedCard): Promise<boolean> {
  const row = { entryId, slot, cardId: card.id, card };
  return (await tx.insert(buylistEntries).values(row).onConflictDoNothing().returning()).length > 0;
}

/** At every show. */
export const findSlotsOf = (
  db: Db,
  vendorId: string,
): Promise<{ entryId: string; cardId: string; card: WantedCard }[]> =>
  db
    .select({ entryId: buylistEntries.entryId, cardId: buylistEntries.cardId, card: buylistEntries.card })
    .from(users)
    .innerJoin(vendorEntries, eq(vendorEntries.email, users.email))
    .innerJoin(buylistEntries, eq(buylistEntries.entryId, vendorEntries.id))
    .where(eq(users.id, vendorId));

export async function updateSlotCard(tx: Db, entryId: string, formerId: string, card: WantedCard): Promise<void> {
  const isFormer = (table: typeof buylistEntries | typeof onMyWays): SQL | undefined =>
    and(eq(table.entryId, entryId), eq(table.cardId, formerId));
  await tx.update(buylistEntries).set({ cardId: card.id, card }).where(isFormer(buylistEntries));
  // Notices outlive their slot, so there may be old ones for this printing.
  await tx.delete(onMyWays).where(and(eq(onMyWays.entryId, entryId), eq(onMyWays.cardId, card.id)));
  await tx.update(onMyWays).set({ cardId: card.id }).where(isFormer(onMyWays));
}

const selectWanted = oncePer((db: Db) =>
  db
    .select({
      entryId: buylistEntries.entryId,
      card: buylistEntries.card,
      vendorAttends: attendsAsVendor(vendorEntries.userId, vendorEntries.showId),
    })
    .from(buylistEntries)
    .innerJoin(vendorEntries, eq(vendorEntries.id, buylistEntries.entryId))
    .where(
      and(
        eq(vendorEntries.showId, placeholder('showId')),
        eq(vendorEntries.userId, placeholder('vendorId')),
        eq(buylistEntries.cardId, placeholder('cardId')),
      ),
    )
    .prepare('wanted_card'),
);

export const findWantedCard = async (
  db: Db,
  key: { showId: string; vendorId: string; cardId: string },
): Promise<{ entryId: string; card: WantedCard; vendorAttends: boolean } | undefined> =>
  (await selectWanted(db).execute(key))[0];

const insertNotice = oncePer((db: Db) =>
  db
    .insert(onMyWays)
    .values({
      entryId: placeholder('entryId'),
      cardId: placeholder('cardId'),
      collectorId: placeholder('collectorId'),
      createdAt: placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning({ cardId: onMyWays.cardId })
    .prepare('add_on_my_way'),
);

/** False if they have said so before. */
export const insertOnMyWay = async (tx: Db, row: typeof onMyWays.$inferInsert): Promise<boolean> =>
  (await insertNotice(tx).execute(row)).length > 0;

const selectBringer = oncePer((db: Db) =>
  db
    .select({
      name: users.displayName,
      noticesSent: db.$count(
        onMyWays,
        and(eq(onMyWays.collectorId, placeholder('id')), gt(onMyWays.createdAt, placeholder('since'))),
      ),
    })
    .from(users)
    .where(eq(users.id, placeholder('id')))
    .prepare('on_my_way_sender'),
);

export const findBringer = async (db: Db, id: string, since: IsoTime): Promise<{ name: string; noticesSent: number }> =>
  only(await selectBringer(db).execute({ id, since }));

/** What a person is bringing at a show, newest first. */
export const findBringing = batchedLookup(
  (db) =>
    db
      .select({ key: asked.key, vendorId: sql<string>`${vendorEntries.userId}`, cardId: onMyWays.cardId })
      .from(onMyWays)
      .innerJoin(asked.table, eq(onMyWays.collectorId, asked.key.userId))
      .innerJoin(vendorEntries, eq(vendorEntries.id, onMyWays.entryId))
      .where(and(eq(vendorEntries.showId, asked.key.showId), isNotNull(vendorEntries.userId)))
      .orderBy(desc(onMyWays.createdAt))
      .prepare('bringing'),
  (row) => row.key,
);

export interface EndedOnMyWay {
  collectorId: string;
  collectorAttends: boolean;
  vendorId: string;
  businessName: string;
  card: WantedCard;
}

/** Those for the cards that these vendors have on their buylists, or for the card in one slot. */
export async function deleteOnMyWaysTo(
  tx: Db,
  showId: string,
  vendorIds: string[],
  slot?: number,
): Promise<EndedOnMyWay[]> {
  const isInSlot: SQL = slot === undefined ? sql`true` : eq(buylistEntries.slot, slot);
  const { rows } = await tx.execute<EndedOnMyWay & Record<string, unknown>>(sql`
    delete from ${onMyWays} using ${vendorEntries} join ${buylistEntries} on ${buylistEntries.entryId} = ${vendorEntries.id}
    where ${vendorEntries.showId} = ${showId} and ${isAnyOf(vendorEntries.userId, vendorIds)} and ${isInSlot}
      and ${onMyWays.entryId} = ${vendorEntries.id} and ${onMyWays.cardId} = ${buylistEntries.cardId}
    returning ${onMyWays.collectorId} as "collectorId", ${vendorEntries.userId} as "vendorId",
      ${vendorEntries.businessName} as "businessName", ${buylistEntries.card},
      exists (select from attendances
        where user_id = ${onMyWays.collectorId} and show_id = ${showId} and ${isAttending}) as "collectorAttends"`);
  return rows;
}

/** Returns the vendors who had been told. */
export async function forgetOnMyWaysOf(tx: Db, userId: string): Promise<string[]> {
  const vendorId = sql<string>`(select user_id from vendor_entries where id = on_my_ways.entry_id)`;
  const notices = await tx.delete(onMyWays).where(eq(onMyWays.collectorId, userId)).returning({ vendorId });
  return notices.map((notice) => notice.vendorId);
}

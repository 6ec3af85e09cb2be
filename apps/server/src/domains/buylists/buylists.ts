import { BUYLIST_SLOTS, wantedCardSchema, type BuylistSlot } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { lockPeople } from '../auth';
import { findCard } from '../search';
import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { isAttending, requireAttendance } from '../shows';
import { attendances } from '../shows/schema';
import { buylistEntries, onMyWays } from './schema';

async function ownEntryId(db: Db, actor: Actor, showId: string): Promise<string> {
  await requireAttendance(db, actor.id, showId, 'vendor');
  const own = and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, actor.id));
  return only(await db.select({ id: vendorEntries.id }).from(vendorEntries).where(own)).id;
}

const findFilled = sharedLookup(
  (db) =>
    db
      .select({
        vendorId: attendances.userId,
        slot: buylistEntries.slot,
        card: buylistEntries.card,
        bringing: db.$count(
          onMyWays,
          and(eq(onMyWays.entryId, buylistEntries.entryId), eq(onMyWays.cardId, buylistEntries.cardId)),
        ),
      })
      .from(attendances)
      .innerJoin(
        vendorEntries,
        and(eq(vendorEntries.showId, attendances.showId), eq(vendorEntries.userId, attendances.userId)),
      )
      .innerJoin(buylistEntries, eq(buylistEntries.entryId, vendorEntries.id))
      .where(and(isAnyOf(attendances.userId, sql.placeholder('keys')), eq(attendances.role, 'vendor'), isAttending))
      .prepare('filled_buylist_slots'),
  (row) => row.vendorId,
);

export async function readBuylist({ db }: Context, actor: Actor, showId: string): Promise<BuylistSlot[]> {
  await requireAttendance(db, actor.id, showId, 'vendor');
  const filled = await findFilled(db, actor.id);
  return BUYLIST_SLOTS.map((slot) => filled.find((row) => row.slot === slot) ?? { slot, card: null, bringing: 0 });
}

/** With a null `cardId`, empties the slot. */
export async function setBuylistSlot(
  ctx: Context,
  actor: Actor,
  { id: showId, slot }: { id: string; slot: number },
  cardId: string | null,
): Promise<void> {
  await requireAttendance(ctx.db, actor.id, showId, 'vendor');
  const card =
    cardId === null ? null : wantedCardSchema.parse(await findCard(ctx, { userId: actor.id, showId, cardId }));

  await ctx.transact(async ({ tx, events }) => {
    await lockPeople(tx, actor.id);
    const entryId = await ownEntryId(tx, actor, showId);
    const own = eq(buylistEntries.entryId, entryId);
    await tx.delete(buylistEntries).where(and(own, eq(buylistEntries.slot, slot)));
    if (card) {
      const row = { entryId, slot, cardId: card.id, card };
      const added = await tx.insert(buylistEntries).values(row).onConflictDoNothing().returning();
      if (added.length === 0) throw new Refusal('ALREADY_ON_BUYLIST');
    }
    events.stale({ user: actor.id }, 'buylists', 'floor');
  });
}

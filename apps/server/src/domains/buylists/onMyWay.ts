import { addMs, ON_MY_WAY_RULES, type OnMyWay } from '@card-show/core';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { lockPeople } from '../auth';
import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { postMessage } from '../messages';
import { attendsAsVendor } from '../roster';
import { vendorEntries } from '../roster/schema';
import { isAttending, requireAttendance } from '../shows';
import { attendances } from '../shows/schema';
import { buylistEntries, onMyWays } from './schema';

const { placeholder } = sql;

const statements = oncePer((db: Db) => ({
  wanted: db
    .select({ entryId: buylistEntries.entryId, card: buylistEntries.card, isPresent: attendsAsVendor })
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
  add: db
    .insert(onMyWays)
    .values({
      entryId: placeholder('entryId'),
      cardId: placeholder('cardId'),
      collectorId: placeholder('collectorId'),
      createdAt: placeholder('now'),
    })
    .onConflictDoNothing()
    .returning({ cardId: onMyWays.cardId })
    .prepare('add_on_my_way'),
  sender: db
    .select({
      name: users.displayName,
      sent: db.$count(
        onMyWays,
        and(eq(onMyWays.collectorId, placeholder('id')), gt(onMyWays.createdAt, placeholder('since'))),
      ),
    })
    .from(users)
    .where(eq(users.id, placeholder('id')))
    .prepare('on_my_way_sender'),
}));

export function bringCard(ctx: Context, actor: Actor, showId: string, { vendorId, cardId }: OnMyWay): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    await lockPeople(tx, actor.id);
    await requireAttendance(tx, actor.id, showId);
    if (vendorId === actor.id) throw new Refusal('OWN_BUYLIST');

    const prepared = statements(tx);
    const [wanted] = await prepared.wanted.execute({ showId, vendorId, cardId });
    if (!wanted) throw new Refusal('NO_LONGER_WANTED');
    if (!wanted.isPresent) throw new Refusal('NO_LONGER_WANTED', 'That vendor has left the show');

    if ((await prepared.add.execute({ entryId: wanted.entryId, cardId, collectorId: actor.id, now })).length === 0)
      return;
    const since = addMs(now, -ON_MY_WAY_RULES.windowMs);
    const { name, sent } = only(await prepared.sender.execute({ id: actor.id, since }));
    if (sent > ON_MY_WAY_RULES.maxPerWindow) throw new Refusal('RATE_LIMITED');

    const card = [wanted.card.name, wanted.card.set, wanted.card.number && `#${wanted.card.number}`]
      .filter(Boolean)
      .join(' · ');
    await postMessage(
      transaction,
      { user: vendorId },
      { showId, fromId: actor.id, kind: 'on-my-way', title: `${name} is on the way`, body: `Bringing ${card}` },
    );
    events.stale({ users: [actor.id, vendorId] }, 'buylists');
  });
}

/** What each person is bringing at the show that they attend. */
const findBringing = sharedLookup(
  (db) =>
    db
      .select({
        collectorId: onMyWays.collectorId,
        vendorId: sql<string>`${vendorEntries.userId}`,
        cardId: onMyWays.cardId,
      })
      .from(onMyWays)
      .innerJoin(vendorEntries, eq(vendorEntries.id, onMyWays.entryId))
      .where(
        and(
          isAnyOf(onMyWays.collectorId, placeholder('keys')),
          isNotNull(vendorEntries.userId),
          sql`${vendorEntries.showId} = (
            select show_id from ${attendances} where user_id = ${onMyWays.collectorId} and ${isAttending} limit 1)`,
        ),
      )
      .orderBy(desc(onMyWays.createdAt))
      .prepare('bringing'),
  (row) => row.collectorId,
);

export async function readBringing({ db }: Context, actor: Actor, showId: string): Promise<OnMyWay[]> {
  await requireAttendance(db, actor.id, showId);
  return (await findBringing(db, actor.id)).slice(0, ON_MY_WAY_RULES.listed);
}

export async function forgetOnMyWaysOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(onMyWays).where(eq(onMyWays.collectorId, userId));
}

import { addMs, ON_MY_WAY_RULES, type OnMyWay } from '@card-show/core';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { lockPeople } from '../auth/users';
import { only } from '../db/columns';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { postMessage } from '../messages/post';
import { vendorEntries } from '../roster/schema';
import { readSeat, requireAttendance } from '../shows/attendance';
import { buylistEntries, onMyWays } from './schema';

export function bringCard(ctx: Context, actor: Actor, showId: string, { vendorId, cardId }: OnMyWay): Promise<void> {
  return ctx.transact(async (work) => {
    const { tx, now, events } = work;
    await lockPeople(tx, actor.id);
    await requireAttendance(tx, actor.id, showId);
    if (vendorId === actor.id) throw new Refusal('OWN_BUYLIST');

    const [wanted] = await tx
      .select({ entryId: buylistEntries.entryId, card: buylistEntries.card })
      .from(buylistEntries)
      .innerJoin(vendorEntries, eq(vendorEntries.id, buylistEntries.entryId))
      .where(
        and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, vendorId), eq(buylistEntries.cardId, cardId)),
      );
    if (!wanted) throw new Refusal('NO_LONGER_WANTED');
    const seat = await readSeat(tx, vendorId);
    if (seat?.showId !== showId || !seat.vendor) throw new Refusal('NO_LONGER_WANTED', 'That vendor has left the show');

    const notice = { entryId: wanted.entryId, cardId, collectorId: actor.id, createdAt: now };
    if ((await tx.insert(onMyWays).values(notice).onConflictDoNothing().returning()).length === 0) return;
    const isRecent = gt(onMyWays.createdAt, addMs(now, -ON_MY_WAY_RULES.windowMs));
    const sent = await tx.$count(onMyWays, and(eq(onMyWays.collectorId, actor.id), isRecent));
    if (sent > ON_MY_WAY_RULES.maxPerWindow) throw new Refusal('RATE_LIMITED');

    const { name } = only(await tx.select({ name: users.displayName }).from(users).where(eq(users.id, actor.id)));
    const card = [wanted.card.name, wanted.card.set, wanted.card.number && `#${wanted.card.number}`]
      .filter(Boolean)
      .join(' · ');
    await postMessage(
      work,
      { user: vendorId },
      { showId, fromId: actor.id, kind: 'on-my-way', title: `${name} is on the way`, body: `Bringing ${card}` },
    );
    events.stale({ users: [actor.id, vendorId] }, 'buylists');
  });
}

export async function readBringing({ db }: Context, actor: Actor, showId: string): Promise<OnMyWay[]> {
  await requireAttendance(db, actor.id, showId);
  return db
    .select({ vendorId: sql<string>`${vendorEntries.userId}`, cardId: onMyWays.cardId })
    .from(onMyWays)
    .innerJoin(vendorEntries, eq(vendorEntries.id, onMyWays.entryId))
    .where(and(eq(onMyWays.collectorId, actor.id), eq(vendorEntries.showId, showId), isNotNull(vendorEntries.userId)))
    .orderBy(desc(onMyWays.createdAt))
    .limit(ON_MY_WAY_RULES.listed);
}

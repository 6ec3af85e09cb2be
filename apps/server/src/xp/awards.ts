import { titleFor, XP_RULES, type XpReason } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { only } from '../db/columns';
import type { Work } from '../lib/context';
import { xpAwards } from './schema';

async function award(
  work: Work,
  cause: { userId: string; reason: XpReason; source: string; showId: string },
): Promise<void> {
  const { userId, reason } = cause;
  const amount = XP_RULES.awards[reason];
  const written = await work.tx
    .insert(xpAwards)
    .values({ ...cause, amount, createdAt: work.now })
    .onConflictDoNothing()
    .returning({ id: xpAwards.id });
  if (written.length === 0) return;
  const { xp } = only(
    await work.tx
      .update(users)
      .set({ xp: sql`${users.xp} + ${amount}` })
      .where(eq(users.id, userId))
      .returning({ xp: users.xp }),
  );
  work.events.emit({ user: userId }, 'xp:changed', { amount, reason, xp, title: titleFor(xp) });
  work.events.stale({ user: userId }, 'me', 'xp');
}

/** For first joining a show as a collector. The caller holds the person's lock. */
export const awardAttendance = (work: Work, userId: string, showId: string): Promise<void> =>
  award(work, { userId, showId, reason: 'attendance', source: showId });

/** For a ping's first "have". The caller holds the collector's lock. */
export const awardAnsweredPing = (
  work: Work,
  ping: { id: string; collectorId: string; showId: string },
): Promise<void> =>
  award(work, { userId: ping.collectorId, showId: ping.showId, reason: 'answeredPing', source: ping.id });

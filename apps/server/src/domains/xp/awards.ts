import { titleFor, XP_RULES, xpForRating, type Card } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { lookBackFrom, pingXpToday } from './dailyCap';
import { findRecentPingAwards, insertAward, type Award } from './queries';

/** Each source earns once. */
async function give({ tx, now, events }: Transaction, award: Award): Promise<void> {
  const xp = await insertAward(tx, award, now);
  if (xp === undefined) return;
  const { userId: user, amount, reason } = award;
  events.emit({ user }, 'xp:changed', { amount, reason, xp, title: titleFor(xp) });
  events.changed('xp', user);
  if (titleFor(xp) !== titleFor(xp - amount)) events.changed('reputation', user);
}

/** For first joining a show as a collector. The caller holds the person's lock. */
export function awardAttendance(transaction: Transaction, userId: string, showId: string): Promise<void> {
  const amount = XP_RULES.awards.attendance;
  return give(transaction, { userId, showId, amount, reason: 'attendance', source: showId, cardName: null });
}

/** For a ping's first "have", within the daily cap. The caller holds the collector's lock, which guards the cap. */
export async function awardAnsweredPing(
  transaction: Transaction,
  { id, collectorId: userId, showId, card }: { id: string; collectorId: string; showId: string; card: Card },
): Promise<void> {
  const { tx, now } = transaction;
  const amount = XP_RULES.awards.answeredPing;
  const recent = await findRecentPingAwards(tx, { userId, showId, since: lookBackFrom(now) });
  if (pingXpToday(recent, now) + amount > XP_RULES.dailyPingCap) return;
  await give(transaction, { userId, showId, amount, reason: 'answeredPing', source: id, cardName: card.name });
}

/** Gives or takes the vendor's XP when a rating crosses the line. `source` names this one change of it. */
export async function awardRating(
  transaction: Transaction,
  cause: Pick<Award, 'userId' | 'showId' | 'source' | 'cardName'>,
  stars: { before: number | null; after: number },
): Promise<void> {
  const amount = xpForRating(stars.after) - xpForRating(stars.before);
  if (amount !== 0) await give(transaction, { ...cause, amount, reason: 'goodRating' });
}

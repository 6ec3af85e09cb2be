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

/** For each ping's first "have", within the daily cap. The caller holds the collectors' locks, which guard the cap. */
export async function awardAnsweredPings(
  transaction: Transaction,
  pings: { id: string; collectorId: string; showId: string; card: Card }[],
): Promise<void> {
  const { tx, now } = transaction;
  const amount = XP_RULES.awards.answeredPing;
  const awards = pings.map(({ id, collectorId: userId, showId, card }) => ({
    userId,
    showId,
    amount,
    reason: 'answeredPing' as const,
    source: id,
    cardName: card.name,
  }));
  const since = lookBackFrom(now);
  const recent = await Promise.all(
    awards.map(({ userId, showId }) => findRecentPingAwards(tx, { userId, showId, since })),
  );
  const withinCap = awards.filter(({ userId }, at) => {
    const inThisGroup = awards.slice(0, at + 1).filter((award) => award.userId === userId).length;
    return pingXpToday(recent[at] ?? null, now) + inThisGroup * amount <= XP_RULES.dailyPingCap;
  });
  await Promise.all(withinCap.map((award) => give(transaction, award)));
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

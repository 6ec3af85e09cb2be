import { titleFor, XP_RULES, xpForRating, type Card, type ShowRole } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { lookBackFrom, pingXpToday } from './dailyCap';
import { findRecentPingAwards, insertAward, type Award } from './queries';

function tellOf(
  { events }: Transaction,
  { userId: user, amount, reason }: Pick<Award, 'userId' | 'amount' | 'reason'>,
  xp: number,
): void {
  events.emit({ user }, 'xp:changed', { amount, reason, xp, title: titleFor(xp) });
}

/** Each source earns once. */
async function give(transaction: Transaction, award: Award, { quietly = false } = {}): Promise<void> {
  const { tx, now, events } = transaction;
  const xp = await insertAward(tx, award, now);
  if (xp === undefined) return;
  if (!quietly) tellOf(transaction, award, xp);
  events.changed('xp', award.userId);
  if (titleFor(xp) !== titleFor(xp - award.amount)) events.changed('reputation', award.userId);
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

interface RatingChange extends Pick<Award, 'userId' | 'showId' | 'cardName'> {
  dealId: string;
  role: ShowRole;
  rev: number;
  before: number | null;
  after: number;
}

/** Gives or takes the vendor's XP when a rating crosses the line. With `quietly`, they get no alert. */
export async function awardRating(
  transaction: Transaction,
  { dealId, role, rev, before, after, ...cause }: RatingChange,
  telling: { quietly: boolean },
): Promise<void> {
  const amount = xpForRating(after) - xpForRating(before);
  const source = `${dealId}:${role}:${rev}`;
  if (amount !== 0) await give(transaction, { ...cause, source, amount, reason: 'goodRating' }, telling);
}

/** Tells a vendor, whose total is `xp`, of what stars that were hidden from them have earned. */
export function tellOfQuietAward(transaction: Transaction, userId: string, stars: number, xp: number): void {
  const amount = xpForRating(stars);
  if (amount > 0) tellOf(transaction, { userId, amount, reason: 'goodRating' }, xp);
}

import { titleFor, XP_RULES, xpForRating, type Card } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import type { Db } from '../../db/database';
import type { Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { pingXpToday } from './dailyCap';
import { xpAwards } from './schema';

type Entry = Omit<typeof xpAwards.$inferSelect, 'id' | 'createdAt'>;

const { placeholder } = sql;

const writeEntry = oncePer((db: Db) => {
  const entry = db.$with('entry').as(
    db
      .insert(xpAwards)
      .values({
        userId: placeholder('userId'),
        reason: placeholder('reason'),
        source: placeholder('source'),
        showId: placeholder('showId'),
        cardName: placeholder('cardName'),
        amount: placeholder('amount'),
        createdAt: placeholder('now'),
      })
      .onConflictDoNothing()
      .returning({ userId: xpAwards.userId, amount: xpAwards.amount }),
  );
  return db
    .with(entry)
    .update(users)
    .set({ xp: sql`${users.xp} + ${entry.amount}` })
    .from(entry)
    .where(eq(users.id, entry.userId))
    .returning({ xp: users.xp })
    .prepare('write_xp_entry');
});

/** Adds an entry and moves the person's total with it. A source that is in the ledger already changes nothing. */
async function record({ tx, now, events }: Transaction, entry: Entry): Promise<void> {
  const [written] = await writeEntry(tx).execute({ ...entry, now });
  if (!written) return;
  const { userId: user, amount, reason } = entry;
  events.emit({ user }, 'xp:changed', { amount, reason, xp: written.xp, title: titleFor(written.xp) });
  events.stale({ user }, 'me', 'xp');
}

/** For first joining a show as a collector. The caller holds the person's lock. */
export function awardAttendance(transaction: Transaction, userId: string, showId: string): Promise<void> {
  const amount = XP_RULES.awards.attendance;
  return record(transaction, { userId, showId, amount, reason: 'attendance', source: showId, cardName: null });
}

/** For a ping's first "have", within the daily cap. The caller holds the collector's lock, which guards the cap. */
export async function awardAnsweredPing(
  transaction: Transaction,
  { id, collectorId: userId, showId, card }: { id: string; collectorId: string; showId: string; card: Card },
): Promise<void> {
  const amount = XP_RULES.awards.answeredPing;
  if ((await pingXpToday(transaction.tx, userId, showId, transaction.now)) + amount > XP_RULES.dailyPingCap) return;
  await record(transaction, { userId, showId, amount, reason: 'answeredPing', source: id, cardName: card.name });
}

/** Gives or takes the vendor's XP when a rating crosses the line. `source` names this one change of it. */
export async function settleRating(
  transaction: Transaction,
  cause: Pick<Entry, 'userId' | 'showId' | 'source' | 'cardName'>,
  stars: { before: number | null; after: number },
): Promise<void> {
  const amount = xpForRating(stars.after) - xpForRating(stars.before);
  if (amount !== 0) await record(transaction, { ...cause, amount, reason: 'goodRating' });
}

import { addMs, SECOND, SHOW_GRACE_MS, type IsoTime } from '@card-show/core';
import { and, eq, isNotNull, lte, ne, type SQL } from 'drizzle-orm';

import type { Actor, Context, Job, Transaction } from '../context/context';
import { vendorEntries } from '../domains/roster/schema';
import { emptyHall } from './leave';
import { shows } from '../domains/shows/schema';
import { requireOwnShow } from '../domains/shows';

export async function finishShow(
  transaction: Transaction,
  showId: string,
  endedAt: IsoTime,
  onlyIf?: SQL,
): Promise<void> {
  const [ended] = await transaction.tx
    .update(shows)
    .set({ status: 'ended', endedAt })
    .where(and(eq(shows.id, showId), ne(shows.status, 'ended'), onlyIf))
    .returning({ organizerId: shows.organizerId });
  if (!ended) return;
  const everyone = [{ show: showId }, { user: ended.organizerId }];
  transaction.events.emit(everyone, 'show:ended', { showId });
  const waiting = await transaction.tx
    .update(vendorEntries)
    .set({ requestedAt: null })
    .where(and(eq(vendorEntries.showId, showId), isNotNull(vendorEntries.requestedAt)))
    .returning({ userId: vendorEntries.userId });
  transaction.events.stale([...everyone, { users: waiting.flatMap(({ userId }) => userId ?? []) }], 'shows', 'entry');
  await emptyHall(transaction, showId);
}

export function endShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    await requireOwnShow(transaction.tx, actor, showId);
    await finishShow(transaction, showId, transaction.now);
  });
}

export const endOverdueShows: Job = {
  name: 'end overdue shows',
  everyMs: SECOND,
  async run(ctx) {
    const overdue = await ctx.db
      .select({ id: shows.id, endsAt: shows.endsAt })
      .from(shows)
      .where(and(eq(shows.status, 'live'), lte(shows.endsAt, addMs(ctx.now(), -SHOW_GRACE_MS))));
    for (const { id, endsAt } of overdue) {
      // The organizer may have just moved the end.
      await ctx.transact((transaction) =>
        finishShow(transaction, id, addMs(endsAt, SHOW_GRACE_MS), eq(shows.endsAt, endsAt)),
      );
    }
  },
};

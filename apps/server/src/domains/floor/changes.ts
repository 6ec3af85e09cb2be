import { TABLE_LIMITS } from '@card-show/core';
import { count, eq, gt } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { requireOwnShow } from '../shows/shows';
import { showTables, tableHolders } from './schema';

/** One change by the organizer, with the show locked so that its limits hold. Their other devices follow it. */
export function changeFloor<T>(
  ctx: Context,
  actor: Actor,
  showId: string,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return ctx.transact(async (transaction) => {
    await requireOwnShow(transaction.tx, actor, showId, 'lock');
    transaction.events.stale({ user: actor.id }, 'floor', 'roster', 'binders');
    return change(transaction);
  });
}

/** Only the vendors at these tables hear of a change at once. The rest of the hall sees it when it next reads the map. */
export async function tellHolders({ tx, events }: Transaction, tableIds: string[]): Promise<void> {
  const holders = await tx
    .selectDistinct({ userId: vendorEntries.userId })
    .from(tableHolders)
    .innerJoin(vendorEntries, eq(vendorEntries.id, tableHolders.entryId))
    .where(isAnyOf(tableHolders.tableId, tableIds));
  events.stale({ users: holders.flatMap(({ userId }) => userId ?? []) }, 'me', 'floor');
}

export async function checkTableCount(tx: Db, showId: string): Promise<void> {
  if ((await tx.$count(showTables, eq(showTables.showId, showId))) > TABLE_LIMITS.perShow) {
    throw new Refusal('TOO_MANY_TABLES');
  }
}

export async function checkHeldCount(tx: Db, entryIds: string[]): Promise<void> {
  const over = await tx
    .select({ entryId: tableHolders.entryId })
    .from(tableHolders)
    .where(isAnyOf(tableHolders.entryId, entryIds))
    .groupBy(tableHolders.entryId)
    .having(gt(count(), TABLE_LIMITS.perVendor));
  if (over.length > 0) throw new Refusal('TOO_MANY_HELD_TABLES');
}

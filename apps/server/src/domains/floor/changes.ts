import { TABLE_LIMITS } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockOwnShow, organizersOf } from '../shows';
import { countTables, findHolderIds } from './queries/tables';

/** One change by the organizer, with the show locked so that its limits hold. Their other devices follow it. */
export function changeFloor<T>(
  ctx: Context,
  actor: Actor,
  showId: string,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return ctx.transact(async (transaction) => {
    const show = await lockOwnShow(transaction.tx, actor, showId);
    transaction.events.stale({ users: organizersOf(show) }, 'floor', 'roster', 'binders');
    return change(transaction);
  });
}

/** Only the vendors at these tables hear of a change at once. The rest of the hall sees it when it next reads the map. */
export async function tablesChanged({ tx, events }: Transaction, tableIds: string[]): Promise<void> {
  events.stale({ users: await findHolderIds(tx, tableIds) }, 'me', 'floor');
}

export async function checkTableCount(tx: Db, showId: string): Promise<void> {
  if ((await countTables(tx, showId)) > TABLE_LIMITS.perShow) throw new Refusal('TOO_MANY_TABLES');
}

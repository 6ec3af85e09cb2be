import { TABLE_LIMITS } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockOwnShow } from '../shows';
import { countTables, findHolderEmails } from './queries/tables';

/** One change by the organizer, with the show locked so that its limits hold. */
export function changeFloor<T>(
  ctx: Context,
  actor: Actor,
  showId: string,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return ctx.transact(async (transaction) => {
    await lockOwnShow(transaction.tx, actor, showId);
    transaction.events.changed('floor', showId);
    return change(transaction);
  });
}

export async function tablesChanged({ tx, events }: Transaction, tableIds: string[]): Promise<void> {
  events.changed('vendorEntry', await findHolderEmails(tx, tableIds));
}

export async function checkTableCount(tx: Db, showId: string): Promise<void> {
  if ((await countTables(tx, showId)) > TABLE_LIMITS.perShow) throw new Refusal('TOO_MANY_TABLES');
}

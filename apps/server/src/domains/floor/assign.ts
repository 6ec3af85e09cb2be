import { TABLE_LIMITS } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { findExpectedEntry } from '../roster';
import { changeFloor, checkTableCount, tablesChanged } from './changes';
import { countMostHeld, deleteHolder, insertHolders, insertMissingTables, type Assignment } from './queries/tables';
import { requireTable } from './tables';

/** Gives vendors tables by label, creating those that the show lacks. Labels compare without case. */
export async function assignTablesByLabel(
  transaction: Transaction,
  showId: string,
  assignments: Assignment[],
): Promise<void> {
  if (assignments.length === 0) return;
  const { tx } = transaction;
  const labels = assignments.map(({ label }) => label);
  await insertMissingTables(tx, showId, labels);
  await checkTableCount(tx, showId);
  const tableIds = await insertHolders(tx, showId, assignments);
  const entryIds = assignments.map(({ entryId }) => entryId);
  if ((await countMostHeld(tx, entryIds)) > TABLE_LIMITS.perVendor) throw new Refusal('TOO_MANY_HELD_TABLES');
  await tablesChanged(transaction, tableIds);
}

interface Holding {
  id: string;
  tableId: string;
  entryId: string;
}

export function assignTable(ctx: Context, actor: Actor, { id: showId, tableId, entryId }: Holding): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    const { label } = await requireTable(transaction.tx, showId, tableId);
    if (!(await findExpectedEntry(transaction.tx, showId, entryId))) {
      throw new Refusal('NOT_FOUND', "That vendor isn't on this show's list");
    }
    await assignTablesByLabel(transaction, showId, [{ entryId, label }]);
  });
}

export function unassignTable(ctx: Context, actor: Actor, { id: showId, tableId, entryId }: Holding): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    await requireTable(transaction.tx, showId, tableId);
    await tablesChanged(transaction, [tableId]);
    await deleteHolder(transaction.tx, tableId, entryId);
  });
}

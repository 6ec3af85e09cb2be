import type { ListSettings } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { deleteChoicesOf } from './queries/choices';
import { deleteImportsOf } from './queries/imports';
import { findLists, retireLists, retireListsOf, updateList } from './queries/lists';
import { deleteMissing } from './queries/missing';
import { deleteWalkUpSalesOf } from './queries/sales';
import type { ListRow } from './schema';

export async function requireList(db: Db, vendorId: string, isIt: (list: ListRow) => boolean): Promise<ListRow> {
  const list = (await findLists(db, vendorId)).find(isIt);
  if (!list) throw new Refusal('NO_SUCH_LIST');
  return list;
}

export async function editList(
  transaction: Transaction,
  vendorId: string,
  name: string,
  change: Partial<ListSettings>,
): Promise<void> {
  const { tx } = transaction;
  await lockPeople(tx, vendorId);
  const list = await requireList(tx, vendorId, (each) => each.name === name);
  const { atShow = list.atShow, priceRule = list.priceRule } = change;
  await updateList(tx, list.key, { atShow, priceRule });
  transaction.events.changed('inventory', vendorId);
}

/** Removing it twice is harmless. Its sales stay. */
export async function removeList(transaction: Transaction, vendorId: string, name: string): Promise<void> {
  const { tx } = transaction;
  await lockPeople(tx, vendorId);
  const named = (await findLists(tx, vendorId)).filter((list) => list.name === name);
  await retireLists(tx, named, 'current');
  transaction.events.changed('inventory', vendorId);
}

/** Sales through deals stay, since the buyers' deals rest on them. */
export async function forgetStockOf(tx: Db, userId: string): Promise<void> {
  await retireListsOf(tx, [userId]);
  await deleteImportsOf(tx, userId);
  await deleteChoicesOf(tx, userId);
  await deleteWalkUpSalesOf(tx, userId);
  await deleteMissing(tx, userId);
}

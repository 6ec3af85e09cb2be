import type { Transaction } from '../../context/context';
import { lockPeople } from '../auth';
import { deleteMissing, insertMissing } from './queries/missing';

/** Somebody came for these items and did not find them. Returns those that this is news of. The vendor is locked. */
export async function markMissing(
  { tx, now, events }: Transaction,
  vendorId: string,
  itemIds: string[],
): Promise<string[]> {
  const marked = await insertMissing(
    tx,
    itemIds.map((itemId) => ({ vendorId, itemId, reportedAt: now })),
  );
  if (marked.length > 0) events.changed('missingCopies', vendorId);
  return marked;
}

/** The vendor has looked: they say that these items are there, or how many are. */
export async function confirmCopies({ tx, events }: Transaction, vendorId: string, itemIds: string[]): Promise<void> {
  await lockPeople(tx, vendorId);
  if ((await deleteMissing(tx, vendorId, itemIds)).length > 0) events.changed('missingCopies', vendorId);
}

import type { Transaction } from '../context/context';
import { postMessage } from '../domains/messages';
import { FORMER_VENDOR } from '../domains/pings';
import { findEntryByUser } from '../domains/roster';
import type { StaffPlace } from '../domains/shows/schema';

/** A message to one of a table's staff, under its business name. */
export async function tellStaff(
  transaction: Transaction,
  { showId, vendorId, userId }: StaffPlace,
  body: string,
): Promise<void> {
  const title = (await findEntryByUser(transaction.tx, showId, vendorId))?.businessName ?? FORMER_VENDOR;
  await postMessage(transaction, { user: userId }, { showId, fromId: vendorId, kind: 'entry', title, body });
}

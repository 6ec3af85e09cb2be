import { isExpectedVendor } from '@card-show/core';

import type { Transaction } from '../context/context';
import { shareTablesOf } from '../domains/floor';
import {
  deleteEntry,
  entriesChanged,
  findEntry,
  findEntryByEmail,
  findEntryNames,
  updateEntry,
  vendorKeyAmong,
} from '../domains/roster';

/** A listing with no email turns out to be the vendor who has this one. Their entry takes its tables and details. */
export async function mergeListing(
  transaction: Transaction,
  showId: string,
  listingId: string,
  email: string,
): Promise<void> {
  const { tx } = transaction;
  const [listing, entry] = await Promise.all([findEntry(tx, showId, listingId), findEntryByEmail(tx, showId, email)]);
  if (!listing || !entry) return;
  const both = (field: 'phone' | 'notes'): string =>
    [...new Set([entry[field], listing[field]])].filter(Boolean).join('; ');
  await updateEntry(tx, entry.id, {
    sells: entry.sells.length > 0 ? entry.sells : listing.sells,
    phone: both('phone'),
    notes: both('notes'),
    arrived: entry.arrived || listing.arrived,
  });
  await shareTablesOf(tx, listing.id, entry.id);
  await deleteEntry(tx, listing.id);
  entriesChanged(transaction, showId, [entry]);
}

/** Keeps a business from being on the map twice, with an email and without. The caller holds the show's lock. */
export async function mergeNamesakes(transaction: Transaction, showId: string): Promise<void> {
  const entries = (await findEntryNames(transaction.tx, showId)).filter(isExpectedVendor);
  const keyOf = vendorKeyAmong(entries);
  const emails = new Set(entries.map(({ email }) => email));
  for (const listing of entries.filter((entry) => !entry.email && emails.has(keyOf(entry))))
    await mergeListing(transaction, showId, listing.id, keyOf(listing));
}

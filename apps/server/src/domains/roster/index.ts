export { countHeads, listAttendees } from './attendees';
export { entriesChanged, forgetEntriesOf, lockEntry, markArrived, type EntryRef } from './entries';
export { rosterAsCsv } from './export';
export { businessKey, vendorKeyAmong } from './identity';
export { readRosterFile } from './preview';
export {
  amendEntries,
  bindEntry,
  clearRequestsAt,
  countExpected,
  countWaiting,
  deleteEntry,
  findEntry,
  findEntryByEmail,
  findEntryByUser,
  findEntryNames,
  findExpectedEntry,
  findPendingVendorIds,
  forgetDeletedAccountsEntries,
  isExpected,
  isExpectedAt,
  isPresent,
  isWaiting,
  recordArrivals,
  renewRequestsAt,
  updateEntry,
  upsertListings,
  upsertRequest,
} from './queries/entries';
export { readEntries } from './queries/slices';
export { saySells } from './saySells';

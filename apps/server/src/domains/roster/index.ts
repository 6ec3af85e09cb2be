export { countHeads, listAttendees } from './attendees';
export { entriesChanged, forgetEntriesOf, lockEntry, type EntryRef } from './entries';
export { readRosterFile } from './preview';
export {
  claimEntry,
  clearRequestsAt,
  countExpected,
  countWaiting,
  deleteEntry,
  findEntry,
  findEntryByEmail,
  findEntryByUser,
  findExpectedEntry,
  findPendingVendorIds,
  forgetDeletedAccountsEntries,
  isExpected,
  isPresent,
  isWaiting,
  updateEntry,
  upsertListings,
  upsertRequest,
} from './queries/entries';
export { readEntries } from './queries/slices';

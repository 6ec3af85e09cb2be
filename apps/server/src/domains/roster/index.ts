export { checkVendorsIn, listOwnEntries, provePasscode, requestApproval, type VendorAtDoor } from './entry';
export { previewRoster } from './preview';
export { announceEntries, attendsAsVendor, editVendor, freeTables, listVendors, lockEntry, readRoster } from './roster';
export { readEntries } from './slices';

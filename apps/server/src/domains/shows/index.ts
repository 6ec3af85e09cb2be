export { attendanceChanged, currentAttendance, readRoomMembership, requireAttendance } from './attendance';
export { insertShow, tryShowCode } from './codes';
export { settingsForCopy } from './copy';
export { describeListedShow, describeShow, type ShowWithPlan } from './describe';
export { listOwnShows, listShows } from './lists';
export {
  isOwnerOf,
  lockOwnShow,
  lockShowToChange,
  noSuchShow,
  organizersOf,
  requireActiveOwner,
  requireOwnShow,
} from './organizers';
export { provePasscode } from './passcode';
export { readOwnShow, renderPoster } from './poster';
export {
  attendsAsSeller,
  attendsAsVendor,
  countAttending,
  findVendorsWhoEntered,
  hasAttended,
  insertAttendances,
  isAttending,
  isSellerAttendance,
  isVendorAttendance,
  markLeft,
  type Leavers,
} from './queries/attendances';
export {
  deleteRemoval,
  findRemovedAmong,
  forgetDeletedAccountsRemovals,
  forgetRemovalsOf,
  insertRemoval,
  isRemoved,
} from './queries/removals';
export {
  coOrganizesAnyShow,
  dropCoOrganizer,
  findEarlierShow,
  findOverdueShows,
  findShow,
  findShowWithPlan,
  holdShow,
  isListedAt,
  lockShow,
  lockUnendedShowsOf,
  showOverAt,
  updateShowRow,
} from './queries/shows';
export { findStaffPlaces, findTableLeft, vendorWorkedFor } from './queries/staff';
export {
  asSeller,
  asThemselves,
  findVendorWorkedFor,
  isOwnTable,
  requireNotStaff,
  staffIdOf,
  tableAudience,
  vendorIdAt,
} from './seller';
export { createShow, publishShow, updateShow } from './settings';

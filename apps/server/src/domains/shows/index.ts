export { currentAttendance, isAttending, readAttendance, readRoomMembership, requireAttendance } from './attendance';
export { listAttendees } from './attendeeList';
export { readShowByCode, requireShowWithCode } from './codes';
export { readOwnShow, renderPoster } from './poster';
export { createShow, insertShow, publishShow, updateShow } from './settings';
export { holdShow, listOwnShows, listShows, lockShowToChange, requireOwnShow } from './shows';
export { attendsAsVendor, isVendorAttendance } from './queries/attendances';

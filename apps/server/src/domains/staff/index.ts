export { inviteStaff, requireInvite, spendInvite } from './invites';
export { deleteInvitesToShowsOverBy, deleteUnusedInvites, findPlacesUnder, findStaffAt } from './queries';
export { findStaffOf, readTeam, requireRoomForStaff, setOnStaff, teamsChanged } from './team';

export { changeAlertWords } from './alertWords';
export { emailedCodes, forgetOldCodes } from './emailedCodes';
export {
  findEmailOf,
  findEmailsOf,
  findProfile,
  findUserIdsByEmail,
  isDeletedAccount,
  lockPeople,
  searchedName,
} from './queries/users';
export { grantRole, requireRole, revokeRole } from './roles';
export {
  authenticate,
  endSessionsOf,
  endUnusedSessions,
  LOCAL_CODE,
  localCodes,
  signIn,
  signOut,
  signOutEverywhere,
} from './sessions';
export { DELETED_NAME, ensureUser, ensureUsers, forgetIdentityOf, rename } from './users';

export { changeAlertWords } from './alertWords';
export { readCodeRequest } from './codeRequests';
export { forgetOldCodes } from './codes';
export { emailedCodes } from './emailedCodes';
export { MAIL_RULES } from './mailQueue';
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
export type { SendMail } from './signInEmail';
export { DELETED_NAME, ensureUser, ensureUsers, forgetIdentityOf, rename } from './users';

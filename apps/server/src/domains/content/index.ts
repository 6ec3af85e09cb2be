export { decideAccess, requestAccess, revokeAccess } from './access';
export { accessStatus, findAdminIds, forgetApplicationsOf } from './queries/applications';
export { readReviewQueue } from './review';
export { addSponsor, listActiveSponsors, listAllSponsors, removeSponsor, updateSponsor } from './sponsors';
export { decideSubmission, listMySubmissions, submitShow } from './submissions';

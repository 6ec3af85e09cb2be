export { accessStatus, decideAccess, requestAccess } from './access';
export { readReviewQueue } from './review';
export { addSponsor, listActiveSponsors, listAllSponsors, removeSponsor, updateSponsor } from './sponsors';
export { decideSubmission, listMySubmissions, submitShow } from './submissions';

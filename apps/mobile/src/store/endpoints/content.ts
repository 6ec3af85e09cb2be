import { adminRoutes, contentRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const {
  useSponsorsQuery,
  useMySubmissionsQuery,
  useSubmitShowMutation,
  useMyAccessRequestQuery,
  useRequestAccessMutation,
  useReviewQueueQuery,
  useDecideSubmissionMutation,
  useDecideAccessMutation,
  useRevokeOrganizerMutation,
  useAllSponsorsQuery,
  useAddSponsorMutation,
  useUpdateSponsorMutation,
  useRemoveSponsorMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sponsors: read(build, contentRoutes.sponsors, ['sponsors'], { offline: true }),
    mySubmissions: read(build, contentRoutes.mySubmissions, ['applications']),
    submitShow: write(build, contentRoutes.submitShow, ['applications']),
    myAccessRequest: read(build, contentRoutes.myAccessRequest, ['applications']),
    requestAccess: write(build, contentRoutes.requestAccess, ['applications']),
    reviewQueue: read(build, adminRoutes.queue, ['reviewQueue']),
    decideSubmission: write(build, adminRoutes.decideSubmission, ['reviewQueue']),
    decideAccess: write(build, adminRoutes.decideAccess, ['reviewQueue']),
    revokeOrganizer: write(build, adminRoutes.revokeOrganizer, ['reviewQueue']),
    allSponsors: read(build, adminRoutes.sponsors, ['sponsors']),
    addSponsor: write(build, adminRoutes.addSponsor, ['sponsors']),
    updateSponsor: write(build, adminRoutes.updateSponsor, ['sponsors']),
    removeSponsor: write(build, adminRoutes.removeSponsor, ['sponsors']),
  }),
});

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
  useAllSponsorsQuery,
  useAddSponsorMutation,
  useUpdateSponsorMutation,
  useRemoveSponsorMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sponsors: read(build, contentRoutes.sponsors, ['content'], { offline: true, catchUp: 'inView' }),
    mySubmissions: read(build, contentRoutes.mySubmissions, ['content']),
    submitShow: write(build, contentRoutes.submitShow, ['content']),
    myAccessRequest: read(build, contentRoutes.myAccessRequest, ['content']),
    requestAccess: write(build, contentRoutes.requestAccess, ['content']),
    reviewQueue: read(build, adminRoutes.queue, ['admin']),
    decideSubmission: write(build, adminRoutes.decideSubmission, ['admin']),
    decideAccess: write(build, adminRoutes.decideAccess, ['admin']),
    allSponsors: read(build, adminRoutes.sponsors, ['content']),
    addSponsor: write(build, adminRoutes.addSponsor, ['content']),
    updateSponsor: write(build, adminRoutes.updateSponsor, ['content']),
    removeSponsor: write(build, adminRoutes.removeSponsor, ['content']),
  }),
});

import { dealRoutes, walkRoutes } from '@card-show/core';

import { api, read, write } from '../api';

const walksApi = api.injectEndpoints({
  endpoints: (build) => ({
    wantOffers: read(build, walkRoutes.offers, ['wantOffers', 'wantAnswers', 'wants', 'attendance'], { offline: true }),
    wantsShown: read(build, walkRoutes.wantsShown, ['wantsShown'], { offline: true }),
    showWants: write(build, walkRoutes.showWants, ['wantsShown']),
    wantedHere: read(build, walkRoutes.wanted, ['wantedHere', 'attendance']),
    answerWanted: write(build, walkRoutes.answerWanted, ['wantedHere']),
    deal: read(build, dealRoutes.read, ['deals', 'dealPartners', 'booth', 'show']),
  }),
});

export const {
  useWantOffersQuery,
  useWantsShownQuery,
  useShowWantsMutation,
  useWantedHereQuery,
  useAnswerWantedMutation,
  useDealQuery,
} = walksApi;

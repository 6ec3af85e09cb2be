import { dealRoutes, type Deal, type DealListName, type ShowRole } from '@card-show/core';

import { api, read, readPages, write } from '../api';

export const dealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    dealList: readPages<Deal, { role: ShowRole; list: DealListName }>(build, dealRoutes.list, [
      'deals',
      'dealPartners',
      'booth',
      'show',
    ]),
    dealStanding: read(build, dealRoutes.standing, ['deals', 'attendance'], { offline: true }),
    dealsOfPing: read(build, dealRoutes.ofPing, ['deals', 'dealPartners', 'booth', 'show']),
    rateDeal: write(build, dealRoutes.rateById, ['deals']),
    setOutcome: write(build, dealRoutes.setOutcome, ['deals']),
    setSold: write(build, dealRoutes.setSoldById, ['deals']),
    setSoldOnPing: write(build, dealRoutes.setSold, ['deals']),
  }),
});

export const {
  useDealListInfiniteQuery,
  useDealStandingQuery,
  useDealsOfPingQuery,
  useRateDealMutation,
  useSetOutcomeMutation,
  useSetSoldMutation,
  useSetSoldOnPingMutation,
} = dealsApi;

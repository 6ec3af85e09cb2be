import { catalogRoutes, pingRoutes, type CardPage, type CardSearch } from '@card-show/core';

import { api, read, tagsFor, write } from '../api';

const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchCards: build.infiniteQuery<CardPage, Omit<CardSearch, 'page'>, number>({
      infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: ({ nextPage }) => nextPage },
      query: ({ queryArg, pageParam }) => ({ route: catalogRoutes.search, query: { ...queryArg, page: pageParam } }),
      providesTags: (_reply, _error, { showId }) => tagsFor(['showStock'], showId),
    }),
    describeCard: write(build, catalogRoutes.describe),
    viewCard: write(build, pingRoutes.viewCard),
    catalogCredits: read(build, catalogRoutes.credits, [], { offline: true }),
  }),
});

export const { useSearchCardsInfiniteQuery, useDescribeCardMutation, useViewCardMutation, useCatalogCreditsQuery } =
  catalogApi;

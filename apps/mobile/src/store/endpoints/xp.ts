import { xpRoutes, type XpEntry } from '@card-show/core';

import { api, read, readPages, write } from '../api';

const xpApi = api.injectEndpoints({
  endpoints: (build) => ({
    xpStatus: read(build, xpRoutes.status, ['xp']),
    xpHistory: readPages<XpEntry, object>(build, xpRoutes.history, ['xp', 'show']),
    markCelebrated: write(build, xpRoutes.celebrate),
  }),
});

export const { useXpStatusQuery, useXpHistoryInfiniteQuery, useMarkCelebratedMutation } = xpApi;

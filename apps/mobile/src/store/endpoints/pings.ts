import { offerRoutes, pingRoutes } from '@card-show/core';

import { api, read } from '../api';

export const { usePresenceQuery, useEarlierOffersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    earlierOffers: read(build, offerRoutes.earlier, ['earlierOffers', 'attendance']),
    presence: read(build, pingRoutes.presence, ['presence']),
  }),
});

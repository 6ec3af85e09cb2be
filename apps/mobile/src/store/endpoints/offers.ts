import { dealRoutes, offerRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    visits: read(build, dealRoutes.visits, ['deals', 'dealPartners', 'booth', 'attendance', 'show'], { offline: true }),
    setHeld: write(build, offerRoutes.hold, ['deals']),
    setPhoto: write(build, offerRoutes.setPhoto),
    removePhoto: write(build, offerRoutes.removePhoto),
  }),
});

export const { useVisitsQuery, useSetHeldMutation, useSetPhotoMutation, useRemovePhotoMutation } = offersApi;

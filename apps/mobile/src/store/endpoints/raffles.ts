import { raffleRoutes as routes } from '@card-show/core';

import { api, read, write } from '../api';

export const {
  useRafflesQuery,
  useManagedRafflesQuery,
  useCreateRaffleMutation,
  useOpenRaffleMutation,
  useDrawRaffleMutation,
  useRemoveRaffleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    raffles: read(build, routes.list, ['raffles', 'raffleEntries'], { offline: true }),
    managedRaffles: read(build, routes.manage, ['managedRaffles', 'attendees']),
    createRaffle: write(build, routes.create, ['managedRaffles']),
    openRaffle: write(build, routes.open, ['managedRaffles']),
    drawRaffle: write(build, routes.draw, ['managedRaffles']),
    removeRaffle: write(build, routes.remove, ['managedRaffles']),
  }),
});

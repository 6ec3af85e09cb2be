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
    raffles: read(build, routes.list, ['raffles'], { offline: true, catchUp: 'inView' }),
    managedRaffles: read(build, routes.manage, ['raffles']),
    createRaffle: write(build, routes.create, ['raffles']),
    openRaffle: write(build, routes.open, ['raffles']),
    drawRaffle: write(build, routes.draw, ['raffles']),
    removeRaffle: write(build, routes.remove, ['raffles']),
  }),
});

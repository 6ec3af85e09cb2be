import { pingRoutes } from '@card-show/core';

import { api, read } from '../api';

export const { usePresenceQuery } = api.injectEndpoints({
  endpoints: (build) => ({ presence: read(build, pingRoutes.presence, ['presence']) }),
});

import { accountRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, accountRoutes.me, ['me']),
    requestCode: write(build, accountRoutes.requestCode),
    updateProfile: write(build, accountRoutes.updateProfile, ['me']),
  }),
});

export const { useMeQuery, useRequestCodeMutation, useUpdateProfileMutation } = accountsApi;

import { accountRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, accountRoutes.me, ['me']),
    requestCode: write(build, accountRoutes.requestCode),
    updateProfile: write(build, accountRoutes.updateProfile, ['me']),
    deleteAccount: write(build, accountRoutes.deleteAccount),
  }),
});

export const { useMeQuery, useRequestCodeMutation, useUpdateProfileMutation, useDeleteAccountMutation } = accountsApi;

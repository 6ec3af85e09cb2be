import { accountRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, accountRoutes.me, ['account', 'attendance', 'xp', 'booth', 'team', 'alertWords', 'show']),
    changeAlertWords: write(build, accountRoutes.changeAlertWords, ['account']),
    updateProfile: write(build, accountRoutes.updateProfile, ['account']),
  }),
});

export const { useChangeAlertWordsMutation, useMeQuery, useUpdateProfileMutation } = accountsApi;

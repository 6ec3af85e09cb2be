import { missingCopyRoutes } from '@card-show/core';

import { api, read, write } from '../api';

const missingCopiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    missingCopies: read(build, missingCopyRoutes.list, ['missingCopies']),
    confirmCopies: write(build, missingCopyRoutes.confirm, ['missingCopies']),
  }),
});

export const { useMissingCopiesQuery, useConfirmCopiesMutation } = missingCopiesApi;

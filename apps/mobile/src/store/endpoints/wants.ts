import { wantRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const wantsApi = api.injectEndpoints({
  endpoints: (build) => ({
    wants: read(build, wantRoutes.list, ['wants'], { offline: true }),
    addWants: write(build, wantRoutes.add, ['wants']),
    previewWants: write(build, wantRoutes.preview),
    previewWantFile: write(build, wantRoutes.previewFile),
  }),
});

export const { useWantsQuery, useAddWantsMutation, usePreviewWantsMutation, usePreviewWantFileMutation } = wantsApi;

import { imageRoutes } from '@card-show/core';

import { api, write } from '../api';

export const { useUploadImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({ uploadImage: write(build, imageRoutes.upload) }),
});

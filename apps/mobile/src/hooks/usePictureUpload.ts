import type { StoredImage } from '@card-show/core';

import { pickArtwork } from '../services/files/photos';
import { useUploadImageMutation } from '../store/endpoints/images';
import { useTask } from './useTask';

export interface PictureUpload {
  choose(): unknown;
  /** A form must not be saved meanwhile, or it would leave the picture out. */
  uploading: boolean;
  failure: string | undefined;
}

/** Has the person pick a picture, and stores it on the server. */
export function usePictureUpload(onStored: (image: StoredImage) => void): PictureUpload {
  const [upload, { isLoading }] = useUploadImageMutation();
  const { run, problem } = useTask(
    async () => {
      const file = await pickArtwork();
      if (file) onStored(await upload({ file }).unwrap());
    },
    { inline: true },
  );
  return { choose: run, uploading: isLoading, failure: problem?.message };
}

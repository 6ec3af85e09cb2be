import type { StoredImage } from '@card-show/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickArtwork } from '../services/files/photos';
import { useUploadImageMutation } from '../store/endpoints/images';
import { useTask } from './useTask';

export interface PictureUpload {
  choose(): unknown;
  /** A form must not be saved meanwhile, or it would leave the picture out. */
  uploading: boolean;
  /** How far it has got, in words. */
  status: string | undefined;
  failure: string | undefined;
}

/** Has the person pick a picture, and stores it on the server. */
export function usePictureUpload(onStored: (image: StoredImage) => void): PictureUpload {
  const { t } = useTranslation('common');
  const [sent, setSent] = useState(0);
  const [upload, { isLoading }] = useUploadImageMutation();
  const { run, problem } = useTask(
    async () => {
      const file = await pickArtwork();
      setSent(0);
      if (file) onStored(await upload({ file, onProgress: setSent }).unwrap());
    },
    { inline: true },
  );
  const status = isLoading ? t('uploaded', { percent: Math.floor(sent * 100) }) : undefined;
  return { choose: run, uploading: isLoading, status, failure: problem?.message };
}

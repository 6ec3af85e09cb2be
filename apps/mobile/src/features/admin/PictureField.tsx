import type { StoredImage } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldFrame, Inline } from '../../components/ui';
import type { PictureUpload } from '../../hooks/usePictureUpload';
import { SponsorPicture } from '../shared/sponsors/SponsorCard';

interface Props {
  image: StoredImage | null;
  banner: boolean;
  error?: string;
  upload: PictureUpload;
  onRemove: () => void;
}

export function PictureField({ image, banner, error, upload, onRemove }: Props): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'sponsors' });
  return (
    <FieldFrame label={t('picture')} hint={t('pictureHint')} error={upload.failure ?? error}>
      {image && <SponsorPicture image={image} banner={banner} />}
      <Inline wrap>
        <Button
          kind="secondary"
          size="small"
          icon="image-outline"
          label={upload.status ?? t('choosePicture')}
          busy={upload.uploading}
          onPress={upload.choose}
        />
        {image && <Button kind="quiet" size="small" label={t('removePicture')} onPress={onRemove} />}
      </Inline>
    </FieldFrame>
  );
}

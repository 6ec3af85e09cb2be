import type { StoredImage } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldFrame, Inline } from '../../components/ui';
import { useTask } from '../../hooks/useTask';
import { pickImage } from '../../services/files';
import { useUploadImageMutation } from '../../store/endpoints/images';
import { SponsorPicture } from '../shared/sponsors/SponsorCard';

interface Props {
  image: StoredImage | null;
  banner: boolean;
  error?: string;
  onChange: (image: StoredImage | null) => void;
}

export function PictureField({ image, banner, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'sponsors' });
  const [upload] = useUploadImageMutation();
  const choose = useTask(
    async () => {
      const file = await pickImage();
      if (file) onChange(await upload({ file }).unwrap());
    },
    { inline: true },
  );
  return (
    <FieldFrame label={t('picture')} hint={t('pictureHint')} error={choose.problem?.message ?? error}>
      {image && <SponsorPicture image={image} banner={banner} />}
      <Inline wrap>
        <Button
          kind="secondary"
          size="small"
          icon="image-outline"
          label={t('choosePicture')}
          busy={choose.busy}
          onPress={choose.run}
        />
        {image && <Button kind="quiet" size="small" label={t('removePicture')} onPress={() => onChange(null)} />}
      </Inline>
    </FieldFrame>
  );
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, Text } from '../../../components/ui';
import type { PictureUpload } from '../../../hooks/usePictureUpload';
import { serverUrl } from '../../../services/urls';
import type { SettingsFormState } from './settingsValues';

export function PlanSection({ form, upload }: { form: SettingsFormState; upload: PictureUpload }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  const { field, fieldState } = useController({ control: form.control, name: 'floorPlan' });
  const { value: plan, onChange } = field;
  return (
    <Panel title={t('plan')}>
      {plan ? (
        <Image
          source={serverUrl(plan.url)}
          accessibilityLabel={t('plan')}
          contentFit="contain"
          style={{ height: 200 }}
        />
      ) : (
        <Text size="detail" tone="soft">
          {t('planHint')}
        </Text>
      )}
      <Notice message={upload.failure ?? fieldState.error?.message} />
      <Button
        kind="secondary"
        size="small"
        icon="image-outline"
        label={t(plan ? 'replacePlan' : 'uploadPlan')}
        busy={upload.uploading}
        onPress={upload.choose}
      />
      {plan && <Button kind="quiet" size="small" label={t('removePlan')} onPress={() => onChange(null)} />}
    </Panel>
  );
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Panel, Text } from '../../../components/ui';
import type { PictureUpload } from '../../../hooks/usePictureUpload';
import { usePlanPicture } from '../../../hooks/usePlanPicture';
import { PlanProgress } from '../../shared/floorPlan/PlanProgress';
import type { SettingsFormState } from './settingsValues';

export function PlanSection({ form, upload }: { form: SettingsFormState; upload: PictureUpload }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  const { field, fieldState } = useController({ control: form.control, name: 'floorPlan' });
  const { value: plan, onChange } = field;
  const { dataUrl } = usePlanPicture(plan?.id);
  return (
    <Panel title={t('plan')}>
      {plan ? (
        <View style={{ height: 200 }}>
          {dataUrl && (
            <Image source={{ uri: dataUrl }} accessibilityLabel={t('plan')} contentFit="contain" style={{ flex: 1 }} />
          )}
          <PlanProgress imageId={plan.id} />
        </View>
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
        label={upload.status ?? t(plan ? 'replacePlan' : 'uploadPlan')}
        busy={upload.uploading}
        onPress={upload.choose}
      />
      {plan && <Button kind="quiet" size="small" label={t('removePlan')} onPress={() => onChange(null)} />}
    </Panel>
  );
}

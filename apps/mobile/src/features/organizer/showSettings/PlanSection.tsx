import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { pickImage } from '../../../services/files';
import { serverUrl } from '../../../services/urls';
import { useUploadImageMutation } from '../../../store/endpoints/images';
import type { SettingsFormState } from './settingsValues';

interface Props {
  form: SettingsFormState;
  /** Saving halfway through an upload would leave the plan out. */
  onUploading: (uploading: boolean) => void;
}

export function PlanSection({ form, onUploading }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  const { value: plan, onChange } = useController({ control: form.control, name: 'floorPlan' }).field;
  const [uploadImage] = useUploadImageMutation();
  const { run, busy, problem } = useTask(
    async () => {
      const file = await pickImage();
      if (!file) return;
      onUploading(true);
      onChange(
        await uploadImage({ file })
          .unwrap()
          .finally(() => onUploading(false)),
      );
    },
    { inline: true },
  );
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
      <Notice message={problem?.message} />
      <Button
        kind="secondary"
        size="small"
        icon="image-outline"
        label={t(plan ? 'replacePlan' : 'uploadPlan')}
        busy={busy}
        onPress={run}
      />
      {plan && <Button kind="quiet" size="small" label={t('removePlan')} onPress={() => onChange(null)} />}
    </Panel>
  );
}

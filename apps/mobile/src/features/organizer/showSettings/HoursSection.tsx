import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTime, Panel, Stack, Text } from '../../../components/ui';
import { READING_ZONE } from '../../../components/ui/wallClock';
import type { SettingsFormState } from './settingsValues';
import { suggestHours } from './suggestHours';

/** A field that has been cleared holds null. */
const dateOf = ({ opensAt }: { opensAt: string | null }): string => opensAt?.slice(0, 10) ?? '';

export function HoursSection({ form }: { form: SettingsFormState }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'hours' });
  const { control } = form;
  const { fields, replace, remove } = useFieldArray({ control, name: 'hours' });
  const [startsAt, endsAt, hours = []] = useWatch({ control, name: ['startsAt', 'endsAt', 'hours'] });
  const missing = suggestHours(startsAt, endsAt).filter((day) => !hours.map(dateOf).includes(dateOf(day)));
  return (
    <Panel title={t('title')}>
      <Text size="detail" tone="soft">
        {t('hint')}
      </Text>
      {fields.map(({ id }, at) => (
        <Stack key={id} gap="sm">
          {(['opensAt', 'closesAt'] as const).map((end) => (
            <FormTime
              key={end}
              form={form}
              name={`hours.${at}.${end}`}
              label={t(end, { day: at + 1 })}
              timeZone={READING_ZONE}
            />
          ))}
          <Button kind="quiet" size="small" label={t('remove', { day: at + 1 })} onPress={() => remove(at)} />
        </Stack>
      ))}
      {missing.length > 0 && (
        <Button
          kind="secondary"
          size="small"
          icon="time-outline"
          label={t(hours.length > 0 ? 'addMissing' : 'add')}
          onPress={() => replace([...hours, ...missing].sort((a, b) => dateOf(a).localeCompare(dateOf(b))))}
        />
      )}
    </Panel>
  );
}

import { isPrecise } from '@card-show/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, FormText, FormTime, Panel, Stack, Text } from '../../../components/ui';
import { READING_ZONE } from '../../../components/ui/wallClock';
import { useLocation } from '../../../hooks/device';
import { useTask } from '../../../hooks/useTask';
import { writeCoordinates } from './coordinates';
import type { SettingsFormState } from './settingsValues';

interface Props {
  form: SettingsFormState;
}

const VERBATIM = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

export function NameSection({ form }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  return (
    <Panel title={t('show')}>
      <FormText form={form} name="name" label={t('name')} autoCapitalize="words" />
      <FormText form={form} name="venue" label={t('venue')} autoCapitalize="words" />
      <FormText form={form} name="address" label={t('address')} autoCapitalize="words" />
      <FormText form={form} name="details" label={t('details')} hint={t('detailsHint')} multiline />
      <FormText
        form={form}
        name="currency"
        label={t('currency')}
        hint={t('currencyHint')}
        {...VERBATIM}
        autoCapitalize="characters"
      />
    </Panel>
  );
}

interface TimeProps extends Props {
  name: 'startsAt' | 'endsAt' | 'passwordlessFrom' | 'passwordlessTo';
  label: string;
  optional?: boolean;
}

/** A time on the venue's clock. */
function VenueTime(props: TimeProps): ReactElement {
  return <FormTime {...props} timeZone={READING_ZONE} />;
}

export function DatesSection({ form }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  return (
    <Panel title={t('when')}>
      <FormText form={form} name="timeZone" label={t('timeZone')} hint={t('timeZoneHint')} {...VERBATIM} />
      <VenueTime form={form} name="startsAt" label={t('startsAt')} />
      <VenueTime form={form} name="endsAt" label={t('endsAt')} />
    </Panel>
  );
}

export function FenceSection({ form }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  const { position, locate } = useLocation();
  const isRough = !!position && !isPrecise(position);
  const { run, busy } = useTask(async () => {
    const fix = await locate({ ask: true, precise: isRough });
    if (fix.status !== 'found') return form.setError('centre', { message: t('noLocation') });
    if (!isPrecise(fix.position)) return form.setError('centre', { message: t('roughLocation') });
    form.setValue('centre', writeCoordinates(fix.position), { shouldDirty: true, shouldValidate: true });
  });
  return (
    <Panel title={t('fence')}>
      <FormText form={form} name="centre" label={t('centre')} hint={t('centreHint')} {...VERBATIM} />
      <Button
        kind="secondary"
        size="small"
        icon="locate"
        label={t(isRough ? 'usePrecise' : 'useLocation')}
        busy={busy}
        onPress={run}
      />
      <FormText form={form} name="radiusM" label={t('radius')} hint={t('radiusHint')} inputMode="numeric" />
    </Panel>
  );
}

export function EntrySection({ form, hasPasscode }: Props & { hasPasscode: boolean }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'settings' });
  const { value: choice, onChange } = useController({ control: form.control, name: 'passcodeChoice' }).field;
  return (
    <Panel title={t('entry')}>
      <Stack gap="xs">
        <Text medium>{t('window')}</Text>
        <Text size="detail" tone="soft">
          {t('windowHint')}
        </Text>
      </Stack>
      <VenueTime form={form} name="passwordlessFrom" label={t('windowFrom')} optional />
      <VenueTime form={form} name="passwordlessTo" label={t('windowTo')} optional />
      {hasPasscode && (
        <ChoiceRow
          label={t('passcode')}
          options={(['keep', 'replace', 'clear'] as const).map((value) => ({
            value,
            label: t(`passcodeChoice.${value}`),
          }))}
          value={choice}
          onChange={onChange}
        />
      )}
      {(choice === 'replace' || !hasPasscode) && (
        <FormText
          form={form}
          name="vendorPasscode"
          label={t(hasPasscode ? 'newPasscode' : 'passcode')}
          hint={t('passcodeHint')}
          onChangeText={(text) => !hasPasscode && onChange(text.trim() ? 'replace' : 'keep')}
          {...VERBATIM}
        />
      )}
    </Panel>
  );
}

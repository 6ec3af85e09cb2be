import { requestCodeSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText, NavyHeader, Page, submitWith, useSchemaForm } from '../../../components/ui';
import { useRequestCodeMutation } from '../../../store/endpoints/accounts';
import { HowItWorks } from './HowItWorks';
import { SubmitStep } from './SubmitStep';

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(requestCodeSchema, { email });
  const submit = submitWith(form, async (body) => {
    await requestCode({ body }).unwrap();
    onSent(body.email);
  });
  return (
    <Page header={<NavyHeader kicker={t('common:appName')} headline={t('headline')} subline={t('subline')} />}>
      <FormText
        form={form}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitStep form={form} label={t('sendCode')} onPress={submit} />
      <HowItWorks />
    </Page>
  );
}

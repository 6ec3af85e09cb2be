import { newSubmissionSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  FormNotice,
  FormText,
  FormTime,
  Panel,
  submitWith,
  Text,
  useSchemaForm,
} from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { deviceTimeZone } from '../../../lib/format';
import { useSubmitShowMutation } from '../../../store/endpoints/content';

export function SubmissionForm({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'submit' });
  const [submitShow] = useSubmitShowMutation();
  const form = useSchemaForm(newSubmissionSchema, {
    name: '',
    venue: '',
    startsAt: '',
    endsAt: '',
    timeZone: deviceTimeZone(),
    contact: useMe().email,
  });
  const timeZone = useWatch({ control: form.control, name: 'timeZone' }).trim();
  const submit = submitWith(form, (body) => submitShow({ body }).unwrap().then(onSent));
  const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <Text tone="soft">{t('intro')}</Text>
      <Panel>
        <FormText form={form} name="name" label={t('name')} autoCapitalize="words" />
        <FormText form={form} name="venue" label={t('venue')} autoCapitalize="words" />
        <FormText form={form} name="timeZone" label={t('timeZone')} {...verbatim} />
        <FormTime form={form} name="startsAt" label={t('startsAt')} timeZone={timeZone} />
        <FormTime form={form} name="endsAt" label={t('endsAt')} timeZone={timeZone} />
        <FormText form={form} name="contact" label={t('contact')} hint={t('contactHint')} {...verbatim} />
      </Panel>
      <FormNotice form={form} />
      <Button label={t('send')} busy={form.formState.isSubmitting} onPress={submit} />
      <DiscardGuard when={form.formState.isDirty} />
    </>
  );
}

import { newSubmissionSchema } from '@card-show/core';
import type { ReactElement } from 'react';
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
import { fromVenueReading, READING_ZONE } from '../../../components/ui/wallClock';
import { useMe } from '../../../hooks/session';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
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
  const createOnce = useCreateOnce();
  const submit = submitWith(form, async (typed) => {
    const startsAt = fromVenueReading(typed.startsAt, typed.timeZone);
    const endsAt = fromVenueReading(typed.endsAt, typed.timeZone);
    await createOnce({ ...typed, startsAt, endsAt }, (body) => submitShow({ body }));
    onSent();
  });
  const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <Text tone="soft">{t('intro')}</Text>
      <Panel>
        <FormText form={form} name="name" label={t('name')} autoCapitalize="words" />
        <FormText form={form} name="venue" label={t('venue')} autoCapitalize="words" />
        <FormText form={form} name="timeZone" label={t('timeZone')} {...verbatim} />
        <FormTime form={form} name="startsAt" label={t('startsAt')} timeZone={READING_ZONE} />
        <FormTime form={form} name="endsAt" label={t('endsAt')} timeZone={READING_ZONE} />
        <FormText form={form} name="contact" label={t('contact')} hint={t('contactHint')} {...verbatim} />
      </Panel>
      <FormNotice form={form} />
      <Button label={t('send')} busy={form.formState.isSubmitting} onPress={submit} />
      <DiscardGuard when={form.formState.isDirty} />
    </>
  );
}

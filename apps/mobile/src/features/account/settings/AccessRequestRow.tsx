import { accessRequestSchema } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormNotice,
  FormText,
  ItemRow,
  Sheet,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useKeptText } from '../../../hooks/useKeptText';
import { useMyAccessRequestQuery, useRequestAccessMutation } from '../../../store/endpoints/content';

export function AccessRequestRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'access' });
  const status = useMyAccessRequestQuery().data?.status;
  const [requestAccess] = useRequestAccessMutation();
  const [asking, setAsking] = useState(false);
  // The form outlives the sheet, so closing it by accident loses nothing.
  const form = useSchemaForm(accessRequestSchema, { note: '' });
  useKeptText('accessRequest', useWatch({ control: form.control, name: 'note' }) ?? '', (kept) =>
    form.setValue('note', kept, { shouldDirty: true }),
  );
  const submit = submitWith(form, async (body) => {
    await requestAccess({ body }).unwrap();
    setAsking(false);
    showToast(t('sent'), { tone: 'good' });
  });
  return (
    <>
      <ItemRow
        icon="clipboard-outline"
        title={t('title')}
        detail={status === 'pending' || status === 'rejected' ? t(status) : undefined}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} title={t('title')} onClose={() => setAsking(false)}>
        <FormText form={form} name="note" label={t('note')} hint={t('hint')} multiline />
        <FormNotice form={form} />
        <Button label={t('send')} busy={form.formState.isSubmitting} onPress={submit} />
      </Sheet>
    </>
  );
}

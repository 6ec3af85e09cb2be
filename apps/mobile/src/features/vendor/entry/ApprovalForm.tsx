import { approvalRequestSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormNotice, FormText, submitWith, useSchemaForm } from '../../../components/ui';
import { useRequestApprovalMutation } from '../../../store/endpoints/roster';

export function ApprovalForm({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const [requestApproval] = useRequestApprovalMutation();
  const form = useSchemaForm(approvalRequestSchema, { businessName: '' });
  const submit = submitWith(form, (body) => requestApproval({ params: { id: showId }, body }).unwrap());
  return (
    <>
      <FormText
        form={form}
        name="businessName"
        label={t('businessName')}
        hint={t('businessHint')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('request')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

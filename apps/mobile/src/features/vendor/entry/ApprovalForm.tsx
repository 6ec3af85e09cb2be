import { approvalRequestSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormNotice, FormText, submitWith, useSchemaForm } from '../../../components/ui';
import { useRequestApprovalMutation } from '../../../store/endpoints/roster';

interface Props {
  showId: string;
  /** The name on a request that is waiting, to correct it. */
  businessName?: string;
  onSent?: () => void;
}

export function ApprovalForm({ showId, businessName = '', onSent }: Props): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const [requestApproval] = useRequestApprovalMutation();
  const form = useSchemaForm(approvalRequestSchema, { businessName });
  const submit = submitWith(form, (body) =>
    requestApproval({ params: { id: showId }, body })
      .unwrap()
      .then(onSent),
  );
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
      <Button label={t(businessName ? 'saveName' : 'request')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

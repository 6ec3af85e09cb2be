import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, Page } from '../components/ui';
import { MySubmissions } from '../features/shared/submissions/MySubmissions';
import { SubmissionForm } from '../features/shared/submissions/SubmissionForm';

export function SubmitShowScreen(): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'submit' });
  const [sent, setSent] = useState(false);
  return (
    <Page title={t('title')}>
      {sent ? (
        <EmptyView icon="checkmark" title={t('sent')} hint={t('sentHint')}>
          <Button kind="secondary" label={t('another')} onPress={() => setSent(false)} />
        </EmptyView>
      ) : (
        <SubmissionForm onSent={() => setSent(true)} />
      )}
      <MySubmissions />
    </Page>
  );
}

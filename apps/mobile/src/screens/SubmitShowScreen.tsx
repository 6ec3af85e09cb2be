import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Blank, Button, Page } from '../components/ui';
import { MySubmissions } from '../features/submissions/MySubmissions';
import { SubmissionForm } from '../features/submissions/SubmissionForm';

export function SubmitShowScreen(): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'submit' });
  const [sent, setSent] = useState(false);
  return (
    <Page title={t('title')}>
      {sent ? (
        <Blank icon="checkmark" title={t('sent')} hint={t('sentHint')}>
          <Button kind="secondary" label={t('another')} onPress={() => setSent(false)} />
        </Blank>
      ) : (
        <SubmissionForm onSent={() => setSent(true)} />
      )}
      <MySubmissions />
    </Page>
  );
}

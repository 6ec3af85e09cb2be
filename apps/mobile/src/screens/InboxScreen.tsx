import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { Feed } from '../features/shared/inbox/Feed';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <Page title={t('title')} scroll={false}>
      <Feed />
    </Page>
  );
}

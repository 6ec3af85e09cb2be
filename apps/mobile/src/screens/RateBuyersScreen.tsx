import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { BuyerList } from '../features/vendor/day/BuyerList';

export function RateBuyersScreen(): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <Page title={t('buyers.screen')} scroll={false}>
      <BuyerList />
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { InventoryTab } from '../features/vendor/inventory/InventoryTab';

/** For importing before a show. At one, the same is a tab of the Vendor screen. */
export function InventoryScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <Page title={t('title')} scroll={false}>
      <InventoryTab />
    </Page>
  );
}

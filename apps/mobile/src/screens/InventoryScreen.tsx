import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function InventoryScreen(): ReactElement {
  return <Page title="Inventory" />;
}

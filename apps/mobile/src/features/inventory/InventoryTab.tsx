import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function InventoryTab(): ReactElement {
  return <Panel title="Inventory" />;
}

import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function BuylistTab(): ReactElement {
  return <Panel title="Buylist" />;
}

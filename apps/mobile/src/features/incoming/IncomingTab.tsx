import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function IncomingTab(): ReactElement {
  return <Panel title="Incoming" />;
}

import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function MyTableTab(): ReactElement {
  return <Panel title="My table" />;
}

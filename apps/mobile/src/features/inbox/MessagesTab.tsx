import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function MessagesTab(): ReactElement {
  return <Panel title="Messages" />;
}

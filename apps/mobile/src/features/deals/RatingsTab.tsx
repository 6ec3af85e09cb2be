import type { ReactElement } from 'react';

import { Panel } from '../../components/ui';

export function RatingsTab(): ReactElement {
  return <Panel title="Ratings" />;
}

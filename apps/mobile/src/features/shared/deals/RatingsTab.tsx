import type { ReactElement } from 'react';

import { DealList } from './DealList';

export function RatingsTab(): ReactElement {
  return <DealList role="vendor" />;
}
